import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useFamily, useReplicaStage } from '../../data/react/row-hooks';
import { useSession } from '../../data/react/session-hooks';
import { problemText } from '../../i18n/problems';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/States';
import { t } from './strings';
import { useEntryForm } from './use-entry-form';
import { useLink } from './use-link';

function AlreadyInFamily({ code }: { code: string }): ReactNode {
  const family = useFamily();
  const loading = useReplicaStage() === 'loading';
  // A grandparent keeps the invitation in a chat, and opens the app with it.
  if (family?.inviteCode === code) return <Redirect href="/" />;
  return (
    <Screen title={t('invitation')}>
      {loading ? <Loading /> : <EmptyState title={problemText('ALREADY_IN_FAMILY')} />}
    </Screen>
  );
}

/** Signs in and joins in one tap. */
export function JoinScreen(): ReactNode {
  const { session } = useEngine();
  const { status } = useSession();
  const { code, server, moveToServer } = useLink();
  const [wasInFamily] = useState(status === 'inFamily');
  const { fields, button } = useEntryForm({
    way: 'join',
    code,
    async around(join) {
      await moveToServer();
      await session.signIn();
      await join();
    },
  });
  if (status === 'inFamily') return wasInFamily ? <AlreadyInFamily code={code} /> : <Redirect href="/" />;
  return (
    <Screen title={t('invitation')} actions={button}>
      <Banner
        message={server ? `${t('invitationHint')}\n${t('serverNamed', { address: server })}` : t('invitationHint')}
      />
      {fields}
    </Screen>
  );
}
