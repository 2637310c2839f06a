import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from '../sqlite';

export interface ScheduledNotification {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { date: number };
}

/** What the stand-ins of the native modules act on, and what a test reads and sets. */
function newHardware() {
  return {
    folder: mkdtempSync(join(tmpdir(), 'otayori-phone-')),
    database: new Database(),
    keychain: new Map<string, string>(),
    airplaneMode: false,
    networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
    cameraAllowed: true,
    notificationsAllowed: false,
    notifications: new Map<string, ScheduledNotification>(),
    /** Paths of the photos that the next shots will give. */
    inFrontOfCamera: [] as string[],
    /** Paths of the files that the user will choose in the next picker. */
    toPick: [] as string[],
    /** Paths of the files that another app has shared. */
    sharedIn: [] as string[],
  };
}

export const phone = newHardware();

export function setAirplaneMode(on: boolean): void {
  phone.airplaneMode = on;
  for (const listener of phone.networkListeners) listener({ isConnected: !on });
}

export function removePhoneFiles(): void {
  rmSync(phone.folder, { recursive: true, force: true });
}

export function factoryReset(): void {
  removePhoneFiles();
  Object.assign(phone, newHardware());
}
