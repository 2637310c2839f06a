import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { causesOf } from '../observability/causes';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings/settings';
import { diskStorage } from './disk-storage';
import { s3Storage } from './s3-storage';
import { isDiskFull, type Storage } from './storage';

/** Tries a write, so that a wrong bucket or folder shows at the start and not at a parent's first upload. */
export async function openStorage({ s3, dataDir }: Settings): Promise<Storage> {
  const storage = s3 ? s3Storage(s3) : diskStorage(dataDir);
  const probe = `probe-${randomUUID()}`;
  // Uploads pass through the data folder even on their way to S3.
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new OperatorError(`OTAYORI_DATA_DIR: cannot make ${dataDir} (${error.code}).`);
  });
  try {
    await storage.put(probe, Uint8Array.of(0));
    await storage.remove(probe);
  } catch (error) {
    // A full server still starts: families can read, and delete what they no longer need.
    if (isDiskFull(error)) return storage;
    const setting = s3 ? 'OTAYORI_S3_URL' : 'OTAYORI_DATA_DIR';
    throw new OperatorError(`${setting}: cannot store files there (${causesOf(error).at(-1)?.message}).`);
  }
  return storage;
}
