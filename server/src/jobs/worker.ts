import type { Job, PgBoss } from 'pg-boss';
import type { Log } from '../observability/log';
import type { Metrics } from '../observability/metrics';
import type { Handler } from './queue';

export interface Worker {
  /** Looks for jobs now, if a slot is free. */
  wake(): void;
  /** Takes no more jobs, and settles when those under way have ended. */
  stop(): Promise<void>;
}

export interface WorkerContext {
  boss: PgBoss;
  log: Log;
  metrics: Metrics;
  giveUp: AbortSignal;
}

const HEARTBEAT_MS = 3000;

/** pg-boss's own worker holds a slot until its job is recorded as done, which would leave a core idle meanwhile. */
export function startWorker<Data>(
  context: WorkerContext,
  queue: string,
  slots: number,
  handler: Handler<Data>,
): Worker {
  const { boss, log, metrics, giveUp } = context;
  const underWay = new Set<Promise<unknown>>();
  let free = slots;
  let state: 'idle' | 'fetching' | 'wokenMeanwhile' = 'idle';
  let stopped = false;

  const track = (work: Promise<unknown>): void => {
    const tracked = work.catch((err) => log.warn({ err, queue }, 'the job queue did not answer'));
    underWay.add(tracked);
    void tracked.then(() => underWay.delete(tracked));
  };

  function wake(): void {
    if (stopped || free === 0) return;
    if (state !== 'idle') state = 'wokenMeanwhile';
    else track(fetch());
  }

  async function fetch(): Promise<void> {
    state = 'fetching';
    try {
      for (const job of await boss.fetch<Data>(queue, { batchSize: free })) track(run(job));
    } finally {
      const again = state !== 'fetching';
      state = 'idle';
      if (again) wake();
    }
  }

  async function run(job: Job<Data>): Promise<void> {
    free -= 1;
    let holdsSlot = true;
    const freeSlot = (): void => {
      if (holdsSlot) free += 1;
      holdsSlot = false;
      wake();
    };
    const heartbeat = setInterval(() => track(boss.touch(queue, job)), HEARTBEAT_MS);
    try {
      await handler(job.data, { signal: giveUp, freeSlot });
      await boss.deleteJob(queue, job);
      metrics.jobs.inc({ queue, outcome: 'done' });
    } catch (err) {
      if (!giveUp.aborted) log.error({ err, queue }, 'a job failed');
      metrics.jobs.inc({ queue, outcome: 'failed' });
      await boss.fail(queue, job);
    } finally {
      clearInterval(heartbeat);
      freeSlot();
    }
  }

  return {
    wake,
    async stop() {
      stopped = true;
      while (underWay.size > 0) await Promise.all(underWay);
    },
  };
}
