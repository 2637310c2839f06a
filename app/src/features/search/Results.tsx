import { LIMITS } from '@otayori/core/limits';
import { memo, type ReactNode, useCallback, useEffect } from 'react';
import { useSearch } from '../../data/react/text-hooks';
import { announce } from '../../ui/announce';
import { List } from '../../ui/List';
import { EmptyState, Loading } from '../../ui/States';
import type { NoticeLink } from '../shell/SideBySide';
import { ResultRow } from './ResultRow';
import { t } from './strings';

const TYPING_PAUSE_MS = 700;

interface ResultsProps {
  q: string;
  /** The notice that is open beside the list. */
  shownId: string | undefined;
  onOpen: (link: NoticeLink) => void;
}

/** Apart from the field, so that a keystroke shows there before any row is drawn again. */
export const Results = memo(function Results({ q, shownId, onOpen }: ResultsProps): ReactNode {
  const { results, query, ready } = useSearch(q);
  const open = useCallback((id: string) => onOpen({ id, q }), [onOpen, q]);
  const count = query && ready ? results.length : null;
  useEffect(() => {
    if (count === null) return;
    const timer = setTimeout(() => announce(count ? t('found', { count }) : t('none')), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count]);
  const nothingFound = ready ? <EmptyState drawing="search" title={t('none')} message={t('noneHint')} /> : <Loading />;
  const prompt = (
    <EmptyState drawing="search" title={t('prompt')} message={t('promptHint', { least: LIMITS.searchQueryMin })} />
  );
  return (
    <List
      // A new list draws its first screenful only; the old one would redraw every row that it had reached.
      key={q}
      items={results}
      screenful={7}
      keyOf={({ notice }) => notice.id}
      draw={(result) =>
        query && <ResultRow {...result} query={query} current={result.notice.id === shownId} onOpen={open} />
      }
      empty={query ? nothingFound : prompt}
    />
  );
});
