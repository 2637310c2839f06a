import { LIMITS } from '@otayori/core/limits';
import { Reading } from '@otayori/core/wire/reading';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { printPage, table } from '../../test/print-page';
import { cleanText } from '../language/clean';
import { mendText } from '../language/mend';
import { extractNotice } from './extract-notice';
import { openTagger } from './tagger/tagger';

const tagger = await openTagger();
const read = (pages) => extractNotice(pages, '2026-10-01', tagger);

const PIECES = `
  1 2 10 29 31 0 99 2026 9999 令和 R 年 年度 月 日 (月) (日) ㈭ 曜日 / . - ~ → ・ 、 。 : ( ) 「 」 【 】 『 』 ※ □ ① 十 一 〓 〼 午後 時 分 半 円 年生 組
  は を に の と や まで までに から 明日 来週の 翌日 前日 月末 遠足 水筒 申込書 会費 申込 持ち物 日時 締切 予備日 雨天 延期 変更 お知らせ 記 キリトリ
  について 持たせて 提出して ください です ました 行います October 5th Friday pm by bring and the 𠮷 😀 \u0000 \ud83d
`
  .trim()
  .split(/\s+/);
const piece = fc.oneof(
  { weight: 12, arbitrary: fc.constantFrom(...PIECES, ' ') },
  fc.string({ unit: 'binary', maxLength: 2 }),
);
const line = fc.array(piece, { maxLength: 14 }).map((pieces) => pieces.join('').replace(/[\n|]/g, ''));
const grid = fc
  .integer({ min: 1, max: 4 })
  .chain((width) => fc.array(fc.array(line, { minLength: width, maxLength: width }), { minLength: 1, maxLength: 4 }));
const part = fc.oneof(
  { weight: 6, arbitrary: line },
  grid.map((rows) => table(rows.map((cells) => cells.map((cell) => cell.replace(/^[<^]$/, '')).join('|')))),
);

test('any jumble of school words gives a reading that the server can store', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(part, { maxLength: 12 }), fc.constantFrom('pdf', 'ppocr'), async (parts, source) => {
      const { title, items } = Reading.parse(await read([printPage(['お知らせ', ...parts], source)]));
      expect(title).toMatch(/\S/);
      for (const [at, item] of items.entries()) {
        expect(item.title).toMatch(/^[^\0\p{Surrogate}]{1,40}$/u);
        expect(item.note?.length ?? 0).toBeLessThanOrEqual(LIMITS.itemNote);
        expect(item.endDate === null || item.endDate >= item.date).toBe(true);
        expect(item.parent === null || (item.parent !== at && items[item.parent].kind === 'event')).toBe(true);
      }
    }),
    { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 200) },
  );
});

test('cleaning and mending move no character', () => {
  fc.assert(
    fc.property(line, (text) => {
      expect(mendText(cleanText(text), Array(text.length).fill(0))).toHaveLength(text.length);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

// A pattern that backtracks without bound would not finish on these.
test('a word repeated hundreds of times is read to the end', async () => {
  const lines = PIECES.flatMap((word) => [
    `${word.repeat(150)}x`,
    `10月5日 ${`${word}1`.repeat(60)}を持たせてください。`,
  ]);
  for (const text of lines) expect((await read([printPage(['お知らせ', text])])).fullText).not.toBe('');
});

test('no page, or a blank one, still has a title', async () => {
  expect(await read([])).toMatchObject({ title: '2026-10-01', items: [] });
  expect((await read([printPage([''])])).title).toBe('2026-10-01');
});

test('a notice never gives more items than the limit', async () => {
  const days = Array.from({ length: 600 }, (_, at) => `${(at % 3) + 10}月${(at % 28) + 1}日 第${at}回大会`);
  expect((await read([printPage(['行事予定', ...days])])).items.length).toBeLessThanOrEqual(LIMITS.itemsPerNotice);
});
