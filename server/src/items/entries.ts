import { type Entry, entriesOf } from '@otayori/core/agenda/entries';
import { desc, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { liveChildren } from '../children/children';
import { visibleNotices } from '../notices/notice-rows';
import { items, notices } from '../schema/notices';
import { type FamilyScope, owned } from '../sync/family-scope';

/** Years of a large family's items, and few enough that a calendar of them holds up no other request for long. */
const MOST_ITEMS = 5000;

/** The family's latest dated items, as Home shows them. */
export async function datedEntries(scope: FamilyScope, where?: SQL): Promise<Entry[]> {
  const { id, title, status, childIds, capturedOn, deletedAt } = notices;
  const query = scope.db
    .select({ item: items, notice: { id, title, status, childIds, capturedOn, deletedAt } })
    .from(items)
    .leftJoin(notices, visibleNotices(scope, eq(notices.id, items.noticeId)))
    .where(owned(scope, items, isNotNull(items.date), isNull(items.deletedAt), where))
    .orderBy(desc(items.date))
    .limit(MOST_ITEMS);
  const [rows, children] = await Promise.all([query, liveChildren(scope)]);
  const byId = new Map(rows.flatMap(({ notice }) => (notice ? [[notice.id, notice] as const] : [])));
  return entriesOf(
    rows.map(({ item }) => item),
    { notices: byId, children },
  );
}
