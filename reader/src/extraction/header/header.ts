import type { CalendarDate } from '@otayori/core/dates';
import { type DateStyle, findDates } from '../../language/dates';
import { isEventName } from '../../language/events';
import { ADDRESSEE, ORNAMENT, PERIODICAL } from '../../language/headings';
import type { Paragraph } from '../../layout/blocks';
import { labelIn } from '../outline/lines';
import { join, type Span, split, without } from '../span';
import { issuerOf } from './issuer';
import { type Candidate, candidatesOf } from './masthead';
import { noticeDateOf } from './notice-date';
import { chatGroupOf, mainTitleOf, partsOfTitle } from './title';

export interface Header {
  title: Span | null;
  issuer: Span | null;
  noticeDate: CalendarDate | null;
  /** 3年生 保護者各位 */
  addressee: Span | null;
  /** The paragraphs that say only these, and hold no item. */
  used: Set<Paragraph>;
}

/** A newsletter's own name, such as はばたき, is set large at the top and heads nothing. */
function nicknamesOf(title: Candidate | undefined, candidates: Candidate[]): Candidate[] {
  if (!PERIODICAL.test(title?.span.text ?? '')) return [];
  return candidates.slice(0, 4).filter(({ paragraph, span }) => paragraph.size > 1.6 && !isEventName(span.text));
}

export function readHeader(
  paragraphs: readonly Paragraph[],
  pageHeight: number,
  capturedOn: CalendarDate,
  style: DateStyle,
): Header {
  const candidates = candidatesOf(paragraphs, pageHeight);
  const group = chatGroupOf(candidates);
  const title = group ?? mainTitleOf(candidates);
  const parts = !title ? [] : group ? [group] : partsOfTitle(title, candidates);
  const dateline = noticeDateOf(candidates, capturedOn, style);
  const issuer = group?.span ?? issuerOf(candidates, title, dateline?.candidate);
  const isOwnWord = ({ text }: Span): boolean =>
    (group !== undefined || text !== issuer?.text) && !findDates(text).some(({ year }) => year);
  const titleWords = split(without(join(parts.map(({ span }) => span)), ORNAMENT, ' '), / /).filter(isOwnWord);
  // A catchphrase or the issuer's name over the title heads nothing either.
  const above = candidates
    .slice(0, Math.min(4, title ? candidates.indexOf(title) : 0))
    .filter(({ span, depth }) => depth < 0.2 && span.text.length < 30 && !labelIn(span));
  const undated = [
    ...nicknamesOf(title, candidates),
    ...(group ? [] : above),
    ...parts,
    ...candidates.filter(({ span }) => span.text === issuer?.text),
  ].filter(({ span }) => !findDates(span.text).length);
  return {
    title: titleWords.length ? join(titleWords) : null,
    issuer,
    noticeDate: dateline?.date ?? null,
    addressee: candidates.slice(0, 12).find(({ span }) => ADDRESSEE.test(span.text))?.span ?? null,
    used: new Set([...undated, ...(dateline ? [dateline.candidate] : [])].map(({ paragraph }) => paragraph)),
  };
}
