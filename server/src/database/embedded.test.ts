import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import { needs, onPath } from '../../test/needs';
import { openLog } from '../observability/log';
import { databaseOn } from './database';
import { openEmbedded, pgliteEngine } from './embedded';
import { isDatabaseDown } from './outage';
import { vacuum } from './vacuum';

const log = openLog('silent');
let made: string;

beforeAll(async () => {
  made = await mkdtemp(join(tmpdir(), 'otayori-test-'));
  // As a first start that was killed leaves it.
  await mkdir(join(made, 'database.new'));
  await writeFile(join(made, 'database.new', 'PG_VERSION'), '19\n');
  const engine = await openEmbedded(made, log);
  await engine.pool.query('create table notes (id int primary key, body text)');
  await engine.close();
}, 300_000);
afterAll(() => rm(made, { recursive: true }));

async function dataFolder() {
  const folder = scratchFolder();
  await cp(made, folder, { recursive: true });
  return folder;
}

/** Arguments for a Node process that opens the folder and runs `script` with its `pool`. */
const processOn = (folder, script) => [
  '--import=tsx',
  '--input-type=module',
  '--eval',
  `import { openEmbedded } from '${new URL('./embedded.ts', import.meta.url)}';
   const { pool } = await openEmbedded(${JSON.stringify(folder)}, console);
   ${script}`,
];

test('every commit is synced to the disk', async (context) => {
  const strace = needs(context, onPath('strace'), 'strace');
  const folder = await dataFolder();
  const trace = join(folder, 'trace');
  const commits = `for (let id = 0; id < 50; id++) await pool.query('insert into notes values ($1)', [id]); process.exit();`;
  const options = ['-f', '-y', '--seccomp-bpf', '-e', 'trace=fsync,fdatasync', '-o', trace];

  const [status] = await once(spawn(strace, [...options, process.execPath, ...processOn(folder, commits)]), 'exit');

  expect(status).toBe(0);
  expect((await readFile(trace, 'utf8')).match(/sync\(\d+<.*pg_wal\//g)?.length).toBeGreaterThanOrEqual(50);
});

test('a second process is kept out of the folder until the first dies, and then finds its commits', async () => {
  const folder = await dataFolder();
  const first = spawn(
    process.execPath,
    processOn(folder, `await pool.query('insert into notes values (1)'); console.log('committed');`),
  );
  onTestFinished(() => void first.kill('SIGKILL'));
  await once(first.stdout, 'data');

  await expect(openEmbedded(folder, log)).rejects.toThrow(`Another Otayori is using ${folder}`);
  first.kill('SIGKILL');
  await once(first, 'exit');

  const second = await openEmbedded(folder, log);
  expect((await second.pool.query('select id from notes')).rows).toEqual([{ id: 1 }]);
  await second.close();
});

test('a runaway query holds up no timer and is cut off, and rows and signals outlive it', async () => {
  const folder = join(await dataFolder(), 'database');
  const options = { folder, statementMs: 60_000 };
  const { db, pool, signals, close } = await databaseOn(pgliteEngine(options, log), log);
  onTestFinished(close);
  const heard = [];
  signals.listen('family', (data) => heard.push(data));
  await pool.query('insert into notes values (1)');
  await expect(pool.query('begin; insert into notes values (2); select 1 / 0')).rejects.toThrow('division by zero');
  expect(heard).toEqual([]);

  let ticks = 0;
  const timer = setInterval(() => ticks++, 1);
  options.statementMs = 300;
  const failure = await pool.query('do $$ begin loop end loop; end $$').catch((error) => {
    options.statementMs = 60_000;
    return error;
  });
  clearInterval(timer);

  expect(ticks).toBeGreaterThan(1);
  expect(isDatabaseDown(failure)).toBe(true);
  expect((await pool.query('select id from notes')).rows).toEqual([{ id: 1 }]);
  await expect.poll(() => heard, { timeout: 30_000 }).toEqual([undefined]);
  await signals.send(db, 'family', 'changed');
  await expect.poll(() => heard).toEqual([undefined, 'changed']);
});

test('a table that is rewritten again and again stops growing when it is vacuumed', async () => {
  const { pool, close } = await openEmbedded(await dataFolder(), log);
  onTestFinished(close);
  const size = async () => Number((await pool.query(`select pg_relation_size('notes') as bytes`)).rows[0].bytes);
  await pool.query(`insert into notes select n, repeat('x', 500) from generate_series(1, 500) n`);
  const first = await size();

  for (let round = 0; round < 6; round++) {
    await pool.query('update notes set id = id + 1000');
    await vacuum(pool);
  }

  expect(await size()).toBeLessThan(first * 2.5);
});

test('a folder from another version of PostgreSQL is refused with the way forward', async () => {
  const folder = await dataFolder();
  await writeFile(join(folder, 'database', 'PG_VERSION'), '17\n');

  await expect(openEmbedded(folder, log)).rejects.toThrow(/written by PostgreSQL 17.*otayori backup.*otayori restore/);
});

test('a damaged folder is refused with the way forward', async () => {
  const folder = await dataFolder();
  await rm(join(folder, 'database', 'pg_wal'), { recursive: true });

  await expect(openEmbedded(folder, log)).rejects.toThrow(/restore a backup.*pg_wal/s);
});
