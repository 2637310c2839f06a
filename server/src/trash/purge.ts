import { LIMITS } from '@otayori/core/limits';
import { and, eq, isNull, lte, max, notExists, or, type SQL, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { adViews, deviceLinks, devices, rateLimits, users } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import { children, families, goneRows, tags } from '../schema/families';
import { batchAlerts, items, notices } from '../schema/notices';
import type { Services } from '../services';
import { type Change, changeFamily, markGone, owned } from '../sync/family-scope';
import { removeNotices } from './remove-notices';

const DAY_MS = 86_400_000;

/** An upload that nobody finished in all that time goes too. */
const expiredNotices = (before: string): SQL | undefined =>
  or(lte(notices.deletedAt, before), and(sql`not ${notices.shared}`, lte(notices.updatedAt, before)));

async function purgeFamily(change: Change, before: string): Promise<void> {
  const { db, family } = change;
  let horizon = family.purgedSeq;
  for (const table of [notices, items, tags, children, goneRows]) {
    const [last] = await db
      .select({ seq: max(table.seq) })
      .from(table)
      .where(owned(change, table, lte(table.deletedAt, before)));
    horizon = Math.max(horizon, last?.seq ?? 0);
  }
  await db.update(families).set({ purgedSeq: horizon }).where(eq(families.id, family.id));
  await db.delete(goneRows).where(owned(change, goneRows, lte(goneRows.deletedAt, before)));
  await removeNotices(change, expiredNotices(before));

  await db.execute(sql`
    update ${notices} set dismissed = dismissed || purged.read_as
    from (select notice_id, jsonb_agg(read_as) as read_as from ${items}
      where ${owned(change, items, lte(items.deletedAt, before))} and read_as is not null group by notice_id) purged
    where ${notices.id} = purged.notice_id`);
  for (const table of [items, tags, children]) {
    const purged = await db
      .delete(table)
      .where(owned(change, table, lte(table.deletedAt, before)))
      .returning({ id: table.id });
    await markGone(
      change,
      purged.map(({ id }) => id),
    );
  }
  const sheets = db.select({ id: notices.id }).from(notices).where(eq(notices.batchId, batchAlerts.batchId));
  await db.delete(batchAlerts).where(owned(change, batchAlerts, notExists(sheets)));
}

/** Ends what has lain in the trash for 30 days, with its files, and clears away whatever else has expired. */
export async function purge(services: Services, signal?: AbortSignal): Promise<void> {
  const { db, clock } = services;
  const daysAgo = (days: number): string => instantAt(clock.now() - days * DAY_MS);
  const before = daysAgo(LIMITS.trashDays);
  const familiesWithOld = (table: typeof items | typeof tags | typeof children | typeof goneRows) =>
    db.select({ id: table.familyId }).from(table).where(lte(table.deletedAt, before));
  const due = await union(
    db.select({ id: notices.familyId }).from(notices).where(expiredNotices(before)),
    familiesWithOld(items),
    familiesWithOld(tags),
    familiesWithOld(children),
    familiesWithOld(goneRows),
  );
  for (const { id } of due) {
    if (signal?.aborted) return;
    await changeFamily(services, id, (change) => purgeFamily(change, before));
  }
  await db.delete(rateLimits).where(lte(rateLimits.resetsAt, daysAgo(0)));
  await db.delete(adViews).where(lte(adViews.startedAt, daysAgo(1)));
  // Kept for a while, so that a late user hears "expired" rather than "unknown".
  await db.delete(deviceLinks).where(lte(deviceLinks.expiresAt, daysAgo(7)));
  const ownDevices = db.select({ id: devices.id }).from(devices).where(eq(devices.userId, users.id));
  await db
    .delete(users)
    .where(
      and(isNull(users.familyId), isNull(users.recoveryHash), lte(users.createdAt, before), notExists(ownDevices)),
    );
}
