// Builds the folder that the server serves at `/`: node scripts/build-web.mjs [FOLDER]
import { createHash } from 'node:crypto';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, relative, resolve, sep } from 'node:path';
import { build } from 'esbuild';
import sharp from 'sharp';
import { APP, expo } from './expo.mjs';

async function drawIcons(folder) {
  const draw = (asset, size) =>
    sharp(join(APP, 'assets', asset))
      .resize(size, size)
      .png({ palette: true });
  await mkdir(folder);
  for (const size of [180, 192, 512]) await draw('icon.png', size).toFile(join(folder, `${size}.png`));
  await draw('icon.png', 512).toFile(join(folder, 'maskable.png'));
  await draw('notification-icon.png', 96).toFile(join(folder, 'badge.png'));
}

/** See src/platform/shared-code.web.ts. */
async function leaveSharedCodeForLater(page) {
  const script = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
  const html = await readFile(page, 'utf8');
  const [, path] = html.match(script) ?? [];
  if (!path) throw new Error('Expo no longer names its common chunk as this script expects');
  const address = `<meta name="shared-code" content="${path}" />`;
  await writeFile(page, html.replace(script, '').replace('</head>', `${address}</head>`));
}

/** The worker's bytes change with any file's, which is how a browser learns of an update. */
async function buildServiceWorker(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const path of paths.sort()) hash.update(await readFile(path));
  const files = paths.map((path) => `/${relative(folder, path).replaceAll(sep, '/')}`);
  await build({
    entryPoints: [join(APP, 'service-worker/sw.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ version: hash.digest('hex').slice(0, 16), files }) },
  });
}

const target = resolve(process.argv[2] ?? join(APP, 'dist'));
// Built aside, so that a build that fails leaves the last good one in place.
await mkdir(join(APP, '.expo'), { recursive: true });
const staging = await mkdtemp(join(APP, '.expo', 'web-'));
try {
  expo(['export', '--platform', 'web', '--output-dir', staging]);
  await rm(join(staging, 'metadata.json'), { force: true });
  await leaveSharedCodeForLater(join(staging, 'index.html'));
  await drawIcons(join(staging, 'icons'));
  await buildServiceWorker(staging);
  for (const name of await readdir(staging)) await rm(join(target, name), { recursive: true, force: true });
  await cp(staging, target, { recursive: true });
} finally {
  await rm(staging, { recursive: true, force: true });
}
