import { LIMITS } from '@otayori/core/limits';
import type { PlannedFile } from '@otayori/core/wire/edits';
import type { AdmittedFile } from '@otayori/reader/page-reader';
import { and, eq, sql } from 'drizzle-orm';
import { refundRegistration } from '../ads/allowance';
import { hashOf } from '../devices/codes';
import { Failure, found } from '../http/failure';
import { filesOf, findFile, saveNotice, type WholeNotice } from '../notices/notice-rows';
import { liveNotice } from '../notices/notices';
import { queueReading } from '../reading/queue-reading';
import { type FileRow, items, noticeFiles, notices, pages } from '../schema/notices';
import { originalKey } from '../storage/keys';
import type { Change } from '../sync/family-scope';
import { removeNotices } from '../trash/remove-notices';
import { planFiles } from './register';

/** A file that was refused at its reading has arrived too. */
export const hasArrived = ({ sha256 }: FileRow): boolean => sha256 !== null;

const pageCountOf = (files: Pick<FileRow, 'pageCount'>[]): number =>
  files.reduce((sum, file) => sum + file.pageCount, 0);

/** After any change to its files: the notice is read once all are there, and each page as soon as it is. */
async function advance(change: Change, notice: WholeNotice): Promise<WholeNotice> {
  const { services, db, seq } = change;
  const files = await filesOf(change, notice.id);
  const complete = files.every(({ state }) => state === 'stored');
  // Items added while only its creator saw it are news to the others now.
  if (complete && !notice.shared) await db.update(items).set({ seq }).where(eq(items.noticeId, notice.id));
  const advanced = await saveNotice(change, notice.id, {
    status: complete ? 'processing' : 'uploading',
    round: notice.round + Number(complete),
    shared: notice.shared || complete,
    errorCode: null,
    pageCount: pageCountOf(files),
  });
  await queueReading(services, db, notice.id);
  return advanced;
}

/** The file is written under the family's lock, so that no late upload can overwrite the one that replaced it. */
export async function storeFile(
  change: Change,
  fileId: string,
  { bytes, mime, pageCount }: AdmittedFile,
): Promise<WholeNotice> {
  const file = await findFile(change, fileId);
  const notice = await liveNotice(change, file.noticeId);
  if (hasArrived(file)) return notice;
  const others = (await filesOf(change, notice.id)).filter(({ id }) => id !== fileId);
  if (pageCountOf(others) + pageCount > LIMITS.pdfPages) {
    throw new Failure('TOO_MANY_PAGES', `A notice may have at most ${LIMITS.pdfPages} pages in all.`);
  }
  await change.services.storage.put(originalKey(change.familyId, notice.id, file.index), bytes);
  await change.db
    .update(noticeFiles)
    .set({ state: 'stored', errorCode: null, mime, pageCount, sha256: hashOf(bytes) })
    .where(eq(noticeFiles.id, fileId));
  return advance(change, notice);
}

/** When a notice's only file is refused, the notice goes and its allowance returns. Otherwise the other pages stay. */
export async function refuseFile(
  change: Change,
  fileId: string,
  errorCode: NonNullable<FileRow['errorCode']>,
): Promise<void> {
  const file = await findFile(change, fileId);
  const notice = await liveNotice(change, file.noticeId);
  if (hasArrived(file)) return;
  if (notice.files.length === 1 && !notice.shared) return withdraw(change, notice);
  await change.db.update(noticeFiles).set({ state: 'refused', errorCode }).where(eq(noticeFiles.id, fileId));
  await saveNotice(change, notice.id, notice.shared ? { status: 'failed', errorCode } : {});
}

async function withdraw(change: Change, notice: WholeNotice): Promise<void> {
  await refundRegistration(change, notice);
  await removeNotices(change, eq(notices.id, notice.id));
}

/** A read notice's files are settled: replacing them would be a new notice that passed no gate. */
async function removeFile(change: Change, { id, status }: WholeNotice, index: number): Promise<void> {
  if (status !== 'uploading' && status !== 'failed') {
    throw new Failure('WRONG_STATE', 'Pages can be changed only while a notice is uploading, or after it has failed.');
  }
  await change.db.delete(pages).where(and(eq(pages.noticeId, id), eq(pages.fileIndex, index)));
  await change.db.delete(noticeFiles).where(and(eq(noticeFiles.noticeId, id), eq(noticeFiles.index, index)));
}

export async function replaceFile(
  change: Change,
  id: string,
  index: number,
  planned: PlannedFile,
): Promise<WholeNotice> {
  const notice = await liveNotice(change, id);
  found(
    notice.files.find((file) => file.index === index),
    'file',
  );
  await removeFile(change, notice, index);
  await planFiles(change, id, [{ ...planned, index }]);
  return advance(change, notice);
}

export async function dropFile(change: Change, id: string, index: number): Promise<WholeNotice> {
  const notice = await liveNotice(change, id);
  const file = notice.files.find((file) => file.index === index);
  if (!file) return notice;
  if (notice.files.length === 1) {
    if (file.state !== 'refused')
      throw new Failure('WRONG_STATE', 'This is the notice’s only file. Replace it, or delete the notice.');
    await withdraw(change, notice);
    return { ...notice, deletedAt: change.at };
  }
  await removeFile(change, notice, index);
  change.afterCommit(() => change.services.storage.remove(originalKey(change.familyId, id, index)));
  return advance(change, notice);
}

export async function failUpload(change: Change, id: string): Promise<WholeNotice> {
  const notice = await liveNotice(change, id);
  return notice.status === 'uploading' ? saveNotice(change, id, { status: 'failed', errorCode: 'UPLOAD' }) : notice;
}

/** Resumes the missing files, or reads again those that are there. */
export async function retryNotice(change: Change, id: string): Promise<WholeNotice> {
  const notice = await liveNotice(change, id);
  if (notice.status !== 'failed') return notice;
  await change.db
    .update(noticeFiles)
    .set({ state: sql`case when ${noticeFiles.sha256} is null then 'missing' else 'stored' end`, errorCode: null })
    .where(eq(noticeFiles.noticeId, id));
  return advance(change, notice);
}
