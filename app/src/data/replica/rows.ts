import type { ActionItem, Child, Notice, Tag } from '@otayori/core/wire/rows';

/** The full text lies apart, since it is most of a notice's bytes and no list shows it. */
export type NoticeRow = Omit<Notice, 'fullText'>;

export interface Rows {
  notices: NoticeRow;
  items: ActionItem;
  tags: Tag;
  children: Child;
}
export type RowTable = keyof Rows;
export const ROW_TABLES = ['notices', 'items', 'tags', 'children'] as const;

/** Home looks this far back: for things left unticked, and for what was just done. */
export const CURRENT_DAYS = 14;

const ALWAYS = '9999';
const dayOf = (instant: string): string => instant.slice(0, 10);

/** The last day on which an item matters to Home. A start reads by this, so its time does not grow with the years. */
export function itemUntil(item: ActionItem): string | undefined {
  if (item.deletedAt) return undefined;
  const last = item.endDate ?? item.date;
  const staysUntilDone = last === null || item.kind === 'submit';
  if (item.weekdays.length > 0 || (staysUntilDone && !item.done)) return ALWAYS;
  const ticked = staysUntilDone ? dayOf(item.updatedAt) : '';
  return last !== null && last > ticked ? last : ticked;
}

export function noticeUntil(notice: NoticeRow): string | undefined {
  if (notice.deletedAt) return undefined;
  return notice.status !== 'confirmed' || notice.pinned ? ALWAYS : dayOf(notice.createdAt);
}
