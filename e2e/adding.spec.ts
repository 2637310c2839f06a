import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../server/test/spawn-server';
import { networkTo } from './support/network';
import { phoneOf } from './support/phone';
import { allowPush } from './support/push';
import { slip } from './support/slip';
import { button, expectReview, openCamera, pick, topDialog } from './support/steps';
import { expect, fixture, LAN_HOST, test } from './support/test';

const STACK = 25;
const PHOTO = fixture('notices/excursion-two-pages.photo-1.jpg');
const noticesOf = async (phone) => (await phone.api('GET', '/notices')).notices.filter(({ deletedAt }) => !deletedAt);
const title = (page) => page.getByRole('textbox', { name: 'Title' });

const choose = async (page, control, files) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
};

test('a picked stack is read in the background, reviewed one after another, and told to the family once', async ({
  mother,
  father,
  server,
}) => {
  const { page } = mother;
  const push = await allowPush(father);
  const sheets = await Promise.all(
    Array.from({ length: STACK }, (_, at) => slip(`sheet-${at}`, `Return the form by June ${at + 1}.`)),
  );
  await pick(page, 'Choose from photos/screenshots', sheets);
  await page
    .getByRole('radiogroup', { name: 'Sheet 2', exact: true })
    .getByRole('radio', { name: 'Next page' })
    .click();
  await button(page, `Add ${STACK - 1} notices`).click();
  await button(page, `Review ${STACK - 1} notices`).click({ timeout: 90_000 });
  await expect(page.getByTestId('page')).toHaveCount(2);
  for (let more = STACK - 2; more >= 0; more--) {
    await expect(page.getByText(`${more + 1} more`, { exact: true })).toHaveCount(0);
    await button(page, 'Save').click();
  }
  await expect(page.getByText('All reviewed')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect.poll(push.shown).toContain(`${STACK - 1} new notices`);
  await server.settled();
  expect((await push.shown()).match(/new notice/gi)).toHaveLength(1);
});

test('each file that cannot be read is refused with its cause, and leaves nothing behind', async ({ mother }) => {
  const { page } = mother;
  const causes = {
    'cut-short.pdf': /damaged/,
    'empty.jpg': /empty\.jpg: This file is empty/,
    'password.pdf': /needs a password/,
    'thirty-one-pages.pdf': /up to 30 PDF pages/,
    'web-page-saved-as.pdf': /not an image or a PDF/,
  };
  expect(await readdir(fixture('awkward/refused'))).toEqual(Object.keys(causes));
  for (const [name, cause] of Object.entries(causes)) {
    await pick(
      page,
      name.endsWith('.pdf') ? 'Import PDF' : 'Choose from photos/screenshots',
      fixture(`awkward/refused/${name}`),
    );
    await expect(page.getByRole('alert')).toHaveText(cause);
    await button(page, 'Choose another').click();
    await button(page, 'Close').click();
    await expect(page.getByText('No notices yet — add your first one.')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
  expect(await noticesOf(mother)).toEqual([]);
});

test('a damaged page is left out, and a blank one is retaken', async ({ mother, camera }) => {
  const { page } = mother;
  const damaged = { name: 'damaged.png', mimeType: 'image/png', buffer: Buffer.alloc(1000) };
  await pick(page, 'Choose from photos/screenshots', [await slip('blank'), damaged]);
  await page.getByRole('radio', { name: 'Next page' }).click();
  await button(page, 'Add 1 notice').click();
  await expect(page.getByRole('alert')).toContainText('damaged');
  await button(page, 'Leave out: Page 2').click();
  await expect(page.getByRole('alert')).toContainText('No text could be read', { timeout: 60_000 });
  await camera.pointAt(PHOTO);
  await button(page, 'Retake: Page 1').click();
  await button(page, 'Shutter').click();
  await expectReview(page);
  await expect(title(page)).toHaveValue(/遠足/);
  expect(await noticesOf(mother)).toMatchObject([{ pageCount: 1 }]);
});

test('a browser with no live camera says why, and over plain HTTP lends the system’s camera', async ({
  openPhone,
  server,
}) => {
  const denied = await openPhone({ permissions: [] });
  await denied.createFamily();
  await openCamera(denied.page);
  await expect(denied.page.getByText('The camera is not allowed')).toBeVisible();

  const { page } = await openPhone({ baseURL: server.url.replace(/\/\/[^:]+/, `//${LAN_HOST}`) });
  await page.goto('/');
  await button(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mother');
  await page.getByRole('textbox', { name: 'Family name' }).fill('Tanaka-ke');
  await button(page, 'Create family').click();
  await openCamera(page);
  await choose(page, button(page, 'Shutter'), await slip('photo', 'Return the form by June 1.'));
  await button(page, 'Done').click();
  await expectReview(page);
  await expect(button(page, /^Submit, .*6\/1/)).toBeVisible();
});

test('notices come by a drop, a paste, the share target and the text box', async ({ mother }) => {
  const { page } = mother;
  const pdf = [...(await readFile(fixture('notices/sports-day-date-change.pdf')))];
  const mail = (subject) => `${subject}\n申込書を5月20日(水)までに提出してください。`;
  const reviewed = async (expected) => {
    await expectReview(page);
    await expect(title(page)).toHaveValue(expected);
    await button(page, 'Back').click();
  };

  await page.evaluate((bytes) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([new Uint8Array(bytes)], 'notice.pdf', { type: 'application/pdf' }));
    document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
  }, pdf);
  await reviewed(/運動会/);

  await mother.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), mail('水泳教室のご案内'));
  await page.keyboard.press('ControlOrMeta+V');
  await button(page, 'Read it').click();
  await reviewed('水泳教室のご案内');

  await button(page, 'Add').click();
  await button(page, 'Paste text').click();
  await topDialog(page).getByRole('textbox').fill(mail('PTA総会のお知らせ'));
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Read it').click();
  await reviewed('PTA総会のお知らせ');

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.evaluate((text) => {
    const form = Object.assign(document.createElement('form'), {
      action: '/share-target',
      method: 'POST',
      enctype: 'multipart/form-data',
    });
    form.append(Object.assign(document.createElement('textarea'), { name: 'text', value: text }));
    document.body.appendChild(form).submit();
  }, mail('写真販売のお知らせ'));
  await button(page, 'Read it').click();
  await reviewed('写真販売のお知らせ');
  expect((await noticesOf(mother)).map(({ sourceType }) => sourceType).sort()).toEqual(['pdf', 'text', 'text', 'text']);
});

test('an item with no paper and a weekly thing are added from the Add Sheet', async ({ mother }) => {
  const { page } = mother;
  await button(page, 'Add').click();
  await button(page, 'Item with no paper').click();
  await title(page).fill('雑巾代');
  await page.getByRole('radio', { name: 'Submit' }).click();
  await page.getByRole('textbox', { name: 'Amount in yen' }).fill('１，２００円');
  await button(page, 'Date: No date').click();
  await button(topDialog(page), 'Tomorrow').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('entry-thisWeek')).toContainText('¥1,200');

  await button(page, 'Add').click();
  await button(page, 'Weekly thing').click();
  await title(page).fill('給食袋');
  await page.getByRole('checkbox', { name: 'Thu' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await mother.api('GET', '/notices')).items)
    .toMatchObject([
      { title: '雑巾代', kind: 'submit', date: '2026-05-08', noticeId: null },
      { title: '給食袋', kind: 'bring', weekdays: [1, 4] },
    ]);
});

test('a pinned notice opens with its pages in airplane mode, though this phone never looked at them', async ({
  mother,
  openPhone,
  server,
}) => {
  const network = await networkTo(server);
  const father = await openPhone({ baseURL: network.url });
  await father.joinFamily(mother.family);
  await father.page.waitForFunction(() => navigator.serviceWorker.controller);
  const fetched = [];
  father.page.on('requestfinished', (request) => fetched.push(request.url()));
  const { id, pages } = await mother.addNotice([fixture('notices/excursion-two-pages.pdf')]);
  await mother.page.goto(`/notice/${id}`);
  await button(mother.page, 'Pin').click();
  for (const each of pages) await expect.poll(() => fetched.join()).toContain(`${each.id}/image?size=full`);
  await expect(father.page.getByRole('checkbox', { name: /参加票/ })).toBeVisible();

  await network.airplaneMode(father.context, true);
  await father.page.goto(`/notice/${id}`);
  await button(father.page, 'Enlarge page 2 of 2').click();
  const picture = topDialog(father.page).locator('img').last();
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBe(pages[1].width);
  const { width } = await picture.boundingBox();
  await button(father.page, 'Zoom in').click();
  expect((await picture.boundingBox()).width).toBeGreaterThan(width * 1.5);
});

test('“Read again” is suggested once the better engine has arrived, and keeps edits, ticks and deletions', async ({
  openPhone,
  now,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'otayori-engines-'));
  const serve = (env) =>
    spawnServer({
      realReader: true,
      now,
      env: { OTAYORI_DATA_DIR: folder, OTAYORI_WEB_DIR: process.env.OTAYORI_WEB_DIR, ...env },
    });
  let server = await serve({ OTAYORI_OCR: 'tesseract' });
  try {
    const phone = phoneOf((await openPhone({ baseURL: server.url })).page, server);
    const { page } = phone;
    await phone.createFamily();
    const { id, items } = await phone.addNotice([PHOTO]);
    const [ticked, deleted] = items.filter(({ kind }) => kind === 'bring');
    await phone.api('PATCH', `/notices/${id}`, { title: '親子遠足' });
    await phone.api('PATCH', `/items/${ticked.id}`, { done: true });
    await phone.api('DELETE', `/items/${deleted.id}`);
    await page.goto(`/notice/${id}`);
    await expect(button(page, /^Read again/)).toBeVisible();
    await expect(page.getByText('A better reader has arrived')).toHaveCount(0);

    await server.stop();
    server = await serve({ OTAYORI_OCR: 'ppocr', PORT: new URL(server.url).port });
    await page.reload();
    await expect(page.getByText('A better reader has arrived')).toBeVisible();
    await button(page, 'Read again').click();
    await expect(page.getByText('It has been read again')).toBeVisible({ timeout: 60_000 });
    await expect(page.getByText('A better reader has arrived')).toHaveCount(0);
    await expect(page.getByRole('checkbox', { name: ticked.title, exact: true })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: deleted.title, exact: true })).toHaveCount(0);
    expect(await phone.api('GET', `/notices/${id}`)).toMatchObject({
      engine: 'ppocr',
      status: 'confirmed',
      title: '親子遠足',
    });
  } finally {
    await server.stop();
    await rm(folder, { recursive: true });
  }
});
