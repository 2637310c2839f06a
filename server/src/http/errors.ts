import { type ApiError, ERROR_STATUS } from '@otayori/core/wire/errors';
import type { Context } from 'hono';
import { isDatabaseDown } from '../database/outage';
import { causesOf } from '../observability/causes';
import type { Log } from '../observability/log';
import { isDiskFull } from '../storage/storage';
import { Failure } from './failure';

/** SQLSTATE for a deadlock, and for two requests that each found a unique value free. */
const LOST_A_RACE = ['40P01', '23505'];

function failureOf(error: unknown): Failure {
  if (isDiskFull(error)) return new Failure('DISK_FULL', 'The server’s disk is full, so this was not saved.');
  if (isDatabaseDown(error)) return new Failure('UNAVAILABLE', 'The database is not answering. Try again shortly.', 2);
  if (causesOf(error).some(({ code }) => LOST_A_RACE.includes(String(code)))) {
    return new Failure('UNAVAILABLE', 'Another request came between. Try again.', 1);
  }
  return new Failure('INTERNAL', 'Something went wrong on the server.');
}

/** An unexpected error's own message may quote a family's text, so the caller never gets it. */
export function errorAnswer(error: unknown, http: Context, log: Log): Response {
  if (!(error instanceof Failure)) log.error({ err: error }, 'a request failed');
  const { code, message, retryAfterSeconds } = error instanceof Failure ? error : failureOf(error);
  if (retryAfterSeconds) http.header('retry-after', String(retryAfterSeconds));
  if (ERROR_STATUS[code] === 401) http.header('www-authenticate', 'Bearer');
  return http.json({ code, message } satisfies ApiError, ERROR_STATUS[code]);
}
