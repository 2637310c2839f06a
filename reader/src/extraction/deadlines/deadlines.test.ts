import { expect, test } from 'vitest';
import { inShort, readPrinted } from '../../../test/read-printed';

const itemsIn = (...body) => inShort(readPrinted('学年だより', ...body));

test('the days to tick on a reply slip are no events, even where 〆 was not recognised', () => {
  expect(itemsIn('--- キリトリ ---', '個人面談希望票 10/13(火) 切', '10/21(水)', '10/22(木)')).toEqual([
    'submit 10-13 個人面談希望票',
  ]);
});

test('a debit takes the sum that a later paragraph states for its fee, and not that of another fee', () => {
  const { items } = readPrinted(
    '学年だより',
    '10月27日(火) 教材費引き落とし',
    '',
    '【集金について】',
    '今月の教材費は3,480円です。給食費は4,500円です。',
  );
  expect(items.map(({ amountYen }) => amountYen)).toEqual([3480]);
});

test('a fee with two sums is given neither', () => {
  const { items } = readPrinted(
    '学年だより',
    '10月27日(火) 教材費引き落とし',
    '',
    '【集金について】',
    '教材費は1年生が900円、2年生が1,200円です。',
  );
  expect(items.map(({ amountYen }) => amountYen)).toEqual([null]);
});

test('a last day that no rule understands is still offered, with a doubt', () => {
  const { items } = readPrinted('学年だより', '10月16日(金)までに、タブレットの更新を済ませておきましょう。');
  expect(items).toMatchObject([{ kind: 'submit', date: '2026-10-16', doubt: { reason: 'maybeNotAnItem' } }]);
});

test("the school's own promise and the end of a period are no deadlines", () => {
  expect(itemsIn('結果は10月16日(金)までにお知らせします。')).toEqual([]);
  expect(itemsIn('工事は10月16日(金)まで続きます。').filter((item) => item.startsWith('submit'))).toEqual([]);
});

test("an application is named after the notice's subject, not after the rules above it", () => {
  const reading = readPrinted(
    'ボウリング大会のお知らせ',
    '【ゲーム方法】',
    '2ゲームの合計で順位を決めます。',
    '10月9日(金)までに申し込んでください。',
  );
  expect(inShort(reading)).toEqual(['submit 10-09 ボウリング大会の申し込み']);
});

test.each([
  [
    'a price does not part an order from its goods',
    '写真集(1,500円)の予約は、10月9日(金)まで受け付けます。',
    'submit 10-09 写真集の予約',
  ],
  [
    'both of two listed papers are named',
    '同意書と、緊急時の名簿は、10月9日(金)までに提出してください。',
    'submit 10-09 同意書・緊急時の名簿',
  ],
  ['a paper may follow its day', '10月9日(金)締切です。入会届をポストへ。', 'submit 10-09 入会届'],
  [
    'a period in which to apply is due on its last day',
    '申込期間：10月5日(月)～10月9日(金) 窓口で定員をこえたら抽選し、結果ははがきでお知らせします。',
    expect.stringMatching(/^submit 10-09 申込/),
  ],
  [
    "a term's instalment is named after its fee",
    '【地区費】\n後期分の500円を、10月9日(金)までに班長が集めます。',
    'submit 10-09 地区費の後期分',
  ],
])('%s', (_, text, item) => expect(itemsIn(...text.split('\n'))).toEqual([item]));

test('a stamp and the strokes around a name stay out of titles', () => {
  const reading = readPrinted(
    '可覧 みどり公民館だより',
    '10月17日(土) ヘキャンドル作りく',
    '10月24日(土) ヘルメット講習会',
  );
  expect(reading.title).toBe('みどり公民館だより');
  expect(inShort(reading)).toEqual(['event 10-17 キャンドル作り', 'event 10-24 ヘルメット講習会']);
});

test('what is wanted within the month is due on its last day, under its heading', () => {
  expect(itemsIn('【文集用の写真】', '最近のもの1枚を、今月中に共有フォルダへ送ってください。')).toEqual([
    expect.stringMatching(/^submit 10-31 文集用の写真/),
  ]);
});

test('a thing that is wanted by a day stays a thing, however the sentence runs', () => {
  expect(itemsIn('コップを学校に置いておきますので、10月9日(金)までに持たせてください。')).toEqual([
    'bring 10-09 コップ',
  ]);
});

test('an English deadline is named after what is due', () => {
  expect(inShort(readPrinted('School Newsletter', 'Poems for the yearbook are due October 21.'))).toEqual([
    'submit 10-21 Poems',
  ]);
});
