import { canonicalTimeZone, wallClockAt } from '@otayori/core/clock';
import type { CalendarDate } from '@otayori/core/dates';
import { Failure } from '../http/failure';
import type { Change } from '../sync/family-scope';

/** For a family whose creator's device named none. */
export const DEFAULT_TIME_ZONE = 'Asia/Tokyo';

export function checkedTimeZone(name: string): string {
  const timeZone = canonicalTimeZone(name);
  if (!timeZone) throw new Failure('INVALID_INPUT', 'timeZone: Expected a time zone such as Asia/Tokyo');
  return timeZone;
}

export function todayOf({ family, at }: Change): CalendarDate {
  return wallClockAt(Date.parse(at), family.timeZone).date;
}
