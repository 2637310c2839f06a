import { assemble } from '../engine-parts';
import type { Platform } from '../ports';
import { leaveForLater } from '../problem';

/** For a phone whose app is closed: a spouse's new item gets its reminder, and a ticked one loses it. */
export async function pullInBackground(platform: Platform): Promise<void> {
  const stopper = new AbortController();
  const { open, identity, sync, reminders } = assemble(platform, stopper.signal);
  try {
    await open();
    await identity.refresh().then(sync.pull).catch(leaveForLater);
    await reminders.check();
  } finally {
    stopper.abort();
    await platform.storage.close();
  }
}
