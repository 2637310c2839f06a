import type { PushMessage } from '@otayori/core/wire/account';
import type { EngineParts } from '../engine-parts';
import { leaveForLater } from '../problem';
import type { PulledPage } from '../replica/replica';
import { followLive } from './live';

interface TabMessage {
  changed?: 'session' | 'outbox' | 'captures';
  pulled?: PulledPage;
}

/** Home is drawn, and answers its first touches, before anything else is read from storage. */
const QUIET_START_MS = 400;
/** Requests take a slow phone a frame's time to make, so Home's first frame goes before them. */
export const FIRST_FRAME_MS = 50;
const REPLAN_MS = 250;
const TEND_MS = 2_000;

/** Runs once, `ms` after the first of any number of calls. */
function soon(work: () => Promise<unknown>, ms: number, stopped: AbortSignal): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  stopped.addEventListener('abort', () => clearTimeout(timer));
  return () => {
    if (stopped.aborted) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      work().catch(leaveForLater);
    }, ms);
  };
}

/** All that the open app does by itself, until the engine is stopped. */
export function react(parts: EngineParts, alert: (message: PushMessage) => void): void {
  const { platform, transport, identity, replica, outbox, queue, sync, search, images, reminders } = parts;
  const { stopped } = transport;
  const replan = soon(reminders.replan, REPLAN_MS, stopped);
  const tend = soon(images.tend, TEND_MS, stopped);
  const checkReminders = soon(reminders.check, 0, stopped);
  let hangUp: (() => void) | undefined;

  function sendAll(): void {
    void sync.send();
    void sync.upload();
  }

  function keepLive(): void {
    const wanted = identity.store.getState().status === 'inFamily' && platform.visible.holds();
    if (wanted) hangUp ??= followLive(identity.client, { changed: () => void sync.pull().catch(leaveForLater), alert });
    else dropLive();
  }

  function dropLive(): void {
    hangUp?.();
    hangUp = undefined;
  }

  function wake(): void {
    keepLive();
    sendAll();
    release();
    replica.follow().then(checkReminders, leaveForLater);
  }

  function release(): void {
    const { status, allowance } = identity.store.getState();
    if (status === 'inFamily') queue.release(allowance).catch(leaveForLater);
  }

  async function hear({ changed, pulled }: TabMessage): Promise<void> {
    if (pulled) await replica.follow(pulled);
    if (changed === 'session') await parts.open();
    if (changed === 'outbox') await outbox.list.load();
    if (changed === 'captures') await queue.list.load();
  }

  /** Entries that are new, or back in the queue: one that has just failed keeps its backoff. */
  const gained = <Entry extends { id: string; state: string }>(
    state: Entry['state'],
    now: readonly Entry[],
    before: readonly Entry[],
  ): boolean => {
    const had = new Set(before.filter((entry) => entry.state === state).map(({ id }) => id));
    return now.some((entry) => entry.state === state && !had.has(entry.id));
  };

  const subscriptions = [
    dropLive,
    outbox.store.subscribe((now, before) => {
      if (gained('waiting', now, before)) void sync.send();
      replan();
    }),
    queue.list.store.subscribe((now, before) => gained('queued', now, before) && void sync.upload()),
    identity.store.subscribe((now, before) => {
      release();
      replan();
      if (now.status === before.status && now.user?.id === before.user?.id) return;
      dropLive();
      wake();
      sync.pull().catch(leaveForLater);
    }),
    replica.store.subscribe(() => {
      void search.update();
      replan();
      tend();
    }),
    replica.rows.subscribe(() => void search.update()),
    transport.store.subscribe(({ online }) => {
      if (!online) return;
      sendAll();
      checkReminders();
      tend();
    }),
    platform.visible.watch(() => (platform.visible.holds() ? wake() : sleep())),
    platform.connected.watch(() => {
      dropLive();
      if (!platform.connected.holds()) transport.setOnline(false);
      wake();
    }),
    platform.tabs.listen((message) => void hear(message as TabMessage).catch(leaveForLater)),
  ];
  stopped.addEventListener('abort', () => {
    for (const end of subscriptions) end();
  });

  /** A phone suspends the app within seconds, so the reminders cannot wait. */
  function sleep(): void {
    dropLive();
    reminders.replan().catch(leaveForLater);
  }

  soon(() => Promise.all([replica.loadRest().then(search.update), queue.sweep()]), QUIET_START_MS, stopped)();
  soon(async () => wake(), FIRST_FRAME_MS, stopped)();
}
