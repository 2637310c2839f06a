import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { beside, downwards, EM, framed, printPage, table, type, under } from '../../test/print-page';
import { paragraphsOf } from './blocks';
import { boxAround } from './geometry';
import { layOut } from './lay-out';
import { placeOf } from './place';

const linesOf = (...parts) => layOut([printPage(parts)]).fullText.split('\n');
const cellsOf = (page) =>
  layOut([page])
    .blocks.filter((block) => block.type === 'table')
    .flatMap(({ cells }) => cells.map((cell) => cell.paragraphs.map(({ text }) => text).join('/')));

describe('lines and paragraphs', () => {
  it('rejoins a sentence and a date that wrap, and keeps the next paragraph apart', () => {
    expect(
      linesOf('　遠足の参加票は、ご記入のうえ5月\n22日までに担任へお出しください。\n　雨の日は中止します。'),
    ).toEqual(['遠足の参加票は、ご記入のうえ5月22日までに担任へお出しください。', '雨の日は中止します。']);
  });

  it('rejoins a word that the end of a line cuts in two', () => {
    expect(linesOf('初日から、水着・水泳\n帽・タオルが必要です。')).toEqual([
      '初日から、水着・水泳帽・タオルが必要です。',
    ]);
  });

  it('ends a list of things where the next line is about something else', () => {
    const lines = ['用意するもの：室内シューズ／飲み物／タオル', '予約は15日の正午までにどうぞ'];
    expect(linesOf(...lines)).toEqual(lines);
  });

  it('reads a column of articles apart from the list beside it', () => {
    const list = [
      '音楽と外国語は専科が受け持ちます。',
      '10日(金)給食はじまり',
      '13日(月)委員会',
      '14日(火)二計測',
      '16日(木)学力調査',
    ];
    const articles =
      '調査票は、どちらも十三日までです。封筒\nに入れてお戻しください。裁縫道具のカタ\nログを配りました。購入する方は封筒をお\n出しください。中身だけの注文もできます\nので、ご相談ください。';
    expect(linesOf(beside(list.join('\n'), articles))).toEqual([...list, articles.replaceAll('\n', '')]);
  });

  it('gives wrapped English its space back', () => {
    expect(linesOf('Please return the permission slip to the\noffice by Friday.')).toEqual([
      'Please return the permission slip to the office by Friday.',
    ]);
  });

  it('never joins the entries of a dated list, however long', () => {
    const list = ['3/12(金)　保護者会とお別れのつどい', '3/17(水)　卒園式', '3/19(金)　修了式'];
    expect(linesOf(...list)).toEqual(list.map((line) => line.replace('　', ' ')));
  });

  it('closes up spread-out labels and hangs further lines under their label', () => {
    const { blocks } = layOut([
      printPage(['日　時　　5月22日', '持ち物　　水筒、帽子、', '　　　　　上履き', '　　　　　※記名してください。']),
    ]);
    expect(blocks.map(({ text, hanging }) => [text, hanging])).toEqual([
      ['日時 5月22日', undefined],
      ['持ち物 水筒、帽子、上履き', undefined],
      ['※記名してください。', true],
    ]);
  });

  it('leaves furigana out', () => {
    expect(linesOf(type('遠足に行きます。', { furigana: { 0: 'えんそく', 3: 'い' } }))).toEqual(['遠足に行きます。']);
  });

  it('reads vertical lines from right to left', () => {
    expect(linesOf(downwards('書き初め会は、一月九日の午後に行\nいます。\n一、会費　千五百円'))).toEqual([
      '書き初め会は、一月九日の午後に行います。',
      '一、会費 千五百円',
    ]);
  });

  it('carries a sentence over the page number to the next page, and places each part on its own page', () => {
    const pages = [
      printPage(['同封の調査票は、ご記入のうえ2月', '', '- 1 -']),
      printPage(['12日までにお出しください。']),
    ];
    const { blocks, textRuns } = layOut(pages);
    expect(blocks[0].text).toBe('同封の調査票は、ご記入のうえ2月12日までにお出しください。');
    expect(blocks[1]).toMatchObject({ text: '- 1 -', aside: true });
    expect(placeOf(blocks[0], blocks[0].text.indexOf('12日')).page).toBe(1);
    expect(textRuns.map(({ page }) => page)).toEqual([0, 1, 0]);
  });

  it("sets a chat's time stamps aside, so that none becomes the hour of an event", () => {
    const stamp = under(type('既読', { size: 0.6 }), type('19:02', { size: 0.6 }));
    const { blocks } = layOut([printPage([beside('明日は練習試合です。', stamp)], 'ppocr')]);
    expect(blocks.filter(({ aside }) => !aside).map(({ text }) => text)).toEqual(['明日は練習試合です。']);
  });
});

describe('columns and frames', () => {
  it('reads a column to its foot, and follows a sentence into the next', () => {
    const left = '　秋の遠足では、電車に乗っ\nて動物園へ行きます。当日は\n水筒とお弁当を、かならず持';
    const right = 'たせてください。雨の日は、\n次の週の金曜日に延期とし、\n園で保育をします。';
    expect(linesOf(beside(left, right))).toEqual([(left + right).replace(/\s/g, '')]);
  });

  it('reads a list that is set in two columns down each, under one heading', () => {
    const { blocks } = layOut([
      printPage(['3月の予定', beside('3/3(水) ひなまつり\n3/9(火) 検定', '3/22(月) 休所\n3/26(金) 遠足')]),
    ]);
    expect(blocks.map(({ text }) => text.slice(0, 4))).toEqual(['3月の予', '3/3(', '3/9(', '3/22', '3/26']);
    expect(new Set(blocks.map(({ region }) => region)).size).toBe(1);
  });

  it('finds the gutter between columns whose lines are not level', () => {
    const page = printPage([
      beside(
        'Please send a hat and a\nteddy for the picnic on\nthe last day of term.',
        'The summer school opens\nin July. Forms are due\nby noon on 19 June.',
      ),
    ]);
    for (const line of page.lines.slice(3)) for (const { box } of [line, ...line.glyphs]) box.y += 16;
    expect(layOut([page]).fullText.split('\n')[0]).toMatch(
      /^Please send a hat and a teddy for the picnic on the last day of term\./,
    );
  });

  it('reads cards that stand side by side one at a time', () => {
    expect(
      linesOf(beside('場所\n中央公園\n北門\n持ち物\n水筒\n帽子', '対象\n小学生\n20名\nおみやげ\nバッジ')).slice(3, 7),
    ).toEqual(['持ち物', '水筒', '帽子', '対象']);
  });

  it('gives each framed box a region of its own', () => {
    const { blocks } = layOut([printPage([beside(framed('持ち物\n・水筒'), framed('禁止\n・ゲーム'))])]);
    expect(blocks.map(({ text }) => text)).toEqual(['持ち物', '・水筒', '禁止', '・ゲーム']);
    expect(blocks[0].region).toBe(blocks[1].region);
    expect(blocks[1].region).not.toBe(blocks[2].region);
  });
});

describe('tables', () => {
  const rows = [
    '日付|行事|場所',
    '5/8|内科検診|保健室',
    '5/15|遠足|中央公園',
    '5/22|授業参観|各教室',
    '5/29|音楽会|体育館',
  ];
  const texts = rows.flatMap((row) => row.split('|'));

  it.each([
    ['fully ruled', {}],
    ['ruled across only', { down: false }],
    ['not ruled at all', { down: false, across: false }],
  ])('finds the cells of a table that is %s', (_, ruling) => {
    expect(cellsOf(printPage([table(rows, ruling)]))).toEqual(texts);
  });

  it('gives a merged cell once, with its span', () => {
    const [{ cells }] = layOut([printPage([table(['区分|品名|数', '鞄|しおり|1', '^|水筒と帽子|<'])])]).blocks;
    expect(cells.map(({ rowSpan, columnSpan }) => `${rowSpan}x${columnSpan}`).join(' ')).toBe(
      '1x1 1x1 1x1 2x1 1x1 1x1 1x2',
    );
  });

  it('takes no crease in a photo for a rule', () => {
    const page = printPage([table(rows)], 'ppocr');
    const x = page.lines[4].box.x + 2 * EM;
    page.rules.push({ x1: x, y1: 50, x2: x, y2: page.height - 50 }, { x1: 0, y1: 190, x2: page.width, y2: 190 });
    expect(cellsOf(page)).toEqual(texts);
  });

  it('parts two rows whose rule the photo lost', () => {
    const page = printPage([table(rows)], 'ppocr');
    const lost = [...new Set(page.rules.map(({ y1 }) => y1))].sort((a, b) => a - b)[2];
    page.rules = page.rules.filter(({ y1, y2 }) => y1 !== lost || y2 !== lost);
    expect(cellsOf(page)).toEqual(texts);
  });

  it('parts two columns whose rule the photo lost', () => {
    const page = printPage([table(rows)], 'ppocr');
    const lost = [...new Set(page.rules.map(({ x1 }) => x1))].sort((a, b) => a - b)[1];
    page.rules = page.rules.filter(({ x1, x2 }) => x1 !== lost || x2 !== lost);
    expect(cellsOf(page)).toEqual(texts);
  });
});

describe('any page', () => {
  const at = fc.integer({ min: 0, max: 40 }).map((step) => step * 22);
  const word = fc.constantFrom(
    ...'日 月 1 2 3 12 5月22日 持ち物 水筒、 お願いします。 ・帽子 Dear 𠮷田 （ 9:30 ★'.split(' '),
  );
  const line = fc
    .record({ x: at, y: at, words: fc.array(word, { minLength: 1, maxLength: 4 }), vertical: fc.boolean() })
    .map(({ x, y, words, vertical }) => {
      const glyphs = [...words.join('')].map((text, index) => ({
        text,
        box: { x: x + (vertical ? 0 : index * EM), y: y + (vertical ? index * EM : 0), width: EM, height: EM },
        confidence: 1,
      }));
      return { glyphs, box: boxAround(glyphs), vertical };
    });
  const rule = fc
    .tuple(at, at, at, fc.boolean())
    .map(([a, b, c, down]) => (down ? { x1: a, y1: b, x2: a, y2: c } : { x1: b, y1: a, x2: c, y2: a }));
  const page = fc.record({
    width: fc.constant(1000),
    height: fc.constant(1000),
    source: fc.constantFrom('pdf', 'ppocr', 'tesseract'),
    lines: fc.uniqueArray(line, { maxLength: 50, size: 'max', selector: ({ box }) => `${box.x} ${box.y}` }),
    rules: fc.array(rule, { maxLength: 30, size: 'max' }),
  });
  const runs = { seed: 7, numRuns: Number(process.env.FUZZ_RUNS ?? 150) };

  it('keeps every glyph exactly once', () => {
    fc.assert(
      fc.property(fc.array(page, { maxLength: 2 }), (pages) => {
        const printed = pages.flatMap(({ lines }) =>
          lines.flatMap(({ glyphs }) => glyphs.flatMap(({ text }) => text.split(''))),
        );
        expect(layOut(pages).fullText.replace(/\s/g, '').split('').sort()).toEqual(printed.sort());
      }),
      runs,
    );
  });

  it('has a glyph and a place for every unit of its text', () => {
    fc.assert(
      fc.property(page, (only) => {
        const { blocks, fullText, textRuns } = layOut([only]);
        for (const { text, glyphs } of blocks.flatMap(paragraphsOf)) expect(glyphs).toHaveLength(text.length);
        const placed = textRuns.map(({ start, edges }) => fullText.slice(start, start + edges.length - 1));
        expect(placed.join('').replace(/\s/g, '')).toBe(fullText.replace(/\s/g, ''));
        for (const { edges } of textRuns) expect(edges).toEqual(edges.toSorted((a, b) => a - b));
      }),
      runs,
    );
  });
});
