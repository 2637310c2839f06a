import { mergePatch, stampOf } from '@otayori/core/merge';
import type { Me, UserPatch } from '@otayori/core/wire/account';
import type { EditTimes } from '@otayori/core/wire/edits';
import { arrayContains, eq, or, sql } from 'drizzle-orm';
import { allowanceOf } from '../ads/allowance';
import type { Tx } from '../database/database';
import { type Caller, deviceRevoked } from '../devices/caller';
import { revokeDevices } from '../devices/devices';
import { depart, updateFamily } from '../families/members';
import { Failure } from '../http/failure';
import { replanReminders } from '../push/targets';
import { type UserRow, users } from '../schema/accounts';
import { notices } from '../schema/notices';
import { changeAs, type MemberChange, owned } from '../sync/family-scope';

export async function me(caller: Caller): Promise<Me> {
  const { db, pageReader, settings, secrets } = caller.services;
  const [[user], allowance] = await Promise.all([
    db.select().from(users).where(eq(users.id, caller.userId)),
    allowanceOf(caller),
  ]);
  if (!user) throw deviceRevoked();
  const server = {
    engine: pageReader.engine(),
    publicUrl: settings.publicUrl,
    webPushKey: secrets.vapid.publicKey,
    expoPush: settings.push.expo !== null,
  };
  return { user, allowance, server };
}

/** Holds the user's row, within a change of their family if they have one. */
function changeUser<Result>(
  caller: Caller,
  work: (tx: Tx, user: UserRow, change?: MemberChange) => Promise<Result>,
): Promise<Result> {
  const { services, userId, familyId } = caller;
  const locked = async (tx: Tx, change?: MemberChange): Promise<Result> => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user) throw deviceRevoked();
    if (user.familyId !== familyId) throw new Failure('UNAVAILABLE', 'Your family changed just now. Try again.');
    return work(tx, user, change);
  };
  return familyId
    ? changeAs({ ...caller, familyId }, (change) => locked(change.db, change))
    : services.db.transaction((tx) => locked(tx));
}

export function editUser(caller: Caller, { editedAt, sentAt, ...patch }: UserPatch & EditTimes): Promise<UserRow> {
  const { services, deviceId } = caller;
  const stamp = stampOf({ editedAt, sentAt }, deviceId, services.clock.now());
  return changeUser(caller, async (tx, user, change) => {
    const { won, stamps } = mergePatch(user.stamps, patch, stamp);
    await tx
      .update(users)
      .set({ ...won, stamps })
      .where(eq(users.id, user.id));
    if (change && won.displayName) await updateFamily(change);
    if (won.reminderHour !== undefined) await replanReminders(services, tx, [user.id]);
    return { ...user, ...won };
  });
}

/** What they added stays with the family, under nobody's name. */
async function forgetAuthor(change: MemberChange): Promise<void> {
  const { db, userId, seq } = change;
  await db
    .update(notices)
    .set({ seenBy: sql`array_remove(${notices.seenBy}, ${userId})`, seq })
    .where(owned(change, notices, or(eq(notices.createdBy, userId), arrayContains(notices.seenBy, [userId]))));
}

export function deleteAccount(caller: Caller): Promise<void> {
  return changeUser(caller, async (tx, user, change) => {
    if (change) {
      await depart(change, user.id);
      await forgetAuthor(change);
    }
    await revokeDevices(caller.services, tx, user.id);
    await tx.delete(users).where(eq(users.id, user.id));
  });
}
