import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { networkTo } from './support/network';
import { allowPush } from './support/push';
import { button, expectReview, photograph, pick, topDialog } from './support/steps';
import { expect, fixture, GATE_ON, test } from './support/test';

const PHOTOS = [1, 2].map((page) => fixture(`notices/excursion-two-pages.photo-${page}.jpg`));
const EXCURSION = fixture('notices/excursion-two-pages.pdf');
const letter = (title) => `${title}\n申込書を5月20日(水)までに提出してください。`;
const noticesOf = async (phone) => (await phone.api('GET', '/notices')).notices;
const openNotices = (page) => page.getByRole('link', { name: 'Notices' }).click();
const cards = (page) => page.getByTestId('notice-card');

async function remindAt(server, instant) {
  await server.setClock(`${instant}+09:00`);
  await server.runSchedules('remind');
}

test.use({ settings: GATE_ON });

test('1. Empty start @each-engine', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.goto('/');
  await button(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mother');
  await page.getByRole('textbox', { name: 'Family name' }).fill('Tanaka-ke');
  await button(page, 'Create family').click();
  await expect(page.getByText('No notices yet — add your first one.')).toBeVisible();
});

test('2. Photo capture @each-engine', async ({ mother, camera }) => {
  await photograph(mother.page, camera, PHOTOS);
  await expectReview(mother.page);
  await expect(mother.page.getByTestId('page')).toHaveCount(2);
  await expect(button(mother.page, /^Submit, .*5\/13/).first()).toBeVisible();
  const { server } = await mother.api('GET', '/me');
  expect(await noticesOf(mother)).toMatchObject([{ sourceType: 'photo', pageCount: 2, engine: server.engine }]);
});

test('3. Edit items', async ({ mother, server }) => {
  const { page } = mother;
  const push = await allowPush(mother);
  await pick(page, 'Import PDF', EXCURSION);
  await expectReview(page);
  await button(page, /^Submit, [^,]*参加票/).click();
  await button(topDialog(page), /^Date/).click();
  await button(topDialog(page), /May 19/).click();
  await button(topDialog(page), 'Done').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('entry-later').filter({ hasText: '参加票' })).toBeVisible();
  await expect(page.getByTestId('entry-thisWeek').filter({ hasText: '参加票' })).toHaveCount(0);

  await expect.poll(async () => (await noticesOf(mother))[0].status).toBe('confirmed');
  await remindAt(server, '2026-05-18T19:59:00');
  expect(JSON.stringify(push.messages)).not.toContain('参加票');
  await remindAt(server, '2026-05-18T20:00:00');
  await expect.poll(push.shown).toMatch(/Tomorrow Tue 5\/19\n.*参加票/);
});

test('4. PDF import @each-engine', async ({ mother }) => {
  const { page } = mother;
  await pick(page, 'Import PDF', fixture('notices/enrolment-three-pages.pdf'));
  await expectReview(page);
  await button(page, 'Save').click();
  await expect(page.getByText(/PDF.*3 pages/)).toBeVisible();
  expect(await noticesOf(mother)).toMatchObject([{ sourceType: 'pdf', pageCount: 3 }]);
});

test('5. Oversized PDF @each-engine', async ({ mother }, { outputDir }) => {
  const buffer = Buffer.alloc(25 * 2 ** 20, ' ');
  (await readFile(EXCURSION)).copy(buffer);
  // From a file, since Playwright takes many seconds to hand the page a buffer this large.
  await mkdir(outputDir, { recursive: true });
  await writeFile(`${outputDir}/large.pdf`, buffer);
  await pick(mother.page, 'Import PDF', `${outputDir}/large.pdf`);
  await expect(topDialog(mother.page)).toContainText('20 MB');
  expect(await noticesOf(mother)).toEqual([]);
});

test('6. Search @each-engine', async ({ mother }) => {
  const { page } = mother;
  await mother.addNotice(PHOTOS);
  await button(page, 'Search').click();
  await page.getByLabel('Search notices').fill('上履き');
  const highlight = page.getByTestId('search-result').getByTestId('highlight').first();
  await expect(highlight).toHaveText('上履き');
  await expect(highlight).toHaveCSS('font-weight', '700');
  await page.getByTestId('search-result').click();
  await expect(page.getByTestId('current-match')).toContainText('上履き');
  await expect(page.getByTestId('current-match')).toBeInViewport();
});

test('7. Tags', async ({ mother }) => {
  const { page } = mother;
  for (const title of ['発表会のお知らせ', '遠足のお知らせ', 'レッスン日のお知らせ'])
    await mother.addNotice(letter(title));
  const tag = await mother.api('POST', '/tags', { id: randomUUID(), name: 'Piano', color: '#23488a' });
  for (const { id, title } of await noticesOf(mother)) {
    if (!title.includes('遠足')) await mother.api('PATCH', `/notices/${id}`, { tags: { [tag.id]: true } });
  }
  await openNotices(page);
  await expect(cards(page)).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Piano' }).click();
  await expect(cards(page)).toHaveCount(2);
  await expect(cards(page).filter({ hasText: '遠足' })).toHaveCount(0);
});

test('8. Family sharing', async ({ mother, father }) => {
  const push = await allowPush(father);
  await openNotices(father.page);
  await pick(mother.page, 'Import PDF', EXCURSION);
  await expectReview(mother.page);
  await button(mother.page, 'Save').click();
  await expect(cards(father.page)).toContainText('春の親子遠足のお知らせ', { timeout: 15_000 });
  await expect.poll(push.shown).toContain('New notice: 春の親子遠足のお知らせ');
});

test('9. Invite limits', async ({ mother, openPhone, server, request }) => {
  const { page, signIn } = await openPhone();
  await signIn();
  await page.getByRole('radio', { name: 'I have a code' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Uncle');
  const join = async (code) => {
    await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
    await button(page, 'Join with code').click();
  };

  await server.moveClock(7 * 86_400_000);
  await join(mother.family.inviteCode);
  await expect(page.getByRole('alert')).toContainText('Code expired');

  const { inviteCode: code } = await mother.api('POST', '/family/invite-code');
  for (let members = 1; members < 8; members++) {
    const signedIn = await request.post(`${server.url}/api/auth/signin`, {
      data: { sub: randomBytes(32).toString('hex') },
    });
    const headers = { authorization: `Bearer ${(await signedIn.json()).token}` };
    await expect(await request.post(`${server.url}/api/families/join`, { headers, data: { code } })).toBeOK();
  }
  await join(code);
  await expect(page.getByRole('alert')).toContainText('Family is full');
});

test('10. Ad gate', async ({ mother }) => {
  const { page } = mother;
  for (const title of ['発表会のお知らせ', '参観のお知らせ', '面談のお知らせ']) await mother.addNotice(letter(title));

  await pick(page, 'Import PDF', EXCURSION);
  await button(page, 'Watch an ad').click();
  await expect(page.getByText(/seconds to go/)).toBeVisible();
  await button(topDialog(page), 'Cancel').click();
  expect(await noticesOf(mother)).toHaveLength(3);

  await page.goto('/');
  await pick(page, 'Import PDF', EXCURSION);
  await button(page, 'Watch an ad').click();
  await expectReview(page);
  expect(await noticesOf(mother)).toHaveLength(4);
});

test('11. Offline capture', async ({ openPhone, server, camera }) => {
  const network = await networkTo(server);
  const phone = await openPhone({ baseURL: network.url });
  const { page, context } = phone;
  await phone.createFamily();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await network.airplaneMode(context, true);
  await page.reload();
  await expect(page.locator('#root').getByText('Offline — changes will sync')).toBeVisible();
  await photograph(page, camera, PHOTOS.slice(0, 1));
  await expect(page.getByText('Queued', { exact: true }).first()).toBeVisible();
  await page.reload();
  await expect(page.getByText('Queued', { exact: true }).first()).toBeVisible();

  await network.airplaneMode(context, false);
  await expectReview(page);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(/遠足/);
});

test('12. Delete', async ({ mother, father, server }) => {
  const push = await allowPush(father);
  await mother.addNotice(letter('発表会のお知らせ'));
  await mother.addNotice('遠足のお知らせ\n参加票を5月20日(水)までに提出してください。');
  for (const { page } of [mother, father]) await openNotices(page);
  await expect(cards(father.page)).toHaveCount(2);

  await cards(mother.page).filter({ hasText: '遠足' }).click();
  await button(mother.page, 'Delete notice').click();
  await button(topDialog(mother.page), 'Delete').click();
  for (const { page } of [mother, father]) await expect(cards(page)).toHaveText([/発表会/]);

  await remindAt(server, '2026-05-19T20:00:00');
  await expect.poll(push.shown).toContain('申込書');
  expect(await push.shown()).not.toContain('参加票');
});
