import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { call, newFamily } from '../../test/people';
import { badFile, useServer } from '../../test/scripted-reader';
import { originalKey } from '../storage/keys';

const server = useServer({ env: { OTAYORI_QUOTA_MB: '40' } });
const MB = 2 ** 20;
const planned = (mime, bytes) => ({ id: randomUUID(), sourceType: 'photo', files: [{ mime, bytes }] });

describe('uploading', () => {
  test('the last file moves a notice to processing, and its pages and originals open with no token', async () => {
    const mother = await newFamily(server);
    const files = [server.paper({ title: '運動会/雨天 "順延"' }), server.paper()];
    const { id, urls } = await mother.register(files);
    expect((await call(server, `PUT ${urls[1]}`, files[1])).body.notice.status).toBe('uploading');
    expect((await call(server, `PUT ${urls[0]}`, files[0])).body.notice.status).toBe('processing');

    const notice = await mother.read(id);
    expect(notice).toMatchObject({
      status: 'ready',
      pageCount: 2,
      items: [{ title: '水筒', source: 'ai', allDay: true }],
    });
    expect((await call(server, `GET ${notice.pages[1].url}`)).headers.get('content-type')).toBe('image/jpeg');
    const original = await call(server, `GET ${notice.files[0].url}`);
    expect(original.body).toEqual(files[0]);
    expect(decodeURIComponent(original.headers.get('content-disposition'))).toContain(
      '2025-05-02 運動会 雨天 順延 (1).jpg',
    );
    expect(Buffer.from(await server.services.storage.get(`families/${mother.family.id}/notices/${id}/1`))).toEqual(
      files[1],
    );
  });

  test('other members do not see a notice that is still uploading, and then get all of it', async () => {
    const mother = await newFamily(server);
    const father = await mother.invite();
    const file = server.paper({ items: [] });
    const { id, urls } = await mother.register([file]);
    await mother.ok('POST /items', { id: randomUUID(), noticeId: id, kind: 'bring', title: '帽子' });
    const before = await father.pull();
    expect([before.notices, before.items]).toEqual([[], []]);
    expect(await father.refusal(`GET /notices/${id}`)).toBe('NOT_FOUND');

    await mother.ok(`PUT ${urls[0]}`, file);
    expect(await father.pull(before.cursor)).toMatchObject({ notices: [{ id }], items: [{ title: '帽子' }] });
  });

  test('repeating the registration gives URLs for the missing files, and repeating an upload changes nothing', async () => {
    const mother = await newFamily(server);
    const files = [server.paper(), server.paper()];
    const { id, urls } = await mother.register(files, { id: randomUUID().toUpperCase() });
    await Promise.all([1, 2, 3].map(() => mother.ok(`PUT ${urls[0]}`, files[0])));
    await mother.ok(`PUT ${urls[0]}`, server.paper());
    const again = await mother.register(files, { id });
    expect(again.urls).toHaveLength(1);
    await mother.ok(`PUT ${again.urls[0]}`, files[1]);
    expect((await mother.read(id)).fullText).toBe(files.join('\n'));
  });

  test('a body of another length is refused, and the URL stays good', async () => {
    const mother = await newFamily(server);
    const file = server.paper();
    const { id, urls } = await mother.register([file]);
    expect(await mother.refusal(`PUT ${urls[0]}`, file.subarray(1))).toBe('INVALID_INPUT');
    expect(await mother.refusal(`PUT ${urls[0]}`, Buffer.concat([file, file]))).toBe('FILE_TOO_LARGE');
    const chunked = (body) =>
      fetch(server.url + urls[0], { method: 'PUT', body: new Blob(body).stream(), duplex: 'half' });
    expect((await chunked([file, file])).status).toBe(413);
    expect((await chunked([file])).status).toBe(200);
    expect((await mother.read(id)).status).toBe('ready');
  });

  test('a 25 MB PDF is refused by its size and leaves no notice, whatever length was announced', async () => {
    const mother = await newFamily(server);
    const refused = await mother.call('POST /notices', planned('application/pdf', 25 * MB));
    expect(refused.body).toEqual({ code: 'FILE_TOO_LARGE', message: expect.stringContaining('20 MB') });
    const { uploads } = await mother.ok('POST /notices', planned('Application/PDF', 10));
    expect(await mother.refusal(`PUT ${uploads[0].url}`, Buffer.alloc(25 * MB))).toBe('FILE_TOO_LARGE');
    expect((await mother.pull()).notices).toEqual([]);
  });

  test('a notice whose only file is refused goes, and can be sent again under its id', async () => {
    const mother = await newFamily(server);
    const { id, urls } = await mother.register([badFile('PDF_PASSWORD')]);
    const { cursor } = await mother.pull();
    expect(await mother.refusal(`PUT ${urls[0]}`, badFile('PDF_PASSWORD'))).toBe('PDF_PASSWORD');
    expect((await mother.pull(cursor)).gone).toEqual([id]);
    await mother.addNotice(server.paper(), { id });
    expect(await mother.pull(cursor)).toMatchObject({ gone: [], notices: [{ id }] });
  });

  test('of several pages a refused one can be replaced or dropped, and the others stay', async () => {
    const mother = await newFamily(server);
    const files = [badFile('FILE_UNREADABLE'), server.paper(), badFile('FILE_UNREADABLE')];
    const { id, urls } = await mother.register(files);
    for (const [index, file] of files.entries()) await mother.call(`PUT ${urls[index]}`, file);
    expect((await mother.read(id)).files.map(({ state }) => state)).toEqual(['refused', 'stored', 'refused']);

    const retake = server.paper();
    const { uploads } = await mother.ok(`PUT /notices/${id}/files/0`, { mime: 'image/jpeg', bytes: retake.length });
    expect(await mother.refusal(`PUT ${urls[0]}`, files[0])).toBe('NOT_FOUND');
    await mother.ok(`PUT ${uploads[0].url}`, retake);
    expect((await mother.ok(`DELETE /notices/${id}/files/2`)).status).toBe('processing');
    expect(await mother.read(id)).toMatchObject({ status: 'ready', pageCount: 2, fullText: `${retake}\n${files[1]}` });
    expect(await mother.refusal(`PUT /notices/${id}/files/0`, { mime: 'image/jpeg', bytes: 1 })).toBe('WRONG_STATE');
  });

  test('a photo with no text fails the notice and names the page, which can be retaken', async () => {
    const mother = await newFamily(server);
    const failed = await mother.addNotice(badFile('NO_TEXT'));
    expect(failed).toMatchObject({ status: 'failed', errorCode: 'NO_TEXT', files: [{ state: 'refused' }] });
    expect(await mother.refusal(`POST /notices/${failed.id}/confirm`)).toBe('WRONG_STATE');
    expect((await mother.ok(`POST /notices/${failed.id}/retry`)).notice.status).toBe('processing');
    expect((await mother.read(failed.id)).status).toBe('failed');

    const retake = server.paper();
    const { uploads } = await mother.ok(`PUT /notices/${failed.id}/files/0`, {
      mime: 'image/jpeg',
      bytes: retake.length,
    });
    await mother.ok(`PUT ${uploads[0].url}`, retake);
    expect(await mother.read(failed.id)).toMatchObject({ status: 'ready', errorCode: null });
  });

  test('a failed upload resumes with the missing pages', async () => {
    const mother = await newFamily(server);
    const files = [server.paper(), server.paper()];
    const { id, urls } = await mother.register(files);
    await mother.ok(`PUT ${urls[0]}`, files[0]);
    expect(await mother.ok(`POST /notices/${id}/upload-failed`)).toMatchObject({
      status: 'failed',
      errorCode: 'UPLOAD',
    });
    const { uploads } = await mother.ok(`POST /notices/${id}/retry`);
    expect(uploads).toMatchObject([{ index: 1 }]);
    await mother.ok(`PUT ${uploads[0].url}`, files[1]);
    expect((await mother.read(id)).status).toBe('ready');
  });

  test('notices registered at once cannot together exceed the quota', async () => {
    const mother = await newFamily(server);
    const refusals = await Promise.all(
      [1, 2, 3].map(() => mother.refusal('POST /notices', planned('image/jpeg', 15 * MB))),
    );
    expect(refusals.filter(Boolean)).toEqual(['QUOTA_EXCEEDED']);
  });
});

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
