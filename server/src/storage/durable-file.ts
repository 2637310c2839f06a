import { randomBytes } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Whoever looks, even after a power cut, finds the old file or the whole new one. */
export async function writeDurably(path: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void> {
  const folder = dirname(path);
  const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 });
  const draft = `${path}.${randomBytes(6).toString('hex')}.part`;
  try {
    const file = await open(draft, 'wx', 0o600);
    await writeFile(file, content)
      .then(() => file.sync())
      .finally(() => file.close());
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  // A name lasts only once its folder is synced, and that holds for the names of new folders too.
  const changed = [folder];
  for (let made = folder; firstMade && made.length >= firstMade.length; made = dirname(made)) {
    changed.push(dirname(made));
  }
  await Promise.all(changed.map(syncPath));
}

export async function syncPath(path: string): Promise<void> {
  // Windows syncs only what is open for writing, which a folder cannot be.
  if (process.platform === 'win32') return;
  const file = await open(path, 'r');
  await file.sync().finally(() => file.close());
}
