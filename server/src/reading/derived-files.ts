import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { CleanPage, PageText } from '@otayori/reader/page';
import type { Storage } from '../storage/storage';

// What is made from an uploaded page lies beside the original, under the id of its reading. So a new reading never
// overwrites the pictures that a family is looking at.

export const derivedStem = (originalKey: string, pageReadingId: string): string => `${originalKey}.${pageReadingId}`;
export const imageKey = (stem: string, slice: number): string => `${stem}.${slice}.jpg`;
export const thumbnailKey = (stem: string, slice: number): string => `${stem}.${slice}.thumbnail.jpg`;
const textKey = (stem: string): string => `${stem}.text.json.gz`;

export async function storeCleanPages(storage: Storage, stem: string, pages: CleanPage[]): Promise<void> {
  const texts = promisify(gzip)(JSON.stringify(pages.map(({ text }) => text)), { level: 1 });
  await Promise.all([
    texts.then((bytes) => storage.put(textKey(stem), bytes)),
    ...pages.map(({ jpeg }, slice) => storage.put(imageKey(stem, slice), jpeg)),
    ...pages.map(({ thumbnail }, slice) => storage.put(thumbnailKey(stem, slice), thumbnail)),
  ]);
}

/** Null where the file is lost. */
export async function loadTexts(storage: Storage, stem: string): Promise<PageText[] | null> {
  const bytes = await storage.get(textKey(stem));
  return bytes && JSON.parse((await promisify(gunzip)(bytes)).toString());
}
