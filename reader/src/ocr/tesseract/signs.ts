import type { Bitmap } from '../../intake/bitmap';
import type { Mark } from '../engine';
import { INK_HEIGHT, inkStretches, STRIP_HEIGHT } from '../strip';
import { bulletIn, type Column, INK } from './bullets';

/** What Tesseract writes for other signs, known by where it stands. No length changes. */
const STAND_INS: [RegExp, string][] = [
  [/(?<=[\d日月時分半)] ?)[へヘ](?= ?(?:\d|午[前後]))|(?<=\d:\d\d ?)[へヘー一]/g, '～'], // 7月21日へ8月26日
  [/^[口ロ](?=[ぁ-ゖ])/g, '□'], // 口うわばき
  [/^[:i!|]{2}(?=[\dぁ-鿿])/g, '  '], // :iれいにします, beside a dotted frame
  [/^[:i!|](?=[ぁ-鿿])|^[i!](?=\d)/g, ' '], // !持たせてください
  [/(?<=^| )\[[J\]](?= [a-z])/gi, '□ '], // [J wash bag
  [/^[0O](?= [a-z])|(?<=□.* )[0O](?= [a-z])/g, '□'], // 0 sleeping bag
  [/(?<=[十月])入(?=日)/g, '八'], // 十月十入日
  [/^⑥(?=\P{N})/gu, '◎'],
  [/^く(?=.*>$)/g, '<'], // く11月の予定>
  [/^ー(?=、)/g, '一'], // ー、日時
  [/(?<=\d)\.(?=\d{3}円)/g, ','], // 6.600円
  [/(?<!\[.*)\](?= ?\d?[月日時])/g, '1'], // ]月
];

/** The first and last row of ink in each column of a stretch. */
function profileOf({ data, width }: Bitmap, from: number, to: number): Column[] {
  return Array.from({ length: to - from }, (_, x) => {
    let [top, bottom] = [0, STRIP_HEIGHT];
    while (top < bottom && data[top * width + from + x]! >= INK) top++;
    if (top === bottom) return { top: STRIP_HEIGHT / 2, bottom: STRIP_HEIGHT / 2 + 1 };
    while (data[(bottom - 1) * width + from + x]! >= INK) bottom--;
    return { top, bottom };
  });
}

/** The sign that a stretch of ink is, if it has the shape of one that Tesseract's Japanese model lacks. */
function signIn(strip: Bitmap, from: number, to: number): string | undefined {
  if (to - from < INK_HEIGHT * 0.6 || to - from > INK_HEIGHT * 1.3) return undefined;
  const columns = profileOf(strip, from, to);
  const at = (share: number) => columns[Math.floor(columns.length * share)]!;
  const level = (share: number) => (at(share).top + at(share).bottom) / 2;
  const height = Math.max(...columns.map(({ bottom }) => bottom)) - Math.min(...columns.map(({ top }) => top));
  if (columns.every(({ top, bottom }) => bottom - top < INK_HEIGHT * 0.3)) {
    const waves = level(0.06) > level(0.28) + 0.9 && level(0.72) > level(0.28) + 2 && level(0.72) > level(0.94) + 0.9;
    if (waves && height < INK_HEIGHT * 0.5) return '～';
    const straight = Math.abs(level(0.5) - (level(0.1) + level(0.9)) / 2) < 1.6;
    return straight && level(0.1) - level(0.9) > INK_HEIGHT * 0.55 ? '／' : undefined;
  }
  return bulletIn(strip, from, columns);
}

/** The range marks, slashes and bullets of a strip, and the strip without them, since they would lead Tesseract astray. */
export function takeOutSigns(strip: Bitmap): { signs: Mark[]; rest: Bitmap } {
  const rest = { ...strip, data: Uint8Array.from(strip.data) };
  const signs = inkStretches(strip, 0).flatMap(([from, to]) => {
    const text = signIn(strip, from, to);
    if (!text) return [];
    for (let row = 0; row < rest.data.length; row += rest.width) rest.data.fill(255, row + from - 1, row + to + 1);
    return [{ text, x: (from + to) / 2, confidence: 0.9 }];
  });
  return { signs, rest };
}

export function withoutStandIns(marks: Mark[]): Mark[] {
  const mended = [
    ...STAND_INS.reduce((line, [standIn, sign]) => line.replace(standIn, sign), marks.map(({ text }) => text).join('')),
  ];
  return marks.map((mark, index) => ({ ...mark, text: mended[index]! }));
}
