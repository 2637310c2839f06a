import type { Box } from '@otayori/core/wire/reading';
import { runsDown } from './cell-text';
import { boxAround, median, overlapY, rightOf, runsOf } from './geometry';
import { cellsOf, type GridCell } from './grid';
import { withHiddenRules } from './hidden-rules';
import { type Figure, withoutRim } from './lattice';
import { rowsOf } from './lines';
import type { Sheet } from './paragraphs';
import { inFlow, type Piece } from './pieces';

/** What a figure holds: a table, or frames that are each laid out like a small page. Other text in it stays free. */
export interface Contents {
  table: GridCell[] | null;
  frames: { box: Box; pieces: Piece[] }[];
}

const glyphCount = (cells: GridCell[]): number =>
  cells.reduce((sum, { pieces }) => sum + pieces.reduce((count, { glyphs }) => count + glyphs.length, 0), 0);
const isFilled = ({ pieces }: GridCell): boolean => pieces.length > 0;

/** A box round one line makes a heading, which belongs with the text under it. */
function holdsLines({ pieces }: { pieces: Piece[] }): boolean {
  const vertical = runsDown(pieces);
  return rowsOf(pieces.map(({ box }) => ({ box: inFlow(box, vertical) }))).length > 1;
}

export function contentsOf(drawn: Figure, pieces: Piece[], inner: Figure[], { em, exact }: Sheet): Contents {
  const { box, xs, ys } = drawn.lattice;
  if (xs.length < 2 || ys.length < 2) return { table: null, frames: [] };
  const figure = withoutRim(drawn, pieces, em);
  const cells = cellsOf(figure, pieces, em, true);
  const filled = cells.filter(isFilled);
  const beside = (cell: GridCell): boolean =>
    filled.some((other) => other !== cell && overlapY(cell.box, other.box) > 0);
  if (!filled.some(beside)) return { table: null, frames: [{ box, pieces }].filter(holdsLines) };
  if (!isTable(withoutCaptions(cells).filter(isFilled), inner, em)) {
    return { table: null, frames: filled.filter((cell) => cell.closed && holdsLines(cell)) };
  }
  return {
    table: withoutCaptions(exact ? cells : cellsOf(withHiddenRules(figure, pieces, em), pieces, em, false)),
    frames: [],
  };
}

/** A title or a note in a row of its own at the top or the foot is no part of the table, nor is a box that touches it. */
function withoutCaptions(cells: GridCell[]): GridCell[] {
  const rows = runsOf(cells, (last, next) => last.row === next.row);
  const usual = median(rows.map(({ length }) => length));
  const isClosed = (row: GridCell[]): boolean => row.every(({ closed }) => closed);
  const runsOn = ({ pieces }: GridCell, at: number, row: GridCell[]): boolean =>
    at === 0 || pieces.some(({ box, em }) => box.x - rightOf(boxAround(row[at - 1]?.pieces ?? [])) < 0.4 * em);
  const boxedIn = rows.filter(isClosed).length > rows.length / 2;
  const divided = rows
    .filter((row) => row.length > 1 && (isClosed(row) || !((boxedIn && row.length < 0.6 * usual) || row.every(runsOn))))
    .flat();
  const first = divided[0]?.row ?? 0;
  const end = Math.max(...divided.map(({ row, rowSpan }) => row + rowSpan));
  return cells.filter(({ row }) => row >= first && row < end).map((cell) => ({ ...cell, row: cell.row - first }));
}

/** Rules also divide a newsletter into articles, and a masthead into its title and its date. */
function isTable(filled: GridCell[], inner: Figure[], em: number): boolean {
  const hasTitle = filled.some((cell) => cell.pieces.some((piece) => piece.em > 1.6 * em));
  if (filled.length <= 6 && (hasTitle || filled.every(holdsLines))) return false;
  if (inner.some(({ lattice }) => lattice.xs.length > 2 && lattice.ys.length > 3)) return false;
  const firstColumn = Math.min(...filled.map(({ column }) => column));
  const labels = filled.filter(({ column }) => column === firstColumn);
  if (labels.every((cell) => glyphCount([cell]) < 25)) return labels.length > 1 || filled.length > 4;
  const articles = filled.filter((cell) => glyphCount([cell]) > 45);
  return (
    filled.length >= 4 &&
    labels.length > 1 &&
    (articles.length < 0.2 * filled.length || glyphCount(articles) < 0.5 * glyphCount(filled))
  );
}
