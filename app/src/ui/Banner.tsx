import * as CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import * as X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { common } from '../i18n/common';
import { problemText, type WordedCode } from '../i18n/problems';
import { Button, IconButton } from './Button';
import { Box } from './elements';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './ThemeProvider';
import { CORNER, SPACE, TARGET } from './theme';

interface BannerProps {
  message: string;
  /** Pencil is a note in the margin, accent informs, amber waits for the user, red says that something failed. */
  tone?: 'pencil' | 'accent' | 'amber' | 'red';
  icon?: Glyph;
  action?: { label: string; onPress: () => void; busy?: boolean };
  onDismiss?: () => void;
}

export function Banner({ message, tone = 'accent', icon, action, onDismiss }: BannerProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const quiet = tone === 'pencil';
  const failed = tone === 'red';
  const glyph = icon ?? (failed ? CircleAlert : undefined);
  useEffect(() => {
    // Browsers read an alert by themselves, and this call does nothing there.
    if (failed) AccessibilityInfo.announceForAccessibility(message);
  }, [failed, message]);
  return (
    <Box role={failed ? 'alert' : undefined} style={[styles.banner, styles[tone]]}>
      <Box style={styles.body}>
        <Box style={[styles.words, quiet && styles.flush, largeText && styles.wholeLine]}>
          {glyph && !largeText && <Icon glyph={glyph} tone={tone} size={18} />}
          <Text variant="caption" tone={quiet ? tone : 'ink'}>
            {message}
          </Text>
        </Box>
        {action && <Button variant={quiet ? 'link' : 'quiet'} {...action} />}
      </Box>
      {onDismiss && <IconButton icon={X} label={common('dismiss')} tone="pencil" onPress={onDismiss} />}
    </Box>
  );
}

/** Shows nothing while there is no problem. */
export function ProblemBanner({
  problem,
  onRetry,
}: {
  problem: WordedCode | null | undefined;
  onRetry?: () => void;
}): ReactNode {
  if (!problem) return null;
  return (
    <Banner
      tone="red"
      message={problemText(problem)}
      action={onRetry && { label: common('retry'), onPress: onRetry }}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  banner: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: CORNER.slip },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  words: {
    flexGrow: 1,
    flexBasis: 170,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  wholeLine: { flexBasis: '100%' },
  flush: { paddingHorizontal: 0 },
  pencil: { borderRadius: 0, borderBottomWidth: 1, borderColor: colours.rule },
  accent: { backgroundColor: colours.accentWash },
  amber: { backgroundColor: colours.amberWash },
  red: { backgroundColor: colours.redWash },
}));
