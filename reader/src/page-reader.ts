import type { OcrEngine } from '@otayori/core/wire/reading';
import type { CleanPage } from './page';

export interface AdmittedFile {
  /** Found from the content, whatever the file was called. */
  mime: 'image/jpeg' | 'image/png' | 'image/webp' | 'image/heic' | 'application/pdf' | 'text/plain';
  /** A PDF's pages; 1 for anything else. */
  pageCount: number;
  /** The file as it came, less its location data. */
  bytes: Uint8Array;
}

/** Turns files into clean pages with text. Both calls reject with a `Refusal` where the file is at fault. */
export interface PageReader {
  /** Quick, and never waits behind a reading. */
  admit(file: Uint8Array, options?: { signal?: AbortSignal }): Promise<AdmittedFile>;
  /** One uploaded page gives several clean pages where it is a tall screenshot or a long text. Aborting kills the work. */
  readPage(file: Uint8Array, pageIndex: number, options?: { signal?: AbortSignal }): Promise<CleanPage[]>;
  /** The engine that reads now; it changes when the better one arrives. */
  engine(): OcrEngine;
  /** How many pages it reads at once. */
  readonly capacity: number;
  close(): Promise<void>;
}
