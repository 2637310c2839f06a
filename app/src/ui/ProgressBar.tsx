import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from './Text';
import { themedStyles, useTheme } from './ThemeProvider';
import { SPACE } from './theme';

/** What is going on, and how far it is: from 0 to 1, or null where nobody can tell. */
export function ProgressBar({ label, value }: { label: string; value: number | null }): ReactNode {
  const styles = useStyles();
  const { colours, reducedMotion } = useTheme();
  const percent = value === null ? undefined : Math.round(value * 100);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
      <View style={styles.words}>
        {value === null && !reducedMotion && <ActivityIndicator aria-hidden color={colours.accent} />}
        <Text variant="strong" centred>
          {label}
        </Text>
      </View>
      <View style={[styles.track, value === null && styles.unseen]}>
        <View style={[styles.ink, { width: `${percent ?? 0}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  progress: { alignSelf: 'stretch', gap: SPACE.s },
  words: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.s },
  track: { height: 4, borderRadius: 2, backgroundColor: colours.rule },
  unseen: { opacity: 0 },
  ink: { height: 4, borderRadius: 2, backgroundColor: colours.accent },
}));
