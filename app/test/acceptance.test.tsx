import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import type { Engine } from '../src/data/engine';
import { addNotice, fixture, foundFamily, openApp, pdf, press, reviewAppears, type, useServer } from './phone/app';
import { phone, setAirplaneMode } from './phone/hardware';

const { url, earlier, someone, moveClock } = useServer();

const EXCURSION = 'excursion-two-pages.pdf';
const PHOTOS = [1, 2].map((page) => fixture(`excursion-two-pages.photo-${page}.jpg`));
const letter = (title: string) => `${title}\n申込書を5月20日(水)までに提出してください。`;
const cards = () => screen.queryAllByTestId('notice-card');
const reminders = () => [...phone.notifications.values()];

/** This phone founds a family, and the other parent joins it from another device. */
async function family(before: (engine: Engine) => Promise<unknown> = async () => {}): Promise<Engine> {
  const father = await someone();
  await earlier(async (mother) => {
    await father.session.joinFamily({ code: await foundFamily(mother), displayName: 'Father' });
    await before(mother);
  });
  return father;
}

async function noticesOf(member: Engine) {
  await member.refresh();
  return member.replica.rows.views.notices();
}

async function importPdf(path: string) {
  phone.toPick.push(path);
  await press('Add');
  await press(/^Import PDF/);
}

async function photograph(photos: string[]) {
  phone.inFrontOfCamera.push(...photos);
  await press('Add');
  await press('Take photo');
  for (const [taken] of photos.entries()) {
    await press('Shutter');
    await waitFor(() => expect(screen.getAllByTestId('shot')).toHaveLength(taken + 1));
  }
  await press('Done');
}

test('1. Empty start', async () => {
  openApp();
  await press('Sign in');
  await type('Server address', url());
  await press('Continue');
  await screen.findByText(new RegExp(url()));
  await press('Sign in');
  await type('Family name', 'Tanaka-ke');
  await press('Create family');
  expect(await screen.findByText('No notices yet — add your first one.')).toBeOnTheScreen();
});

test('2. Photo capture', async () => {
  const father = await family();
  openApp();
  await photograph(PHOTOS);
  await reviewAppears();
  expect(screen.getAllByRole('button', { name: /^Submit, .*5\/13/ })).not.toHaveLength(0);
  expect(await noticesOf(father)).toMatchObject([{ sourceType: 'photo', pageCount: 2 }]);
});

test('3. Edit items', async () => {
  await family();
  openApp();
  await importPdf(fixture(EXCURSION));
  await reviewAppears();
  await press(/^Submit, [^,]*参加票/);
  await press(/^Date/);
  await press(/May 19/);
  await press('Done');
  await press('Save');
  await screen.findByRole('button', { name: /^Delete notice/ });
  await press('Back');
  const rowsIn = (group: string) =>
    screen.queryAllByTestId(`entry-${group}`).filter((row) => within(row).queryByText(/参加票/));
  await waitFor(() => expect([rowsIn('thisWeek').length, rowsIn('later').length]).toEqual([0, 1]));

  await press('Turn on');
  const moments = () =>
    reminders().flatMap(({ content, trigger }) => (content.body.includes('参加票') ? trigger.date : []));
  await waitFor(() => expect(moments()).toEqual([Date.parse('2026-05-18T20:00:00+09:00')]));
});

test('4. PDF import', async () => {
  const father = await family();
  openApp();
  await importPdf(fixture('enrolment-three-pages.pdf'));
  await reviewAppears();
  await press('Save');
  expect(await screen.findByText(/PDF.*3 pages/)).toBeOnTheScreen();
  expect(await noticesOf(father)).toMatchObject([{ sourceType: 'pdf', pageCount: 3 }]);
});

test('5. Oversized PDF', async () => {
  await family();
  const large = join(phone.folder, 'large.pdf');
  writeFileSync(large, Buffer.concat([readFileSync(fixture(EXCURSION))], 25 * 2 ** 20));
  openApp();
  await importPdf(large);
  expect(await screen.findByText(/too large.*20 MB/)).toBeOnTheScreen();
  screen.unmount();
  expect(await earlier(noticesOf)).toEqual([]);
});

test('6. Search', async () => {
  await family((mother) => addNotice(mother, pdf(EXCURSION)));
  // Nothing is laid out here, so the match is said to stand 900 points down.
  jest.mocked(View.prototype.measureLayout).mockImplementation((_, measured) => measured(0, 900, 300, 20));
  openApp();
  await press('Search');
  await type('Search notices', '上履き');
  const result = await screen.findByTestId('search-result');
  expect(within(result).getAllByTestId('highlight')[0]).toHaveTextContent('上履き');
  expect(within(result).getAllByTestId('highlight')[0]).toHaveStyle({ fontWeight: '700' });
  fireEvent.press(result);
  expect(await screen.findByTestId('current-match')).toHaveTextContent(/上履き/);
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 780 })));
});

test('7. Tags', async () => {
  await family(async (mother) => {
    const tagId = mother.edits.addTag({ name: 'Piano', color: '#23488a' });
    await addNotice(mother, letter('遠足のお知らせ'));
    for (const title of ['発表会のお知らせ', 'レッスン日のお知らせ'])
      mother.edits.patchNotice(await addNotice(mother, letter(title)), { tags: { [tagId]: true } });
    await mother.refresh();
  });
  openApp();
  await press('Notices', 'link');
  await waitFor(() => expect(cards()).toHaveLength(3));
  await press('Piano', 'checkbox');
  await waitFor(() => expect(cards()).toHaveLength(2));
  for (const card of cards()) expect(card).not.toHaveTextContent(/遠足/);
});

test('8. Family sharing', async () => {
  const father = await family();
  openApp();
  await press('Notices', 'link');
  await addNotice(father, pdf(EXCURSION));
  expect(await screen.findByText(/New notice: 春の親子遠足のお知らせ/, {}, { timeout: 15_000 })).toBeOnTheScreen();
  expect(screen.getByTestId('notice-card')).toHaveTextContent(/春の親子遠足のお知らせ/);
});

test('10. Ad gate', async () => {
  const father = await family(async (mother) => {
    for (const title of ['発表会のお知らせ', '参観のお知らせ', '面談のお知らせ'])
      await addNotice(mother, letter(title));
    await mother.session.refreshMe();
  });
  openApp();
  await importPdf(fixture(EXCURSION));
  await press('Watch an ad');
  await screen.findByText(/seconds to go/);
  await press('Cancel');
  expect(await noticesOf(father)).toHaveLength(3);

  phone.toPick.push(fixture(EXCURSION));
  await press(/^Import PDF/);
  await press('Watch an ad');
  await reviewAppears();
  expect(await noticesOf(father)).toHaveLength(4);
});

test('11. Offline capture', async () => {
  await family();
  setAirplaneMode(true);
  openApp();
  await screen.findByText(/Offline — changes will sync/);
  await photograph(PHOTOS.slice(0, 1));
  await screen.findAllByText('Queued');
  act(() => setAirplaneMode(false));
  await reviewAppears();
  expect(screen.getByDisplayValue(/遠足/)).toBeOnTheScreen();
});

test('12. Delete', async () => {
  phone.notificationsAllowed = true;
  const father = await family((mother) => addNotice(mother, letter('発表会のお知らせ')));
  openApp();
  await press('Notices', 'link');
  await waitFor(() => expect([cards().length, reminders().length]).toEqual([1, 1]));
  fireEvent.press(screen.getByTestId('notice-card'));
  await press(/^Delete notice/);
  await press('Delete');
  await waitFor(() => expect([cards().length, reminders().length]).toEqual([0, 0]));
  await waitFor(() => expect(father.replica.rows.views.trashed()).toHaveLength(1));
  expect(father.replica.rows.views.notices()).toEqual([]);
});

test('a PDF shared from another app is read', async () => {
  await family();
  phone.sharedIn.push(fixture(EXCURSION));
  openApp();
  await reviewAppears();
  await waitFor(() => expect(phone.sharedIn).toEqual([]));
});

// Last, since it moves the clock past the fixtures' dates.
test('9. Invite limits', async () => {
  const owner = await someone();
  const expired = await foundFamily(owner);
  await moveClock(7 * 86_400_000);
  await earlier(async () => {});
  openApp();
  await press('I have a code', 'radio');
  await type('Invite code', expired);
  await press('Join with code');
  expect(await screen.findByText('Code expired')).toBeOnTheScreen();

  await owner.account.newInviteCode();
  const code = owner.replica.store.getState().position?.family?.inviteCode ?? '';
  for (let members = 1; members < 8; members++) await (await someone()).session.joinFamily({ code });
  await type('Invite code', code);
  await press('Join with code');
  expect(await screen.findByText('Family is full')).toBeOnTheScreen();
});
