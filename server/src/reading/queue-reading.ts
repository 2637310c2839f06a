import { randomUUID } from 'node:crypto';
import { inArray } from 'drizzle-orm';
import type { Tx } from '../database/database';
import { pageReadings } from '../schema/readings';
import type { Services } from '../services';
import { progressOf } from './progress';
import { CONCLUDE, READ_PAGE } from './queues';

/**
 * Queues each stored page of the notice that is not read yet, even while its other files are still uploading.
 * Call it last in any transaction that stores or drops a file or begins a round. Calling it again is harmless.
 */
export async function queueReading({ jobs }: Pick<Services, 'jobs'>, tx: Tx, noticeId: string): Promise<void> {
  const progress = await progressOf(tx, noticeId);
  if (!progress) return;
  const { familyId, round, stale, pages, awaited } = progress;
  const staleIds = stale.map(({ id }) => id);
  if (staleIds.length > 0) await tx.delete(pageReadings).where(inArray(pageReadings.id, staleIds));

  const unread = pages
    .filter(({ reading }) => !reading)
    .map(({ fileId, pageIndex }) => ({ id: randomUUID(), noticeId, fileId, pageIndex, round }));
  if (unread.length > 0) await tx.insert(pageReadings).values(unread);
  for (const { id } of unread) await jobs.send(tx, READ_PAGE, { pageReadingId: id }, { group: familyId });
  // Otherwise the page that is read last brings the conclusion on.
  if (awaited && unread.length === 0) await jobs.send(tx, CONCLUDE, { noticeId }, { key: noticeId });
}
