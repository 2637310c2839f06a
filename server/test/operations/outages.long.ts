import { execFileSync, spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import { needs } from '../needs';
import { call, newFamily } from '../people';
import { postgresPrograms, startPostgres } from '../postgres-server';
import { buildCommand } from './command';
import { Evenings } from './evenings';
import { newServer } from './servers';

beforeAll(buildCommand);

const patiently = { timeout: 120_000 };
const moreThan = (evenings: Evenings, count = evenings.count) =>
  expect.poll(() => evenings.count, patiently).toBeGreaterThan(count + 2);

test('PostgreSQL can be restarted or crash under a running server, and open screens are told to reconnect', async (context) => {
  const postgres = await startPostgres(needs(context, postgresPrograms(), 'PostgreSQL'));
  onTestFinished(postgres.remove);
  const server = await (await newServer({ DATABASE_URL: postgres.url, OTAYORI_DATABASE_CONNECTIONS: '3' })).start();
  const watcher = await newFamily(server);
  const { ended } = await watcher.listen();
  const evenings = new Evenings(server).begin(6);

  for (const mode of ['fast', 'immediate', 'fast', 'immediate'] as const) {
    await moreThan(evenings);
    await postgres.stop(mode);
    expect((await call(server, 'GET /health')).code).toBe('UNAVAILABLE');
    await postgres.start();
    await server.healthy();
  }

  await evenings.endAndCheck();
  expect(evenings.repeated).toBeGreaterThan(0);
  await ended;
  const { heard } = await watcher.listen();
  await watcher.ok('PATCH /family', { name: 'Suzuki-ke' });
  await expect.poll(() => heard.join(), patiently).toContain('changed');
});

test('a disk that fills up refuses uploads by name, still shows what it has, and loses nothing', async (context) => {
  const disk = scratchFolder();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=400m', 'tmpfs', disk]).status === 0;
  needs(context, mounted, 'the right to mount a small tmpfs');
  onTestFinished(() => void execFileSync('umount', ['--lazy', disk]));
  const server = await (await newServer({ OTAYORI_DATA_DIR: disk })).start();
  const parent = await newFamily(server);
  const letter = Buffer.from('持ち物 水筒\n'.repeat(500));
  const { id, urls } = await parent.register([], {
    sourceType: 'text',
    files: [{ mime: 'text/plain', bytes: letter.length }],
  });
  const evenings = new Evenings(server).begin(3);

  for (let round = 0; round < 3; round++) {
    await moreThan(evenings);
    spawnSync('dd', ['if=/dev/zero', `of=${join(disk, 'filler')}`, 'bs=4k']);
    await sleep(4000);
    await expect.poll(() => parent.refusal(`PUT ${urls[0]}`, letter), patiently).toBe('DISK_FULL');
    await expect.poll(() => parent.refusal('GET /notices'), patiently).toBeUndefined();
    rmSync(join(disk, 'filler'));
  }

  await evenings.endAndCheck();
  await parent.ok(`PUT ${urls[0]}`, letter);
  expect((await parent.read(id)).status).toBe('ready');
});
