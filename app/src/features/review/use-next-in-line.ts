import { router } from 'expo-router';
import type { NoticeRow } from '../../data/replica/rows';
import { useWaiting } from '../queue/use-waiting';
import { batchOf } from '../queue/waiting';

interface Line {
  /** How many others are still to be reviewed in this go. */
  more: number;
  /** Whether this notice is one of several that are reviewed one after another. */
  inLine: boolean;
  /** To the next that is ready, else to those still on their way, else Home. */
  goOn(): void;
}

/** The rest of a notice's batch or, where the parent came from the queue, all that waits. */
export function useNextInLine(notice: NoticeRow, wholeQueue: boolean): Line {
  const others = useWaiting().filter(
    (sheet) =>
      sheet.id !== notice.id &&
      sheet.stage !== 'draft' &&
      (wholeQueue || (notice.status === 'ready' && notice.batchId !== null && batchOf(sheet) === notice.batchId)),
  );
  return {
    more: others.length,
    inLine: wholeQueue || others.length > 0,
    goOn() {
      const next = others.find(({ stage }) => stage === 'ready');
      if (next) router.replace(`/notice/${next.id}/review?queue=1`);
      else router.dismissTo(others.length ? '/queue' : '/');
    },
  };
}
