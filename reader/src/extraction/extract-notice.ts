import type { CalendarDate } from '@otayori/core/dates';
import { LIMITS } from '@otayori/core/limits';
import type { Reading, TextSource } from '@otayori/core/wire/reading';
import { findAudience, firstGradeOffsetOf } from '../language/audience';
import { STAMP } from '../language/headings';
import type { PageText } from '../page';
import { type Draft, draftOf } from './draft';
import { storable } from './items/item-titles';
import { itemsOf } from './items/items';
import { NO_SPAN, printed, without } from './span';
import { revised } from './tagger/revise';
import type { Tagger } from './tagger/tagger';

const WEAKEST_FIRST: TextSource[] = ['tesseract', 'ppocr', 'pdf', 'text'];

export function readingOf({ header, calendar, findings, fullText, textRuns }: Draft, pages: PageText[]): Reading {
  const issuer = printed(header.issuer ?? NO_SPAN);
  const context = { firstGradeOffset: firstGradeOffsetOf(issuer), today: header.noticeDate ?? calendar.capturedOn };
  return {
    title:
      storable(printed(without(header.title ?? NO_SPAN, STAMP)), LIMITS.noticeTitle) ||
      storable(issuer, LIMITS.noticeTitle) ||
      storable(fullText, 20) ||
      calendar.capturedOn,
    issuer: storable(issuer, LIMITS.issuer) || null,
    noticeDate: header.noticeDate,
    fullText,
    items: itemsOf(findings, context),
    audience: findAudience(header.addressee?.text ?? '', context) ?? findAudience(header.title?.text ?? '', context),
    engine: WEAKEST_FIRST.find((source) => pages.some((page) => page.source === source)) ?? 'text',
    textRuns,
  };
}

/** Reads a notice from the text of its pages. docs/reading.md describes the steps. */
export async function extractNotice(pages: PageText[], capturedOn: CalendarDate, tagger: Tagger): Promise<Reading> {
  return readingOf(await revised(draftOf(pages, capturedOn), tagger), pages);
}
