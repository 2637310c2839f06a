/** `invalid` says that the address will never work again. */
export type Delivery = 'sent' | 'invalid' | 'failed';

/** How long a push service keeps a message. A phone that is off for longer finds the news in the app. */
export const KEEP_SECONDS = 12 * 3600;

const ANSWER_MS = 10_000;

/** A redirect is not followed, since it could lead off the list of hosts. */
export function post(
  url: string | URL,
  headers: Record<string, string>,
  body: string | Uint8Array<ArrayBuffer>,
): Promise<Response> {
  return fetch(url, { method: 'POST', headers, body, redirect: 'manual', signal: AbortSignal.timeout(ANSWER_MS) });
}
