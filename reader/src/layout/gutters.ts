import type { Box } from '@otayori/core/wire/reading';
import type { Block } from './blocks';
import { bottomOf, boxAround, median, rightOf, type Stroke } from './geometry';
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
}

/** In ems. */
const NARROWEST_GUTTER = 0.75;

/** The widest part of a strip that a band leaves white. */
function narrowed({ left, right }: Gutter, band: Atom[]): { left: number; right: number } {
  let widest = { left, right: left };
  let start = left;
  for (const { box } of [...band, { box: { x: right, y: 0, width: 0, height: 0 } }]) {
    const end = Math.min(right, box.x);
    if (end - start > widest.right - widest.left) widest = { left: start, right: end };
    start = Math.max(start, rightOf(box));
  }
  return widest;
}

/** The white strips between things that stand side by side, each followed up and down as far as it stays white. */
export function guttersOf(bands: Atom[][], dividers: Stroke[], em: number): Gutter[] {
  const boxes = bands.map(boxAround);
  const dividersUnder = boxes.map((box, index) =>
    dividers.filter(({ at }) => at >= bottomOf(box) - 1 && at <= (boxes[index + 1]?.y ?? 0) + 1),
  );
  const followed = (seed: Gutter, least: number): Gutter => {
    let gutter = seed;
    for (const [end, step] of [
      ['last', 1],
      ['first', -1],
    ] as const) {
      for (let next = bands[gutter[end] + step]; next; next = bands[gutter[end] + step]) {
        const strip = narrowed(gutter, next);
        const isCrossed = dividersUnder[gutter[end] + Math.min(0, step)]?.some(
          ({ from, to }) => from < strip.left - em && to > strip.right + em,
        );
        if (isCrossed || strip.right - strip.left < 0.35 * least) break;
        gutter = { ...gutter, ...strip, [end]: gutter[end] + step };
      }
    }
    return gutter;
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
        const seed = { left: rightOf(boxAround(before)), right: boxAround(stack).x, first: index, last: index };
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

/** A heading under the left column belongs to what follows, and a date above the right one to what came before. */
export function trimmed(bands: Atom[][], gutter: Gutter, em: number): Gutter {
  const hasLeft = (band: Atom[]): boolean => band.some(({ box }) => box.x < gutter.left);
  const hasRight = (band: Atom[]): boolean => band.some(({ box }) => box.x >= gutter.left);
  const section = bands.slice(gutter.first, gutter.last + 1);
  const boxes = section.map(boxAround);
  const gaps = boxes.map((box, index) => box.y - bottomOf(boxes[index - 1] ?? box));
  const wide = Math.min(1.2 * em, median(gaps.slice(1)) + 0.3 * em);
  const [leftStart, rightEnd] = [section.findIndex(hasLeft), section.findLastIndex(hasRight)];
  const start = Math.max(
    section.findIndex(hasRight),
    gaps.findLastIndex((gap, index) => index <= leftStart && gap > wide),
  );
  const tail = gaps.map((gap, index) => (index > rightEnd && index >= section.length - 4 ? gap : 0));
  const end =
    gutter.last < bands.length - 1 && Math.max(...tail) > Math.max(0, wide) ? tail.indexOf(Math.max(...tail)) : -1;
  return { ...gutter, first: gutter.first + start, last: end < 0 ? gutter.last : gutter.first + end - 1 };
}
