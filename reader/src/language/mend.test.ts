import { expect, test } from 'vitest';
import { mendText } from './mend';

test.each([
  ['クラブTシヤツ', 'クラブTシャツ'],
  ['体育館シユーズ', '体育館シューズ'],
  ['油性べン', '油性ペン'],
  ['マナ一講座', 'マナー講座'],
  ['町民運勤会', '町民運動会'],
  ['遠足のお知らせ。', '遠足のお知らせ '],
  ['カメラ一台、シヤチハタ不可', 'カメラ一台、シヤチハタ不可'],
  ['通勤の看板', '通勤の看板'],
])('%s, as a recogniser reads it, is %s', (read, meant) => {
  expect(mendText(read, Array(read.length).fill(0.8))).toBe(meant);
});
