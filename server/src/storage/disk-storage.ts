import { open, readdir, readFile, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { writeDurably } from './durable-file';
import { checkedKey, DiskFull, isDiskFull, type Storage, type StoredFile } from './storage';

/** Files leave this much of the disk to the database, so that a full server can still be read and tidied. */
const RESERVE_BYTES = 128 * 2 ** 20;
/** Each chunk costs a trip through several streams, which for Node's 64 kB outweighs the reading. */
const CHUNK_BYTES = 2 ** 20;

export function diskStorage(root: string): Storage {
  const pathOf = (key: string): string => join(root, checkedKey(key));

  async function* list(prefix: string): AsyncIterable<StoredFile> {
    const entries = (await readdir(pathOf(prefix), { withFileTypes: true }).catch(unlessMissing)) ?? [];
    const files = entries.filter((entry) => entry.isFile()).map(({ name }) => prefix + name);
    const found = await Promise.all(files.map((key) => stat(join(root, key)).catch(unlessMissing)));
    for (const [index, key] of files.entries()) {
      const file = found[index];
      if (file) yield { key, bytes: file.size, modifiedAt: file.mtimeMs };
    }
    for (const entry of entries) {
      if (entry.isDirectory() && /^\w[\w.-]*$/.test(entry.name)) yield* list(`${prefix}${entry.name}/`);
    }
  }

  return {
    async put(key, bytes) {
      const { bavail, bsize, blocks } = await statfs(root);
      // Some network file systems give no size at all.
      if (blocks > 0 && bavail * bsize - bytes.length < RESERVE_BYTES) throw new DiskFull('The disk is nearly full');
      await writeDurably(pathOf(key), bytes).catch((cause) => {
        throw isDiskFull(cause) ? new DiskFull('The disk is full', { cause }) : cause;
      });
    },
    get: async (key) => readFile(pathOf(key)).catch(unlessMissing),
    async stream(key) {
      const file = await open(pathOf(key)).catch(unlessMissing);
      if (!file) return null;
      const { size } = await file.stat();
      const chunks = file.createReadStream({ highWaterMark: Math.min(size + 1, CHUNK_BYTES) });
      return { bytes: size, body: Readable.toWeb(chunks) as ReadableStream<Uint8Array> };
    },
    remove: async (key) => rm(pathOf(key), { force: true }),
    removeUnder: async (prefix) => rm(pathOf(prefix), { recursive: true, force: true, maxRetries: 3 }),
    list,
  };
}

export function unlessMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}
