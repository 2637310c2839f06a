import { type CalendarDate, weekdayOf } from '@otayori/core/dates';
import type { WrittenDay } from '../language/dates';
import { resolveDayAfter } from '../language/years';
import type { Block, Paragraph } from '../layout/blocks';

/** One cell's text, on the day that its place in a calendar gives it. */
export interface ScheduleEntry {
  date: CalendarDate;
  endDate: CalendarDate | null;
  weekdayMismatch: boolean;
  /** Without the day's number. */
  paragraphs: Paragraph[];
  /** What the table calls this field (行事, 持ち物, 下校時刻 1年), whether over its column or before its row. */
  headings: Paragraph[];
  /** It stands in a further column of a table that names none, and so says more about the entry before it. */
  further?: boolean;
  /** Its column, counted from the day's own. */
  column?: number;
  block: Block;
}

export type DatedText = Omit<ScheduleEntry, 'block'>;
export type Days = Pick<ScheduleEntry, 'date' | 'endDate' | 'weekdayMismatch'>;

/** A range ends on its last day, and so does a list of days (26・27・28日). */
export function daysFrom(
  date: CalendarDate,
  written: WrittenDay & { until?: WrittenDay | undefined; others?: WrittenDay[] },
): Days {
  const last = written.until ?? written.others?.at(-1);
  return {
    date,
    endDate: (last && resolveDayAfter(date, last)?.date) ?? null,
    weekdayMismatch: written.weekday !== undefined && weekdayOf(date) !== written.weekday,
  };
}
