import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startMockService } from '../../test/mock-service';
import { newFamily } from '../../test/people';
import { startPushService } from '../../test/push-service';
import { useServer } from '../../test/scripted-reader';
import { isPushHost } from './push-hosts';

const GONE = { status: 'error', details: { error: 'DeviceNotRegistered' } };

/** Knows at once that a token is `gone`, and only by the receipt that one is `uninstalled`. A ticket's id is its token. */
const expo = await startMockService((body) => {
  const asked = JSON.parse(body);
  if (!asked.ids) return { data: asked.map(({ to }) => (to.includes('gone') ? GONE : { status: 'ok', id: to })) };
  return {
    data: Object.fromEntries(asked.ids.map((id) => [id, id.includes('uninstalled') ? GONE : { status: 'ok' }])),
  };
});
const expoPushesTo = (name) =>
  expo.received.flatMap((body) => JSON.parse(body)).filter(({ to }) => to === `ExponentPushToken[${name}]`);
afterAll(expo.close);

const server = useServer({
  env: { OTAYORI_PUSH_HOSTS: '127.0.0.1', OTAYORI_EXPO_PUSH: 'on', OTAYORI_EXPO_PUSH_URL: expo.url },
});

/** Subscribes the person's browser at a push service that answers with `status`. */
async function subscribe(person, status = 201) {
  const service = Object.assign(await startPushService(), { status });
  onTestFinished(service.stop);
  const target = { kind: 'web', subscription: service.subscription, language: 'en' };
  await person.ok('PUT /me/push', target);
  return { target, messages: service.messages };
}

async function confirm(person, ...ids) {
  for (const id of ids) await person.ok(`POST /notices/${id}/confirm`);
  // Receipts are due in half an hour by the database's clock, which tests cannot move.
  const hurry = `update pgboss.job set start_after = now() where state <= 'active' and name in ('family-alerts', 'expo-receipts')`;
  await vi.waitUntil(async () => !(await server.services.pool.query(hurry)).rowCount, 30_000);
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
    expect([hers.messages, his.messages]).toEqual([[], [message]]);
    expect(expoPushesTo('grandfather')).toMatchObject([message]);
    await vi.waitFor(
      () => expect(pushesIn(herOpenApp)).toEqual([expect.stringContaining('新しいおたより：遠足のお知らせ')]),
      10_000,
    );
    expect(pushesIn(hisOpenApp)).toEqual([]);
  });

  test('clears a token that its service calls invalid, and keeps one that merely failed', async () => {
    const mother = await newFamily(server);
    const [gone, busy] = [await subscribe(await mother.invite(), 410), await subscribe(await mother.invite(), 503)];
    for (const name of ['gone', 'uninstalled', 'working']) {
      await (await mother.invite()).ok('PUT /me/push', {
        kind: 'expo',
        token: `ExponentPushToken[${name}]`,
        language: 'ja',
      });
    }
    await confirm(mother, await added(mother));
    await confirm(mother, await added(mother));
    expect([gone.messages.length, busy.messages.length]).toEqual([1, 2]);
    expect(['gone', 'uninstalled', 'working'].map((name) => expoPushesTo(name).length)).toEqual([1, 1, 2]);
  });

  test('reaches no browser that has signed out or passed to another user', async () => {
    const mother = await newFamily(server);
    const [father, grandmother] = [await mother.invite(), await mother.invite()];
    const [signedOut, passedOn] = [await subscribe(father), await subscribe(grandmother)];
    await father.ok('POST /auth/signout');
    await (await newFamily(server)).ok('PUT /me/push', passedOn.target);
    await confirm(mother, await added(mother));
    expect([signedOut.messages, passedOn.messages]).toEqual([[], []]);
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
    expect(his.messages).toHaveLength(1);
    server.moveClock(3 * 60_000);
    await server.runSchedules('remind');
    await server.settled();
    await confirm(mother, third);
    expect(his.messages.map(({ title }) => title)).toEqual(['3 new notices', '2 new notices']);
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
    expect(hers.messages).toEqual([]);
    await at('2030-05-15T20:00:30');
    await mother.ok('PUT /me/push', hers.target);
    await due(father, '集金袋', '2030-05-16');
    await at('2030-05-15T20:01:30');
    await at('2030-05-16T07:00:30');
    expect(hers.messages).toEqual([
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
    expect(hers.messages.map(({ title }) => title)).toEqual(['In two days Wed 6/12', 'Today Thu 6/13']);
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
