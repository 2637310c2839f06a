import { type WallClock, wallClockAt } from '@otayori/core/clock';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from './ports';
import type { Replica } from './replica/replica';

const MINUTE_MS = 60_000;

/** The day and time in the family's zone, wherever the device is. Worked out once for all the rows that ask. */
export function familyTime(platform: Platform, replica: Replica, stopped: AbortSignal): StoreApi<WallClock> {
  const read = (): WallClock =>
    wallClockAt(platform.clock.now(), replica.store.getState().position?.family?.timeZone ?? platform.timeZone());
  const store = createStore(read);
  const tick = (): void => store.setState(read());
  const timer = setInterval(tick, MINUTE_MS);
  const unwatch = platform.visible.watch(tick);
  replica.store.subscribe(tick);
  stopped.addEventListener('abort', () => {
    clearInterval(timer);
    unwatch();
  });
  return store;
}
