import type { NoticeReader } from '@otayori/reader/notice-reader';
import { mock, mockReset } from 'jest-mock-extended';
import { newFamily } from '../../test/people';
import { standInNoticeReader } from '../../test/stand-in-reader';
import { startTestServer, type TestServer } from '../../test/test-server';
import type { PushSender } from '../push/push-sender';

// What the server asks of `NoticeReader` and `PushSender`, and what it makes of their answers.

const [noticeReader, push] = [mock<NoticeReader>(), mock<PushSender>()];
const PAPER = Buffer.from('上履き');
let server: TestServer;

beforeAll(async () => {
  const env = { OTAYORI_ADS: 'off', OTAYORI_EXPO_PUSH: 'on', OTAYORI_LOG: 'silent' };
  server = await startTestServer({ noticeReader, push, env });
});
afterAll(() => server.stop());
beforeEach(() => {
  mockReset(noticeReader);
  mockReset(push);
  noticeReader.read.mockImplementation(standInNoticeReader.read);
  push.send.mockResolvedValue('sent');
});

describe('NoticeReader', () => {
  test('gets the pages and the day of their capture, and its reply becomes the notice', async () => {
    const notice = await (await newFamily(server)).addNotice(PAPER, { capturedOn: '2025-05-03' });
    expect(noticeReader.read.mock.calls).toMatchObject([
      [[{ text: { source: 'ppocr' } }], { capturedOn: '2025-05-03' }],
    ]);
    expect(notice).toMatchObject({
      status: 'ready',
      title: '遠足のお知らせ',
      fullText: '上履き',
      items: [{ title: '水筒' }],
    });
  });

  test('fails the notice by failing three times, and a retry reads it', async () => {
    for (const _ of [1, 2, 3]) noticeReader.read.mockRejectedValueOnce(new Error('invalid JSON'));
    const mother = await newFamily(server);
    const { id, status, errorCode } = await mother.addNotice(PAPER);
    expect([status, errorCode, noticeReader.read.mock.calls.length]).toEqual(['failed', 'READING', 3]);
    await mother.ok(`POST /notices/${id}/retry`);
    expect((await mother.read(id)).status).toBe('ready');
  });

  test('takes nothing from a confirmed notice by failing at a second reading', async () => {
    const mother = await newFamily(server);
    const { id, items, pages } = await mother.addNotice(PAPER);
    await mother.ok(`POST /notices/${id}/confirm`);
    noticeReader.read.mockRejectedValue(new Error('overloaded'));
    await mother.ok(`POST /notices/${id}/reread`);
    expect(await mother.read(id)).toMatchObject({
      status: 'confirmed',
      errorCode: 'READING',
      items,
      pages: [{ id: pages[0].id, version: 1 }],
    });
  });
});

describe('PushSender', () => {
  const token = 'ExponentPushToken[father]';

  async function confirmTwo() {
    const mother = await newFamily(server);
    await (await mother.invite()).ok('PUT /me/push', { kind: 'expo', token, language: 'en' });
    const ids = [(await mother.addNotice(PAPER)).id, (await mother.addNotice(PAPER)).id];
    for (const id of ids) {
      await mother.ok(`POST /notices/${id}/confirm`);
      await server.settled();
    }
    return ids;
  }
  const channels = () => push.send.mock.calls.map(([{ to }]) => to.channel);

  test('is asked to tell the other member, and not the one who confirmed', async () => {
    const ids = await confirmTwo();
    expect(push.send.mock.calls).toEqual(
      ids.map((noticeId) => [
        { to: { channel: 'expo', token }, title: 'New notice: 遠足のお知らせ', body: '', data: { noticeId } },
      ]),
    );
  });

  test('is not given a token again that it called invalid: the live channel takes over', async () => {
    push.send.mockResolvedValueOnce('invalid');
    await confirmTwo();
    expect(channels()).toEqual(['expo', 'live', 'live']);
  });

  test('may fail in any other way without losing the token or the confirmation', async () => {
    push.send.mockRejectedValue(new Error(`cannot reach ${token}`));
    await confirmTwo();
    expect(channels()).toEqual(['expo', 'expo']);
    expect(server.logs.join('')).not.toContain(token);
  });
});
