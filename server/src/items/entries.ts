import { type Entry, entriesOf } from '@otayori/core/agenda/entries';
import { desc, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { liveChildren } from '../children/children';
import { visibleNotices } from '../notices/notice-rows';
import { items, notices } from '../schema/notices';
import { type FamilyScope, owned } from '../sync/family-scope';

/** The family's dated items as Home shows them. `latest` keeps only so many, from the last day backwards. */
export async function datedEntries(
  scope: FamilyScope,
  { where, latest }: { where?: SQL; latest?: number } = {},
): Promise<Entry[]> {
  const { id, title, status, childIds, capturedOn, deletedAt } = notices;
  const query = scope.db
    .select({ item: items, notice: { id, title, status, childIds, capturedOn, deletedAt } })
    .from(items)
    .leftJoin(notices, visibleNotices(scope, eq(notices.id, items.noticeId)))
    .where(owned(scope, items, isNotNull(items.date), isNull(items.deletedAt), where))
    .orderBy(desc(items.date));
  const [rows, children] = await Promise.all([latest ? query.limit(latest) : query, liveChildren(scope)]);
  const byId = new Map(rows.flatMap(({ notice }) => (notice ? [[notice.id, notice] as const] : [])));
  return entriesOf(
    rows.map(({ item }) => item),
    { notices: byId, children },
  );
}
