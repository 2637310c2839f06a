import type { Box } from '@otayori/core/wire/reading';
import { bottomOf, boxBetween, centreX, centreY, holdsCentre, rightOf, runsOf } from './geometry';
import { type Piece, pieceOf } from './pieces';
import type { Ruling, Stroke } from './rules';

export interface GridCell {
  row: number;
  column: number;
  rowSpan: number;
  columnSpan: number;
  box: Box;
  pieces: Piece[];
}

/** The lines of a figure, extended across the whole of it. */
export interface Lattice {
  xs: number[];
  ys: number[];
  box: Box;
}

/** In ems. No text fits between rules that are closer, so they are one double rule. */
const NARROWEST = 0.7;

/** A table with open sides still ends where its rules do. */
export function latticeOf({ across, down }: Ruling, em: number): Lattice {
  const lines = (strokes: Stroke[], others: Stroke[]): number[] => {
    const inner = runsOf(
      strokes.map(({ at }) => at).sort((a, b) => a - b),
      (last, next) => next - last < NARROWEST * em,
    ).map((run) => run.reduce((sum, at) => sum + at, 0) / run.length);
    const start = Math.min(...others.map(({ from }) => from));
    const end = Math.max(...others.map(({ to }) => to));
    return [
      ...(start < (inner[0] ?? 0) - em ? [start] : []),
      ...inner,
      ...(end > (inner.at(-1) ?? 0) + em ? [end] : []),
    ];
  };
  const [xs, ys] = [lines(down, across), lines(across, down)];
  return { xs, ys, box: boxBetween(xs[0] ?? 0, ys[0] ?? 0, xs.at(-1) ?? 0, ys.at(-1) ?? 0) };
}

const slotIn = (lines: number[], at: number): number =>
  Math.max(
    0,
    Math.min(
      lines.length - 2,
      lines.findLastIndex((line) => line <= at),
    ),
  );

/** Stacked characters that a rule parts, such as the weekdays down a column, are not one vertical line. */
function partedByRules(piece: Piece, { across }: Ruling): Piece[] {
  if (!piece.vertical) return [piece];
  const walls = across.filter(({ from, to }) => from < piece.box.x && to > rightOf(piece.box));
  return runsOf(
    piece.glyphs,
    (last, next) => !walls.some(({ at }) => at > centreY(last.box) && at <= centreY(next.box)),
  ).map((glyphs) => pieceOf(glyphs, glyphs.length > 1, piece.em));
}

/**
 * The cells of a figure, each with its text. Slots with no rule between them are one merged cell. Where rules were
 * found in a picture, some are missing: there, slots merge only where the text agrees.
 */
export function cellsOf(figure: Ruling, { xs, ys }: Lattice, all: Piece[], em: number, exact: boolean): GridCell[] {
  const pieces = all.flatMap((piece) => partedByRules(piece, figure));
  const [rows, columns] = [ys.length - 1, xs.length - 1];
  const slots: Piece[][] = Array.from({ length: rows * columns }, () => []);
  for (const piece of pieces)
    slots[slotIn(ys, centreY(piece.box)) * columns + slotIn(xs, centreX(piece.box))]?.push(piece);
  const boxOf = (row: number, column: number, rowSpan = 1, columnSpan = 1): Box =>
    boxBetween(xs[column] ?? 0, ys[row] ?? 0, xs[column + columnSpan] ?? 0, ys[row + rowSpan] ?? 0);
  const near = (strokes: Stroke[]) => (line: number) =>
    strokes.filter(({ at }) => Math.abs(at - line) < NARROWEST * em);
  const [downAt, acrossAt] = [xs.map(near(figure.down)), ys.map(near(figure.across))];
  const ruledLeft = (row: number, column: number): boolean => covers(downAt[column], ys[row], ys[row + 1]);
  const ruledAbove = (row: number, column: number): boolean => covers(acrossAt[row], xs[column], xs[column + 1]);

  const taken = new Set<number>();
  const cells: GridCell[] = [];
  for (let slot = 0; slot < slots.length; slot++) {
    if (taken.has(slot)) continue;
    const [row, column] = [Math.floor(slot / columns), slot % columns];
    let [rowSpan, columnSpan] = [1, 1];
    while (column + columnSpan < columns && !taken.has(slot + columnSpan) && !ruledLeft(row, column + columnSpan)) {
      columnSpan++;
    }
    const spanned = Array.from({ length: columnSpan }, (_, offset) => column + offset);
    const opensInto = (below: number): boolean =>
      spanned.every((at) => !ruledAbove(below, at) && (at === column || !ruledLeft(below, at)));
    while (row + rowSpan < rows && opensInto(row + rowSpan)) rowSpan++;
    const own = Array.from({ length: rowSpan }, (_, down) => spanned.map((at) => (row + down) * columns + at)).flat();
    const cell = { row, column, rowSpan, columnSpan, box: boxOf(row, column, rowSpan, columnSpan), pieces: [] };
    const held = own.flatMap((index) => slots[index] ?? []);
    const parts = own.map((index) => {
      const at = { row: Math.floor(index / columns), column: index % columns, rowSpan: 1, columnSpan: 1 };
      return { ...at, box: boxOf(at.row, at.column), pieces: slots[index] ?? [] };
    });
    for (const index of own) taken.add(index);
    if (!exact && own.length > 1 && keepToThemselves(parts, cell.box)) cells.push(...parts);
    else cells.push({ ...cell, pieces: held });
  }
  return cells.sort((a, b) => a.row - b.row || a.column - b.column);
}

function covers(strokes: Stroke[] = [], start = 0, end = 0): boolean {
  const covered = strokes.reduce(
    (sum, { from, to }) => sum + Math.max(0, Math.min(to, end) - Math.max(from, start)),
    0,
  );
  return covered > 0.5 * (end - start);
}

/** No text crosses a missing rule, nor stands alone in the middle as a merged cell's text does. */
function keepToThemselves(parts: GridCell[], whole: Box): boolean {
  const filled = parts.filter(({ pieces }) => pieces.length > 0);
  const within = ({ box, em }: Piece, slot: Box): boolean =>
    box.x > slot.x - 0.5 * em &&
    rightOf(box) < rightOf(slot) + 0.5 * em &&
    box.y > slot.y - 0.25 * em &&
    bottomOf(box) < bottomOf(slot) + 0.25 * em;
  if (filled.length === 1 && filled.every(({ box }) => holdsCentre(box, whole)) && parts.length > 2) return false;
  return filled.every(({ pieces, box }) => pieces.every((piece) => within(piece, box)));
}
