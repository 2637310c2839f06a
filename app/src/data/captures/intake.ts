import { byteLimitOf, LIMITS } from '@otayori/core/limits';
import type { PickedFile } from '../ports';
import { Problem } from '../problem';

/** The server goes by a file's content, so one of unknown type is left to it. */
const READABLE = /^(image\/|application\/pdf$|text\/plain|application\/octet-stream$|$)/;

export function textFile(text: string): PickedFile {
  const source = new TextEncoder().encode(text);
  return { mime: 'text/plain', bytes: source.length, source };
}

export function refusalOf({ mime, bytes }: PickedFile): 'FILE_TOO_LARGE' | 'FILE_TYPE' | 'FILE_UNREADABLE' | null {
  if (!READABLE.test(mime)) return 'FILE_TYPE';
  if (bytes > byteLimitOf(mime)) return 'FILE_TOO_LARGE';
  return bytes === 0 ? 'FILE_UNREADABLE' : null;
}

/** `pages` is how many files the notice would have. */
export function requireAcceptable(files: PickedFile[], pages: number): void {
  if (pages > LIMITS.photoPages) throw new Problem('TOO_MANY_PAGES');
  const refusal = files.length === 0 ? 'FILE_UNREADABLE' : files.map(refusalOf).find(Boolean);
  if (refusal) throw new Problem(refusal);
}
