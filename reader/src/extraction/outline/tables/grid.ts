import type { Paragraph, Table } from '../../../layout/blocks';
import { DITTO } from '../../../layout/marks';
import { join, type Span, spanOf } from '../../span';
import { type LineLabel, labelIn } from '../lines';
import { type Content, contentOf } from './content';

/** A cell as the rules see it. A merged cell is the same object in every place that it covers. */
export interface Slot {
  paragraphs: Paragraph[];
  span: Span;
  content: Content;
  /** The label that its text is, if it is one. */
  asLabel: LineLabel | null;
}

export type Grid = Slot[][];

function slotOf(paragraphs: Paragraph[]): Slot {
  const span = join(paragraphs.map(spanOf));
  return {
    paragraphs,
    span,
    content: contentOf(span.text),
    asLabel: labelIn(span) ?? labelIn(join(paragraphs.map(spanOf), '')),
  };
}

/** 〃 stands for the cell above. Rows without any text are left out. */
export function gridOf(table: Table): Grid {
  const grid: Grid = Array.from({ length: table.rows }, () => Array.from({ length: table.columns }, () => slotOf([])));
  for (const cell of table.cells) {
    const own = slotOf(cell.paragraphs);
    const above = grid[cell.row - 1]?.[cell.column];
    // OCR reads 〃 as 11, but under a number 11 is a number.
    const meant = above && DITTO.test(own.span.text) && !/^\d+$/.test(above.span.text + own.span.text) ? above : own;
    for (const row of grid.slice(cell.row, cell.row + cell.rowSpan))
      row.fill(meant, cell.column, cell.column + cell.columnSpan);
  }
  return grid.filter((row) => filled(row).length > 0);
}

export function turned(grid: Grid): Grid {
  return (grid[0] ?? []).map((_, column) => grid.map((row) => row[column] as Slot));
}

/** The cells of a row or a column that hold text, each once. */
export function filled(slots: readonly Slot[]): Slot[] {
  return [...new Set(slots)].filter(({ span }) => span.text !== '');
}

export function holding(slots: readonly Slot[], ...contents: Content[]): Slot[] {
  return filled(slots).filter(({ content }) => contents.includes(content));
}

export function labelsAmong(slots: readonly Slot[]): number {
  return filled(slots).filter(({ asLabel }) => asLabel).length;
}
