import { useMemo } from 'react';
import { useCaptures } from '../../data/react/capture-hooks';
import { useUnreviewedNotices } from '../../data/react/row-hooks';
import { type Waiting, waitingList } from './waiting';

export function useWaiting(): Waiting[] {
  const captures = useCaptures();
  const unreviewed = useUnreviewedNotices();
  return useMemo(() => waitingList(captures, unreviewed), [captures, unreviewed]);
}
