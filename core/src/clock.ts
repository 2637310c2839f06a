/// <reference lib="esnext.temporal" />
import { type CalendarDate, type WallTime, wallTime } from './dates';

/** The one source of the time, in milliseconds since 1970. Tests move it; no route can. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

export interface WallClock {
  date: CalendarDate;
  time: WallTime;
}

// Making a formatter takes far longer than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterOf(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** The zone's own spelling, or null where there is no such zone. */
export function canonicalTimeZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export function wallClockAt(instant: number, timeZone: string): WallClock {
  // A browser's first formatter loads every locale, which is a tenth of the app's start.
  if (typeof Temporal !== 'undefined') {
    const zoned = Temporal.Instant.fromEpochMilliseconds(Math.trunc(instant)).toZonedDateTimeISO(timeZone);
    return { date: zoned.toPlainDate().toString(), time: wallTime(zoned.hour, zoned.minute) };
  }
  const [month, day, year, hour, minute] = formatterOf(timeZone).format(instant).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: wallTime(Number(hour) % 24, Number(minute)) };
}

const asUtc = ({ date, time }: WallClock): number => Date.parse(`${date}T${time}:00Z`);

/** A time that the clocks skip in spring comes out an hour later; one that they repeat, the first time. */
export function instantOf(wall: WallClock, timeZone: string): number {
  const wanted = asUtc(wall);
  const byOffsetAt = (near: number): number => wanted - (asUtc(wallClockAt(near, timeZone)) - near);
  const [before, after] = [byOffsetAt(wanted - 86_400_000), byOffsetAt(wanted + 86_400_000)];
  return [before, after].find((instant) => asUtc(wallClockAt(instant, timeZone)) === wanted) ?? before;
}
