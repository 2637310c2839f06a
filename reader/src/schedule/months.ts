import { addMonths, type CalendarDate, partsOf, schoolYearOf, weekdayOf } from '@otayori/core/dates';
import { cleanText } from '../language/clean';
import { findDates, monthIn, type WrittenDay } from '../language/dates';
import { type DateContext, resolveDay } from '../language/years';
import type { Block } from '../layout/blocks';

/** What the lines above a table say about its days. */
export interface Caption {
  month: number | null;
  /** The first day of a period that is named there: 第31週（11/30～12/4）. */
  periodStart: WrittenDay | null;
}

const LONGEST_HEADING = 40;
const BLOCKS_ABOVE = 8;

export const monthAfter = (month: number, steps: number): number => ((((month - 1 + steps) % 12) + 12) % 12) + 1;

export function captionOf(blocks: Block[], index: number): Caption {
  const headings = blocks
    .slice(Math.max(0, index - BLOCKS_ABOVE), index)
    .reverse()
    .flatMap((block) => (block.type === 'paragraph' && !block.text.includes('。') ? [cleanText(block.text)] : []))
    .filter((text) => text.length <= LONGEST_HEADING);
  const dates = headings.flatMap((text) =>
    findDates(text).map((date) => ({ date, weekOf: /週|week/i.test(text) && !/発行/.test(text) })),
  );
  return {
    month: headings.map(monthIn).find((month) => month !== null) ?? null,
    periodStart: (dates.find(({ date }) => date.until) ?? dates.find(({ weekOf }) => weekOf))?.date ?? null,
  };
}

/** A table of half a year or more is a yearly plan. One that names no 年度 is for this school year, or from February on the next. */
export function spanning(months: number, context: DateContext): DateContext {
  if (months < 6) return context;
  const schoolYear = context.schoolYear ?? schoolYearOf(addMonths(context.noticeDate ?? context.capturedOn, 2));
  return { ...context, schoolYear, wholeYear: true };
}

/** A day of a calendar. Its weekday is left out, since one misread weekday must not move it to another year. */
export function dateOf({ year, month, day }: WrittenDay, context: DateContext): CalendarDate | null {
  return resolveDay({ ...(year && { year }), ...(month && { month }), day }, context)?.date ?? null;
}

/**
 * The month in which a run of days starts. It is the heading's, unless the printed weekdays clearly belong to another
 * month near the notice's date. `place` gives the days, were they to start in a month.
 */
export function startingMonth(
  stated: number | null,
  place: (month: number) => WrittenDay[],
  context: DateContext,
): number {
  const today = context.noticeDate ?? context.capturedOn;
  const firstDay = place(1)[0]?.day ?? 1;
  // A paper that is handed out late in the month looks ahead, unless it lists the days that are left.
  const ahead = partsOf(today).day >= 18 && firstDay < partsOf(today).day ? [1, 0, 2, -1] : [0, 1, 2, -1];
  const near = ahead.map((months) => partsOf(addMonths(today, months)).month);
  const candidates = [...(stated ? [stated] : []), ...(context.month ? [context.month] : []), ...near];
  const agrees = (month: number, index: number): boolean => {
    const named = place(month).filter(({ weekday }) => weekday !== undefined);
    const right = named.filter((written) => {
      const date = dateOf(written, context);
      return date !== null && weekdayOf(date) === written.weekday;
    });
    return index === 0 ? right.length >= 0.5 * named.length : right.length >= Math.max(2, 0.7 * named.length);
  };
  return candidates.find(agrees) ?? candidates[0] ?? 1;
}

/** Gives each day its month. Where the numbers start again, so does the month. */
export function withMonths(days: { mark: WrittenDay; stated: number | null }[], start: number): WrittenDay[] {
  let month = start;
  return days.map(({ mark, stated }, index) => {
    const [earlier, last, next] = [
      days[index - 2]?.mark.day ?? 0,
      days[index - 1]?.mark.day ?? 0,
      days[index + 1]?.mark.day ?? 0,
    ];
    // One number out of order is a misreading.
    const restarts =
      mark.day < last &&
      mark.day <= (earlier < last ? earlier || last : last) &&
      (next <= last || (mark.day <= 3 && last >= 28));
    month = stated ?? (restarts ? monthAfter(month, 1) : month);
    return { ...mark, month };
  });
}
