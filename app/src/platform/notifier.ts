import type { Reminder } from '@otayori/core/agenda/reminders';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Notifier } from '../data/ports';
import { deviceLanguage } from './language';

/** Android lists these in the app's settings. `family` is also the default channel of app.config.ts. */
const CHANNELS = {
  reminders: { ja: 'リマインダー', en: 'Reminders' },
  family: { ja: '家族からのお知らせ', en: 'New notices from the family' },
};

/** Android 13 shows its permission dialog only once a channel exists. On iOS this does nothing. */
async function createChannels(): Promise<void> {
  for (const [id, names] of Object.entries(CHANNELS))
    await Notifications.setNotificationChannelAsync(id, {
      name: names[deviceLanguage()],
      importance: Notifications.AndroidImportance.HIGH,
    });
}

async function schedule(reminders: Reminder[]): Promise<void> {
  const scheduled = new Map(
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => [identifier, content]),
  );
  const wanted = new Set(reminders.map(({ at }) => String(at)));
  // One whose moment has passed is left alone: a dozing Android delivers it a little late.
  for (const identifier of scheduled.keys())
    if (!wanted.has(identifier) && Number(identifier) > Date.now())
      await Notifications.cancelScheduledNotificationAsync(identifier);
  const changed = reminders.filter(({ at, message }) => {
    const content = scheduled.get(String(at));
    return (
      content?.title !== message.title ||
      content.body !== message.body ||
      content.data?.noticeId !== message.data.noticeId
    );
  });
  if (changed.length > 0) await createChannels();
  for (const { at, message } of changed)
    await Notifications.scheduleNotificationAsync({
      identifier: String(at),
      content: { ...message, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: 'reminders' },
    });
}

export const notifier: Notifier = {
  async status() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // On Android `granted` stays true when the app's notifications are switched off in Settings.
    if (status === 'granted') return 'on';
    return canAskAgain && !granted ? 'ask' : 'blocked';
  },
  async fix(status) {
    if (status === 'blocked') return Linking.openSettings();
    await createChannels();
    await Notifications.requestPermissionsAsync();
  },
  async pushTarget({ expoPush }) {
    if (!expoPush) return null;
    await createChannels();
    return { kind: 'expo', token: (await Notifications.getExpoPushTokenAsync()).data };
  },
  schedule,
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
