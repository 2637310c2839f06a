import { createReadStream, existsSync } from 'node:fs';
import { access, constants, mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { wallClockAt } from '@otayori/core/clock';
import { serverTimeZone } from '../jobs/jobs';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { unlessMissing } from '../storage/disk-storage';
import { writeDurably } from '../storage/durable-file';
import type { StoredFile } from '../storage/storage';
import { type Entry, jsonEntry, jsonOf, readArchive, sha256, writeArchive } from './archive';
import { databaseEntries, filesToKeep, type Holdings } from './snapshot';

// A night's archive holds the rows and a list of the files. The files lie beside the archives, named by their content,
// so each is stored once however many nights name it.

export const FILE_LIST = 'files.json';
const NIGHTS_KEPT = 7;
/** Each is held in memory whole, and the server is serving meanwhile. */
const COPIES_AT_ONCE = 4;
const NIGHT = /^otayori-\d{4}-\d\d-\d\d\.tar$/;

export type ListedFile = StoredFile & { sha256: string };

const sharedPath = (folder: string, hash: string): string => join(folder, 'contents', hash.slice(0, 2), hash);

/** At the start, so that a wrong folder shows then and not on the day that it is needed. */
export async function openBackupFolder({ metrics }: Pick<Services, 'metrics'>, folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `OTAYORI_BACKUP_DIR: cannot write to ${folder} (${(error as NodeJS.ErrnoException).code}).`,
    );
  }
  const last = (await nightsIn(folder)).at(-1);
  if (last) metrics.lastBackup.set((await stat(join(folder, last))).mtimeMs / 1000);
}

export async function backUpNightly(
  services: Holdings & Pick<Services, 'log' | 'metrics'>,
  folder: string,
  signal?: AbortSignal,
): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const known = new Map((await listOf(folder, (await nightsIn(folder)).at(-1)))?.map((file) => [file.key, file]));

  async function* entries(): AsyncIterable<Entry> {
    yield* databaseEntries(services);
    const listed = Readable.from(filesToKeep(services)).map(keep, { concurrency: COPIES_AT_ONCE });
    yield jsonEntry(FILE_LIST, (await listed.toArray()).flat());
  }
  async function keep(file: StoredFile): Promise<ListedFile[]> {
    signal?.throwIfAborted();
    const before = known.get(file.key);
    const unchanged = before?.bytes === file.bytes && before.modifiedAt === file.modifiedAt;
    const hash = unchanged && existsSync(sharedPath(folder, before.sha256)) ? before.sha256 : await copy(file.key);
    return hash ? [{ ...file, sha256: hash }] : [];
  }
  async function copy(key: string): Promise<string | null> {
    const bytes = await services.storage.get(key);
    if (!bytes) return null;
    const hash = sha256(bytes);
    if (!existsSync(sharedPath(folder, hash))) await writeDurably(sharedPath(folder, hash), bytes);
    return hash;
  }

  const now = services.clock.now();
  await writeDurably(join(folder, `otayori-${wallClockAt(now, serverTimeZone()).date}.tar`), writeArchive(entries()));
  services.metrics.lastBackup.set(now / 1000);
  services.log.info('backed up');
  await dropOldNights(folder);
}

export async function readShared(folder: string, file: ListedFile): Promise<Uint8Array> {
  const path = sharedPath(folder, basename(file.sha256));
  const bytes = await readFile(path).catch(unlessMissing);
  if (bytes && sha256(bytes) === file.sha256) return bytes;
  throw new OperatorError(
    `${path} is ${bytes ? 'damaged' : 'missing'}. A nightly archive needs the folder "contents" beside it.`,
  );
}

async function nightsIn(folder: string): Promise<string[]> {
  return (await readdir(folder)).filter((name) => NIGHT.test(name)).sort();
}

/** Null where that night's archive cannot be read. */
async function listOf(folder: string, night: string | undefined): Promise<ListedFile[] | null> {
  if (!night) return null;
  try {
    for await (const entry of readArchive(createReadStream(join(folder, night)))) {
      if (entry.name === FILE_LIST) return jsonOf(entry);
    }
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
  }
  return null;
}

async function dropOldNights(folder: string): Promise<void> {
  const nights = await nightsIn(folder);
  const halfWritten = (await readdir(folder)).filter((name) => /^otayori-.*\.tar\.\w+\.part$/.test(name));
  for (const name of [...nights.slice(0, -NIGHTS_KEPT), ...halfWritten]) await rm(join(folder, name));

  const named = new Set<string>();
  for (const night of nights.slice(-NIGHTS_KEPT)) {
    const list = await listOf(folder, night);
    // What an unreadable archive needs is unknown, so nothing goes until it is a week old.
    if (!list) return;
    for (const file of list) named.add(file.sha256);
  }
  const contents = join(folder, 'contents');
  for (const path of (await readdir(contents, { recursive: true }).catch(unlessMissing)) ?? []) {
    if (path.length > 2 && !named.has(basename(path))) await rm(join(contents, path));
  }
}
