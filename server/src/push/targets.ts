import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import type { PushTarget } from '../contract/account';
import type { Tx } from '../database/database';
import type { Caller } from '../devices/caller';
import { Failure } from '../http/failure';
import { type DeviceRow, devices } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import type { Services } from '../services';
import { isPushHost } from './push-hosts';

export const NO_PUSH = { pushKind: null, pushToken: null, pushKeys: null, remindAt: null } satisfies Partial<DeviceRow>;

/** From just after now, since this very moment's reminder may have been sent. One that is still due stays due. */
const lookAgain = ({ clock }: Services): SQL => sql`least(${devices.remindAt}, ${instantAt(clock.now() + 1)})`;

/** Has the next round of reminders look at these users' web devices, whose hour, zone or family has changed. */
export async function replanReminders(services: Services, tx: Tx, userIds: string[]): Promise<void> {
  await tx
    .update(devices)
    .set({ remindAt: lookAgain(services) })
    .where(and(inArray(devices.userId, userIds), eq(devices.pushKind, 'web')));
}

export async function setPushTarget({ services, userId, deviceId }: Caller, target: PushTarget): Promise<void> {
  const pushToken = target.kind === 'web' ? new URL(target.subscription.endpoint).href : target.token;
  if (target.kind === 'web' && !isPushHost(pushToken, services.settings.push.hosts)) {
    throw new Failure('PUSH_HOST_REFUSED', 'This push service is not on the server’s list of hosts.');
  }
  const channel =
    target.kind === 'web'
      ? { pushKeys: target.subscription.keys, remindAt: lookAgain(services) }
      : { pushKeys: null, remindAt: null };
  await services.db.transaction(async (tx) => {
    // After a reinstall or another user's sign-in the same phone is a new device, and must not be told twice.
    await tx
      .update(devices)
      .set(NO_PUSH)
      .where(and(eq(devices.pushToken, pushToken), ne(devices.id, deviceId)));
    await tx
      .update(devices)
      .set({ pushKind: target.kind, pushToken, language: target.language, ...channel })
      .where(and(eq(devices.id, deviceId), eq(devices.userId, userId)));
  });
}

export async function clearPushTarget({ services, deviceId }: Caller): Promise<void> {
  await services.db.update(devices).set(NO_PUSH).where(eq(devices.id, deviceId));
}

/** Leaves alone a device that has registered a new token meanwhile. */
export async function clearInvalidToken({ db }: Pick<Services, 'db'>, token: string): Promise<void> {
  await db.update(devices).set(NO_PUSH).where(eq(devices.pushToken, token));
}
