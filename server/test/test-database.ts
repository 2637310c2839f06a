import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { type Database, databaseOn } from '../src/database/database';
import { pgliteEngine } from '../src/database/embedded';
import { migrations } from '../src/database/migrate';
import type { Log } from '../src/observability/log';
import { MIGRATIONS_DIR } from '../src/program-files';
import { writeDurably } from '../src/storage/durable-file';

/** A PostgreSQL on which tests may create databases. With it set, every test server runs on one of those. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

export async function createPostgresDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  if (!POSTGRES_URL) throw new Error('TEST_DATABASE_URL is not set');
  const name = `otayori_test_${randomBytes(6).toString('hex')}`;
  const asOwner = async (statement: string): Promise<void> => {
    const client = new pg.Client(POSTGRES_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await asOwner(`create database ${name} template template0 encoding 'UTF8'`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { url, drop: () => asOwner(`drop database ${name} with (force)`) };
}

export async function openMemoryDatabase(log: Log): Promise<Database> {
  return databaseOn(pgliteEngine({ template: await migratedTemplate() }, log), log);
}

/** Making a database takes seconds and loading one far less, so it is made once for each set of migrations. */
async function migratedTemplate(): Promise<Uint8Array<ArrayBuffer>> {
  const { dependencies } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url), 'utf8'));
  const inputs = JSON.stringify([migrations(), dependencies['@electric-sql/pglite'], dependencies['pg-boss']]);
  const name = createHash('sha256').update(inputs).digest('hex').slice(0, 16);
  const path = fileURLToPath(new URL(`../../node_modules/.cache/otayori/database-${name}.tar`, import.meta.url));
  if (!existsSync(path)) await writeDurably(path, await makeTemplate());
  return readFile(path);
}

async function makeTemplate(): Promise<Uint8Array> {
  const { PGlite } = await import('@electric-sql/pglite');
  const { drizzle } = await import('drizzle-orm/pglite');
  const { migrate } = await import('drizzle-orm/pglite/migrator');
  const { getConstructionPlans } = await import('pg-boss');
  const pglite = await PGlite.create({ initDbStartParams: ['--wal-segsize=1'] });
  await migrate(drizzle(pglite), { migrationsFolder: MIGRATIONS_DIR });
  await pglite.exec(getConstructionPlans('pgboss'));
  const tar = await pglite.dumpDataDir('none');
  await pglite.close();
  return new Uint8Array(await tar.arrayBuffer());
}
