import type { PushMessage } from '@otayori/core/wire/account';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { watchNotificationTaps } from '../../platform/notification-taps';
import type { ReminderStatus } from '../ports';
import { useEngine } from './DataProvider';

export const useReminderStatus = (): ReminderStatus => useStore(useEngine().reminders.store);

/** Reports the tap that opened the app too. */
export function useNotificationTaps(onTap: (data: PushMessage['data']) => void): void {
  const { refresh } = useEngine();
  const tapped = useEffectEvent((data: PushMessage['data']) => {
    void refresh();
    onTap(data);
  });
  useEffect(() => watchNotificationTaps((data) => tapped(data)), []);
}

export function useFamilyAlerts(onAlert: (message: PushMessage) => void): void {
  const engine = useEngine();
  const alerted = useEffectEvent(onAlert);
  useEffect(() => engine.onAlert((message) => alerted(message)), [engine]);
}
