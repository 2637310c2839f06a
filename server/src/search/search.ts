import { type Snippet, snippetOf } from '@otayori/core/search/matches';
import { parseQuery } from '@otayori/core/search/query';
import { searchNotices } from '@otayori/core/search/rank';
import type { Membership } from '../devices/caller';
import type { FoldedFamilies } from './folded-families';
import { type FoldedNotice, textsOf } from './notice-texts';

const MOST_RESULTS = 100;

export interface SearchResult extends Snippet {
  noticeId: string;
  title: string;
  noticeDate: string | null;
  hits: number;
}

export async function search(families: FoldedFamilies, member: Membership, typed: string): Promise<SearchResult[]> {
  const query = parseQuery(typed);
  if (!query) return [];
  // What all members see, since they share what is kept in memory.
  const scope = { db: member.db, familyId: member.familyId, userId: null };
  let best: { notice: FoldedNotice; hits: number }[] = [];
  for await (const notices of families(scope, member.family.cursor)) {
    best = searchNotices([...best.map(({ notice }) => notice), ...notices], query).slice(0, MOST_RESULTS);
  }
  if (!best.length) return [];
  const texts = new Map(
    (
      await textsOf(
        scope,
        best.map(({ notice }) => notice.id),
      )
    ).map((row) => [row.id, row]),
  );
  return best.flatMap(({ notice, hits }) => {
    const row = texts.get(notice.id);
    if (!row) return [];
    const { id: noticeId, title, noticeDate, fullText, itemTitles } = row;
    return { noticeId, title, noticeDate, hits, ...snippetOf([fullText, ...itemTitles, title], query) };
  });
}
