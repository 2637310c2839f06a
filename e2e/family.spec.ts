import { addItem } from './support/school-month';
import { button, topDialog } from './support/steps';
import { expect, test } from './support/test';

const answer = (page, name) => button(topDialog(page), name).click();
const codeIn = async (page, testId) => (await page.getByTestId(testId).innerText()).replaceAll(' ', '');
const errand = (page) => page.getByRole('checkbox', { name: '健康観察カード' });

test.beforeEach(({ mother }) => addItem(mother, { kind: 'submit', title: '健康観察カード', date: '2026-05-08' }));

test('an invitation link brings a grandmother in, and removal shuts her out and changes the code', async ({
  mother,
  openPhone,
}) => {
  const { page } = mother;
  await mother.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('link', { name: 'Family' }).click();
  const code = await codeIn(page, 'invite-code');
  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toContain(`/join?code=${code}&openExternalBrowser=1`);

  const grandmother = (await openPhone()).page;
  await grandmother.goto(link);
  await grandmother.getByRole('textbox', { name: 'Your name' }).fill('Baaba');
  await button(grandmother, 'Join with code').click();
  await expect(errand(grandmother)).toBeVisible();

  await test.step('the same link later just opens the app, where she can remove nobody', async () => {
    await grandmother.goto(link);
    await grandmother.getByRole('link', { name: 'Family' }).click();
    await expect(grandmother.getByText('2 of 8')).toBeVisible();
    await expect(grandmother.getByRole('button', { name: /^(Remove|Regenerate)/ })).toHaveCount(0);
  });

  await button(page, 'Remove Baaba').click();
  await answer(page, 'Remove');
  await expect(grandmother.getByText('You are no longer in your family')).toBeVisible();
  await expect.poll(() => codeIn(page, 'invite-code')).not.toBe(code);
  await grandmother.getByRole('radio', { name: 'I have a code' }).click();
  await grandmother.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await button(grandmother, 'Join with code').click();
  await expect(grandmother.getByRole('alert')).toContainText('That code was not found');
});

test('when the owner leaves the other parent succeeds, and the last one is warned before the family goes', async ({
  mother,
  father,
}) => {
  for (const { page } of [mother, father]) await page.getByRole('link', { name: 'Family' }).click();
  await button(mother.page, 'Leave family').click();
  await answer(mother.page, 'Leave');
  await expect(button(mother.page, 'Create family')).toBeVisible();

  const { page } = father;
  await expect(page.getByText('Owner · You')).toBeVisible();
  const code = await codeIn(page, 'invite-code');
  await page.getByRole('button', { name: /^Regenerate code/ }).click();
  await expect.poll(() => codeIn(page, 'invite-code')).not.toBe(code);

  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('You are the last member');
  await answer(page, 'Delete account');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a linked device is the same user until it is removed, and a recovery code outlives a forgotten device', async ({
  mother,
  openPhone,
}) => {
  const { page } = mother;
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: '2 days before' }).click();
  await page.getByRole('button', { name: /^Devices/ }).click();
  await button(page, 'Link a device').click();

  const tablet = (await openPhone()).page;
  await tablet.goto(`/link?code=${await codeIn(page, 'link-code')}`);
  await expect(errand(tablet)).toBeVisible();
  await button(tablet, 'Settings').click();
  await expect(tablet.getByRole('radio', { name: '2 days before' })).toBeChecked();

  await answer(page, 'Close');
  await page.getByRole('button', { name: /^Remove/ }).click();
  await answer(page, 'Remove');
  await expect(tablet.getByText('This device was removed from your account')).toBeVisible();

  await test.step('a device that remembers her lets her back in with one tap', async () => {
    await button(page, 'Back').click();
    await button(page, 'Sign out').click();
    await page.getByRole('button', { name: /^Sign out and remember me/ }).click();
    await button(page, 'Sign in').click();
    await expect(errand(page)).toBeVisible();
  });

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('button', { name: /^Sign out and forget/ }).click();
  await answer(page, 'Recovery code');
  await answer(page, 'Show my code');
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await answer(page, 'I have saved it');
  await answer(page, 'Forget this device');
  await button(page, 'Sign in').click();
  await expect(button(page, 'Create family')).toBeVisible();

  await button(tablet, 'Use a recovery code').click();
  await tablet.getByRole('textbox').fill(recoveryCode.toLowerCase());
  await answer(tablet, 'Continue');
  await expect(errand(tablet)).toBeVisible();
});
