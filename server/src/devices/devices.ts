import { randomUUID } from 'node:crypto';
import type { Device } from '@otayori/core/wire/account';
import { and, desc, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { NewDevice } from '../contract/account';
import type { Tx } from '../database/database';
import { Failure, found } from '../http/failure';
import { NO_PUSH } from '../push/targets';
import { type DeviceRow, deviceLinks, devices, type UserRow, users } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import { families } from '../schema/families';
import type { Services } from '../services';
import { endLiveChannels } from '../sync/live';
import { type Caller, deviceRevoked } from './caller';
import { hashOf } from './codes';
import { sessionToken } from './tokens';

export interface Session {
  token: string;
  user: UserRow;
}

/** Finds or makes the credential's device, and holds its row until `tx` ends. A new one has no user yet. */
async function meetDevice(tx: Tx, at: string, { sub, deviceName, language }: NewDevice): Promise<DeviceRow> {
  const id = randomUUID();
  const news = { name: deviceName, language, lastSeenAt: at };
  const [met] = await tx
    .insert(devices)
    .values({ id, subHash: hashOf(sub), createdAt: at, ...news })
    .onConflictDoUpdate({ target: devices.subHash, set: news })
    .returning();
  if (!met || (met.id !== id && !met.userId)) throw deviceRevoked();
  return met;
}

async function sessionOf(services: Services, tx: Tx, device: DeviceRow, userId: string): Promise<Session> {
  if (device.userId !== userId) await tx.update(devices).set({ userId }).where(eq(devices.id, device.id));
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  if (!user) throw deviceRevoked();
  return { user, token: await sessionToken(services, { deviceId: device.id, session: device.session }) };
}

/** A closed server still lets in those whom a family invites, and they sign in before they can show their code. */
async function signUp({ settings }: Services, tx: Tx, at: string): Promise<string> {
  if (!settings.signUpOpen && !(await tx.$count(families, gt(families.inviteExpiresAt, at)))) {
    throw new Failure('SIGN_UP_CLOSED', 'This server takes no new users. Ask your family for a new invite code.');
  }
  const id = randomUUID();
  await tx.insert(users).values({ id, createdAt: at });
  return id;
}

export function signIn(services: Services, credential: NewDevice): Promise<Session> {
  const at = instantAt(services.clock.now());
  return services.db.transaction(async (tx) => {
    const device = await meetDevice(tx, at, credential);
    return sessionOf(services, tx, device, device.userId ?? (await signUp(services, tx, at)));
  });
}

/** Someone who pressed "Sign in" before they found their code has an account with no family, which the device may leave. */
export async function addDevice(services: Services, tx: Tx, userId: string, credential: NewDevice): Promise<Session> {
  const device = await meetDevice(tx, instantAt(services.clock.now()), credential);
  if (device.userId && device.userId !== userId) {
    const [holder] = await tx.select().from(users).where(eq(users.id, device.userId));
    if (holder?.familyId)
      throw new Failure('ID_TAKEN', 'This device belongs to another member. Sign out and forget it first.');
    await endSessions(services, tx, eq(devices.id, device.id));
    return sessionOf(services, tx, { ...device, session: device.session + 1 }, userId);
  }
  return sessionOf(services, tx, device, userId);
}

async function endSessions(
  services: Services,
  tx: Tx,
  which: SQL | undefined,
  also: Partial<DeviceRow> = {},
): Promise<{ id: string }[]> {
  const ended = await tx
    .update(devices)
    .set({ ...NO_PUSH, session: sql`${devices.session} + 1`, ...also })
    .where(which)
    .returning({ id: devices.id });
  await endLiveChannels(services, tx, ended);
  return ended;
}

/** One of the user's devices, or all. Whoever held it may have made a link to come back by, so those go too. */
export async function revokeDevices(
  services: Services,
  tx: Tx,
  userId: string,
  deviceId?: string,
): Promise<{ id: string }[]> {
  await tx.delete(deviceLinks).where(eq(deviceLinks.userId, userId));
  const which = and(eq(devices.userId, userId), deviceId ? eq(devices.id, deviceId) : undefined);
  return endSessions(services, tx, which, { userId: null, name: '' });
}

export async function revokeDevice({ services, userId }: Caller, deviceId: string): Promise<void> {
  await services.db.transaction(async (tx) =>
    found((await revokeDevices(services, tx, userId, deviceId))[0], 'device'),
  );
}

export async function signOut({ services, deviceId }: Caller): Promise<void> {
  await services.db.transaction((tx) => endSessions(services, tx, eq(devices.id, deviceId)));
}

export async function devicesOf({ services, userId, deviceId }: Caller): Promise<Device[]> {
  const rows = await services.db
    .select()
    .from(devices)
    .where(eq(devices.userId, userId))
    .orderBy(desc(devices.lastSeenAt));
  return rows.map((device) => ({ ...device, current: device.id === deviceId }));
}
