import type { TextRun } from '@otayori/core/wire/reading';
import type { Page } from '@otayori/core/wire/rows';
import { coalesced } from '../pacing';
import type { Platform } from '../ports';
import { leaveForLater, Problem } from '../problem';
import type { Replica } from '../replica/replica';
import type { NoticeRow } from '../replica/rows';
import { parsed } from '../replica/stored-replica';
import type { Client } from '../server/client';
import { readBytes } from '../server/transport';

export type ImageSize = 'thumbnail' | 'full';
type PageRef = Pick<Page, 'id' | 'version'>;

interface CachedImage {
  name: string;
  bytes: number;
  usedAt: number;
}

/** About 300 full pages. Pinned notices are kept besides. */
export const IMAGE_CACHE_BYTES = 200 * 2 ** 20;
/** The newest of the notices behind Home's rows are there offline even if this member never opened them. */
const FETCHED_AHEAD = 10;
const PREFIX = 'page-';
const USE_PRECISION_MS = 3_600_000;

export const imageName = ({ id, version }: PageRef, size: ImageSize): string => `${PREFIX}${id}-${version}-${size}.jpg`;
const imagesOf = (notice: NoticeRow): [PageRef, ImageSize][] =>
  notice.pages.flatMap((page): [PageRef, ImageSize][] => [
    [page, 'thumbnail'],
    [page, 'full'],
  ]);

/** The pages' pictures and the places of their text: fetched when first shown, then kept for offline use. */
export class PageImages {
  private readonly platform: Platform;
  private readonly client: Client;
  private readonly replica: Replica;
  private readonly capBytes: number;
  private readonly fetching = new Map<string, Promise<string>>();
  private wipes = 0;

  constructor(platform: Platform, client: Client, replica: Replica, capBytes = IMAGE_CACHE_BYTES) {
    this.platform = platform;
    this.client = client;
    this.replica = replica;
    this.capBytes = capBytes;
  }

  uriOf(page: PageRef, size: ImageSize): Promise<string> {
    const name = imageName(page, size);
    const uri = this.fetching.get(name) ?? this.find(page, size).finally(() => this.fetching.delete(name));
    this.fetching.set(name, uri);
    return uri;
  }

  async runsOf(noticeId: string, fullText: string): Promise<TextRun[]> {
    const { storage } = this.platform;
    const { wipes } = this;
    const [kept] = parsed<{ fullText: string; runs: TextRun[] }>(await storage.get('runs', [noticeId]));
    if (kept?.fullText === fullText) return kept.runs;
    const { runs } = await this.client.call('GET /notices/:id/text-runs', { param: { id: noticeId } });
    const put = [{ table: 'runs' as const, key: noticeId, json: JSON.stringify({ fullText, runs }) }];
    if (wipes === this.wipes) await storage.write({ put }).catch(leaveForLater);
    return runs;
  }

  /** Fetches what pinned and current notices lack, then drops the pictures of pages that are gone and the least used. */
  readonly tend = coalesced(async () => {
    const { position, loaded } = this.replica.store.getState();
    if (!position || position.filling || loaded === 'current') return;
    const { storage, files } = this.platform;
    const { views } = this.replica.rows;
    const stored = new Set(await files.list());
    const onHome = views.agenda().notices;
    const recent = views
      .notices()
      .filter(({ id }) => onHome.has(id))
      .slice(0, FETCHED_AHEAD);
    for (const [page, size] of [...views.notices().filter(({ pinned }) => pinned), ...recent].flatMap(imagesOf))
      if (!stored.has(imageName(page, size))) await this.uriOf(page, size).catch(leaveForLater);

    const cached = parsed<CachedImage>(await storage.list('images')).sort((a, b) => b.usedAt - a.usedAt);
    if (cached.length === 0) return;
    const owners = new Map<string, NoticeRow>();
    for (const notice of [...views.notices(), ...views.trashed()])
      for (const page of notice.pages) owners.set(page.id, notice);
    let room = this.capBytes;
    const dropped = cached.flatMap(({ name, bytes }) => {
      const owner = owners.get(name.slice(PREFIX.length, PREFIX.length + 36));
      if (!owner || !imagesOf(owner).some((image) => imageName(...image) === name)) return [name];
      if (!owner.pinned) room -= bytes;
      return !owner.pinned && room < 0 ? [name] : [];
    });
    await files.remove(dropped);
    await storage.write({ remove: dropped.map((key) => ({ table: 'images', key })) });
  });

  async wipe(): Promise<void> {
    const { storage, files } = this.platform;
    this.wipes++;
    files.removeStrays?.();
    await files.remove((await files.list()).filter((name) => name.startsWith(PREFIX)));
    await storage.write({ clear: ['images'] });
  }

  private async find(page: PageRef, size: ImageSize): Promise<string> {
    const { storage, files, clock } = this.platform;
    const { wipes } = this;
    const name = imageName(page, size);
    const note = (bytes: number): Promise<unknown> =>
      storage.write({
        put: [{ table: 'images', key: name, json: JSON.stringify({ name, bytes, usedAt: clock.now() }) }],
      });
    const [kept, records] = await Promise.all([files.uri(name), storage.get('images', [name])]);
    const [entry] = parsed<CachedImage>(records);
    if (kept && entry) {
      if (clock.now() - entry.usedAt > USE_PRECISION_MS) void note(entry.bytes).catch(leaveForLater);
      return kept;
    }
    const path = `/pages/${page.id}/image?size=${size}&version=${page.version}`;
    const source = await this.client.request('GET', path, undefined, readBytes);
    if (wipes !== this.wipes) throw new Problem('NO_FAMILY');
    await files.write(name, { source, mime: 'image/jpeg' });
    await note(source.length);
    const uri = await files.uri(name);
    if (!uri) throw new Problem('DEVICE_FULL');
    return uri;
  }
}
