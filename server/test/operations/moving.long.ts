import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import { buildCommand, otayori, residentMb } from './command';
import { Evenings } from './evenings';
import { newBucket, newDatabase, newServer } from './servers';

beforeAll(buildCommand);

test('an archive taken from a busy family server moves it to PostgreSQL and S3, and another moves it back', async (context) => {
  const folder = scratchFolder();
  const home = await (await newServer()).start();
  const current = { url: home.url };
  const settled = new Evenings(current, 3).begin(3);
  await expect.poll(() => settled.count, { timeout: 120_000 }).toBeGreaterThan(5);
  await settled.endAndCheck();
  const meanwhile = new Evenings(home).begin(3);
  await otayori(['backup', join(folder, 'home.tar')], home.settings);
  await meanwhile.endAndCheck();

  const hosted = await newServer({ DATABASE_URL: await newDatabase(), ...(await newBucket(context)) });
  await otayori(['restore', join(folder, 'home.tar')], hosted.settings);
  current.url = (await hosted.start()).url;
  await settled.endAndCheck();
  await expect(otayori(['restore', '--replace', join(folder, 'home.tar')], hosted.settings)).rejects.toThrow(
    'Stop it first',
  );

  await otayori(['backup', join(folder, 'hosted.tar')], hosted.settings);
  const back = await newServer();
  await otayori(['restore', join(folder, 'hosted.tar')], back.settings);
  current.url = (await back.start()).url;
  await settled.endAndCheck();
});

test('after its first start and an evening of work, a family server rests within 500 MB', async ({ annotate }) => {
  const server = await (await newServer()).start();
  const evenings = new Evenings(server, 5).begin(3);
  await expect.poll(() => evenings.count, { timeout: 300_000 }).toBeGreaterThan(20);
  await evenings.endAndCheck();

  await expect.poll(() => residentMb(server.pid), { timeout: 60_000, interval: 1000 }).toBeLessThanOrEqual(500);
  await annotate(`${residentMb(server.pid)} MB`);
});
