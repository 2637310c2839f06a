import { canonicalTimeZone } from '@otayori/core/clock';
import { sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';
import type { Database, Tx } from '../database/database';
import { oneAtATime } from '../database/migrate';
import type { Log } from '../observability/log';
import type { Metrics } from '../observability/metrics';
import { openBoss, optionsOf, type Role, releaseAbandoned } from './boss';
import type { Handler, Queue, SendOptions } from './queue';
import { nextPriority } from './turns';
import { startWorker, type Worker } from './worker';

export interface Jobs {
  /** The job exists once `tx` commits, and an idle worker of any process begins it at once. */
  send<Data>(tx: Tx, queue: Queue<Data>, data: Data, options?: SendOptions): Promise<void>;
  work<Data>(queue: Queue<Data>, handler: Handler<Data>, options?: { slots?: number }): void;
  /** One process runs the task at each of the cron's times (the server's own zone), and once for those it slept through. */
  every(name: string, cron: string, task: (signal: AbortSignal) => Promise<unknown>): void;
}

export interface JobRunner extends Jobs {
  readonly schedules: ReadonlyMap<string, (signal: AbortSignal) => Promise<unknown>>;
  /** Makes the queues that were named so far and, where this process works, begins their jobs. */
  start(): Promise<void>;
  /** Jobs under way get `graceMs` to finish. The rest go back to the queue. */
  stop(graceMs: number): Promise<void>;
}

/** Signals wake the workers; polling finds retries, delayed jobs and schedules. */
const POLL_MS = 1000;
const TOPIC = 'jobs';
const DUE_QUEUES = `select queue from unnest($1::text[]) queue where exists (
  select from pgboss.job where name = queue and state < 'active' and not blocked and start_after <= now())`;

export const serverTimeZone = (): string =>
  canonicalTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone ?? '') ?? 'UTC';

export function openJobs(database: Database, role: Role, log: Log, metrics: Metrics): JobRunner {
  const { pool, signals } = database;
  const { embedded, working } = role;
  const boss = openBoss(pool, role).on('error', (err) => log.warn({ err }, 'the job queue did not answer'));
  const giveUp = new AbortController();
  const registered: { queue: Queue<unknown>; cron?: string; begin(): Worker }[] = [];
  const schedules = new Map<string, (signal: AbortSignal) => Promise<unknown>>();
  const workers = new Map<string, Worker>();
  const wakeAll = (): void => {
    for (const worker of workers.values()) worker.wake();
  };
  // One cheap question for all the queues, since an idle server asks it every second.
  const wakeDue = async (): Promise<void> => {
    const { rows } = await pool.query({ name: 'due-queues', text: DUE_QUEUES, values: [[...workers.keys()]] });
    for (const { queue } of rows) workers.get(queue)?.wake();
  };
  let poll: NodeJS.Timeout | undefined;

  const register = <Data>(queue: Queue<Data>, handler: Handler<Data>, slots: number, cron?: string): void => {
    const begin = () => startWorker({ boss, log, metrics, giveUp: giveUp.signal }, queue.name, slots, handler);
    registered.push({ queue, cron, begin });
  };

  return {
    schedules,
    async send(tx, { name }, data, { afterSeconds, key, group } = {}) {
      await boss.send(name, data as object, {
        db: fromDrizzle(tx, sql),
        ...(afterSeconds && { startAfter: afterSeconds }),
        ...(key && { singletonKey: key }),
        ...(group && { group: { id: group }, priority: await nextPriority(tx, name, group) }),
      });
      if (!afterSeconds) await signals.send(tx, TOPIC, name);
    },
    work: (queue, handler, { slots = 4 } = {}) => register(queue, handler, slots),
    every(name, cron, task) {
      schedules.set(name, task);
      register({ name, sameKey: 'merge', retries: 2 }, (_, { signal }) => task(signal), 1, cron);
    },
    async start() {
      const setUp = async (): Promise<void> => {
        await boss.start();
        for (const { queue, cron } of registered) {
          await boss.createQueue(queue.name, optionsOf(queue));
          if (cron && working) await boss.schedule(queue.name, cron, null, { tz: serverTimeZone(), missed: 'once' });
        }
      };
      await (embedded ? setUp() : oneAtATime(pool, setUp));
      if (!working) return;
      if (embedded) await releaseAbandoned(pool);
      for (const { queue, begin } of registered) workers.set(queue.name, begin());
      signals.listen<string>(TOPIC, (name) => (name ? workers.get(name)?.wake() : wakeAll()));
      let asking: Promise<void> | undefined;
      poll = setInterval(() => {
        asking ??= wakeDue()
          .catch((err) => log.warn({ err }, 'the job queue did not answer'))
          .finally(() => (asking = undefined));
      }, POLL_MS);
      wakeAll();
    },
    async stop(graceMs) {
      clearInterval(poll);
      const impatience = setTimeout(() => giveUp.abort(), graceMs);
      await Promise.all([...workers.values()].map((worker) => worker.stop()));
      clearTimeout(impatience);
      await boss.stop({ close: false });
    },
  };
}
