import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { button, expectReview, pick, topDialog } from './support/steps';
import { expect, fixture, test } from './support/test';

const EXCURSION = fixture('notices/excursion-two-pages.pdf');
const noticeOf = (phone, id) => phone.api('GET', `/notices/${id}`);
const itemOf = async (phone, id, title) => (await noticeOf(phone, id)).items.find((item) => item.title.includes(title));
const checkbox = (within, name) => within.getByRole('checkbox', { name, exact: typeof name === 'string' });
/** The thumbnail stands in until the full page has come. */
const isPainted = (images) =>
  expect.poll(() => images.evaluateAll((all) => all.some((image) => image.naturalWidth > 1000))).toBe(true);

/** `page.goBack` would wait for a navigation that the page holds back. */
async function pressBrowserBack({ context, page }) {
  const browser = await context.newCDPSession(page);
  const { currentIndex, entries } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
}

test.describe('at the end of May', () => {
  test.use({ now: '2026-05-27T16:00:00+09:00' });

  test('a month’s schedule for a third-grader takes two taps on a small phone, and folded rows come back', async ({
    openPhone,
  }) => {
    const phone = await openPhone({ viewport: { width: 360, height: 640 } });
    const { page } = phone;
    await phone.createFamily();
    await phone.addChild('れん', { grade: 3 });
    await phone.addChild('みお', { grade: 6 });
    await pick(page, 'Import PDF', fixture('notices/june-dismissal-times.pdf'));
    await expectReview(page);
    const id = page.url().split('/').at(-2);
    const rows = page.getByTestId('review-item');
    await expect(rows.filter({ hasText: 'プール清掃' })).toContainText('みお');

    for (const control of [checkbox(page, 'みお'), button(page, 'Save')])
      await expect(control).toBeInViewport({ ratio: 1 });
    await checkbox(page, 'みお').tap();
    await expect(rows.filter({ hasText: /プール清掃|交通安全教室|全校朝会/ })).toHaveCount(0);
    await expect(rows.filter({ hasText: /水泳の同意書|振替休業日|学校徴収金/ })).toHaveCount(3);
    await expect(rows.filter({ hasText: '学校公開' }).getByTestId('review-thing')).toHaveText(['保護者証', '上履き']);
    await expect(page.locator('input:focus, textarea:focus')).toHaveCount(0);
    await save(page);

    await button(page, /rows folded away/).click();
    await button(page, /^Restore: 交通安全教室/).click();
    await expect(page.getByTestId('notice-item').filter({ hasText: '交通安全教室' })).toBeVisible();
    await expect.poll(() => itemOf(phone, id, '交通安全教室')).toMatchObject({ kept: true });
    await page.goto('/');
    await expect(checkbox(page, /交通安全教室/)).toBeVisible();
    await expect(checkbox(page, /プール清掃|全校朝会/)).toHaveCount(0);
  });
});

test('a second child added in Review gets the notice and its nursery, instead of the first', async ({ mother }) => {
  const { page } = mother;
  await mother.addChild('れん', { grade: 3, places: ['桜堤小学校'] });
  const { id } = await mother.addNotice([EXCURSION], { confirm: false });
  await page.goto(`/notice/${id}/review`);
  await button(page, 'Add a child').click();
  await topDialog(page).getByRole('textbox', { name: 'Child’s name' }).fill('はな');
  await button(topDialog(page), 'Save').click();
  await expect(checkbox(page, 'れん')).not.toBeChecked();
  await save(page);
  const chosen = async () => {
    const [{ children }, { childIds }] = [await mother.api('GET', '/notices'), await noticeOf(mother, id)];
    return children.filter((child) => childIds.includes(child.id));
  };
  await expect.poll(chosen).toMatchObject([{ name: 'はな', places: ['こもれびの丘保育園'] }]);
});

test('a doubtful date comes first with its line of the paper, and one tap moves it and its things', async ({
  mother,
}) => {
  const { page } = mother;
  const text =
    '遠足のお知らせ\n参加票を5月13日(水)までに提出してください。\n日時 5月22日(木) 9:00\n持ち物 水筒、お弁当';
  const { id } = await mother.addNotice(text, { confirm: false });
  await page.goto(`/notice/${id}/review`);
  const doubt = page.getByTestId('doubt');
  await expect(page.getByTestId('review-item').first()).toContainText('遠足');
  await expect(doubt).toContainText('The date and its weekday disagree');
  await expect(doubt.getByTestId('crop').getByTestId('mark-chosen')).toBeVisible();
  const deadline = button(page, /^Submit, .*参加票/);
  const before = await deadline.boundingBox();
  await checkbox(doubt, 'Thu 5/21').click();
  await expect(checkbox(doubt, 'Thu 5/21')).toBeChecked();
  expect((await deadline.boundingBox()).y).toBe(before.y);
  await save(page);
  for (const title of ['遠足', '水筒', 'お弁当']) {
    const dated = async () =>
      (await noticeOf(mother, id)).items.find((item) => item.kind !== 'submit' && item.title.includes(title));
    await expect.poll(dated).toMatchObject({ date: '2026-05-21', doubt: null });
  }
});

test('Review shows each item’s line, asks before losing text, and leaves a spouse’s edits alone', async ({
  mother,
  father,
}) => {
  const { page } = mother;
  await pick(page, 'Import PDF', EXCURSION);
  await expectReview(page);
  const id = page.url().split('/').at(-2);
  const slip = await itemOf(mother, id, '参加票');

  await button(page, /^Submit, .*参加票/).click();
  await isPainted(topDialog(page).getByTestId('crop').locator('img'));
  await topDialog(page).getByTestId('crop').click();
  await expect(topDialog(page).getByRole('heading')).toHaveText(`Page ${slip.place.page + 1} of 2`);
  await expect(topDialog(page).getByTestId('mark-chosen')).toBeInViewport();
  await pressBrowserBack(mother);
  await topDialog(page).getByRole('textbox', { name: 'Note' }).fill('印鑑を忘れずに');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await father.api('PATCH', `/items/${slip.id}`, { date: '2026-05-14' });
  await father.api('PATCH', `/notices/${id}`, { issuer: 'こもれび保育園' });
  await expect(button(page, 'Date: Thu 5/14')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Bring, おしぼり').click();
  await button(page, 'Delete').click();
  await button(page, 'Add item').click();
  await button(page, 'Done').click();
  await expect(topDialog(page)).toContainText('Please fill this in.');
  await topDialog(page).getByRole('textbox', { name: 'Title' }).fill('バスの席を決める');
  await button(page, 'Done').click();
  await button(page, 'New tag').click();
  await topDialog(page).getByRole('textbox').fill('保育園');
  await button(topDialog(page), 'Save').click();

  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('');
  await button(page, 'Save').click();
  await expect(title).toBeFocused();
  await title.fill('親子遠足');
  for (const leave of [() => button(page, 'Back').click(), () => pressBrowserBack(mother)]) {
    await leave();
    await button(page, 'Keep editing').click();
  }
  await save(page);

  await expect
    .poll(() => noticeOf(father, id))
    .toMatchObject({ status: 'confirmed', title: '親子遠足', issuer: 'こもれび保育園', tagIds: [expect.any(String)] });
  expect(await itemOf(father, id, '参加票')).toMatchObject({ date: '2026-05-14', note: '印鑑を忘れずに' });
  expect(await itemOf(father, id, 'バスの席')).toMatchObject({ source: 'user' });
  expect(await itemOf(father, id, 'おしぼり')).toBeUndefined();
  expect(await itemOf(father, id, '水筒')).toMatchObject({ source: 'ai' });
});

test('an item is taken on, ticked, put in a calendar, shared, postponed and deleted, in sight of the spouse', async ({
  mother,
  father,
}) => {
  const { page } = mother;
  const { id } = await mother.addNotice([EXCURSION]);
  await mother.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/notice/${id}`);
  await expect(page.getByText('Not yet: Father')).toBeVisible();
  await expect(page.getByTestId('mark-item').nth(3)).toBeVisible();
  await father.page.goto(`/notice/${id}?q=うわばき`);
  await expect(page.getByText('Seen by Mother, Father')).toBeVisible();
  await expect(father.page.getByTestId('current-match').getByTestId('mark-match')).toBeInViewport();

  await button(father.page, /^Submit, .*参加票/).click();
  await checkbox(father.page, 'I’ll do it').click();
  await expect(page.getByText('Father will do it')).toBeVisible();
  await checkbox(topDialog(father.page), /参加票/).click();
  await button(page, /^Submit, .*参加票/).click();
  await expect(topDialog(page)).toContainText('Done by Father');
  await page.keyboard.press('Escape');

  const outing = (day) => button(page, new RegExp(`^Event, 春の親子遠足, Fri ${day}`));
  await outing('5/22').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Add to calendar').click()]);
  const calendar = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')));
  const [event, ...others] = calendar.getAllSubcomponents('vevent').map((each) => new ICAL.Event(each));
  expect([event.startDate.toJSDate().toISOString(), others]).toEqual(['2026-05-22T00:15:00.000Z', []]);
  expect(event.description).toContain('水筒');
  await button(page, 'Share as text').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^春の親子遠足.*\nFri 5\/22 9:15\nBring: .*水筒/,
  );

  await button(page, 'Postpone to Fri 5/29').click();
  await expect.poll(() => itemOf(father, id, '水筒')).toMatchObject({ date: '2026-05-29' });
  await button(page, 'Undo').click();
  await expect(button(page, 'Postpone to Fri 5/29')).toBeVisible();
  await outing('5/22').click();
  await button(page, 'Delete').click();
  await expect.poll(() => itemOf(father, id, '水筒')).toBeUndefined();
  await button(page, 'Undo').click();
  await expect.poll(() => itemOf(father, id, '水筒')).toMatchObject({ date: '2026-05-22' });

  const [original] = await Promise.all([page.waitForEvent('download'), button(page, 'Share original').click()]);
  expect(original.suggestedFilename()).toBe('春の親子遠足のお知らせ.pdf');
  expect((await readFile(await original.path())).equals(await readFile(EXCURSION))).toBe(true);
});

test.describe('before sports day', () => {
  test.use({ now: '2026-09-28T16:00:00+09:00' });

  test('a moved date and a sheet that both parents added are offered, and nothing is merged unasked', async ({
    mother,
    father,
  }) => {
    const change = fixture('notices/sports-day-date-change.pdf');
    const first = await mother.addNotice('運動会のお知らせ\n日時 10月3日(土) 9:00\n持ち物 はちまき、水筒');
    const { id } = await mother.addNotice([change], { confirm: false });
    await mother.page.goto(`/notice/${id}/review`);
    await expect(mother.page.getByTestId('move')).toContainText('Sat 10/3 → Sat 10/17');
    await save(mother.page);
    expect(await itemOf(mother, first.id, '運動会')).toMatchObject({ date: '2026-10-03' });

    await button(mother.page, 'Edit').click();
    await mother.page.getByRole('radio', { name: 'Move it' }).click();
    await save(mother.page);
    await expect.poll(() => itemOf(mother, first.id, 'はちまき')).toMatchObject({ date: '2026-10-17' });
    await expect(checkbox(father.page, '運動会')).toHaveCount(1);

    await pick(father.page, 'Import PDF', change);
    await expect(father.page.getByTestId('duplicate')).toContainText('Mother added “運動会の日程変更について”');
    await button(father.page, 'Delete this one').click();
    await expect(checkbox(father.page, /参観者届/)).toHaveCount(1);
    expect(await noticeOf(father, id)).toMatchObject({ deletedAt: null });
  });
});
