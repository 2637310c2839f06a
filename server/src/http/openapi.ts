import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { Allowance, User } from '@otayori/core/wire/account';
import { ApiError, ERROR_STATUS, type ErrorCode } from '@otayori/core/wire/errors';
import { ActionItem, Child, Family, Notice, Tag } from '@otayori/core/wire/rows';
import * as z from 'zod';
import type { Access, Endpoint } from '../contract/endpoint';
import { declaredRoutes } from './mount';

const NAMED = { ActionItem, Allowance, ApiError, Child, Family, Notice, Tag, User };

const ACCESS_ERRORS: Record<Access, ErrorCode[]> = {
  anyone: [],
  user: ['UNAUTHENTICATED', 'DEVICE_REVOKED'],
  member: ['UNAUTHENTICATED', 'DEVICE_REVOKED', 'NO_FAMILY'],
  link: ['LINK_INVALID'],
};

function errorsOf({ access, params, query, body, errors = [] }: Endpoint, method: string): Set<ErrorCode> {
  return new Set<ErrorCode>([
    ...ACCESS_ERRORS[access],
    ...(params || query || body ? (['INVALID_INPUT'] as const) : []),
    ...(params ? (['NOT_FOUND'] as const) : []),
    ...(body instanceof z.ZodType ? (['BODY_TOO_LARGE'] as const) : []),
    ...errors,
    ...(method === 'GET' ? [] : (['DISK_FULL'] as const)),
    'UNAVAILABLE',
  ]);
}

const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } });
const asBytes = (types: readonly string[]) =>
  Object.fromEntries(types.map((type) => [type, { schema: { type: 'string', format: 'binary' } as const }]));

function operationOf(endpoint: Endpoint, method: string, path: string): RouteConfig {
  const { summary, access, params, query, body, answer } = endpoint;
  const codesByStatus = new Map<number, ErrorCode[]>();
  for (const code of errorsOf(endpoint, method)) {
    codesByStatus.set(ERROR_STATUS[code], [...(codesByStatus.get(ERROR_STATUS[code]) ?? []), code]);
  }
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    'x-access': access,
    security: access === 'anyone' ? [] : [access === 'link' ? { link: [] } : { bearer: [] }],
    request: {
      params,
      query,
      body: body && {
        required: body === 'bytes' || !body.safeParse({}).success,
        content: body === 'bytes' ? asBytes(['application/octet-stream']) : asJson(body),
      },
    },
    responses: {
      200: { description: 'Done', content: answer instanceof z.ZodType ? asJson(answer) : asBytes(answer) },
      ...Object.fromEntries(
        [...codesByStatus].map(([status, codes]) => [
          status,
          { description: codes.join(', '), content: asJson(ApiError) },
        ]),
      ),
    },
  };
}

export function openApiDocument(): { openapi: string } {
  for (const [id, schema] of Object.entries(NAMED)) {
    if (!z.globalRegistry.has(schema)) z.globalRegistry.add(schema, { id });
  }
  const described = new OpenAPIHono();
  const registry = described.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' });
  registry.registerComponent('securitySchemes', 'link', { type: 'apiKey', in: 'query', name: 'token' });
  for (const { endpoint, method, path } of declaredRoutes()) registry.registerPath(operationOf(endpoint, method, path));
  return described.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Otayori', version: '1', description: 'A family’s school notices, and the deadlines in them.' },
  });
}
