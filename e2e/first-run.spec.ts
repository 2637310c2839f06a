import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../server/test/spawn-server';
import { button, expectReview } from './support/steps';
import { expect, test } from './support/test';

test("a newcomer's sample is read, ticked and found, costs nothing, and is all there after a restart", async ({
  openPhone,
  now,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'otayori-first-run-'));
  const env = { OTAYORI_DATA_DIR: folder, OTAYORI_WEB_DIR: process.env.OTAYORI_WEB_DIR };
  let server = await spawnServer({ realReader: true, env, now });
  try {
    const phone = await openPhone({ baseURL: server.url, locale: 'ja-JP' });
    const { page, context } = phone;
    await phone.createFamily();
    await button(page, '見本のおたよりで試す').click();
    await expectReview(page, '内容の確認');
    await button(page, '保存').click();
    await button(page, '戻る').click();
    const deadline = page.getByTestId('entry-thisWeek').filter({ hasText: '提出' }).first();
    await deadline.getByRole('checkbox').click();
    await expect
      .poll(async () => (await phone.api('GET', '/notices')).items.filter(({ done }) => done))
      .toHaveLength(1);
    expect((await phone.api('GET', '/me')).allowance.freeLeft).toBe(3);

    const before = await phone.api('GET', '/notices');
    await server.stop();
    server = await spawnServer({ realReader: true, env: { ...env, PORT: new URL(server.url).port }, now });

    // Only the cookie comes along, as when Safari has erased an idle site's storage.
    const storageState = { cookies: await context.cookies(), origins: [] };
    const wiped = await openPhone({ baseURL: server.url, locale: 'ja-JP', storageState });
    await wiped.page.goto('/');
    await button(wiped.page, 'はじめる').click();
    await button(wiped.page, '検索').click();
    await wiped.page.getByRole('searchbox').or(wiped.page.getByRole('textbox')).fill('上履き');
    await expect(wiped.page.getByTestId('search-result')).toHaveCount(1);
    expect((await wiped.api('GET', '/notices')).items).toEqual(before.items);
    await expect(page.locator('#root').getByText(/^オフライン/)).toBeHidden({ timeout: 20_000 });
  } finally {
    await server.stop();
    await rm(folder, { recursive: true });
  }
});
