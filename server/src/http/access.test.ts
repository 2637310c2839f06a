import { unzipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { fullFamily, oneOfEverything } from '../../test/full-family';
import { call, newCredential, newFamily } from '../../test/people';
import { useServer } from '../../test/scripted-reader';

// These tests walk the OpenAPI document, so a new route is covered without anyone remembering it.

const server = useServer({ env: { OTAYORI_ADS: 'on', OTAYORI_LOG: 'silent' } });
const SECRET = '秘密のことば';

/** Opening a route to all is a decision, and is made here. */
const OPEN_TO_ALL = [
  'POST /api/auth/signin',
  'POST /api/auth/recover',
  'POST /api/auth/link',
  'GET /api/ads/admob-callback',
  'GET /api/calendars/{secret}/otayori.ics',
  'GET /api/health',
  'GET /api/openapi.json',
];

/** Valid values for the strings that their schema alone does not suggest. */
const EXAMPLES = { color: '#123456', index: '0', code: 'AAAA2222', token: 'ExpoPushToken[x]', q: SECRET.slice(0, 2) };

/** The least valid value of a schema, with `id` wherever an id can stand. */
function exampleOf(schema, id, name) {
  const type = [schema.type].flat()[0];
  const choice = schema.oneOf?.at(-1) ?? schema.anyOf?.[0];
  if (choice) return exampleOf(choice, id, name);
  if (schema.format === 'uuid') return id;
  if (schema.enum) return schema.enum[0];
  if (type === 'array') return [exampleOf(schema.items, id, name)];
  if (type === 'integer') return schema.minimum ?? 1;
  if (type !== 'object') return type === 'boolean' || (EXAMPLES[name] ?? 'x');
  if (!schema.properties) return { [id]: true };
  const wanted = ([field, part]) =>
    schema.required?.includes(field) || /uuid|additionalProp/.test(JSON.stringify(part));
  return Object.fromEntries(
    Object.entries(schema.properties)
      .filter(wanted)
      .map(([field, part]) => [field, exampleOf(part, id, field)]),
  );
}

function requestOf({ method, path, parameters = [], requestBody }, id) {
  const value = ({ name, schema }) => exampleOf(schema, id, name);
  const filled = path.replace(/\{(\w+)\}/g, (_, name) =>
    value(parameters.find((parameter) => parameter.name === name)),
  );
  const query = parameters
    .filter((parameter) => parameter.in === 'query')
    .map((parameter) => [parameter.name, value(parameter)]);
  const json = requestBody?.content['application/json'];
  return [`${method} ${filled}?${new URLSearchParams(query)}`, json && exampleOf(json.schema, id)];
}

let guarded = [];
let victim = {};
beforeAll(async () => {
  const { paths } = (await call(server, 'GET /openapi.json')).body;
  guarded = Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, rest]) => ({ ...rest, method: method.toUpperCase(), path })),
    )
    .filter(({ method, path }) => !OPEN_TO_ALL.includes(`${method} ${path}`));
  victim = await fullFamily(server, server.paper({ fullText: SECRET }), SECRET);
});

const stateOf = async (person) => [
  await person.pull(),
  await person.ok('GET /me'),
  await person.ok('GET /me/devices'),
  await person.ok('GET /calendar-feeds'),
];
const textOf = ({ body, headers }) =>
  headers.get('content-type') === 'application/zip'
    ? Buffer.concat(Object.values(unzipSync(body))).toString()
    : Buffer.isBuffer(body)
      ? body.toString()
      : JSON.stringify(body);

async function expectShutOut(headers, operations, codes) {
  expect(operations.length).toBeGreaterThan(30);
  for (const operation of operations) {
    const [route, body] = requestOf(operation, victim.ids.notice);
    expect(codes, route).toContain((await call(server, route, body, headers)).code);
  }
}

/** A member of the victim's family, with one of everything and an open live channel. */
async function insider() {
  const person = await victim.owner.invite();
  const { urls } = await oneOfEverything(person, server.paper(), 'insider');
  for (const route of urls.filter((url) => url.startsWith('GET'))) expect((await call(server, route)).status).toBe(200);
  return { person, urls, live: await person.listen(), headers: { authorization: `Bearer ${person.token}` } };
}

describe('every route', () => {
  test('refuses a stranger, a forged token, and a signed URL’s token', async () => {
    const [, payload] = victim.owner.token.split('.');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`;
    const ofUrl = victim.urls[0].split('token=')[1];
    for (const token of ['', unsigned, ofUrl]) {
      await expectShutOut({ authorization: `Bearer ${token}` }, guarded, ['UNAUTHENTICATED', 'LINK_INVALID']);
    }
  });

  test('shows another family’s member nothing, and lets them change nothing', async () => {
    const before = await stateOf(victim.owner);
    let neighbour = await newFamily(server);
    for (const operation of guarded.filter(({ path }) => path !== '/api/live')) {
      const requests = new Map(
        Object.values(victim.ids).map((id) => [JSON.stringify(requestOf(operation, id)), requestOf(operation, id)]),
      );
      for (const [route, body] of requests.values()) {
        const answer = await neighbour.call(route, body);
        expect([400, 401, 500], `${route}: ${textOf(answer)}`).not.toContain(answer.status);
        expect(textOf(answer), route).not.toContain(SECRET);
        expect(textOf(answer), route).not.toContain(victim.owner.family.id);
        if (operation.path.includes('{')) expect([403, 404], route).toContain(answer.status);
      }
      // It may have signed them out, or given them a row of their own under one of these ids.
      if (operation.method !== 'GET' && !operation.path.includes('{')) neighbour = await newFamily(server);
    }
    expect(await stateOf(victim.owner)).toEqual(before);
  });

  test('refuses a removed member, whose URLs, feed and live channel end too', async () => {
    const { person, urls, live, headers } = await insider();
    await victim.owner.ok(`DELETE /family/members/${person.user.id}`);
    await live.ended;
    await expectShutOut(
      headers,
      guarded.filter((operation) => operation['x-access'] !== 'user'),
      ['NO_FAMILY', 'LINK_INVALID'],
    );
    await person.ok('POST /families', { name: 'their own' });
    for (const route of urls)
      expect((await call(server, route)).status, route).toBe(route.includes('calendars') ? 404 : 403);
  });

  test('refuses a revoked device, whose URLs and live channel end too', async () => {
    const { person, urls, live, headers } = await insider();
    const laptop = await person.linkDevice();
    const { devices } = await laptop.ok('GET /me/devices');
    await laptop.ok(`DELETE /me/devices/${devices.find(({ current }) => !current).id}`);
    await live.ended;
    await expectShutOut(headers, guarded, ['DEVICE_REVOKED', 'LINK_INVALID']);
    for (const route of urls)
      expect((await call(server, route)).status, route).toBe(route.includes('calendars') ? 200 : 403);
  });
});

test('a signed URL opens only its own path, and only for a while', async () => {
  const { urls, owner } = await fullFamily(server, server.paper(), 'signed');
  const [page, thumbnail] = urls;
  expect((await call(server, page.replace(/token=.*/, thumbnail.split('?')[1]))).code).toBe('LINK_INVALID');
  expect((await call(server, page.replace(/token=.*/, `token=${owner.token}`))).code).toBe('LINK_INVALID');
  server.moveClock(16 * 60_000);
  expect((await call(server, page)).code).toBe('LINK_INVALID');
});

test.each([
  ['cut-off JSON', Buffer.from('{"sub":'), 'INVALID_INPUT'],
  ['JSON that is no object', Buffer.from('null'), 'INVALID_INPUT'],
  ['bytes that are no UTF-8', Buffer.from([0x22, 0xff, 0x22]), 'INVALID_INPUT'],
  ['deep nesting', Buffer.from('['.repeat(30_000) + ']'.repeat(30_000)), 'INVALID_INPUT'],
  ['ten megabytes', Buffer.alloc(10 * 2 ** 20, ' '), 'BODY_TOO_LARGE'],
])('a body of %s is refused with a code and a message', async (_, bytes, code) => {
  const { body, headers } = await call(server, 'POST /auth/signin', bytes, { 'content-type': 'application/json' });
  expect(body).toEqual({ code, message: expect.any(String) });
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('logs hold no text, token, code or signed URL, even when a query fails', async () => {
  const { owner, urls } = await fullFamily(server, server.paper({ fullText: SECRET }), SECRET);
  const { code } = await owner.ok('POST /me/recovery-code');
  await call(server, 'POST /auth/recover', { sub: newCredential(), code });
  await owner.ok(`GET /search?q=${SECRET}`);
  for (const route of urls) await call(server, route);
  await server.services.pool.query(`alter table items add constraint refuse check (title <> '${SECRET}') not valid`);
  const failed = await owner.call(`PATCH /items/${(await owner.pull()).items[0].id}`, { note: SECRET });
  await server.services.pool.query('alter table items drop constraint refuse');

  expect(failed.body).toEqual({ code: 'INTERNAL', message: 'Something went wrong on the server.' });
  const logged = server.logs.join('');
  expect(logged).toContain('a request failed');
  const inUrls = urls.map((url) => /token=(.+)|calendars\/([^/]+)/.exec(url).findLast(Boolean));
  for (const secret of [
    SECRET,
    encodeURIComponent(SECRET),
    owner.token,
    owner.sub,
    owner.family.inviteCode,
    code,
    ...inUrls,
  ]) {
    expect(logged).not.toContain(secret);
  }
});
