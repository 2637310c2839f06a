import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@otayori/core/limits';
import type { FailureCode } from '@otayori/core/wire/rows';
import { Refusal } from '@otayori/reader/refusal';
import type { Services } from '../services';

export interface Failure {
  code: FailureCode;
  fileAtFault: boolean;
}

export type Outcome<Value> = { value: Value; failure?: undefined } | { failure: Failure };

const FIRST_PAUSE_MS = 500;
const CLOCK_CHECK_MS = 200;

/**
 * Gives one step of a reading its attempts, and its time from now on. The count lives in memory alone, so a reading
 * that the server's end cuts short starts afresh. It rejects only when `giveUp` is aborted.
 */
export async function withAttempts<Value>(
  { clock, log }: Pick<Services, 'clock' | 'log'>,
  giveUp: AbortSignal,
  attempt: (signal: AbortSignal) => Promise<Value>,
): Promise<Outcome<Value>> {
  const deadline = clock.now() + LIMITS.readingSeconds * 1000;
  const end = new AbortController();
  const ended = new Promise<never>((_, reject) =>
    end.signal.addEventListener('abort', () => reject(end.signal.reason)),
  );
  const watch = setInterval(() => {
    if (giveUp.aborted || clock.now() >= deadline) end.abort();
  }, CLOCK_CHECK_MS);
  try {
    for (let failed = 0; failed < LIMITS.readingAttempts; failed++) {
      try {
        if (failed > 0) await Promise.race([sleep(FIRST_PAUSE_MS * 3 ** (failed - 1)), ended]);
        return { value: await Promise.race([attempt(end.signal), ended]) };
      } catch (err) {
        giveUp.throwIfAborted();
        if (end.signal.aborted) return { failure: { code: 'TIMEOUT', fileAtFault: false } };
        if (err instanceof Refusal) return { failure: { code: err.code, fileAtFault: true } };
        log.warn({ err, attempt: failed + 1 }, 'an attempt to read failed');
      }
    }
    return { failure: { code: 'READING', fileAtFault: false } };
  } finally {
    clearInterval(watch);
  }
}
