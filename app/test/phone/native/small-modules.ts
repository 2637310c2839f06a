import { connectTo } from '../../sqlite';
import { phone } from '../hardware';

// expo-sqlite
export const openDatabaseAsync = async () => connectTo(phone.database);

// expo-secure-store
export const getItemAsync = async (key: string) => phone.keychain.get(key) ?? null;
export const setItemAsync = async (key: string, value: string) => phone.keychain.set(key, value);

// expo-network
export function addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
  phone.networkListeners.add(listener);
  return { remove: () => phone.networkListeners.delete(listener) };
}

// expo-crypto
export { getRandomValues } from 'node:crypto';

// expo-localization
export const getLocales = () => [{ languageTag: 'en-US' }];
export const getCalendars = () => [{ timeZone: 'Asia/Tokyo' }];

// expo-sharing
export const getSharedPayloads = () => phone.sharedIn.map((path) => ({ shareType: 'file', value: `file://${path}` }));
export const getResolvedSharedPayloadsAsync = async () =>
  getSharedPayloads().map((payload) => ({ ...payload, contentUri: payload.value, contentMimeType: 'application/pdf' }));
export const clearSharedPayloads = () => phone.sharedIn.splice(0);

// expo-background-task
export const registerTaskAsync = async () => {};
