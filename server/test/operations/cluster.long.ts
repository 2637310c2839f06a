import { get } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { drawSampleNotice } from '@otayori/reader/typeset/sample-notice';
import pg from 'pg';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import { call, newCredential, newFamily, Person } from '../people';
import { buildCommand, residentMb } from './command';
import { Evenings } from './evenings';
import { newBucket, newDatabase, newServer } from './servers';

beforeAll(buildCommand);

const patiently = { timeout: 120_000 };

/** All start at once, on a database that has no tables yet. */
async function startAll(roles, settings) {
  const shared = { DATABASE_URL: await newDatabase(), ...settings };
  const servers = [];
  for (const OTAYORI_ROLE of roles) servers.push(await newServer({ ...shared, OTAYORI_ROLE }));
  return Promise.all(servers.map((server) => server.start()));
}

test('two API and two worker processes share jobs and signals, and lose nothing when one of each dies', async (context) => {
  const [api, otherApi, worker, otherWorker] = await startAll(
    ['api', 'api', 'worker', 'worker'],
    await newBucket(context),
  );
  const mother = await newFamily(api);
  const { heard } = await Object.assign(new Person(otherApi), { token: mother.token }).listen();
  heard.length = 0;
  await mother.ok('PATCH /family', { name: 'Suzuki-ke' });
  await expect.poll(() => heard.join(), patiently).toContain('changed');

  let [turn, alive] = [0, [api, otherApi]];
  const balancer = {
    get url() {
      return alive[turn++ % alive.length].url;
    },
  };
  const evenings = new Evenings(balancer, 4).begin(6);
  for (const each of [worker, otherWorker]) {
    await expect.poll(() => each.metric('page_reading_seconds_count{outcome="read"}'), patiently).toBeGreaterThan(3);
  }
  expect(await api.metric('page_reading_seconds_count{outcome="read"}')).toBe(0);
  await Promise.all([api.end(), worker.end()]);
  alive = [otherApi];

  await evenings.endAndCheck();
});

test('an API process names the engine of the workers, not its own', async () => {
  const [api] = await startAll(['api'], { OTAYORI_OCR: 'ppocr' });

  await (await newServer({ ...api.settings, OTAYORI_ROLE: 'worker', OTAYORI_OCR: 'tesseract' })).start();

  await expect.poll(async () => (await call(api, 'GET /health')).body.engine, patiently).toBe('tesseract');
});

test('two API processes count one rate limit', async () => {
  const servers = await startAll(['api', 'api'], { OTAYORI_RATE_LIMITS: 'on' });
  const signIn = async (server) => (await call(server, 'POST /auth/signin', { sub: newCredential() })).code;

  while ((await signIn(servers[0])) !== 'RATE_LIMITED');

  expect(await signIn(servers[1])).toBe('RATE_LIMITED');
});

test("a dead worker's page is begun again within 30 seconds", async ({ annotate }) => {
  const [api, worker] = await startAll(['api', 'worker'], { OTAYORI_DATA_DIR: scratchFolder() });
  const database = new pg.Pool({ connectionString: api.settings.DATABASE_URL });
  onTestFinished(() => database.end());
  const begun = async () =>
    (await database.query(`select retry_count from pgboss.job where name = 'read-page' and state = 'active'`)).rows[0]
      ?.retry_count;
  const parent = await newFamily(api);
  const photo = await drawSampleNotice({ language: 'ja', today: '2026-05-11' });
  const { id, urls } = await parent.register([photo]);
  await parent.ok(`PUT ${urls[0]}`, photo);
  await expect.poll(begun, patiently).toBe(0);

  await worker.end();
  const died = Date.now();
  await worker.start();

  await expect.poll(begun, { timeout: 30_000 }).toBe(1);
  await annotate(`begun again ${Date.now() - died} ms after the kill`);
  expect((await parent.read(id)).status).toBe('ready');
});

test('one API process holds 2,000 live connections with their polls, and every one hears of a change', async ({
  annotate,
}) => {
  const [api] = await startAll(['api'], {});
  const families = [];
  while (families.length < 1000)
    families.push(...(await Promise.all(Array.from({ length: 20 }, () => newFamily(api)))));
  const faults = [];
  const screens = [];
  for (const parent of families.flatMap((parent) => [parent, parent])) {
    const screen = { parent, cursor: (await parent.pull()).cursor, changes: 0 };
    const channel = await new Promise((resolve) =>
      get(`${api.url}/api/live`, { agent: false, headers: { authorization: `Bearer ${parent.token}` } }, resolve),
    );
    channel.on('data', (text) => (screen.changes += Number(text.includes('changed'))));
    channel.on('error', () => faults.push('a channel broke')).on('end', () => faults.push('a channel ended'));
    screens.push(screen);
  }

  const times = [];
  const poll = async (screen, index) => {
    await sleep(index * 7.5);
    for (let round = 0; round < 3; round++) {
      const began = performance.now();
      const { status } = await screen.parent.call(`GET /notices?since=${screen.cursor}`);
      times.push(performance.now() - began);
      if (status !== 200) faults.push(`a poll got ${status}`);
      if (round < 2) await sleep(15_000);
    }
  };
  await Promise.all(screens.map(poll));
  for (const screen of screens) screen.changes = 0;
  for (const parent of families) await parent.ok('PATCH /family', { name: 'Suzuki-ke' });

  await expect.poll(() => screens.filter(({ changes }) => changes === 0).length, patiently).toBe(0);
  expect(faults).toEqual([]);
  expect(await api.metric('live_connections')).toBe(2000);
  const [median, p95] = [0.5, 0.95].map((share) => times.sort((a, b) => a - b)[times.length * share].toFixed(1));
  await annotate(`polls: median ${median} ms, 95% ${p95} ms; ${residentMb(api.pid)} MB`);
});
