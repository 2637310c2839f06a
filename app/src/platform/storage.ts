import { openDatabaseAsync } from 'expo-sqlite';
import type { Storage } from '../data/ports';
import { sqliteStorage } from './sqlite-storage';

export function openStorage(): Storage {
  // A connection of its own, or a background pull's transaction would mix with the open app's.
  return sqliteStorage(openDatabaseAsync('otayori.db', { useNewConnection: true }));
}
