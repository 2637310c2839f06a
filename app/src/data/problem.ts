import type { ErrorCode } from '@otayori/core/wire/errors';

export type ProblemCode =
  ErrorCode | 'OFFLINE' | 'DEVICE_FULL' | 'UNSENT_CHANGES' | 'SERVER_ADDRESS' | 'INSECURE_ADDRESS' | 'FILE_TYPE';

/** What went wrong, as a code that the screens word in the user's language. */
export class Problem extends Error {
  readonly code: ProblemCode;

  constructor(code: ProblemCode, cause?: unknown) {
    super(code, { cause });
    this.code = code;
  }
}

export function codeOf(error: unknown): ProblemCode {
  return error instanceof Problem ? error.code : 'INTERNAL';
}

/** These say nothing against the request itself: it waits, and is sent again. */
export function isPassing(code: ProblemCode): boolean {
  return ['OFFLINE', 'RATE_LIMITED', 'UNAUTHENTICATED', 'DEVICE_REVOKED', 'NO_FAMILY'].includes(code);
}

/** For work that is tried again later anyway, and whose failure the connection's state already shows. */
export function leaveForLater(): void {}
