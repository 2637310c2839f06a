import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCapture } from '../../data/react/capture-hooks';
import { useEngine } from '../../data/react/DataProvider';
import { useNotice } from '../../data/react/row-hooks';
import { useConnection } from '../../data/react/session-hooks';
import { common } from '../../i18n/common';
import { announce } from '../../ui/announce';
import { ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { goBack } from '../../ui/go-back';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { AdPrompt } from '../ads/AdPrompt';
import { MissingNotice } from './MissingNotice';
import { PageRepairs } from './PageRepairs';
import { t } from './strings';
import { WaitingPicture } from './WaitingPicture';
import { filesOf, isStuck, type Waiting, waitingOf } from './waiting';

function Progress({ waiting }: { waiting: Waiting }): ReactNode {
  const { online } = useConnection();
  const { capture } = waiting;
  const sending = waiting.stage === 'queued' || waiting.stage === 'uploading';
  const stage = sending && !online ? 'queued' : sending ? 'uploading' : waiting.stage;
  useEffect(() => announce(t(stage)), [stage]);
  const reasons: Partial<Record<Waiting['stage'], string>> = {
    queued: t('queuedWhy'),
    uploading: t(capture ? 'uploadingWhy' : 'elsewhere'),
    reading: t(online ? 'readingWhy' : 'readingOffline'),
  };
  return (
    <Stack style={styles.progress}>
      <WaitingPicture waiting={waiting} width={132} />
      <ProgressBar label={t(stage)} value={stage === 'reading' ? null : (capture?.progress ?? 0)} />
      {stage === 'adRequired' ? (
        <AdPrompt />
      ) : (
        <Text variant="caption" tone="pencil" centred>
          {reasons[stage]}
        </Text>
      )}
    </Stack>
  );
}

function Processing({ waiting }: { waiting: Waiting }): ReactNode {
  const { captures } = useEngine();
  const [asking, setAsking] = useState(false);
  const { id, stage, problem } = waiting;
  const retry = useAction(() => captures.retry(id));
  const discard = async (): Promise<void> => {
    await captures.discard(id);
    goBack();
  };
  const stuck = isStuck(waiting);
  // A file that was refused for what it is would be refused again.
  const hopeless = stage === 'refused' && filesOf(waiting).some(({ errorCode }) => errorCode);
  return (
    <Screen
      title={stuck ? t(stage) : common('untitled')}
      actions={
        <>
          {stage !== 'reading' && (
            <Button variant="secondary" label={common('discard')} onPress={() => setAsking(true)} />
          )}
          {!stuck && <Button variant="secondary" label={t('leave')} onPress={goBack} />}
          {stuck && !hopeless && <Button label={common('retry')} busy={retry.busy} onPress={retry.run} />}
        </>
      }
    >
      {stuck ? (
        <Stack gap="s">
          <ProblemBanner problem={retry.problem ?? problem ?? 'READING'} />
          <PageRepairs waiting={waiting} />
        </Stack>
      ) : (
        <Progress waiting={waiting} />
      )}
      {asking && (
        <Dialog
          danger
          title={t('discardTitle')}
          message={t('discardMessage')}
          confirmLabel={common('discard')}
          onConfirm={discard}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

/** The server has let go of a notice whose only file it refused. Once the cause has been read, so does the device. */
function OnlyFileRefused({ id, problem }: Pick<Waiting, 'id' | 'problem'>): ReactNode {
  const { captures } = useEngine();
  useEffect(() => () => void captures.discard(id), [captures, id]);
  return (
    <Screen title={t('refused')} actions={<Button label={t('chooseAnother')} onPress={() => router.replace('/add')} />}>
      <ProblemBanner problem={problem} />
    </Screen>
  );
}

export function ProcessingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const notice = useNotice(id);
  const waiting = waitingOf(useCapture(id), notice);
  if (!waiting) {
    return (
      <Screen title={common('untitled')}>
        <MissingNotice />
      </Screen>
    );
  }
  if (waiting.stage === 'draft') return <Redirect href="/camera" />;
  const files = filesOf(waiting);
  if (waiting.stage === 'refused' && files.length === 1 && files[0]?.errorCode)
    return <OnlyFileRefused id={id} problem={waiting.problem} />;
  if (waiting.stage !== 'ready') return <Processing waiting={waiting} />;
  return <Redirect href={notice?.status === 'confirmed' ? `/notice/${id}` : `/notice/${id}/review`} />;
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
