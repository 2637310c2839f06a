import { LIMITS } from '@otayori/core/limits';
import type { Member } from '@otayori/core/wire/rows';
import { eq } from 'drizzle-orm';
import { randomCode } from '../devices/codes';
import { Failure, found } from '../http/failure';
import { calendarFeeds, devices, users } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import { type FamilyRow, families } from '../schema/families';
import { items, notices } from '../schema/notices';
import { familyPrefix } from '../storage/keys';
import { type Change, type FamilyScope, type MemberChange, owned } from '../sync/family-scope';
import { endLiveChannels } from '../sync/live';
import { removeNotices } from '../trash/remove-notices';

/** The longest-standing first. */
export async function membersOf(scope: FamilyScope): Promise<Member[]> {
  const rows = await scope.db.select().from(users).where(owned(scope, users)).orderBy(users.seniority);
  return rows.map(({ id, displayName, joinedAt, createdAt }) => ({ id, displayName, joinedAt: joinedAt ?? createdAt }));
}

/** Also how devices learn that the members changed: they pull the family and its members together. */
export async function updateFamily({ db, family, seq }: Change, fields: Partial<FamilyRow> = {}): Promise<FamilyRow> {
  await db
    .update(families)
    .set({ ...fields, seq })
    .where(eq(families.id, family.id));
  return { ...family, ...fields };
}

export function newInvite(at: string): Pick<FamilyRow, 'inviteCode' | 'inviteExpiresAt'> {
  return {
    inviteCode: randomCode(LIMITS.inviteCodeLength),
    inviteExpiresAt: instantAt(Date.parse(at) + LIMITS.inviteDays * 86_400_000),
  };
}

export function requireOwner({ family, userId }: MemberChange): void {
  if (family.ownerId !== userId) throw new Failure('OWNER_ONLY', 'Only the family’s owner can do this.');
}

/** Takes a member out, with every way back in that they had. The last one takes the family along. */
export async function depart(change: Change, userId: string): Promise<void> {
  const { services, db, family, seq, at } = change;
  await db.update(users).set({ familyId: null, joinedAt: null }).where(eq(users.id, userId));
  await endLiveChannels(
    services,
    db,
    await db.select({ id: devices.id }).from(devices).where(eq(devices.userId, userId)),
  );

  const [senior] = await membersOf(change);
  if (!senior) {
    await db.delete(families).where(eq(families.id, family.id));
    change.afterCommit(() => services.storage.removeUnder(familyPrefix(family.id)));
    return;
  }
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  await db
    .update(items)
    .set({ assigneeId: null, seq })
    .where(owned(change, items, eq(items.assigneeId, userId)));
  await removeNotices(change, eq(notices.createdBy, userId), eq(notices.shared, false));
  await updateFamily(change, { ...newInvite(at), ownerId: family.ownerId === userId ? senior.id : family.ownerId });
}

export async function removeMember(change: MemberChange, memberId: string): Promise<void> {
  requireOwner(change);
  found(
    (await membersOf(change)).find(({ id }) => id === memberId),
    'member',
  );
  if (memberId === change.userId)
    throw new Failure('WRONG_STATE', 'The owner cannot remove themselves, but can leave.');
  await depart(change, memberId);
}

export async function leaveFamily(change: MemberChange, deleteFamily = false): Promise<void> {
  if (!deleteFamily && (await membersOf(change)).length === 1) {
    throw new Failure('LAST_MEMBER', 'You are the last member, so leaving deletes the family and all its notices.');
  }
  await depart(change, change.userId);
}
