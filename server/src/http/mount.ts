import type { Context, Hono } from 'hono';
import * as z from 'zod';
import type { Access, Endpoint } from '../contract/endpoint';
import { endpoints } from '../contract/endpoints';
import { createDoor } from '../devices/caller';
import type { Services } from '../services';
import { jsonBody, parsed } from './input';
import type { Routes } from './routes';

export const API_ROOT = '/api';

export function declaredRoutes(): { route: keyof Routes; method: string; path: string; endpoint: Endpoint }[] {
  return Object.entries<Endpoint>(endpoints).map(([route, endpoint]) => {
    const [method = '', path = ''] = route.split(' ');
    return { route: route as keyof Routes, method, path: API_ROOT + path, endpoint };
  });
}

/** Every request goes the same way: access, then input, then the handler, then only the declared fields go out. */
export function mountRoutes(app: Hono, services: Services, routes: Routes): void {
  const door = createDoor(services);
  const bearer = (http: Context): string => /^Bearer +(\S+)$/i.exec(http.req.header('authorization') ?? '')?.[1] ?? '';
  const scopes: Record<Access, (http: Context) => unknown> = {
    anyone: () => services,
    user: (http) => door.user(bearer(http)),
    member: (http) => door.member(bearer(http)),
    link: (http) => door.link(http.req.path, http.req.query('token') ?? ''),
  };

  for (const { route, method, path, endpoint } of declaredRoutes()) {
    const { access, params, query, body, answer } = endpoint;
    const handle = routes[route] as (scope: unknown, request: object) => Promise<unknown>;
    app.on(method, path, async (http) => {
      const scope = await scopes[access](http);
      const result = await handle(scope, {
        params: params && parsed(params, http.req.param()),
        query: query && parsed(query, http.req.query()),
        body: body instanceof z.ZodType ? parsed(body, await jsonBody(http)) : undefined,
        http,
      });
      return answer instanceof z.ZodType ? http.json(answer.parse(result) as object) : (result as Response);
    });
  }
}
