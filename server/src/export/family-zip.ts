import { Readable } from 'node:stream';
import { ReadableStream as WebStream } from 'node:stream/web';
import { calendarOf } from '@otayori/core/agenda/calendar';
import { ActionItem, Child, Family, Notice, Tag } from '@otayori/core/wire/rows';
import { eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import { liveChildren } from '../children/children';
import type { Membership } from '../devices/caller';
import { membersOf } from '../families/members';
import { found } from '../http/failure';
import { datedEntries } from '../items/entries';
import { fileStem, originalName } from '../notices/file-names';
import { selectNotices } from '../notices/notice-rows';
import { instantAt } from '../schema/columns';
import { families } from '../schema/families';
import { items, noticeFiles, notices } from '../schema/notices';
import { originalKey } from '../storage/keys';
import { owned } from '../sync/family-scope';
import { noticesInBatches } from '../sync/pull';
import { liveTags } from '../tags/tags';

/** The ZIP may be passed on, and the invite code would let its reader in. */
const ExportedFamily = Family.omit({ inviteCode: true, inviteExpiresAt: true });

async function itemsOf(member: Membership, which: SQL): Promise<ActionItem[]> {
  const rows = await member.db
    .select()
    .from(items)
    .where(owned(member, items, which, isNull(items.deletedAt)))
    .orderBy(items.position, items.id);
  return rows.map((row) => ActionItem.parse(row));
}

/** `otayori.json` piece by piece. It names each original to `addOriginal` as it comes to it. */
async function* familyJson(
  member: Membership,
  family: Family,
  addOriginal: (path: string, key: string) => void,
): AsyncGenerator<string> {
  const head = {
    format: 1,
    exportedAt: instantAt(member.services.clock.now()),
    family: ExportedFamily.parse(family),
    members: await membersOf(member),
    children: (await liveChildren(member)).map((child) => Child.parse(child)),
    tags: (await liveTags(member)).map((tag) => Tag.parse(tag)),
    itemsWithoutPaper: await itemsOf(member, isNull(items.noticeId)),
  };
  yield `${JSON.stringify(head, null, 2).slice(0, -2)},\n  "notices": [`;
  let separator = '\n';
  const load = (ids: string[]) =>
    Promise.all([
      selectNotices(member, inArray(notices.id, ids)),
      itemsOf(member, inArray(items.noticeId, ids)),
      member.db.select().from(noticeFiles).where(inArray(noticeFiles.noticeId, ids)).orderBy(noticeFiles.index),
    ]);
  for await (const [rows, itemRows, fileRows] of noticesInBatches(member, 0, load)) {
    let json = '';
    for (const notice of rows) {
      const folder = `${notice.deletedAt ? 'trash' : 'notices'}/${fileStem(notice)} ${notice.id}`;
      const files = fileRows
        .filter(({ noticeId, sha256 }) => noticeId === notice.id && sha256)
        .map(({ index, mime, sha256 }) => ({
          index,
          mime,
          sha256,
          path: `${folder}/${originalName(notice, { index, mime })}`,
        }));
      for (const { path, index } of files) addOriginal(path, originalKey(member.familyId, notice.id, index));
      const own = itemRows.filter(({ noticeId }) => noticeId === notice.id);
      json += separator + JSON.stringify({ ...Notice.parse(notice), files, items: own });
      separator = ',\n';
    }
    yield json;
  }
  yield '\n]}\n';
}

/** Written as fast as it is read, one file open at a time, so a family of any size takes little memory. */
export async function familyZip(member: Membership): Promise<ReadableStream<Uint8Array>> {
  const { storage, clock, log } = member.services;
  const family = found((await member.db.select().from(families).where(eq(families.id, member.familyId)))[0], 'family');
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const mtime = new Date(clock.now());
  let current: Readable | undefined;

  const add = (path: string, compress: boolean, content: () => AsyncIterable<string | Uint8Array>): void =>
    zip.addReadStreamLazy(path, { compress, mtime }, (opened) => {
      if (output.destroyed) return;
      // Cutting the download short is the only way left to say that the ZIP is not whole.
      current = Readable.from(content(), { objectMode: false }).once('error', (err) => {
        log.error({ err, familyId: family.id }, 'an export failed');
        output.destroy(err);
      });
      opened(null, current);
    });
  const addOriginal = (path: string, key: string): void =>
    add(path, false, async function* () {
      const file = await storage.stream(key);
      if (file) yield* file.body;
      else log.warn({ key }, 'an original was gone when the export came to it');
    });

  output.once('close', () => current?.destroy());
  add('calendar.ics', true, async function* () {
    yield calendarOf(await datedEntries(member), { ...family, language: member.language });
  });
  add('otayori.json', true, async function* () {
    yield* familyJson(member, family, addOriginal);
    zip.end();
  });
  return WebStream.from(output) as ReadableStream<Uint8Array>;
}
