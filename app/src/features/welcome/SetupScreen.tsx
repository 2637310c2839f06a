import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { useSession } from '../../data/react/session-hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { DeleteAccountDialog } from '../settings/DeleteAccountDialog';
import { t as settings } from '../settings/strings';
import { ReturnLinks } from './ReturnLinks';
import { t } from './strings';
import { useEntryForm } from './use-entry-form';

export function SetupScreen(): ReactNode {
  const { session } = useEngine();
  const { ended, user } = useSession();
  const [way, setWay] = useState<'create' | 'join'>('create');
  const [deleting, setDeleting] = useState(false);
  const { fields, button } = useEntryForm({ way });
  const signOut = useAction(() => session.signOut({ forget: false }));
  return (
    <Screen title={t('setup')} back={signOut.run} actions={button}>
      {ended === 'removed' && <Banner tone="amber" message={t('removed')} />}
      <Stack gap="s">
        <Text tone="pencil">{t('setupHint')}</Text>
        <ChipGroup radio label={t('setup')}>
          <Chip radio label={t('newFamily')} selected={way === 'create'} onPress={() => setWay('create')} />
          <Chip radio label={t('haveCode')} selected={way === 'join'} onPress={() => setWay('join')} />
        </ChipGroup>
      </Stack>
      {fields}
      <View style={{ flexGrow: 1, justifyContent: 'flex-end' }}>
        <ReturnLinks />
        {user?.displayName ? (
          <Button variant="link" label={settings('deleteAccount')} onPress={() => setDeleting(true)} />
        ) : null}
      </View>
      {deleting && <DeleteAccountDialog onCancel={() => setDeleting(false)} />}
    </Screen>
  );
}
