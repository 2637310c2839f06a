import type { Glyph, TextLine } from '../page';
import { isNarrow, type Mark } from './engine';
import { inkedMarks } from './ink-extents';
import { boxOf, type LineShape, partOf } from './line-shape';
import { type Letter, spacesBetween } from './spacing';
import { INK_HEIGHT, STRIP_HEIGHT, type Strip } from './strip';

/** A gap of this many characters parts a line, as between two cells or columns. */
const PARTING_GAP = 1.5;
/** What stands apart at an end of a line and is read with less confidence is a picture or a speck. */
const LEAST_CONFIDENCE = 0.5;
/** How high digits and tall letters stand above the baseline, and how far the type reaches below it, in its size. */
const LATIN = { ascent: 0.8, descent: 0.15 };

/** The marks with their places along the line on the page, where the gaps that the strip closed are open again. */
function lettersOf({ bitmap, pieces, shape }: Strip, marks: Mark[]): Letter[] {
  const onLine = (x: number) => {
    const piece = pieces.findLast((one) => one.x - 4 <= x) ?? pieces[0]!;
    return (piece.start - shape.start) / shape.thickness + (x - piece.x) / INK_HEIGHT;
  };
  return inkedMarks(bitmap, marks).map((mark) => ({ ...mark, from: onLine(mark.from), to: onLine(mark.to) }));
}

function partedAt<T>(items: T[], startsPart: (item: T, index: number) => boolean): T[][] {
  const starts = items.flatMap((item, index) => (index === 0 || startsPart(item, index) ? [index] : []));
  return starts.map((start, index) => items.slice(start, starts[index + 1]));
}

/** The ink of a Latin line is higher or lower as it has tails or not. Its type's size shows in its baseline. */
function latinType({ bitmap: { data, width }, shape }: Strip): LineShape {
  const rows = Array.from(
    { length: STRIP_HEIGHT },
    (_, y) => data.subarray(y * width, (y + 1) * width).filter((level) => level < 140).length,
  );
  const top = (STRIP_HEIGHT - INK_HEIGHT) / 2;
  const baseline = rows.findLastIndex((ink, y) => y < top + INK_HEIGHT && ink > Math.max(...rows) * 0.3) + 1;
  const ascent = (shape.thickness * Math.max(baseline - top, INK_HEIGHT * 0.7)) / INK_HEIGHT;
  const thickness = ascent / LATIN.ascent;
  return {
    ...shape,
    thickness,
    middle: shape.middle - shape.thickness / 2 + ascent + (LATIN.descent - 0.5) * thickness,
  };
}

function lineOf(strip: Strip, words: Letter[][]): TextLine {
  const { shape } = strip;
  const type =
    !shape.vertical && words.flat().every(({ text }) => isNarrow(text) || /[•’“”—–]/.test(text))
      ? latinType(strip)
      : shape;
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
  const words = partedAt(letters, (_, index) => spaced[index]!).filter(
    (word, index, all) =>
      (index > 0 && index < all.length - 1) ||
      word.some(({ text, confidence }) => confidence >= LEAST_CONFIDENCE || !/\p{L}/u.test(text)),
  );
  const lines = partedAt(words, (word, index) => word[0]!.from - words[index - 1]!.at(-1)!.to >= PARTING_GAP);
  return lines.map((line) => lineOf(strip, line));
}
