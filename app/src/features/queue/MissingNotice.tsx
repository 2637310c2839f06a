import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useReplicaStage } from '../../data/react/row-hooks';
import { Button } from '../../ui/Button';
import { EmptyState, Loading } from '../../ui/States';
import { t } from './strings';

/** In place of a notice that the replica does not have, or not yet. */
export function MissingNotice(): ReactNode {
  if (useReplicaStage() !== 'complete') return <Loading />;
  return (
    <EmptyState drawing="search" title={t('gone')} message={t('goneWhy')}>
      <Button variant="secondary" label={t('toHome')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
