import { router } from 'expo-router';
import * as Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/States';
import { useAction } from '../../ui/use-action';
import { t } from './strings';

export function NoNotices(): ReactNode {
  const { account } = useEngine();
  const sample = useAction(async () => router.push(`/notice/${await account.addSample()}/processing`));
  return (
    <EmptyState title={t('empty')} message={t('emptyHint')}>
      <Button icon={Camera} label={t('photograph')} onPress={() => router.navigate('/add')} />
      <Button variant="quiet" label={t('sample')} busy={sample.busy} onPress={sample.run} />
      <ProblemBanner problem={sample.problem} />
    </EmptyState>
  );
}
