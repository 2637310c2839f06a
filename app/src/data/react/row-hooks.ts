import type { ActionItem, Child, Family, Member, Tag } from '@otayori/core/wire/rows';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { NoticeRow } from '../replica/rows';
import type { ShownRows } from '../replica/shown-rows';
import type { ItemsWithNotices } from '../replica/views';
import { useEngine } from './DataProvider';

const NO_MEMBERS: Member[] = [];

/** Draws the component again only when what `select` gives is another object. */
export function useRows<Selected>(select: (rows: ShownRows) => Selected): Selected {
  const { rows } = useEngine().replica;
  return useSyncExternalStore(rows.subscribe, () => select(rows));
}

export function useReplicaStage(): 'loading' | 'current' | 'complete' {
  return useStore(useEngine().replica.store, ({ position, loaded }) => {
    if (!position) return 'loading';
    return position.filling || loaded === 'current' ? 'current' : 'complete';
  });
}

export const useFamily = (): Family | null =>
  useStore(useEngine().replica.store, (state) => state.position?.family ?? null);
export const useMembers = (): Member[] =>
  useStore(useEngine().replica.store, (state) => state.position?.members ?? NO_MEMBERS);

export const useTags = (): Tag[] => useRows(({ views }) => views.tags());
export const useChildren = (): Child[] => useRows(({ views }) => views.children());

/** Only the items that can matter to Home, done or not. They are loaded first. */
export const useAgenda = (): ItemsWithNotices => useRows(({ views }) => views.agenda());
export const useAllItems = (): ItemsWithNotices => useRows(({ views }) => views.allItems());
export const useNoticeItems = (noticeId: string): ActionItem[] => useRows(({ views }) => views.itemsOf(noticeId));
export const useItem = (id: string | null | undefined): ActionItem | undefined =>
  useRows((rows) => rows.get('items', id ?? ''));

export const useNotices = (): NoticeRow[] => useRows(({ views }) => views.notices());
export const useHasNotices = (): boolean => useRows(({ views }) => views.hasNotices());
export const useUnreviewedNotices = (): NoticeRow[] => useRows(({ views }) => views.unreviewed());
export const useTrashedNotices = (): NoticeRow[] => useRows(({ views }) => views.trashed());
/** Also one that is in the trash. */
export const useNotice = (id: string | null | undefined): NoticeRow | undefined =>
  useRows((rows) => rows.get('notices', id ?? ''));
