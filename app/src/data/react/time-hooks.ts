import type { CalendarDate } from '@otayori/core/dates';
import { useStore } from 'zustand';
import { useEngine } from './DataProvider';

/** In the family's time zone. */
export const useToday = (): CalendarDate => useStore(useEngine().time, ({ date }) => date);
export const useHour = (): number => useStore(useEngine().time, ({ time }) => Number(time.slice(0, 2)));
