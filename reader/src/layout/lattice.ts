import type { Box } from '@otayori/core/wire/reading';

import {
  bottomOf,
  boxAround,
  boxBetween,
  centreX,
  centreY,
  holdsCentre,
  median,
  rightOf,
  runsOf,
  type Stroke,
} from './geometry';
import { stacksOf } from './lines';
import { isLabel } from './marks';
import type { Piece } from './pieces';
import type { Ruling } from './rules';

/** The lines of a figure, extended across the whole of it. */
export interface Lattice {
  xs: number[];
  ys: number[];
  box: Box;
}

/** A table or a frame. */
export interface Figure {
  ruling: Ruling;
  lattice: Lattice;
}

/** In ems. No text fits between rules that are closer, so they are one double rule. */
export const NARROWEST = 0.7;
const RIM = 1.4;

export function figureOf(ruling: Ruling, em: number): Figure {
  const lines = (strokes: Stroke[], others: Stroke[]): number[] => {
    const inner = runsOf(
      strokes.map(({ at }) => at).sort((a, b) => a - b),
      (last, next, [first = last]) => next - last < NARROWEST * em && next - first < 1.5 * NARROWEST * em,
    ).map((run) => run.reduce((sum, at) => sum + at, 0) / run.length);
    // A table with an open side ends where most of its rules do.
    const start = -median(others.map(({ from }) => -from));
    const end = median(others.map(({ to }) => to));
    return [
      ...(start < (inner[0] ?? 0) - em ? [start] : []),
      ...inner,
      ...(end > (inner.at(-1) ?? 0) + em ? [end] : []),
    ];
  };
  const [xs, ys] = [lines(ruling.down, ruling.across), lines(ruling.across, ruling.down)];
  return { ruling, lattice: { xs, ys, box: boxBetween(xs[0] ?? 0, ys[0] ?? 0, xs.at(-1) ?? 0, ys.at(-1) ?? 0) } };
}

export function slotIn(lines: number[], at: number): number {
  return Math.max(
    0,
    Math.min(
      lines.length - 2,
      lines.findLastIndex((line) => line <= at),
    ),
  );
}

/** Headings on a filled band show no rules in a photo, so they seem to stand above their table. */
export function withHeadingRow(figure: Figure, pieces: Piece[], em: number): Figure {
  const { xs, ys, box } = figure.lattice;
  const band = { ...box, y: box.y - 2 * em, height: 2 * em };
  const above = pieces.filter((piece) => holdsCentre(band, piece.box));
  const columns = above.map((piece) => slotIn(xs, piece.box.x + 0.3 * em));
  const fit = above.every((piece, at) => slotIn(xs, rightOf(piece.box) - 0.3 * em) === columns[at]);
  if (ys.length < 3 || !fit || new Set(columns).size < Math.max(2, 0.6 * (xs.length - 1))) return figure;
  const across = [...figure.ruling.across, { at: band.y, from: box.x, to: rightOf(box) }];
  return figureOf({ across, down: [...figure.ruling.down, ...xs.map((at) => ({ at, from: band.y, to: box.y }))] }, em);
}

/** A frame drawn close round a table leaves a blank strip along its sides, which is no row or column. */
export function withoutRim(figure: Figure, pieces: Piece[], em: number): Figure {
  const inner = (lines: number[], centreOf: (box: Box) => number): number[] => {
    const isBlank = (slot: number): boolean =>
      lines.length > 4 &&
      (lines[slot + 1] ?? 0) - (lines[slot] ?? 0) < RIM * em &&
      !pieces.some(({ box }) => slotIn(lines, centreOf(box)) === slot);
    return lines.slice(Number(isBlank(0)), lines.length - Number(isBlank(lines.length - 2)));
  };
  const [xs, ys] = [inner(figure.lattice.xs, centreX), inner(figure.lattice.ys, centreY)];
  const clipped = (strokes: Stroke[], lines: number[], ends: number[]): Stroke[] =>
    strokes
      .filter(({ at }) => at > (lines[0] ?? 0) - 0.5 * em && at < (lines.at(-1) ?? 0) + 0.5 * em)
      .map(({ at, from, to }) => ({ at, from: Math.max(from, ends[0] ?? 0), to: Math.min(to, ends.at(-1) ?? 0) }));
  if (xs.length + ys.length === figure.lattice.xs.length + figure.lattice.ys.length) return figure;
  const ruling = { across: clipped(figure.ruling.across, ys, xs), down: clipped(figure.ruling.down, xs, ys) };
  return { ruling, lattice: { xs, ys, box: boxBetween(xs[0] ?? 0, ys[0] ?? 0, xs.at(-1) ?? 0, ys.at(-1) ?? 0) } };
}

/** Puts back the rules of a table that a fold, a shadow or pale ink hid, where its text shows that they are there. */
export function withHiddenRules(figure: Figure, pieces: Piece[], em: number): Figure {
  const { xs, ys, box } = figure.lattice;
  if (xs.length < 3 || ys.length < 4) return figure;
  // A smudge or a bit of a crease, which is far too short to be a column's rule in so long a table.
  const lengthAt = (x: number): number =>
    figure.ruling.down.reduce((sum, { at, from, to }) => sum + (Math.abs(at - x) < NARROWEST * em ? to - from : 0), 0);
  const isStray = ({ at }: Stroke): boolean => ys.length > 8 && lengthAt(at) < 0.15 * box.height;
  const across = hiddenRows(figure.lattice, pieces).map((at) => ({ at, from: box.x, to: rightOf(box) }));
  const down = hiddenColumns(figure.lattice, pieces, em).map((at) => ({ at, from: box.y, to: bottomOf(box) }));
  return figureOf(
    {
      across: [...figure.ruling.across, ...across],
      down: [...figure.ruling.down.filter((stroke) => !isStray(stroke)), ...down],
    },
    em,
  );
}

/** A row as high as two or three, with a number at the start of each part or the headings in the first. */
function hiddenRows({ xs, ys }: Lattice, pieces: Piece[]): number[] {
  const rows = ys.slice(1).map((bottom, index) => ({ top: ys[index] ?? 0, height: bottom - (ys[index] ?? 0) }));
  const usual = median(rows.map(({ height }) => height));
  return rows.flatMap(({ top, height }, row) => {
    const parts = Math.round(height / usual);
    if (parts < 2 || Math.abs(height / usual - parts) > 0.25) return [];
    const lines = Array.from({ length: parts + 1 }, (_, part) => top + (part * height) / parts);
    const held = pieces.filter(({ box }) => slotIn(ys, centreY(box)) === row);
    const numbers = held.filter(
      ({ text, box }) => /^\d{1,2}\D{0,4}$/.test(text) && (xs.length > 7 || slotIn(xs, centreX(box)) === 0),
    );
    const crossed = lines.slice(1, -1).some((at) => held.some(({ box, em }) => Math.abs(centreY(box) - at) < 0.3 * em));
    const headings = held.filter(
      ({ text, box }) => row === 0 && parts === 2 && slotIn(lines, centreY(box)) === 0 && isLabel(text),
    );
    const headed =
      headings.length >= 2 &&
      held.some(({ text, box }) => slotIn(lines, centreY(box)) === 1 && /\d[/月日:]/.test(text));
    return !crossed && (headed || new Set(numbers.map(({ box }) => slotIn(lines, centreY(box)))).size === parts)
      ? lines.slice(1, -1)
      : [];
  });
}

/** A white strip down a whole column, with a heading on each side of it. */
function hiddenColumns({ xs, ys }: Lattice, pieces: Piece[], em: number): number[] {
  const rowsOf = (stack: Piece[]): Set<number> => new Set(stack.map(({ box }) => slotIn(ys, centreY(box))));
  return xs.slice(1).flatMap((_, column) => {
    const held = pieces.filter(({ box }) => slotIn(xs, centreX(box)) === column);
    const top = Math.min(...rowsOf(held));
    // The letters of a spread-out heading (行　事) are not two headings.
    const stacks = stacksOf(held, 0.5 * em).filter((stack) => rowsOf(stack).has(top) && rowsOf(stack).size >= 3);
    const edges = stacks.map(boxAround);
    const spread =
      stacks.length === 2 &&
      held.filter(({ box }) => slotIn(ys, centreY(box)) === top).every(({ text }) => /^[^日曜\d]$/.test(text));
    return spread
      ? []
      : edges
          .slice(1)
          .map(({ x }, index) => Math.max(x - 0.5 * em, (x + rightOf(edges[index] ?? boxAround(held))) / 2));
  });
}
