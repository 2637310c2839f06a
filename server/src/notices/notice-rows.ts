import type { Notice } from '@otayori/core/wire/rows';
import { desc, eq, getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import { found } from '../http/failure';
import { type FileRow, type NoticeRow, noticeFiles, notices } from '../schema/notices';
import { type Change, type FamilyScope, owned } from '../sync/family-scope';

export type WholeNotice = NoticeRow & Notice;

/** Other members do not see a notice until its files have arrived. */
export function visibleNotices(scope: FamilyScope, ...conditions: (SQL | undefined)[]): SQL {
  const mine = scope.userId ? eq(notices.createdBy, scope.userId) : undefined;
  return owned(scope, notices, or(eq(notices.shared, true), mine), ...conditions);
}

// Drizzle leaves the table out of a selected column's name, which a subquery needs, so these name their own.
export const TAG_IDS = sql<
  string[]
>`array(select tag_id from notice_tags where notice_id = notices.id order by tag_id)`;
const WHOLE_NOTICE = {
  ...getTableColumns(notices),
  tagIds: TAG_IDS,
  files: sql<Notice['files']>`(
    select coalesce(json_agg(file order by index), '[]') from (
      select index, mime, bytes, state, error_code as "errorCode" from notice_files where notice_id = notices.id) file)`,
  pages: sql<Notice['pages']>`(
    select coalesce(json_agg(page order by index), '[]') from (
      select id, index, file_index as "fileIndex", version, mime, width, height from pages where notice_id = notices.id) page)`,
};

/** Newest first. */
export function selectNotices(scope: FamilyScope, ...conditions: SQL[]): Promise<WholeNotice[]> {
  return scope.db
    .select(WHOLE_NOTICE)
    .from(notices)
    .where(visibleNotices(scope, ...conditions))
    .orderBy(desc(notices.createdAt), desc(notices.id));
}

export async function findNotice(scope: FamilyScope, id: string): Promise<WholeNotice> {
  return found((await selectNotices(scope, eq(notices.id, id)))[0], 'notice');
}

/** For a check that needs neither its text nor its pages. */
export async function noticeState(scope: FamilyScope, id: string): Promise<Pick<NoticeRow, 'deletedAt'>> {
  const [state] = await scope.db
    .select({ deletedAt: notices.deletedAt })
    .from(notices)
    .where(visibleNotices(scope, eq(notices.id, id)));
  return found(state, 'notice');
}

export function filesOf(scope: FamilyScope, noticeId: string): Promise<FileRow[]> {
  return scope.db.select().from(noticeFiles).where(eq(noticeFiles.noticeId, noticeId)).orderBy(noticeFiles.index);
}

export async function findFile(scope: FamilyScope, id: string): Promise<FileRow> {
  const [file] = await scope.db
    .select()
    .from(noticeFiles)
    .where(owned(scope, noticeFiles, eq(noticeFiles.id, id)));
  return found(file, 'file');
}

/** Call it last: it gives the notice as it now stands, with its tags, files and pages. */
export async function saveNotice(change: Change, id: string, fields: Partial<NoticeRow>): Promise<WholeNotice> {
  const { db, seq, at } = change;
  const [saved] = await db
    .update(notices)
    .set({ ...fields, seq, updatedAt: at })
    .where(owned(change, notices, eq(notices.id, id)))
    .returning(WHOLE_NOTICE);
  return found(saved, 'notice');
}
