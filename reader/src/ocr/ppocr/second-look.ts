import { type Bitmap, columnsOf } from '../../intake/bitmap';
import { isNarrow, type Mark } from '../engine';
import { inkedMarks } from '../ink-extents';
import { sharpened } from '../sharpen';
import { INK_HEIGHT } from '../strip';
import type { Look, Recognise } from './recognise';

/** Full-width characters survive a hard squeeze. Latin letters are narrow to begin with, as are a cell's digits and a column's brackets. */
export const QUICK: Look = { height: 32, squeeze: 0.46 };
const NARROW: Look = { height: 32, squeeze: 0.7 };
const CAREFUL: Look = { height: 48, squeeze: 0.9 };
/** In pixels of the strip. */
const SHORT = INK_HEIGHT * 3.5;
const CONTEXT = INK_HEIGHT * 1.6;
/** In heights of a kanji. */
const WIDEST = { digit: 0.85, other: 1.6 };

/** Small letters leave the top quarter of a line nearly empty, while kana and kanji fill it. */
function looksLatin({ data, width, height }: Bitmap): boolean {
  const inkIn = (from: number, to: number) => {
    let ink = 0;
    for (let at = Math.round(from * height) * width; at < Math.round(to * height) * width; at += 3)
      ink += Math.max(0, 200 - data[at]!);
    return ink / (to - from);
  };
  return inkIn(0.1, 0.27) < inkIn(0.35, 0.7) * 0.36;
}

/** The stretches to read again. Each ends between full-width characters, where a small error of place does no harm. */
function stretchesAround(doubts: number[], marks: Mark[], width: number): [number, number][] {
  const borders = marks.slice(1).flatMap((mark, index) => {
    const before = marks[index]!;
    const border = (before.x + mark.x) / 2;
    const calm = doubts.every((x) => Math.abs(x - border) > INK_HEIGHT * 0.8);
    return calm && !isNarrow(before.text) && !isNarrow(mark.text) ? [border] : [];
  });
  const stretches: [number, number][] = [];
  for (const x of [...doubts].sort((a, b) => a - b)) {
    const [from, to] = [borders.findLast((border) => border < x) ?? 0, borders.find((border) => border > x) ?? width];
    const last = stretches.at(-1);
    if (last && from - last[1] < 2 * CONTEXT) last[1] = to;
    else stretches.push([from, to]);
  }
  return stretches;
}

/** A squeezed look can take 00 for 0, or skip a character, and be sure of it. Then some mark has ink for two. */
function overfilled(strip: Bitmap, marks: Mark[]): number[] {
  return inkedMarks(strip, marks)
    .filter(({ text, from, to }) => to - from > INK_HEIGHT * (/[\d:/]/.test(text) ? WIDEST.digit : WIDEST.other))
    .map(({ from, to }) => (from + to) / 2);
}

const worthOf = (marks: Mark[]) =>
  marks.reduce((sum, { text, confidence }) => sum + (text === ' ' ? 0 : confidence - 0.4), 0);

/** Reads a strip with as few pixels as will do, and then looks again, more closely, only where that left doubt. */
export async function readTwice(recognise: Recognise, strip: Bitmap, vertical: boolean): Promise<Mark[]> {
  const sharp = sharpened(strip);
  const first = await recognise(sharp, vertical || strip.width < SHORT || looksLatin(strip) ? NARROW : QUICK);
  let { marks } = first;
  for (const [from, to] of stretchesAround([...first.doubts, ...overfilled(strip, marks)], marks, strip.width)) {
    const left = Math.max(0, Math.round(from - CONTEXT));
    const second = await recognise(columnsOf(sharp, left, Math.min(strip.width, Math.round(to + CONTEXT))), CAREFUL);
    const within = ({ x }: Mark) => x >= from && x < to;
    const closer = second.marks.map((mark) => ({ ...mark, x: mark.x + left })).filter(within);
    if (worthOf(closer) > worthOf(marks.filter(within))) {
      marks = [...marks.filter(({ x }) => x < from), ...closer, ...marks.filter(({ x }) => x >= to)];
    }
  }
  return marks;
}
