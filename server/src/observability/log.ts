import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** JSON lines. They hold ids, route patterns and codes: never a notice's text, a token or a signed URL. */
export function openLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: loggable },
      hooks: {
        // Given no message, pino would take the error's own, unfiltered.
        logMethod(args, write) {
          if (args.length === 1 && typeof args[0] === 'object') write.call(this, args[0], 'error');
          else write.apply(this, args);
        },
      },
    },
    destination,
  );
}

/** Keeps only what is known to be safe: libraries hang requests, rows and parameters on their errors. */
function loggable(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack
    ?.split(error.message)
    .at(-1)
    ?.match(/(?<=^ {4}at ).*/gm);
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    message: safeMessage(error),
    stack: frames?.slice(0, 8),
    cause: error.cause === undefined ? undefined : loggable(error.cause),
  };
}

function safeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query.slice(0, 300)}`;
  // SQLSTATE class 22 (bad data) and JSON.parse both quote the value at fault.
  const quotesInput =
    error instanceof SyntaxError || (error instanceof pg.DatabaseError && error.code?.startsWith('22'));
  const message = quotesInput ? error.message.replace(/["'].*/s, '…') : error.message;
  return message.replace(/(\w+:\/\/)(?:\S*@)?([^\s/]+)\S*/g, '$1$2/…').slice(0, 500);
}
