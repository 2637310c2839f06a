import { DATE_FORMS, FURTHER_DAY, MONTH_NAME, monthOf, TRAILING_WEEKDAY, YEAR, yearOf } from './date-forms';
import { numberOf, SMALL_NUMBER } from './numerals';
import { everywhere, matchesOf, pattern, type Stretch } from './pattern';
import { weekdayIn } from './weekdays';

/** A day as the paper writes it, with only the parts that it gives. `weekday` 0 is Sunday. */
export interface WrittenDay {
  year?: number;
  month?: number;
  day: number;
  weekday?: number;
}

/** One day, a range (`until`) or a packed list (`others`). */
export interface DateMention extends WrittenDay, Stretch {
  until?: WrittenDay;
  others: WrittenDay[];
}

export interface DateStyle {
  /** Whether 12/02 is the twelfth of February. */
  dayFirst?: boolean;
}

type Found = Stretch & { written: WrittenDay };

const FORMS = DATE_FORMS.map(everywhere);
const FURTHER = pattern`^${FURTHER_DAY}`;
const RANGE_LINK = /^ ?(?:[~\-―—ー→⇒▶►➡]|から、?|より|to |through |thru |until |till ) ?(?:翌年?|同月?)?/i;
/** An hour may stand between the two ends of a range: 1月20日 10:00~2月19日. */
const RANGE_LINK_AFTER_HOUR = /^ ?(?:(?:午[前後])?\d{1,2}(?::\d\d|時(?:\d\d?分|半)?)|正午) ?(?:~|から|より) ?/;
const LIST_LINK = /^ ?(?:[・、,.&]|と|および|及び|または|又は|もしくは|,? ?(?:and|or) ) ?/i;
const LONGEST_LIST = 31;

function writtenDay(parts: Record<string, string | undefined>, style: DateStyle): WrittenDay | null {
  let [month, day] = [parts.month ? monthOf(parts.month) : undefined, numberOf(parts.day ?? '')];
  const surelyDayFirst = (month ?? 0) > 12 && Boolean(parts.weekday ?? parts.year);
  if (parts.slash && month && day <= 12 && (style.dayFirst || surelyDayFirst)) [month, day] = [day, month];
  if (day < 1 || day > 31 || month === 0 || (month ?? 1) > 12) return null;
  const weekday = weekdayIn(parts.weekday ?? '');
  return {
    ...(parts.year && { year: yearOf(parts.year) }),
    ...(month && { month }),
    day,
    ...(weekday !== null && { weekday }),
  };
}

function dayOf(match: RegExpExecArray, start: number, text: string, style: DateStyle): Found | null {
  const written = writtenDay(match.groups ?? {}, style);
  if (!written) return null;
  const end = start + match[0].length;
  const trailing = written.weekday === undefined ? TRAILING_WEEKDAY.exec(text.slice(end, end + 40)) : null;
  const weekday = weekdayIn(Object.values(trailing?.groups ?? {}).find(Boolean) ?? '');
  return {
    start,
    end: end + (trailing?.[0].length ?? 0),
    written: weekday === null ? written : { ...written, weekday },
  };
}

function singleDays(text: string, style: DateStyle): Map<number, Found> {
  const byStart = new Map<number, Found>();
  const taken = new Uint8Array(text.length);
  for (const form of FORMS) {
    for (const match of matchesOf(text, form)) {
      const found = dayOf(match, match.index, text, style);
      // 一 日時 is a numbered label.
      if (found && /^日(?:時(?!点)|程(?!度))/.test(text.slice(found.end - 1))) continue;
      if (!found || taken.subarray(found.start, found.end).includes(1)) continue;
      taken.fill(1, found.start, found.end);
      byStart.set(found.start, found);
    }
  }
  return byStart;
}

/** A day without a month takes that of the day before it, or the next where the numbers start again. */
function continuing(before: WrittenDay, written: WrittenDay): WrittenDay {
  if (written.month || !before.month) return written;
  return { ...written, month: written.day < before.day ? (before.month % 12) + 1 : before.month };
}

/** Every written day of a text from `cleanText`, in order. */
export function findDates(text: string, style: DateStyle = {}): DateMention[] {
  if (!/[\d日]/.test(text)) return [];
  const singles = singleDays(text, style);
  const linked = (from: number, before: WrittenDay, link: RegExp, bare: boolean): Found | null => {
    const gap = link.exec(text.slice(from, from + 20));
    if (!gap) return null;
    const start = from + gap[0].length;
    const further = bare ? FURTHER.exec(text.slice(start, start + 12)) : null;
    const bareDay = further && dayOf(further, start, text, style);
    const isLater = bareDay && (bareDay.written.day > before.day || bareDay.written.weekday !== undefined);
    const next = singles.get(start) ?? (isLater ? bareDay : null);
    return next && { ...next, written: continuing(before, next.written) };
  };

  const mentions: DateMention[] = [];
  for (const first of [...singles.values()].sort((a, b) => a.start - b.start)) {
    if (first.start < (mentions.at(-1)?.end ?? 0)) continue;
    const mention: DateMention = { ...first.written, start: first.start, end: first.end, others: [] };
    for (let last = first.written; mention.others.length < LONGEST_LIST; ) {
      const rangeEnd =
        linked(mention.end, last, RANGE_LINK, true) ?? linked(mention.end, last, RANGE_LINK_AFTER_HOUR, false);
      const next = rangeEnd ?? linked(mention.end, last, LIST_LINK, true);
      if (!next || (rangeEnd && mention.until && !mention.others.length)) break;
      if (!rangeEnd) mention.others.push(next.written);
      else if (!mention.others.length) mention.until = next.written;
      [last, mention.end] = [next.written, next.end];
    }
    mentions.push(mention);
  }
  return mentions;
}

const MONTH_ALONE = everywhere(
  pattern`(?<![\d〇一二三四五六七八九十])(?<month>${SMALL_NUMBER})(?:[・、,~]${SMALL_NUMBER})? ?(?:月|がつ)(?! ?${SMALL_NUMBER} ?[日(に]|曜)|(?<name>${MONTH_NAME})(?!\.? ?\d{1,2}\b)`,
);

/** The first month that a heading names without a day: 5 for ５月の予定, 8 for 8・9月, 10 for October. */
export function monthIn(text: string): number | null {
  const months = [...text.matchAll(MONTH_ALONE)].map(({ groups }) => monthOf(groups?.month ?? groups?.name ?? ''));
  return months.find((month) => month >= 1 && month <= 12) ?? null;
}

const SCHOOL_YEAR = pattern`(${YEAR}) ?(?:\([^()]{2,7}\))? ?(?:年度|ねんど)`;

/** 2026 for 令和8年度 or 2026年度. */
export function schoolYearIn(text: string): number | null {
  const written = SCHOOL_YEAR.exec(text)?.[1];
  return written ? yearOf(written) : null;
}

const DAY_THEN_MONTH = everywhere(
  pattern`\b\d{1,2}(?:st|nd|rd|th)? (?:of )?${MONTH_NAME}|(?<![\d/])(?:1[3-9]|2\d|3[01])/\d{1,2}\b`,
);
const MONTH_THEN_DAY = everywhere(
  pattern`${MONTH_NAME}\.? \d{1,2}(?![\d:.])|(?<![\d/])\d{1,2}/(?:1[3-9]|2\d|3[01])\b|\d月`,
);

/** A letter that writes "2nd February" also means the twelfth by 12/02. */
export function dateStyleOf(text: string): DateStyle {
  return { dayFirst: (text.match(DAY_THEN_MONTH)?.length ?? 0) > (text.match(MONTH_THEN_DAY)?.length ?? 0) };
}
