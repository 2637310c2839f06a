import { and, eq } from 'drizzle-orm';
import type { Tx } from '../database/database';
import type { Membership } from '../devices/caller';
import { devices, users } from '../schema/accounts';
import type { Services } from '../services';
import { type DeviceSignal, deviceTopic, familyTopic } from './topics';

/** Shorter than the idle limit of common proxies. */
const HEARTBEAT_MS = 20_000;
/** A browser's tabs share one device. */
const CHANNELS_PER_DEVICE = 16;
/** A client this many events behind has stopped reading. */
const BACKLOG = 256;

export async function endLiveChannels({ signals }: Services, tx: Tx, ended: { id: string }[]): Promise<void> {
  for (const { id } of ended) await signals.send(tx, deviceTopic(id), { kind: 'end' } satisfies DeviceSignal);
}

async function stillAdmitted({ db, deviceId, session, familyId }: Membership): Promise<boolean> {
  const rows = await db
    .select({ id: devices.id })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(and(eq(devices.id, deviceId), eq(devices.session, session), eq(users.familyId, familyId)));
  return rows.length > 0;
}

/** Gives the function that opens a member's stream of server-sent events. */
export function createLiveChannels(): (member: Membership) => Promise<ReadableStream<Uint8Array>> {
  const byDevice = new Map<string, Set<() => void>>();

  return async (member) => {
    const { services, deviceId, familyId, expiresAt } = member;
    const { signals, clock, stopping, metrics } = services;
    const ofDevice = byDevice.get(deviceId) ?? new Set();
    let output: ReadableStreamDefaultController<Uint8Array> | undefined;
    const stream = new ReadableStream<Uint8Array>({
      start(controller) {
        output = controller;
      },
      cancel: () => void release(),
    });

    function release(): boolean {
      if (!ofDevice.delete(end)) return false;
      if (!ofDevice.size) byDevice.delete(deviceId);
      for (const unlisten of listeners) unlisten();
      clearInterval(heartbeat);
      clearTimeout(expiry);
      stopping.removeEventListener('abort', end);
      metrics.liveConnections.dec();
      return true;
    }
    function end(): void {
      if (release()) output?.close();
    }
    function write(event: string): void {
      if (clock.now() >= expiresAt || (output?.desiredSize ?? 0) < -BACKLOG) end();
      else if (ofDevice.has(end)) output?.enqueue(Buffer.from(`${event}\n\n`));
    }

    const listeners = [
      signals.listen(familyTopic(familyId), () => write('event: changed\ndata: {}')),
      // After a gap in the signals an end may have been missed, so the device has to come through the door again.
      signals.listen<DeviceSignal>(deviceTopic(deviceId), (signal) =>
        signal?.kind === 'push' ? write(`event: push\ndata: ${JSON.stringify(signal.message)}`) : end(),
      ),
    ];
    const heartbeat = setInterval(write, HEARTBEAT_MS, ': still here');
    const expiry = setTimeout(end, Math.max(0, expiresAt - clock.now()));
    stopping.addEventListener('abort', end);
    metrics.liveConnections.inc();
    byDevice.set(deviceId, ofDevice.add(end));
    if (ofDevice.size > CHANNELS_PER_DEVICE) [...ofDevice][0]?.();

    // A removal between the door and the listening would have gone unheard.
    if (stopping.aborted || !(await stillAdmitted(member).catch(() => false))) end();
    write(': open');
    return stream;
  };
}
