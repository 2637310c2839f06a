import { addDays, addMonths, type CalendarDate, calendarDate, partsOf } from '@otayori/core/dates';
import { numberOf, SMALL_NUMBER } from './numerals';
import { everywhere, matchesOf, pattern, type Stretch, stretchOf } from './pattern';
import { inWeek, lastOfMonth, nextWeekday } from './relative-dates';
import { ENGLISH_WEEKDAY, WEEKDAY, weekdayIn, YOUBI } from './weekdays';

/** Words that may be a day, or may not. Each reading gives the day from that which the words count from. */
export interface LooseDate extends Stretch {
  /** Whether they may count from the day of writing, as well as from a day that the notice names. */
  fromToday: boolean;
  readings: Record<string, (from: CalendarDate) => CalendarDate | null>;
}

type Parts = Record<string, string | undefined>;
type Form = [form: RegExp, fromToday: boolean, readings: (parts: Parts) => LooseDate['readings']];

const daysIn = ({ count, weeks }: Parts): number => (count ? numberOf(count) : 1) * (weeks ? 7 : 1);

function nextDayOfMonth(from: CalendarDate, day: number): CalendarDate | null {
  const { year, month } = partsOf(addMonths(`${from.slice(0, 8)}01`, Number(day < partsOf(from).day)));
  return calendarDate(year, month, day);
}

const LENGTH = `(?<count>${SMALL_NUMBER}) ?(?:日|(?<weeks>週間))`;
const FORMS: Form[] = [
  [
    pattern`(?<weekday>${WEEKDAY}(?=${YOUBI})|^[月火水木金](?= ?[.…:・]{1,3} ?\D)|^${WEEKDAY}$|\b${ENGLISH_WEEKDAY}|^(?:mon|tue|wed|thu|fri|sat|sun)\b)`,
    true,
    ({ weekday = '' }) => {
      const wanted = weekdayIn(weekday) ?? 0;
      return {
        'coming weekday': (from) => nextWeekday(from, wanted),
        'weekday before': (from) => nextWeekday(addDays(from, -8), wanted),
        'week after': (from) => inWeek(from, 1, wanted),
      };
    },
  ],
  // 30日, the 9th, or a cell that holds a number alone
  [
    /(?<![\d月/第])(?<day>[1-3]?\d)(?:日(?![間目前後分])|st|nd|rd|th)|^(?<cell>[1-3]?\d)$/,
    true,
    ({ day, cell }) => ({ [day ? 'day' : 'number']: (from) => nextDayOfMonth(from, Number(day ?? cell)) }),
  ],
  [
    /今月(?:中|いっぱい|末|の?(?:おわり|終わり))|月末|月内|end of the month/,
    true,
    () => ({ 'month end': lastOfMonth }),
  ],
  [
    /今週(?:中|末|いっぱい|のうち)|週末|end of (?:the|this|next) week|来週(?:中|いっぱい)/,
    true,
    () => ({ friday: (from) => inWeek(from, 0, 5), 'friday after': (from) => inWeek(from, 1, 5) }),
  ],
  [/本日|今日|きょう|\btoday|\btonight/, true, () => ({ today: (from) => from })],
  [/前日|前の日|前夜|(?:day|night|evening) before/, false, () => ({ eve: (from) => addDays(from, -1) })],
  [/前々日/, false, () => ({ before: (from) => addDays(from, -2) })],
  [
    /翌日|翌朝|次の日|(?:next|following) (?:day|morning|afternoon)|day after/,
    false,
    () => ({ morrow: (from) => addDays(from, 1) }),
  ],
  [/週明け|休み明け|明けの/, false, () => ({ monday: (from) => nextWeekday(from, 1) })],
  [
    pattern`${LENGTH}前|\b(?:a|one) (?<week>week) before`,
    false,
    (parts) => ({ before: (from) => addDays(from, parts.week ? -7 : -daysIn(parts)) }),
  ],
  [pattern`${LENGTH}(?:後|あと)`, true, (parts) => ({ after: (from) => addDays(from, daysIn(parts)) })],
  [pattern`(?<count>[2-5二三])日目`, false, (parts) => ({ 'nth day': (from) => addDays(from, daysIn(parts) - 1) })],
];
const EVERYWHERE = FORMS.map(([form, ...rest]) => [everywhere(pattern`${form}`), ...rest] as const);

/** What the date parser leaves alone or reads in one way only, because it takes the context to tell. */
export function findLooseDates(text: string): LooseDate[] {
  return EVERYWHERE.flatMap(([form, fromToday, readings]) =>
    matchesOf(text, form).map((match) => ({ ...stretchOf(match), fromToday, readings: readings(match.groups ?? {}) })),
  );
}
