import { causesOf } from '../observability/causes';

export interface StoredFile {
  key: string;
  bytes: number;
  /** By the store's own clock, in milliseconds since 1970. */
  modifiedAt: number;
}

/** Files by key. A key is a path of plain names (see keys.ts), and a prefix ends with a slash. */
export interface Storage {
  /** The file is there whole and for good when this resolves, and never in part. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array<ArrayBuffer> | null>;
  stream(key: string): Promise<{ bytes: number; body: ReadableStream<Uint8Array> } | null>;
  /** Removing what is not there is no error. */
  remove(key: string): Promise<void>;
  removeUnder(prefix: string): Promise<void>;
  list(prefix: string): AsyncIterable<StoredFile>;
}

export class DiskFull extends Error {
  override readonly name = 'DiskFull';
  readonly code = 'ENOSPC';
}

/** Also where it was the database that ran out of room (SQLSTATE 53100). */
export function isDiskFull(error: unknown): boolean {
  return causesOf(error).some(({ code }) => code === 'ENOSPC' || code === 'EDQUOT' || code === '53100');
}

const SAFE_PATH = /^(\w[\w.-]*\/)*(\w[\w.-]*)?$/;

/** No key can climb out of the store, whoever made it. */
export function checkedKey(key: string): string {
  if (key === '' || !SAFE_PATH.test(key)) throw new Error('Not a storage key');
  return key;
}

/** For work on many files. One at a time would mostly wait for the disk's flush or the store's answer. */
export const FILES_AT_ONCE = 16;
