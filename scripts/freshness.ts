import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { waitForLock } from 'fs-native-extensions';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
const STAMPS = join(ROOT, 'server/dist');
const TEST = /\.(test|jest|long)\.tsx?$/;

function filesIn(path: string): string[] {
  const found = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!found?.isDirectory()) return found && !TEST.test(path) ? [path] : [];
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => filesIn(`${path}/${name}`));
}

/** Builds when the inputs' content differs from the last build's. Servers that start together build once. */
export async function unlessFresh(
  name: string,
  inputs: string[],
  output: string,
  build: () => Promise<void>,
): Promise<void> {
  await mkdir(STAMPS, { recursive: true });
  const stamp = await open(join(STAMPS, `${name}.stamp`), 'a+');
  try {
    await waitForLock(stamp.fd);
    const hash = createHash('sha256');
    for (const path of inputs.flatMap(filesIn)) hash.update(path).update(readFileSync(join(ROOT, path)));
    const wanted = hash.digest('hex');
    if (existsSync(output) && (await stamp.readFile('utf8')) === wanted) return;
    await stamp.truncate();
    await build();
    await stamp.write(wanted);
  } finally {
    await stamp.close();
  }
}
