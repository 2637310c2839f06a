import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';
import { onPath } from './needs';

export interface PostgresServer {
  url: string;
  pid(): number;
  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  stop(mode: 'fast' | 'immediate'): Promise<unknown>;
  start(): Promise<unknown>;
  remove(): Promise<void>;
}

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, where it is installed. */
export function postgresPrograms(): string | undefined {
  const initdb = onPath('initdb');
  if (initdb) return dirname(initdb);
  const folders = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
  return folders.find((folder) => existsSync(join(folder, 'initdb')));
}

/** A PostgreSQL of the tests' own, in a temporary folder and on a free loopback port. */
export async function startPostgres(programs: string): Promise<PostgresServer> {
  const folder = await mkdtemp(join(tmpdir(), 'otayori-postgres-'));
  // PostgreSQL will not run as root.
  const id = (which: string): number => Number(execFileSync('id', [which, 'nobody']));
  const owner = process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', join(folder, 'data'), ...args], { cwd: folder, ...owner });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200`;
  const start = () => run('pg_ctl', '-o', options, '-l', join(folder, 'log'), 'start');
  const stop = (mode: string) => run('pg_ctl', '-m', mode, 'stop');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    pid: () => Number.parseInt(readFileSync(join(folder, 'data/postmaster.pid'), 'utf8'), 10),
    start,
    stop,
    remove: () =>
      stop('immediate')
        .finally(() => rm(folder, { recursive: true, force: true }))
        .then(() => {}),
  };
}
