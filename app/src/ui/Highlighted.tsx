import { Fragment, type ReactNode } from 'react';
import { Words } from './elements';
import { Text, type TextProps } from './Text';
import { themedStyles } from './ThemeProvider';

interface HighlightedProps extends Omit<TextProps, 'children'> {
  text: string;
  /** In order, and not overlapping. */
  ranges: readonly { start: number; end: number }[];
}

/** Text with its matches in bold under a marker, so that colour is not the only cue. */
export function Highlighted({ text, ranges, ...rest }: HighlightedProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...rest}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Words testID="highlight" style={styles.match}>
            {text.slice(start, end)}
          </Words>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  match: { fontWeight: '700', color: colours.ink, backgroundColor: colours.marker },
}));
