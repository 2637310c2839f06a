import { type WallClock, wallClockAt } from '@otayori/core/clock';
import { useFamily } from '../../data/react/row-hooks';
import { shortDate, shortTime } from '../../i18n/wording';

/** Reads an instant of the server's in the family's time zone. */
export function useWallClock(): (instant: string) => WallClock {
  const timeZone = useFamily()?.timeZone ?? 'UTC';
  return (instant) => wallClockAt(Date.parse(instant), timeZone);
}

/** 5/22(金) 9:30 */
export const momentText = ({ date, time }: WallClock): string => `${shortDate(date)} ${shortTime(time)}`;
