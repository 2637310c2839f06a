import type { Match } from '@otayori/core/search/matches';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Highlighted } from '../../ui/Highlighted';
import { Section } from '../../ui/Section';
import { themedStyles } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { t } from './strings';

/** A long paragraph is cut this far before the match, or the match could be a screen below its start. */
const LONGEST_LEAD = 160;

interface FullTextProps {
  text: string;
  matches: Match[];
  /** The match that is looked at. */
  current: Match | undefined;
  /** Its line of the paper. */
  crop: ReactNode;
  reveal: (target: View | null) => void;
}

/** No platform can tell where in a text a word stands, so the current match's paragraph is a view of its own. */
export function FullText({ text, matches, current, crop, reveal }: FullTextProps): ReactNode {
  const styles = useStyles();
  const part = (from: number, to: number): ReactNode => {
    const ranges = matches
      .filter(({ start, end }) => start < to && end > from)
      .map(({ start, end }) => ({ start: Math.max(start, from) - from, end: Math.min(end, to) - from }));
    return to > from && <Highlighted selectable text={text.slice(from, to)} ranges={ranges} />;
  };
  if (!current) {
    return (
      <Section title={t('fullText')}>
        <View style={layout.text}>{part(0, text.length)}</View>
      </Section>
    );
  }
  const lineStart = text.lastIndexOf('\n', current.start) + 1;
  const from = current.start - lineStart > LONGEST_LEAD ? current.start : lineStart;
  const to = `${text}\n`.indexOf('\n', current.end);
  return (
    <Section title={t('fullText')}>
      <View style={layout.text}>
        {part(0, from === lineStart ? from - 1 : from)}
        <View key={current.start} ref={reveal} testID="current-match" style={styles.current}>
          {part(from, to)}
          {crop}
        </View>
        {part(to + 1, text.length)}
      </View>
    </Section>
  );
}

const layout = StyleSheet.create({ text: { paddingTop: SPACE.m } });

const useStyles = themedStyles((colours) => ({
  current: {
    gap: SPACE.s,
    marginVertical: SPACE.xs,
    paddingLeft: SPACE.m,
    borderLeftWidth: 3,
    borderColor: colours.accent,
  },
}));
