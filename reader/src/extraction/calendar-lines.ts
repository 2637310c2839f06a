import { cleanText } from '../language/clean';
import { CLOSURE, EARLY_DISMISSAL, EVENT_WORD, LESSON, PACKED_LUNCH } from '../language/events';
import { labelOf } from '../language/fields';
import { respelled } from '../language/spelling';
import type { ScheduleEntry } from '../schedule/entry';
import type { Day } from './days';
import { type Line, linesOf } from './lines';
import { NO_SPAN, spanOf } from './span';

/** Rows and columns that hold lessons, menus, homework or marks: only what breaks the routine counts there. */
const EVERYDAY_HEADING =
  /^(?:\d|[一二三四五六])(?:校時|時間目|時限|限)?$|給食|献立|おかず|主食|おやつ|宿題|朝の|時間割|学習内容|下校|降園|弁当|lunch|homework|period/i;
const HOURS_ONLY = /^[\d:~ ()○×/-]*$/;

function entryLines(entry: ScheduleEntry, day: Day, isMenu: boolean): Line[] {
  const heading = cleanText(entry.heading ?? '').replaceAll(' ', '');
  const field = (['bring', 'handIn'] as const).find((each) => each === labelOf(respelled(heading))?.field);
  const isEveryday = isMenu || EVERYDAY_HEADING.test(heading);
  return entry.paragraphs.flatMap((paragraph) => {
    const span = spanOf(paragraph);
    const standsOut = [PACKED_LUNCH, CLOSURE, EARLY_DISMISSAL].some((sign) => sign.test(span.text));
    const isLesson = entry.paragraphs.some((each) => LESSON.test(spanOf(each).text));
    const isOuting = !isMenu && !isLesson && EVENT_WORD.test(span.text) && heading !== '宿題';
    if (
      !field &&
      ((isEveryday && !standsOut && !isOuting) || LESSON.test(span.text) || (isEveryday && HOURS_ONLY.test(span.text)))
    )
      return [];
    return linesOf(paragraph, span, {
      day,
      hanging: false,
      label: field ? { field, span: NO_SPAN, qualifier: NO_SPAN } : null,
    });
  });
}

/** The text of a calendar's cells as lines that know their day. The cells of one day share one `Day`. */
export function calendarLines(entries: readonly ScheduleEntry[], isMenu: boolean): Line[] {
  const days = new Map<string, { day: Day; entries: ScheduleEntry[] }>();
  for (const entry of entries) {
    const day = { date: entry.date, endDate: entry.endDate, byWeekday: entry.weekdayMismatch ? entry.date : null };
    const period = `${entry.date}/${entry.endDate}`;
    const known = days.get(period) ?? { day, entries: [] };
    days.set(period, { day: known.day, entries: [...known.entries, entry] });
  }
  return [...days.values()].flatMap(({ day, entries: cells }) =>
    cells.flatMap((entry) => entryLines(entry, day, isMenu)),
  );
}
