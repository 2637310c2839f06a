import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../data/ports';

const KEY = 'credentials';
// Readable while the phone is locked, for background pulls; never copied to another phone, since it names this one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
};
