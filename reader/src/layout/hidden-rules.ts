import { bottomOf, boxAround, centreX, centreY, rightOf, type Stroke } from './geometry';
import { type Figure, figureOf, type Lattice, NARROWEST, slotIn } from './lattice';
import { bandsOf, rowsOf, stacksOf } from './lines';
import { plain } from './marks';
import type { Piece } from './pieces';

/** 12, 12日(水), 11/6(金), 4月. */
const DAY = /^(?:\d{1,2}[/月])?\d{1,2}[日月]?(?: ?\(.\))?$/;

/** Puts back the rules of a table that a fold, a shadow or pale ink hid, where its text shows that they are there. */
export function withHiddenRules(figure: Figure, pieces: Piece[], em: number): Figure {
  const { xs, ys, box } = figure.lattice;
  if (xs.length < 3 || ys.length < 3) return figure;
  // A smudge or a bit of a crease, which is far too short to be a column's rule in so long a table.
  const lengthAt = (x: number): number =>
    figure.ruling.down.reduce((sum, { at, from, to }) => sum + (Math.abs(at - x) < NARROWEST * em ? to - from : 0), 0);
  const isStray = ({ at }: Stroke): boolean => ys.length > 8 && lengthAt(at) < 0.15 * box.height;
  const across = hiddenRows(figure.lattice, pieces, em).map((at) => ({ at, from: box.x, to: rightOf(box) }));
  const down = hiddenColumns(figure.lattice, pieces, em).map((at) => ({ at, from: box.y, to: bottomOf(box) }));
  return figureOf(
    {
      across: [...figure.ruling.across, ...across],
      down: [...figure.ruling.down.filter((stroke) => !isStray(stroke)), ...down],
    },
    em,
  );
}

/**
 * Where a row is really two: white runs right across it, and columns that hold one line in every other row (a date,
 * a name) have a line on each side.
 */
function hiddenRows({ xs, ys }: Lattice, pieces: Piece[], em: number): number[] {
  const columnOf = ({ box }: Piece): number => slotIn(xs, centreX(box));
  const rows = ys.slice(1).map((_, row) => pieces.filter(({ box }) => slotIn(ys, centreY(box)) === row));
  const heights = rows.map((_, row) => (ys[row + 1] ?? 0) - (ys[row] ?? 0));
  const linesIn = (row: Piece[], column: number): number =>
    rowsOf(row.filter((piece) => columnOf(piece) === column)).length;
  const isTerse = (column: number): boolean =>
    rows.filter((row) => linesIn(row, column) > 1).length <= Math.max(1, 0.2 * rows.length);
  const isDay = ({ text }: Piece): boolean => DAY.test(plain(text));
  return rows.flatMap((held, row) => {
    if ((heights[row] ?? 0) < 1.4 * Math.min(...heights.filter((_, other) => other !== row))) return [];
    const bands = bandsOf(held, em);
    let above = bands[0] ?? [];
    return bands.slice(1).flatMap((band) => {
      const gap = boxAround(band).y - bottomOf(boxAround(above));
      const paired = band.filter((piece) => above.some((other) => columnOf(other) === columnOf(piece)));
      const days = paired.filter(
        (piece) =>
          isDay(piece) && above.some((other) => columnOf(other) === columnOf(piece) && (isDay(other) || row === 0)),
      );
      const fields = new Set(paired.map(columnOf).filter(isTerse));
      const startsRow =
        days.length >= 3 ||
        (fields.has(Math.min(...held.map(columnOf))) && (fields.size >= 2 || days.length > 0)) ||
        (fields.size >= 2 && days.some((day) => isTerse(columnOf(day))));
      if (gap < 0.5 * em || !startsRow || /^[(（~〜～]/.test(band[0]?.text ?? '')) {
        above = [...above, ...band];
        return [];
      }
      above = band;
      return [boxAround(band).y - Math.min(gap / 2, 0.6 * em)];
    });
  });
}

/** A white strip down a whole column, with a heading on each side of it. */
function hiddenColumns({ xs, ys }: Lattice, pieces: Piece[], em: number): number[] {
  const rowsUsed = (stack: Piece[]): Set<number> => new Set(stack.map(({ box }) => slotIn(ys, centreY(box))));
  return xs.slice(1).flatMap((_, column) => {
    const held = pieces.filter(({ box }) => slotIn(xs, centreX(box)) === column);
    const top = Math.min(...rowsUsed(held));
    // The letters of a spread-out heading (行　事) are not two headings.
    const stacks = stacksOf(held, 0.5 * em).filter(
      (stack) => rowsUsed(stack).has(top) && rowsUsed(stack).size >= Math.min(3, ys.length - 1),
    );
    const edges = stacks.map(boxAround);
    const spread =
      stacks.length === 2 &&
      held
        .filter(({ box }) => slotIn(ys, centreY(box)) === top)
        .every(({ text }) => /^[^月火水木金土日曜\d]$/.test(text));
    return spread
      ? []
      : edges
          .slice(1)
          .map(({ x }, index) => Math.max(x - 0.5 * em, (x + rightOf(edges[index] ?? boxAround(held))) / 2));
  });
}
