import { addDays } from '@otayori/core/dates';
import { parseQuery } from '@otayori/core/search/query';
import { expect, test } from 'vitest';
import { eventually, type Member, readNotice, restart, useHousehold } from '../../../test/engine/household';
import { PageImages } from '../images/page-images';
import { pullInBackground } from './background-pull';

const { newMember, server } = useHousehold({ env: { OTAYORI_ADS: 'off' } });

const inDays = (days: number) => addDays(new Date().toISOString().slice(0, 10), days);
const itemOf = ({ app }: Member, id: string) => app.replica.rows.get('items', id);
const drained = ({ app }: Member) => eventually(() => expect(app.outbox.store.getState()).toEqual([]));

test('an edit shows at once, and reaches the other member without being asked for', async () => {
  const mother = await newMember();
  const father = await newMember(mother);
  const id = mother.app.edits.addItem({ kind: 'bring', title: '水筒' });
  expect(itemOf(mother, id)?.title).toBe('水筒');
  await eventually(() => expect(itemOf(father, id)?.title).toBe('水筒'));
});

test('a tick made offline survives a restart, and goes out when the connection returns', async () => {
  const mother = await newMember();
  const father = await newMember(mother);
  const id = mother.app.edits.addItem({ kind: 'submit', title: '参加票' });
  await drained(mother);
  mother.device.connected.set(false);
  mother.app.edits.patchItem(id, { done: true });
  await mother.app.refresh();
  await restart(mother);
  expect(itemOf(mother, id)?.done).toBe(true);
  expect(mother.app.transport.store.getState().online).toBe(false);
  mother.device.connected.set(true);
  await eventually(() => expect(itemOf(father, id)?.done).toBe(true));
});

test('an accepted tick never shows as undone while its pull is on the way', async () => {
  const mother = await newMember();
  const id = mother.app.edits.addItem({ kind: 'submit', title: '参加票' });
  await drained(mother);
  const shown = new Set();
  mother.app.replica.rows.subscribe(() => shown.add(itemOf(mother, id)?.done));
  mother.app.edits.patchItem(id, { done: true });
  await drained(mother);
  expect([...shown]).toEqual([true]);
});

test('a refused change is reported, and does not hold up the one behind it', async () => {
  const mother = await newMember();
  const father = await newMember(mother);
  const [gone, kept] = ['水筒', '帽子'].map((title) => mother.app.edits.addItem({ kind: 'bring', title })) as [
    string,
    string,
  ];
  await eventually(() => expect(itemOf(father, kept)).toBeDefined());
  father.device.connected.set(false);
  father.app.edits.patchItem(gone, { note: 'お茶' });
  father.app.edits.patchItem(kept, { done: true });
  mother.app.edits.deleteItem(gone);
  await drained(mother);
  father.device.connected.set(true);
  await eventually(() => expect(itemOf(mother, kept)?.done).toBe(true));
  await father.app.refresh();
  expect(father.app.outbox.store.getState()).toMatchObject([{ state: 'refused', code: 'DELETED', subject: '水筒' }]);
});

test('a Wi-Fi portal that answers in the server’s place costs no change', async () => {
  const mother = await newMember();
  mother.device.fateOf = () => new Response('<html>Please log in</html>');
  mother.app.edits.addItem({ kind: 'bring', title: '水筒' });
  await mother.app.refresh();
  expect(mother.app.outbox.inState('waiting')).toHaveLength(1);
  expect(mother.app.transport.store.getState().online).toBe(false);
});

test('a start loads what Home needs first, and the old items after it', async () => {
  const mother = await newMember();
  const old = mother.app.edits.addItem({ kind: 'event', title: '運動会', date: inDays(-90) });
  const overdue = mother.app.edits.addItem({ kind: 'submit', title: '集金', date: inDays(-90) });
  await drained(mother);
  await restart(mother);
  const agenda = mother.app.replica.rows.views.agenda();
  expect(agenda.items.map(({ id }) => id)).toEqual([overdue]);
  expect(itemOf(mother, old)).toBeUndefined();
  await eventually(() => expect(itemOf(mother, old)).toBeDefined());
  expect(mother.app.replica.rows.views.agenda()).toBe(agenda);
});

test('search works offline after a restart, and follows edits', async () => {
  const mother = await newMember();
  const noticeId = await readNotice(mother, '金曜日に上履きを持ち帰ります');
  mother.device.connected.set(false);
  await restart(mother);
  const found = (typed: string) => mother.app.search.search(parseQuery(typed) ?? []).map(({ notice }) => notice.id);
  await eventually(() => expect(found('うわばき')).toEqual([noticeId]));
  mother.app.edits.addItem({ kind: 'bring', title: 'エプロン', noticeId });
  await eventually(() => expect(found('えぷろん')).toEqual([noticeId]));
  mother.app.edits.deleteNotice(noticeId);
  await eventually(() => expect(found('うわばき')).toEqual([]));
});

test('two tabs show each other’s offline edits, and send each once', async () => {
  const first = await newMember();
  const second = { ...first, app: await first.device.open() };
  first.device.connected.set(false);
  const ids = [first, second].map(({ app }) => app.edits.addItem({ kind: 'bring', title: '水筒' }));
  const bothShowBoth = () => {
    for (const tab of [first, second]) expect(ids.filter((id) => itemOf(tab, id))).toEqual(ids);
  };
  await eventually(bothShowBoth);
  first.device.connected.set(true);
  await Promise.all([drained(first), drained(second)]);
  await eventually(bothShowBoth);
  expect(first.device.requests.filter((request) => request === 'POST /items')).toHaveLength(2);
});

test('a closed phone schedules the reminder for a spouse’s item when it is woken', async () => {
  const mother = await newMember();
  const father = await newMember(mother);
  father.device.close();
  mother.app.edits.addItem({ kind: 'submit', title: '参加票', date: inDays(5) });
  await drained(mother);
  await pullInBackground(father.device.platform());
  expect(father.device.scheduled).toMatchObject([
    { at: Date.parse(`${inDays(4)}T20:00+09:00`), message: { body: expect.stringContaining('参加票') } },
  ]);
});

test('reminders follow edits and settings at once, also offline', async () => {
  const { app, device } = await newMember();
  const moments = () => device.scheduled.map(({ at }) => at);
  device.connected.set(false);
  const id = app.edits.addItem({ kind: 'bring', title: '水筒', date: inDays(5) });
  app.edits.patchUser({ reminderLeadDays: 2, reminderHour: 7 });
  await eventually(() => expect(moments()).toEqual([Date.parse(`${inDays(3)}T07:00+09:00`)]));
  app.edits.patchItem(id, { done: true });
  await eventually(() => expect(moments()).toEqual([]));
});

test('a full image cache drops pictures, but never those of a pinned notice', async () => {
  const mother = await newMember();
  const { app, device } = mother;
  const pageOf = (id: string) => app.replica.rows.get('notices', id)?.pages[0] ?? expect.unreachable();
  const [pinned, plain] = [await readNotice(mother), await readNotice(mother)];
  app.edits.patchNotice(pinned, { pinned: true });
  const tinyCache = new PageImages(app.platform, app.identity.client, app.replica, 1);
  await tinyCache.uriOf(pageOf(plain), 'full');
  await tinyCache.tend();
  device.connected.set(false);
  await expect(tinyCache.uriOf(pageOf(pinned), 'full')).resolves.toContain(pageOf(pinned).id);
  await expect(tinyCache.uriOf(pageOf(plain), 'full')).rejects.toMatchObject({ code: 'OFFLINE' });
});

test('emptying the trash offline erases its notices, but not one that another member has restored', async () => {
  const mother = await newMember();
  const father = await newMember(mother);
  const [erased, restored] = [await readNotice(mother), await readNotice(mother)];
  for (const id of [erased, restored]) mother.app.edits.deleteNotice(id);
  await drained(mother);
  mother.device.connected.set(false);
  for (const id of [erased, restored]) mother.app.edits.eraseNotice(id);
  await eventually(() => expect(mother.app.replica.rows.get('notices', restored)).toBeUndefined());
  father.app.edits.restoreNotice(restored);
  await drained(father);
  mother.device.connected.set(true);
  await eventually(() => {
    expect(mother.app.outbox.store.getState()).toMatchObject([{ change: { id: restored }, code: 'WRONG_STATE' }]);
    expect(mother.app.replica.rows.views.notices().map(({ id }) => id)).toEqual([restored]);
  });
  await father.app.refresh();
  expect(father.app.replica.rows.get('notices', erased)).toBeUndefined();
});

test('a device that was away for longer than the purge starts afresh, and loses what was purged', async () => {
  const mother = await newMember();
  const father = await newMember(mother);
  const [purged, kept] = [await readNotice(mother), await readNotice(mother)];
  await father.app.refresh();
  father.device.close();
  mother.app.edits.deleteNotice(purged);
  await drained(mother);
  await server().moveClock(100 * 86_400_000);
  await server().runSchedules();
  await restart(father);
  await father.app.refresh();
  await eventually(() => expect(father.app.replica.rows.views.notices().map(({ id }) => id)).toEqual([kept]));
  expect(father.app.replica.rows.get('notices', purged)).toBeUndefined();
});
