import { DisplayName } from '@otayori/core/wire/edits';
import { router } from 'expo-router';
import * as CalendarSync from 'lucide-react-native/icons/calendar-sync';
import * as Download from 'lucide-react-native/icons/download';
import * as KeyRound from 'lucide-react-native/icons/key-round';
import * as LogOut from 'lucide-react-native/icons/log-out';
import * as Devices from 'lucide-react-native/icons/monitor-smartphone';
import * as UserRound from 'lucide-react-native/icons/user-round';
import * as UserX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { usePublicUrl, useSession, useUser } from '../../data/react/session-hooks';
import { useToday } from '../../data/react/time-hooks';
import { isSecure } from '../../platform/secure-context';
import { saveDownload } from '../../platform/share';
import { ProblemBanner } from '../../ui/Banner';
import { NameSheet } from '../../ui/NameSheet';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useAction } from '../../ui/use-action';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { RecoverySheet } from './RecoverySheet';
import { RemindersSection } from './RemindersSection';
import { SignOutSheet } from './SignOutSheet';
import { t } from './strings';

function DataSection(): ReactNode {
  const { account } = useEngine();
  const today = useToday();
  const download = useAction(async () => saveDownload(await account.exportUrl(), `otayori-${today}.zip`));
  return (
    <Section title={t('data')}>
      <Row
        icon={CalendarSync}
        label={t('feeds')}
        detail={t('feedsDetail')}
        chevron
        onPress={() => router.push('/settings/feeds')}
      />
      <Row
        icon={Download}
        label={t('export')}
        detail={t(download.busy ? 'exporting' : 'exportDetail')}
        onPress={download.run}
      />
      <ProblemBanner problem={download.problem} onRetry={download.run} />
    </Section>
  );
}

function AboutSection(): ReactNode {
  const { server } = useSession();
  const address = usePublicUrl();
  return (
    <Section title={t('about')}>
      <Row label={t('appearance')} detail={t('appearanceDetail')} />
      {server && <Row label={t('engine')} detail={t(server.engine)} />}
      <Row label={t('server')} detail={address} />
      {!isSecure && <Row label={t('insecure')} detail={t('insecureDetail')} />}
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { edits } = useEngine();
  const user = useUser();
  const [sheet, setSheet] = useState<'name' | 'recovery' | 'signOut' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  if (!user) return null;
  return (
    <Screen title={t('title')}>
      <RemindersSection settings={user} />
      <Section title={t('account')}>
        <Row icon={UserRound} label={t('name')} detail={user.displayName} chevron onPress={() => setSheet('name')} />
        <Row
          icon={Devices}
          label={t('devices')}
          detail={t('devicesDetail')}
          chevron
          onPress={() => router.push('/settings/devices')}
        />
        <Row
          icon={KeyRound}
          label={t('recovery')}
          detail={t(user.recoveryCodeSaved ? 'recoverySaved' : 'recoveryUnsaved')}
          chevron
          onPress={() => setSheet('recovery')}
        />
      </Section>
      <DataSection />
      <AboutSection />
      <View>
        <Row icon={LogOut} label={t('signOut')} onPress={() => setSheet('signOut')} />
        <Row danger icon={UserX} label={t('deleteAccount')} onPress={() => setSheet('delete')} />
      </View>
      {sheet === 'name' && (
        <NameSheet
          label={t('name')}
          name={user.displayName}
          schema={DisplayName}
          onSave={(displayName) => edits.patchUser({ displayName })}
          onClose={close}
        />
      )}
      {sheet === 'recovery' && <RecoverySheet onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountDialog onCancel={close} />}
    </Screen>
  );
}
