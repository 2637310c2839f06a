import { createdItem, patchedItem, withAllDay } from '@otayori/core/apply';
import { LIMITS } from '@otayori/core/limits';
import { mergePatch, type Stamps } from '@otayori/core/merge';
import type { EditTimes, ItemPatch, NewItem } from '@otayori/core/wire/edits';
import { eq, isNull } from 'drizzle-orm';
import { liveChildIds } from '../children/children';
import { Failure, found, inserted, undeleted } from '../http/failure';
import { noticeState } from '../notices/notice-rows';
import { users } from '../schema/accounts';
import { type ItemRow, items } from '../schema/notices';
import { type Change, type FamilyScope, type MemberChange, owned, unmarkGone } from '../sync/family-scope';

/** A weekly thing gains a tick for each child and day. This many reach back more than a term. */
const TICKS_KEPT = 500;

async function itemById(scope: FamilyScope, id: string): Promise<ItemRow | undefined> {
  const [item] = await scope.db
    .select()
    .from(items)
    .where(owned(scope, items, eq(items.id, id)));
  return item;
}

/** A child, member or event that has gone since the edit was made falls out of it, and the rest still lands. */
async function withLiveReferences(scope: FamilyScope, id: string, patch: ItemPatch): Promise<ItemPatch> {
  const { childIds, assigneeId, parentId } = patch;
  const live = { ...patch };
  if (childIds) {
    const known = await liveChildIds(scope);
    live.childIds = [...new Set(childIds)].filter((childId) => known.has(childId));
  }
  if (assigneeId && !(await scope.db.$count(users, owned(scope, users, eq(users.id, assigneeId)))))
    live.assigneeId = null;
  if (parentId && (parentId === id || !(await itemById(scope, parentId)))) live.parentId = null;
  return withAllDay(live);
}

function withRecentTicks(ticks: ItemRow['ticks'], stamps: Stamps): Pick<ItemRow, 'ticks' | 'stamps'> {
  const newestFirst = Object.entries(stamps)
    .filter(([path]) => path.startsWith('ticks.'))
    .sort(([, a], [, b]) => b.at - a.at);
  const old = new Set(newestFirst.slice(TICKS_KEPT).map(([path]) => path));
  return {
    ticks: Object.fromEntries(Object.entries(ticks).filter(([key]) => !old.has(`ticks.${key}`))),
    stamps: Object.fromEntries(Object.entries(stamps).filter(([path]) => !old.has(path))),
  };
}

async function requireRoom(scope: FamilyScope, noticeId: string | null): Promise<void> {
  const [beside, most] = noticeId
    ? [eq(items.noticeId, noticeId), LIMITS.itemsPerNotice]
    : [isNull(items.noticeId), LIMITS.paperlessItems];
  if ((await scope.db.$count(items, owned(scope, items, beside, isNull(items.deletedAt)))) >= most) {
    throw new Failure(
      'LIMIT_REACHED',
      `There may be at most ${most} items ${noticeId ? 'on a notice' : 'with no paper'}.`,
    );
  }
}

export async function addItem(
  change: MemberChange,
  { id, noticeId, editedAt, sentAt, ...given }: NewItem & EditTimes,
): Promise<ItemRow> {
  const { db, familyId, seq } = change;
  const repeated = await itemById(change, id);
  if (repeated) return repeated;
  if (noticeId) undeleted(await noticeState(change, noticeId), 'notice');
  await requireRoom(change, noticeId ?? null);
  const fields = await withLiveReferences(change, id, given);
  const { stamps } = mergePatch({}, fields, change.stamp({ editedAt, sentAt }));
  const item = createdItem({ ...given, ...fields, id, noticeId }, familyId, change);
  await unmarkGone(change, id);
  return inserted(
    await db
      .insert(items)
      .values({ ...item, seq, stamps })
      .onConflictDoNothing()
      .returning(),
  );
}

/** Whatever a member touches is theirs, and no later reading replaces it. */
async function saveItem({ db, seq, at }: Change, item: ItemRow, fields: Partial<ItemRow>): Promise<ItemRow> {
  const saved = { ...item, ...fields, source: 'user' as const, updatedAt: at, seq };
  await db.update(items).set(saved).where(eq(items.id, item.id));
  return saved;
}

export async function editItem(
  change: MemberChange,
  id: string,
  { editedAt, sentAt, ...given }: ItemPatch & EditTimes,
): Promise<ItemRow> {
  const item = undeleted(found(await itemById(change, id), 'item'), 'item');
  if (item.noticeId) undeleted(await noticeState(change, item.noticeId), 'item’s notice');
  const patch = await withLiveReferences(change, id, given);
  const { won, stamps } = mergePatch(item.stamps, patch, change.stamp({ editedAt, sentAt }));
  if (!Object.keys(won).length) return item;
  const edited = patchedItem(item, won, change);
  return saveItem(change, item, { ...edited, ...withRecentTicks(edited.ticks, stamps) });
}

export async function deleteItem(change: Change, id: string): Promise<ItemRow> {
  const item = found(await itemById(change, id), 'item');
  return item.deletedAt ? item : saveItem(change, item, { deletedAt: change.at });
}

export async function restoreItem(change: Change, id: string): Promise<ItemRow> {
  const item = found(await itemById(change, id), 'item');
  if (!item.deletedAt) return item;
  await requireRoom(change, item.noticeId);
  return saveItem(change, item, { deletedAt: null });
}
