import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../server/test/spawn-server';
import { button } from './support/steps';
import { expect, test } from './support/test';

const LETTER = '遠足のお知らせ\n参加票を5月20日(水)までに提出してください。';

const untilInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('a tap on a notification opens its notice', async ({ mother }) => {
  const { page, context } = mother;
  const { id } = await mother.addNotice(LETTER);
  await context.grantPermissions(['notifications']);
  await untilInstalled(page);
  await context.serviceWorkers()[0].evaluate(async (noticeId) => {
    await self.registration.showNotification('New notice', { data: { noticeId } });
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  }, id);
  await page.waitForURL(`**/notice/${id}`);
});

test('an iPhone user is carried from Safari to the Home Screen app, which shares no storage with it', async ({
  openPhone,
}) => {
  const asIphone = ({ context }, standalone) =>
    context.addInitScript((value) => Object.defineProperty(navigator, 'standalone', { value }), standalone);
  const safari = await openPhone();
  await asIphone(safari, false);
  await safari.createFamily();
  await safari.addNotice(LETTER);
  await button(safari.page, 'How to fix').click();
  await button(safari.page, 'Get ready').click();
  await expect(safari.page.getByRole('heading', { name: /Home Screen to get reminders/ })).toBeVisible();

  const icon = await openPhone();
  await asIphone(icon, true);
  for (const launch of ['first', 'later']) {
    await icon.page.goto(safari.page.url(), { waitUntil: 'commit' });
    await expect(icon.page.getByRole('checkbox', { name: /参加票/ }), `the ${launch} launch`).toBeVisible();
  }
});

test('after an update an open page keeps its screens, and the next start runs the new build', async ({ openPhone }) => {
  const web = await mkdtemp(join(tmpdir(), 'otayori-web-'));
  const build = process.env.OTAYORI_WEB_DIR ?? new URL('../server/dist/web', import.meta.url);
  await cp(build, web, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) });
  const rewrite = async (name, from, to) =>
    writeFile(join(web, name), (await readFile(join(web, name), 'utf8')).replace(from, to));
  const server = await spawnServer({ env: { OTAYORI_WEB_DIR: web } });
  try {
    const { page, createFamily } = await openPhone({ baseURL: server.url });
    await createFamily();
    await untilInstalled(page);

    // The new build has another page, and none of the old one's lazy screens.
    await rewrite('index.html', '<body>', '<body data-build="next">');
    await rewrite('sw.js', /version:"\w+"/, 'version:"next"');
    await rewrite('sw.js', /"[^"]*\/search-\w+\.js",/, '');
    const search = await page.evaluate(async () => {
      const cached = await (await caches.open((await caches.keys()).find((name) => name.startsWith('app-')))).keys();
      return cached.map(({ url }) => new URL(url).pathname).find((path) => path.includes('/search-'));
    });
    await rm(join(web, search));
    await page.evaluate(async () => {
      const taken = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
      await (await navigator.serviceWorker.ready).update();
      await taken;
    });

    await button(page, 'Search').click();
    await expect(page.getByRole('textbox')).toBeVisible();
    await page.goto('/');
    await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
  } finally {
    await server.stop();
    await rm(web, { recursive: true });
  }
});
