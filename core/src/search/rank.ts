import type { CalendarDate } from '../dates';
import { foldText } from './fold';
import { patternsOf, type Query } from './query';

/** Folds a notice's title, text and item titles. Folding leaves no line break, so no match crosses from one to the next. */
export function searchable(texts: string[]): string {
  return texts.map(foldText).join('\n');
}

export interface SearchableNotice {
  /** From `searchable`. */
  folded: string;
  /** The notice's date, or else the day of its capture. */
  date: CalendarDate;
}

function hitsIn(folded: string, patterns: RegExp[]): number {
  let hits = 0;
  for (const pattern of patterns) {
    const before = hits;
    while (pattern.test(folded)) hits++;
    if (hits === before) return 0;
  }
  return hits;
}

/** The notices that hold every term: most hits first, then the newest. */
export function searchNotices<Notice extends SearchableNotice>(
  notices: Iterable<Notice>,
  query: Query,
): { notice: Notice; hits: number }[] {
  const patterns = patternsOf(query);
  // The date is copied, since a sort that reaches into thousands of notices waits on memory.
  const found: { notice: Notice; hits: number; date: CalendarDate }[] = [];
  for (const notice of notices) {
    const hits = hitsIn(notice.folded, patterns);
    if (hits) found.push({ notice, hits, date: notice.date });
  }
  return found.sort((a, b) => b.hits - a.hits || (a.date === b.date ? 0 : a.date < b.date ? 1 : -1));
}
