import type { Box } from '@otayori/core/wire/reading';
import { bottomOf, boxBetween, centreX, centreY, holdsCentre, rightOf, runsOf, type Stroke } from './geometry';
import { type Figure, NARROWEST, slotIn } from './lattice';
import { type Piece, pieceOf } from './pieces';
import type { Ruling } from './rules';

export interface GridCell {
  row: number;
  column: number;
  rowSpan: number;
  columnSpan: number;
  box: Box;
  pieces: Piece[];
  /** It is ruled on all four sides. */
  closed?: boolean;
}

/** The share of a table's width or height over which a rule must show for its gaps to be put down to the picture. */
const MAIN_RULE = 0.3;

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
export function cellsOf({ ruling: figure, lattice }: Figure, all: Piece[], em: number, exact: boolean): GridCell[] {
  const { xs, ys } = lattice;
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
    const ruledElsewhere = parts.every(
      (part) =>
        (part.row === row || covers(acrossAt[part.row], xs[0], xs.at(-1), MAIN_RULE)) &&
        (part.column === column || covers(downAt[part.column], ys[0], ys.at(-1), MAIN_RULE)),
    );

    const sides = Array.from({ length: rowSpan }, (_, down) => [
      ruledLeft(row + down, column),
      ruledLeft(row + down, column + columnSpan),
    ]);
    const ends = spanned.map((at) => [ruledAbove(row, at), ruledAbove(row + rowSpan, at)]);
    const closed = [...sides, ...ends].flat().every(Boolean);
    const parted = !exact && own.length > 1 && ruledElsewhere && keepToThemselves(parts, cell.box);
    for (const part of parted ? parts : [{ ...cell, pieces: held }]) cells.push({ ...part, closed });
  }
  return cells.sort((a, b) => a.row - b.row || a.column - b.column);
}

function covers(strokes: Stroke[] = [], start = 0, end = 0, share = 0.5): boolean {
  const covered = strokes.reduce(
    (sum, { from, to }) => sum + Math.max(0, Math.min(to, end) - Math.max(from, start)),
    0,
  );
  return covered > share * (end - start);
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
