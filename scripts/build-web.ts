import { exec } from 'node:child_process';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { ROOT } from './freshness';

const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf|ico)$/;

/** The app's web export, with a brotli and a gzip copy of each file that gains by it. */
export async function buildWeb(folder: string): Promise<void> {
  console.error('Building the web app. This takes a minute or so, and is needed again only after a change.');
  const draft = `${folder}.new`;
  await rm(draft, { recursive: true, force: true });
  await promisify(exec)(`npm run build:web -w app -- "${draft}"`, { cwd: ROOT, maxBuffer: 2 ** 26 });

  const paths = (await readdir(draft, { recursive: true })).filter((path) => COMPRESSIBLE.test(path));
  await Promise.all(paths.map((path) => compress(join(draft, path))));
  await rm(folder, { recursive: true, force: true });
  await rename(draft, folder);
}

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}
