import { limitRate } from '../http/rate-limits';
import { done, type Routes } from '../http/routes';
import type { Services } from '../services';
import { createAdmobVerifier } from './admob';
import { completeView, startView } from './views';

export function adRoutes(services: Services) {
  const takeAdmobCallback = createAdmobVerifier(services);
  return {
    'POST /ads/views': async (caller) => {
      await limitRate(services, 'adView', caller.userId);
      return startView(caller);
    },
    'POST /ads/views/:id/complete': (caller, { params }) => completeView(caller, params.id),
    'GET /ads/admob-callback': (_, { http }) => done(takeAdmobCallback(new URL(http.req.url).search.slice(1))),
  } satisfies Partial<Routes>;
}
