import { once } from 'node:events';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../test/test-database';
import type { Database } from '../database/database';
import { openLog } from '../observability/log';
import { openMetrics } from '../observability/metrics';
import { type JobRunner, openJobs } from './jobs';

const log = openLog('silent');
const soon = { timeout: 30_000 };
let database: Database;
let jobs: JobRunner;
beforeAll(async () => {
  database = await openMemoryDatabase(log);
});
afterEach(() => jobs.stop(0));
afterAll(() => database.close());

async function startWorking(queue, handler, slots = 1) {
  jobs = openJobs(database, { embedded: true, working: true }, log, openMetrics());
  jobs.work(queue, handler, { slots });
  await jobs.start();
}

test('a job of a transaction that is rolled back never runs', async () => {
  const queue = { name: 'rolled-back' };
  const ran = [];
  await startWorking(queue, async ({ n }) => ran.push(n));

  const refused = database.db.transaction((tx) => jobs.send(tx, queue, { n: 1 }).then(() => tx.rollback()));
  await expect(refused).rejects.toThrow('Rollback');
  await database.db.transaction((tx) => jobs.send(tx, queue, { n: 2 }));

  await expect.poll(() => ran, soon).toEqual([2]);
});

test('two families with a backlog take turns, each in its own order, however late the second came', async () => {
  const queue = { name: 'turns' };
  const ran = [];
  const send = (tx, group, count) =>
    Array.from({ length: count }).reduce(
      (before, _, n) => before.then(() => jobs.send(tx, queue, { name: group + n }, { group })),
      Promise.resolve(),
    );
  await startWorking(queue, async ({ name }) => {
    ran.push(name);
    if (name === 'a4') await database.db.transaction((tx) => send(tx, 'b', 3));
  });

  await database.db.transaction((tx) => send(tx, 'a', 9));

  await expect.poll(() => ran.join(' '), soon).toBe('a0 a1 a2 a3 a4 b0 a5 b1 a6 b2 a7 a8');
});

test('jobs with one key never run side by side', async () => {
  const queue = { name: 'keyed', sameKey: 'inTurn' };
  const events = [];
  const handler = async () => {
    events.push('begin');
    await database.pool.query('select pg_sleep(0.05)');
    events.push('end');
  };
  await startWorking(queue, handler, 4);

  await database.db.transaction(async (tx) => {
    for (let n = 0; n < 3; n++) await jobs.send(tx, queue, {}, { key: 'notice' });
  });

  await expect.poll(() => events.join(' '), soon).toBe('begin end begin end begin end');
});

test('a job that a stop cuts short runs again after the next start', async () => {
  const queue = { name: 'cut-short' };
  let begun = 0;
  await startWorking(queue, async (_, { signal }) => {
    begun += 1;
    await once(signal, 'abort');
    signal.throwIfAborted();
  });
  await jobs.send(database.db, queue, {});
  await expect.poll(() => begun, soon).toBe(1);

  await jobs.stop(0);
  await startWorking(queue, async () => begun++);

  await expect.poll(() => begun, soon).toBe(2);
});
