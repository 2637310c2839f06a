import type { Box } from '@otayori/core/wire/reading';
import type { Block } from './blocks';
import { bottomOf, boxAround, rightOf, type Stroke } from './geometry';
import { stacksOf } from './lines';
import type { Piece } from './pieces';

/** What the flow arranges: a piece of text, or a table or frame that is laid out by itself. Boxes are in the flow's direction. */
export type Atom = { box: Box; piece: Piece } | { box: Box; piece?: undefined; blocks(region: number): Block[] };

/** A white strip that runs down through `bands[first..last]`. */
export interface Gutter {
  left: number;
  right: number;
  first: number;
  last: number;
  /** Where it lies in each band. */
  edges: Map<number, number>;
}

/** In ems. */
const NARROWEST_GUTTER = 0.75;
const JOG = 4;
/** In lines. */
const LONGEST_TAIL = 4;

type Strip = Pick<Gutter, 'left' | 'right'>;

/** The widest part of a strip that a band leaves white. */
function narrowed({ left, right }: Strip, band: Atom[]): { left: number; right: number } {
  let widest = { left, right: left };
  let start = left;
  for (const { box } of [...band, { box: { x: right, y: 0, width: 0, height: 0 } }]) {
    const end = Math.min(right, box.x);
    if (end - start > widest.right - widest.left) widest = { left: start, right: end };
    start = Math.max(start, rightOf(box));
  }
  return widest;
}

/** Hand-placed articles differ in width, so a gutter may step aside, where text stands close on both sides of it. */
function jogged({ left, right }: Strip, band: Atom[], em: number): Strip | null {
  const reach = { left: left - JOG * em, right: right + JOG * em };
  const strip = narrowed(reach, band);
  const isWide = ({ box }: Atom): boolean => box.width > 8 * em;
  const between =
    band.some((atom) => isWide(atom) && atom.box.x < strip.left) &&
    band.some((atom) => isWide(atom) && atom.box.x >= strip.right);
  // A space between words is one em wide.
  return between && strip.right - strip.left >= 1.2 * em ? strip : null;
}

/** A heading at the start of each column. In a photo their underlines may run together into one rule. */
function headsBoth(band: Atom[], { right }: Strip, em: number): boolean {
  const areShort = band.length <= 3 && band.every(({ piece, box }) => piece && box.width < 10 * em);
  return areShort && band.slice(1).some(({ box }) => Math.abs(box.x - right) < 1.5 * em);
}

/** The white strips between things that stand side by side, each followed up and down as far as it stays white. */
export function guttersOf(bands: Atom[][], dividers: Stroke[], em: number): Gutter[] {
  const boxes = bands.map(boxAround);
  const dividersUnder = boxes.map((box, index) =>
    dividers.filter(({ at }) => at >= bottomOf(box) - 1 && at <= (boxes[index + 1]?.y ?? 0) + 1),
  );
  const followed = (seed: Gutter, least: number): Gutter => {
    let gutter = seed;
    const edges = new Map([[seed.first, seed.left]]);
    let hasJogged = false;
    for (const [end, step] of [
      ['last', 1],
      ['first', -1],
    ] as const) {
      for (let next = bands[gutter[end] + step]; next; next = bands[gutter[end] + step]) {
        let strip = narrowed(gutter, next);
        if (strip.right - strip.left < 0.35 * least) {
          const aside = jogged(gutter, next, em);
          hasJogged ||= aside !== null;
          strip = aside ?? strip;
        }
        const isCrossed = dividersUnder[gutter[end] + Math.min(0, step)]?.some(
          ({ from, to }) => from < strip.left - em && to > strip.right + em,
        );
        if ((isCrossed && !(step < 0 && headsBoth(next, strip, em))) || strip.right - strip.left < 0.35 * least) break;
        gutter = { ...gutter, ...strip, [end]: gutter[end] + step };
        edges.set(gutter[end], strip.left);
      }
      if (hasJogged) gutter = { ...gutter, left: seed.left, right: seed.right };
    }
    return { ...gutter, edges };
  };

  const gutters: Gutter[] = [];
  bands.forEach((band, index) => {
    // The lines of two columns need not be level: they may interleave.
    const under = bands[index + 1] ?? [];
    const interleaves = boxAround(under).y - bottomOf(boxAround(band)) < 0.2 * em;
    for (const atoms of interleaves ? [band, [...band, ...under]] : [band]) {
      const stacks = stacksOf(atoms, 0.1 * em);
      for (const [at, stack] of stacks.slice(1).entries()) {
        const before = stacks[at] ?? [];
        const seed = {
          left: rightOf(boxAround(before)),
          right: boxAround(stack).x,
          first: index,
          last: index,
          edges: new Map(),
        };
        const least = ([...before, ...stack].every((atom) => atom.piece) ? NARROWEST_GUTTER : 0.1) * em;
        const isKnown = gutters.some(
          ({ left, right, last }) => last >= index && left >= seed.left && right <= seed.right,
        );
        if (seed.right - seed.left >= least && !isKnown) gutters.push(followed(seed, least));
      }
    }
  });
  return gutters;
}

/**
 * Lines at either end of a gutter that stand on one side only may belong to what comes before or after: the last line
 * of a paragraph, a date at the right, the next heading. The columns begin and end at the widest gap among them.
 */
export function trimmed(bands: Atom[][], gutter: Gutter): Gutter {
  const indices = Array.from({ length: gutter.last - gutter.first + 1 }, (_, offset) => gutter.first + offset);
  const on = (isLeft: boolean): number[] =>
    indices.filter((index) => bands[index]?.some(({ box }) => box.x < (gutter.edges.get(index) ?? 0) === isLeft));
  const gapAbove = (index: number): number => {
    const [above, band] = [bands[index - 1], bands[index]];
    const ended = above?.at(-1)?.piece;
    // The end of a sentence is a likelier place than its middle.
    return above && band
      ? boxAround(band).y - bottomOf(boxAround(above)) + (ended?.text.endsWith('。') ? 0.4 * ended.em : 0)
      : Infinity;
  };
  const atWidestGap = (cuts: number[]): number =>
    cuts.reduce((best, cut) => (gapAbove(cut) > 1.1 * gapAbove(best) + 1 ? cut : best));
  const [left, right] = [on(true), on(false)];
  const bothBegun = Math.max(left[0] ?? gutter.first, right[0] ?? gutter.first);
  const rightEnded = Math.max(right.at(-1) ?? gutter.last, gutter.last - LONGEST_TAIL);
  return {
    ...gutter,
    first: atWidestGap(indices.filter((index) => index <= bothBegun)),
    last: atWidestGap([gutter.last + 1, ...indices.filter((index) => index > rightEnded)]) - 1,
  };
}
