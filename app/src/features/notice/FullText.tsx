import type { Match } from '@otayori/core/search/matches';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Highlighted } from '../../ui/Highlighted';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { themedStyles } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { RUNNING_TEXT } from '../../ui/typography';
import { t } from './strings';

/** A paragraph is cut at a match this far into it, which could otherwise be a screen below where it starts. */
const LONGEST_LEAD = 240;

interface Passage extends Match {
  text: string;
  ranges: Match[];
}

function passagesOf(text: string, matches: Match[]): Passage[] {
  return [...text.matchAll(/[^\n]+/g)].flatMap(({ index, 0: line }) => {
    const lineEnd = index + line.length;
    const inLine = matches.filter(({ start, end }) => start < lineEnd && end > index);
    const starts = [index];
    for (const { start } of inLine) if (start - (starts.at(-1) ?? 0) > LONGEST_LEAD) starts.push(start);
    return starts.map((start, at) => {
      const end = starts[at + 1] ?? lineEnd;
      const ranges = inLine
        .filter((match) => match.start < end && match.end > start)
        .map((match) => ({ start: Math.max(match.start, start) - start, end: Math.min(match.end, end) - start }));
      return { start, end, ranges, text: text.slice(start, end) };
    });
  });
}

const Paragraph = memo(function Paragraph({ passage: { text, ranges } }: { passage: Passage }): ReactNode {
  return <Highlighted selectable text={text} ranges={ranges} style={RUNNING_TEXT} />;
});

interface FullTextProps {
  text: string;
  matches: Match[];
  /** The match that is looked at. */
  current: Match | undefined;
  /** Its line of the paper. */
  crop: ReactNode;
  reveal: (target: View | null) => void;
}

/** A phone cannot tell where in a text a word stands, so the paragraph of the current match is scrolled to. */
export function FullText({ text, matches, current, crop, reveal }: FullTextProps): ReactNode {
  const styles = useStyles();
  const passages = useMemo(() => passagesOf(text, matches), [text, matches]);
  const lookedAt = current && passages.find(({ end }) => end > current.start);
  return (
    <Section title={t('fullText')}>
      <Stack gap="s" style={layout.text}>
        {passages.map((passage) =>
          passage === lookedAt ? (
            <View key={passage.start} ref={reveal} testID="current-match" style={styles.current}>
              <Paragraph passage={passage} />
              {crop}
            </View>
          ) : (
            <Paragraph key={passage.start} passage={passage} />
          ),
        )}
      </Stack>
    </Section>
  );
}

const layout = StyleSheet.create({ text: { paddingTop: SPACE.m } });

const useStyles = themedStyles((colours) => ({
  current: { gap: SPACE.s, paddingLeft: SPACE.m, borderLeftWidth: 3, borderColor: colours.accent },
}));
