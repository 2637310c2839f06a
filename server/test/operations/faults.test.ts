import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { drawSampleNotice } from '@otayori/reader/typeset/sample-notice';
import { beforeAll, expect, test } from 'vitest';
import { newFamily } from '../people';
import { buildCommand } from './command';
import { surviveKills } from './kills';
import { newServer } from './servers';

beforeAll(buildCommand);

const LETTER = Buffer.from('遠足のお知らせ\n日時 5月22日 9時\n持ち物 水筒\n');
const asText = { sourceType: 'text', files: [{ mime: 'text/plain', bytes: LETTER.length }] };

/** Resolves once the server has the request's head and the first half of its body. */
async function beginUpload(url) {
  const upload = request(url, { method: 'PUT', headers: { 'content-length': LETTER.length, expect: '100-continue' } });
  upload.on('error', () => {});
  await once(upload, 'continue');
  await new Promise((resolve) => upload.write(LETTER.subarray(0, 30), resolve));
  return upload;
}

test('five kills lose no acknowledged write or file, leave no notice stuck, and charge none twice', async () => {
  expect(await surviveKills(await newServer(), 5, 20_260_511)).toBeGreaterThanOrEqual(3);
}, 600_000);

test('a running server outlasts a cut upload and a killed reader, and drains on SIGTERM', async () => {
  const server = await (await newServer({ OTAYORI_ADS: 'off' })).start();
  const parent = await newFamily(server);

  const cut = await parent.register([LETTER], asText);
  (await beginUpload(server.url + cut.urls[0])).destroy();
  expect(await parent.read(cut.id)).toMatchObject({ status: 'uploading', files: [{ state: 'missing' }] });
  await parent.ok(`PUT ${cut.urls[0]}`, LETTER);
  expect((await parent.read(cut.id)).status).toBe('ready');

  const photo = await drawSampleNotice({ language: 'ja', today: '2026-05-11' });
  const photographed = await parent.register([photo]);
  await parent.ok(`PUT ${photographed.urls[0]}`, photo);
  await parent.ok('GET /me');
  const readers = execFileSync('pgrep', ['-P', String(server.pid)], { encoding: 'utf8' }).match(/\d+/g);
  for (const pid of readers) process.kill(Number(pid), 'SIGKILL');
  expect(await parent.read(photographed.id)).toMatchObject({
    status: 'ready',
    fullText: expect.stringContaining('持ち物'),
  });

  const { ended } = await parent.listen();
  const late = await parent.register([LETTER], asText);
  const upload = await beginUpload(server.url + late.urls[0]);
  const exit = server.end('SIGTERM');
  await ended;
  const [answer] = await once(upload.end(LETTER.subarray(30)), 'response');
  answer.resume();
  expect([answer.statusCode, await exit]).toEqual([200, 0]);

  await server.start();
  expect((await parent.read(late.id)).status).toBe('ready');
  expect(await readdir(join(server.settings.OTAYORI_DATA_DIR))).not.toContainEqual(expect.stringMatching(/^upload/));
  expect(server.output).not.toContain('"level":"error"');
}, 180_000);
