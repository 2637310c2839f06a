import { LIMITS } from '@otayori/core/limits';
import { expect, test } from 'vitest';
import { eventually, type Member, photo, readNotice, restart, useHousehold } from '../../../test/engine/household';
import type { Fate } from '../../../test/engine/test-device';
import { textFile } from './intake';

const { newMember, server } = useHousehold();

const captureOf = ({ app }: Member, id: string) => app.queue.list.find(id);
const isUpload = (request: string) => request.startsWith('PUT /uploads');
const refusal = (code: string, status: number) => Response.json({ code, message: code }, { status });

async function expectRead(member: Member, id: string, text: string) {
  await eventually(() => expect(member.app.replica.rows.textOf(id)).toBe(text));
  await eventually(() => expect([captureOf(member, id), member.device.files.size]).toEqual([undefined, 0]));
}

/** The uploads meet these fates in turn; all else arrives. */
function uploadsMeet({ device }: Member, ...fates: Fate[]) {
  device.fateOf = (request) => (isUpload(request) && fates.shift()) || 'delivered';
}

test.each([
  ['FILE_TOO_LARGE', [{ ...photo('x'), mime: 'application/pdf', bytes: 25 * 2 ** 20 }]],
  ['FILE_TOO_LARGE', [textFile('あ'.repeat(LIMITS.textBytes))]],
  ['FILE_TYPE', [{ ...photo('x'), mime: 'video/mp4' }]],
  ['FILE_UNREADABLE', [photo('one'), photo('')]],
  ['TOO_MANY_PAGES', Array.from({ length: 11 }, () => photo('x'))],
])('a file past a limit is refused with %s before anything is created', async (code, files) => {
  const { app, device } = await newMember();
  await expect(app.captures.add({ sourceType: 'photo', files })).rejects.toMatchObject({ code });
  expect([app.queue.list.store.getState(), device.files.size]).toEqual([[], 0]);
  expect(device.requests).not.toContain('POST /notices');
});

test('pages shot before the app was closed are still there, in their order', async () => {
  const mother = await newMember();
  const id = await mother.app.captures.add({ sourceType: 'photo', files: [photo('one')], draft: true });
  await Promise.all(['two', 'three'].map((text) => mother.app.captures.addPage(id, photo(text))));
  await restart(mother);
  expect(captureOf(mother, id)?.state).toBe('draft');
  await mother.app.captures.dropPage(id, 1);
  await mother.app.captures.submit(id);
  await expectRead(mother, id, 'one\nthree');
});

test.each([0, 1, 2])(
  'an app killed at request %i of an upload finishes it after the next start, and is charged once',
  async (fatal) => {
    const mother = await newMember();
    let requests = 0;
    mother.device.fateOf = (request) => {
      if (!(isUpload(request) || request === 'POST /notices') || requests++ !== fatal) return 'delivered';
      setTimeout(() => mother.device.close());
      return 'answerLost';
    };
    const id = await mother.app.captures.add({ sourceType: 'photo', files: [photo('one'), photo('two')] });
    await eventually(() => expect(mother.app.transport.stopped.aborted).toBe(true));
    await restart(mother);
    await expectRead(mother, id, 'one\ntwo');
    await mother.app.session.refreshMe();
    expect(mother.app.identity.store.getState().allowance?.freeLeft).toBe(2);
  },
);

test('a tunnel fails no notice, and only the missing page is sent after it', async () => {
  const mother = await newMember();
  uploadsMeet(mother, 'delivered', ...Array<Fate>(6).fill('dropped'));
  const id = await mother.app.captures.add({ sourceType: 'photo', files: [photo('one'), photo('two')] });
  for (let tries = 0; tries < 7; tries++) await mother.app.sync.upload();
  await expectRead(mother, id, 'one\ntwo');
  expect(mother.device.requests.filter(isUpload)).toHaveLength(2);
});

test('an upload that the server fails four times fails the notice, and Retry resumes it', async () => {
  const mother = await newMember();
  uploadsMeet(mother, ...Array.from({ length: 4 }, () => refusal('INTERNAL', 500)));
  const id = await mother.app.captures.add({ sourceType: 'photo', files: [photo('one')] });
  for (let tries = 0; tries < 4; tries++) await mother.app.sync.upload();
  await mother.app.refresh();
  expect(captureOf(mother, id)?.state).toBe('failed');
  expect(mother.app.replica.rows.get('notices', id)).toMatchObject({ status: 'failed', errorCode: 'UPLOAD' });
  await mother.app.captures.retry(id);
  await expectRead(mother, id, 'one');
});

test.each([
  ['replaced', ({ app }: Member, id: string) => app.captures.replacePage(id, 1, photo('again')), 'one\nagain\nthree'],
  ['dropped', ({ app }: Member, id: string) => app.captures.dropPage(id, 1), 'one\nthree'],
])('a refused page can be %s, and the others stay', async (_, mend, text) => {
  const mother = await newMember();
  uploadsMeet(mother, 'delivered', refusal('FILE_UNREADABLE', 422));
  const id = await mother.app.captures.add({ sourceType: 'photo', files: ['one', 'two', 'three'].map(photo) });
  await eventually(() =>
    expect(captureOf(mother, id)).toMatchObject({ state: 'refused', errorCode: 'FILE_UNREADABLE' }),
  );
  await mend(mother, id);
  await expectRead(mother, id, text);
});

test('a page dropped after a lost answer is not waited for', async () => {
  const mother = await newMember();
  mother.device.fateOf = (request) => (request === 'POST /notices' ? 'answerLost' : 'delivered');
  const id = await mother.app.captures.add({ sourceType: 'photo', files: ['one', 'second', 'the third'].map(photo) });
  await mother.app.sync.upload();
  await mother.app.captures.dropPage(id, 0);
  mother.device.fateOf = () => 'delivered';
  await mother.app.sync.upload();
  await expectRead(mother, id, 'second\nthe third');
});

test('sheets past the allowance wait, and each ad lets one through', async () => {
  const mother = await newMember();
  const { captures, account } = mother.app;
  for (let free = 0; free < 3; free++) await readNotice(mother);
  const fourth = await captures.add({ sourceType: 'photo', files: [photo('four')] });
  const fifth = await captures.add({ sourceType: 'photo', files: [photo('five')] });
  await eventually(() => expect(mother.app.queue.inState('adRequired')).toHaveLength(2));
  const view = await account.startAd();
  await server().moveClock(view.seconds * 1000);
  await account.completeAd(view.id);
  await eventually(() => expect(mother.app.replica.rows.textOf(fourth)).toBe('four'));
  expect(captureOf(mother, fifth)?.state).toBe('adRequired');
  await captures.discard(fifth);
  await expectRead(mother, fourth, 'four');
  expect(mother.app.replica.rows.get('notices', fifth)).toBeUndefined();
});
