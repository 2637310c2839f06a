import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { addManyNotices } from '../../test/many-notices';
import { newFamily } from '../../test/people';
import { useServer } from '../../test/scripted-reader';
import { families } from '../schema/families';
import { noticesInBatches } from './pull';

const server = useServer();
const newItem = (fields = {}) => ({ id: randomUUID(), kind: 'bring', title: '水筒', ...fields });
const iso = (ms) => new Date(ms).toISOString();

/** Pulls to the end, as a device does. `between` runs after each page. */
async function catchUp(person, replica = { cursor: '', rows: new Map() }, between = async () => {}) {
  for (let more = true; more; ) {
    const page = await person.pull(replica.cursor);
    if (page.reset) replica.rows.clear();
    for (const row of [...page.notices, ...page.items, ...page.tags]) replica.rows.set(row.id, row);
    for (const id of page.gone) replica.rows.delete(id);
    ({ more, cursor: replica.cursor } = page);
    await between(page);
  }
  return replica;
}

describe('the pull', () => {
  test('brings only what changed, and nothing when nothing did', async () => {
    const mother = await newFamily(server);
    const { items } = await mother.addNotice(server.paper({ items: [{}, { title: '弁当' }] }));
    const { cursor } = await mother.pull();
    const nothing = { more: false, reset: false, notices: [], items: [], tags: [], children: [], gone: [] };
    expect(await mother.pull(cursor)).toEqual({ ...nothing, cursor });
    const ticked = await mother.ok(`PATCH /items/${items[1].id}`, { done: true });
    expect(await mother.pull(cursor)).toEqual({ ...nothing, items: [ticked], cursor: expect.any(String) });
  });

  test('is paged, recent notices first, and misses nothing that is written between its pages', async () => {
    const mother = await newFamily(server);
    const ids = await addManyNotices(server.services, mother.family.id, { count: 450 });
    const pages = [];
    const replica = await catchUp(mother, undefined, async (page) => {
      if (pages.push(page) > 2) return;
      await mother.ok(`PATCH /notices/${page.notices[0].id}`, { title: 'already pulled' });
      await mother.ok(`DELETE /notices/${ids.at(-pages.length)}`);
      await mother.ok('POST /items', newItem());
    });
    expect(pages.map(({ notices }) => notices.length)).toEqual([200, 200, 50, 4]);
    expect(pages[0].notices.map(({ id }) => id)).toEqual(expect.arrayContaining(ids.slice(0, 198)));
    expect(replica.rows).toEqual((await catchUp(mother)).rows);
    expect(replica.rows.size).toBe(902);
  });

  test('gives the server’s own sweeps every notice once, in small batches', async () => {
    const { services } = server;
    const familyId = (await newFamily(server)).family.id;
    const ids = await addManyNotices(services, familyId, { count: 2001 });
    const batches = [];
    for await (const batch of noticesInBatches({ db: services.db, familyId, userId: null }, 0, async (some) => some))
      batches.push(batch);
    expect(batches.map(({ length }) => length)).toEqual([...Array(10).fill(200), 1]);
    expect(batches.flat().sort()).toEqual(ids.sort());
  });

  test('loses no row while many writes commit at once', async () => {
    const mother = await newFamily(server);
    const replica = await catchUp(mother);
    let writing = true;
    const writes = Promise.all(Array.from({ length: 40 }, () => mother.ok('POST /items', newItem()))).finally(() => {
      writing = false;
    });
    while (writing) await catchUp(mother, replica);
    await writes;
    expect((await catchUp(mother, replica)).rows.size).toBe(40);
  });

  test('starts over for a cursor that is another family’s, from the future, from before a restore, or nonsense', async () => {
    const [mother, neighbour] = [await newFamily(server), await newFamily(server)];
    await mother.ok('POST /items', newItem());
    const { cursor } = await mother.pull();
    const everything = { reset: true, items: [{ title: '水筒' }], family: { id: mother.family.id } };
    for (const since of [
      (await neighbour.pull()).cursor,
      `${cursor}9`,
      `${cursor}.2.1.x`,
      '0',
      '%00',
      '2026-01-01T00:00:00Z',
    ]) {
      expect(await mother.pull(since)).toMatchObject(everything);
    }
    await server.services.db.update(families).set({ epoch: randomUUID() }).where(eq(families.id, mother.family.id));
    expect(await mother.pull(cursor)).toMatchObject(everything);
  });
});

describe('two parents’ edits', () => {
  test('end with the latest value of each field, in whatever order they arrive and however wrong the clocks are', async () => {
    const mother = await newFamily(server);
    const parents = [mother, await mother.invite()];
    const edit = fc.record({
      by: fc.nat(1),
      field: fc.constantFrom('title', 'note'),
      minutesAgo: fc.integer({ min: 1, max: 500 }),
    });
    const skew = fc.integer({ min: -1e10, max: 1e10 });
    const edits = fc.uniqueArray(edit, { selector: ({ minutesAgo }) => minutesAgo, minLength: 2, maxLength: 5 });
    const property = fc.asyncProperty(edits, fc.tuple(skew, skew), async (edits, skews) => {
      const { id } = await mother.ok('POST /items', newItem({ editedAt: iso(0), sentAt: iso(1e9) }));
      let item: object;
      for (const { by, field, minutesAgo } of edits) {
        const now = Date.now() + skews[by];
        item = await parents[by].ok(`PATCH /items/${id}`, {
          [field]: `${minutesAgo}`,
          editedAt: iso(now - minutesAgo * 60_000),
          sentAt: iso(now),
        });
      }
      const oldestFirst = edits.toSorted((a, b) => b.minutesAgo - a.minutesAgo);
      expect(item).toMatchObject(
        Object.fromEntries(oldestFirst.map(({ field, minutesAgo }) => [field, `${minutesAgo}`])),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 12 });
  });

  test('cannot be pinned with a time in the future, and lose to a deletion', async () => {
    const mother = await newFamily(server);
    const father = await mother.invite();
    const { id } = await mother.ok('POST /items', newItem());
    await mother.ok(`PATCH /items/${id}`, { title: 'future', editedAt: '2199-01-01T00:00:00Z' });
    expect(await father.ok(`PATCH /items/${id}`, { title: 'later', time: '09:00' })).toMatchObject({
      title: 'later',
      allDay: false,
    });
    await father.ok(`DELETE /items/${id}`);
    expect(await mother.refusal(`PATCH /items/${id}`, { title: 'too late' })).toBe('DELETED');
    expect(await mother.ok(`POST /items/${id}/restore`)).toMatchObject({ title: 'later', deletedAt: null });
  });

  test('cannot set a field that is the server’s', async () => {
    const mother = await newFamily(server);
    const item = await mother.ok('POST /items', newItem());
    const patch = {
      familyId: randomUUID(),
      id: randomUUID(),
      source: 'ai',
      doneBy: randomUUID(),
      deletedAt: iso(0),
      seq: 0,
    };
    expect(await mother.ok(`PATCH /items/${item.id}`, patch)).toEqual(item);
  });
});

describe('the live channel', () => {
  test('tells the family of a change, and nobody else', async () => {
    const [mother, neighbour] = [await newFamily(server), await newFamily(server)];
    const father = await mother.invite();
    const [his, theirs] = [await father.listen(), await neighbour.listen()];
    await mother.ok('POST /items', newItem());
    await vi.waitFor(() => expect(his.heard).toEqual(['event: changed\ndata: {}']), 10_000);
    expect(theirs.heard).toEqual([]);
  });

  test('is let go when the client leaves before it opens, or asks only for its headers', async () => {
    const headers = { authorization: `Bearer ${(await newFamily(server)).token}` };
    const open = async () => (await server.services.metrics.liveConnections.get()).values[0].value;
    const before = await open();
    for (let tries = 0; tries < 5; tries++) {
      const request = get(`${server.url}/api/live`, { headers, agent: false }).on('error', () => {});
      await once(request, 'finish');
      request.destroy();
    }
    expect((await fetch(`${server.url}/api/live`, { method: 'HEAD', headers })).status).toBe(200);
    await vi.waitFor(async () => expect(await open()).toBeLessThanOrEqual(before), 10_000);
  });

  test('ends with its token', async () => {
    const mother = await newFamily(server);
    const { heard, ended } = await mother.listen();
    server.moveClock(3_600_000);
    await mother.ok('POST /items', newItem());
    await ended;
    expect(heard).toEqual([]);
  });
});
