import type { Reading } from '@otayori/core/wire/reading';
import { extractNotice } from '../src/extraction/extract-notice';
import { printPage } from './print-page';

type Parts = Parameters<typeof printPage>[0];

/** Reads an invented notice that was written and captured on Thursday 1 October 2026. */
export function readPrinted(title: string, ...body: Parts): Reading {
  const dateline = /^[ -~]+$/.test(title) ? 'October 1, 2026' : '令和8年10月1日';
  return extractNotice([printPage([dateline, title, '', ...body])], '2026-10-01');
}

/** Each item as "event 10-21 09:30 遠足". */
export function inShort({ items }: Reading): string[] {
  return items.map(({ kind, date, time, title }) => [kind, date?.slice(5), time, title].filter(Boolean).join(' '));
}
