import { causesOf } from '../observability/causes';

/** SQLSTATE classes 08 (connection) and 57P (shutdown), a full server, and the socket's own errors. */
const DOWN_CODE = /^(08|57P|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EAI_AGAIN|ENOTFOUND)/;
/** node-postgres gives these no code. */
const DOWN_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client (has encountered|was closed))/;

/** The same call may succeed in a moment. */
export function isDatabaseDown(error: unknown): boolean {
  return causesOf(error).some(({ code, message }) => DOWN_CODE.test(String(code)) || DOWN_MESSAGE.test(message));
}
