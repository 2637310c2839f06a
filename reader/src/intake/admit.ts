import { byteLimitOf } from '@otayori/core/limits';
import type { AdmittedFile } from '../page-reader';
import { Refusal } from '../refusal';
import { withoutLocation } from './location';
import { type Mime, sniff } from './sniff';
import { isWhole } from './whole';

function sizeInWords(bytes: number): string {
  return bytes < 2 ** 20 ? `${Math.ceil(bytes / 1000)} kB` : `${Math.ceil((bytes / 2 ** 20) * 10) / 10} MB`;
}

export function tooLarge(bytes: number, mime: Mime): Refusal {
  const limit = sizeInWords(byteLimitOf(mime));
  return new Refusal(
    'FILE_TOO_LARGE',
    `This file is too large: it has ${sizeInWords(bytes)}, and the limit is ${limit}.`,
  );
}

/** Checks a file against every limit without decoding a pixel. */
export async function admit(
  file: Uint8Array,
  countPdfPages: (file: Uint8Array) => Promise<number>,
): Promise<AdmittedFile> {
  const mime = sniff(file);
  if (file.length > byteLimitOf(mime)) throw tooLarge(file.length, mime);
  if (mime === 'application/pdf') return { mime, pageCount: await countPdfPages(file), bytes: file };
  if (mime === 'text/plain') {
    (await import('../typeset/typeset-text')).linesOfText(new TextDecoder().decode(file));
    return { mime, pageCount: 1, bytes: file };
  }
  const { damagedPicture, measurePicture } = await import('./decode');
  await measurePicture(file);
  if (!isWhole(file, mime)) throw damagedPicture();
  return { mime, pageCount: 1, bytes: withoutLocation(file, mime) };
}
