import { type CalendarDate, daysBetween, partsOf, type WallTime, weekdayOf } from '@otayori/core/dates';
import type { ItemKind } from '@otayori/core/wire/reading';
import * as wording from '@otayori/core/wording';
import { defineStrings, language } from './strings';

// core's words, in the device's language.

const t = defineStrings({
  withYear: { en: '{{date}}/{{year}}', ja: '{{year}}/{{date}}' },
  longDate: { en: '{{weekday}}, {{month}} {{day}}', ja: '{{month}}{{day}}日({{weekday}})' },
  monthOfYear: { en: '{{month}} {{year}}', ja: '{{year}}年 {{month}}' },
  span: { en: '{{from}} – {{to}}', ja: '{{from}}〜{{to}}' },
  months: {
    en: 'January February March April May June July August September October November December',
    ja: '1月 2月 3月 4月 5月 6月 7月 8月 9月 10月 11月 12月',
  },
});

const MONTHS = t('months').split(' ');
const HALF_A_YEAR = 183;

export const kindName = (kind: ItemKind): string => wording.kindName(kind, language);
export const weekdayName = (weekday: number): string => wording.weekdayName(weekday, language);
export const gradeName = (grade: number): string => wording.gradeName(grade, language);
export const yen = (amount: number): string => wording.yen(amount, language);
export const listed = (names: string[]): string => wording.listed(names, language);
export const span = (from: string, to: string): string => t('span', { from, to });

/** 5/22(金). Given today, it adds the year where that could be mistaken. */
export function shortDate(date: CalendarDate, today: CalendarDate = date): string {
  const { year } = partsOf(date);
  const short = wording.shortDate(date, language);
  const isFar = year !== partsOf(today).year && Math.abs(daysBetween(today, date)) > HALF_A_YEAR;
  return isFar ? t('withYear', { date: short, year }) : short;
}

/** 9:30 */
export const shortTime = (time: WallTime): string => time.replace(/^0/, '');

const monthOf = (date: CalendarDate): string => MONTHS[partsOf(date).month - 1] ?? '';

/** 5月, or May. */
export const shortMonth = (date: CalendarDate): string => monthOf(date).slice(0, 3);

/** 2026年 5月 */
export const monthName = (date: CalendarDate): string =>
  t('monthOfYear', { month: monthOf(date), year: partsOf(date).year });

/** 5月22日(金), which a screen reader does not take for a fraction. */
export function longDate(date: CalendarDate): string {
  return t('longDate', { weekday: weekdayName(weekdayOf(date)), month: monthOf(date), day: partsOf(date).day });
}
