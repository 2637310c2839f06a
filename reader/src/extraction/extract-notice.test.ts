import { describe, expect, test } from 'vitest';
import { printPage, table, type } from '../../test/print-page';
import { inShort, readByRules, readPrinted } from '../../test/read-printed';

const itemOf = ({ items }, title) => items.find((item) => item.title.includes(title));

describe('a letter about one event', () => {
  const page = printPage([
    '令和8年10月1日',
    '3年生 保護者各位',
    'みどり市立さくら小学校　校長　山田 花子',
    type('秋の遠足のお知らせ', { size: 1.5 }),
    '9月18日の授業参観には、多数ご参加いただきありがとうございました。',
    '',
    '日時：10月21日(水) 午前8時45分集合(午後2時解散)',
    '※雨天の場合は28日(水)に延期します。',
    '場所：こども自然公園',
    '持ち物：お弁当、水筒(中身はお茶か水)、ごみ袋2枚',
    '※おやつは学校で用意しますので、持たせないでください。',
    '',
    '参加費1,200円は10月14日(水)までにお支払いください。',
    '',
    '- - - - - キリトリ - - - - -',
    '参加票　10/9(金)締切',
  ]);
  const reading = readByRules([page], '2026-10-02');
  const trip = itemOf(reading, '秋の遠足');

  test('has its title, its school and not its head, its date and whom it addresses', () => {
    expect(reading).toMatchObject({
      title: '秋の遠足のお知らせ',
      issuer: 'みどり市立さくら小学校',
      noticeDate: '2026-10-01',
      audience: { grades: [3] },
    });
  });

  test('gives titles that make sense alone, and nothing for what is past or supplied', () => {
    expect(inShort(reading)).toEqual([
      'submit 10-09 秋の遠足の参加票',
      'submit 10-14 秋の遠足の参加費',
      'event 10-21 08:45 秋の遠足',
      'bring 10-21 お弁当',
      'bring 10-21 水筒',
      'bring 10-21 ごみ袋',
      'event 10-28 秋の遠足の予備日(雨天延期)',
    ]);
  });

  test('ties things, deadlines and the rain date to the event', () => {
    const event = reading.items.findIndex(({ title }) => title === '秋の遠足');
    expect(reading.items.map(({ parent }) => parent)).toEqual([event, event, null, event, event, event, event]);
    expect(itemOf(reading, '予備日').role).toBe('rainDate');
  });

  test('keeps place, amount and conditions out of the titles', () => {
    expect(reading.items[2].note).toContain('こども自然公園');
    expect(itemOf(reading, '参加費').amountYen).toBe(1200);
    expect([itemOf(reading, '水筒').note, itemOf(reading, 'ごみ袋').note]).toEqual(['中身はお茶か水', '2枚']);
  });

  test('points at the printed line of each item, and doubts none', () => {
    const line = page.lines.find(({ glyphs }) =>
      glyphs
        .map(({ text }) => text)
        .join('')
        .startsWith('参加票'),
    );
    expect(trip.place).toMatchObject({ page: 0, box: { y: line.box.y } });
    expect(reading.items.filter(({ doubt }) => doubt)).toEqual([]);
  });
});

describe('a newsletter', () => {
  const reading = readPrinted(
    '学校だより 10月号',
    '10月の予定',
    '5日(月) 全校朝会',
    '7日(水) 4時間授業(13:10下校)',
    '9日(金) 社会科見学(4年) 弁当持参',
    '14日(水) 中間テスト①',
    '15日(木) 中間テスト②',
    '17日(土) 運動会',
    '19日(月) 振替休業日',
    '23日(木) 避難訓練',
    '',
    '11月の予定',
    '6日(金) 音楽会',
    '',
    '運動会について',
    '児童は8時10分までに登校します。水筒を持たせてください。',
  );

  test('tells routine entries, short days and closures from ordinary events', () => {
    expect(['朝会', '4時間', '振替', '運動会'].map((title) => itemOf(reading, title).role)).toEqual([
      'routine',
      'earlyDismissal',
      'closure',
      null,
    ]);
  });

  test('makes one period of an exam’s days, and lets a later heading switch the month', () => {
    expect(itemOf(reading, 'テスト')).toMatchObject({ date: '2026-10-14', endDate: '2026-10-15' });
    expect(itemOf(reading, '音楽会').date).toBe('2026-11-06');
  });

  test('gives a listed event the hour and the things that only the prose names', () => {
    expect(inShort(reading).filter((item) => item.includes('10-17'))).toEqual([
      'event 10-17 08:10 運動会',
      'bring 10-17 水筒',
    ]);
  });

  test('gives a thing the grades of its event', () => {
    expect(itemOf(reading, '弁当').audience.grades).toEqual([4]);
  });

  test('doubts a day whose weekday disagrees, and offers the day that has it', () => {
    expect(itemOf(reading, '避難訓練')).toMatchObject({
      date: '2026-10-23',
      doubt: { reason: 'weekdayMismatch', dates: ['2026-10-22'] },
    });
  });
});

test('a changed date says which it replaces, in a table and in prose', () => {
  const inTable = readPrinted(
    '日程変更について',
    table(['|変更前|変更後', '運動会|10月3日(土)|10月17日(土)', '振替休業日|10月5日(月)|10月19日(月)']),
  );
  const inProse = readPrinted('お知らせ', '10月3日(土)に予定していた運動会は、10月17日(土)に延期します。');
  for (const { items } of [inTable, inProse])
    expect(items[0]).toMatchObject({ title: '運動会', date: '2026-10-17', movedFrom: '2026-10-03' });
});

test('a meeting after the class visit is an event with its own hour', () => {
  const reading = readPrinted(
    '授業参観・懇談会のご案内',
    '期日：10月15日(木)',
    table(['内容|時刻', '授業参観|13:35~14:20', '学級懇談会|14:40~15:30']),
  );
  expect(inShort(reading)).toEqual(['event 10-15 13:35 授業参観', 'event 10-15 14:40 学級懇談会']);
});

test('a thing without a day stays undated, and is doubted', () => {
  const { items } = readPrinted('学年だより', '体育で使うので、なわとびの用意をお願いします。');
  expect(items).toMatchObject([{ kind: 'bring', title: 'なわとび', date: null, doubt: { reason: 'noDate' } }]);
});

test('an old notice keeps its items when it is captured after their days', () => {
  const page = printPage(['令和8年5月7日', '遠足のお知らせ', '日時：5月22日(金)']);
  expect(inShort(readByRules([page], '2027-01-06'))).toEqual(['event 05-22 遠足']);
});

test("a flyer's large 10.17 is its day, and a small one is a number", () => {
  const flyer = (size) => readPrinted('秋まつり', type('10.17', { size }), '会場　中央公園', '入場は無料です。');
  expect([3, 1].map((size) => flyer(size).items.map(({ date }) => date))).toEqual([['2026-10-17'], []]);
});

test.each(['はじめの予定|新しい予定', '年間予定表では|変更後'])(
  'of the days under %s, only the new one counts',
  (headings) => {
    const reading = readPrinted('日程の変更', table([`行事|${headings}`, '遠足|10月22日(木)|10月29日(木)']));
    expect(reading.items).toMatchObject([{ date: '2026-10-29', movedFrom: '2026-10-22' }]);
  },
);

test.each([
  ['4.16日(金)に歯科検診を行います。', ['10-16']],
  ['2.9日(金) 体操教室', ['10-02', '10-09']],
  ['10/2 3 金 愛校作業', ['10-23']],
])('%s is on %s', (line, days) => {
  expect(readPrinted('10月の予定', line).items.map(({ date }) => date.slice(5))).toEqual(days);
});
