import { findMatches } from '@otayori/core/search/matches';
import type { Query } from '@otayori/core/search/query';
import { memo, type ReactNode } from 'react';
import { useSnippet } from '../../data/react/text-hooks';
import type { SearchResult } from '../../data/replica/search-index';
import { Highlighted } from '../../ui/Highlighted';
import { Mark } from '../../ui/Slip';
import { Inline } from '../../ui/Stack';
import { themedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { SPACE } from '../../ui/theme';
import { DateAndIssuer } from '../notices/NoticeCard';
import { t } from './strings';

interface ResultRowProps extends SearchResult {
  query: Query;
  /** It is open beside the list. */
  current: boolean;
  onOpen: (noticeId: string) => void;
}

export const ResultRow = memo(function ResultRow({ notice, hits, query, current, onOpen }: ResultRowProps): ReactNode {
  const styles = useStyles();
  const { snippet, highlights } = useSnippet(notice, query);
  return (
    <Touchable
      testID="search-result"
      aria-current={current}
      onPress={() => onOpen(notice.id)}
      style={[styles.row, current && styles.current]}
    >
      <Highlighted variant="strong" text={notice.title} ranges={findMatches(notice.title, query)} />
      <Highlighted variant="caption" text={snippet} ranges={highlights} />
      <Inline style={styles.facts}>
        <DateAndIssuer notice={notice} />
        <Mark label={t('hits', { count: hits })} />
      </Inline>
    </Touchable>
  );
});

const useStyles = themedStyles((colours) => ({
  row: { gap: SPACE.xs, paddingVertical: SPACE.m, borderBottomWidth: 1, borderColor: colours.rule },
  current: { backgroundColor: colours.accentWash },
  facts: { justifyContent: 'space-between' },
}));
