import type { CaptureQueue } from '../captures/queue';
import type { Outbox } from '../outbox/outbox';
import { coalesced, untilDone } from '../pacing';
import { codeOf, leaveForLater } from '../problem';
import type { Replica } from '../replica/replica';
import type { Identity } from '../session/identity';

export interface Sync {
  /** Rejects when the server could not be reached. */
  pull(): Promise<void>;
  /** Sends the outbox, and keeps trying with backoff. Resolves after the first try. */
  send(): Promise<void>;
  /** The same for the captures. */
  upload(): Promise<void>;
}

interface Parts {
  identity: Identity;
  replica: Replica;
  outbox: Outbox;
  queue: CaptureQueue;
  stopped: AbortSignal;
}

export function createSync({ identity, replica, outbox, queue, stopped }: Parts): Sync {
  const status = (): string => identity.store.getState().status;

  async function pullRows(): Promise<void> {
    try {
      await replica.pull((since) => identity.client.call('GET /notices', { query: since ? { since } : {} }));
    } catch (error) {
      if (codeOf(error) !== 'NO_FAMILY') throw error;
      await identity.refresh();
    }
  }

  const pull = coalesced(async () => {
    // What the server had accepted before this pull began is in the rows that it brings.
    const accepted = outbox.inState('accepted');
    const sent = queue.inState('sent');
    if (status() === 'inFamily') await pullRows();
    if (accepted.some(({ change }) => change.table === 'me')) await identity.refresh();
    await outbox.list.remove(accepted.map(({ id }) => id));
    await queue.remove(sent.filter(({ id }) => queue.list.find(id)?.state === 'sent').map(({ id }) => id));
  });
  const pullSoon = (): void => void pull().catch(leaveForLater);

  const send = untilDone(async () => {
    if (!identity.store.getState().user || outbox.inState('waiting').length === 0) return;
    await outbox.send();
    pullSoon();
  }, stopped);

  const upload = untilDone(async () => {
    if (status() !== 'inFamily') return;
    await queue.send(() => {
      pullSoon();
      if (identity.store.getState().allowance) void identity.refresh().catch(leaveForLater);
    });
  }, stopped);

  return { pull, send, upload };
}
