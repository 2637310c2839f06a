import { setMaxListeners } from 'node:events';
import type { Reminder } from '@otayori/core/agenda/reminders';
import { createEngine, type Engine } from '../../src/data/engine';
import { oneAtATime } from '../../src/data/pacing';
import type { Condition, FileStore, Platform, Storage, Tabs } from '../../src/data/ports';
import { sqliteStorage } from '../../src/platform/sqlite-storage';
import { connectTo, Database } from '../sqlite';

/** What becomes of a request: it arrives, it never leaves, or it arrives and its answer does not. */
export type Fate = 'delivered' | 'dropped' | 'answerLost' | Response;

function toggle(value: boolean): Condition & { set(next: boolean): void } {
  const listeners = new Set<() => void>();
  return {
    holds: () => value,
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(next) {
      value = next;
      for (const listener of listeners) listener();
    },
  };
}

/** A device whose disk outlasts its app. Each `open` is a start of the app, or another tab. */
export class TestDevice {
  readonly storage: Storage = sqliteStorage(Promise.resolve(connectTo(new Database())));
  readonly files = new Map<string, Uint8Array>();
  readonly connected = toggle(true);
  readonly visible = toggle(true);
  readonly requests: string[] = [];
  secret: string | null = null;
  scheduled: Reminder[] = [];
  /** How far its clock is ahead. */
  skewMs = 0;
  fateOf: (request: string) => Fate = () => 'delivered';
  private readonly listeners = new Set<(message: unknown) => void>();
  private readonly address: string;
  private engines: Engine[] = [];
  private locks = new Map<string, ReturnType<typeof oneAtATime>>();

  constructor(address: string) {
    this.address = address;
  }

  async open(): Promise<Engine> {
    const engine: Engine = createEngine(this.platform(() => engine.transport.stopped.aborted));
    setMaxListeners(0, engine.transport.stopped);
    this.engines.push(engine);
    await engine.start();
    return engine;
  }

  /** As the system kills an app: nothing that it had begun reaches the disk any more. */
  close(): void {
    for (const engine of this.engines.splice(0)) engine.stop();
    this.locks = new Map();
  }

  platform(isDead = (): boolean => false): Platform {
    const whileAlive = <Port extends object>(port: Port): Port =>
      new Proxy(port, { get: (target, key) => (isDead() ? () => new Promise(() => {}) : Reflect.get(target, key)) });
    return {
      clock: { now: () => Date.now() + this.skewMs },
      fetch: (url, init) => this.fetch(url, init),
      storage: whileAlive(this.storage),
      files: whileAlive(this.fileStore()),
      secrets: whileAlive({
        read: async () => this.secret,
        write: async (secret: string) => void Object.assign(this, { secret }),
      }),
      tabs: this.tab(),
      notifier: {
        status: async () => 'on',
        fix: async () => {},
        pushTarget: async () => null,
        schedule: async (scheduled) => void Object.assign(this, { scheduled }),
        clear: async () => void Object.assign(this, { scheduled: [] }),
      },
      connected: this.connected,
      visible: this.visible,
      defaultAddress: this.address,
      hasCookies: false,
      deviceName: 'Test device',
      giveWay: () => new Promise((resolve) => setTimeout(resolve, 0)),
      language: () => 'en',
      timeZone: () => 'Asia/Tokyo',
    };
  }

  private async fetch(url: string, init: RequestInit): Promise<Response> {
    const request = `${init.method ?? 'GET'} ${new URL(url).pathname.replace('/api', '')}`;
    const fate = this.connected.holds() ? this.fateOf(request) : 'dropped';
    if (fate === 'dropped') throw new TypeError('No connection');
    this.requests.push(request);
    if (fate instanceof Response) return fate;
    const response = await fetch(url, init);
    if (fate === 'delivered') return response;
    await response.body?.cancel();
    throw new TypeError('The connection broke');
  }

  private fileStore(): FileStore {
    return {
      write: async (name, { source }) => void this.files.set(name, source as Uint8Array),
      uri: async (name) => (this.files.has(name) ? `file:///${name}` : null),
      list: async () => [...this.files.keys()],
      remove: async (names) => names.forEach((name) => void this.files.delete(name)),
      upload: async (name, { url, mime, signal }) => {
        const body = this.files.get(name) as Uint8Array<ArrayBuffer> | undefined;
        if (!body) throw new Error('No such file');
        const response = await this.fetch(url, { method: 'PUT', headers: { 'content-type': mime }, body, signal });
        return { status: response.status, body: await response.text() };
      },
    };
  }

  private tab(): Tabs {
    const { locks, listeners } = this;
    let own: unknown;
    return {
      tell(message) {
        for (const listener of listeners) if (listener !== own) setTimeout(listener, 0, structuredClone(message));
      },
      listen(listener) {
        own = listener;
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      exclusively(name, work) {
        const lock = locks.get(name) ?? oneAtATime();
        locks.set(name, lock);
        return lock(work);
      },
    };
  }
}
