import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReplicaStage } from '../../data/react/row-hooks';
import { problemText } from '../../i18n/problems';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/States';
import { AdPrompt } from '../ads/AdPrompt';
import { t } from './strings';
import { useWaiting } from './use-waiting';
import { WaitingPicture } from './WaitingPicture';
import { isStuck, type Waiting } from './waiting';

function screenOf({ id, stage }: Waiting): Href {
  if (stage === 'draft') return '/camera';
  return stage === 'ready' ? `/notice/${id}/review?queue=1` : `/notice/${id}/processing`;
}

/** A whole stack on its way: what is read can be reviewed while the rest is still being sent. */
export function QueueScreen(): ReactNode {
  const waiting = useWaiting();
  const loading = useReplicaStage() === 'loading';
  const ready = waiting.filter(({ stage }) => stage === 'ready');
  const total = waiting.length;
  const [first] = ready;
  return (
    <Screen
      title={t('title')}
      actions={
        first ? (
          <Button label={t('review', { count: ready.length })} onPress={() => router.push(screenOf(first))} />
        ) : (
          <Button variant="secondary" label={t('toHome')} onPress={() => router.dismissTo('/')} />
        )
      }
    >
      {!waiting.length &&
        (loading ? <Loading /> : <EmptyState drawing="wellDone" title={t('empty')} message={t('emptyWhy')} />)}
      {total > 0 && <ProgressBar label={t('progress', { read: ready.length, total })} value={ready.length / total} />}
      <AdPrompt />
      <View>
        {waiting.map((sheet, at) => (
          <View key={sheet.id} testID={`waiting-${sheet.stage}`}>
            <Row
              chevron
              leading={<WaitingPicture waiting={sheet} width={40} />}
              label={(sheet.stage === 'ready' && sheet.notice?.title) || t('sheet', { number: at + 1 })}
              detail={isStuck(sheet) && sheet.problem ? problemText(sheet.problem) : t(sheet.stage)}
              danger={isStuck(sheet)}
              onPress={() => router.push(screenOf(sheet))}
            />
          </View>
        ))}
      </View>
    </Screen>
  );
}
