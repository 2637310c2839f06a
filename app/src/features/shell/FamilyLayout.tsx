import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useFamilyAlerts, useNotificationTaps } from '../../data/react/reminder-hooks';
import { useToast } from '../../ui/Toast';
import { IncomingShares } from '../add/IncomingShares';
import { SyncBanners } from './SyncBanners';
import { stackLayout } from './stack-layout';
import { t } from './strings';
import { useStackOptions } from './use-stack-options';

function openAlert({ noticeId, date }: { noticeId?: string; date?: string }): void {
  if (noticeId) {
    router.push(`/notice/${noticeId}`);
    return;
  }
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/', params: { date } });
}

const OVER_THE_SCREEN = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function FamilyLayout(): ReactNode {
  const toast = useToast();
  const options = useStackOptions();
  useNotificationTaps(openAlert);
  useFamilyAlerts(({ title, data }) =>
    toast({ message: title, action: { label: t('open'), onPress: () => openAlert(data) } }),
  );
  return (
    <SyncBanners>
      <Stack layout={stackLayout} screenOptions={options}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="add" options={OVER_THE_SCREEN} />
        <Stack.Screen name="item/[id]" options={OVER_THE_SCREEN} />
      </Stack>
      <IncomingShares />
    </SyncBanners>
  );
}
