import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import type { AdView } from '../../data/session/account';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { CORNER, SPACE } from '../../ui/theme';
import { t } from './strings';

const TIPS = ['tipBag', 'tipPin', 'tipWeekly', 'tipRain'] as const;

/** The operator's text, or else a tip: no sponsor is invented. */
export function SponsorCard({ view: { id, text, url } }: { view: AdView }): ReactNode {
  const styles = useStyles();
  const tip = TIPS[Number.parseInt(id.slice(-2), 16) % TIPS.length] ?? TIPS[0];
  return (
    <Stack gap="s" style={styles.card}>
      <Text variant="label" tone="pencil">
        {t(text ? 'sponsor' : 'tip')}
      </Text>
      <Text variant="heading">{text ?? t(tip)}</Text>
      {url && <Button variant="secondary" label={t('learnMore')} onPress={() => Linking.openURL(url)} />}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { padding: SPACE.xl, borderRadius: CORNER.slip, backgroundColor: colours.accentWash },
}));
