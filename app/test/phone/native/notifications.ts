import { phone, type ScheduledNotification } from '../hardware';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export async function getPermissionsAsync() {
  const granted = phone.notificationsAllowed;
  return { status: granted ? 'granted' : 'undetermined', granted, canAskAgain: true };
}

export async function requestPermissionsAsync() {
  phone.notificationsAllowed = true;
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = async (request: ScheduledNotification) =>
  phone.notifications.set(request.identifier, request);
export const getAllScheduledNotificationsAsync = async () => [...phone.notifications.values()];
export const cancelScheduledNotificationAsync = async (identifier: string) => phone.notifications.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () => phone.notifications.clear();

export const setNotificationChannelAsync = async () => null;
export const dismissAllNotificationsAsync = async () => {};
export const registerTaskAsync = async () => null;
export const getLastNotificationResponse = () => null;
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
