import { expect } from './test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

export const topDialog = (page) => page.getByRole('dialog').last();

/** Add, then one of the sheet's pickers. */
export async function pick(page, picker, files) {
  await button(page, 'Add').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, picker).click()]);
  await chooser.setFiles(files);
}

export async function openCamera(page) {
  await button(page, 'Add').click();
  await button(page, 'Take photo').click();
}

/** Add, then Camera, with a shot of each photo, then Done. */
export async function photograph(page, camera, photos) {
  await openCamera(page);
  for (const [taken, photo] of photos.entries()) {
    await camera.pointAt(photo);
    await page.locator('video').evaluate(async (video) => {
      for (let frames = 0; frames < 4; frames++) await new Promise((shown) => video.requestVideoFrameCallback(shown));
    });
    await button(page, 'Shutter').click();
    await expect(page.getByText(new RegExp(`^${taken + 1} pages?$`))).toBeVisible();
  }
  await button(page, 'Done').click();
}

export function expectReview(page, name = 'Review') {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible({ timeout: 60_000 });
}
