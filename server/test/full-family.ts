import { randomUUID } from 'node:crypto';
import { newFamily, type Person } from './people';

export interface Holdings {
  /** One id of every kind of row that a route can name. */
  ids: Record<string, string>;
  /** Every kind of URL that needs no token, as `METHOD url`. */
  urls: string[];
}

/** Gives a member one of everything. `words` stand in every text. */
export async function oneOfEverything(member: Person, file: Uint8Array, words: string): Promise<Holdings> {
  const named = { name: words, color: '#2a6f5b' };
  const notice = await member.addNotice(file);
  await member.ok(`PATCH /notices/${notice.id}`, { title: words });
  const [page, original, item] = [notice.pages[0], notice.files[0], notice.items[0]];
  if (!page || !original || !item) throw new Error('The notice was not read');
  await member.ok(`PATCH /items/${item.id}`, { title: words });
  const uploading = await member.register([file]);
  const feed = await member.ok('POST /calendar-feeds');
  const { devices } = await member.ok('GET /me/devices');
  return {
    ids: {
      notice: notice.id,
      uploading: uploading.id,
      item: item.id,
      page: page.id,
      file: /files\/([^?]+)/.exec(original.url)?.[1] ?? '',
      tag: (await member.ok('POST /tags', { id: randomUUID(), ...named })).id,
      child: (
        await member.ok('POST /children', {
          id: randomUUID(),
          ...named,
          schoolYear: 2026,
          grade: 1,
          classNames: [],
          places: [],
        })
      ).id,
      feed: feed.id,
      adView: (await member.ok('POST /ads/views')).id,
      member: member.user.id,
      device: devices.find(({ current }: { current: boolean }) => current).id,
    },
    urls: [
      `GET ${page.url}`,
      `GET ${page.thumbnailUrl}`,
      `GET ${original.url}`,
      `PUT ${uploading.urls[0]}`,
      `GET ${(await member.ok('POST /export/links')).url}`,
      `GET ${feed.url}`,
    ],
  };
}

export async function fullFamily(
  server: { url: string },
  file: Uint8Array,
  words: string,
): Promise<Holdings & { owner: Person }> {
  const owner = await newFamily(server, { name: words, displayName: words });
  return { owner, ...(await oneOfEverything(owner, file, words)) };
}
