import * as CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../data/react/DataProvider';
import { useConnection, useRefusals } from '../../data/react/session-hooks';
import { problemText } from '../../i18n/problems';
import { announce } from '../../ui/announce';
import { Banner } from '../../ui/Banner';
import { Box } from '../../ui/elements';
import { Icon } from '../../ui/Icon';
import { frame } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { t } from './strings';

/** Says above every screen that the server is out of reach, or that it refused a change. */
export function SyncBanners({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { outbox } = useEngine();
  const { online } = useConnection();
  const [refusal] = useRefusals();
  const shown = !online || refusal !== undefined;
  const reason = refusal ? problemText(refusal.code) : '';
  useEffect(() => {
    if (!online) announce(t('offline'));
  }, [online]);
  return (
    <Box style={frame.fill}>
      {shown && (
        <Box role="banner" style={[styles.banners, { paddingTop: insets.top }]}>
          {!online && (
            <Box style={styles.offline}>
              <Icon glyph={CloudOff} tone="amber" size={15} />
              <Text variant="label" tone="amber">
                {t('offline')}
              </Text>
            </Box>
          )}
          {refusal && (
            <Banner
              tone="red"
              message={
                refusal.subject ? t('refused', { subject: refusal.subject, reason }) : t('refusedUnnamed', { reason })
              }
              onDismiss={() => outbox.dismiss(refusal.id)}
            />
          )}
        </Box>
      )}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  banners: { backgroundColor: colours.amberWash },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
}));
