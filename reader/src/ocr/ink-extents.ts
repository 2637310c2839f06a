import type { Bitmap } from '../intake/bitmap';
import { isNarrow, type Mark } from './engine';
import { INK_HEIGHT, inkStretches } from './strip';

/** A mark that is no space, with the stretch of the strip that its ink fills. */
export interface InkedMark extends Mark {
  from: number;
  to: number;
  saidSpace: boolean;
}

const usualWidth = ({ text }: Mark) => (isNarrow(text) ? 0.6 : 1);

/**
 * Where each two neighbouring marks part. An engine places marks only to within half a character, so the blanks in
 * the ink, widest first, each go to the nearest border that fits, and above all to one where the engine saw a space.
 */
function bordersOf(marks: Mark[], spaced: boolean[], ink: [number, number][]): [number, number][] {
  const guesses = marks.slice(1).map((right, index) => {
    const left = marks[index]!;
    return left.x + ((right.x - left.x) * usualWidth(left)) / (usualWidth(left) + usualWidth(right));
  });
  const found: ([number, number] | undefined)[] = guesses.map(() => undefined);
  const blanks = ink.slice(1).map(([to], index): [number, number] => [ink[index]![1], to]);
  for (const [from, to] of blanks.sort((a, b) => b[1] - b[0] - (a[1] - a[0]))) {
    const distances = guesses.map((guess, index) => {
      const off = Math.abs(guess - (from + to) / 2);
      if (found[index] || off > (to - from) / 2 + INK_HEIGHT * 0.3) return Infinity;
      const inOrder = found.every((other, at) => !other || at < index === other[0] < from);
      return inOrder ? off - (spaced[index + 1] ? to - from : 0) : Infinity;
    });
    const nearest = Math.min(...distances);
    if (nearest < Infinity) found[distances.indexOf(nearest)] = [from, to];
  }
  return found.map((blank, index) => blank ?? [guesses[index]!, guesses[index]!]);
}

/** Shares a strip's ink out among the marks that were read in it. */
export function inkedMarks(strip: Bitmap, marks: Mark[]): InkedMark[] {
  const ink = inkStretches(strip, 0);
  if (ink.length === 0) return [];
  const inked = marks.filter(({ text }) => text.trim());
  const spaced = inked.map((mark) => marks[marks.indexOf(mark) - 1]?.text.trim() === '');
  const borders = bordersOf(inked, spaced, ink);
  return inked.map((mark, index) => {
    const from = borders[index - 1]?.[1] ?? ink[0]![0];
    return { ...mark, from, to: Math.max(from, borders[index]?.[0] ?? ink.at(-1)![1]), saidSpace: spaced[index]! };
  });
}
