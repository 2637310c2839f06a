import type { Notifier, PushTarget } from '../data/ports';
import { serviceWorker } from './service-worker-registration';

/** Only Safari on an iPhone or iPad has this; it is true in an app on the Home Screen. */
const isIosTab = (): boolean =>
  (navigator as { standalone?: boolean }).standalone === false && navigator.maxTouchPoints > 0;

const base64url = (key: ArrayBuffer | null): string =>
  btoa(String.fromCharCode(...new Uint8Array(key ?? new ArrayBuffer(0))))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

export const notifier: Notifier = {
  async status() {
    if (!isSecureContext) return 'needsHttps';
    if (isIosTab()) return 'needsHomeScreen';
    if (!('PushManager' in window)) return 'unsupported';
    return ({ granted: 'on', denied: 'blocked', default: 'ask' } as const)[Notification.permission];
  },
  async fix(status, deviceLink) {
    if (status === 'ask') await Notification.requestPermission();
    if (status === 'needsHomeScreen') location.assign(`/home-screen.html?code=${await deviceLink()}`);
  },
  async pushTarget({ webPushKey }): Promise<PushTarget> {
    await serviceWorker();
    const { pushManager } = await navigator.serviceWorker.ready;
    const last = await pushManager.getSubscription();
    if (last && base64url(last.options.applicationServerKey) !== webPushKey) await last.unsubscribe();
    const made = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: webPushKey });
    const keys = { p256dh: base64url(made.getKey('p256dh')), auth: base64url(made.getKey('auth')) };
    return { kind: 'web', subscription: { endpoint: made.endpoint, keys } };
  },
  async clear() {
    const registration = await navigator.serviceWorker?.getRegistration();
    if (!registration?.pushManager) return;
    for (const notification of await registration.getNotifications()) notification.close();
    await (await registration.pushManager.getSubscription())?.unsubscribe();
  },
};
