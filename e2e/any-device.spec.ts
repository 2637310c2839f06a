import { networkTo } from './support/network';
import { button, expectReview } from './support/steps';
import { expect, fixture, LAN_HOST, test } from './support/test';

const LETTER =
  '遠足のお知らせ\n参加票を5月11日(月)までに提出してください。\n同意書を5月12日(火)までに提出してください。';
const tick = (page, name) => page.getByRole('checkbox', { name });
const doneTitles = async (phone) =>
  (await phone.api('GET', '/notices')).items.filter(({ done }) => done).map(({ title }) => title);

test('over plain HTTP on the home network, the system camera captures and Settings names what needs HTTPS', async ({
  openPhone,
  server,
}) => {
  const { page, signIn } = await openPhone({ baseURL: server.url.replace('127.0.0.1', LAN_HOST) });
  await signIn();
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mother');
  await page.getByRole('textbox', { name: 'Family name' }).fill('Tanaka-ke');
  await button(page, 'Create family').click();
  await button(page, 'Add').click();
  await button(page, 'Take photo').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Shutter').click()]);
  expect(await chooser.element().getAttribute('capture')).toBe('environment');
  await chooser.setFiles(fixture('notices/excursion-two-pages.photo-1.jpg'));
  await button(page, 'Done').click();
  await expectReview(page);
  await button(page, 'Save').click();
  await expect(page.getByTestId('page').locator('img').first()).toHaveJSProperty('complete', true);
  await page.goto('/settings');
  await expect(page.getByText(/HTTPS/).first()).toBeVisible();
});

test("a member's change reaches an open screen by the live channel, and by the poll once that is cut", async ({
  mother,
  father,
}) => {
  const { items } = await mother.addNotice(LETTER);
  await expect(tick(father.page, /参加票/)).toBeVisible();

  await father.context.route('**/api/live', (route) => route.abort());
  await father.page.reload();
  await expect(tick(father.page, /参加票/)).toBeVisible();
  await mother.api('PATCH', `/items/${items[0].id}`, { title: '出欠票' });
  await expect(tick(father.page, /出欠票/)).toBeVisible({ timeout: 25_000 });
});

test('offline, two tabs share one outbox; search and pages stay readable; and ticks go out on return', async ({
  openPhone,
  server,
}) => {
  const network = await networkTo(server);
  const phone = await openPhone({ baseURL: network.url });
  const { page, context } = phone;
  await phone.createFamily();
  const { id } = await phone.addNotice(LETTER);
  const picture = page.getByTestId('page').locator('img').first();
  await page.goto(`/notice/${id}`);
  await expect(picture).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await network.airplaneMode(context, true);
  const otherTab = await context.newPage();
  for (const tab of [page, otherTab]) await tab.goto('/');
  await tick(page, /参加票/).click();
  await tick(otherTab, /同意書/).click();
  await expect(tick(page, /同意書/).and(page.locator('[aria-checked=false]'))).toHaveCount(0);
  await otherTab.close();

  await page.goto('/search');
  await page.getByLabel('Search notices').fill('同意書');
  await page.getByTestId('search-result').click();
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  await network.airplaneMode(context, false);
  await expect.poll(() => doneTitles(phone)).toHaveLength(2);
});
