import type { CalendarDate } from '@otayori/core/dates';
import type { Reading } from '@otayori/core/wire/reading';
import type { PageText } from './page';

export interface NoticePage {
  text: PageText;
  /** Loaded on demand: only a vision model looks at the picture. */
  jpeg(): Promise<Uint8Array>;
}

/** Turns a notice's pages into its title, text and items. It rejects when the attempt failed. */
export interface NoticeReader {
  read(pages: NoticePage[], options: { capturedOn: CalendarDate; signal?: AbortSignal }): Promise<Reading>;
}
