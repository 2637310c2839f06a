import { randomUUID } from 'node:crypto';
import { addItem, addSchoolMonth, addTag } from './school-month';
import { expect } from './test';

function guideOf(page, visit) {
  const press = (name) => page.getByRole('button', { name }).last().click();
  const layers = page.locator('[aria-modal]');
  async function at(name, landmark) {
    await expect(landmark.first()).toBeVisible();
    await visit(name);
  }
  return {
    press,
    at,
    text: (pattern) => page.getByText(pattern).filter({ visible: true }),
    async screen(name, path, landmark) {
      await page.goto(path);
      await at(name, landmark);
    },
    async sheet(name, opener, { stay } = {}) {
      const open = await layers.count();
      await press(opener);
      await at(name, layers.nth(open).getByRole('heading'));
      if (stay) return;
      // React Native's modal ignores Escape until an effect has run, a moment after it shows.
      await expect(async () => {
        if ((await layers.count()) > open) await page.keyboard.press('Escape');
        await expect(layers).toHaveCount(open, { timeout: 3000 });
      }).toPass({ timeout: 15_000 });
    },
  };
}

async function wayIn(phone, { screen, sheet, press, at, text }) {
  const { page } = phone;
  await screen('sign-in', '/', page.getByRole('button'));
  await sheet('recover', /^(Use a recovery code|復元コードで戻る)/);
  await screen('join', '/join?code=ABCD2345', page.getByRole('textbox'));
  await screen('link', '/link?code=ABCD2345', page.getByRole('alert'));
  await screen('not-found', '/nowhere', page.getByRole('heading'));
  await phone.signIn();
  await press(/^(Create family|家族をつくる)/);
  await at('setup', page.locator('[aria-invalid=true]'));
  await phone.api('POST', '/families', { name: '田中家', timeZone: 'Asia/Tokyo', displayName: 'まき' });
  await screen('home-empty', '/', text(/^(No notices yet|おたよりはまだ)/));
}

/** Something for every screen to show. It uses up the day's three free notices. */
async function furnish(phone) {
  const { api } = phone;
  const { ren, newsletter, excursion } = await addSchoolMonth(phone);
  const [failed, unchecked] = [randomUUID(), randomUUID()];
  await api('POST', '/notices', { id: failed, sourceType: 'photo', files: [{ mime: 'image/jpeg', bytes: 1000 }] });
  await api('POST', `/notices/${failed}/upload-failed`);
  await api('POST', '/notices/sample', { id: unchecked, language: 'ja' });
  await api('PATCH', `/notices/${excursion.id}`, { tags: { [(await addTag(phone, '要対応')).id]: true } });
  await api('PATCH', `/notices/${newsletter.id}`, { pinned: true });
  await api('POST', '/calendar-feeds');
  const assigneeId = (await api('GET', '/me')).user.id;
  await addItem(phone, { kind: 'bring', title: '給食袋', weekdays: [1, 2, 3, 4, 5], childIds: [ren.id] });
  await addItem(phone, { kind: 'submit', title: '健康観察カード', date: '2026-05-11', done: true });
  await addItem(phone, {
    kind: 'submit',
    title: 'PTA会費',
    date: '2026-05-12',
    time: '08:30',
    allDay: false,
    amountYen: 2400,
    assigneeId,
  });
  await expect.poll(async () => (await api('GET', `/notices/${unchecked}`)).status, { timeout: 60_000 }).toBe('ready');
  return { newsletter, excursion, failed, unchecked };
}

async function agenda({ page }, { screen, sheet, press, at }) {
  await screen('home', '/', page.getByTestId('bag'));
  await sheet('item', /PTA会費/, { stay: true });
  await sheet('item-editor', /^(Edit|編集)$/, { stay: true });
  await sheet('date', /^(Date|日付):/);
  await sheet('time', /^(Time|時刻):/);
  await screen('home-later', '/?date=2026-05-22', page.getByTestId('entry-later'));
  await screen('done', '/done', page.getByTestId('entry-done'));
  await screen('calendar', '/calendar', page.getByRole('button', { name: /遠足/ }));
  await sheet('print', /^(Print a week|1週間を印刷)/);
  await press(/^(Fri, May 22|5月22日)/);
  await at('day', page.getByTestId('entry-day'));
}

async function papers({ page, api }, { screen, sheet, press, at, text }, { newsletter, excursion, failed, unchecked }) {
  await screen('notices', '/notices', page.getByTestId('notice-card'));
  await press(/^(Search notices|おたよりを検索)/);
  await at('search-empty', page.getByRole('textbox'));
  await page.getByRole('textbox').fill('水筒');
  await at('search', page.getByTestId('search-result'));
  await screen('notice', `/notice/${excursion.id}?q=水筒`, page.getByTestId('highlight'));
  await screen('review', `/notice/${unchecked}/review`, page.getByTestId('review-item'));
  await screen('processing', `/notice/${failed}/processing`, page.getByRole('button', { name: /^(Discard|破棄)/ }));
  await screen('queue', '/queue', page.getByRole('heading'));
  await screen('tags', '/tags', text('要対応'));
  await sheet('tag', /^要対応/);
  await api('DELETE', `/notices/${newsletter.id}`);
  await screen('trash', '/trash', text(newsletter.title));
}

async function household({ page }, { screen, sheet, press, at, text }) {
  await screen('family', '/family', page.getByTestId('invite-code'));
  await sheet('qr', /^(Show QR code|QRコードを表示)/);
  await sheet('leave', /^(Leave family|家族から抜ける)/);
  await sheet('child', /^れん/, { stay: true });
  await sheet('grade', /^(Grade|学年):/);
  await screen('settings', '/settings', page.getByRole('radio'));
  await sheet('hour', /^(Reminder hour|知らせる時刻)/);
  await sheet('name', /^(Your name|あなたの呼び名)/);
  await sheet('sign-out', /^(Sign out|サインアウト)$/);
  await press(/^(Recovery code|復元コード)/);
  await press(/^(Show my code|コードを表示)/);
  await at('recovery', page.getByTestId('recovery-code'));
  await screen('devices', '/settings/devices', text(/^(This device|この端末)$/));
  await sheet('link-device', /^(Link a device|端末を追加)/);
  await screen('feeds', '/settings/feeds', page.getByTestId('feed-url'));
}

async function adding({ page }, { screen, sheet, press, at, text }) {
  await screen('camera', '/camera', page.locator('video'));
  await screen('add', '/add', page.getByRole('dialog').getByRole('heading'));
  await press(/^(Paste text|文章を貼り付ける)/);
  await at('paste', page.getByRole('dialog').getByRole('textbox'));
  await page.getByRole('textbox').fill('明日は水筒を持たせてください。');
  await sheet('ad-offer', /^(Read it|読み取る)$/, { stay: true });
  // The card would end by itself in the middle of the visit.
  await page.route('**/ads/views/*/complete', () => undefined);
  await press(/^(Watch an ad|広告を見る)/);
  await at('ad', text(/^(Tip|ヒント)$/));
}

/**
 * Takes a new user through every screen and sheet, in English or Japanese, and calls `visit` with the name of each.
 * It needs the ad gate on, and an evening in the middle of May 2026.
 */
export async function tour(phone, visit) {
  const guide = guideOf(phone.page, visit);
  await wayIn(phone, guide);
  const notices = await furnish(phone);
  for (const leg of [agenda, papers, household, adding]) await leg(phone, guide, notices);
}
