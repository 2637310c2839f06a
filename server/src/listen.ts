import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { createApp } from './app';
import { checkHealth } from './observability/health';
import { metricsRoute, observeRequests } from './observability/routes';
import { OperatorError } from './operator-error';
import { WEB_BUILD_DIR } from './program-files';
import type { Services } from './services';
import { webBuild } from './web/web-build';

export interface Listener {
  port: number;
  /** Takes no new request, and gives those under way `graceMs` to end. */
  close(graceMs: number): Promise<void>;
}

/** One port for the API, the metrics and the web build. A worker answers only for its health and metrics. */
export async function listen(services: Services): Promise<Listener> {
  const { role, webDir, publicUrl, port, host } = services.settings;
  const site = new Hono().route('/', metricsRoute(services));
  if (role === 'worker') {
    site.get('/api/health', async (c) => {
      const health = await checkHealth(services);
      return c.json(health, health.status === 'ok' ? 200 : 503);
    });
  } else {
    site.route('/', webBuild(webDir ?? WEB_BUILD_DIR, publicUrl));
  }
  const api = role === 'worker' ? site : new Hono().use(observeRequests(services)).route('/', createApp(services));
  const server = createServer(
    // A large photo on a poor connection takes minutes. Idle connections outlast a proxy's, so it never reuses a dead one.
    { requestTimeout: 15 * 60_000, keepAliveTimeout: 125_000 },
    getRequestListener((request, env) =>
      (/^\/api(\/|\?|$)/.test(env.incoming.url ?? '') ? api : site).fetch(request, env),
    ),
  );
  server.listen({ port, host, backlog: 4096 });
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE') throw new OperatorError(`PORT ${port} is in use. Set PORT to another number.`);
    throw new OperatorError(`Cannot listen on HOST ${host} and PORT ${port} (${error.code}).`);
  });
  return { port: (server.address() as AddressInfo).port, close: (graceMs) => drain(server, graceMs) };
}

async function drain(server: Server, graceMs: number): Promise<void> {
  // A connection that is kept alive falls idle only after its last response.
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const impatience = setTimeout(() => server.closeAllConnections(), graceMs);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(impatience);
}
