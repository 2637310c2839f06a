import { systemClock } from '@otayori/core/clock';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { Platform as Phone } from 'react-native';
import type { Platform } from '../data/ports';
import { connection, visibility } from './conditions';
import { openFileStore } from './file-store';
import { deviceLanguage, deviceTimeZone } from './language';
import { notifier } from './notifier';
import { secretStore } from './secret-store';
import { openStorage } from './storage';

function deviceName(): string {
  if (Phone.OS === 'android') return Phone.constants.Model;
  return Phone.OS === 'ios' && Phone.isPad ? 'iPad' : 'iPhone';
}

export function devicePlatform(): Platform {
  // Hermes has no `crypto`. Not `getRandomBytes`, which a development build answers from `Math.random`.
  globalThis.crypto ??= { getRandomValues } as Crypto;
  return {
    clock: systemClock,
    // Sign-in's cookie is for browsers: here it would be a second copy of the credential, outside the keychain.
    fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' }),
    storage: openStorage(),
    files: openFileStore(),
    secrets: secretStore,
    tabs: { tell() {}, listen: () => () => {}, exclusively: (_name, work) => work() },
    notifier,
    connected: connection(),
    visible: visibility,
    defaultAddress: Constants.expoConfig?.extra?.serverUrl?.replace(/\/+$/, '') ?? '',
    hasCookies: false,
    deviceName: deviceName(),
    giveWay: () => new Promise((resolve) => setTimeout(resolve, 0)),
    language: deviceLanguage,
    timeZone: deviceTimeZone,
  };
}
