import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import { needs, onPath } from '../../test/needs';
import { startS3Server } from '../../test/s3-server';
import { readSettings } from '../settings/settings';
import { diskStorage } from './disk-storage';
import { writeDurably } from './durable-file';
import { openStorage } from './open-storage';
import { s3Storage } from './s3-storage';

let s3: ReturnType<typeof startS3Server> | undefined;
afterAll(async () => (await s3)?.stop());

async function s3Settings(context) {
  s3 ??= startS3Server(needs(context, onPath('weed'), "SeaweedFS's weed"));
  return (await s3).settings;
}

const same = (a, b) => Buffer.compare(a, b) === 0;
async function listed(storage, prefix) {
  const files = [];
  for await (const file of storage.list(prefix)) files.push(file);
  return files.sort((a, b) => a.key.localeCompare(b.key));
}

describe.for([
  ['on disk', async () => diskStorage(scratchFolder())],
  ['in S3', async (context) => s3Storage(await s3Settings(context))],
])('files %s', ([, open]) => {
  const setUp = async (context) => ({ storage: await open(context), family: `families/${randomUUID()}/` });

  test('a photo comes back as it was stored, whole or as a stream', async (context) => {
    const { storage, family } = await setUp(context);
    const photo = randomBytes(5_000_000);

    await storage.put(`${family}notices/a/0`, photo);

    expect(same(await storage.get(`${family}notices/a/0`), photo)).toBe(true);
    const { bytes, body } = await storage.stream(`${family}notices/a/0`);
    expect(bytes).toBe(photo.length);
    expect(same(await new Response(body).arrayBuffer().then(Buffer.from), photo)).toBe(true);
  });

  test('a file that is not there reads as null, and removing it is no error', async (context) => {
    const { storage, family } = await setUp(context);

    await storage.remove(`${family}0`);
    await storage.removeUnder(family);

    expect([await storage.get(`${family}0`), await storage.stream(`${family}0`)]).toEqual([null, null]);
    expect(await listed(storage, family)).toEqual([]);
  });

  test('of several uploads to one place, one wins whole', async (context) => {
    const { storage, family } = await setUp(context);
    const versions = [1, 2, 3, 4].map((n) => Buffer.alloc(300_000 * n, n));

    await Promise.all(versions.map((version) => storage.put(`${family}0`, version)));

    const kept = await storage.get(`${family}0`);
    expect(versions.filter((version) => same(version, kept))).toHaveLength(1);
    expect(await listed(storage, family)).toHaveLength(1);
  });

  test('removing a notice leaves its neighbours, even one whose name begins alike', async (context) => {
    const { storage, family } = await setUp(context);
    for (const key of ['a/0', 'a/0.page.jpg', 'ab/0']) await storage.put(family + key, Buffer.from('abc'));

    await storage.removeUnder(`${family}a/`);

    const [only, ...others] = await listed(storage, family);
    expect([only, others]).toEqual([{ key: `${family}ab/0`, bytes: 3, modifiedAt: expect.any(Number) }, []]);
    expect(Math.abs(only.modifiedAt - Date.now())).toBeLessThan(600_000);
  });

  test('a list goes on past a thousand files', async (context) => {
    const { storage, family } = await setUp(context);
    for (let from = 0; from < 1020; from += 60) {
      await Promise.all(Array.from({ length: 60 }, (_, n) => storage.put(`${family}${from + n}`, Buffer.of(1))));
    }

    expect(new Set((await listed(storage, family)).map(({ key }) => key)).size).toBe(1020);
  });

  test('no key leads out of the store', async (context) => {
    const { storage } = await setUp(context);

    for (const key of ['', '../x', '/x', 'a/../../x', 'a//b', 'a?b', 'a\\b', '.']) {
      await expect(storage.get(key)).rejects.toThrow('Not a storage key');
      await expect(storage.removeUnder(key)).rejects.toThrow('Not a storage key');
    }
  });
});

test('a write that breaks off leaves the old file and no piece of the new one', async () => {
  const folder = scratchFolder();
  await writeDurably(join(folder, 'page'), Buffer.from('old'));
  async function* breaking() {
    yield Buffer.from('half of the n');
    throw new Error('cut off');
  }

  await expect(writeDurably(join(folder, 'page'), breaking())).rejects.toThrow('cut off');

  expect(await readdir(folder)).toEqual(['page']);
  expect(String(await diskStorage(folder).get('page'))).toBe('old');
});

test('a wrong S3 key stops the start with an error that names the setting', async (context) => {
  const { url, accessKey } = await s3Settings(context);
  const settings = readSettings({
    OTAYORI_S3_URL: url,
    OTAYORI_S3_ACCESS_KEY: accessKey,
    OTAYORI_S3_SECRET_KEY: 'wrong',
  });

  await expect(openStorage(settings)).rejects.toThrow(/OTAYORI_S3_URL.*403/);
});
