import { asc, eq } from 'drizzle-orm';
import type { Tx } from '../database/database';
import { noticeFiles, notices } from '../schema/notices';
import { type PageReadingRow, pageReadings } from '../schema/readings';

export interface UploadedPage {
  fileId: string;
  fileIndex: number;
  pageIndex: number;
  /** Absent until the page is queued. */
  reading: PageReadingRow | undefined;
}

export interface Progress {
  familyId: string;
  capturedOn: string;
  round: number;
  rereading: boolean;
  /** All its files are there, and someone waits for the result. */
  awaited: boolean;
  /** The pages of its stored files, in order. */
  pages: UploadedPage[];
  /** Readings that no longer count: of a file that is gone, or from before a retry or a second reading. */
  stale: PageReadingRow[];
}

/** How far the reading of a notice has come; null where the notice is gone. */
export async function progressOf(tx: Tx, noticeId: string): Promise<Progress | null> {
  const { familyId, capturedOn, round, rereading, status } = notices;
  const rows = await tx
    .select({ notice: { familyId, capturedOn, round, rereading, status }, file: noticeFiles })
    .from(notices)
    .innerJoin(noticeFiles, eq(noticeFiles.noticeId, notices.id))
    .where(eq(notices.id, noticeId))
    .orderBy(asc(noticeFiles.index));
  const notice = rows[0]?.notice;
  if (!notice) return null;

  const readings = await tx.select().from(pageReadings).where(eq(pageReadings.noticeId, noticeId));
  const current = readings.filter((row) => row.round >= notice.round || !(row.reported || notice.rereading));
  const pages = rows
    .filter(({ file }) => file.state === 'stored')
    .flatMap(({ file }) =>
      Array.from({ length: file.pageCount }, (_, pageIndex) => ({
        fileId: file.id,
        fileIndex: file.index,
        pageIndex,
        reading: current.find((row) => row.fileId === file.id && row.pageIndex === pageIndex),
      })),
    );
  const stale = readings.filter((row) => !pages.some(({ reading }) => reading === row));
  return { ...notice, awaited: notice.status === 'processing' || notice.rereading, pages, stale };
}
