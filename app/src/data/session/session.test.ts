import { expect, test } from 'vitest';
import { eventually, type Member, readNotice, restart, useHousehold } from '../../../test/engine/household';
import { TABLES } from '../ports';

const { newMember, newDevice, server } = useHousehold({ env: { OTAYORI_ADS: 'off' } });

const sessionOf = ({ app }: Member) => app.identity.store.getState();
const userIdOf = (member: Member) => sessionOf(member).user?.id ?? '';

/** A notice, its picture and a reminder, all on this device. */
async function fill(member: Member) {
  const { app, device } = member;
  const noticeId = await readNotice(member);
  app.edits.addItem({ kind: 'submit', title: '遠足の参加票', date: '2199-01-10', noticeId });
  for (const page of app.replica.rows.get('notices', noticeId)?.pages ?? []) await app.images.uriOf(page, 'full');
  await app.refresh();
  await eventually(() => expect(device.scheduled).toHaveLength(1));
}

async function expectWiped({ app, device }: Member) {
  const records = await Promise.all(TABLES.map((table) => device.storage.list(table)));
  expect(JSON.stringify(records)).not.toMatch(/遠足|Tanaka|page-/);
  expect([device.files.size, device.scheduled, app.replica.rows.views.notices()]).toEqual([0, [], []]);
}

test('an expired token is renewed unnoticed', async () => {
  const mother = await newMember();
  await server().moveClock(2 * 3_600_000);
  mother.app.edits.addItem({ kind: 'bring', title: '水筒' });
  await mother.app.refresh();
  expect([sessionOf(mother).status, mother.app.outbox.store.getState()]).toEqual(['inFamily', []]);
});

test('a sign-in whose answer was lost makes no second user', async () => {
  const { app, device } = await newDevice();
  device.fateOf = () => 'answerLost';
  await expect(app.session.signIn()).rejects.toMatchObject({ code: 'OFFLINE' });
  const { subs } = JSON.parse(device.secret ?? '');
  device.fateOf = () => 'delivered';
  await app.session.signIn();
  expect(JSON.parse(device.secret ?? '').subs).toEqual(subs);
});

test.each([
  [false, 'inFamily'],
  [true, 'noFamily'],
])('signing out wipes the device; with forget %s the button then leads to %s', async (forget, status) => {
  const mother = await newMember();
  await fill(mother);
  await mother.app.session.signOut({ forget });
  await mother.app.refresh();
  await expectWiped(mother);
  expect(sessionOf(mother).ended).toBeNull();
  expect(mother.device.requests.at(-1)).not.toBe('POST /auth/signin');
  await restart(mother);
  expect(sessionOf(mother).status).toBe('signedOut');
  await mother.app.session.signIn();
  expect(sessionOf(mother).status).toBe(status);
});

test('signing out asks before it throws unsent changes away', async () => {
  const mother = await newMember();
  mother.device.connected.set(false);
  mother.app.edits.addItem({ kind: 'bring', title: '遠足の水筒' });
  await expect(mother.app.session.signOut({ forget: false })).rejects.toMatchObject({ code: 'UNSENT_CHANGES' });
  await mother.app.session.signOut({ forget: false, discardUnsent: true });
  await expectWiped(mother);
});

test('signing out in one tab empties the other', async () => {
  const first = await newMember();
  await fill(first);
  const second = { ...first, app: await first.device.open() };
  await first.app.session.signOut({ forget: false });
  await eventually(() => expect(sessionOf(second).status).toBe('signedOut'));
  await expectWiped(second);
});

test('a removed member’s device wipes itself and says why; one who leaves needs no telling', async () => {
  const owner = await newMember();
  const [removed, leaver] = [await newMember(owner), await newMember(owner)];
  await fill(removed);
  await owner.app.account.removeMember(userIdOf(removed));
  await eventually(() => expect(sessionOf(removed)).toMatchObject({ status: 'noFamily', ended: 'removed' }));
  await expectWiped(removed);
  await leaver.app.session.leaveFamily();
  expect(sessionOf(leaver)).toMatchObject({ status: 'noFamily', ended: null });
});

test('a revoked device is wiped, but its unsent change goes out when its user recovers it', async () => {
  const phone = await newMember();
  const tablet = await newDevice();
  await tablet.app.session.link((await phone.app.account.deviceLink()).code);
  expect(userIdOf(tablet)).toBe(userIdOf(phone));
  tablet.device.connected.set(false);
  const id = tablet.app.edits.addItem({ kind: 'bring', title: '水筒' });
  for (const { id, current } of await phone.app.account.devices())
    if (!current) await phone.app.account.revokeDevice(id);
  tablet.device.connected.set(true);
  await eventually(() => expect(sessionOf(tablet)).toMatchObject({ status: 'signedOut', ended: 'revoked' }));
  expect(tablet.app.replica.store.getState().position).toBeUndefined();
  await tablet.app.session.recover(await phone.app.account.recoveryCode());
  await eventually(() => expect(phone.app.replica.rows.get('items', id)).toBeDefined());
});

test('an account deleted on one device signs the other out', async () => {
  const phone = await newMember();
  const tablet = await newDevice();
  await tablet.app.session.link((await phone.app.account.deviceLink()).code);
  await fill(tablet);
  await phone.app.session.deleteAccount();
  await eventually(() => expect(sessionOf(tablet).status).toBe('signedOut'));
  await expectWiped(tablet);
});

test('another server never gets this one’s credential', async () => {
  const member = await newDevice();
  await member.app.session.signIn();
  const firstUser = userIdOf(member);
  // The same server under another name: it would know the credential, were it sent.
  await member.app.session.setAddress(server().url.replace('127.0.0.1', 'localhost'));
  await member.app.session.signIn();
  expect(userIdOf(member)).not.toBe(firstUser);
  await member.app.session.setAddress(server().url);
  await member.app.session.signIn();
  expect(userIdOf(member)).toBe(firstUser);
});
