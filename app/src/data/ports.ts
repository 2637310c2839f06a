import type { Reminder } from '@otayori/core/agenda/reminders';
import type { Clock } from '@otayori/core/clock';
import type { Language, ServerInfo } from '@otayori/core/wire/account';

// All that the engine needs of a device. src/platform has a form of each for phones and for browsers.

export const TABLES = [
  'meta',
  'notices',
  'items',
  'tags',
  'children',
  'texts',
  'runs',
  'outbox',
  'captures',
  'images',
] as const;
export type Table = (typeof TABLES)[number];

export interface StoredRecord {
  key: string;
  json: string;
  /** The last day on which Home may need it. */
  until?: string;
}

/** Applied whole or not at all: first `clear`, then `remove`, then `put`. */
export interface Batch {
  clear?: readonly Table[];
  remove?: { table: Table; key: string }[];
  put?: (StoredRecord & { table: Table })[];
  /** Nothing is written unless this record of `meta` still has this value. */
  onlyIf?: { key: string; json: string | undefined };
}

/** Calls on one table take effect, and answer, in the order in which they were made. */
export interface Storage {
  /** Keys that are not there are left out. */
  get(table: Table, keys: string[]): Promise<StoredRecord[]>;
  /** In the order of the keys. */
  list(table: Table, page?: { after: string; limit: number }): Promise<StoredRecord[]>;
  listUntil(table: Table, day: string): Promise<StoredRecord[]>;
  write(batch: Batch): Promise<boolean>;
  close(): Promise<void>;
}

export interface PickedFile {
  mime: string;
  bytes: number;
  name?: string;
  /** A string is the URI of a file on a phone. */
  source: Blob | string | Uint8Array;
}

export interface Upload {
  url: string;
  mime: string;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface Answer {
  status: number;
  body: string;
}

export interface FileStore {
  write(name: string, file: Pick<PickedFile, 'source' | 'mime'>): Promise<void>;
  /** An address that an image view can show, or null where there is no such file. */
  uri(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(names: string[]): Promise<void>;
  /** Removes the copies that the camera, the pickers and sharing have left elsewhere. */
  removeStrays?(): void;
  /** Rejects only when no answer came. */
  upload(name: string, upload: Upload): Promise<Answer>;
}

export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
}

/** The other tabs of a browser, which share its storage. */
export interface Tabs {
  tell(message: unknown): void;
  listen(listener: (message: unknown) => void): () => void;
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
}

/** A state of the device that changes by itself. */
export interface Condition {
  holds(): boolean;
  watch(listener: () => void): () => void;
}

export type ReminderStatus = 'on' | 'unknown' | 'ask' | 'blocked' | 'needsHomeScreen' | 'needsHttps' | 'unsupported';

export type PushTarget =
  | { kind: 'expo'; token: string }
  | { kind: 'web'; subscription: { endpoint: string; keys: { p256dh: string; auth: string } } };

export interface Notifier {
  status(): Promise<ReminderStatus>;
  /** Does what `status` calls for. Browsers allow this only in direct answer to a tap. */
  fix(status: ReminderStatus, deviceLink: () => Promise<string>): Promise<void>;
  pushTarget(server: ServerInfo): Promise<PushTarget | null>;
  /** Replaces what is scheduled. Absent where the server sends the reminders. */
  schedule?(reminders: Reminder[]): Promise<void>;
  /** Leaves nothing of the family scheduled, shown or subscribed. */
  clear(): Promise<void>;
}

export interface Platform {
  clock: Clock;
  fetch(url: string, init: RequestInit): Promise<Response>;
  storage: Storage;
  files: FileStore;
  secrets: SecretStore;
  tabs: Tabs;
  notifier: Notifier;
  connected: Condition;
  visible: Condition;
  /** Empty on a phone that was built for no server. */
  defaultAddress: string;
  /** Whether sign-in's cookie can bring back a credential that storage lost. */
  hasCookies: boolean;
  deviceName: string;
  /** Between two slices of long work: lets the screen be drawn and touches be answered. */
  giveWay(): Promise<void>;
  language(): Language;
  timeZone(): string;
}
