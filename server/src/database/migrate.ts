import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import type { Pool, PoolClient } from 'pg';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../program-files';

const FOLDER = { migrationsFolder: MIGRATIONS_DIR };

/** A migration's version is the time at which it was written. */
export function migrations(): { version: number; statements: string[] }[] {
  return readMigrationFiles(FOLDER).map(({ folderMillis, sql }) => ({ version: folderMillis, statements: sql }));
}

export const schemaVersion = (): number => migrations().at(-1)?.version ?? 0;

/** Processes that start together would fail on each other's half-made tables: neither Drizzle nor pg-boss prevents it. */
export async function oneAtATime(pool: Pool, setUp: (client: PoolClient) => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('otayori migrations'))`);
    await setUp(client);
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
}

export function migrate(pool: Pool): Promise<void> {
  return oneAtATime(pool, async (client) => {
    await applyMigrations(drizzle(client), FOLDER);
    const { rows } = await client.query('select max(created_at) as version from drizzle.__drizzle_migrations');
    if (Number(rows[0].version) > schemaVersion()) {
      throw new OperatorError('The database was written by a newer Otayori. Update this one, or restore a backup.');
    }
  });
}
