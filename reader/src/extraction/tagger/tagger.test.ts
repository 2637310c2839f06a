import { expect, test } from 'vitest';
import { table } from '../../../test/print-page';
import { inShort, letterOf, readByRules } from '../../../test/read-printed';
import { extractNotice } from '../extract-notice';
import { judge } from './judge';
import { openTagger } from './tagger';

const tagger = await openTagger();
const read = (...letter) => extractNotice(letterOf(...letter), '2026-10-01', tagger);

test('a plain letter is read whole, and without a doubt', async () => {
  const reading = await read(
    '秋の遠足のお知らせ',
    '下記のとおり秋の遠足を行います。',
    '日時　10月21日(水)　午前9時集合',
    '持ち物　お弁当、水筒、敷物',
    '参加票は10月9日(金)までに担任へご提出ください。おやつは園で用意します。',
  );
  expect(inShort(reading)).toEqual([
    'submit 10-09 秋の遠足の参加票',
    'event 10-21 09:00 秋の遠足',
    'bring 10-21 お弁当',
    'bring 10-21 水筒',
    'bring 10-21 敷物',
  ]);
  expect(reading.items.filter(({ doubt }) => doubt)).toEqual([]);
  expect(reading.items.map(({ parent }) => parent)).toEqual([1, null, 1, 1, 1]);
});

test('a notice that only reports and advises gives no item', async () => {
  const reading = await read(
    'ほけんだより',
    '9月18日の視力検査では、みんな上手に答えられました。',
    '朝夕は冷えますので、早寝早起きを心がけましょう。',
  );
  expect(reading.items).toEqual([]);
});

test('a thing goes to the day of the event that its sentence names, and is placed at its own line', async () => {
  const { items } = await read(
    '学年だより',
    table(['日|行事', '10月8日(木)|避難訓練', '10月15日(木)|いもほり', '10月27日(火)|授業参観']),
    'いもほりでは、掘ったおいもを入れるレジ袋がいります。',
  );
  const bag = items.find(({ kind }) => kind === 'bring');
  expect(bag).toMatchObject({ title: expect.stringContaining('レジ袋'), date: '2026-10-15' });
  expect(items[bag.parent].title).toBe('いもほり');
  expect(bag.place.box.y).toBeGreaterThan(items.at(-1).place.box.y);
});

test('a booklet past the limit is read by the rules alone', async () => {
  const booklet = letterOf('入園のしおり', ...Array(700).fill('あいうえおかきくけこ'.repeat(3).concat('さしすせそ。')));
  expect(await extractNotice(booklet, '2026-10-01', { network: null, trees: [] })).toEqual(
    readByRules(booklet, '2026-10-01'),
  );
});

test('the judge adds up its trees', () => {
  const trees = [['name', 0.5, -2, ['day', 0.5, 0, 2]], 1];
  expect([judge({ name: 0.5 }, trees), judge({ name: 1, day: 1 }, trees)]).toEqual([
    1 / (1 + Math.E),
    1 / (1 + Math.exp(-3)),
  ]);
});

test('an event whose weekday is misprinted stays, with its things', async () => {
  const { items } = await read('遠足のお知らせ', '日時 10月22日(金) 9:00', '持ち物 水筒、お弁当');
  expect(items).toMatchObject([{ title: '遠足', doubt: { reason: 'weekdayMismatch' } }, { parent: 0 }, { parent: 0 }]);
});

test.each([
  ['申込期間：10月5日(月)10:00〜10月16日(金)17:00', 'submit 10-16'],
  ['21日(水)にみそ作りをします。\nエプロンは、前日までに担任へお渡しください。', 'bring 10-20'],
  ['顔写真を1枚、22日(木)までに持たせてください。', 'bring 10-22'],
])('%s gives one %s', async (text, wanted) => {
  const items = inShort(await read('学年だより', ...text.split('\n')));
  expect(items.filter((item) => !item.startsWith('event')).map((item) => item.split(' ', 2).join(' '))).toEqual([
    wanted,
  ]);
});
