import { CaptureQueue } from './captures/queue';
import { PageImages } from './images/page-images';
import { Outbox } from './outbox/outbox';
import { overlayMaker, userWith } from './outbox/overlays';
import type { Platform } from './ports';
import { Reminders } from './reminders/reminders';
import { Replica } from './replica/replica';
import { SearchIndex } from './replica/search-index';
import { Transport } from './server/transport';
import { Identity } from './session/identity';
import { createSync, type Sync } from './sync/sync';

export interface EngineParts {
  platform: Platform;
  transport: Transport;
  identity: Identity;
  replica: Replica;
  search: SearchIndex;
  outbox: Outbox;
  queue: CaptureQueue;
  images: PageImages;
  reminders: Reminders;
  sync: Sync;
  /** Reads from storage what Home needs, and only then says who is signed in. */
  open(): Promise<void>;
}

/** The parts, wired together and idle. */
export function assemble(platform: Platform, stopped: AbortSignal): EngineParts {
  const transport = new Transport(platform, stopped);
  const replica = new Replica(platform);
  const identity: Identity = new Identity(platform, transport, async (what) => {
    await replica.wipe();
    await Promise.all([images.wipe(), reminders.wipe()]);
    if (what === 'pulled and unsent') await Promise.all([outbox.list.clear(), queue.wipe()]);
  });
  const outbox = new Outbox(platform, identity.client);
  const queue = new CaptureQueue(platform, identity.client, transport);
  const images = new PageImages(platform, identity.client, replica);
  const reminders = new Reminders({
    platform,
    identity,
    replica,
    user: () => userWith(identity.store.getState().user, outbox.store.getState()),
  });
  const overlaysOf = overlayMaker();
  outbox.store.subscribe((entries) => replica.rows.layOver(overlaysOf(entries)));

  return {
    platform,
    transport,
    identity,
    replica,
    search: new SearchIndex(replica, platform.giveWay),
    outbox,
    queue,
    images,
    reminders,
    sync: createSync({ identity, replica, outbox, queue, stopped }),
    async open() {
      const [session] = await Promise.all([identity.read(), replica.load(), outbox.list.load(), queue.list.load()]);
      identity.store.setState(session);
    },
  };
}
