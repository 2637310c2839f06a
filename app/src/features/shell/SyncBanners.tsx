import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../data/react/DataProvider';
import { useConnection, useRefusals } from '../../data/react/session-hooks';
import { problemText } from '../../i18n/problems';
import { announce } from '../../ui/announce';
import { Banner } from '../../ui/Banner';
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
    <View style={frame.fill}>
      {shown && (
        <View role="banner" style={[styles.banners, { paddingTop: insets.top }]}>
          {!online && (
            <View style={styles.offline}>
              <Icon glyph={CloudOff} tone="amber" size={15} />
              <Text variant="label" tone="amber">
                {t('offline')}
              </Text>
            </View>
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
        </View>
      )}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </View>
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
