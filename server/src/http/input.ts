import type { Context } from 'hono';
import type * as z from 'zod';
import { Failure } from './failure';

/** The largest legitimate body is an item with its note, at a few kilobytes. */
const JSON_BYTES = 64 * 1024;

export function parsed(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.slice(0, 5).map(({ path, message }) => {
    const field = path.join('.').slice(0, 100);
    return field ? `${field}: ${message}` : message;
  });
  throw new Failure('INVALID_INPUT', problems.join('; '));
}

/** Stopping early leaves the connection open, so that the refusal can still be sent. */
export async function* bodyChunks(http: Context): AsyncGenerator<Uint8Array> {
  try {
    yield* http.req.raw.body?.values({ preventCancel: true }) ?? [];
  } catch {
    throw new Failure('INVALID_INPUT', 'The request was cut off.');
  }
}

/** No body counts as `{}`. */
export async function jsonBody(http: Context): Promise<unknown> {
  const tooLarge = (): Failure => new Failure('BODY_TOO_LARGE', `A JSON body may have at most ${JSON_BYTES} bytes.`);
  if (Number(http.req.header('content-length')) > JSON_BYTES) throw tooLarge();
  const chunks: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of bodyChunks(http)) {
    length += chunk.length;
    if (length > JSON_BYTES) throw tooLarge();
    chunks.push(chunk);
  }
  if (!length) return {};
  // Another site's form cannot send this type, so it cannot sign a browser in as someone else.
  if (!/^application\/json\s*(;|$)/i.test(http.req.header('content-type') ?? '')) {
    throw new Failure('INVALID_INPUT', 'The body must be sent as application/json.');
  }
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(Buffer.concat(chunks)));
  } catch {
    throw new Failure('INVALID_INPUT', 'The body is not valid JSON in UTF-8.');
  }
}
