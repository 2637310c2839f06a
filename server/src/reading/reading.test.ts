import { once } from 'node:events';
import { Refusal } from '@otayori/reader/refusal';
import { beforeEach, expect, test, vi } from 'vitest';
import { newFamily } from '../../test/people';
import { useServer } from '../../test/scripted-reader';
import { standInNoticeReader, standInPage, standInPageReader } from '../../test/stand-in-reader';
import { releaseStorage } from '../storage/owner';
import { DiskFull } from '../storage/storage';

const readPage = vi.fn();
const readNotice = vi.fn();
const server = useServer({
  pageReader: standInPageReader({ readPage }),
  noticeReader: { read: readNotice },
  env: { OTAYORI_LOG: 'silent' },
});
const soon = { timeout: 30_000 };
const sheet = (text) => Buffer.from(text);
const pagesRead = () => readPage.mock.calls.map(([file]) => String(Buffer.from(file)));

beforeEach(async () => {
  await server.settled();
  readPage.mockReset().mockImplementation(async (file) => [standInPage(file)]);
  readNotice.mockReset().mockImplementation(standInNoticeReader.read);
});

async function upload(parent, ...texts) {
  const { id, urls } = await parent.register(texts.map(sheet));
  for (const [index, url] of urls.entries()) await parent.ok(`PUT ${url}`, sheet(texts[index]));
  return id;
}

/** Holds every reading until the test lets it end. */
function holdReadings() {
  const held = [];
  const read = readPage.getMockImplementation();
  readPage.mockImplementation((file) => new Promise((resolve) => held.push(() => resolve(read(file)))));
  const releaseAll = () => {
    readPage.mockImplementation(read);
    for (const release of held.splice(0)) release();
  };
  return { held, releaseAll };
}

test('a page is read while the next is still uploading, and pages keep their order whichever comes first', async () => {
  const parent = await newFamily(server);
  const { id, urls } = await parent.register([sheet('front'), sheet('back')]);

  await parent.ok(`PUT ${urls[1]}`, sheet('back'));
  await server.settled();
  expect(pagesRead()).toEqual(['back']);
  expect(readNotice).not.toHaveBeenCalled();
  await parent.ok(`PUT ${urls[0]}`, sheet('front'));

  expect(await parent.read(id)).toMatchObject({ status: 'ready', fullText: 'front\nback' });
  await server.settled();
  expect([readPage.mock.calls.length, readNotice.mock.calls.length]).toEqual([2, 1]);
});

test('two failed attempts are forgiven', async () => {
  readPage.mockRejectedValueOnce(new Error('crashed')).mockRejectedValueOnce(new Error('crashed'));

  expect((await (await newFamily(server)).addNotice(sheet('outing'))).status).toBe('ready');
});

test('the third failed attempt fails the notice, and a retry reads only what is missing', async () => {
  const parent = await newFamily(server);
  readNotice.mockRejectedValue(new Error('the model answered with no JSON'));
  const failed = await parent.addNotice(sheet('outing'));
  expect(failed).toMatchObject({ status: 'failed', errorCode: 'READING', pages: [{ index: 0 }] });
  expect(readNotice).toHaveBeenCalledTimes(3);

  readNotice.mockImplementation(standInNoticeReader.read);
  await parent.ok(`POST /notices/${failed.id}/retry`);

  expect((await parent.read(failed.id)).status).toBe('ready');
  expect(pagesRead()).toEqual(['outing']);
});

test('a reading that the database refuses fails the notice, and leaves nobody waiting', async () => {
  await server.services.pool.query(`alter table notices add constraint refused check (full_text <> 'refused')`);

  expect(await (await newFamily(server)).addNotice(sheet('refused'))).toMatchObject({
    status: 'failed',
    errorCode: 'READING',
  });
});

test('a blurred page fails at once and is marked, and retaking it leaves the good page as it was read', async () => {
  const parent = await newFamily(server);
  readPage.mockImplementation(async (file) => {
    if (String(Buffer.from(file)) === 'blur') throw new Refusal('NO_TEXT', 'No text.');
    return [standInPage(file)];
  });
  const id = await upload(parent, 'blur', 'back');
  const files = [{ state: 'refused', errorCode: 'NO_TEXT' }, { state: 'stored' }];
  expect(await parent.read(id)).toMatchObject({
    status: 'failed',
    errorCode: 'NO_TEXT',
    files,
    pages: [{ fileIndex: 1 }],
  });

  const { uploads } = await parent.ok(`PUT /notices/${id}/files/0`, { mime: 'image/jpeg', bytes: 5 });
  await parent.ok(`PUT ${uploads[0].url}`, sheet('front'));

  expect(await parent.read(id)).toMatchObject({ status: 'ready', fullText: 'front\nback' });
  expect(pagesRead().sort()).toEqual(['back', 'blur', 'front']);
});

test('a reading is ended 120 seconds after it began, and time in the queue does not count', async () => {
  const parent = await newFamily(server);
  const hang = (_file, _index, { signal }) => once(signal, 'abort').then(() => signal.throwIfAborted());
  readPage.mockImplementationOnce(hang).mockImplementationOnce(hang);
  const ids = [await upload(parent, 'stuck'), await upload(parent, 'stuck too'), await upload(parent, 'waiting')];
  await expect.poll(pagesRead, soon).toEqual(['stuck', 'stuck too']);

  server.moveClock(120_000);

  const outcomes = await Promise.all(ids.map((id) => parent.read(id)));
  expect(outcomes.map(({ status, errorCode }) => errorCode ?? status)).toEqual(['TIMEOUT', 'TIMEOUT', 'ready']);
  await parent.ok(`POST /notices/${ids[0]}/retry`);
  expect((await parent.read(ids[0])).status).toBe('ready');
});

test("one family's 200 sheets delay another family's sheet by at most one reading", async () => {
  const [busy, other] = [await newFamily(server), await newFamily(server)];
  const { held, releaseAll } = holdReadings();
  for (let notice = 0; notice < 20; notice++)
    await upload(busy, ...Array.from({ length: 10 }, (_, page) => `${notice}.${page}`));
  await expect.poll(() => held.length, soon).toBe(2);
  const id = await upload(other, 'single');

  held.shift()();
  await expect.poll(pagesRead, soon).toEqual(['0.0', '0.1', 'single']);
  held.pop()();

  expect((await other.read(id)).status).toBe('ready');
  expect(pagesRead().length).toBeLessThanOrEqual(4);
  await busy.ok('DELETE /me');
  releaseAll();
}, 240_000);

test('a reading that finds the disk full waits for room, and is no failed attempt', async () => {
  const parent = await newFamily(server);
  const { held, releaseAll } = holdReadings();
  const id = await upload(parent, 'outing');
  await expect.poll(() => held.length, soon).toBe(1);
  const put = vi.spyOn(server.services.storage, 'put').mockRejectedValue(new DiskFull('full'));

  releaseAll();
  const refused = await parent.register([sheet('next')]);
  expect(await parent.refusal(`PUT ${refused.urls[0]}`, sheet('next'))).toBe('DISK_FULL');
  await expect.poll(() => server.logs.join(), soon).toContain('a job failed');
  put.mockRestore();

  expect((await parent.read(id)).status).toBe('ready');
  await parent.ok(`PUT ${refused.urls[0]}`, sheet('next'));
  expect((await parent.read(refused.id)).status).toBe('ready');
});

test('a notice whose jobs are lost is taken up again', async () => {
  const parent = await newFamily(server);
  const { held, releaseAll } = holdReadings();
  const id = await upload(parent, 'one', 'two', 'three');
  await expect.poll(() => held.length, soon).toBe(2);
  await server.services.pool.query(`delete from pgboss.job where state = 'created'`);
  releaseAll();
  await server.settled();
  expect((await parent.ok(`GET /notices/${id}`)).status).toBe('processing');

  await server.runSchedules('resume-readings');

  expect(await parent.read(id)).toMatchObject({ status: 'ready', fullText: 'one\ntwo\nthree' });
  expect(pagesRead().sort()).toEqual(['one', 'three', 'two']);
});

test('the sweep removes what no row names once it is an hour old, unless the store belongs to another database', async () => {
  const { storage } = server.services;
  const parent = await newFamily(server);
  const { id, familyId } = await parent.addNotice(sheet('outing'));
  const prefix = `families/${familyId}/notices/${id}/`;
  const stored = async () => {
    const keys = [];
    for await (const { key } of storage.list(prefix)) keys.push(key);
    return keys.sort();
  };
  const firstReading = await stored();
  await parent.ok(`POST /notices/${id}/reread`);
  const { pages } = await parent.read(id);
  const wanted = (await stored()).filter((key) => key === `${prefix}0` || !firstReading.includes(key));
  for (const name of ['0.abc.part', '7']) await storage.put(prefix + name, sheet('left by a crash'));
  const before = await stored();

  server.setClock(new Date().toISOString());
  await server.runSchedules('sweep');
  expect(await stored()).toEqual(before);
  server.moveClock(2 * 3_600_000);
  await storage.put('owner', sheet('another database'));
  await server.runSchedules('sweep');
  expect(await stored()).toEqual(before);
  await releaseStorage(storage);
  await server.runSchedules('sweep');

  expect(await stored()).toEqual(wanted);
  expect(wanted).toHaveLength(4);
  expect(await parent.refusal(`GET /pages/${pages[0].id}/image`)).toBeUndefined();
});
