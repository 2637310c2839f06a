import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { call, newFamily } from '../test/people';
import { useServer } from '../test/scripted-reader';

const web = mkdtempSync(join(tmpdir(), 'otayori-test-'));
mkdirSync(join(web, '_expo/static'), { recursive: true });
writeFileSync(join(web, 'index.html'), '<title>Otayori</title>');
writeFileSync(join(web, 'sw.js'), 'worker');
writeFileSync(join(web, '_expo/static/entry-1a2b.js'), 'script');
writeFileSync(join(web, '_expo/static/entry-1a2b.js.br'), brotliCompressSync('script'));
afterAll(() => rmSync(web, { recursive: true }));

const TOKEN = 'a-token-for-the-scraper';
const server = useServer({ env: { OTAYORI_WEB_DIR: web, OTAYORI_METRICS_TOKEN: TOKEN, OTAYORI_LOG: 'silent' } });
const get = (path, headers = {}) => fetch(server.url + path, { headers });

test('a link to any screen opens the app, under a policy that allows no foreign script', async () => {
  for (const path of ['/', '/join?code=ABCD2345', '/notice/3f1c']) {
    const response = await get(path);

    expect(await response.text()).toBe('<title>Otayori</title>');
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(response.headers.get('content-security-policy')).toMatch(/^default-src 'self';(?!.*script-src)/);
  }
});

test('a script that is named by its content comes compressed and is kept for good, but the service worker is not', async () => {
  const script = await get('/_expo/static/entry-1a2b.js', { 'accept-encoding': 'gzip, br' });

  expect(await script.text()).toBe('script');
  expect(Object.fromEntries(script.headers)).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test('a script of an older build is not found, and a wrong route is an error of the API', async () => {
  const old = await get('/_expo/static/entry-old.js');

  expect([old.status, old.headers.get('cache-control')]).toEqual([404, 'no-cache']);
  expect((await call(server, 'GET /nothing')).code).toBe('NOT_FOUND');
});

test('metrics need the token, and count requests by their route', async () => {
  const parent = await newFamily(server);
  const { id } = await parent.addNotice(server.paper());

  expect((await get('/metrics')).status).toBe(401);
  expect((await get('/metrics', { authorization: `Bearer ${parent.token}` })).status).toBe(401);
  const metrics = await (await get('/metrics', { authorization: `Bearer ${TOKEN}` })).text();
  expect(metrics).toContain('otayori_request_seconds_count{method="GET",route="/api/notices/:id",status="200"}');
  expect(metrics).toContain('otayori_page_reading_seconds_count{outcome="read"} 1');
  expect(metrics).not.toContain(id);
});

test('the log holds no text of a notice, no token and no signed URL, even when a query fails', async () => {
  const { db, log } = server.services;
  const parent = await newFamily(server);
  const paper = server.paper({ title: '秘密の遠足', fullText: '秘密の遠足は動物園です' });
  const { id, urls } = await parent.register([paper]);
  await parent.ok(`PUT ${urls[0]}`, paper);
  const { pages } = await parent.read(id);
  const feed = await parent.ok('POST /calendar-feeds', {});
  for (const url of [pages[0].url, feed.url, '/search?q=秘密']) await parent.ok(`GET ${url}`);

  await db.execute(sql`alter table items add constraint refused check (title not like '秘密%')`);
  expect(await parent.refusal('POST /items', { id: crypto.randomUUID(), kind: 'bring', title: '秘密の水筒' })).toBe(
    'INTERNAL',
  );
  await db.execute(sql`select ${'秘密\n    at 秘密'}::int`).catch((err) => log.error({ err }));
  await fetch(`${server.url}${pages[0].url}`.replace('//', '//user:秘密@')).catch((err) =>
    log.error({ err }, 'failed'),
  );

  const logged = server.logs.join();
  expect(logged).toMatch(/Failed query: insert into.*23514.*22P02/s);
  const endOf = (url) => url.slice(-20);
  for (const secret of [
    '秘密',
    '%E7%A7%98',
    parent.token,
    parent.sub,
    endOf(urls[0]),
    endOf(pages[0].url),
    endOf(feed.url),
  ]) {
    expect(logged).not.toContain(secret);
  }
});
