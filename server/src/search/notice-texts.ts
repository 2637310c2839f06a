import { type SearchableNotice, searchable } from '@otayori/core/search/rank';
import { inArray, isNull, sql } from 'drizzle-orm';
import { visibleNotices } from '../notices/notice-rows';
import { notices } from '../schema/notices';
import type { FamilyScope } from '../sync/family-scope';

export interface NoticeTexts {
  id: string;
  title: string;
  noticeDate: string | null;
  capturedOn: string;
  fullText: string;
  itemTitles: string[];
}

export type FoldedNotice = SearchableNotice & { id: string };

/** Deleted notices are left out. */
export function textsOf(scope: FamilyScope, ids: string[]): Promise<NoticeTexts[]> {
  const { id, title, noticeDate, capturedOn, fullText } = notices;
  const itemTitles = sql<string[]>`to_json(array(
    select title from items where notice_id = notices.id and deleted_at is null order by position))`;
  return scope.db
    .select({ id, title, noticeDate, capturedOn, fullText, itemTitles })
    .from(notices)
    .where(visibleNotices(scope, inArray(notices.id, ids), isNull(notices.deletedAt)));
}

export function folded({ id, title, fullText, itemTitles, noticeDate, capturedOn }: NoticeTexts): FoldedNotice {
  return { id, folded: searchable([title, fullText, ...itemTitles]), date: noticeDate ?? capturedOn };
}
