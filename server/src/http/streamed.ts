import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

/**
 * An answer whose source is let go however the request ends. Hono drops the body unread, and so leaves a file or a
 * live channel open, when it answers HEAD and when the client has left before the answer begins.
 */
export function streamed(http: Context, source: ReadableStream<Uint8Array>, headers: Record<string, string>): Response {
  const { outgoing } = http.env as HttpBindings;
  const reader = source.getReader();
  const letGo = (): void => void reader.cancel().catch(() => {});
  // Cancelling a stream that was made from an iterator does nothing until it has been read from.
  if (outgoing.destroyed) reader.read().then(letGo, letGo);
  else outgoing.once('close', letGo);
  const body = new ReadableStream<Uint8Array>({
    async pull(controller) {
      const { done, value } = await reader.read();
      if (done) controller.close();
      else controller.enqueue(value);
    },
  });
  return http.body(body, 200, headers);
}
