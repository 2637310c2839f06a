import type { StoreApi } from 'zustand/vanilla';
import { newId } from '../ids';
import type { Platform } from '../ports';
import { codeOf, isPassing, leaveForLater, type ProblemCode } from '../problem';
import type { Client } from '../server/client';
import { readJson } from '../server/transport';
import { type StoredList, storedList } from '../stored-list';
import { type Author, type Change, requestOf } from './change';

export interface OutboxEntry {
  id: string;
  order: number;
  change: Change;
  author: Author;
  /** The row's title or name, to tell the user what was refused. */
  subject: string;
  /** An accepted change stays laid over the replica until a pull has brought its result. */
  state: 'waiting' | 'accepted' | 'refused';
  code?: ProblemCode;
  serverFaults?: number;
}

/** A change that keeps making the server fail must not hold up those behind it for ever. */
const MOST_SERVER_FAULTS = 8;

/** Nobody needs telling that a mark of "seen" was refused, or that what they deleted was gone already. */
function isHarmless({ action }: Change, code: ProblemCode): boolean {
  const removes = action === 'delete' || action === 'erase';
  return action === 'seen' || (removes && (code === 'NOT_FOUND' || code === 'DELETED'));
}

export class Outbox {
  readonly list: StoredList<OutboxEntry>;
  readonly store: StoreApi<readonly OutboxEntry[]>;
  private readonly platform: Platform;
  private readonly client: Client;

  constructor(platform: Platform, client: Client) {
    this.platform = platform;
    this.client = client;
    this.list = storedList('outbox', platform);
    this.store = this.list.store;
  }

  inState(state: OutboxEntry['state']): OutboxEntry[] {
    return this.store.getState().filter((entry) => entry.state === state);
  }

  /** A change that cannot be stored stays in memory, and is sent all the same. */
  add(entry: Pick<OutboxEntry, 'change' | 'author' | 'subject'>): void {
    this.list.put({ ...entry, id: newId(), order: this.list.nextOrder(), state: 'waiting' }).catch(leaveForLater);
  }

  /** Forgets a refusal that the user has seen. */
  dismiss(id: string): void {
    this.list.remove([id]).catch(leaveForLater);
  }

  /** Sends what waits, oldest first. Rejects where the rest has to wait. */
  async send(): Promise<void> {
    if (this.inState('waiting').length === 0) return;
    await this.platform.tabs.exclusively('outbox', async () => {
      await this.list.load();
      for (let [entry] = this.inState('waiting'); entry; [entry] = this.inState('waiting')) await this.sendOne(entry);
    });
  }

  private async sendOne({ id, change, author, serverFaults = 0 }: OutboxEntry): Promise<void> {
    const { method, path, fields } = requestOf(change);
    const record = (outcome: Partial<OutboxEntry>): Promise<void> =>
      this.list.update(id, () => outcome).catch(leaveForLater);
    // Worked out as the request leaves: the server takes the edit's age from it.
    const body = fields && (() => ({ ...fields, editedAt: author.at, sentAt: this.now() }));
    try {
      await this.client.request(method, path, body, readJson);
      await record({ state: 'accepted' });
    } catch (error) {
      const code = codeOf(error);
      if (isPassing(code) || code === 'UNAVAILABLE' || code === 'DISK_FULL') throw error;
      if (code === 'INTERNAL' && serverFaults < MOST_SERVER_FAULTS) {
        await record({ serverFaults: serverFaults + 1 });
        throw error;
      }
      await record(isHarmless(change, code) ? { state: 'accepted' } : { state: 'refused', code });
    }
  }

  private now(): string {
    return new Date(this.platform.clock.now()).toISOString();
  }
}
