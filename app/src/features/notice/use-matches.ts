import { placesOfMatch } from '@otayori/core/search/boxes';
import { findMatches, type Match } from '@otayori/core/search/matches';
import { parseQuery } from '@otayori/core/search/query';
import type { Place } from '@otayori/core/wire/reading';
import { useMemo, useState } from 'react';
import { useFullText, useTextRuns } from '../../data/react/text-hooks';
import type { PageMark } from '../pages/PageImage';

export interface Matches {
  text: string | undefined;
  all: Match[];
  /** Which of them is looked at, from 0. */
  at: number;
  /** Where that one stands on the paper. */
  place: Place | null;
  marks: PageMark[];
  step(by: number): void;
}

/** What a search found in a notice, in its text and on its pages. */
export function useMatches(noticeId: string, typed = ''): Matches {
  const text = useFullText(noticeId);
  const runs = useTextRuns(noticeId);
  const [steps, setSteps] = useState(0);
  const all = useMemo(() => {
    const query = parseQuery(typed);
    return query && text ? findMatches(text, query) : [];
  }, [text, typed]);
  const places = useMemo(() => all.map((match) => placesOfMatch(match, runs ?? [])), [all, runs]);
  const at = all.length && ((steps % all.length) + all.length) % all.length;
  return {
    text,
    all,
    at,
    place: places[at]?.[0] ?? null,
    marks: places.flat().map((place) => ({ ...place, kind: 'match' })),
    step: (by) => setSteps(steps + by),
  };
}
