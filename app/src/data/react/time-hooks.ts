import { type WallClock, wallClockAt } from '@otayori/core/clock';
import type { CalendarDate } from '@otayori/core/dates';
import { useCallback, useSyncExternalStore } from 'react';
import { useEngine } from './DataProvider';
import { useFamily } from './row-hooks';

const MINUTE_MS = 60_000;

function useWallClock<Part>(select: (wall: WallClock) => Part): Part {
  const { platform } = useEngine();
  const timeZone = useFamily()?.timeZone ?? platform.timeZone();
  const subscribe = useCallback(
    (tick: () => void) => {
      const timer = setInterval(tick, MINUTE_MS);
      const unwatch = platform.visible.watch(tick);
      return () => {
        clearInterval(timer);
        unwatch();
      };
    },
    [platform],
  );
  return useSyncExternalStore(subscribe, () => select(wallClockAt(platform.clock.now(), timeZone)));
}

/** In the family's time zone, wherever the device is. */
export const useToday = (): CalendarDate => useWallClock(({ date }) => date);
export const useHour = (): number => useWallClock(({ time }) => Number(time.slice(0, 2)));
