import { systemClock } from '@otayori/core/clock';
import type { Platform, SecretStore, Storage, Tabs } from '../data/ports';
import { browserName } from './browser-name';
import { connection, visibility } from './conditions';
import { openFileStore } from './file-store';
import { deviceLanguage, deviceTimeZone } from './language';
import { notifier } from './notifier';
import { openStorage } from './storage';

const SCROLL_REST_MS = 200;

function secretsIn(storage: Storage): SecretStore {
  return {
    read: async () => (await storage.get('meta', ['secret']))[0]?.json ?? null,
    write: async (json) => void (await storage.write({ put: [{ table: 'meta', key: 'secret', json }] })),
  };
}

function browserTabs(): Tabs {
  const channel = new BroadcastChannel('otayori');
  return {
    tell: (message) => channel.postMessage(message),
    listen(listener) {
      channel.onmessage = (event) => listener(event.data);
      return () => {
        channel.onmessage = null;
      };
    },
    // Plain HTTP has no locks. Two tabs may then send one change twice, which the server takes as once.
    exclusively: (name, work) => (isSecureContext ? navigator.locks.request(name, work) : work()),
  };
}

/** A browser's lists draw their rows on this same thread, so long work stands still while one is scrolled. */
function wayGiver(): () => Promise<void> {
  let busyUntil = 0;
  const scrolled = (): void => {
    busyUntil = performance.now() + SCROLL_REST_MS;
  };
  document.addEventListener('scroll', scrolled, { capture: true, passive: true });
  return async () => {
    do await new Promise((resolve) => setTimeout(resolve, Math.max(0, busyUntil - performance.now())));
    while (performance.now() < busyUntil);
  };
}

export function devicePlatform(): Platform {
  document.documentElement.lang = deviceLanguage();
  const storage = openStorage();
  return {
    clock: systemClock,
    // The HTTP cache would keep the family's pages after signing out.
    fetch: (url, init) => fetch(url, { ...init, cache: 'no-store' }),
    storage,
    files: openFileStore(),
    secrets: secretsIn(storage),
    tabs: browserTabs(),
    notifier,
    connected: connection(),
    visible: visibility,
    defaultAddress: location.origin,
    hasCookies: true,
    deviceName: browserName(navigator.userAgent),
    giveWay: wayGiver(),
    language: deviceLanguage,
    timeZone: deviceTimeZone,
  };
}
