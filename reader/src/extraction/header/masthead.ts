import type { Paragraph } from '../../layout/blocks';
import { type Span, spanOf } from '../span';

/** A paragraph that may hold the notice's title, issuer or date. */
export interface Candidate {
  paragraph: Paragraph;
  span: Span;
  /** From 0 at the start of its page towards 1 at the end. */
  depth: number;
  previous?: Candidate;
}

/** No.8, 第11号 */
export const ISSUE_NUMBER = /(?:No|vol)\.? ?\d+|(?:第|だい)? ?[\d一二三四五六七八九十]+ ?(?:号|ごう)/i;

/** A paragraph is near the start if it is early in reading order or high on the page, as a second column's masthead is. */
export function candidatesOf(paragraphs: readonly Paragraph[], pageHeight: number): Candidate[] {
  const onFirstPage = Math.max(12, paragraphs.filter(({ page }) => page === 0).length);
  const candidates: Candidate[] = [];
  for (const [at, paragraph] of paragraphs.entries()) {
    const byOrder = paragraph.page ? 1 : at / onFirstPage;
    const depth = Math.min(byOrder, paragraph.vertical ? 1 : paragraph.box.y / pageHeight);
    candidates.push({ paragraph, span: spanOf(paragraph), depth, previous: candidates.at(-1) });
  }
  return candidates;
}
