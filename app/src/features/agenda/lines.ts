import type { Entry } from '@otayori/core/agenda/entries';
import type { NestedEntry } from '@otayori/core/agenda/groups';

export interface DatedLine extends NestedEntry {
  margin: 'date' | 'ditto';
  endsDay: boolean;
}

const FEWEST_GATHERED = 3;

/**
 * Things outlast their event on Home, and an outing's ten would be ten overdue rows. They share one instead, whose
 * entry is the first of its own things.
 */
export function gatherLeftovers(rows: NestedEntry[]): NestedEntry[] {
  const keyOf = ({ item, child, date }: Entry): string => `${item.parentId}/${child?.id}/${date}`;
  const leftovers = new Map<string, Entry[]>();
  const isLeftover = ({ item }: Entry): boolean => item.kind === 'bring' && item.parentId !== null;
  for (const { entry } of rows.filter((row) => isLeftover(row.entry))) {
    leftovers.set(keyOf(entry), [...(leftovers.get(keyOf(entry)) ?? []), entry]);
  }
  return rows.flatMap((row) => {
    const things = (isLeftover(row.entry) && leftovers.get(keyOf(row.entry))) || [];
    if (things.length < FEWEST_GATHERED) return [row];
    return things[0] === row.entry ? [{ ...row, things }] : [];
  });
}

/** The rows of a list with a date column, in which each day is written once. */
export function datedLines(nested: NestedEntry[]): DatedLine[] {
  return nested.map((row, index, rows) => ({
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
