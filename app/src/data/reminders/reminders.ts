import { entriesOf } from '@otayori/core/agenda/entries';
import { planReminders, type Reminder } from '@otayori/core/agenda/reminders';
import type { User } from '@otayori/core/wire/account';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { coalesced } from '../pacing';
import type { Platform, ReminderStatus } from '../ports';
import { codeOf, isPassing } from '../problem';
import type { Replica } from '../replica/replica';
import { parsed } from '../replica/stored-replica';
import type { Identity } from '../session/identity';

const PLAN = 'reminders';
/** Longer than any lead, so that what a reminder told of is remembered until its day has gone. */
const REMEMBERED_MS = 4 * 86_400_000;

type Planned = Pick<Reminder, 'at' | 'covers'>;

interface Parts {
  platform: Platform;
  identity: Identity;
  replica: Replica;
  /** With unsent settings laid over. */
  user(): User | null;
}

/** A device has one source of reminders: a phone schedules its own, and a browser asks the server to push them. */
export class Reminders {
  readonly store: StoreApi<ReminderStatus> = createStore<ReminderStatus>(() => 'unknown');
  private readonly parts: Parts;
  private registered: string | undefined;

  constructor(parts: Parts) {
    this.parts = parts;
  }

  /** Call it straight from a tap. */
  readonly enable = async (): Promise<void> => {
    const { platform, identity } = this.parts;
    const deviceLink = async (): Promise<string> => (await identity.client.call('POST /me/device-links')).code;
    await platform.notifier.fix(this.store.getState(), deviceLink);
    await this.check();
  };

  /** Finds out whether reminders can reach this device, and tells the server where pushes go. */
  readonly check = coalesced(async () => {
    const { platform, identity } = this.parts;
    const { notifier } = platform;
    const status = await notifier.status();
    const { server, status: session } = identity.store.getState();
    // A browser that cannot subscribe gets no reminders; a phone only goes without the family's alerts.
    const schedulesItself = notifier.schedule !== undefined;
    if (status !== 'on' || schedulesItself) this.store.setState(status, true);
    if (session !== 'inFamily' || !server) return;
    await this.replan();
    const target = status === 'on' ? await notifier.pushTarget(server).catch(() => null) : null;
    const json = target && { ...target, language: platform.language() };
    try {
      if (json && JSON.stringify(json) !== this.registered) await identity.client.call('PUT /me/push', { json });
      if (status === 'blocked' && this.registered !== 'null') await identity.client.call('DELETE /me/push');
      this.registered = JSON.stringify(json);
    } catch (error) {
      if (isPassing(codeOf(error))) return;
    }
    const subscribed = json !== null && JSON.stringify(json) === this.registered;
    if (status === 'on' && !schedulesItself && (subscribed || platform.connected.holds()))
      this.store.setState(subscribed ? 'on' : 'unsupported', true);
  });

  readonly replan = coalesced(async () => {
    const { platform, replica } = this.parts;
    const { notifier, storage, clock } = platform;
    if (!notifier.schedule || this.store.getState() !== 'on') return;
    const [last = []] = parsed<Planned[]>(await storage.get('meta', [PLAN]));
    const [user, family] = [this.parts.user(), replica.store.getState().position?.family];
    if (!user || !family) return;
    const now = clock.now();
    const fired = last.filter(({ at }) => at <= now && at > now - REMEMBERED_MS);
    const { items, notices } = replica.rows.views.agenda();
    const plan = planReminders(entriesOf(items, { notices, children: replica.rows.views.children() }), {
      ...user,
      now,
      timeZone: family.timeZone,
      language: platform.language(),
      told: new Set(fired.flatMap(({ covers }) => covers)),
    });
    await notifier.schedule(plan);
    const json = JSON.stringify([...fired, ...plan].map(({ at, covers }) => ({ at, covers })));
    await storage.write({ put: [{ table: 'meta', key: PLAN, json }] });
  });

  /** Call it once the replica is wiped. */
  async wipe(): Promise<void> {
    const { notifier, storage } = this.parts.platform;
    this.registered = undefined;
    // Waits for a plan that was being scheduled.
    await this.replan();
    await notifier.clear();
    await storage.write({ remove: [{ table: 'meta', key: PLAN }] });
  }
}
