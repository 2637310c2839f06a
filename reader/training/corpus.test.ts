import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { MARK_ADDRESS, noticeOf, sourcesIn } from './corpus';

test('a mark gives its kind, days, hour and words, and a bare one repeats the day before', () => {
  const { marks, body } = noticeOf('letter 2026-05-07\n{title {e 5/22 9:15 遠足}のお知らせ}\n{b 水筒}、{s? - 申込書}');
  expect(marks).toMatchObject([
    { kind: 'title', words: '遠足のお知らせ' },
    { kind: 'event', words: '遠足', days: ['05-22'], time: '09:15' },
    { kind: 'bring', words: '水筒', days: ['05-22'] },
    { kind: 'submit', words: '申込書', days: [], isOptional: true },
  ]);
  expect(body).toContain(`<a href="${MARK_ADDRESS}0,1">遠足</a><a href="${MARK_ADDRESS}0">のお知らせ</a>`);
});

test('a broken mark is named', () => {
  expect(() => noticeOf('letter 2026-05-07\n持ち物 {x 水筒}')).toThrow(/broken near: 持ち物/);
});

test('every notice of the corpus is well marked, and none stands twice', () => {
  const folder = fileURLToPath(new URL('./corpus/', import.meta.url));
  const ids = readdirSync(folder).flatMap((file) => sourcesIn(folder + file).map((source) => noticeOf(source).id));
  expect(new Set(ids).size).toBe(ids.length);
});
