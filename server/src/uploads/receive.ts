import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { join } from 'node:path';
import { byteLimitOf } from '@otayori/core/limits';
import { FailureCode } from '@otayori/core/wire/rows';
import { Refusal } from '@otayori/reader/refusal';
import pLimit from 'p-limit';
import type { Membership } from '../devices/caller';
import { Failure } from '../http/failure';
import { findFile, type WholeNotice } from '../notices/notice-rows';
import { liveNotice } from '../notices/notices';
import type { FileRow } from '../schema/notices';
import { changeAs } from '../sync/family-scope';
import { hasArrived, refuseFile, storeFile } from './files';
import { fileTooLarge } from './register';

export interface Upload {
  /** From Content-Length, where the client sent one. */
  length: number | null;
  chunks: AsyncIterable<Uint8Array>;
}

/** However many uploads are under way, only this many are in memory. */
const FILES_IN_MEMORY = 3;

/** What one family may have on its way at once, which the quota does not bound: one file can be sent many times. */
const SPOOLED_BYTES = 2 ** 30;

/** A file with no name, which the system frees even if the server is killed. */
async function openSpool(folder: string): Promise<FileHandle> {
  const path = join(folder, `upload-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  await unlink(path);
  return spool;
}

/** Gives the body's length. It keeps no more than was announced, and stops reading at the limit for the file's kind. */
async function spoolBody({ length, chunks }: Upload, file: FileRow, spool: FileHandle): Promise<number> {
  if (length !== null && length !== file.bytes) return length;
  let received = 0;
  for await (const chunk of chunks) {
    received += chunk.length;
    if (received > byteLimitOf(file.mime)) break;
    if (received <= file.bytes) await spool.appendFile(chunk);
  }
  return received;
}

function asFailure(error: unknown): unknown {
  if (!(error instanceof Refusal)) return error;
  return new Failure(error.code === 'NO_TEXT' ? 'FILE_UNREADABLE' : error.code, error.message);
}

/** Gives the function that takes an upload. A body of the wrong length leaves the URL good for another try. */
export function createReceiver(): (member: Membership, fileId: string, upload: Upload) => Promise<WholeNotice> {
  const inMemory = pLimit(FILES_IN_MEMORY);
  const underWay = new Set<FileRow>();

  async function admit(member: Membership, file: FileRow, spool: FileHandle, received: number): Promise<WholeNotice> {
    try {
      if (received > byteLimitOf(file.mime)) throw fileTooLarge(file.mime);
      return await inMemory(async () => {
        const { buffer } = await spool.read(Buffer.allocUnsafe(received), 0, received, 0);
        const admitted = await member.services.pageReader.admit(buffer);
        return changeAs(member, (change) => storeFile(change, file.id, admitted));
      });
    } catch (thrown) {
      const error = asFailure(thrown);
      const fault = error instanceof Failure ? FailureCode.safeParse(error.code).data : undefined;
      if (fault) await changeAs(member, (change) => refuseFile(change, file.id, fault));
      throw error;
    }
  }

  return async (member, fileId, upload) => {
    const file = await findFile(member, fileId);
    const notice = await liveNotice(member, file.noticeId);
    const spooled = [...underWay].reduce((sum, other) => sum + (other.familyId === file.familyId ? other.bytes : 0), 0);
    if (spooled > SPOOLED_BYTES)
      throw new Failure('RATE_LIMITED', 'Too many uploads are under way. Try again shortly.', 10);
    underWay.add(file);
    let spool: FileHandle | undefined;
    try {
      spool = await openSpool(member.services.settings.dataDir);
      const received = await spoolBody(upload, file, spool);
      if (received !== file.bytes && received <= byteLimitOf(file.mime)) {
        const code = received > file.bytes ? 'FILE_TOO_LARGE' : 'INVALID_INPUT';
        throw new Failure(code, `The file has ${received} bytes, but ${file.bytes} were announced.`);
      }
      return hasArrived(file) && received === file.bytes ? notice : await admit(member, file, spool, received);
    } finally {
      underWay.delete(file);
      await spool?.close();
    }
  };
}
