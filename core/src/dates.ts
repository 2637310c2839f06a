/** A day of the calendar, `YYYY-MM-DD`, with no time zone. Two of them compare as strings. */
export type CalendarDate = string;
/** A time on the wall clock, `HH:MM`. */
export type WallTime = string;

const DAY_MS = 86_400_000;

const midnightUtc = (date: CalendarDate): number => Date.parse(`${date}T00:00:00Z`);
const dateAtUtc = (ms: number): CalendarDate => new Date(ms).toISOString().slice(0, 10);
const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Null where the calendar has no such day (2月30日). */
export function calendarDate(year: number, month: number, day: number): CalendarDate | null {
  const utc = new Date(Date.UTC(year, month - 1, day));
  const exists = utc.getUTCFullYear() === year && utc.getUTCMonth() === month - 1 && utc.getUTCDate() === day;
  return exists && year >= 1000 && year <= 9999 ? dateAtUtc(utc.getTime()) : null;
}

export function wallTime(hour: number, minute = 0): WallTime {
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
}

export function partsOf(date: CalendarDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dateAtUtc(midnightUtc(date) + days * DAY_MS);
}

/** The same day of another month, or that month's last day where it is shorter. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const { year, month, day } = partsOf(date);
  const lastDay = Date.UTC(year, month + months, 0);
  return dateAtUtc(Math.min(Date.UTC(year, month - 1 + months, day), lastDay));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return Math.round((midnightUtc(to) - midnightUtc(from)) / DAY_MS);
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(midnightUtc(date)).getUTCDay();
}

/** The Japanese school year (年度) starts on 1 April and bears that April's year. */
export function schoolYearOf(date: CalendarDate): number {
  const { year, month } = partsOf(date);
  return month >= 4 ? year : year - 1;
}
