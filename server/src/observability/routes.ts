import { Hono, type MiddlewareHandler } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { matchedRoutes } from 'hono/route';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import type { Services } from '../services';

/** Names a request by its route's pattern: the path and query may hold a feed's secret, a signature or a search. */
export function observeRequests({ log, metrics }: Services): MiddlewareHandler {
  return async (c, next) => {
    const began = performance.now();
    await next();
    const ms = performance.now() - began;
    const route = matchedRoutes(c).find(({ method }) => method !== 'ALL')?.path ?? 'unmatched';
    const request = { method: c.req.method, route, status: c.res.status };
    metrics.requests.observe(request, ms / 1000);
    // Polls and pictures would drown the rest.
    const level = request.status >= 500 ? 'error' : request.method === 'GET' && request.status < 400 ? 'debug' : 'info';
    log[level]({ ...request, ms: Math.round(ms) }, 'request');
  };
}

/** Prometheus metrics, which exist only where the operator has set a token. */
export function metricsRoute({ settings, metrics: { registry }, pool }: Services): Hono {
  const token = settings.metricsToken;
  if (!token) return new Hono().get('/metrics', (c) => c.text('Not found', 404));

  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: 'otayori_jobs_waiting',
    help: 'Jobs that wait for a worker, across all processes',
    labelNames: ['queue'],
    registers: [registry],
    async collect() {
      this.reset();
      const waiting = pool.query(`select name, count(*) from pgboss.job where state < 'active' group by name`);
      // The other metrics matter most when the database is down.
      for (const { name, count } of await waiting.then(
        ({ rows }) => rows,
        () => [],
      ))
        this.set({ queue: name }, Number(count));
    },
  });
  return new Hono().get('/metrics', bearerAuth({ token }), async (c) =>
    c.text(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
  );
}
