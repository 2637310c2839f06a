import { addDays, type CalendarDate, daysBetween, weekdayOf } from '@otayori/core/dates';
import { type DateMention, type DateStyle, findDates } from '../language/dates';
import { APPLYING } from '../language/paperwork';
import type { Stretch } from '../language/pattern';
import { findRelativeDates } from '../language/relative-dates';
import { type DateContext, resolveDay, resolveDayAfter } from '../language/years';

export interface Day {
  date: CalendarDate;
  endDate: CalendarDate | null;
  /** Where the printed weekday disagrees with the date: the nearest day that has that weekday. */
  byWeekday?: CalendarDate | null;
  /** The date that this one replaces. */
  movedFrom?: CalendarDate;
}

/** A day or period where a text names it, with the further days of a packed list. */
export interface DayMention extends Day, Stretch {
  others: Day[];
  /** The month that the text itself gives. */
  month?: number;
  /** A month that is near, or a weekday that agrees, shows that it is still to come, whatever the sentence's tense. */
  surelyAhead?: boolean;
}

export interface Calendar extends DateContext, DateStyle {
  /** The day that the paragraph last named. */
  lastNamed?: CalendarDate;
}

/** 10/3から10/17に変更 and 10/3→10/17 look like ranges. */
const CHANGED_TO = /^[^、。]{0,12}?[にへ]、?(?:変更|変わ|延期|延長|延ば|繰り?[上下]げ)/;
const MOVED_FROM = /\b(?:moved|postponed|rescheduled|changed|extended)\b[^.]{0,30}from $/i;

function nearest(date: CalendarDate, weekday = 0): CalendarDate {
  return addDays(date, ((weekday - weekdayOf(date) + 10) % 7) - 3);
}

/** 26・27・28日 is one period; 7・14・21日 is three days. */
function periodsOf(days: Day[]): Day[] {
  const periods: Day[] = [];
  for (const day of days) {
    const last = periods.at(-1);
    if (last && addDays(last.endDate ?? last.date, 1) === day.date) last.endDate = day.date;
    else periods.push({ ...day });
  }
  return periods;
}

function resolve(mention: DateMention, text: string, calendar: Calendar): DayMention | null {
  const first = resolveDay(mention, calendar);
  if (!first) return null;
  const { start, end, month } = mention;
  const until = mention.until ? resolveDayAfter(first.date, mention.until) : null;
  const isChange =
    (/[→⇒➡]/.test(text.slice(start, end)) && !APPLYING.test(text)) ||
    CHANGED_TO.test(text.slice(end, end + 30)) ||
    MOVED_FROM.test(text.slice(0, start).slice(-60));
  if (mention.until && isChange) {
    const moved = resolveDay(mention.until, calendar);
    const byWeekday = moved?.weekdayMismatch ? nearest(moved.date, mention.until.weekday) : null;
    return (
      moved && {
        start,
        end,
        month,
        date: moved.date,
        endDate: null,
        byWeekday,
        movedFrom: first.date,
        surelyAhead: true,
        others: [],
      }
    );
  }
  const days: Day[] = [
    {
      date: first.date,
      endDate: until?.date ?? null,
      byWeekday: first.weekdayMismatch ? nearest(first.date, mention.weekday) : null,
    },
  ];
  for (const other of mention.others) {
    const later = resolveDayAfter(days.at(-1)?.date ?? first.date, other);
    if (later)
      days.push({
        date: later.date,
        endDate: null,
        byWeekday: later.weekdayMismatch ? nearest(later.date, other.weekday) : null,
      });
  }
  const [head, ...others] = periodsOf(days);
  const ahead = daysBetween(calendar.noticeDate ?? calendar.capturedOn, first.date);
  const surelyAhead =
    ahead > 0 && (month ? ahead < 150 : mention.weekday !== undefined && !first.weekdayMismatch && ahead < 28);
  return { ...(head as Day), start, end, month, others, surelyAhead };
}

/** 1/2 months away from the notice is a fraction, 入学式から3日 a length of time, and 十日 with no month or weekday near it a misread sign. */
function isUnlikely({ start, end, weekday }: DateMention, { date }: Day, text: string, calendar: Calendar): boolean {
  const written = text.slice(start, end);
  if (weekday !== undefined) return false;
  if (text.slice(0, start).endsWith('から') && /^(?:。|が?(?:たち|経ち|過ぎ|すぎ))/.test(text.slice(end))) return true;
  if (/^[一二十]日$/.test(written)) return calendar.month === null && !/^[はにのまか]/.test(text.slice(end));
  return (
    /^(?:1\/[2-68]|2\/3|3\/4)$/.test(written) && daysBetween(calendar.noticeDate ?? calendar.capturedOn, date) > 75
  );
}

const BOOK_TITLE = /『[^『』]{1,40}』|^[^『』]{1,20}』/g;
/** 明日26日(火), 今週の土曜(10/3): the written day stands for both. */
const SAME_DAY_GAP = /^[の、 (]{0,2}$/;

/** 明日から金曜日まで is one period, though its ends are found apart. */
function withRanges(days: DayMention[], text: string): DayMention[] {
  return days.flatMap((day, at) => {
    const leadsTo = (first?: DayMention, last?: DayMention): boolean =>
      Boolean(
        first &&
          last &&
          !first.endDate &&
          last.date > first.date &&
          /^ ?(?:から、?|~) ?$/.test(text.slice(first.end, last.start)),
      );
    const next = days[at + 1];
    if (leadsTo(days[at - 1], day)) return [];
    return [next && leadsTo(day, next) ? { ...day, end: next.end, endDate: next.date } : day];
  });
}

/** Every day that a text names, written or relative, in order. A day without a month takes the last one named. */
export function findDays(text: string, calendar: Calendar): DayMention[] {
  const relatives = findRelativeDates(text, calendar.noticeDate ?? calendar.capturedOn, calendar.lastNamed);
  const days: DayMention[] = [];
  for (const mention of findDates(
    text.replace(BOOK_TITLE, (title) => ' '.repeat(title.length)),
    calendar,
  )) {
    if (relatives.some(({ start, end }) => start < mention.start && mention.start < end)) continue;
    const month = days.findLast((day) => day.month)?.month ?? calendar.month;
    const day = resolve(mention, text, { ...calendar, month });
    if (day && !isUnlikely(mention, day, text, { ...calendar, month })) days.push(day);
  }
  const standsAlone = ({ start, end }: Stretch): boolean =>
    !days.some(
      (day) =>
        (day.start < end && start < day.end) || (day.start >= end && SAME_DAY_GAP.test(text.slice(end, day.start))),
    );
  for (const day of days) {
    day.start =
      relatives.find(({ end }) => end <= day.start && /^[の、 ]?$/.test(text.slice(end, day.start)))?.start ??
      day.start;
  }
  const unwritten = relatives.filter(standsAlone).map((relative) => ({
    ...relative,
    endDate: null,
    others: [],
    surelyAhead: /^(?:明|あした|あさって|再?来)/.test(text.slice(relative.start)),
  }));
  return withRanges(
    [...days, ...unwritten].sort((a, b) => a.start - b.start),
    text,
  );
}

/** A period in which to hand something in is due on its last day. */
export function lastDayOf(day: Day): Day {
  return { ...day, date: day.endDate ?? day.date, endDate: null };
}

/** The day on which a sentence about an event wants something: the event's first, unless it says 前日, 2日目 or 最終日. */
export function dayMeant(day: Day, sentence: string): Day {
  const nth = Number(/([2-5])日目[にはの]/.exec(sentence)?.[1] ?? 1);
  const later =
    day.endDate &&
    (/最終日[にはの]/.test(sentence)
      ? day.endDate
      : nth > 1 && !/昼食|夕食|分/.test(sentence) && addDays(day.date, nth - 1));
  const date = /前日(?:まで)?に/.test(sentence) ? addDays(day.date, -1) : later;
  return date ? { date, endDate: null } : { ...day, endDate: null };
}
