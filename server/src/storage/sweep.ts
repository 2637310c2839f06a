import { inArray } from 'drizzle-orm';
import type { Tx } from '../database/database';
import { derivedStem } from '../reading/derived-files';
import { noticeFiles, pages } from '../schema/notices';
import { pageReadings } from '../schema/readings';
import type { Services } from '../services';
import { FAMILIES, originalKey } from './keys';
import { claimStorage } from './owner';
import type { StoredFile } from './storage';

/** A file is written before the row that names it, so a young one may be about to get its row. */
const GRACE_MS = 3_600_000;
const BATCH = 2000;
const NOTICE_ID = /^families\/[^/]+\/notices\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\//;

/** Removes the files that no row names: what a crash left half done, and the pages of earlier readings. */
export async function sweepOrphans(services: Services, signal?: AbortSignal): Promise<number> {
  const { db, storage, clock, log } = services;
  if (!(await claimStorage(services))) return 0;
  let removed = 0;
  const sweep = async (files: StoredFile[]): Promise<void> => {
    signal?.throwIfAborted();
    const isNamed = await namedFiles(db, [...new Set(files.flatMap(({ key }) => NOTICE_ID.exec(key)?.[1] ?? []))]);
    for (const { key } of files.filter((file) => !isNamed(file.key))) {
      await storage.remove(key);
      removed += 1;
    }
  };

  const batch: StoredFile[] = [];
  for await (const file of storage.list(FAMILIES)) {
    if (NOTICE_ID.test(file.key) && file.modifiedAt < clock.now() - GRACE_MS) batch.push(file);
    if (batch.length === BATCH) await sweep(batch.splice(0));
  }
  await sweep(batch);
  if (removed > 0) log.info({ removed }, 'swept orphaned files');
  return removed;
}

async function namedFiles(db: Tx, noticeIds: string[]): Promise<(key: string) => boolean> {
  const files = await db.select().from(noticeFiles).where(inArray(noticeFiles.noticeId, noticeIds));
  const originals = new Map(files.map((file) => [file.id, originalKey(file.familyId, file.noticeId, file.index)]));
  const readings = await db.select().from(pageReadings).where(inArray(pageReadings.noticeId, noticeIds));
  const stems = new Set(readings.map(({ id, fileId }) => derivedStem(originals.get(fileId) ?? '', id)));
  const shown = await db.select().from(pages).where(inArray(pages.noticeId, noticeIds));
  const keys = new Set([...originals.values(), ...shown.flatMap((page) => [page.storagePath, page.thumbnailPath])]);
  return (key) => keys.has(key) || (!key.endsWith('.part') && stems.has(key.split('.', 2).join('.')));
}
