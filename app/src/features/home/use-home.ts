import { type Bag, bagDay, bagsOn } from '@otayori/core/agenda/day';
import { type Entry, entriesOf } from '@otayori/core/agenda/entries';
import { type Group, groupEntries, itemsOnHome, nestThings } from '@otayori/core/agenda/groups';
import { type CalendarDate, wallTime } from '@otayori/core/dates';
import { useMemo } from 'react';
import { useAgenda } from '../../data/react/row-hooks';
import { useHour, useToday } from '../../data/react/time-hooks';
import { type DatedLine, datedLines, gatherLeftovers } from '../agenda/lines';
import { useHousehold } from '../agenda/use-household';
import { useLingering } from '../agenda/use-lingering';

/** A group's heading, or one of its rows. What leads the list is of no group. */
export interface HomeLine {
  key: string;
  group: Group | null;
  row: DatedLine | null;
}

interface Home {
  today: CalendarDate;
  lines: HomeLine[];
  bag: { day: CalendarDate; bags: Bag[] } | null;
}

export function useHome(passes: (row: Pick<Entry, 'child'>) => boolean): Home {
  const today = useToday();
  const day = bagDay({ date: today, time: wallTime(useHour()) });
  const { items, notices } = useAgenda();
  const household = useHousehold(notices);
  const entries = useLingering(
    useMemo(() => entriesOf(itemsOnHome(items, today), household), [items, household, today]),
    'open',
  );
  const lines = useMemo(
    () =>
      groupEntries(entries.filter(passes), today).flatMap(({ group, entries: members }): HomeLine[] => [
        { key: group, group, row: null },
        ...datedLines(gatherLeftovers(nestThings(members))).map((row) => ({ key: row.entry.key, group, row })),
      ]),
    [entries, passes, today],
  );
  const bag = useMemo(
    () => (day ? { day, bags: bagsOn(day, items, household).filter(passes) } : null),
    [day, items, household, passes],
  );
  return { today, lines, bag };
}
