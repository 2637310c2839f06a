import { addDays, type CalendarDate } from '../dates';
import type { ActionItem } from '../wire/rows';
import { compareEntries, type Entry, lastDayOf } from './entries';

export const GROUPS = ['overdue', 'today', 'thisWeek', 'later', 'noDate'] as const;
export type Group = (typeof GROUPS)[number];

/** A forgotten thing can still be brought for a few days. */
export const BRING_LINGERS_DAYS = 3;

/** Says where on Home an entry stands, ticked or not; null once it has left. A deadline never leaves by itself. */
function groupsOn(today: CalendarDate): (entry: Pick<Entry, 'item' | 'date'>) => Group | null {
  const [weekEnd, lingersFrom] = [addDays(today, 7), addDays(today, -BRING_LINGERS_DAYS)];
  return (entry) => {
    const lastDay = lastDayOf(entry);
    if (!entry.date || !lastDay) return 'noDate';
    if (entry.date > today) return entry.date <= weekEnd ? 'thisWeek' : 'later';
    if (lastDay >= today) return 'today';
    if (entry.item.kind === 'submit') return 'overdue';
    return entry.item.kind === 'bring' && lastDay >= lingersFrom ? 'overdue' : null;
  };
}

/** Without those that have left Home, which spares making their entries. */
export function itemsOnHome(items: ActionItem[], today: CalendarDate): ActionItem[] {
  const groupOf = groupsOn(today);
  return items.filter((item) => groupOf({ item, date: item.date }));
}

/** The groups that have entries, each in order. The caller chooses whether ticked entries are among them. */
export function groupEntries(entries: Entry[], today: CalendarDate): { group: Group; entries: Entry[] }[] {
  const byGroup = new Map<Group | null, Entry[]>(GROUPS.map((group) => [group, []]));
  const groupOf = groupsOn(today);
  for (const entry of entries) byGroup.get(groupOf(entry))?.push(entry);
  return GROUPS.map((group) => ({ group, entries: (byGroup.get(group) ?? []).sort(compareEntries) })).filter(
    (section) => section.entries.length,
  );
}

export interface NestedEntry {
  entry: Entry;
  things: Entry[];
}

/** Puts each thing to bring under its event, where that event is in the list for the same child and day. */
export function nestThings(entries: Entry[]): NestedEntry[] {
  const keyOf = (itemId: string, { child, date }: Entry): string => `${itemId}/${child?.id}/${date}`;
  const rows = entries.map((entry): NestedEntry => ({ entry, things: [] }));
  const events = new Map(
    rows.filter(({ entry }) => entry.item.kind === 'event').map((row) => [keyOf(row.entry.item.id, row.entry), row]),
  );
  return rows.filter(({ entry }) => {
    const { kind, parentId } = entry.item;
    const event = kind === 'bring' && parentId ? events.get(keyOf(parentId, entry)) : undefined;
    event?.things.push(entry);
    return !event;
  });
}
