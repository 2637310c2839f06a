import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import ICAL from 'ical.js';
import { addItem, addSchoolMonth, addTag } from './support/school-month';
import { button } from './support/steps';
import { expect, fixture, test } from './support/test';

const rowsOf = (page, group = '') => page.getByTestId(new RegExp(`^entry-${group}`));
const tab = (page, name) => page.getByRole('link', { name });

const SIBLINGS_NOTICE = `引き渡し訓練のお知らせ
下記のとおり引き渡し訓練を行います。
日時 5月12日(火) 14:00
引き渡しカードを5月8日(金)までに提出してください。`;

test('Home names and filters by child, and a tick is one child’s, shows who made it and moves no row', async ({
  mother,
  father,
}) => {
  const { page } = mother;
  const { ren, hana } = await addSchoolMonth(mother);
  const drill = await mother.addNotice(SIBLINGS_NOTICE);
  await mother.api('PATCH', `/notices/${drill.id}`, { children: { [ren.id]: true, [hana.id]: true } });
  const card = drill.items.find(({ kind }) => kind === 'submit');
  const { user } = await father.api('GET', '/me');
  await father.api('PATCH', `/items/${card.id}`, { assigneeId: user.id });

  const cardOf = (phone, name) =>
    rowsOf(phone.page, 'thisWeek').filter({ hasText: card.title }).filter({ hasText: name });
  await expect(cardOf(mother, 'れん')).toContainText('Father will do it');
  await expect(cardOf(mother, 'れん')).toContainText(drill.title);

  await test.step('one child’s rows', async () => {
    await page.getByRole('radio', { name: 'はな' }).click();
    await expect(rowsOf(page).filter({ hasText: 'れん' })).toHaveCount(0);
    await expect(cardOf(mother, 'はな')).toBeVisible();
    await page.getByRole('radio', { name: 'Everyone' }).click();
  });

  await test.step('the other parent ticks one sibling’s', async () => {
    const before = await cardOf(mother, 'はな').boundingBox();
    await cardOf(father, 'れん').getByRole('checkbox').click();
    await expect(cardOf(mother, 'れん')).toContainText('Done by Father');
    await expect(cardOf(mother, 'はな').getByRole('checkbox')).not.toBeChecked();
    expect(await cardOf(mother, 'はな').boundingBox()).toEqual(before);
  });

  await test.step('it leaves Home with the screen, and can be unticked among the done items', async () => {
    await tab(page, 'Notices').click();
    await tab(page, 'Home').click();
    await expect(cardOf(mother, 'れん')).toHaveCount(0);
    await page.goto('/done');
    await rowsOf(page, 'done').getByRole('checkbox').press('Space');
    await button(page, 'Back').click();
    await expect(cardOf(mother, 'れん').getByRole('checkbox')).not.toBeChecked();
  });

  await test.step('a reminder opens Home at its day, where things stand under their event', async () => {
    await page.goto('/?date=2026-05-22');
    await expect(rowsOf(page).filter({ hasText: 'May 22' }).first()).toBeInViewport();
    const outing = rowsOf(page, 'later').filter({ hasText: /はな.*Event.*9:15/ });
    await outing.getByRole('button', { name: /^Bring.*水筒/ }).click();
    await expect(outing.getByRole('checkbox', { name: /水筒/ })).toBeVisible();
  });
});

test.describe('on the evening before an outing', () => {
  test.use({ now: '2026-05-21T19:30:00+09:00' });

  test('Home leads with each child’s bag: things, weekly things, money and an early dismissal', async ({ mother }) => {
    const { page } = mother;
    const { ren } = await addSchoolMonth(mother);
    await mother.addNotice(`桜堤小学校
下校時刻のお知らせ
5月22日(金) 13:30下校
教材費1,200円を5月22日(金)までに提出してください。`);
    await addItem(mother, { kind: 'bring', title: '給食袋', weekdays: [5], childIds: [ren.id] });

    await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Tomorrow’s bag');
    const [rens, hanas] = [page.getByTestId('bag-れん'), page.getByTestId('bag-はな')];
    await expect(hanas.getByRole('checkbox', { name: /水筒/ })).toBeVisible();
    await expect(rens).toContainText('Money to hand over: ¥1,200');
    await expect(rens).toContainText('13:30');
    await rens.getByRole('checkbox', { name: '給食袋' }).click();
    await expect(rens.getByRole('checkbox', { name: '給食袋' })).toBeChecked();

    await test.step('next week the weekly thing is needed again', async () => {
      await tab(page, 'Calendar').click();
      await page.getByRole('button', { name: /^Fri, May 29/ }).click();
      await expect(page.getByRole('dialog').getByRole('checkbox', { name: '給食袋' })).not.toBeChecked();
      await page.keyboard.press('Escape');
    });

    await test.step('the week prints on one A4 sheet, however full it is', async () => {
      const title = '<b>保護者会の出欠票と、来年度の役員についてのアンケート</b>';
      for (let count = 0; count < 60; count++) {
        await addItem(mother, { kind: 'submit', title: `${title}${count}`, date: `2026-05-${18 + (count % 5)}` });
      }
      await expect(page.getByRole('button', { name: /^Fri, May 22.*b>59/ })).toBeVisible();
      await button(page, 'Print a week').click();
      await page.getByRole('button', { name: /^This week/ }).click();
      const paper = await mother.context.newPage();
      await paper.setContent(await page.locator('iframe').getAttribute('srcdoc'));
      await expect(paper.getByRole('row').filter({ hasText: '5/22' })).toContainText(['水筒']);
      await expect(paper.getByText(title)).toHaveCount(60);
      const pdf = (await paper.pdf({ preferCSSPageSize: true })).toString('latin1');
      expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
      expect(pdf).toMatch(/MediaBox \[0 0 59[45][\d.]* 84[12]/);
    });
  });
});

test.describe('on the day after an outing', () => {
  test.use({ now: '2026-05-23T10:00:00+09:00' });

  test('the things that nobody ticked share one overdue row, which opens into their checklist', async ({ mother }) => {
    await mother.addNotice([fixture('notices/excursion-two-pages.pdf')]);
    const leftovers = rowsOf(mother.page, 'overdue').filter({ hasText: 'Bring' });
    await expect(leftovers).toHaveText([/Things for 春の親子遠足.*お弁当, 水筒/]);
    await leftovers.getByRole('button', { name: /^Bring/ }).click();
    await leftovers.getByRole('checkbox', { name: 'お弁当' }).click();
    await expect(leftovers.getByRole('checkbox', { checked: true })).toHaveText([/お弁当/]);
  });
});

test('a child added under Family gets the school’s notices, and advances in April', async ({ mother, server }) => {
  const { page } = mother;
  await tab(page, 'Family').click();
  await page.getByRole('button', { name: /^Add a child/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Please fill this in.');
  await page.getByRole('textbox', { name: 'Child’s name' }).fill('れん');
  await page.getByRole('button', { name: /^Grade/ }).click();
  await page.getByRole('radio', { name: 'Grade 3' }).click();
  await page.getByRole('textbox', { name: 'Schools and lessons' }).fill('桜堤小学校\nピアノ');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await mother.api('GET', '/notices')).children).toHaveLength(1);

  await mother.addNotice([fixture('notices/grade3-may-newsletter.pdf')], { confirm: false });
  await tab(page, 'Home').click();
  await expect(rowsOf(page, 'thisWeek').first()).toContainText(/れん.*Unchecked/);

  await server.setClock('2027-04-01T08:00:00+09:00');
  await mother.context.clock.setSystemTime(await server.now());
  await page.goto('/family');
  await expect(page.getByRole('button', { name: /^れん/ })).toContainText('Grade 4 · 桜堤小学校 · ピアノ');
});

test('notices are filtered by tags and child, found by any spelling, restored, and opened beside the list', async ({
  mother,
}) => {
  const { page } = mother;
  const { newsletter, excursion } = await addSchoolMonth(mother);
  const shoes = await mother.addNotice('持ち帰りについて\n金曜日に上ばきを持ち帰ります。洗ってください。');
  const [school, todo] = [await addTag(mother, 'School'), await addTag(mother, 'Needs action')];
  await mother.api('PATCH', `/notices/${newsletter.id}`, { tags: { [school.id]: true }, pinned: true });
  await mother.api('PATCH', `/notices/${shoes.id}`, { tags: { [school.id]: true, [todo.id]: true } });
  const cards = page.getByTestId('notice-card');
  const chip = (name) => page.getByRole('checkbox', { name });

  await tab(page, 'Notices').click();
  await expect(cards).toContainText([/Pinned/, shoes.title, excursion.title]);
  await chip('School').click();
  await expect(cards).toHaveCount(2);
  await chip('Needs action').click();
  await expect(cards).toContainText([shoes.title]);
  await expect(cards).toHaveCount(1);
  await chip('はな').click();
  await button(page, 'Clear the filter').click();
  await expect(cards).toHaveCount(3);

  await test.step('tags are counted, keep their names apart, and come off when deleted', async () => {
    await button(page, 'Tags').click();
    await page.getByRole('button', { name: 'School 2 notices' }).click();
    await page.getByRole('textbox', { name: 'Tag name' }).fill('NEEDS ACTION');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toContainText('That name is already in use.');
    await button(page, 'Delete').click();
    await page.getByRole('dialog', { name: 'Delete “School”?' }).getByRole('button', { name: 'Delete' }).click();
    await button(page, 'Back').click();
    await expect(cards.filter({ hasText: 'School' })).toHaveCount(0);
  });

  await test.step('Trash gives a notice back', async () => {
    await mother.api('DELETE', `/notices/${shoes.id}`);
    await expect(cards).toHaveCount(2);
    await button(page, 'Trash').click();
    await expect(page.getByText('30 days left')).toBeVisible();
    await page.getByRole('button', { name: /^Restore/ }).click();
    await button(page, 'Back').click();
    await expect(cards).toHaveCount(3);
  });

  await test.step('every spelling of 上履き finds it, and a wide window opens it beside the results', async () => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await button(page, 'Search notices').click();
    const result = page.getByTestId('search-result').filter({ hasText: shoes.title });
    for (const spelling of ['上履き', 'うわばき', '上靴', 'ｳﾜﾊﾞｷ']) {
      await page.getByRole('textbox').fill('');
      await expect(result).toHaveCount(0);
      await page.getByRole('textbox').fill(spelling);
      await expect(result.getByTestId('highlight')).toHaveText('上ばき');
    }
    await result.click();
    await expect(page.getByRole('region').getByTestId('highlight').first()).toBeInViewport();
    await expect(result).toBeInViewport();
  });
});

test('Trash deletes one notice for ever, or all of them, after asking', async ({ mother }) => {
  const { page } = mother;
  const notices = [];
  for (const title of ['遠足', '運動会', '参観日']) {
    const notice = await mother.addNotice(`${title}のお知らせ\n水筒を持たせてください。`);
    await mother.api('DELETE', `/notices/${notice.id}`);
    notices.push(notice);
  }
  const onServer = async () => (await mother.api('GET', '/notices')).notices.length;
  await page.goto('/trash');
  await button(page, `Delete ${notices[0].title} for ever`).click();
  await button(page, 'Delete for ever').click();
  await expect.poll(onServer).toBe(2);
  await button(page, 'Empty Trash').click();
  await expect(page.getByText('Delete 2 notices for ever?')).toBeVisible();
  await button(page, 'Delete for ever').click();
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await expect.poll(onServer).toBe(0);
});

test('Settings makes and revokes a child’s calendar feed, and exports everything', async ({ mother }) => {
  const { page, context } = mother;
  await addSchoolMonth(mother);
  await button(page, 'Settings').click();

  await page.getByRole('button', { name: /^Calendar feeds/ }).click();
  await button(page, 'Make a feed').click();
  await button(page, 'はな').click();
  const url = await page.getByTestId('feed-url').innerText();
  const events = new ICAL.Component(ICAL.parse(await (await context.request.get(url)).text()))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
  expect(events.map(({ startDate }) => startDate.toJSDate().toISOString())).toContain('2026-05-22T00:15:00.000Z');
  expect(events.filter(({ summary }) => summary.includes('れん'))).toEqual([]);
  await button(page, 'Revoke').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByText('No feeds yet')).toBeVisible();
  await expect(await context.request.get(url)).not.toBeOK();

  await button(page, 'Back').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export everything/ }).click();
  const files = unzipSync(await readFile(await (await download).path()));
  const endings = Object.keys(files).map((name) => name.split('.').at(-1));
  expect(endings).toEqual(expect.arrayContaining(['pdf', 'json', 'ics']));
  const original = await readFile(fixture('notices/excursion-two-pages.pdf'));
  expect(Object.values(files).some((bytes) => original.equals(bytes))).toBe(true);
});

test('a long Home draws the rows near the screen, in order, and answers the keyboard and a long press', async ({
  mother,
}) => {
  const { page, context } = mother;
  const { id: noticeId } = await mother.addNotice(SIBLINGS_NOTICE);
  const titles = Array.from({ length: 60 }, (_, at) => `書類 ${at + 10}`);
  const dayOf = (at) => new Date(Date.UTC(2026, 5, 1 + at)).toISOString().slice(0, 10);
  await Promise.all(titles.map((title, at) => addItem(mother, { noticeId, kind: 'submit', title, date: dayOf(at) })));
  const tick = (title) => page.getByRole('checkbox', { name: title });
  const drawnTitles = async () => (await rowsOf(page).allTextContents()).flatMap((row) => row.match(/書類 \d\d/) ?? []);
  // A busy machine may scroll past the row before it is looked for, so each turn goes towards it.
  const wheelTo = (title) =>
    expect(async () => {
      if (await tick(title).count()) await tick(title).scrollIntoViewIfNeeded({ timeout: 1000 });
      else await page.mouse.wheel(0, ((await drawnTitles()).at(-1) ?? '') < title ? 600 : -500);
      await expect(tick(title)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });

  await page.mouse.move(200, 400);
  await wheelTo('書類 69');
  await expect(tick('書類 25')).toHaveCount(0);
  const drawn = await drawnTitles();
  expect(drawn).toEqual(titles.filter((title) => drawn.includes(title)));
  await wheelTo('書類 25');

  await tick('書類 25').press('Space');
  await expect(tick('書類 25')).toBeChecked();

  await test.step('the offline banner pushes Home down, and is not covered by it', async () => {
    await context.setOffline(true);
    await page.getByRole('banner').click({ trial: true });
  });

  await button(page, /書類 25/).click({ delay: 900 });
  await expect(page.getByRole('dialog', { name: '書類 25' })).toBeVisible();
  await expect(page).toHaveURL(/\/item\//);
});
