import type { Box } from '@otayori/core/wire/reading';
import type { Cell, Paragraph, Table } from './blocks';
import { boxAround, centreX } from './geometry';
import type { GridCell } from './grid';
import { lineOf, rowsOf } from './lines';
import { paragraphsFrom, type Setting } from './paragraphs';
import { inFlow, type Piece } from './pieces';

/** In ems: the usual room between a cell's rule and its text. */
const PADDING = 0.3;

/** Most of its glyphs are in vertical lines. */
export function runsDown(pieces: readonly Piece[]): boolean {
  const count = (vertical: boolean): number =>
    pieces.reduce(
      (sum, piece) => sum + (piece.vertical === vertical && piece.glyphs.length > 1 ? piece.glyphs.length : 0),
      0,
    );
  return count(true) > count(false);
}

/** 持／ち／物, one letter a line in a narrow heading cell. */
function isStacked(pieces: Piece[]): boolean {
  const [first] = pieces;
  const inLine = (piece: Piece): boolean =>
    Math.abs(centreX(piece.box) - centreX(first?.box ?? piece.box)) < 0.4 * piece.em;
  return (
    pieces.length > 1 &&
    pieces.every((piece) => /^[ぁ-ヿ㐀-鿿]$/.test(piece.text) && inLine(piece)) &&
    !pieces.every(({ text }) => /[月火水木金土日]/.test(text))
  );
}

function cellParagraphs(pieces: Piece[], cell: Box, known: boolean, setting: Setting): Paragraph[] {
  const vertical = runsDown(pieces) || isStacked(pieces);
  const rows = rowsOf(pieces.map((piece) => ({ piece, box: inFlow(piece.box, vertical) })));
  const lines = rows.map((row) =>
    lineOf(
      row.map(({ piece }) => piece),
      vertical,
    ),
  );
  const room = inFlow(cell, vertical);
  const padding = known ? PADDING * (lines[0]?.em ?? 0) : 0;
  const box = { ...room, x: room.x + padding, width: room.width - 2 * padding };
  return paragraphsFrom(lines, { box, known }, { ...setting, vertical });
}

export function tableOf(grid: GridCell[], ruled: boolean, setting: Setting): Table {
  const cells = grid.map(
    ({ pieces, closed, ...cell }): Cell => ({ ...cell, paragraphs: cellParagraphs(pieces, cell.box, ruled, setting) }),
  );
  return {
    type: 'table',
    page: setting.sheet.page,
    box: boxAround(cells),
    region: setting.region,
    rows: cells.reduce((most, cell) => Math.max(most, cell.row + cell.rowSpan), 0),
    columns: cells.reduce((most, cell) => Math.max(most, cell.column + cell.columnSpan), 0),
    cells,
  };
}
