import { randomUUID } from 'node:crypto';
import type { Reading } from '@otayori/core/wire/reading';
import type { FailureCode } from '@otayori/core/wire/rows';
import { and, eq } from 'drizzle-orm';
import { items, noticeFiles, notices, type PageRow, pages, textRuns } from '../schema/notices';
import type { Services } from '../services';
import { type Change, changeFamily, markGone } from '../sync/family-scope';
import { refundIfGivenUp } from '../trash/trash';
import { proposalsFor } from './first-reading';
import { saveNotice, selectNotices, type WholeNotice } from './notice-rows';
import { setTags } from './notices';
import { itemsAfterReading } from './read-items';
import { storableReading } from './storable-reading';

interface Round {
  familyId: string;
  noticeId: string;
  round: number;
}

type StoredPage = Pick<PageRow, 'fileIndex' | 'storagePath' | 'thumbnailPath' | 'width' | 'height'>;

/** A statement takes at most 65,535 values. */
const ROWS_PER_INSERT = 1000;

/** A result that comes after a retake, a retry or the notice's end is stale, and is dropped. */
async function whileAwaited(
  services: Services,
  { familyId, noticeId, round }: Round,
  conclude: (change: Change, notice: WholeNotice) => Promise<unknown>,
): Promise<void> {
  await changeFamily(services, familyId, async (change) => {
    const [notice] = await selectNotices(change, eq(notices.id, noticeId));
    if (notice?.round === round && (notice.status === 'processing' || notice.rereading)) await conclude(change, notice);
  });
}

/** A page keeps its id, and its version rises with a new picture: devices cache images by the two. */
async function setPages({ db }: Change, noticeId: string, stored: StoredPage[]): Promise<void> {
  const earlier = await db.delete(pages).where(eq(pages.noticeId, noticeId)).returning();
  const rows = stored.map(({ storagePath, thumbnailPath, fileIndex, width, height }, index) => {
    const old = earlier.find((page) => page.index === index);
    const version = old ? old.version + Number(old.storagePath !== storagePath) : 1;
    const files = { storagePath, thumbnailPath, mime: 'image/jpeg' };
    return { id: old?.id ?? randomUUID(), noticeId, index, fileIndex, version, width, height, ...files };
  });
  if (rows.length) await db.insert(pages).values(rows);
}

async function setItems(change: Change, { id: noticeId, dismissed }: WholeNotice, reading: Reading): Promise<void> {
  const { db, familyId, at, seq } = change;
  const rows = await db.delete(items).where(eq(items.noticeId, noticeId)).returning();
  rows.sort((a, b) => a.position - b.position);
  const after = itemsAfterReading(reading.items, { noticeId, familyId, at, seq, rows, dismissed });
  for (let from = 0; from < after.length; from += ROWS_PER_INSERT) {
    await db.insert(items).values(after.slice(from, from + ROWS_PER_INSERT));
  }
  const kept = new Set(after.map(({ id }) => id));
  await markGone(
    change,
    rows.map(({ id }) => id).filter((id) => !kept.has(id)),
  );
}

export function applyReading(services: Services, round: Round, asRead: Reading, stored: StoredPage[]): Promise<void> {
  const reading = storableReading(asRead);
  return whileAwaited(services, round, async (change, notice) => {
    const { id: noticeId, stamps } = notice;
    const { fullText, engine, audience, textRuns: runs } = reading;
    const { childIds, tagIds, duplicateOf } = notice.rereading ? notice : await proposalsFor(change, notice, reading);
    if (tagIds.length > notice.tagIds.length) await setTags(change, noticeId, tagIds);
    await setPages(change, noticeId, stored);
    await setItems(change, notice, reading);
    await change.db
      .insert(textRuns)
      .values({ noticeId, runs })
      .onConflictDoUpdate({ target: textRuns.noticeId, set: { runs } });
    await saveNotice(change, noticeId, {
      title: stamps.title ? notice.title : reading.title || notice.title,
      issuer: stamps.issuer ? notice.issuer : reading.issuer,
      noticeDate: stamps.noticeDate ? notice.noticeDate : reading.noticeDate,
      status: notice.status === 'confirmed' ? 'confirmed' : 'ready',
      rereading: false,
      errorCode: null,
      fullText,
      engine,
      audience,
      childIds,
      duplicateOf,
    });
  });
}

/** `fileIndex` names the file that is at fault, if one is, so that the parent can retake just that page. */
export function failReading(
  services: Services,
  round: Round,
  code: FailureCode,
  { pages: stored, fileIndex }: { pages?: StoredPage[]; fileIndex?: number } = {},
): Promise<void> {
  return whileAwaited(services, round, async (change, { id, rereading }) => {
    if (rereading) return saveNotice(change, id, { rereading: false, errorCode: code });
    if (stored) await setPages(change, id, stored);
    if (fileIndex !== undefined) {
      await change.db
        .update(noticeFiles)
        .set({ state: 'refused', errorCode: code })
        .where(and(eq(noticeFiles.noticeId, id), eq(noticeFiles.index, fileIndex)));
    }
    return refundIfGivenUp(change, await saveNotice(change, id, { status: 'failed', errorCode: code }));
  });
}
