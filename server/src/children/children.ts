import { LIMITS } from '@otayori/core/limits';
import { mergePatch } from '@otayori/core/merge';
import type { ChildPatch, EditTimes, NewChild } from '@otayori/core/wire/edits';
import { arrayContains, eq, isNull, sql } from 'drizzle-orm';
import { Failure, found, inserted, undeleted } from '../http/failure';
import { calendarFeeds } from '../schema/accounts';
import { type ChildRow, children } from '../schema/families';
import { items, notices } from '../schema/notices';
import { type Change, type FamilyScope, type MemberChange, owned } from '../sync/family-scope';

export function liveChildren(scope: FamilyScope): Promise<ChildRow[]> {
  return scope.db
    .select()
    .from(children)
    .where(owned(scope, children, isNull(children.deletedAt)))
    .orderBy(children.createdAt, children.id);
}

export async function liveChildIds(scope: FamilyScope): Promise<Set<string>> {
  return new Set((await liveChildren(scope)).map(({ id }) => id));
}

async function childById(scope: FamilyScope, id: string): Promise<ChildRow | undefined> {
  const [child] = await scope.db
    .select()
    .from(children)
    .where(owned(scope, children, eq(children.id, id)));
  return child;
}

export async function addChild(
  change: MemberChange,
  { id, editedAt, sentAt, ...fields }: NewChild & EditTimes,
): Promise<ChildRow> {
  const { db, familyId, seq, at } = change;
  const repeated = await childById(change, id);
  if (repeated) return repeated;
  if ((await liveChildren(change)).length >= LIMITS.children) {
    throw new Failure('LIMIT_REACHED', `A family may have at most ${LIMITS.children} children.`);
  }
  const { stamps } = mergePatch({}, fields, change.stamp({ editedAt, sentAt }));
  const row = { id, familyId, ...fields, createdAt: at, seq, stamps };
  return inserted(await db.insert(children).values(row).onConflictDoNothing().returning());
}

async function saveChild({ db, seq }: Change, child: ChildRow, fields: Partial<ChildRow>): Promise<ChildRow> {
  await db
    .update(children)
    .set({ ...fields, seq })
    .where(eq(children.id, child.id));
  return { ...child, ...fields };
}

export async function editChild(
  change: MemberChange,
  id: string,
  { editedAt, sentAt, ...patch }: ChildPatch & EditTimes,
): Promise<ChildRow> {
  const child = undeleted(found(await childById(change, id), 'child'), 'child');
  const { won, stamps } = mergePatch(child.stamps, patch, change.stamp({ editedAt, sentAt }));
  return saveChild(change, child, { ...won, stamps });
}

/** Their notices and items stay, as the whole family's. */
export async function removeChild(change: Change, id: string): Promise<ChildRow> {
  const { db, seq, at } = change;
  const child = found(await childById(change, id), 'child');
  if (child.deletedAt) return child;
  for (const table of [notices, items]) {
    await db
      .update(table)
      .set({ childIds: sql`array_remove(${table.childIds}, ${id})`, seq })
      .where(owned(change, table, arrayContains(table.childIds, [id])));
  }
  await db.delete(calendarFeeds).where(eq(calendarFeeds.childId, id));
  return saveChild(change, child, { deletedAt: at });
}
