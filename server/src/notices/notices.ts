import { patchedNotice } from '@otayori/core/apply';
import { mergePatch } from '@otayori/core/merge';
import type { EditTimes, NoticePatch } from '@otayori/core/wire/edits';
import { eq } from 'drizzle-orm';
import { liveChildIds } from '../children/children';
import { Failure, undeleted } from '../http/failure';
import { alertFamily } from '../push/family-alerts';
import { queueReading } from '../reading/queue-reading';
import { noticeTags } from '../schema/notices';
import type { Change, FamilyScope, MemberChange } from '../sync/family-scope';
import { liveTagSwitches } from '../tags/tags';
import { findNotice, saveNotice, type WholeNotice } from './notice-rows';

export async function liveNotice(scope: FamilyScope, id: string): Promise<WholeNotice> {
  return undeleted(await findNotice(scope, id), 'notice');
}

export async function setTags({ db }: Change, noticeId: string, tagIds: string[]): Promise<void> {
  await db.delete(noticeTags).where(eq(noticeTags.noticeId, noticeId));
  if (tagIds.length) await db.insert(noticeTags).values(tagIds.map((tagId) => ({ noticeId, tagId })));
}

export async function editNotice(
  change: MemberChange,
  id: string,
  { editedAt, sentAt, ...patch }: NoticePatch & EditTimes,
): Promise<WholeNotice> {
  const notice = await liveNotice(change, id);
  if (patch.tags) patch.tags = await liveTagSwitches(change, patch.tags);
  if (patch.children) {
    const known = await liveChildIds(change);
    patch.children = Object.fromEntries(Object.entries(patch.children).filter(([childId]) => known.has(childId)));
  }
  const { won, stamps } = mergePatch(notice.stamps, patch, change.stamp({ editedAt, sentAt }));
  if (!Object.keys(won).length) return notice;
  const { title, issuer, noticeDate, pinned, duplicateOf, childIds, tagIds } = patchedNotice(notice, won);
  if (won.tags) await setTags(change, id, tagIds);
  return saveNotice(change, id, { title, issuer, noticeDate, pinned, duplicateOf, childIds, stamps });
}

const seenAlsoBy = ({ seenBy }: WholeNotice, userId: string): string[] => [...new Set([...seenBy, userId])];

function requireRead({ status }: WholeNotice): void {
  if (status !== 'ready' && status !== 'confirmed')
    throw new Failure('WRONG_STATE', 'This notice has not been read yet.');
}

/** Only the first confirmation tells the family. */
export async function confirmNotice(change: MemberChange, id: string): Promise<WholeNotice> {
  const notice = await liveNotice(change, id);
  requireRead(notice);
  if (notice.status === 'confirmed') return notice;
  const confirmed = await saveNotice(change, id, { status: 'confirmed', seenBy: seenAlsoBy(notice, change.userId) });
  await alertFamily(change, confirmed);
  return confirmed;
}

export async function markSeen(change: MemberChange, id: string): Promise<WholeNotice> {
  const notice = await findNotice(change, id);
  return notice.seenBy.includes(change.userId)
    ? notice
    : saveNotice(change, id, { seenBy: seenAlsoBy(notice, change.userId) });
}

/** The notice keeps its status and items meanwhile, and afterwards if the reading fails. */
export async function readAgain(change: Change, id: string): Promise<WholeNotice> {
  const notice = await liveNotice(change, id);
  requireRead(notice);
  if (notice.rereading) return notice;
  const rereading = await saveNotice(change, id, { rereading: true, round: notice.round + 1, errorCode: null });
  await queueReading(change.services, change.db, id);
  return rereading;
}
