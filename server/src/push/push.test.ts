import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startMockService } from '../../test/mock-service';
import { newFamily } from '../../test/people';
import { useServer } from '../../test/scripted-reader';
import { isPushHost } from './push-hosts';

const pushService = await startMockService(({ path, body }) => {
  if (path !== '/expo') return { status: Number(path.split('/')[1]) };
  const gone = JSON.parse(body).to.includes('gone');
  return {
    json: {
      data: gone ? { status: 'error', details: { error: 'DeviceNotRegistered' } } : { status: 'ok', id: randomUUID() },
    },
  };
});
afterAll(pushService.close);

const server = useServer({
  env: { OTAYORI_PUSH_HOSTS: '127.0.0.1', OTAYORI_EXPO_PUSH: 'on', OTAYORI_EXPO_PUSH_URL: `${pushService.url}/expo` },
});

/** A browser's subscription at a service that answers with `status`. `messages` decrypts what came, by RFC 8291. */
async function subscribe(person, { status = 201, language = 'en' } = {}) {
  const [browser, auth, path] = [createECDH('prime256v1'), randomBytes(16), `/${status}/${randomUUID()}`];
  const keys = { p256dh: browser.generateKeys('base64url'), auth: auth.toString('base64url') };
  const target = { kind: 'web', subscription: { endpoint: pushService.url + path, keys }, language };
  await person.ok('PUT /me/push', target);
  const decrypt = ({ body }) => {
    const [salt, sender, sealed] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
    const info = Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), sender]);
    const secret = Buffer.from(hkdfSync('sha256', browser.computeSecret(sender), auth, info, 32));
    const derive = (name, length) =>
      Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, length));
    const cipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12)).setAuthTag(
      sealed.subarray(-16),
    );
    return JSON.parse(Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]).subarray(0, -1));
  };
  return { target, messages: () => pushService.received.filter((request) => request.path === path).map(decrypt) };
}

async function confirm(person, ...ids) {
  for (const id of ids) await person.ok(`POST /notices/${id}/confirm`);
  await server.settled();
}
const added = async (person, fields) => (await person.addNotice(server.paper(), fields)).id;
const pushesIn = ({ heard }) => heard.filter((event) => event.startsWith('event: push'));

describe('confirming a notice', () => {
  test('tells each device of the other members once, on its own channel and in its language', async () => {
    const mother = await newFamily(server);
    const [father, grandmother, grandfather] = [
      await mother.invite(),
      await mother.invite({ language: 'ja' }),
      await mother.invite(),
    ];
    const [hers, his] = [await subscribe(mother), await subscribe(father)];
    await grandfather.ok('PUT /me/push', { kind: 'expo', token: 'ExponentPushToken[grandfather]', language: 'en' });
    const [hisOpenApp, herOpenApp] = [await father.listen(), await grandmother.listen()];
    const id = await added(mother);
    await confirm(mother, id, id);
    await mother.ok(`POST /notices/${id}/reread`);
    await server.settled();

    const message = { title: 'New notice: 遠足のお知らせ', body: '', data: { noticeId: id } };
    expect([hers.messages(), his.messages()]).toEqual([[], [message]]);
    expect(
      pushService.received.filter(({ path }) => path === '/expo').map(({ body }) => JSON.parse(body)),
    ).toMatchObject([{ to: 'ExponentPushToken[grandfather]', ...message }]);
    await vi.waitFor(
      () => expect(pushesIn(herOpenApp)).toEqual([expect.stringContaining('新しいおたより：遠足のお知らせ')]),
      10_000,
    );
    expect(pushesIn(hisOpenApp)).toEqual([]);
  });

  test('clears a token that its service calls invalid, and keeps one that merely failed', async () => {
    const mother = await newFamily(server);
    const [gone, busy] = [
      await subscribe(await mother.invite(), { status: 410 }),
      await subscribe(await mother.invite(), { status: 503 }),
    ];
    await (await mother.invite()).ok('PUT /me/push', {
      kind: 'expo',
      token: 'ExponentPushToken[gone]',
      language: 'ja',
    });
    await confirm(mother, await added(mother));
    await confirm(mother, await added(mother));
    expect([gone.messages().length, busy.messages().length]).toEqual([1, 2]);
    expect(pushService.received.filter(({ body }) => body.includes('[gone]'))).toHaveLength(1);
  });

  test('reaches no browser that has signed out or passed to another user', async () => {
    const mother = await newFamily(server);
    const [father, grandmother] = [await mother.invite(), await mother.invite()];
    const [signedOut, passedOn] = [await subscribe(father), await subscribe(grandmother)];
    await father.ok('POST /auth/signout');
    await (await newFamily(server)).ok('PUT /me/push', passedOn.target);
    await confirm(mother, await added(mother));
    expect([signedOut.messages(), passedOn.messages()]).toEqual([[], []]);
  });

  test('sends one push for a stack: at its last sheet, or when the reviewing stops', async () => {
    const mother = await newFamily(server);
    const his = await subscribe(await mother.invite());
    const stack = async (batchId) => [
      await added(mother, { batchId }),
      await added(mother, { batchId }),
      await added(mother, { batchId }),
    ];
    await confirm(mother, ...(await stack(randomUUID())));
    const [first, second, third] = await stack(randomUUID());
    await confirm(mother, first, second);
    expect(his.messages()).toHaveLength(1);
    server.moveClock(3 * 60_000);
    await server.runSchedules('remind');
    await server.settled();
    await confirm(mother, third);
    expect(his.messages().map(({ title }) => title)).toEqual(['3 new notices', '2 new notices']);
  });
});

describe('a web device’s reminders', () => {
  /** Twice at once, as two workers would. */
  async function at(tokyoTime) {
    server.setClock(`${tokyoTime}+09:00`);
    await Promise.all([server.runSchedules('remind'), server.runSchedules('remind')]);
  }
  const due = (person, title, date) => person.ok('POST /items', { id: randomUUID(), kind: 'submit', title, date });

  test('come once at the user’s hour, name what is still open, and fall back to the morning for a late item', async () => {
    await at('2030-05-14T12:00:00');
    const mother = await newFamily(server);
    const father = await mother.invite();
    const hers = await subscribe(mother);
    await due(father, '参加票', '2030-05-16');
    await father.ok(`PATCH /items/${(await due(father, '済んだもの', '2030-05-16')).id}`, { done: true });
    await father.ok(`DELETE /items/${(await due(father, '消したもの', '2030-05-16')).id}`);
    await at('2030-05-15T19:59:00');
    expect(hers.messages()).toEqual([]);
    await at('2030-05-15T20:00:30');
    await mother.ok('PUT /me/push', hers.target);
    await due(father, '集金袋', '2030-05-16');
    await at('2030-05-15T20:01:30');
    await at('2030-05-16T07:00:30');
    expect(hers.messages()).toEqual([
      { title: 'Tomorrow Thu 5/16', body: 'Submit: 参加票', data: { date: '2030-05-16' } },
      { title: 'Today Thu 5/16', body: 'Submit: 集金袋', data: { date: '2030-05-16' } },
    ]);
  });

  test('follow a new hour, and wait for the morning when the server slept through it', async () => {
    await at('2030-06-10T12:00:00');
    const mother = await newFamily(server);
    const hers = await subscribe(mother);
    await at('2030-06-10T12:01:00');
    await mother.ok('PATCH /me', { reminderHour: 18, reminderLeadDays: 2 });
    await due(mother, '水着', '2030-06-12');
    await due(mother, '雑巾', '2030-06-13');
    for (const time of ['10T18:00:30', '11T23:00:00', '13T07:00:30']) await at(`2030-06-${time}`);
    expect(hers.messages().map(({ title }) => title)).toEqual(['In two days Wed 6/12', 'Today Thu 6/13']);
  });
});

describe('a push endpoint', () => {
  const hosts = ['fcm.googleapis.com', '*.push.apple.com'];

  test.each([
    ['https://fcm.googleapis.com/fcm/send/x', true],
    ['https://web.push.apple.com/x', true],
    ['http://fcm.googleapis.com/x', false],
    ['https://fcm.googleapis.com:8443/x', false],
    ['https://fcm.googleapis.com.example.org/x', false],
    ['https://fcm.googleapis.com@example.org/x', false],
    ['https://notpush.apple.com/x', false],
  ])('%s is on the list: %s', (endpoint, listed) => {
    expect(isPushHost(endpoint, hosts)).toBe(listed);
  });

  test('off the list is refused', async () => {
    const mother = await newFamily(server);
    const { target } = await subscribe(mother);
    target.subscription.endpoint = target.subscription.endpoint.replace('127.0.0.1', 'localhost');
    expect(await mother.refusal('PUT /me/push', target)).toBe('PUSH_HOST_REFUSED');
  });
});
