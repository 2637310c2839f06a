import { inArray, type SQL, sql } from 'drizzle-orm';
import { items, notices } from '../schema/notices';
import { noticePrefix } from '../storage/keys';
import { type Change, markGone, owned } from '../sync/family-scope';

/** Removes notices for good, with their items and files. */
export async function removeNotices(change: Change, ...conditions: (SQL | undefined)[]): Promise<void> {
  const { services, db, familyId, seq } = change;
  const which = owned(change, notices, ...conditions);
  const doomed = db.select({ id: notices.id }).from(notices).where(which);
  const theirItems = await db.delete(items).where(inArray(items.noticeId, doomed)).returning({ id: items.id });
  const ids = (await db.delete(notices).where(which).returning({ id: notices.id })).map(({ id }) => id);
  if (!ids.length) return;
  await markGone(change, [...ids, ...theirItems.map(({ id }) => id)]);
  const theirCopies = owned(change, notices, sql`${notices.duplicateOf} = any(${sql.param(ids)})`);
  await db.update(notices).set({ duplicateOf: null, seq }).where(theirCopies);
  for (const id of ids) change.afterCommit(() => services.storage.removeUnder(noticePrefix(familyId, id)));
}
