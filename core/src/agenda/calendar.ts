import { instantOf } from '../clock';
import { addDays } from '../dates';
import type { Language } from '../wire/account';
import { entryLine, kindName, labelled, listed } from '../wording';
import { compareEntries, type Entry, lastDayOf } from './entries';
import { type NestedEntry, nestThings } from './groups';
import { contentLines, dateValue, escapeText, instantValue } from './icalendar';

export interface CalendarOptions {
  name: string;
  timeZone: string;
  language: Language;
}

const HOUR_MS = 3_600_000;

/** Times go out in UTC, which every calendar places rightly without a zone definition. */
function spanOf(entry: Entry, timeZone: string): string[] {
  const { date, item } = entry;
  const lastDay = lastDayOf(entry);
  if (!date || !lastDay) return [];
  if (!item.time || lastDay > date) {
    return [`DTSTART;VALUE=DATE:${dateValue(date)}`, `DTEND;VALUE=DATE:${dateValue(addDays(lastDay, 1))}`];
  }
  const start = instantOf({ date, time: item.time }, timeZone);
  // Notices seldom say when an event ends; a deadline is a moment.
  return [
    `DTSTART:${instantValue(start)}`,
    ...(item.kind === 'event' ? [`DTEND:${instantValue(start + HOUR_MS)}`] : []),
  ];
}

/** `rows` are one item's, a row for each child. */
function eventOf(rows: NestedEntry[], { timeZone, language }: CalendarOptions): string[] {
  const [{ entry }] = rows as [NestedEntry];
  const { item, notice } = entry;
  const children = rows.flatMap((row) => row.entry.child ?? []);
  const things = [...new Set(rows.flatMap((row) => row.things.map((thing) => thing.item.title)))];
  const time = lastDayOf(entry) === entry.date ? null : item.time;
  const line = entryLine({ ...entry, item: { ...item, time }, children, date: null }, language);
  const description = [
    things.length ? labelled(kindName('bring', language), listed(things, language), language) : null,
    item.note,
    notice?.title,
  ];
  return [
    'BEGIN:VEVENT',
    `UID:${item.id}@otayori`,
    `DTSTAMP:${instantValue(Date.parse(item.updatedAt))}`,
    `LAST-MODIFIED:${instantValue(Date.parse(item.updatedAt))}`,
    ...spanOf(entry, timeZone),
    `SUMMARY:${escapeText(rows.every((row) => row.entry.done) ? `✓ ${line}` : line)}`,
    `DESCRIPTION:${escapeText(description.filter(Boolean).join('\n'))}`,
    `STATUS:${item.role === 'rainDate' || entry.unchecked ? 'TENTATIVE' : 'CONFIRMED'}`,
    'END:VEVENT',
  ];
}

/** An iCalendar file with one event for each dated item. Things to bring are listed inside their event. */
export function calendarOf(entries: Entry[], options: CalendarOptions): string {
  const byItem = new Map<string, NestedEntry[]>();
  for (const row of nestThings(entries.filter(({ date }) => date).sort(compareEntries))) {
    byItem.set(row.entry.item.id, [...(byItem.get(row.entry.item.id) ?? []), row]);
  }
  return contentLines([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Otayori//Otayori//EN',
    `X-WR-CALNAME:${escapeText(options.name)}`,
    `X-WR-TIMEZONE:${options.timeZone}`,
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    ...[...byItem.values()].flatMap((rows) => eventOf(rows, options)),
    'END:VCALENDAR',
  ]);
}
