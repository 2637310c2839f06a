import { entriesOn } from '@otayori/core/agenda/day';
import { type Entry, isWeekly } from '@otayori/core/agenda/entries';
import { addDays, type CalendarDate } from '@otayori/core/dates';
import { useCallback } from 'react';
import { useAllItems } from '../../data/react/row-hooks';
import { useHousehold } from '../agenda/use-household';

export type Days = Map<CalendarDate, Entry[]>;

/** Gives the entries of each day of a run of days. */
export function useDays(passes: (entry: Entry) => boolean): (first: CalendarDate, length: number) => Days {
  const { items, notices } = useAllItems();
  const household = useHousehold(notices);
  return useCallback(
    (first, length) => {
      const end = addDays(first, length);
      // One pass over the years of items, instead of one for each day.
      const near = items.filter(
        (item) =>
          isWeekly(item) || (item.date && item.date < end && (item.date >= first || (item.endDate ?? '') >= first)),
      );
      const dates = Array.from({ length }, (_, day) => addDays(first, day));
      return new Map(dates.map((date) => [date, entriesOn(date, near, household).filter(passes)]));
    },
    [items, household, passes],
  );
}
