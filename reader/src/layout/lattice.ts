import type { Box } from '@otayori/core/wire/reading';

import { boxBetween, centreX, centreY, holdsCentre, median, rightOf, runsOf, type Stroke } from './geometry';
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
