import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useEngine } from '../../data/react/DataProvider';
import { useSession } from '../../data/react/session-hooks';
import { canChooseServer } from '../../platform/server-address';
import { Banner, ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { frame } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { Cover } from './Cover';
import { EntrySheet } from './EntrySheet';
import { ReturnLinks } from './ReturnLinks';
import { t } from './strings';

export function SignInScreen(): ReactNode {
  const { session } = useEngine();
  const { address, ended } = useSession();
  const [choosingServer, setChoosingServer] = useState(false);
  const signIn = useAction(session.signIn);
  const needsServer = canChooseServer && !address;
  const chooseServer = (): void => setChoosingServer(true);
  return (
    <SafeAreaView role="main" style={frame.fill}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.page]}>
        <Cover />
        {ended === 'revoked' && <Banner tone="amber" message={t('revoked')} />}

        <Text variant="caption" tone="pencil" centred>
          {t('noPassword')}
        </Text>
      </ScrollView>
      <View style={styles.column}>
        <ProblemBanner problem={signIn.problem} onRetry={signIn.run} />
        <Button label={t('signIn')} busy={signIn.busy} onPress={needsServer ? chooseServer : signIn.run} />
        {!needsServer && <ReturnLinks />}
        {canChooseServer && (
          <Button variant="link" label={address ? t('serverNamed', { address }) : t('server')} onPress={chooseServer} />
        )}
      </View>
      {choosingServer && (
        <EntrySheet
          kind="address"
          label={t('server')}
          hint={t('serverHint')}
          initial={address}
          onSubmit={session.setAddress}
          onClose={() => setChoosingServer(false)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: 0 },
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
});
