import type { Reading } from '@otayori/core/wire/reading';
import { draftOf } from '../src/extraction/draft';
import { readingOf } from '../src/extraction/extract-notice';
import type { PageText } from '../src/page';
import { printPage } from './print-page';

type Parts = Parameters<typeof printPage>[0];

/** What the rules alone make of some pages, so that a test of a rule does not depend on what the tagger has learnt. */
export function readByRules(pages: PageText[], capturedOn: string): Reading {
  return readingOf(draftOf(pages, capturedOn), pages);
}

/** An invented notice that was written on Thursday 1 October 2026. */
export function letterOf(title: string, ...body: Parts): PageText[] {
  const dateline = /^[ -~]+$/.test(title) ? 'October 1, 2026' : '令和8年10月1日';
  return [printPage([dateline, title, '', ...body])];
}

export function readPrinted(title: string, ...body: Parts): Reading {
  return readByRules(letterOf(title, ...body), '2026-10-01');
}

/** Each item as "event 10-21 09:30 遠足". */
export function inShort({ items }: Reading): string[] {
  return items.map(({ kind, date, time, title }) => [kind, date?.slice(5), time, title].filter(Boolean).join(' '));
}
