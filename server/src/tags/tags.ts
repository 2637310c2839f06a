import { tagKey } from '@otayori/core/family/tag-key';
import { LIMITS } from '@otayori/core/limits';
import { mergePatch } from '@otayori/core/merge';
import type { EditTimes, NewTag, TagPatch } from '@otayori/core/wire/edits';
import { eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { Failure, found, inserted, undeleted } from '../http/failure';
import { type TagRow, tags } from '../schema/families';
import { notices, noticeTags } from '../schema/notices';
import { type Change, type FamilyScope, type MemberChange, owned } from '../sync/family-scope';

export function liveTags(scope: FamilyScope, condition?: SQL): Promise<TagRow[]> {
  return scope.db
    .select()
    .from(tags)
    .where(owned(scope, tags, isNull(tags.deletedAt), condition));
}

/** The id of a tag that merged into another stands for that one. */
async function tagById(scope: FamilyScope, id: string): Promise<TagRow | undefined> {
  const [tag] = await scope.db
    .select()
    .from(tags)
    .where(owned(scope, tags, eq(tags.id, id)));
  return tag?.mergedInto ? ((await tagById(scope, tag.mergedInto)) ?? tag) : tag;
}

/** The switches by the ids of the tags that they stand for. One for a deleted or unknown tag falls away. */
export async function liveTagSwitches(
  scope: FamilyScope,
  switches: Record<string, boolean>,
): Promise<Record<string, boolean>> {
  const named = await scope.db
    .select()
    .from(tags)
    .where(owned(scope, tags, inArray(tags.id, Object.keys(switches))));
  const live = new Set((await liveTags(scope)).map(({ id }) => id));
  const resolved = named.map(({ id, mergedInto }): [string, boolean] => [mergedInto ?? id, switches[id] === true]);
  return Object.fromEntries(resolved.filter(([id]) => live.has(id)));
}

/** Two parents who each make "Piano" while offline get one tag. */
export async function createTag(
  change: MemberChange,
  { id, name, color, ...times }: NewTag & EditTimes,
): Promise<TagRow> {
  const { db, familyId, seq, at } = change;
  const repeated = await tagById(change, id);
  if (repeated) return repeated;
  const nameKey = tagKey(name);
  const live = await liveTags(change);
  const namesake = live.find((tag) => tag.nameKey === nameKey);
  if (!namesake && live.length >= LIMITS.tags)
    throw new Failure('LIMIT_REACHED', `A family may have at most ${LIMITS.tags} tags.`);
  const { stamps } = mergePatch({}, { name, color }, change.stamp(times));
  const row = {
    id,
    familyId,
    name,
    nameKey,
    color,
    seq,
    stamps,
    ...(namesake && { mergedInto: namesake.id, deletedAt: at }),
  };
  const created = inserted(await db.insert(tags).values(row).onConflictDoNothing().returning());
  return namesake ?? created;
}

async function saveTag({ db, seq }: Change, tag: TagRow, fields: Partial<TagRow>): Promise<TagRow> {
  await db
    .update(tags)
    .set({ ...fields, seq })
    .where(eq(tags.id, tag.id));
  return { ...tag, ...fields };
}

export async function editTag(
  change: MemberChange,
  id: string,
  { name, color, ...times }: TagPatch & EditTimes,
): Promise<TagRow> {
  const tag = undeleted(found(await tagById(change, id), 'tag'), 'tag');
  const { won, stamps } = mergePatch(tag.stamps, { name, color }, change.stamp(times));
  const nameKey = tagKey(won.name ?? tag.name);
  const [namesake] = await liveTags(change, eq(tags.nameKey, nameKey));
  if (namesake && namesake.id !== tag.id) throw new Failure('NAME_TAKEN', 'Another tag already has this name.');
  return saveTag(change, tag, { ...won, nameKey, stamps });
}

export async function deleteTag(change: Change, id: string): Promise<TagRow> {
  const { db, seq, at } = change;
  const tag = found(await tagById(change, id), 'tag');
  if (tag.deletedAt) return tag;
  const links = eq(noticeTags.tagId, tag.id);
  const tagged = db.select({ id: noticeTags.noticeId }).from(noticeTags).where(links);
  await db.update(notices).set({ seq }).where(inArray(notices.id, tagged));
  await db.delete(noticeTags).where(links);
  return saveTag(change, tag, { deletedAt: at });
}
