import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { newFamily } from '../../test/people';
import { useServer } from '../../test/scripted-reader';
import { originalKey } from '../storage/keys';

const server = useServer();

describe('reading again', () => {
  test('edits, ticks, deletions and typed items survive, and untouched items keep their ids', async () => {
    const mother = await newFamily(server);
    const titles = ['遠足', '水筒', '弁当', '雨具', 'レジャ一シート', '見間違い'];
    const script = {
      items: titles.map((title, at) => ({ title, kind: at ? 'bring' : 'event', parent: at ? 0 : null })),
    };
    const first = await mother.addNotice(server.paper(script));
    const [outing, bottle, lunch, raincoat, sheet, misread] = first.items.map(({ id }) => id);
    await mother.ok(`PATCH /items/${bottle}`, { title: '大きい水筒', date: '2025-05-17' });
    await mother.ok(`PATCH /items/${lunch}`, { done: true });
    await mother.ok(`DELETE /items/${raincoat}`);
    const hat = await mother.ok('POST /items', {
      id: randomUUID(),
      noticeId: first.id,
      kind: 'bring',
      title: '帽子',
      date: '2025-05-16',
    });
    await mother.ok(`PATCH /notices/${first.id}`, { title: '春の遠足' });
    await mother.ok(`POST /notices/${first.id}/confirm`);
    const { cursor } = await mother.pull();

    const better = ['遠足', '帽子', '水筒', '弁当', '雨具', 'レジャーシート', 'おやつ'];
    Object.assign(script, {
      title: '別の題',
      issuer: 'ひまわり園',
      items: better.map((title, at) => ({ title, kind: at ? 'bring' : 'event', parent: at ? 0 : null })),
    });
    expect(await mother.ok(`POST /notices/${first.id}/reread`)).toMatchObject({ status: 'confirmed', rereading: true });
    const second = await mother.read(first.id);

    expect(second).toMatchObject({
      status: 'confirmed',
      title: '春の遠足',
      issuer: 'ひまわり園',
      pages: [{ id: first.pages[0].id, version: 2 }],
    });
    expect(second.items).toMatchObject([
      { id: outing },
      { id: hat.id },
      { id: bottle, title: '大きい水筒', date: '2025-05-17' },
      { id: lunch, done: true },
      { id: sheet, title: 'レジャーシート' },
      { title: 'おやつ', parentId: outing },
    ]);
    expect((await mother.pull(cursor)).gone).toEqual([misread]);
  });

  test('a reading that the database could not store is made to fit', async () => {
    const mother = await newFamily(server);
    const items = [{ title: `${'あ'.repeat(199)}😀`, date: '0025-01-01', time: '25:00', amountYen: 1e12, parent: 0 }];
    const notice = await mother.addNotice(server.paper({ title: '', fullText: 'a\0b\ud800', items }));
    expect(notice).toMatchObject({ status: 'ready', title: 'おたより', fullText: 'a\ufffdb\ufffd' });
    expect(notice.items).toMatchObject([
      { title: 'あ'.repeat(199), date: null, time: null, amountYen: null, parentId: null },
    ]);
  });
});

describe('a first reading', () => {
  test('marks the same file or the same text as a duplicate, but not next month’s issue', async () => {
    const mother = await newFamily(server);
    const father = await mother.invite();
    const words = 'に保護者会を開きます。上履きと筆記用具をお持ちください。ご参加をお待ちしています。';
    const file = server.paper({ fullText: `5月16日${words}` });
    const first = await mother.addNotice(file);
    expect(first.duplicateOf).toBeNull();
    expect((await father.addNotice(file)).duplicateOf).toBe(first.id);
    expect(
      (await father.addNotice(server.paper({ fullText: `5月16日 ${words.replace('履', '覆')}` }))).duplicateOf,
    ).toBe(first.id);
    expect((await father.addNotice(server.paper({ fullText: `6月20日${words}` }))).duplicateOf).toBeNull();
    expect((await (await newFamily(server)).addNotice(file)).duplicateOf).toBeNull();
  });

  test('gives a notice the child of its issuer, and the tags that the family chose before', async () => {
    const mother = await newFamily(server);
    const child = (name, places) =>
      mother.ok('POST /children', {
        id: randomUUID(),
        name,
        color: '#2a6f5b',
        schoolYear: 2025,
        grade: null,
        classNames: [],
        places,
      });
    const [hana] = [await child('はな', ['さくら保育園']), await child('たろう', ['みどり小学校'])];
    const tag = await mother.ok('POST /tags', { id: randomUUID(), name: '要確認', color: '#aa3300' });
    const first = await mother.addNotice(server.paper());
    await mother.ok(`PATCH /notices/${first.id}`, { tags: { [tag.id]: true } });
    await mother.ok(`POST /notices/${first.id}/confirm`);
    expect(await mother.addNotice(server.paper())).toMatchObject({ childIds: [hana.id], tagIds: [tag.id] });
  });
});

describe('the trash', () => {
  test('a deleted notice refuses edits until it is restored', async () => {
    const mother = await newFamily(server);
    const { id, items } = await mother.addNotice(server.paper());
    const deleted = await mother.ok(`DELETE /notices/${id}`);
    expect(await mother.ok(`DELETE /notices/${id}`)).toEqual(deleted);
    expect(await mother.refusal(`PATCH /notices/${id}`, { title: 'x' })).toBe('DELETED');
    expect(await mother.refusal(`PATCH /items/${items[0].id}`, { done: true })).toBe('DELETED');
    await mother.ok(`POST /notices/${id}/restore`);
    expect(await mother.ok(`PATCH /items/${items[0].id}`, { done: true })).toMatchObject({
      done: true,
      doneBy: mother.user.id,
    });
  });

  test('a notice is deleted for ever only from the trash, with its files, for every member', async () => {
    const mother = await newFamily(server);
    const father = await mother.invite();
    const { id, items } = await mother.addNotice(server.paper());
    const { cursor } = await father.pull();
    expect(await mother.refusal(`POST /notices/${id}/erase`)).toBe('WRONG_STATE');
    await mother.ok(`DELETE /notices/${id}`);
    await Promise.all([mother, father].map((member) => member.ok(`POST /notices/${id}/erase`)));
    expect((await father.pull(cursor)).gone.sort()).toEqual([id, items[0].id].sort());
    expect(await server.services.storage.get(originalKey(mother.family.id, id, 0))).toBeNull();
    expect(await father.refusal(`POST /notices/${id}/restore`)).toBe('NOT_FOUND');
  });

  test('after 30 days a notice goes with its files, an old cursor resyncs, and a purged item stays away', async () => {
    const mother = await newFamily(server);
    const [doomed, kept] = [await mother.addNotice(server.paper()), await mother.addNotice(server.paper())];
    const old = await mother.pull();
    await mother.ok(`DELETE /notices/${doomed.id}`);
    await mother.ok(`DELETE /items/${kept.items[0].id}`);
    const recent = await mother.pull(old.cursor);
    const stored = () => server.services.storage.get(originalKey(mother.family.id, doomed.id, 0));

    server.moveClock(29 * 86_400_000);
    await server.runSchedules('purge');
    expect(await stored()).not.toBeNull();
    server.moveClock(86_400_000);
    await server.runSchedules('purge');
    expect(await stored()).toBeNull();
    expect(await mother.refusal(`POST /notices/${doomed.id}/restore`)).toBe('NOT_FOUND');
    expect(await mother.pull(old.cursor)).toMatchObject({ reset: true, notices: [{ id: kept.id }], items: [] });
    const news = await mother.pull(recent.cursor);
    expect(news.reset).toBe(false);
    expect(news.gone.sort()).toEqual([doomed.id, doomed.items[0].id, kept.items[0].id].sort());

    await mother.ok(`POST /notices/${kept.id}/reread`);
    expect((await mother.read(kept.id)).items).toEqual([]);
  });
});
