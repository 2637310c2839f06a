import type { Routes } from '../http/routes';
import { streamed } from '../http/streamed';
import { createLiveChannels } from './live';
import { pull } from './pull';

export function syncRoutes(): Pick<Routes, 'GET /notices' | 'GET /live'> {
  const openLiveChannel = createLiveChannels();
  return {
    'GET /notices': (member, { query }) => pull(member, query.since),
    'GET /live': async (member, { http }) =>
      streamed(http, await openLiveChannel(member), {
        'content-type': 'text/event-stream',
        // Proxies that buffer or compress would hold the events back.
        'cache-control': 'no-store, no-transform',
        'x-accel-buffering': 'no',
      }),
  };
}
