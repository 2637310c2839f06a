/** A kind of job. `Data` is plain JSON. A job can run twice, so its handler must be safe to repeat. */
export interface Queue<Data> {
  name: string;
  /** What jobs with the same `key` do: run one after another, or join the one that is already waiting. */
  sameKey?: 'inTurn' | 'merge';
  /** How often a job that threw or was cut short runs again. */
  retries?: number;
  /** Never set: it ties the queue to its data's type. */
  data?: Data;
}

export interface SendOptions {
  afterSeconds?: number;
  key?: string;
  /** Groups take turns, so that one with many jobs does not hold up the others. */
  group?: string;
}

export interface RunningJob {
  /** Aborted when the server can wait no longer. The job then goes back to the queue. */
  signal: AbortSignal;
  /** Lets the next job begin while this one finishes. */
  freeSlot(): void;
}

export type Handler<Data> = (data: Data, job: RunningJob) => Promise<unknown>;
