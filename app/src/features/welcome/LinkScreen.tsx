import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useSession } from '../../data/react/session-hooks';
import { Banner, ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';
import { useAction } from '../../ui/use-action';
import { t } from './strings';
import { useLink } from './use-link';

const toStart = (): void => router.replace('/');

/** An iPhone's Home Screen app starts here, with the link that carries its user across from Safari. */
export function LinkScreen(): ReactNode {
  const { session } = useEngine();
  const { status } = useSession();
  const { code, server, moveToServer } = useLink();
  const link = useAction(async () => {
    await moveToServer();
    await session.link(code);
    toStart();
  });
  // Nothing is lost by linking a signed-out device. A link that names another server waits to be looked at.
  const linkUnasked = useEffectEvent(() => void (status === 'signedOut' && !server && link.run()));
  useEffect(() => linkUnasked(), []);
  return (
    <Screen
      title={t('linkTitle')}
      back={false}
      actions={
        <>
          <Button variant="secondary" label={t('notNow')} onPress={toStart} />
          <Button label={t('linkTitle')} busy={link.busy} onPress={link.run} />
        </>
      }
    >
      <ProblemBanner problem={link.problem} />
      {status === 'inFamily' && !link.busy && <Banner tone="amber" message={t('linkReplaces')} />}
      <EmptyState title={t('linkMessage')} message={server ? t('serverNamed', { address: server }) : undefined} />
    </Screen>
  );
}
