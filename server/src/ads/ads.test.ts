import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { Refusal } from '@otayori/reader/refusal';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startMockService } from '../../test/mock-service';
import { call, newFamily } from '../../test/people';
import { badFile, useServer } from '../../test/scripted-reader';

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
const admob = newKeys();
const keyServer = await startMockService(() => ({
  keys: [{ keyId: 3335741209, pem: admob.publicKey.export({ type: 'spki', format: 'pem' }) }],
}));
afterAll(keyServer.close);

const server = useServer({
  now: '2026-05-11T14:00:00Z',
  env: {
    OTAYORI_ADS: 'on',
    OTAYORI_ADMOB_IOS_UNIT: 'ca-app-pub-1234567890123456/1111111111',
    OTAYORI_ADMOB_KEYS_URL: keyServer.url,
  },
});
const notice = () => ({ id: randomUUID(), sourceType: 'photo', files: [{ mime: 'image/jpeg', bytes: 10 }] });
const allowance = async (person) => (await person.ok('GET /me')).allowance;

async function afterThreeNotices(family = {}) {
  const parent = await newFamily(server, family);
  for (let count = 0; count < 3; count++) await parent.ok('POST /notices', notice());
  return parent;
}

describe('the gate', () => {
  test('opens again at midnight in the family’s zone, whatever day the device claims', async () => {
    const [tokyo, london] = [await afterThreeNotices(), await afterThreeNotices({ timeZone: 'Europe/London' })];
    expect(await tokyo.refusal('POST /notices', { ...notice(), capturedOn: '2026-05-01' })).toBe('AD_REQUIRED');
    server.setClock('2026-05-11T15:00:00Z');
    expect(await tokyo.refusal('POST /notices', notice())).toBeUndefined();
    expect(await london.refusal('POST /notices', notice())).toBe('AD_REQUIRED');
  });

  test('lets exactly three of ten notices through that come at once, and counts each user apart', async () => {
    const mother = await newFamily(server);
    const refusals = await Promise.all(Array.from({ length: 10 }, () => mother.refusal('POST /notices', notice())));
    expect(refusals.filter(Boolean)).toEqual(Array(7).fill('AD_REQUIRED'));
    expect((await mother.pull()).notices).toHaveLength(3);
    expect((await allowance(await mother.invite())).freeLeft).toBe(3);
  });

  test('charges nothing for a repeated call, a refused file, a retry or the sample', async () => {
    const mother = await newFamily(server);
    const repeated = notice();
    await Promise.all([1, 2, 3, 4].map(() => mother.ok('POST /notices', repeated)));
    await mother.ok(`POST /notices/${repeated.id}/upload-failed`);
    await mother.ok(`POST /notices/${repeated.id}/retry`);
    const { urls } = await mother.register([badFile('FILE_UNREADABLE')]);
    await Promise.all([1, 2].map(() => mother.call(`PUT ${urls[0]}`, badFile('FILE_UNREADABLE'))));
    const sample = await mother.ok('POST /notices/sample', { id: randomUUID(), language: 'ja' });
    expect((await mother.read(sample.id)).status).toBe('ready');
    expect((await allowance(mother)).freeLeft).toBe(2);
  });

  test('returns the allowance of a notice that could not be read, once, however it is discarded', async () => {
    const mother = await newFamily(server);
    const blank = await mother.addNotice(badFile('NO_TEXT'));
    const dropped = await mother.addNotice(badFile('NO_TEXT'));
    const damaged = await mother.register([badFile('FILE_UNREADABLE'), server.paper()]);
    await mother.call(`PUT ${damaged.urls[0]}`, badFile('FILE_UNREADABLE'));
    expect((await allowance(mother)).freeLeft).toBe(0);
    await Promise.all([1, 2].map(() => mother.ok(`DELETE /notices/${blank.id}`)));
    await mother.ok(`POST /notices/${blank.id}/erase`);
    expect((await allowance(mother)).freeLeft).toBe(1);
    await mother.ok(`DELETE /notices/${dropped.id}/files/0`);
    await mother.ok(`DELETE /notices/${damaged.id}`);
    expect((await allowance(mother)).freeLeft).toBe(3);
  });

  test('returns it too for a notice discarded during its retake, or before its reading failed', async () => {
    const mother = await newFamily(server);
    const retaken = await mother.addNotice(badFile('NO_TEXT'));
    await mother.ok(`PUT /notices/${retaken.id}/files/0`, { mime: 'image/jpeg', bytes: 10 });
    await mother.ok(`DELETE /notices/${retaken.id}`);
    expect((await allowance(mother)).freeLeft).toBe(3);

    const id = randomUUID();
    vi.spyOn(server.services.pageReader, 'readPage').mockImplementationOnce(async () => {
      await mother.ok(`DELETE /notices/${id}`);
      throw new Refusal('NO_TEXT', 'The page has no text.');
    });
    expect(await mother.addNotice(server.paper(), { id })).toMatchObject({ errorCode: 'NO_TEXT' });
    expect((await allowance(mother)).freeLeft).toBe(3);
  });

  test('charges whoever restores a refunded notice, and refunds them in turn', async () => {
    const mother = await newFamily(server);
    const father = await mother.invite();
    const freeLeft = async () => [(await allowance(mother)).freeLeft, (await allowance(father)).freeLeft];
    const { id } = await mother.addNotice(badFile('NO_TEXT'));
    await father.ok(`DELETE /notices/${id}`);
    expect(await freeLeft()).toEqual([3, 3]);
    for (let count = 0; count < 3; count++) await mother.ok('POST /notices', notice());
    expect(await mother.refusal(`POST /notices/${id}/restore`)).toBe('AD_REQUIRED');
    await Promise.all([1, 2].map(() => father.ok(`POST /notices/${id}/restore`)));
    expect(await freeLeft()).toEqual([0, 2]);
    await mother.ok(`DELETE /notices/${id}`);
    expect(await freeLeft()).toEqual([0, 3]);
  });

  test('is not reopened by deleting a notice or by starting a new family', async () => {
    const mother = await afterThreeNotices();
    await mother.ok(`DELETE /notices/${(await mother.pull()).notices[0].id}`);
    await mother.ok('POST /family/leave', { deleteFamily: true });
    await mother.ok('POST /families', { name: 'again', timeZone: 'Pacific/Honolulu' });
    expect(await mother.refusal('POST /notices', notice())).toBe('AD_REQUIRED');
  });
});

describe('the sponsor card', () => {
  test('earns one credit after five seconds, however often it is reported', async () => {
    const mother = await afterThreeNotices();
    const view = await mother.ok('POST /ads/views');
    expect(view).toMatchObject({ provider: 'sponsor', seconds: 5, text: null });
    expect(await mother.refusal(`POST /ads/views/${view.id}/complete`)).toBe('AD_NOT_FINISHED');
    server.moveClock(5000);
    await Promise.all([1, 2, 3].map(() => mother.ok(`POST /ads/views/${view.id}/complete`)));
    await mother.ok('POST /notices', notice());
    await mother.ok(`POST /ads/views/${view.id}/complete`);
    expect(await mother.refusal('POST /notices', notice())).toBe('AD_REQUIRED');
  });

  test('cannot be watched many times at once', async () => {
    const mother = await newFamily(server);
    const views = await Promise.all([1, 2, 3].map(() => mother.ok('POST /ads/views')));
    server.moveClock(5000);
    await Promise.all(views.map(({ id }) => mother.call(`POST /ads/views/${id}/complete`)));
    expect((await allowance(mother)).adCredits).toBe(1);
  });
});

describe('AdMob', () => {
  beforeAll(() => void Object.assign(server.services.settings.ads, { provider: 'admob' }));

  function callback(viewId, { unit = '1111111111', key = admob.privateKey } = {}) {
    const content = `ad_network=5450213213286189855&ad_unit=${unit}&custom_data=${viewId}&reward_amount=1&reward_item=おたより 1件&timestamp=1778508000000&transaction_id=18fa792de1bca816048293fc71035638`;
    return `GET /ads/admob-callback?${encodeURI(content)}&signature=${sign('sha256', Buffer.from(content), key).toString('base64url')}&key_id=3335741209`;
  }

  test('grants a credit only on its signed callback, and once', async () => {
    const mother = await newFamily(server);
    const view = await mother.ok('POST /ads/views');
    server.moveClock(60_000);
    expect(await mother.refusal(`POST /ads/views/${view.id}/complete`)).toBe('AD_NOT_FINISHED');
    const answers = await Promise.all([1, 2, 3].map(() => call(server, callback(view.id))));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await mother.ok(`POST /ads/views/${view.id}/complete`)).adCredits).toBe(1);
  });

  test('grants nothing for a forged or altered callback, or for another publisher’s ad', async () => {
    const mother = await newFamily(server);
    const [view, other] = [await mother.ok('POST /ads/views'), randomUUID()];
    expect((await call(server, callback(view.id, { key: newKeys().privateKey }))).code).toBe('AD_INVALID');
    expect((await call(server, callback(other).replace(other, view.id))).code).toBe('AD_INVALID');
    expect((await call(server, `${callback(other)}&custom_data=${view.id}`)).code).toBe('AD_INVALID');
    expect((await call(server, `${callback(view.id)}0`)).code).toBe('AD_INVALID');
    await call(server, callback(`${view.id}&ad_unit=1111111111`, { unit: '2222222222' }));
    expect((await allowance(mother)).adCredits).toBe(0);
    expect(keyServer.received).toHaveLength(1);
  });
});
