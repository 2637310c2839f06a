import { describe, expect, test } from 'vitest';
import { call, newCredential, newFamily, Person } from '../../test/people';
import { useServer } from '../../test/scripted-reader';
import { devices } from '../schema/accounts';
import { linkDeviceFor, listMembers } from './operator-link';

const server = useServer({ env: { OTAYORI_RATE_LIMITS: 'on', OTAYORI_PROXIES: '1' } });
const cookieOf = ({ headers }) => headers.get('set-cookie').split(';')[0];
const MINUTE = 60_000;

describe('signing in', () => {
  test('a credential always gives the same user, even sent thirty times at once, and is stored only hashed', async () => {
    const sub = newCredential();
    const answers = await Promise.all(Array.from({ length: 30 }, () => call(server, 'POST /auth/signin', { sub })));
    expect(answers.map(({ status }) => status)).toEqual(Array(30).fill(200));
    expect(new Set(answers.map(({ body }) => body.user.id)).size).toBe(1);
    expect(Object.keys(answers[0].body.user).sort()).toEqual([
      'createdAt',
      'displayName',
      'familyId',
      'id',
      'recoveryCodeSaved',
      'reminderHour',
      'reminderLeadDays',
    ]);
    expect(JSON.stringify(await server.services.db.select().from(devices))).not.toContain(sub);
  });

  test('a credential under 32 characters is refused', async () => {
    expect((await call(server, 'POST /auth/signin', { sub: 'a'.repeat(31) })).code).toBe('INVALID_INPUT');
  });

  test('a token lasts an hour', async () => {
    const parent = await new Person(server).signIn();
    server.moveClock(59 * MINUTE);
    expect((await parent.call('GET /me')).status).toBe(200);
    server.moveClock(2 * MINUTE);
    expect((await parent.call('GET /me')).code).toBe('UNAUTHENTICATED');
  });

  test('a browser whose storage was wiped returns by its cookie, which opens nothing else', async () => {
    const sub = newCredential();
    const first = await call(server, 'POST /auth/signin', { sub }, { origin: 'https://otayori.example' });
    expect(first.headers.get('set-cookie')).toMatch(/HttpOnly; Secure; SameSite=Strict/);
    const cookie = cookieOf(first);
    expect((await call(server, 'POST /auth/signin', undefined, { cookie })).body).toMatchObject({
      sub,
      user: first.body.user,
    });
    expect((await call(server, 'GET /me', undefined, { cookie })).status).toBe(401);
    expect((await call(server, 'POST /auth/signin', {})).status).toBe(401);
  });

  test('another site’s form cannot sign a browser in', async () => {
    const form = Buffer.from(JSON.stringify({ sub: newCredential() }));
    expect((await call(server, 'POST /auth/signin', form, { 'content-type': 'text/plain' })).code).toBe(
      'INVALID_INPUT',
    );
  });

  test('signing out ends the token; only forgetting the device ends its credential', async () => {
    const mother = await newFamily(server);
    await mother.ok('POST /auth/signout', { forget: false });
    expect((await mother.call('GET /me')).code).toBe('UNAUTHENTICATED');
    expect((await mother.signIn()).user.familyId).toBe(mother.family.id);
    expect(cookieOf(await mother.call('POST /auth/signout', { forget: true }))).toBe('otayori_device=');
    expect((await call(server, 'POST /auth/signin', { sub: mother.sub })).code).toBe('DEVICE_REVOKED');
  });
});

describe('adding a device', () => {
  test('a recovery code, however it is typed, brings a new phone to the same user until it is replaced', async () => {
    const mother = await newFamily(server);
    const { code } = await mother.ok('POST /me/recovery-code');
    const newPhone = await new Person(server).signIn();
    const typed = code.toLowerCase().replaceAll('-', '　');
    expect((await newPhone.ok('POST /auth/recover', { sub: newPhone.sub, code: typed })).user.id).toBe(mother.user.id);
    expect((await newPhone.signIn()).user.familyId).toBe(mother.family.id);
    await mother.ok('POST /me/recovery-code');
    expect((await call(server, 'POST /auth/recover', { sub: newCredential(), code })).code).toBe('CODE_UNKNOWN');
  });

  test('a code never takes a device away from a member of a family', async () => {
    const [mother, neighbour] = [await newFamily(server), await newFamily(server)];
    const { code } = await mother.ok('POST /me/recovery-code');
    expect(await neighbour.refusal('POST /auth/recover', { sub: neighbour.sub, code })).toBe('ID_TAKEN');
  });

  test('a link adds one device, which may repeat the call, and only for a quarter of an hour', async () => {
    const mother = await newFamily(server);
    const { code } = await mother.ok('POST /me/device-links');
    const subs = [newCredential(), newCredential()];
    const answers = await Promise.all(subs.map((sub) => call(server, 'POST /auth/link', { sub, code })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
    const sub = subs[answers.findIndex(({ status }) => status === 200)];
    expect((await call(server, 'POST /auth/link', { sub, code })).body.user.id).toBe(mother.user.id);

    const late = await mother.ok('POST /me/device-links');
    server.moveClock(15 * MINUTE);
    expect((await call(server, 'POST /auth/link', { sub: newCredential(), code: late.code })).code).toBe(
      'CODE_EXPIRED',
    );
  });

  test('the operator can link a device for a member who lost both phone and code', async () => {
    const mother = await newFamily(server, { name: '迷子家', displayName: 'はは' });
    const listed = (await listMembers(server.services)).find(({ familyName }) => familyName === '迷子家');
    const { code } = await linkDeviceFor(server.services, listed.userId);
    server.moveClock(120 * MINUTE);
    expect((await call(server, 'POST /auth/link', { sub: newCredential(), code })).body.user).toMatchObject({
      id: mother.user.id,
      displayName: 'はは',
    });
  });

  test('revoking a lost phone ends its token, its credential and the links that it made', async () => {
    const lost = await newFamily(server);
    const laptop = await lost.linkDevice();
    const { code } = await lost.ok('POST /me/device-links');
    const listed = (await laptop.ok('GET /me/devices')).devices;
    await laptop.ok(`DELETE /me/devices/${listed.find(({ current }) => !current).id}`);
    expect((await lost.call('GET /me')).code).toBe('DEVICE_REVOKED');
    expect((await call(server, 'POST /auth/link', { sub: newCredential(), code })).code).toBe('CODE_UNKNOWN');
    expect((await laptop.ok('GET /me/devices')).devices).toMatchObject([{ current: true }]);
  });
});

describe('rate limits', () => {
  test('wrong guesses shut out the address that the proxy saw, whatever the client claims, and nobody else', async () => {
    const from = (forwarded) =>
      call(server, 'POST /auth/recover', { sub: newCredential(), code: 'WRONG' }, { 'x-forwarded-for': forwarded });
    const guesses = await Promise.all(Array.from({ length: 35 }, (_, at) => from(`198.51.100.${at}, 2001:db8::${at}`)));
    expect(guesses.filter(({ code }) => code === 'CODE_UNKNOWN')).toHaveLength(30);
    expect(Number(guesses.find(({ status }) => status === 429).headers.get('retry-after'))).toBeGreaterThan(500);
    expect((await from('203.0.113.7')).code).toBe('CODE_UNKNOWN');
    server.moveClock(10 * MINUTE);
    expect((await from('2001:db8::1')).code).toBe('CODE_UNKNOWN');
  });

  test('joining with a valid code is never counted', async () => {
    const mother = await newFamily(server);
    for (let time = 0; time < 35; time++) {
      expect(await mother.refusal('POST /families/join', { code: mother.family.inviteCode })).toBeUndefined();
    }
  });
});
