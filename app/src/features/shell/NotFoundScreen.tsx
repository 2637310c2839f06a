import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';
import { t } from './strings';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen
      title={t('notFound')}
      back={false}
      actions={<Button label={t('toHome')} onPress={() => router.replace('/')} />}
    >
      <EmptyState drawing="search" title={t('notFoundHint')} />
    </Screen>
  );
}
