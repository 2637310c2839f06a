const LONGEST_WAIT_MS = 15_000;

/** Doubles from a second. The spread keeps a server's devices from all returning in the same moment. */
export function backoffMs(failures: number): number {
  return Math.min(LONGEST_WAIT_MS, 500 * 2 ** failures) * (0.75 + Math.random() / 4);
}

/** One run at a time. Calls made during a run share one more, so each is answered by a run that began after it. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let following: Promise<void> | null = null;
  const follow = (): Promise<void> => {
    following = null;
    return run();
  };
  const run = (): Promise<void> => {
    if (following) return following;
    if (running) {
      following = running.then(follow, follow);
      return following;
    }
    running = work().finally(() => {
      running = null;
    });
    return running;
  };
  return run;
}

/** Runs `work` now when called, and after a failure again with backoff until it succeeds. Never rejects. */
export function untilDone(work: () => Promise<void>, stopped: AbortSignal): () => Promise<void> {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  stopped.addEventListener('abort', () => clearTimeout(timer));
  const run = coalesced(async () => {
    clearTimeout(timer);
    if (stopped.aborted) return;
    try {
      await work();
      failures = 0;
    } catch {
      if (!stopped.aborted) timer = setTimeout(run, backoffMs(++failures));
    }
  });
  return run;
}

export interface Watchdog {
  signal: AbortSignal;
  /** Aborts unless this is called again within `ms`. */
  allow(ms: number): void;
  release(): void;
}

/** A phone's `fetch` has no read timeout of its own. */
export function watchdog(ms: number, stopped: AbortSignal): Watchdog {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, ms);
  if (stopped.aborted) abort();
  stopped.addEventListener('abort', abort);
  return {
    signal: controller.signal,
    allow(next) {
      clearTimeout(timer);
      timer = setTimeout(abort, next);
    },
    release() {
      clearTimeout(timer);
      stopped.removeEventListener('abort', abort);
    },
  };
}

/** Runs each piece of work when the one before it has ended, however that ended. */
export function oneAtATime(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work, work);
    last = result;
    return result;
  };
}
