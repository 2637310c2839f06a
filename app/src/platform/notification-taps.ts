import type { PushMessage } from '@otayori/core/wire/account';
import * as Notifications from 'expo-notifications';

export function watchNotificationTaps(onTap: (data: PushMessage['data']) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data ?? {});
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
