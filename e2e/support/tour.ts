import { addItem, addSchoolMonth, addTag } from './school-month';
import { expect } from './test';

/** Takes a new user through every screen and sheet, in English or Japanese, and calls `visit` with the name of each. */
export async function tour(phone, visit) {
  const { page } = phone;
  const press = (name, role = 'button') => page.getByRole(role, { name }).last().click();
  const at = async (name, landmark) => {
    await expect(landmark.first()).toBeVisible();
    await visit(name);
  };
  const screen = async (name, path, landmark) => {
    await page.goto(path);
    await at(name, landmark);
  };
  const sheet = async (name, opener, { stay } = {}) => {
    const open = await page.locator('[aria-modal]').count();
    await press(opener);
    await at(name, page.locator('[aria-modal]').nth(open).getByRole('heading'));
    if (!stay) await page.keyboard.press('Escape');
  };
  const text = (pattern) => page.getByText(pattern).filter({ visible: true });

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

  const { ren, newsletter, excursion } = await addSchoolMonth(phone);
  const unchecked = await phone.addNotice(
    'ピアノ発表会のご案内\n日時 6月14日(日) 13:00\n参加費5,000円を5月25日(月)までにお支払いください。',
    { confirm: false },
  );
  const trashed = await phone.addNotice('給食だより\n今月の目標は「よくかんで食べよう」です。');
  const tag = await addTag(phone, '要対応');
  const { user } = await phone.api('GET', '/me');
  await phone.api('PATCH', `/notices/${excursion.id}`, { tags: { [tag.id]: true } });
  await phone.api('PATCH', `/notices/${newsletter.id}`, { pinned: true });
  await phone.api('DELETE', `/notices/${trashed.id}`);
  await phone.api('POST', '/calendar-feeds');
  await addItem(phone, { kind: 'bring', title: '給食袋', weekdays: [1, 2, 3, 4, 5], childIds: [ren.id] });
  await addItem(phone, { kind: 'submit', title: '健康観察カード', date: '2026-05-11', done: true });
  await addItem(phone, { kind: 'submit', title: 'PTA会費', date: '2026-05-12', amountYen: 2400, assigneeId: user.id });

  await screen('home', '/', page.getByTestId('bag'));
  await screen('home-later', '/?date=2026-05-22', page.getByTestId('entry-later'));
  await sheet('add', /^(Add|追加)$/);
  await screen('done', '/done', page.getByTestId('entry-done'));

  await screen('calendar', '/calendar', page.getByRole('button', { name: /遠足/ }));
  await sheet('print', /^(Print a week|1週間を印刷)/);
  await press(/^(Fri, May 22|5月22日)/);
  await at('day', page.getByTestId('entry-day'));

  await screen('notices', '/notices', page.getByTestId('notice-card'));
  await screen('search-empty', '/search', page.getByRole('textbox'));
  await page.getByRole('textbox').fill('水筒');
  await at('search', page.getByTestId('search-result'));
  await screen('tags', '/tags', text('要対応'));
  await sheet('tag', /^要対応/);
  await screen('trash', '/trash', text(trashed.title));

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

  await screen('notice', `/notice/${excursion.id}`, text(excursion.title));
  await screen('review', `/notice/${unchecked.id}/review`, page.getByTestId('review-item'));
  await screen('queue', '/queue', text(unchecked.title));
}
