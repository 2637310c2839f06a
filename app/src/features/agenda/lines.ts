import type { Entry } from '@otayori/core/agenda/entries';
import { type NestedEntry, nestThings } from '@otayori/core/agenda/groups';

export interface DatedLine extends NestedEntry {
  margin: 'date' | 'ditto';
  endsDay: boolean;
}

/** The rows of a list with a date column, in which each day is written once. */
export function datedLines(entries: Entry[]): DatedLine[] {
  return nestThings(entries).map((row, index, rows) => ({
    ...row,
    margin: rows[index - 1]?.entry.date === row.entry.date ? 'ditto' : 'date',
    endsDay: rows[index + 1]?.entry.date !== row.entry.date,
  }));
}

/** Entries are made afresh at every change, but the rows that they are made of keep their identity. */
export const sameEntry = (a: Entry, b: Entry | undefined): boolean =>
  a.key === b?.key &&
  a.item === b.item &&
  a.notice === b.notice &&
  a.child === b.child &&
  a.siblings.length === b.siblings.length;
