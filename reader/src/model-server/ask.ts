import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { Answer } from './answer';
import type { ModelServer } from './settings';

const REQUESTS = 4;
const OVERLOADED = [408, 429, 502, 503, 504];

const Completion = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }) })),
});

/** Null where the server was busy, slow or away, so that asking again may help. */
async function post(
  server: ModelServer,
  body: string,
  signal?: AbortSignal,
): Promise<{ status: number; text: string } | null> {
  const timeout = AbortSignal.timeout(server.timeoutMs);
  try {
    const response = await fetch(`${server.url}/chat/completions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(server.key && { authorization: `Bearer ${server.key}` }) },
      body,
      signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
    });
    const text = await response.text();
    return OVERLOADED.includes(response.status) ? null : { status: response.status, text };
  } catch {
    signal?.throwIfAborted();
    return null;
  }
}

/** A parser's own error would quote the notice, and errors are logged. */
function parsed<T>(schema: z.ZodType<T>, json: string): T {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new Error("The model server's answer is not the JSON that was asked for.");
  }
}

/** Repeats after a timeout or overload. A refusal or an invalid answer rejects at once, as a failed attempt. */
export async function ask(server: ModelServer, request: object, signal?: AbortSignal): Promise<Answer> {
  const body = JSON.stringify(request);
  for (let sent = 1; ; sent++) {
    const reply = await post(server, body, signal);
    if (reply) {
      if (reply.status !== 200) throw new Error(`The model server answered with status ${reply.status}.`);
      const message = parsed(Completion, reply.text).choices[0]?.message;
      if (message?.refusal) throw new Error('The model refused to read the notice.');
      return parsed(Answer, message?.content ?? '');
    }
    if (sent === REQUESTS) throw new Error(`The model server was busy or gave no answer, ${REQUESTS} times.`);
    await sleep(server.backoffMs * 2 ** (sent - 1), undefined, { signal });
  }
}
