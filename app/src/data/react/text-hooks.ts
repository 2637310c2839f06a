import type { Snippet } from '@otayori/core/search/matches';
import { parseQuery, type Query } from '@otayori/core/search/query';
import type { TextRun } from '@otayori/core/wire/reading';
import { useEffect, useMemo } from 'react';
import useSWR from 'swr';
import { useStore } from 'zustand';
import { leaveForLater } from '../problem';
import type { NoticeRow } from '../replica/rows';
import type { SearchResult } from '../replica/search-index';
import { useEngine } from './DataProvider';
import { useNotice, useRows } from './row-hooks';

export function useFullText(noticeId: string): string | undefined {
  const { replica } = useEngine();
  const text = useRows((rows) => rows.textOf(noticeId));
  const missing = text === undefined;
  useEffect(() => {
    if (missing) replica.loadText(noticeId).catch(leaveForLater);
  }, [replica, noticeId, missing]);
  return text;
}

/** `query` is null while the text is too short to search for. */
export function useSearch(typed: string): { results: SearchResult[]; query: Query | null; ready: boolean } {
  const { search } = useEngine();
  const version = useStore(search.store);
  return useMemo(() => {
    const query = parseQuery(typed);
    return { results: query && version > 0 ? search.search(query) : [], query, ready: version > 0 };
  }, [search, version, typed]);
}

/** For one row of the results, so that only the rows on screen pay for it. */
export function useSnippet(notice: NoticeRow, query: Query): Snippet {
  const { search } = useEngine();
  return useMemo(() => search.snippetOf(notice, query), [search, notice, query]);
}

export function useTextRuns(noticeId: string): TextRun[] | undefined {
  const { images } = useEngine();
  const notice = useNotice(noticeId);
  const text = useFullText(noticeId);
  const key = notice && text ? (['runs', noticeId, text] as const) : null;
  return useSWR(key, ([, id, fullText]) => images.runsOf(id, fullText), { revalidateOnFocus: false }).data;
}
