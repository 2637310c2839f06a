import { slip } from './support/slip';
import { button, openCamera, topDialog } from './support/steps';
import { expect, GATE_ON, test } from './support/test';

test.use({ settings: GATE_ON });

const STACK = 25;

async function shoot(page, count) {
  await button(page, 'Shutter').click();
  await expect(page.getByText(count, { exact: true })).toBeVisible();
  await expect(button(page, 'Done')).toBeEnabled();
}

test('shooting a stack is never interrupted, survives closing, and the rest waits under one prompt', async ({
  mother,
  camera,
}) => {
  const { page } = mother;
  await camera.pointAt((await slip('sheet', 'Return the form by June 1.')).buffer);
  await openCamera(page);
  for (let shots = 1; shots <= 10; shots++) await shoot(page, `${shots} page${shots > 1 ? 's' : ''}`);
  await expect(page.getByText('A notice can have 10 pages.')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('10 photos have not been added yet.')).toBeVisible();
  await button(page, 'Continue').click();
  for (let pages = 10; pages > 1; pages--) {
    await button(page, `Notice 1 · page ${pages}`).click();
    await button(page, 'Remove this photo').click();
  }

  await page.getByRole('radio', { name: 'Next notice' }).click();
  for (let notices = 2; notices <= STACK; notices++) await shoot(page, `${notices} notices`);
  await button(page, 'Done').click();
  await expect(page.getByText(`${STACK - 3} notices wait for an ad`).filter({ visible: true })).toHaveCount(1);
  expect((await mother.api('GET', '/notices')).notices).toHaveLength(3);

  await page.route(
    '**/api/ads/views',
    (route) => route.fulfill({ status: 503, json: { code: 'UNAVAILABLE', message: '' } }),
    { times: 1 },
  );
  await button(page, 'Watch an ad').click();
  await expect(topDialog(page).getByRole('alert')).toHaveText('Try again later');
  await button(page, 'Cancel').click();
  await button(page, 'Watch an ad').click();
  await expect(page.getByTestId('waiting-ready')).toHaveCount(4, { timeout: 60_000 });
  await expect(page.getByText(`${STACK - 4} notices wait for an ad`).filter({ visible: true })).toHaveCount(1);
});
