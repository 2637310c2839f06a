import type { Glyph, TextLine } from '../page';
import { isNarrow, type Mark } from './engine';
import { boxOf, type LineShape, partOf } from './line-shape';
import { type Letter, spacesBetween } from './spacing';
import { INK_HEIGHT, inkStretches, type Strip } from './strip';

/** A gap of this many characters parts a line, as between two cells or columns. */
const PARTING_GAP = 1.5;
/** What stands alone and is read with less confidence is a picture or a speck. */
const LEAST_CONFIDENCE = 0.5;
/** Digits, and words without a tail or a bracket, are only this share as high as their type. */
const CAPITAL_HEIGHT = 0.8;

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

/** Shares the strip's ink out among the marks. */
function lettersOf({ bitmap, pieces, shape }: Strip, marks: Mark[]): Letter[] {
  const ink = inkStretches(bitmap, 0);
  if (ink.length === 0) return [];
  const inked = marks.filter(({ text }) => text.trim());
  const spaced = inked.map((mark) => marks[marks.indexOf(mark) - 1]?.text.trim() === '');
  const borders = bordersOf(inked, spaced, ink);
  const onLine = (x: number) => {
    const piece = pieces.findLast((one) => one.x - 4 <= x) ?? pieces[0]!;
    return (piece.start - shape.start) / shape.thickness + (x - piece.x) / INK_HEIGHT;
  };
  return inked.map((mark, index) => {
    const from = onLine(borders[index - 1]?.[1] ?? ink[0]![0]);
    const to = Math.max(from, onLine(borders[index]?.[0] ?? ink.at(-1)![1]));
    return { text: mark.text, confidence: mark.confidence, from, to, saidSpace: spaced[index]! };
  });
}

function partedAt<T>(items: T[], startsPart: (item: T, index: number) => boolean): T[][] {
  const starts = items.flatMap((item, index) => (index === 0 || startsPart(item, index) ? [index] : []));
  return starts.map((start, index) => items.slice(start, starts[index + 1]));
}

function lineOf(shape: LineShape, words: Letter[][]): TextLine {
  const short = words.flat().every(({ text }) => /[^gjpqy()[\]@|]/.test(text) && isNarrow(text));
  const type = short && !shape.vertical ? { ...shape, thickness: shape.thickness / CAPITAL_HEIGHT } : shape;
  const boxBetween = (from: number, to: number) =>
    boxOf(partOf(type, shape.start + from * shape.thickness, shape.start + to * shape.thickness));
  const glyphs = words.flatMap((word, at): Glyph[] => [
    ...(at > 0 ? [{ text: ' ', box: boxBetween(words[at - 1]!.at(-1)!.to, word[0]!.from), confidence: 1 }] : []),
    // Within a word the boxes meet, as they do in type.
    ...word.map(({ text, confidence, from, to }, index) => ({
      text,
      box: boxBetween((from + (word[index - 1]?.to ?? from)) / 2, (to + (word[index + 1]?.from ?? to)) / 2),
      confidence: Math.round(confidence * 100) / 100,
    })),
  ]);
  return { glyphs, box: boxBetween(words[0]![0]!.from, words.at(-1)!.at(-1)!.to), vertical: shape.vertical };
}

/** Puts what was read in a strip back on the page, as one line or several. */
export function placeGlyphs(strip: Strip, marks: Mark[]): TextLine[] {
  const letters = lettersOf(strip, marks);
  const spaced = spacesBetween(letters);
  const words = partedAt(letters, (_, index) => spaced[index]!).filter((word) =>
    word.some(({ text, confidence }) => confidence >= LEAST_CONFIDENCE || !/\p{L}/u.test(text)),
  );
  const lines = partedAt(words, (word, index) => word[0]!.from - words[index - 1]!.at(-1)!.to >= PARTING_GAP);
  return lines.map((line) => lineOf(strip.shape, line));
}
