import type { Household } from '@otayori/core/agenda/entries';
import type { ActionItem } from '@otayori/core/wire/rows';
import { useMemo } from 'react';
import { useAgenda, useNotice, useNoticeItems } from '../../data/react/row-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { useHousehold } from '../agenda/use-household';

export interface Neighbours {
  items: ActionItem[];
  notices: ReadonlyMap<string, NoticeRow>;
  household: Household;
}

/** A notice's items and all that are current: once a date has moved, an event's things lie in two notices. */
export function useNeighbours(noticeId: string | null): Neighbours {
  const agenda = useAgenda();
  const notice = useNotice(noticeId);
  const own = useNoticeItems(noticeId ?? '');
  const items = useMemo(
    () => [...own, ...agenda.items.filter((item) => noticeId === null || item.noticeId !== noticeId)],
    [own, agenda, noticeId],
  );
  const notices = useMemo(
    () => (notice ? new Map(agenda.notices).set(notice.id, notice) : agenda.notices),
    [agenda, notice],
  );
  return { items, notices, household: useHousehold(notices) };
}
