import { router } from 'expo-router';
import * as BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useReminderStatus } from '../../data/react/reminder-hooks';
import { Banner, ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { t } from './strings';

/** Says why this device gets no reminders, and leads to the fix. The quiet form can be dismissed. */
export function ReminderPrompt({ quiet }: { quiet?: boolean }): ReactNode {
  const { reminders } = useEngine();
  const status = useReminderStatus();
  const enable = useAction(reminders.enable);
  const [state, setState] = useState<'shown' | 'explaining' | 'dismissed'>('shown');
  if (status === 'on' || status === 'unknown' || state === 'dismissed') return null;
  const toFeeds = (): void => {
    setState('shown');
    router.push('/settings/feeds');
  };
  return (
    <>
      <Banner
        tone={quiet ? 'pencil' : 'amber'}
        icon={BellOff}
        message={t(status)}
        action={
          status === 'ask'
            ? { label: t('askAction'), busy: enable.busy, onPress: enable.run }
            : { label: t('how'), onPress: () => setState('explaining') }
        }
        onDismiss={quiet ? () => setState('dismissed') : undefined}
      />
      {state === 'shown' && <ProblemBanner problem={enable.problem} />}
      {state === 'explaining' && status !== 'ask' && (
        <Sheet
          title={t('reminders')}
          onClose={() => setState('shown')}
          actions={
            status === 'blocked' || status === 'needsHomeScreen' ? (
              <Button label={t(`${status}Action`)} busy={enable.busy} onPress={enable.run} />
            ) : (
              <Button label={t('feeds')} onPress={toFeeds} />
            )
          }
        >
          <Text>{t(`${status}How`)}</Text>
          <ProblemBanner problem={enable.problem} />
        </Sheet>
      )}
    </>
  );
}
