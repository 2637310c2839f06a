import { newNoticesMessage } from '@otayori/core/wording';
import { and, eq, inArray, isNotNull, isNull, lte, ne, type SQL } from 'drizzle-orm';
import type { Tx } from '../database/database';
import type { Queue } from '../jobs/queue';
import { devices, users } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import { batchAlerts, type NoticeRow, notices } from '../schema/notices';
import type { Services } from '../services';
import { type MemberChange, owned } from '../sync/family-scope';
import { tellDevice } from './tell-device';

type FamilyAlert = { familyId: string; confirmedBy: string } & ({ noticeId: string } | { batchId: string });

/** Never run again: a device that missed a push still pulls the notice, while one told twice is a nuisance. */
export const FAMILY_ALERTS: Queue<FamilyAlert> = { name: 'family-alerts', retries: 0 };

/** How long after the last confirmation a half-reviewed stack is announced as it stands. */
const BATCH_PAUSE_MS = 3 * 60_000;

async function queueBatchAlerts({ jobs }: Services, tx: Tx, due: SQL | undefined): Promise<void> {
  const claimed = await tx
    .update(batchAlerts)
    .set({ dueAt: null })
    .where(and(isNotNull(batchAlerts.dueAt), due))
    .returning();
  for (const { familyId, batchId, confirmedBy } of claimed)
    await jobs.send(tx, FAMILY_ALERTS, { familyId, batchId, confirmedBy });
}

/** A stack of sheets gets one push: when its last is confirmed, or when the reviewing has stopped. */
export async function alertFamily(change: MemberChange, { id, batchId }: NoticeRow): Promise<void> {
  const { services, db, familyId, userId: confirmedBy, at } = change;
  if (!batchId) return services.jobs.send(db, FAMILY_ALERTS, { familyId, confirmedBy, noticeId: id });
  const pending = { confirmedBy, dueAt: instantAt(Date.parse(at) + BATCH_PAUSE_MS) };
  await db
    .insert(batchAlerts)
    .values({ familyId, batchId, ...pending })
    .onConflictDoUpdate({
      target: [batchAlerts.familyId, batchAlerts.batchId],
      set: pending,
      setWhere: isNotNull(batchAlerts.dueAt),
    });
  const unreviewed = and(inArray(notices.status, ['uploading', 'processing', 'ready']), isNull(notices.deletedAt));
  if (await db.$count(notices, owned(change, notices, eq(notices.batchId, batchId), unreviewed))) return;
  await queueBatchAlerts(services, db, owned(change, batchAlerts, eq(batchAlerts.batchId, batchId)));
}

export function sendDueBatchAlerts(services: Services): Promise<void> {
  return services.db.transaction((tx) =>
    queueBatchAlerts(services, tx, lte(batchAlerts.dueAt, instantAt(services.clock.now()))),
  );
}

/** Tells every device of the other members, each in its own language. */
export async function sendFamilyAlert(services: Services, alert: FamilyAlert): Promise<void> {
  const { db } = services;
  const scope = { db, familyId: alert.familyId, userId: null };
  const which = 'noticeId' in alert ? eq(notices.id, alert.noticeId) : eq(notices.batchId, alert.batchId);
  const confirmed = await db
    .select({ id: notices.id, title: notices.title })
    .from(notices)
    .where(owned(scope, notices, which, eq(notices.status, 'confirmed'), isNull(notices.deletedAt)))
    .orderBy(notices.createdAt);
  if (!confirmed.length) return;
  const others = await db
    .select({ device: devices })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(owned(scope, users, ne(users.id, alert.confirmedBy)));
  await Promise.all(
    others.map(({ device }) => tellDevice(services, device, newNoticesMessage(confirmed, device.language))),
  );
}
