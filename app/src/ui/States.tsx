import type { ReactNode } from 'react';
import { View } from 'react-native';
import { common } from '../i18n/common';
import { Drawing, type DrawingName } from './Drawing';
import { Stack } from './Stack';
import { Text } from './Text';
import { themedStyles, useTheme } from './ThemeProvider';
import { CORNER, SPACE } from './theme';

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  drawing?: DrawingName;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, drawing = 'notice', children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Stack gap="m" style={styles.empty}>
      <Drawing name={drawing} size={largeText ? 88 : 140} />
      <Text variant="heading" centred>
        {title}
      </Text>
      {message && (
        <Text variant="caption" tone="pencil" centred>
          {message}
        </Text>
      )}
      {children && (
        <Stack gap="s" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

/** Ruled lines that wait for their rows. */
export function Loading(): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={common('loading')} accessible>
      {(['70%', '45%', '60%', '35%'] as const).map((width) => (
        <View key={width} style={styles.line}>
          <View style={[styles.words, { width }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    paddingVertical: SPACE.xl,
  },
  actions: { alignSelf: 'stretch', paddingTop: SPACE.s },
  line: { height: 60, justifyContent: 'center', borderBottomWidth: 1, borderColor: colours.rule },
  words: { height: 14, borderRadius: CORNER.slip, backgroundColor: colours.rule, opacity: 0.6 },
}));
