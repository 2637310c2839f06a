import type { CleanPage } from '@otayori/reader/page';
import { eq } from 'drizzle-orm';
import type { RunningJob } from '../jobs/queue';
import { noticeFiles } from '../schema/notices';
import { pageReadings } from '../schema/readings';
import type { Services } from '../services';
import { originalKey } from '../storage/keys';
import { type Outcome, withAttempts } from './attempts';
import { derivedStem, storeCleanPages } from './derived-files';
import { CONCLUDE } from './queues';

const ORIGINAL_LOST: Outcome<CleanPage[]> = { failure: { code: 'FILE_UNREADABLE', fileAtFault: true } };

/** Reads one uploaded page, and keeps its clean pages and text, or why it could not be read. */
export async function readPage(services: Services, pageReadingId: string, job: RunningJob): Promise<void> {
  const { db, storage, pageReader, jobs, metrics } = services;
  const thisReading = eq(pageReadings.id, pageReadingId);
  const [found] = await db
    .select({ page: pageReadings, file: noticeFiles })
    .from(pageReadings)
    .innerJoin(noticeFiles, eq(noticeFiles.id, pageReadings.fileId))
    .where(thisReading);
  if (!found || found.page.sizes || found.page.failure) return;
  const { noticeId, pageIndex } = found.page;

  const key = originalKey(found.file.familyId, noticeId, found.file.index);
  const original = await storage.get(key);
  const stopTimer = metrics.pageReadings.startTimer();
  const outcome = original
    ? await withAttempts(services, job.signal, (signal) => pageReader.readPage(original, pageIndex, { signal }))
    : ORIGINAL_LOST;
  stopTimer({ outcome: outcome.failure?.code ?? 'read' });
  job.freeSlot();

  if (!outcome.failure) await storeCleanPages(storage, derivedStem(key, pageReadingId), outcome.value);
  const result = outcome.failure
    ? outcome
    : { sizes: outcome.value.map(({ text: { width, height } }) => ({ width, height })) };
  await db.transaction(async (tx) => {
    await tx.update(pageReadings).set(result).where(thisReading);
    await jobs.send(tx, CONCLUDE, { noticeId }, { key: noticeId });
  });
}
