import type { WallClock } from '@otayori/core/clock';
import type { PushMessage } from '@otayori/core/wire/account';
import type { StoreApi } from 'zustand/vanilla';
import { type Captures, createCaptures } from './captures/captures';
import { assemble, type EngineParts } from './engine-parts';
import { familyTime } from './family-time';
import { createEdits, type Edits } from './outbox/edits';
import type { Platform } from './ports';
import { leaveForLater } from './problem';
import { type Account, createAccount } from './session/account';
import { createSession, type Session } from './session/session';
import { react } from './sync/reactions';

/** Everything under the screens. It knows neither React nor the device, so tests run it in plain Node. */
export interface Engine extends EngineParts {
  time: StoreApi<WallClock>;
  session: Session;
  edits: Edits;
  captures: Captures;
  account: Account;
  /** Sends what waits, then pulls. Never rejects. */
  refresh(): Promise<void>;
  /** For the family's alerts that arrive while the app is open. */
  onAlert(listener: (message: PushMessage) => void): () => void;
  /** A second call waits for the first. */
  start(): Promise<void>;
  /** For good. */
  stop(): void;
}

export function createEngine(platform: Platform): Engine {
  const stopper = new AbortController();
  const parts = assemble(platform, stopper.signal);
  const { identity, transport, replica, outbox, queue, sync } = parts;
  const alertListeners = new Set<(message: PushMessage) => void>();

  async function refresh(): Promise<void> {
    void sync.upload();
    await sync.send();
    await sync.pull().catch(leaveForLater);
  }

  async function sendAll(): Promise<boolean> {
    await Promise.all([sync.send(), sync.upload()]);
    const unsentCaptures = queue.list.store.getState().filter(({ state }) => state !== 'sent' && state !== 'refused');
    return outbox.inState('waiting').length + unsentCaptures.length === 0;
  }

  const edits = createEdits(outbox, replica.rows, () => {
    const { user } = identity.store.getState();
    return { userId: user?.id ?? '', familyId: user?.familyId ?? '', at: new Date(platform.clock.now()).toISOString() };
  });

  async function start(): Promise<void> {
    await parts.open();
    if (stopper.signal.aborted) return;
    react(parts, (message) => {
      for (const listener of alertListeners) listener(message);
    });
  }
  let started: Promise<void> | undefined;

  return {
    ...parts,
    time: familyTime(platform, replica, stopper.signal),
    session: createSession({ platform, transport, identity, sendAll }),
    edits,
    captures: createCaptures({ platform, queue, replica, client: identity.client, edits, refresh }),
    account: createAccount(platform, identity, refresh),
    refresh,
    onAlert(listener) {
      alertListeners.add(listener);
      return () => alertListeners.delete(listener);
    },
    start() {
      started ??= start();
      return started;
    },
    stop: () => stopper.abort(),
  };
}
