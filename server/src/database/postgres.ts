import pg from 'pg';
import type { Log } from '../observability/log';
import { OperatorError } from '../operator-error';
import type { Engine } from './database';
import { openPool } from './pool';

export async function openPostgres(url: string, connections: number, log: Log): Promise<Engine> {
  const config = {
    connectionString: url,
    application_name: 'otayori',
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
  };
  const pool = openPool({ ...config, max: connections }, log);
  const { rows } = await pool.query('show server_encoding').catch(async (error: NodeJS.ErrnoException) => {
    await pool.end();
    throw new OperatorError(`DATABASE_URL: cannot connect to PostgreSQL (${error.message || error.code}).`);
  });
  if (rows[0].server_encoding !== 'UTF8') {
    await pool.end();
    throw new OperatorError(`DATABASE_URL: the database's encoding is ${rows[0].server_encoding}; it must be UTF8.`);
  }

  let listener: pg.Client | undefined;
  return {
    pool,
    async listen(start) {
      await listener?.end();
      listener = new pg.Client({ ...config, keepAliveInitialDelayMillis: 10_000 });
      listener.on('error', (err) => log.warn({ err }, 'lost the connection for signals'));
      await listener.connect();
      await start(listener);
    },
    async close() {
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}
