import { randomUUID } from 'node:crypto';
import { LIMITS } from '@otayori/core/limits';
import { plainCode } from '@otayori/core/links';
import { mergePatch } from '@otayori/core/merge';
import type { EditTimes } from '@otayori/core/wire/edits';
import { and, eq, isNull } from 'drizzle-orm';
import type { Tx } from '../database/database';
import type { Caller } from '../devices/caller';
import { Failure, inserted } from '../http/failure';
import { replanReminders } from '../push/targets';
import { users } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import { type FamilyRow, families } from '../schema/families';
import { changeFamily, type MemberChange } from '../sync/family-scope';
import { membersOf, newInvite, requireOwner, updateFamily } from './members';
import { checkedTimeZone, DEFAULT_TIME_ZONE } from './time-zone';

const alreadyInFamily = (): Failure => new Failure('ALREADY_IN_FAMILY', 'You are already in a family. Leave it first.');

/** The condition is what keeps a user to one family when two requests race. */
async function enter({ services, userId }: Caller, tx: Tx, family: FamilyRow, displayName?: string): Promise<void> {
  const entered = await tx
    .update(users)
    .set({ familyId: family.id, joinedAt: instantAt(services.clock.now()), seniority: family.cursor, displayName })
    .where(and(eq(users.id, userId), isNull(users.familyId)))
    .returning({ id: users.id });
  if (!entered.length) throw alreadyInFamily();
  await replanReminders(services, tx, [userId]);
}

export function createFamily(
  caller: Caller,
  { name, timeZone = DEFAULT_TIME_ZONE, displayName }: { name: string; timeZone?: string; displayName?: string },
): Promise<FamilyRow> {
  const { services, userId } = caller;
  const fields = { name, timeZone: checkedTimeZone(timeZone), ownerId: userId };
  return services.db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (user?.familyId) {
      // The same call again, after a double tap or a lost answer.
      const [own] = await tx.select().from(families).where(eq(families.id, user.familyId));
      if (own?.ownerId === userId && own.name === name) return own;
      throw alreadyInFamily();
    }
    if (!services.settings.signUpOpen) {
      throw new Failure('SIGN_UP_CLOSED', 'This server takes no new families. Join one with its code.');
    }
    const at = instantAt(services.clock.now());
    const row = { id: randomUUID(), ...fields, ...newInvite(at), createdAt: at, seq: 1 };
    const family = inserted(await tx.insert(families).values(row).returning());
    await enter(caller, tx, family, displayName);
    return family;
  });
}

export async function joinFamily(caller: Caller, typed: string, displayName?: string): Promise<FamilyRow> {
  const { services, userId } = caller;
  const code = plainCode(typed);
  const [invited] = await services.db.select({ id: families.id }).from(families).where(eq(families.inviteCode, code));
  const joined =
    invited &&
    (await changeFamily(services, invited.id, async (change) => {
      const { family, db, at } = change;
      if (family.inviteCode !== code) return undefined;
      const members = await membersOf(change);
      if (members.some(({ id }) => id === userId)) return family;
      if (caller.familyId) throw alreadyInFamily();
      if (family.inviteExpiresAt <= at) throw new Failure('CODE_EXPIRED', 'Code expired');
      if (members.length >= LIMITS.members) throw new Failure('FAMILY_FULL', 'Family is full');
      await enter(caller, db, family, displayName);
      return updateFamily(change);
    }));
  if (!joined) throw new Failure('CODE_UNKNOWN', 'No family has this invite code.');
  return joined;
}

export async function editFamily(
  change: MemberChange,
  { name, timeZone, ...times }: { name?: string; timeZone?: string } & EditTimes,
): Promise<FamilyRow> {
  const patch = { name, timeZone: timeZone && checkedTimeZone(timeZone) };
  const { won, stamps } = mergePatch(change.family.stamps, patch, change.stamp(times));
  if (won.timeZone)
    await replanReminders(
      change.services,
      change.db,
      (await membersOf(change)).map(({ id }) => id),
    );
  return updateFamily(change, { ...won, stamps });
}

export async function renewInvite(change: MemberChange): Promise<FamilyRow> {
  requireOwner(change);
  return updateFamily(change, newInvite(change.at));
}
