import type { Box } from '@otayori/core/wire/reading';

import type { Glyph } from '../page';
import { bottomOf, boxAround, boxBetween, centreY, overlapY, rightOf, runsOf } from './geometry';
import { isLabel, plain } from './marks';
import { bodySize, gapBetween, inFlow, isSpace, type Piece, textOf } from './pieces';

/** Pieces that are read as one line. Its `box` and `stops` are in the flow's direction. */
export interface Line {
  glyphs: Glyph[];
  /** In NFKC, for the rules to look at. */
  text: string;
  box: Box;
  em: number;
  /** Where text resumes after each gap or colon: the places that a continuation line may hang from. */
  stops: number[];
  /** It has a gap that is wider than a space between words. */
  gapped: boolean;
  wrapped: boolean | undefined;
}

export interface Placed {
  box: Box;
}

/** Things whose heights overlap, top to bottom. */
export function bandsOf<T extends Placed>(things: readonly T[], em: number): T[][] {
  const inset = ({ box }: T): number => 0.2 * Math.min(em, box.height);
  const bands: T[][] = [];
  let bottom = -Infinity;
  for (const thing of things.toSorted((a, b) => a.box.y + inset(a) - b.box.y - inset(b))) {
    if (thing.box.y + inset(thing) >= bottom) bands.push([]);
    bands.at(-1)?.push(thing);
    bottom = Math.max(bottom, bottomOf(thing.box) - inset(thing));
  }
  return bands.map((band) => band.sort((a, b) => a.box.x - b.box.x));
}

/** Things that share a baseline, each row left to right. */
export function rowsOf<T extends Placed>(things: readonly T[]): T[][] {
  const level = (a: T, b: T): boolean => overlapY(a.box, b.box) > 0.5 * Math.min(a.box.height, b.box.height);
  return runsOf(
    things.toSorted((a, b) => centreY(a.box) - centreY(b.box)),
    (last, next, [first = last]) => level(first, next) && level(last, next),
  ).map((row) => row.sort((a, b) => a.box.x - b.box.x));
}

/** Things side by side, parted wherever a gap of this width runs between them from top to bottom. */
export function stacksOf<T extends Placed>(things: readonly T[], gap: number): T[][] {
  const stacks: T[][] = [];
  let right = -Infinity;
  for (const thing of things.toSorted((a, b) => a.box.x - b.box.x)) {
    if (thing.box.x - right >= gap) stacks.push([]);
    stacks.at(-1)?.push(thing);
    right = Math.max(right, rightOf(thing.box));
  }
  return stacks;
}

const LONE_LETTER_END = /(?:^|[^ぁ-ヿ㐀-鿿\d０-９(（、])([ぁ-ヿ㐀-鿿])$/;
const LONE_LETTER_START = /^([ぁ-ヿ㐀-鿿])(?![ぁ-ヿ㐀-鿿。])/;
const SHORT_WORD_END = /(?:^|\P{L})(\p{L}{1,3})$/u;
const SHORT_WORD_START = /^(\p{L}{1,3})(?!\p{L})/u;
/** 水筒、 帽子 and 1, 200円 and (金) までに. */
const OWN_WHITE = /[、。] |[\d０-９][,，] [\d０-９]{3}|[)）] [をにはがのでとま]/;
const WEEKDAYS = /^[月火水木金土日][月火水木金土日曜]$/;

/** Whether a gap merely spreads a label out: 日　時, 持 ち 物. Weekdays in a row are no word. */
export function spreadsLabel(before: string, after: string): boolean {
  const pair = `${LONE_LETTER_END.exec(before)?.[1] ?? ''}${LONE_LETTER_START.exec(after)?.[1] ?? ''}`;
  if (pair.length === 2) return !WEEKDAYS.test(pair);
  // OCR closes some of a label's gaps and not others: 持ち 物.
  const word = `${SHORT_WORD_END.exec(before)?.[1] ?? '.'}${SHORT_WORD_START.exec(after)?.[1] ?? '.'}`;
  return pair.length === 1 && isLabel(word);
}

/** The glyph that stands for a gap between two others. */
export function spaceBetween(last: Glyph, next: Glyph, vertical: boolean): Glyph {
  const { box } = last;
  const gap = vertical
    ? boxBetween(box.x, bottomOf(box), rightOf(box), Math.max(bottomOf(box), next.box.y))
    : boxBetween(rightOf(box), box.y, Math.max(rightOf(box), next.box.x), bottomOf(box));
  return { text: ' ', box: gap, confidence: 1 };
}

export function lineOf(pieces: Piece[], vertical: boolean): Line {
  const em = bodySize(pieces);

  const words = pieces
    .flatMap((piece) =>
      runsOf(piece.glyphs, (last) => !isSpace(last)).map((run, index) => ({ run, spaced: index > 0 })),
    )
    .map(({ run, spaced }) => ({ glyphs: run.filter((glyph) => !isSpace(glyph)), spaced }))
    .filter(({ glyphs }) => glyphs.length > 0);
  const glyphs: Glyph[] = [];
  const stops: number[] = [];
  let gapped = false;
  words.forEach((word, index) => {
    const [last, next] = [glyphs.at(-1), word.glyphs[0]];
    if (last && next) {
      const gap = gapBetween(last, next, vertical, em);
      const latin = /^[!-~]{2}$/.test(last.text + next.text);
      // OCR takes the white of a punctuation mark for a space.
      const ownWhite =
        gap < 0.45 * em && OWN_WHITE.test(`${textOf(glyphs.slice(-2))} ${textOf(word.glyphs.slice(0, 3))}`);
      const parted = (word.spaced && !ownWhite) || (gap > (latin ? 0.18 : 0.45) * em && !ownWhite) || gap < -em;
      if (parted && !spreadsLabel(textOf(words[index - 1]?.glyphs ?? []), textOf(word.glyphs))) {
        glyphs.push(spaceBetween(last, next, vertical));
        const wide = gap > 0.8 * em;
        if (wide || (stops.length < 2 && !latin)) stops.push(inFlow(next.box, vertical).x);
        gapped ||= wide;
      }
    }
    for (const glyph of word.glyphs) {
      glyphs.push(glyph);
      if (/[:：】]/.test(glyph.text)) stops.push(rightOf(inFlow(glyph.box, vertical)));
    }
  });
  const box = inFlow(boxAround(pieces), vertical);
  return { glyphs, text: plain(textOf(glyphs)), box, em, stops, gapped, wrapped: pieces.at(-1)?.wrapped };
}
