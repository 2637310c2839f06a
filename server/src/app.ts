import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { accountRoutes } from './accounts/routes';
import { adRoutes } from './ads/routes';
import { calendarRoutes } from './calendar/routes';
import { childRoutes } from './children/routes';
import { deviceRoutes } from './devices/routes';
import { exportRoutes } from './export/routes';
import { familyRoutes } from './families/routes';
import { errorAnswer } from './http/errors';
import { Failure } from './http/failure';
import { API_ROOT, mountRoutes } from './http/mount';
import { openApiDocument } from './http/openapi';
import { itemRoutes } from './items/routes';
import { noticeRoutes } from './notices/routes';
import { checkHealth } from './observability/health';
import { searchRoutes } from './search/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';
import { tagRoutes } from './tags/routes';
import { trashRoutes } from './trash/routes';
import { uploadRoutes } from './uploads/routes';

/** Whatever a member uploaded can run nothing, even opened as a page, and no cache keeps a family's data. */
const HEADERS = Object.entries({
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
  'x-robots-tag': 'noindex',
});

export function createApp(services: Services): Hono {
  const app = new Hono();
  let document: ReturnType<typeof openApiDocument> | undefined;

  app.use(`${API_ROOT}/*`, (http, next) => {
    // Set on Node's own response, which costs a poll far less than a `Headers` object would.
    const { outgoing } = http.env as HttpBindings;
    for (const [name, value] of HEADERS) outgoing.setHeader(name, value);
    return next();
  });
  mountRoutes(app, services, {
    ...deviceRoutes,
    ...accountRoutes,
    ...familyRoutes,
    ...syncRoutes(),
    ...uploadRoutes(),
    ...noticeRoutes,
    ...trashRoutes,
    ...itemRoutes,
    ...tagRoutes,
    ...childRoutes,
    ...searchRoutes(),
    ...adRoutes(services),
    ...calendarRoutes,
    ...exportRoutes,
    'GET /health': async () => {
      const { status, ...parts } = await checkHealth(services);
      if (status !== 'ok')
        throw new Failure('UNAVAILABLE', 'The server is stopping, or its database is not answering.');
      return { status, ...parts };
    },
    'GET /openapi.json': async () => {
      document ??= openApiDocument();
      return document;
    },
  });
  app.all(`${API_ROOT}/*`, () => {
    throw new Failure('NOT_FOUND', `There is no such route. ${API_ROOT}/openapi.json lists them.`);
  });
  app.onError((error, http) => errorAnswer(error, http, services.log));
  return app;
}
