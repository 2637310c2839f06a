import pg from 'pg';
import type { Log } from '../observability/log';

/** node-postgres closes a connection after any failed query, which would restart the embedded database. */
class ThriftyPool extends pg.Pool {
  override query = (async (query: string | pg.QueryConfig, values?: unknown[]) => {
    const client = await this.connect();
    try {
      return await client.query(query, values);
    } catch (error) {
      // The text may have opened a transaction, as pg-boss's does.
      await client.query('rollback').catch(() => {});
      throw error;
    } finally {
      client.release();
    }
  }) as pg.Pool['query'];
}

/** A pool that outlives its connections: one that breaks is dropped, and the next query opens another. */
export function openPool(config: pg.PoolConfig, log: Log): pg.Pool {
  const pool = new ThriftyPool(config);
  const borrowed = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => borrowed.add(client));
  pool.on('release', (_, client) => borrowed.delete(client));
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', (client) => {
    // Drizzle never gives back a connection whose BEGIN failed, and after a restart those would fill the pool.
    client.on('error', (error) => {
      setImmediate(() => {
        if (borrowed.has(client)) client.release(error);
        client.release = () => {};
      });
    });
  });
  return pool;
}
