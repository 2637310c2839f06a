import type { PushMessage } from '@otayori/core/wire/account';
import { createParser } from 'eventsource-parser';
import { backoffMs } from '../pacing';
import { leaveForLater } from '../problem';
import type { Client } from '../server/client';
import type { Reader } from '../server/transport';

/** The server writes a comment every 20 s, so a longer silence is a dead connection. */
const SILENCE_MS = 45_000;
const STABLE_MS = 5_000;

interface Listeners {
  changed(): void;
  alert(message: PushMessage): void;
}

/** Follows the live channel, reconnecting with backoff, until the returned function is called. */
export function followLive(client: Client, { changed, alert }: Listeners): () => void {
  let closed = false;
  let hangUp = (): void => {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const read: Reader<void> = async (response, dog) => {
    const body = response.body?.getReader();
    if (!body) return;
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent({ event, data }) {
        if (event === 'changed') changed();
        if (event === 'push') alert(JSON.parse(data));
      },
    });
    hangUp = () => void body.cancel().catch(leaveForLater);
    if (closed) return hangUp();
    // For what happened while the channel was down.
    changed();
    timer = setTimeout(() => {
      failures = 0;
    }, STABLE_MS);
    // A channel that breaks does not show that the server is out of reach; the pull that follows finds that out.
    const next = (): Promise<Uint8Array | undefined> =>
      body.read().then(({ value }) => value, leaveForLater as () => undefined);
    dog.allow(SILENCE_MS);
    for (let bytes = await next(); bytes; bytes = await next()) {
      dog.allow(SILENCE_MS);
      parser.feed(decoder.decode(bytes, { stream: true }));
    }
    // The server also ends the channel at a removal or revocation.
    if (!closed) changed();
  };

  async function connect(): Promise<void> {
    await client.request('GET', '/live', undefined, read).catch(leaveForLater);
    clearTimeout(timer);
    if (!closed) timer = setTimeout(connect, backoffMs(failures++));
  }

  void connect();
  return () => {
    closed = true;
    clearTimeout(timer);
    hangUp();
  };
}
