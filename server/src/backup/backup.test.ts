import { createReadStream } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import { newFamily, Person } from '../../test/people';
import { useServer } from '../../test/scripted-reader';
import { writeDurably } from '../storage/durable-file';
import { jsonEntry, jsonOf, readArchive, writeArchive } from './archive';
import { backUpNightly } from './nightly';
import { restore } from './restore';
import { allEntries, MANIFEST } from './snapshot';

const server = useServer();
const DAY = 86_400_000;

async function takeArchive() {
  const path = join(scratchFolder(), 'otayori.tar');
  await writeDurably(path, writeArchive(allEntries(server.services)));
  return path;
}

const restoreHere = (path, replace = true) => server.settled().then(() => restore(server.services, path, replace));
const titlesOf = async (parent) => (await parent.pull()).notices.map(({ title }) => title).sort();

test('a restore brings back a deleted family with its files, and makes every device fetch all anew', async () => {
  const parent = await newFamily(server);
  const paper = server.paper({ title: '「遠足」\\ "引用" 🎒', items: [{ title: "'); drop table items; --" }] });
  const { id } = await parent.addNotice(paper);
  const { cursor, ...before } = await parent.pull();
  const archive = await takeArchive();
  await parent.ok('DELETE /me');

  expect(await restoreHere(archive)).toMatchObject({ families: 1, notices: 1, files: 4 });

  const back = await new Person(server, parent.sub).signIn();
  expect(await back.pull(cursor)).toEqual({ ...before, reset: true, cursor: expect.any(String) });
  const { files } = await back.read(id);
  expect(await back.ok(`GET ${files[0].url}`)).toEqual(paper);
});

test('a restore that is refused or fails changes no row', async () => {
  const parent = await newFamily(server);
  const archive = await takeArchive();
  const whole = await readFile(archive);
  await parent.addNotice(server.paper({ title: 'added since' }));
  const altered = Buffer.from(whole);
  altered[whole.indexOf('{"format"') + 3] ^= 1;
  async function* fromTheFuture() {
    for await (const entry of readArchive(createReadStream(archive))) {
      yield entry.name === MANIFEST ? jsonEntry(MANIFEST, { ...jsonOf(entry), format: 2 }) : entry;
    }
  }
  await writeDurably(`${archive}.newer`, writeArchive(fromTheFuture()));

  await expect(restoreHere(archive, false)).rejects.toThrow('already has families');
  await expect(restoreHere(`${archive}.newer`)).rejects.toThrow('newer Otayori');
  for (const [bytes, cause] of [
    [whole.subarray(0, whole.length - 3072), 'cut short'],
    [whole.subarray(0, 5000), 'cut short'],
    [altered, 'manifest.json is damaged'],
    [Buffer.alloc(3000, 'a photo'), 'no tar file'],
    [Buffer.alloc(0), 'cut short'],
  ]) {
    await writeFile(archive, bytes);
    await expect(restoreHere(archive)).rejects.toThrow(cause);
  }

  expect(await titlesOf(parent)).toEqual(['added since']);
});

test('nightly backups keep a week, store no file twice, and each can be restored', async () => {
  const folder = scratchFolder();
  const contents = async () => {
    const paths = (await readdir(join(folder, 'contents'), { recursive: true })).filter((path) => path.length > 2);
    return Promise.all(paths.map((path) => readFile(join(folder, 'contents', path), 'latin1')));
  };
  const nights = async () => (await readdir(folder)).filter((name) => name.endsWith('.tar')).sort();
  const pass = async (count) => {
    for (let night = 0; night < count; night++) {
      server.moveClock(DAY);
      await backUpNightly(server.services, folder);
    }
  };
  const [staying, leaving] = [await newFamily(server), await newFamily(server)];
  const [kept, dropped] = [server.paper({ title: 'kept' }), server.paper({ title: 'dropped' })];
  for (const [parent, paper] of [
    [staying, kept],
    [staying, kept],
    [leaving, dropped],
  ])
    await parent.addNotice(paper);

  await pass(1);
  await leaving.ok('DELETE /me');
  await pass(6);
  expect((await contents()).filter((text) => text === String(kept) || text === String(dropped))).toHaveLength(2);
  await pass(1);
  expect(await nights()).toHaveLength(7);
  expect(await contents()).not.toContain(String(dropped));

  await staying.ok('DELETE /me');
  const oldest = join(folder, (await nights())[0]);
  await restoreHere(oldest);
  expect(await titlesOf(staying)).toEqual(['kept', 'kept']);
  const { files } = await staying.read((await staying.pull()).notices[0].id);
  expect(await staying.ok(`GET ${files[0].url}`)).toEqual(kept);

  await rm(join(folder, 'contents'), { recursive: true });
  await expect(restoreHere(oldest)).rejects.toThrow('needs the folder "contents" beside it');
});
