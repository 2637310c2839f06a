import { router } from 'expo-router';
import * as Camera from 'lucide-react-native/icons/camera';
import * as CloudUpload from 'lucide-react-native/icons/cloud-upload';
import * as ListChecks from 'lucide-react-native/icons/list-checks';
import * as ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useConnection } from '../../data/react/session-hooks';
import { Banner } from '../../ui/Banner';
import { AdPrompt } from '../ads/AdPrompt';
import { t } from './strings';
import { useWaiting } from './use-waiting';
import { isStuck, isUnderWay, type Waiting } from './waiting';

function show([first, ...others]: Waiting[]): { label: string; onPress: () => void } {
  return {
    label: t('show'),
    onPress: () => router.push(first && !others.length ? `/notice/${first.id}/processing` : '/queue'),
  };
}

/** A banner for each thing that sheets are waiting for; none while nothing waits. */
export function QueuePrompts(): ReactNode {
  const waiting = useWaiting();
  const { online } = useConnection();
  const photos = waiting.flatMap(({ stage, capture }) => (stage === 'draft' ? (capture?.files ?? []) : [])).length;
  const stuck = waiting.filter(isStuck);
  const underWay = waiting.filter(isUnderWay);
  const ready = waiting.filter(({ stage }) => stage === 'ready');
  const [next] = ready;
  return (
    <>
      {photos > 0 && (
        <Banner
          tone="amber"
          icon={Camera}
          message={t('drafts', { count: photos })}
          action={{ label: t('goOn'), onPress: () => router.push('/camera') }}
        />
      )}
      {stuck.length > 0 && <Banner tone="red" message={t('stuck', { count: stuck.length })} action={show(stuck)} />}
      {next && (
        <Banner
          tone="amber"
          icon={ListChecks}
          message={t('unreviewed', { count: ready.length })}
          action={{
            label: t('startReview'),
            onPress: () => router.push(`/notice/${next.id}/review${ready.length > 1 ? '?queue=1' : ''}`),
          }}
        />
      )}
      <AdPrompt />
      {underWay.length > 0 && (
        <Banner
          icon={online ? ScanText : CloudUpload}
          message={t(online ? 'underWay' : 'waitingOffline', { count: underWay.length })}
          action={show(underWay)}
        />
      )}
    </>
  );
}
