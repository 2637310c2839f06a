import type { NoticePage } from '@otayori/reader/notice-reader';
import { inArray } from 'drizzle-orm';
import { isDatabaseDown } from '../database/outage';
import { applyReading, failReading } from '../notices/apply-reading';
import { pageReadings } from '../schema/readings';
import type { Services } from '../services';
import { originalKey } from '../storage/keys';
import { isDiskFull } from '../storage/storage';
import { withAttempts } from './attempts';
import { derivedStem, imageKey, loadTexts, thumbnailKey } from './derived-files';
import { progressOf } from './progress';

/** Once every page of a notice is read, finds its items; or fails it, where a page could not be read. */
export async function concludeReading(services: Services, noticeId: string, giveUp: AbortSignal): Promise<void> {
  const { db, noticeReader } = services;
  const progress = await progressOf(db, noticeId);
  if (!progress?.awaited) return;
  const { familyId, round, capturedOn } = progress;
  const ended = progress.pages.flatMap(({ fileIndex, reading }) =>
    reading?.sizes || reading?.failure
      ? [{ ...reading, fileIndex, stem: derivedStem(originalKey(familyId, noticeId, fileIndex), reading.id) }]
      : [],
  );
  const failed = ended.filter(({ failure }) => failure);
  // A page that the reader could not finish ends the wait. A bad file waits for the rest, which are shown beside it.
  if (ended.length < progress.pages.length && failed.every(({ failure }) => failure?.fileAtFault)) return;

  const thisRound = { familyId, noticeId, round };
  const pages = ended.flatMap(({ fileIndex, stem, sizes }) =>
    (sizes ?? []).map((size, slice) => ({
      ...size,
      fileIndex,
      storagePath: imageKey(stem, slice),
      thumbnailPath: thumbnailKey(stem, slice),
    })),
  );
  const readAgainNextRound = (rows: { id: string }[]) =>
    db
      .update(pageReadings)
      .set({ reported: true, round })
      .where(
        inArray(
          pageReadings.id,
          rows.map(({ id }) => id),
        ),
      );

  const [first] = failed;
  if (first?.failure) {
    await readAgainNextRound(failed);
    const { code, fileAtFault } = first.failure;
    return failReading(services, thisRound, code, { pages, fileIndex: fileAtFault ? first.fileIndex : undefined });
  }

  const loaded = await Promise.all(ended.map(({ stem }) => loadPages(services, stem)));
  if (loaded.includes(null)) {
    await readAgainNextRound(ended);
    return failReading(services, thisRound, 'READING', {});
  }
  const texts = loaded.flatMap((page) => page ?? []);
  const outcome = await withAttempts(services, giveUp, (signal) => noticeReader.read(texts, { capturedOn, signal }));
  if (outcome.failure) return failReading(services, thisRound, outcome.failure.code, { pages });
  await applyReading(services, thisRound, outcome.value, pages).catch((err) => {
    // An outage passes, and the job runs again. Anything else would fail each time, and leave the notice waiting for ever.
    if (isDatabaseDown(err) || isDiskFull(err)) throw err;
    services.log.error({ err }, 'a reading could not be stored');
    return failReading(services, thisRound, 'READING', { pages });
  });
}

async function loadPages({ storage }: Services, stem: string): Promise<NoticePage[] | null> {
  const jpeg = async (slice: number): Promise<Uint8Array> => {
    const bytes = await storage.get(imageKey(stem, slice));
    if (!bytes) throw new Error('A clean page is missing from storage');
    return bytes;
  };
  const texts = await loadTexts(storage, stem);
  return texts?.map((text, slice) => ({ text, jpeg: () => jpeg(slice) })) ?? null;
}
