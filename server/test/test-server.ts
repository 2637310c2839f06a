import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../src/database/database';
import { openLog } from '../src/observability/log';
import { type Parts, startServer } from '../src/server';
import type { Services } from '../src/services';
import { type Environment, readSettings } from '../src/settings/settings';
import { standInNoticeReader, standInPageReader } from './stand-in-reader';
import { createPostgresDatabase, openMemoryDatabase, POSTGRES_URL } from './test-database';

export interface TestServerOptions extends Partial<Pick<Parts, 'pageReader' | 'noticeReader' | 'push' | 'storage'>> {
  /** Settings, as an operator would give them. */
  env?: Environment;
  /** The instant from which the clock runs. */
  now?: string;
  /** Real OCR and extraction, as `OTAYORI_MODELS` and `OTAYORI_OCR` choose them. Otherwise see stand-in-reader.ts. */
  realReader?: boolean;
}

export interface TestServer {
  url: string;
  services: Services;
  /** Every line logged so far. Errors are printed too. */
  logs: string[];
  moveClock(ms: number): void;
  setClock(instant: string): void;
  /** Runs the scheduled tasks now: those named (see background.ts), or reminders and the purge. No cron runs by itself. */
  runSchedules(...names: string[]): Promise<void>;
  /** Resolves when no job is waiting or under way. */
  settled(): Promise<void>;
  stop(graceMs?: number): Promise<void>;
}

/** The whole server on a free port, with a database in memory or, given `TEST_DATABASE_URL`, a new one there. */
export async function startTestServer({ env, now, realReader, ...parts }: TestServerOptions = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'otayori-test-'));
  const postgres = POSTGRES_URL && !env?.DATABASE_URL ? await createPostgresDatabase() : undefined;
  const settings = readSettings({ PORT: '0', OTAYORI_DATA_DIR: dataDir, DATABASE_URL: postgres?.url, ...env });
  const logs: string[] = [];
  const log = openLog('debug', {
    write(line) {
      logs.push(line);
      if (line.startsWith('{"level":"error"') && settings.logLevel !== 'silent') process.stderr.write(line);
    },
  });
  let ahead = now ? Date.parse(now) - Date.now() : 0;
  const clock = { now: () => Date.now() + ahead };

  const [reader, database] = await Promise.all([
    realReader ? openRealReader(env) : { pageReader: standInPageReader(), noticeReader: standInNoticeReader },
    settings.databaseUrl || env?.OTAYORI_DATA_DIR ? openDatabase(settings, log) : openMemoryDatabase(log),
  ]);
  const { services, port, stop } = await startServer({ settings, log, clock, database, ...reader, ...parts });
  await database.pool.query('delete from pgboss.schedule');

  return {
    url: `http://127.0.0.1:${port}`,
    services,
    logs,
    moveClock(ms) {
      ahead += ms;
    },
    setClock(instant) {
      ahead = Date.parse(instant) - Date.now();
    },
    async runSchedules(...names) {
      for (const name of names.length > 0 ? names : ['remind', 'purge']) {
        const task = services.jobs.schedules.get(name);
        if (!task) throw new Error(`There is no schedule "${name}"`);
        await task(services.stopping);
      }
    },
    async settled() {
      const pending = `select from pgboss.job where state <= 'active' and name not like '\\_\\_%' limit 1`;
      while ((await database.pool.query(pending)).rowCount) await sleep(10);
    },
    async stop(graceMs = 0) {
      await stop(graceMs);
      await Promise.all([reader.pageReader.close(), database.close()]);
      await Promise.all([postgres?.drop(), rm(dataDir, { recursive: true, force: true, maxRetries: 3 })]);
    },
  };
}

async function openRealReader(env?: Environment): Promise<Pick<Parts, 'pageReader' | 'noticeReader'>> {
  const { openPageReader } = await import('@otayori/reader/open-reader');
  const { readerOptionsFrom } = await import('@otayori/reader/reader-options');
  const options = readerOptionsFrom({ ...process.env, ...env });
  const pageReader = await openPageReader({ ...options, cores: options.cores ?? 1, lazy: true });
  return { pageReader, noticeReader: pageReader.noticeReader };
}
