import { randomUUID } from 'node:crypto';
import { byteLimitOf } from '@otayori/core/limits';
import type { Language } from '@otayori/core/wire/account';
import type { NewNotice, PlannedFile } from '@otayori/core/wire/edits';
import { eq, sum } from 'drizzle-orm';
import { chargeRegistration } from '../ads/allowance';
import { todayOf } from '../families/time-zone';
import { Failure, inserted } from '../http/failure';
import { findNotice, selectNotices, type WholeNotice } from '../notices/notice-rows';
import { noticeFiles, notices } from '../schema/notices';
import { type Change, type MemberChange, owned, unmarkGone } from '../sync/family-scope';

/** Until the reading gives it one. */
const UNTITLED: Record<Language, string> = { ja: 'おたより', en: 'Notice' };

const megabytes = (bytes: number): string => `${Number((bytes / 2 ** 20).toFixed(1))} MB`;

export function fileTooLarge(mime: string): Failure {
  const limit = byteLimitOf(mime);
  const size = limit < 2 ** 20 ? `${limit} bytes` : megabytes(limit);
  return new Failure('FILE_TOO_LARGE', `This file is too large: one of its kind may have at most ${size}.`);
}

/** Announced files count towards the quota at once, so that uploads under way cannot together exceed it. */
export async function planFiles(
  change: Change,
  noticeId: string,
  files: (PlannedFile & { index: number })[],
): Promise<void> {
  const { db, familyId, services } = change;
  const planned = files.map((file) => ({ ...file, mime: file.mime.toLowerCase().split(';')[0]?.trim() ?? '' }));
  const tooLarge = planned.find(({ mime, bytes }) => bytes > byteLimitOf(mime));
  if (tooLarge) throw fileTooLarge(tooLarge.mime);
  await db.insert(noticeFiles).values(planned.map((file) => ({ ...file, id: randomUUID(), noticeId, familyId })));
  const [used] = await db
    .select({ bytes: sum(noticeFiles.bytes) })
    .from(noticeFiles)
    .where(owned(change, noticeFiles));
  const { quotaBytes } = services.settings;
  if (Number(used?.bytes) > quotaBytes) {
    throw new Failure(
      'QUOTA_EXCEEDED',
      `The family’s ${megabytes(quotaBytes)} of storage are full. Delete notices for ever from the trash to make room.`,
    );
  }
}

/** Repeating it gives the notice as it stands, and costs nothing. */
export async function registerNotice(
  change: MemberChange,
  { id, sourceType, capturedOn = todayOf(change), batchId, files }: NewNotice,
  { language, free = false }: { language: Language; free?: boolean },
): Promise<WholeNotice> {
  const { db, familyId, userId, seq, at } = change;
  const [repeated] = await selectNotices(change, eq(notices.id, id));
  if (repeated) return repeated;
  const row = {
    id,
    familyId,
    createdBy: userId,
    sourceType,
    title: UNTITLED[language],
    capturedOn,
    status: 'uploading' as const,
    pageCount: files.length,
    batchId,
    createdAt: at,
    updatedAt: at,
    seq,
  };
  inserted(await db.insert(notices).values(row).onConflictDoNothing().returning({ id: notices.id }));
  await unmarkGone(change, id);
  // Size and quota come before the gate: nobody should watch an ad for a file that is then refused.
  await planFiles(
    change,
    id,
    files.map((file, index) => ({ ...file, index })),
  );
  const charge = free ? null : await chargeRegistration(change);
  if (charge) await db.update(notices).set({ charge }).where(eq(notices.id, id));
  return findNotice(change, id);
}
