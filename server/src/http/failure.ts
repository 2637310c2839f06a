import type { ErrorCode } from '@otayori/core/wire/errors';

/** A refusal that the caller is told of, as `{code, message}`. The message names the cause and quotes no family's text. */
export class Failure extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.name = 'Failure';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Another family's row is not found either, so an id tells a stranger nothing. */
export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw new Failure('NOT_FOUND', `There is no such ${what}.`);
  return row;
}

/** Deletion beats edits. */
export function undeleted<Row extends { deletedAt: string | null }>(row: Row, what: string): Row {
  if (row.deletedAt) throw new Failure('DELETED', `This ${what} has been deleted.`);
  return row;
}

export function inserted<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Failure('ID_TAKEN', 'This id is already in use.');
  return row;
}
