import { bottomOf, boxAround, centreX, overlapY, rightOf, runsOf } from '../layout/geometry';
import type { Glyph, TextLine } from '../page';
import type { Character } from './characters';

const LATIN = /[!-~\u00a1-\u024f’”]/;

function follows(last: Character, next: Character): boolean {
  const em = Math.max(last.box.height, next.box.height);
  const gap = next.box.x - rightOf(last.box);
  const level = overlapY(last.box, next.box) > 0.6 * Math.min(last.box.height, next.box.height);
  const upright = last.quarterTurns === 0 && next.quarterTurns === 0;
  return upright && level && next.box.x >= last.box.x && gap < 0.6 * em;
}

function hangsBelow(last: Character, next: Character): boolean {
  const em = Math.max(last.box.width, next.box.width);
  const gap = next.box.y - bottomOf(last.box);
  // Day numbers down a table's column are stacked too, but each is a line of its own.
  if (/[\d０-９]{2}/.test(last.text + next.text) && next.quarterTurns === 0) return false;
  return Math.abs(centreX(last.box) - centreX(next.box)) < 0.3 * em && next.box.y > last.box.y && gap < 0.3 * em;
}

/** Chains characters that are drawn one after another. Many writers draw vertical text a character at a time. */
export function linesOf(characters: Character[]): TextLine[] {
  const across = runsOf(characters, follows);
  const stacked = runsOf(across, ([last, ...more], [next, ...others]) =>
    Boolean(last && next && more.length + others.length === 0 && hangsBelow(last, next)),
  );
  return stacked.map((runs) => {
    const vertical = runs.length > 1;
    const glyphs = runs.flat().flatMap((character, index, all) => glyphsOf(character, all[index - 1], vertical));
    return { glyphs, box: boxAround(glyphs), vertical };
  });
}

function glyphsOf(
  { text, box: drawn, afterSpace }: Character,
  last: Character | undefined,
  vertical: boolean,
): Glyph[] {
  // A vertical line is an em wide, even in a proportional font.
  const side = Math.max(drawn.width, drawn.height);
  const box = vertical ? { ...drawn, x: centreX(drawn) - side / 2, width: side } : drawn;
  const letters = [...text];
  const width = box.width / letters.length;
  const glyphs = letters.map((letter, index) => ({
    text: letter,
    box: { ...box, x: box.x + index * width, width },
    confidence: 1,
  }));
  if (!last || vertical) return glyphs;
  const gap = box.x - rightOf(last.box);
  const betweenWords = LATIN.test(last.text) && LATIN.test(text) && gap > 0.18 * box.height;
  if (!betweenWords && !afterSpace) return glyphs;
  return [{ text: ' ', box: { ...box, x: rightOf(last.box), width: Math.max(0, gap) }, confidence: 1 }, ...glyphs];
}
