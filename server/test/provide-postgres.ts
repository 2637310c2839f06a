import { postgresPrograms, startPostgres } from './postgres-server';

/** Vitest's global set-up: starts a PostgreSQL for the run, unless `TEST_DATABASE_URL` names one. */
export async function setup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_DATABASE_URL) return;
  const programs = postgresPrograms();
  if (!programs) throw new Error('These tests need PostgreSQL: install it, or set TEST_DATABASE_URL.');
  const postgres = await startPostgres(programs);
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.remove;
}
