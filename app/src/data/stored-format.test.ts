import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { eventually, type Member, restart, useHousehold } from '../../test/engine/household';
import type { Batch } from './ports';

const { newMember, newDevice } = useHousehold({ env: { OTAYORI_ADS: 'off' } });

/** What the first version stored on a device, with invented rows. It is never regenerated. */
const STORED: { secret: string; files: Record<string, string>; records: NonNullable<Batch['put']> } = JSON.parse(
  readFileSync(new URL('../../fixtures/device-format-1.json', import.meta.url), 'utf8'),
);

async function install(member: Member, records = STORED.records) {
  for (const [name, text] of Object.entries(STORED.files))
    member.device.files.set(name, new TextEncoder().encode(text));
  await member.device.storage.write({ put: records });
  await restart(member);
}

async function offlineDevice(records = STORED.records) {
  const member = await newDevice();
  member.device.connected.set(false);
  member.device.secret = STORED.secret;
  await install(member, records);
  return member.app;
}

test('a replica of the first format opens offline, with its unsent changes laid over it', async () => {
  const { replica, identity } = await offlineDevice();
  await replica.loadRest();
  const [notice] = replica.rows.views.notices();
  expect(identity.store.getState().status).toBe('inFamily');
  expect(notice).toMatchObject({ title: '遠足のお知らせ', status: 'ready' });
  expect(replica.rows.textOf(notice?.id ?? '')).toBe('架空のおたより');
  const ticks = Object.fromEntries(replica.rows.views.allItems().items.map(({ title, done }) => [title, done]));
  expect(ticks).toEqual({ 水筒: false, 参加票: true });
});

test('a replica of an unknown format is dropped, and the outbox is not', async () => {
  const { replica, outbox } = await offlineDevice(
    STORED.records.map((record) => ({ ...record, json: record.json.replace('"format":1', '"format":0') })),
  );
  expect(replica.rows.views.notices()).toEqual([]);
  expect(outbox.inState('waiting')).toHaveLength(5);
});

test('an outbox and a capture of the first format reach today’s server', async () => {
  const mother = await newMember();
  await install(
    mother,
    STORED.records.filter(({ table }) => table === 'outbox' || table === 'captures'),
  );
  const { replica, outbox, identity } = mother.app;
  await eventually(() => expect(outbox.store.getState()).toEqual([]));
  const { views } = replica.rows;
  await eventually(() => expect(replica.rows.textOf(views.notices()[0]?.id ?? '')).toBe('架空の1枚目\n架空の2枚目'));
  expect(views.allItems().items).toContainEqual(expect.objectContaining({ title: '参加票', done: true }));
  expect([...views.tags(), ...views.children()].map(({ name }) => name)).toEqual(['ピアノ', 'はな']);
  expect(identity.store.getState().user?.reminderHour).toBe(19);
});
