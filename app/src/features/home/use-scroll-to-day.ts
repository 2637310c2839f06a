import type { CalendarDate } from '@otayori/core/dates';
import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { HomeLine } from './use-home';

const AFTER_LAYOUT_MS = 50;

type ListProps = Pick<FlatListProps<HomeLine>, 'initialNumToRender' | 'onScrollToIndexFailed'> & {
  ref: RefObject<FlatList<HomeLine> | null>;
};

/** Brings the day that a reminder named into view, once. `screenful` lines are drawn at once in any case. */
export function useScrollToDay(lines: HomeLine[], day: CalendarDate | undefined, screenful: number): ListProps {
  const ref = useRef<FlatList<HomeLine>>(null);
  const reached = useRef<CalendarDate | undefined>(undefined);
  const index = day ? lines.findIndex(({ row }) => row?.entry.date === day) : -1;
  const scroll = (): void => {
    reached.current = day;
    ref.current?.scrollToIndex({ index, animated: false, viewOffset: 56 });
  };
  const latest = useRef(scroll);
  latest.current = index < 0 ? () => undefined : scroll;
  const later = (): void => void setTimeout(() => latest.current(), AFTER_LAYOUT_MS);
  useEffect(() => {
    if (!day) reached.current = undefined;
    else if (index >= 0 && reached.current !== day) later();
  });
  // Rows differ in height, so one can be scrolled to only after all before it were drawn and measured.
  return { ref, initialNumToRender: screenful + Math.max(0, index), onScrollToIndexFailed: later };
}
