import type { Box } from '@otayori/core/wire/reading';
import type { Glyph, PageText, Rule, TextLine } from '../page';
import { bottomOf, boxAround, centreX, centreY, median, rightOf, runsOf } from './geometry';

/** Glyphs that stand close together on one line, with no rule between them. */
export interface Piece {
  glyphs: Glyph[];
  text: string;
  /** As thick as its type, however loosely OCR drew the line's box. */
  box: Box;
  vertical: boolean;
  /** The size of its type in pixels. */
  em: number;
  wrapped?: boolean | undefined;
}

export const FULL_WIDTH = /[ぁ-ヿ㐀-鿿]/;
const RULE_AS_TEXT = /^[-ィ]*[ー一_]{4,}[-|]*$/;
/** The bullets or weekdays of a list, which OCR may take for one vertical line. */
const STACKED_MARKS = /^(?:[^\p{L}]+|[月火水木金土日 ]{3,})$/u;
/** In ems. A narrower gap is letter spacing, or the space between words. */
const WIDE_GAP = 0.85;

/** A box as it lies once the page is turned so that its text runs left to right and its lines downwards. */
export function inFlow(box: Box, vertical: boolean): Box {
  return vertical ? { x: box.y, y: -rightOf(box), width: box.height, height: box.width } : box;
}

export const isSpace = (glyph: Glyph): boolean => glyph.text.trim() === '';
export const textOf = (glyphs: readonly Glyph[]): string => glyphs.map((glyph) => glyph.text).join('');

/** The white between two glyphs, less what belongs to a punctuation mark whose box holds only its ink. */
export function gapBetween(last: Glyph, next: Glyph, vertical: boolean, em: number): number {
  const [before, after] = [inFlow(last.box, vertical), inFlow(next.box, vertical)];
  const trailing = /[、。，．・·：！？）」』】]/.test(last.text) ? Math.max(0, em - before.width) : 0;
  const leading = /[・·：（「『【]/.test(next.text) ? Math.max(0, em - after.width) : 0;
  return after.x - rightOf(before) - trailing - leading;
}

export function pieceOf(glyphs: Glyph[], vertical: boolean, em: number): Piece {
  const around = boxAround(glyphs);
  const box = vertical
    ? { ...around, x: median(glyphs.map((glyph) => centreX(glyph.box))) - em / 2, width: em }
    : { ...around, y: median(glyphs.map((glyph) => centreY(glyph.box))) - em / 2, height: em };
  return { glyphs, text: textOf(glyphs), box, vertical, em };
}

const thicknessOf = ({ glyphs, vertical }: TextLine): number =>
  median(glyphs.map((glyph) => inFlow(glyph.box, vertical).height));

/** The step from one full-width character to the next, which OCR measures far better than their height. */
function pitchOf({ glyphs, vertical }: TextLine): number | null {
  const steps = glyphs.flatMap((glyph, index) => {
    const next = glyphs[index + 1];
    if (!next || !FULL_WIDTH.test(glyph.text) || !FULL_WIDTH.test(next.text)) return [];
    return [centreX(inFlow(next.box, vertical)) - centreX(inFlow(glyph.box, vertical))];
  });
  if (steps.length < 3) return null;
  const usual = median(steps);
  const near = steps.filter((step) => Math.abs(step - usual) <= 0.35 * usual);
  return usual > 0 ? near.reduce((sum, step) => sum + step, 0) / near.length : null;
}

export function piecesOf(page: PageText, downRules: Rule[]): Piece[] {
  const exact = page.source === 'pdf' || page.source === 'text';
  const measured = page.lines
    .filter((line) => !line.glyphs.every(isSpace) && (exact || !RULE_AS_TEXT.test(textOf(line.glyphs))))
    .map((line) => ({ line, thickness: Math.max(1, thicknessOf(line)), pitch: exact ? null : pitchOf(line) }));
  const ratios = measured.flatMap(({ pitch, thickness }) => (pitch ? [pitch / thickness] : []));
  const usualPitch = median(measured.flatMap(({ pitch }) => pitch ?? []));
  const tightness = Math.min(1.1, median(ratios) || 1);
  const pieces = measured.flatMap(({ line, thickness, pitch }) => {
    const guess = thickness * tightness;
    // A short line may be a spread-out title. In a long one, the pitch is the size.
    const widest = (line.glyphs.length >= 8 ? 1.9 : 1.25) * guess;
    const em =
      pitch && (pitch < widest || Math.abs(pitch - usualPitch) < 0.1 * usualPitch) && pitch > 0.5 * guess
        ? pitch
        : guess;
    if (page.source === 'text') return [{ ...pieceOf(line.glyphs, false, em), wrapped: line.wrapped === true }];
    if (line.vertical && !exact && STACKED_MARKS.test(textOf(line.glyphs))) {
      return line.glyphs.filter((glyph) => !isSpace(glyph)).map((glyph) => pieceOf([glyph], false, em));
    }
    return split(line, em, downRules).map((glyphs) => pieceOf(glyphs, line.vertical && glyphs.length > 1, em));
  });
  return withoutShadows(pieces);
}

/** Outlined and shadowed lettering draws its text twice in quick succession. */
function withoutShadows(pieces: Piece[]): Piece[] {
  const seen = new Map<string, Box[]>();
  return pieces.filter(({ text, box, em }) => {
    const boxes = seen.get(text) ?? [];
    seen.set(text, boxes);
    return !boxes.slice(-8).some(({ x, y }) => Math.hypot(x - box.x, y - box.y) < 0.3 * em) && boxes.push(box);
  });
}

function split(line: TextLine, em: number, downRules: Rule[]): Glyph[][] {
  const y = centreY(line.box);
  const crossing = line.vertical
    ? []
    : downRules.filter((rule) => rule.y1 < y && rule.y2 > y && rule.x1 > line.box.x && rule.x1 < rightOf(line.box));
  const walls = crossing.filter((rule) => rule.y1 < line.box.y - 0.3 * em || rule.y2 > bottomOf(line.box) + 0.3 * em);
  const inked = line.glyphs.flatMap((glyph, index) => (isSpace(glyph) ? [] : [{ glyph, index }]));
  return runsOf(inked, ({ glyph: last }, { glyph: next }) => {
    const [before, after] = [inFlow(last.box, line.vertical), inFlow(next.box, line.vertical)];
    if (walls.some(({ x1 }) => x1 > centreX(before) && x1 <= centreX(after))) return false;
    return gapBetween(last, next, line.vertical, em) < WIDE_GAP * em;
  }).map((run) => line.glyphs.slice(run[0]?.index, (run.at(-1)?.index ?? 0) + 1));
}

/** The size of the type that most of the text is set in. */
export function bodySize(pieces: readonly Piece[]): number {
  return median(pieces.flatMap((piece) => piece.glyphs.map(() => piece.em))) || 1;
}
