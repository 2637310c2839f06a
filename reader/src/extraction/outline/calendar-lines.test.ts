import { expect, it } from 'vitest';
import { printPage, table, type } from '../../../test/print-page';
import { readByRules } from '../../../test/read-printed';

const itemsOf = (title, rows) =>
  readByRules([printPage(['さくら小学校', type(title, { size: 1.6 }), table(rows)])], '2026-10-28').items;
const summary = (items) =>
  items.map(({ kind, date, time, title }) => [kind, date?.slice(5), time, title].filter(Boolean).join(' '));

it("gives an event the hour, place, grade, things and deadline of its row's other columns", () => {
  const items = itemsOf('11月の予定', [
    '日|曜|行事|時間|場所|対象|持ち物|締切',
    '4|水|授業参観|13:30～|各教室|3年|上履き|',
    '10|火|遠足|||全学年|弁当・水筒|参加票 11/5まで',
    '25|水|避難訓練|||||',
  ]);
  expect(summary(items)).toEqual([
    'event 11-04 13:30 授業参観',
    'bring 11-04 上履き',
    'submit 11-05 遠足の参加票',
    'event 11-10 遠足',
    'bring 11-10 弁当',
    'bring 11-10 水筒',
    'event 11-25 避難訓練',
  ]);
  expect(items[0]).toMatchObject({ note: '各教室', audience: { grades: [3] } });
});

it('gives an entry the grades of the columns that it stands in', () => {
  const items = itemsOf('11月の予定', ['日|曜|1年|2年|3年', '4|水|遠足|<|', '5|木|||社会科見学', '6|金|||']);
  expect(items.map(({ title, audience }) => [title, audience?.grades])).toEqual([
    ['遠足', [1, 2]],
    ['社会科見学', [3]],
  ]);
});

it("takes a timetable's things and its one short day, and none of its lessons", () => {
  const items = itemsOf('週予定', [
    '|11/9(月)|10(火)|11(水)|12(木)|13(金)',
    '1|国語|算数|国語|理科|体育',
    '2|算数|体育|図工|国語|音楽',
    '下校|15:20|15:20|13:10|15:20|14:30',
    '持ち物|上履き||||',
  ]);
  expect(summary(items)).toEqual(['bring 11-09 上履き', 'event 11-11 13:10 13:10下校']);
  expect(items[1].role).toBe('earlyDismissal');
});

it('finds the packed-lunch day in a menu, and no dish', () => {
  const rows = [
    '日|曜|主食|おかず',
    '9|月|ごはん|運動会応援カツ',
    '10|火|パン|シチュー',
    '11|水|お弁当の日|<',
    '12|木|うどん|煮物',
  ];
  expect(summary(itemsOf('給食だより 11月号', rows))).toEqual(['bring 11-11 お弁当']);
});

it("keeps a row's things with its event, not with its deadline", () => {
  const rows = ['日付|行事|持ち物|締切', '11/10(火)|親子遠足|水筒|11/5(木)', '11/18(水)|保育参観|スリッパ|―'];
  expect(summary(itemsOf('2学期の行事', rows)).filter((item) => item.startsWith('bring'))).toEqual([
    'bring 11-10 水筒',
    'bring 11-18 スリッパ',
  ]);
});

it('reads a table of check-ups with a column for each grade', () => {
  const items = itemsOf('健康診断のお知らせ', [
    '項目|1年|2年|3年',
    '内科検診|11/4(水)|<|11/12(木)',
    '歯科検診|11/17(火)|<|<',
  ]);
  expect(items.map(({ date, title, audience }) => [date, title, audience?.grades])).toEqual([
    ['2026-11-04', '内科検診', [1, 2]],
    ['2026-11-12', '内科検診', [3]],
    ['2026-11-17', '歯科検診', [1, 2, 3]],
  ]);
});

it('reads both halves of a packing list that is set in two', () => {
  const items = itemsOf('持ち物のお知らせ', ['品名|数|品名|数', 'しおり|1|パジャマ|1', '水筒|1|タオル|2']);
  expect(items.map(({ title }) => title)).toEqual(['しおり', 'パジャマ', '水筒', 'タオル']);
});

it("makes one event of an interview's slots, and none of the names in them", () => {
  const rows = ['時間|11/9(月)|11/10(火)|11/11(水)', '14:00～|青木|木村|佐藤', '14:20～|井上|小林|鈴木'];
  expect(itemsOf('個人面談の日程', rows)).toMatchObject([
    { title: '個人面談', date: '2026-11-09', endDate: '2026-11-11' },
  ]);
});
