import { eq } from 'drizzle-orm';
import { users } from '../schema/accounts';
import { families } from '../schema/families';
import type { Services } from '../services';
import { createDeviceLink } from './device-links';

// For a member who has lost both phone and recovery code, and whom the operator knows.

/** It has to reach the member by mail or chat. */
const OPERATOR_LINK_MINUTES = 24 * 60;

export interface ListedMember {
  userId: string;
  displayName: string;
  familyId: string;
  familyName: string;
}

export function listMembers({ db }: Pick<Services, 'db'>): Promise<ListedMember[]> {
  return db
    .select({ userId: users.id, displayName: users.displayName, familyId: families.id, familyName: families.name })
    .from(users)
    .innerJoin(families, eq(families.id, users.familyId))
    .orderBy(families.name, families.id, users.seniority);
}

export function linkDeviceFor(
  services: Pick<Services, 'db' | 'clock'>,
  userId: string,
): Promise<{ code: string; expiresAt: string }> {
  return createDeviceLink(services, userId, OPERATOR_LINK_MINUTES);
}
