import { readdir } from 'node:fs/promises';
import pg from 'pg';
import { beforeAll, expect, test } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import { buildCommand } from './command';
import { newDatabase, newServer } from './servers';

beforeAll(buildCommand);

const withinTwoMinutes = { timeout: 120_000, interval: 1000 };

test('a server that was off in the night backs itself up when it next runs', async () => {
  const [DATABASE_URL, OTAYORI_BACKUP_DIR] = [await newDatabase(), scratchFolder()];
  const server = await (await newServer({ DATABASE_URL, OTAYORI_BACKUP_DIR })).start();
  await server.end('SIGTERM');
  const database = new pg.Pool({ connectionString: DATABASE_URL });
  await database.query(`
    update pgboss.version set cron_on = now() - interval '25 hours';
    update pgboss.schedule set created_on = now() - interval '2 days', sent_on = now() - interval '25 hours'`);
  await database.end();

  await server.start();

  await expect.poll(() => readdir(OTAYORI_BACKUP_DIR), withinTwoMinutes).toEqual([expect.stringMatching(/\.tar$/)]);
});

test('a family server looks for due reminders by itself', async () => {
  const server = await (await newServer()).start();

  await expect
    .poll(() => server.metric('jobs_total{queue="remind",outcome="done"}'), withinTwoMinutes)
    .toBeGreaterThan(0);
});
