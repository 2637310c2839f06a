import type { Language } from '@otayori/core/wire/account';
import { eq, sql } from 'drizzle-orm';
import { Failure } from '../http/failure';
import { devices, users } from '../schema/accounts';
import { type FamilyRow, families } from '../schema/families';
import type { Services } from '../services';
import type { FamilyScope } from '../sync/family-scope';
import { createTokenReader, type Pass, SESSION_AUDIENCE } from './tokens';

export interface Caller extends Pass {
  services: Services;
  userId: string;
  familyId: string | null;
  /** As it stood when the request came. */
  family: Pick<FamilyRow, 'cursor' | 'epoch' | 'purgedSeq' | 'timeZone'> | null;
  language: Language;
  /** When the token that it came with ends. */
  expiresAt: number;
}

/** A caller in a family, as a scope that reaches that family's rows. */
export interface Membership extends Caller, FamilyScope {
  familyId: string;
  userId: string;
  family: NonNullable<Caller['family']>;
}

export interface Door {
  user(token: string): Promise<Caller>;
  member(token: string): Promise<Membership>;
  link(path: string, token: string): Promise<Membership>;
}

export const deviceRevoked = (): Failure =>
  new Failure('DEVICE_REVOKED', 'This device was removed from its account. Use a recovery code or a device link.');

export const noFamily = (): Failure => new Failure('NO_FAMILY', 'You are not in a family.');

/** One query checks the device and finds the family's cursor, which is all that a poll with no news needs. */
export function createDoor(services: Services): Door {
  const { db } = services;
  const readToken = createTokenReader(services);
  const standing = db
    .select({
      session: devices.session,
      language: devices.language,
      userId: devices.userId,
      familyId: users.familyId,
      family: {
        cursor: families.cursor,
        epoch: families.epoch,
        purgedSeq: families.purgedSeq,
        timeZone: families.timeZone,
      },
    })
    .from(devices)
    .leftJoin(users, eq(users.id, devices.userId))
    .leftJoin(families, eq(families.id, users.familyId))
    .where(eq(devices.id, sql.placeholder('id')))
    .prepare('device_standing');

  async function admit(token: string, audience: string): Promise<Caller> {
    const claims = await readToken(token, audience);
    const [device] = claims ? await standing.execute({ id: claims.sub }) : [];
    if (device?.userId === null) throw deviceRevoked();
    if (!claims || !device?.userId || device.session !== claims.session) {
      throw new Failure('UNAUTHENTICATED', 'The token is missing, invalid or expired. Sign in again.');
    }
    if (claims.family && claims.family !== device.familyId) throw noFamily();
    return { ...device, userId: device.userId, deviceId: claims.sub, expiresAt: claims.exp * 1000, services };
  }

  async function admitMember(token: string, audience: string): Promise<Membership> {
    const caller = await admit(token, audience);
    const { familyId, family } = caller;
    if (!familyId || !family) throw noFamily();
    return { ...caller, familyId, family, db };
  }

  return {
    user: (token) => admit(token, SESSION_AUDIENCE),
    member: (token) => admitMember(token, SESSION_AUDIENCE),
    link: (path, token) =>
      admitMember(token, path).catch((error: unknown) => {
        throw error instanceof Failure ? new Failure('LINK_INVALID', 'This link is not valid, or no longer.') : error;
      }),
  };
}
