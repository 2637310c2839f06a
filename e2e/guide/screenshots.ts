import { allowPush } from '../support/push';
import { addItem, addTag } from '../support/school-month';
import { button, topDialog } from '../support/steps';
import { expect, fixture, test } from '../support/test';
import { newAlbum, SCREEN } from './album';

// The pictures of the user guides and the README. The family and its notices are invented.

const PICTURES = {
  add: ['add', 'stack', 'review'],
  review: ['doubt', 'line', 'folded'],
  home: ['home', 'bag', 'calendar'],
  family: ['family', 'child', 'assign'],
  change: ['duplicate', 'move', 'postpone'],
  find: ['search', 'match', 'notices'],
  settings: ['settings', 'feeds', 'offline'],
};

const FAMILIES = {
  ja: { locale: 'ja-JP', name: '田中家', mother: 'まき', father: 'けん', ren: 'れん', hana: 'はな', tag: '要対応' },
  en: { locale: 'en-US', name: 'Tanaka', mother: 'Maki', father: 'Ken', ren: 'Ren', hana: 'Hana', tag: 'To do' },
};

const WRONG_WEEKDAY = `桜堤小学校
社会科見学のお知らせ
日時 6月12日(木) 8:30
持ち物 お弁当、水筒、探検バッグ
参加票を6月3日(水)までに提出してください。`;

const EARLY_DISMISSAL = `桜堤小学校
下校時刻のお知らせ
5月22日(金) 13:30下校
教材費1,200円を5月22日(金)までに提出してください。`;

const SPORTS_DAY = '運動会のお知らせ\n日時 10月3日(土) 9:00\n持ち物 はちまき、水筒';

const paper = (name) => fixture(`notices/${name}`);

async function adding({ mother, show, shoot, press }) {
  const { page } = mother;
  await show('/');
  await press(/^(Add|追加)$/);
  const photos = button(page, /^(Choose from photos|写真・スクリーン)/);
  await shoot('add', photos);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), photos.click()]);
  await chooser.setFiles([paper('excursion-two-pages.photo-1.jpg'), paper('excursion-two-pages.photo-2.jpg')]);
  await page.getByRole('radio', { name: /^(Next page|次のページ)/ }).click();
  await shoot('stack', topDialog(page).locator('img'));

  const excursion = await mother.addNotice([paper('excursion-two-pages.pdf')], { confirm: false });
  await show(`/notice/${excursion.id}/review`);
  await shoot('review', page.getByTestId('page').locator('img'));
  await press(/^(Submit|提出).*参加票/);
  await shoot('line', topDialog(page).getByTestId('crop').locator('img'));
  await mother.api('POST', `/notices/${excursion.id}/confirm`);
  return excursion;
}

async function sharing({ mother, father, names, show, shoot, press }, excursion) {
  const { page } = mother;
  const { user } = await father.api('GET', '/me');
  const fare = excursion.items.find(({ amountYen }) => amountYen);
  await father.api('PATCH', `/items/${fare.id}`, { assigneeId: user.id });
  await show('/');
  await shoot('home', page.getByTestId('entry-thisWeek'));
  await show('/family');
  await shoot('family', page.getByTestId('invite-code'));
  await press(new RegExp(`^${names.hana}`));
  await shoot('child', topDialog(page).getByRole('textbox'));

  await father.page.goto(`/notice/${excursion.id}`);
  await show(`/notice/${excursion.id}`);
  await press(new RegExp(`^(Submit|提出), ${fare.title}`));
  await shoot('assign', topDialog(page).getByTestId('crop').locator('img'));
  await page.keyboard.press('Escape');
  await press(/^(Event|予定).*春の親子遠足.*5\/22/);
  await shoot('postpone', topDialog(page).getByTestId('crop').locator('img'));
}

async function packing({ mother, ren, travel, show, shoot }) {
  const { page } = mother;
  await travel('2026-05-21T19:30');
  await mother.addNotice(EARLY_DISMISSAL);
  await addItem(mother, { kind: 'bring', title: '給食袋', weekdays: [5], childIds: [ren.id] });
  const { items } = await mother.api('GET', '/notices');
  for (const { id } of items.filter(({ kind, date }) => kind !== 'event' && date && date < '2026-05-21')) {
    await mother.api('PATCH', `/items/${id}`, { done: true });
  }
  await show('/');
  for (const name of ['給食袋', 'お弁当']) await page.getByTestId('bag').getByRole('checkbox', { name }).click();
  await shoot('bag', page.getByTestId('bag'));
  await show('/calendar');
  await shoot('calendar', button(page, /遠足/));
}

async function finding({ mother, names, travel, show, shoot, press }, { excursion, newsletter }) {
  const { page } = mother;
  await travel('2026-05-27T16:00');
  const schedule = await mother.addNotice([paper('june-dismissal-times.pdf')], { confirm: false });
  await show(`/notice/${schedule.id}/review`);
  await page.getByRole('checkbox', { name: names.ren, checked: true }).waitFor();
  await press(/folded away|たたんだ行/);
  await button(page, /^Restore|を戻す$/)
    .nth(3)
    .scrollIntoViewIfNeeded();
  await shoot('folded', button(page, /^Restore|を戻す$/));
  await mother.api('POST', `/notices/${schedule.id}/confirm`);

  await mother.api('PATCH', `/notices/${excursion.id}`, { tags: { [(await addTag(mother, names.tag)).id]: true } });
  await mother.api('PATCH', `/notices/${newsletter.id}`, { pinned: true });
  await show('/notices');
  await shoot('notices', page.getByTestId('notice-card').locator('img').nth(3));
  await show('/search');
  await page.getByRole('textbox').fill('うわばき');
  await shoot('search', page.getByTestId('search-result'));
  await page.getByTestId('search-result').filter({ hasText: excursion.title }).click();
  await shoot('match', page.getByTestId('current-match').locator('img'));

  const outing = await mother.addNotice(WRONG_WEEKDAY, { confirm: false });
  await show(`/notice/${outing.id}/review`);
  await shoot('doubt', page.getByTestId('doubt').locator('img'));
  await mother.api('DELETE', `/notices/${outing.id}`);
}

async function keeping({ mother, show, shoot }) {
  const { page, context } = mother;
  await mother.api('POST', '/calendar-feeds');
  await show('/settings');
  await shoot('settings', page.getByRole('radio'));
  await show('/settings/feeds');
  await shoot('feeds', page.getByTestId('feed-url'));
  await show('/');
  await expect(page.getByTestId('entry-thisWeek').first()).toBeVisible();
  await context.setOffline(true);
  await shoot('offline', page.getByText(/^(Offline|オフライン)/));
  await context.setOffline(false);
}

async function changing({ mother, father, travel, show, shoot }) {
  const { page } = mother;
  const change = [paper('sports-day-date-change.pdf')];
  await travel('2026-09-28T16:00');
  await mother.addNotice(SPORTS_DAY);
  const first = await father.addNotice(change, { confirm: false });
  await show(`/notice/${first.id}/review`);
  await shoot('move', page.getByTestId('move'));
  await father.api('POST', `/notices/${first.id}/confirm`);
  const second = await mother.addNotice(change, { confirm: false });
  await show(`/notice/${second.id}/review`);
  await shoot('duplicate', page.getByTestId('duplicate'));
}

for (const [language, names] of Object.entries(FAMILIES)) {
  test(`the pictures of the guide in ${language}`, async ({ openPhone, server }) => {
    const album = newAlbum();
    const [mother, father] = [await openPhone({ ...SCREEN, locale: names.locale }), await openPhone()];
    const { page } = mother;
    await father.joinFamily(await mother.createFamily(names.mother, names.name), names.father);
    await allowPush(mother);
    await mother.api('POST', '/me/recovery-code');
    await mother.api('PATCH', '/me', { recoveryCodeSaved: true });
    const ren = await mother.addChild(names.ren, { color: '#4a94d1', grade: 3, places: ['桜堤小学校'] });
    await mother.addChild(names.hana, { color: '#e0705a', grade: -1, places: ['こもれびの丘保育園'] });
    const newsletter = await mother.addNotice([paper('grade3-may-newsletter.pdf')]);

    const story = {
      mother,
      father,
      names,
      ren,
      show: (path) => page.goto(path),
      press: (name) => button(page, name).last().click(),
      async shoot(name, landmark) {
        await expect(landmark.first()).toBeVisible();
        await album.shoot(name, page);
      },
      async travel(wallClock) {
        await server.setClock(`${wallClock}:00+09:00`);
        for (const { context } of [mother, father]) await context.clock.setSystemTime(await server.now());
      },
    };
    const excursion = await adding(story);
    await sharing(story, excursion);
    await packing(story);
    if (language === 'en') await album.print('overview.png', ['review', 'home', 'bag']);
    await finding(story, { excursion, newsletter });
    await keeping(story);
    await changing(story);
    for (const [topic, screens] of Object.entries(PICTURES)) await album.print(`${topic}.${language}.webp`, screens);
  });
}
