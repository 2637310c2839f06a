import { findDuplicate } from '@otayori/core/family/duplicates';
import { suggestChildrenAndTags } from '@otayori/core/family/suggest';
import type { Reading } from '@otayori/core/wire/reading';
import { desc, eq, inArray, isNotNull, isNull, ne, type SQL } from 'drizzle-orm';
import { liveChildren } from '../children/children';
import { noticeFiles, notices } from '../schema/notices';
import { type FamilyScope, owned } from '../sync/family-scope';
import { liveTags } from '../tags/tags';
import { filesOf, TAG_IDS, type WholeNotice } from './notice-rows';

/** Both parents add the same sheet within days, and a school's habits show within a year's notices. */
const RECENT_TEXTS = 60;
const RECENT_CHOICES = 300;

/** Only notices that are already read, so that two copies never name each other. */
const readBefore = (scope: FamilyScope, id: string, ...conditions: SQL[]): SQL =>
  owned(scope, notices, ne(notices.id, id), isNull(notices.deletedAt), isNotNull(notices.engine), ...conditions);

async function sameFiles(scope: FamilyScope, id: string): Promise<string | undefined> {
  const hashes = new Set((await filesOf(scope, id)).flatMap(({ sha256 }) => sha256 ?? []));
  const shared = await scope.db
    .select({ id: notices.id, sha256: noticeFiles.sha256 })
    .from(noticeFiles)
    .innerJoin(notices, readBefore(scope, id, eq(notices.id, noticeFiles.noticeId)))
    .where(owned(scope, noticeFiles, inArray(noticeFiles.sha256, [...hashes])))
    .orderBy(notices.createdAt)
    .limit(RECENT_TEXTS);
  const holdsAll = (other: string): boolean =>
    new Set(shared.filter((file) => file.id === other).map(({ sha256 }) => sha256)).size === hashes.size;
  return shared.find((file) => holdsAll(file.id))?.id;
}

async function sameText(scope: FamilyScope, id: string, reading: Reading): Promise<string | undefined> {
  const recent = await scope.db
    .select({ id: notices.id, noticeDate: notices.noticeDate, fullText: notices.fullText })
    .from(notices)
    .where(readBefore(scope, id))
    .orderBy(desc(notices.createdAt))
    .limit(RECENT_TEXTS);
  return findDuplicate(reading, recent.reverse())?.id;
}

/** What the server proposes once, at a notice's first reading. Whatever a member has already chosen stands. */
export async function proposalsFor(
  scope: FamilyScope,
  notice: WholeNotice,
  reading: Reading,
): Promise<Pick<WholeNotice, 'childIds' | 'tagIds' | 'duplicateOf'>> {
  const { id, stamps } = notice;
  const earlier = await scope.db
    .select({ title: notices.title, issuer: notices.issuer, childIds: notices.childIds, tagIds: TAG_IDS })
    .from(notices)
    .where(readBefore(scope, id, eq(notices.status, 'confirmed')))
    .orderBy(desc(notices.createdAt))
    .limit(RECENT_CHOICES);
  const family = { children: await liveChildren(scope), tags: await liveTags(scope), earlier };
  const { childIds, tagIds } = suggestChildrenAndTags(reading, family, reading.noticeDate ?? notice.capturedOn);
  return {
    childIds: notice.childIds.length ? notice.childIds : childIds.filter((childId) => !stamps[`children.${childId}`]),
    tagIds: [...notice.tagIds, ...tagIds.filter((tagId) => !stamps[`tags.${tagId}`])],
    duplicateOf: stamps.duplicateOf
      ? null
      : ((await sameFiles(scope, id)) ?? (await sameText(scope, id, reading)) ?? null),
  };
}
