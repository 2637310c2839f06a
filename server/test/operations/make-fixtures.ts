import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { freePort } from '../free-port';
import { newFamily } from '../people';
import { buildCommand, otayori, ROOT, ServerProcess } from './command';

// `npm run fixtures -- NAME` stores a data folder and an archive as this version writes them, in server/fixtures/stored.
// Add one for a release that changes either. Those of earlier releases stay, since every later version must open them.

const [name] = process.argv.slice(2);
const target = join(ROOT, 'server/fixtures/stored', name ?? '');
if (!name || existsSync(target)) throw new Error('Give a name that is not in server/fixtures/stored yet.');

await buildCommand();
const dataDir = await mkdtemp(join(tmpdir(), 'otayori-fixture-'));
const server = await new ServerProcess({ PORT: String(await freePort()), OTAYORI_DATA_DIR: dataDir }).start();
try {
  const parent = await newFamily(server, { name: '架空の家族', displayName: 'おかあさん', timeZone: 'Asia/Tokyo' });
  const original =
    '遠足のお知らせ（架空の見本）\n日時 5月22日(金) 9時\n持ち物 水筒、上履き\n参加票は5月15日(金)までに提出してください。\n';
  const bytes = Buffer.from(original);
  const files = [{ mime: 'text/plain', bytes: bytes.length }];
  const { id, items } = await parent.addNotice(bytes, { sourceType: 'text', capturedOn: '2026-05-11', files });
  const tag = await parent.ok('POST /tags', { id: randomUUID(), name: '学校', color: '#2a6f5b' });
  await parent.ok(`PATCH /notices/${id}`, { tags: { [tag.id]: true } });
  await parent.ok(`PATCH /items/${items[0]?.id}`, { done: true });
  await parent.ok(`POST /notices/${id}/confirm`);
  const feed = new URL((await parent.ok('POST /calendar-feeds', {})).url, server.url).pathname;
  const { cursor: _, ...rows } = await parent.pull();

  await mkdir(target, { recursive: true });
  const about = 'An invented family and notice. The credential opens nothing but these fixtures.';
  await writeFile(
    join(target, 'expected.json'),
    `${JSON.stringify({ about, sub: parent.sub, feed, original, rows }, null, 2)}\n`,
  );
  await otayori(['backup', join(target, 'archive.tar')], server.settings);
} finally {
  await server.end('SIGTERM');
}
const folder = execFileSync('tar', ['-c', '-C', dataDir, 'database', 'families'], { maxBuffer: 2 ** 28 });
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
await writeFile(join(target, 'data-folder.tar.br'), brotliCompressSync(folder, { params }));
await rm(dataDir, { recursive: true });
