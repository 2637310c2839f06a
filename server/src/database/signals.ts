import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import type { Log } from '../observability/log';
import type { Engine, Tx } from './database';

/** Short messages between all the processes of one database. */
export interface Signals {
  /** Goes out when `tx` commits. PostgreSQL takes at most 8,000 bytes of topic and JSON. */
  send(tx: Tx, topic: string, data?: unknown): Promise<void>;
  /** The listener gets `undefined` after the connection was lost, when it may have missed something. */
  listen<Data = unknown>(topic: string, listener: (data: Data | undefined) => void): () => void;
}

const CHANNEL = 'otayori';
const RECONNECT_MS = 500;

export async function openSignals(engine: Engine, log: Log): Promise<Signals & { close(): void }> {
  const topics = new EventEmitter().setMaxListeners(0);
  let closed = false;

  const tell = (topic: string | symbol, data?: unknown): void => {
    try {
      topics.emit(topic, data);
    } catch (err) {
      log.error({ err }, 'a listener failed');
    }
  };
  const connect = (): Promise<void> =>
    engine.listen(async (client) => {
      await client.query(`listen ${CHANNEL}`);
      client.on('notification', ({ payload }) => tell(...(JSON.parse(payload ?? '') as [string, unknown])));
      client.once('end', reconnectSoon);
    });
  const reconnect = async (): Promise<void> => {
    if (closed) return;
    await connect();
    for (const topic of topics.eventNames()) tell(topic);
  };
  const reconnectSoon = (): void => void setTimeout(() => reconnect().catch(reconnectSoon), RECONNECT_MS).unref();

  await connect();
  return {
    async send(tx, topic, data = null) {
      await tx.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify([topic, data])})`);
    },
    listen(topic, listener) {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },
    close() {
      closed = true;
    },
  };
}

/** Every process keeps one connection for signals, so those count the processes. */
export async function isInUseElsewhere(pool: Pool): Promise<boolean> {
  const listening = 'select from pg_stat_activity where datname = current_database() and query = $1';
  return (await pool.query(listening, [`listen ${CHANNEL}`])).rows.length > 1;
}
