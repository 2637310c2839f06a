import { cleanText } from '../language/clean';
import type { Cell, Table } from '../layout/blocks';

/** A cell with its text in plain form. */
export interface Field extends Cell {
  text: string;
}

/** A table to look things up in. One whose days run across is turned, so that they always run down. */
export interface Fields {
  all: Field[];
  rows: number;
  columns: number;
  turned: boolean;
  /** The cell that covers a slot, merged or not. */
  at(row: number, column: number): Field | undefined;
}

export function fieldsOf(table: Table, turned: boolean): Fields {
  const [rows, columns] = turned ? [table.columns, table.rows] : [table.rows, table.columns];
  const all = table.cells
    .map((cell): Field => {
      const text = cleanText(cell.paragraphs.map((paragraph) => paragraph.text).join(' ')).trim();
      if (!turned) return { ...cell, text };
      return { ...cell, text, row: cell.column, column: cell.row, rowSpan: cell.columnSpan, columnSpan: cell.rowSpan };
    })
    .sort((a, b) => a.row - b.row || a.column - b.column);
  const slots = new Map<number, Field>();
  for (const field of all) {
    for (let row = field.row; row < field.row + field.rowSpan; row++) {
      for (let column = field.column; column < field.column + field.columnSpan; column++)
        slots.set(row * columns + column, field);
    }
  }
  const at = (row: number, column: number): Field | undefined =>
    column < 0 || column >= columns ? undefined : slots.get(row * columns + column);
  return { all, rows, columns, turned, at };
}

/** The cells over a column in the rows before `firstRow`, top down. */
export function headingsOver(fields: Fields, column: number, firstRow: number): Field[] {
  const above = Array.from({ length: firstRow }, (_, row) => fields.at(row, column) ?? []).flat();
  return [...new Set(above)].filter(({ text }) => text !== '');
}

/** The value that occurs most often, the earliest of equals. */
export function commonest<T>(values: readonly T[]): { value: T; count: number } | null {
  const counts = new Map<T, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  const [top] = [...counts].sort((a, b) => b[1] - a[1]);
  return top ? { value: top[0], count: top[1] } : null;
}
