import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { call, newFamily } from '../../test/people';
import { badFile, useServer } from '../../test/scripted-reader';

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

  test('a full family makes room by deleting a notice for ever', async () => {
    const mother = await newFamily(server);
    const { notice } = await mother.ok('POST /notices', planned('image/jpeg', 25 * MB));
    await mother.ok(`DELETE /notices/${notice.id}`);
    expect(await mother.refusal('POST /notices', planned('image/jpeg', 25 * MB))).toBe('QUOTA_EXCEEDED');
    await mother.ok(`POST /notices/${notice.id}/erase`);
    expect(await mother.refusal('POST /notices', planned('image/jpeg', 25 * MB))).toBeUndefined();
  });

  test('notices registered at once cannot together exceed the quota', async () => {
    const mother = await newFamily(server);
    const refusals = await Promise.all(
      [1, 2, 3].map(() => mother.refusal('POST /notices', planned('image/jpeg', 15 * MB))),
    );
    expect(refusals.filter(Boolean)).toEqual(['QUOTA_EXCEEDED']);
  });
});
