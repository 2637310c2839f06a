import type { Bitmap } from '../../intake/bitmap';
import type { Mark } from '../engine';
import { INK_HEIGHT, inkStretches, STRIP_HEIGHT } from '../strip';

/** What Tesseract writes for other signs, known by where it stands. No length changes. */
const STAND_INS: [RegExp, string][] = [
  [/(?<=[\d日月時分半)] ?)[へヘ](?= ?(?:\d|午[前後]))|(?<=\d:\d\d ?)[へヘー一]/g, '～'], // 7月21日へ8月26日
  [/^[口ロ](?=[ぁ-ゖ])/g, '□'], // 口うわばき
  [/^⑥(?=\P{N})/gu, '◎'],
  [/^く(?=.*>$)/g, '<'], // く11月の予定>
  [/^ー(?=、)/g, '一'], // ー、日時
  [/(?<=\d)\.(?=\d{3}円)/g, ','], // 6.600円
  [/(?<!\[.*)\](?= ?\d?[月日時])/g, '1'], // ]月
];
/** A filled sign by the share of its box that is ink, most first. */
const FILLED: [number, string][] = [
  [0.88, '■'],
  [0.68, '●'],
  [0.5, '◆'],
  [0, '★'],
];

/** Around the middle of a filled sign, in shares of its size, all is black; even a blurred kanji has grey there. */
const CORE = [-0.18, -0.12, -0.06, 0, 0.06, 0.12, 0.18];

/** The first and last row of ink in each column of a stretch, and how many between them are ink. */
function profileOf({ data, width }: Bitmap, from: number, to: number): { top: number; bottom: number; ink: number }[] {
  return Array.from({ length: to - from }, (_, x) => {
    const rows = Array.from({ length: STRIP_HEIGHT }, (_, y) => y).filter((y) => data[y * width + from + x]! < 140);
    return { top: rows[0] ?? STRIP_HEIGHT / 2, bottom: (rows.at(-1) ?? STRIP_HEIGHT / 2) + 1, ink: rows.length };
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
  const isBlack = (across: number, down: number) =>
    strip.data[
      Math.round(level(0.5) + down * height) * strip.width + Math.round(from + (0.5 + across) * (to - from))
    ]! < 45;
  const solid = CORE.every((across) => CORE.every((down) => isBlack(across, down)));
  const filled = columns.reduce((sum, { ink }) => sum + ink, 0) / (columns.length * height);
  return solid && height > INK_HEIGHT * 0.6 ? FILLED.find(([least]) => filled >= least)![1] : undefined;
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
