import { addMonths, type CalendarDate, calendarDate, daysBetween, partsOf, weekdayOf } from '@otayori/core/dates';
import type { WrittenDay } from './dates';

/** What the rest of the paper says about a day that is written without its year or month. */
export interface DateContext {
  capturedOn: CalendarDate;
  noticeDate: CalendarDate | null;
  /** The 年度 that the paper states. */
  schoolYear: number | null;
  /** Whether the paper lays out that whole school year, as a yearly plan does. */
  wholeYear?: boolean;
  /** The month that a heading has set. */
  month: number | null;
}

export interface ResolvedDay {
  date: CalendarDate;
  weekdayMismatch: boolean;
}

/**
 * A weekday that is off by one agrees with the year before or after, and last year's letter is often reused.
 * So a weekday chooses only among days this near to the notice.
 */
const WEEKDAY_REACH_DAYS = 300;

const exists = (date: CalendarDate | null): date is CalendarDate => date !== null;

function inYear({ day, weekday }: WrittenDay, month: number, context: DateContext): CalendarDate | null {
  const written = context.noticeDate ?? context.capturedOn;
  const { year } = partsOf(written);
  const stated =
    context.schoolYear === null ? null : calendarDate(context.schoolYear + (month < 4 ? 1 : 0), month, day);
  if (stated && context.wholeYear) return stated;

  const candidates = [year - 1, year, year + 1].map((each) => calendarDate(each, month, day)).filter(exists);
  const earliest = addMonths(context.capturedOn, -2);
  const byRule = candidates.find((date) => date >= earliest) ?? candidates.at(-1);
  if (!byRule || weekdayOf(byRule) === weekday) return byRule ?? null;

  const isPast = byRule < written;
  const agreeing = candidates.find((date) => weekdayOf(date) === weekday);
  const reach = isPast && agreeing && agreeing > written ? 366 : WEEKDAY_REACH_DAYS;
  if (agreeing && Math.abs(daysBetween(written, agreeing)) <= reach) return agreeing;
  return stated && stated > written && daysBetween(byRule, written) > 14 ? stated : byRule;
}

/** 14日 alone is in the heading's month, else the next 14th; a weekday that fits only a neighbouring month moves it. */
function inMonth(written: WrittenDay, context: DateContext): CalendarDate | null {
  const today = context.noticeDate ?? context.capturedOn;
  const nearby = [0, 1, 2, -1]
    .map((ahead) => partsOf(addMonths(today, ahead)))
    .map(({ year, month }) => calendarDate(year, month, written.day))
    .filter(exists);
  const coming = nearby.find((date) => date >= today) ?? null;
  const likeliest = context.month ? inYear(written, context.month, context) : coming;
  if (written.weekday === undefined || (likeliest && weekdayOf(likeliest) === written.weekday)) return likeliest;
  const inReach = (date: CalendarDate): boolean => !likeliest || Math.abs(daysBetween(likeliest, date)) <= 31;
  return nearby.find((date) => weekdayOf(date) === written.weekday && inReach(date)) ?? likeliest;
}

/**
 * The year rule. A year that the paper states comes first: written out, as a yearly plan's 年度, or by a weekday that
 * agrees. Otherwise the day is the first such one that lies at most two months before the capture.
 * Null where the calendar has no such day.
 */
export function resolveDay(written: WrittenDay, context: DateContext): ResolvedDay | null {
  const { year, month, day, weekday } = written;
  const withoutYear = (): CalendarDate | null => (month ? inYear(written, month, context) : inMonth(written, context));
  const date = year && month ? calendarDate(year, month, day) : withoutYear();
  if (!date || date < '1900' || date >= '2200') return null;
  return { date, weekdayMismatch: weekday !== undefined && weekdayOf(date) !== weekday };
}

/** The last day of a range, or a later day of a list: the first such day from `first` on. */
export function resolveDayAfter(first: CalendarDate, written: WrittenDay): ResolvedDay | null {
  const { year, month } = partsOf(first);
  const next = partsOf(addMonths(first, 1));
  const candidates = written.month
    ? [written.year ?? year, year + 1].map((each) => calendarDate(each, written.month ?? month, written.day))
    : [calendarDate(year, month, written.day), calendarDate(next.year, next.month, written.day)];
  const date = candidates.filter(exists).find((each) => each >= first && each < '2200');
  return date ? { date, weekdayMismatch: written.weekday !== undefined && weekdayOf(date) !== written.weekday } : null;
}
