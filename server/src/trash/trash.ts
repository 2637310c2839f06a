import { eq } from 'drizzle-orm';
import { chargeRegistration, refundRegistration } from '../ads/allowance';
import { Failure } from '../http/failure';
import { findNotice, noticeState, saveNotice, type WholeNotice } from '../notices/notice-rows';
import { goneRows } from '../schema/families';
import { notices } from '../schema/notices';
import { type Change, type MemberChange, owned } from '../sync/family-scope';
import { removeNotices } from './remove-notices';

/** It failed, or waits for a page in place of a bad one. None of this is true of a notice that was ever read. */
const cameToNothing = ({ status, shared, files }: WholeNotice): boolean =>
  status === 'failed' || (status === 'uploading' && (shared || files.some(({ state }) => state === 'refused')));

/** A notice that could not be read and lies in the trash costs nothing, whichever of the two happened first. */
export async function refundIfGivenUp(change: Change, notice: WholeNotice): Promise<WholeNotice> {
  if (!notice.deletedAt || !notice.charge || !cameToNothing(notice)) return notice;
  await refundRegistration(change, notice);
  return saveNotice(change, notice.id, { charge: { refunded: true } });
}

export async function trashNotice(change: Change, id: string): Promise<WholeNotice> {
  const notice = await findNotice(change, id);
  return notice.deletedAt ? notice : refundIfGivenUp(change, await saveNotice(change, id, { deletedAt: change.at }));
}

/** A refunded notice could still be given new pages, so whoever brings it back registers it anew, as their own. */
export async function restoreNotice(change: MemberChange, id: string): Promise<WholeNotice> {
  const notice = await findNotice(change, id);
  if (!notice.deletedAt) return notice;
  const anew = notice.charge &&
    'refunded' in notice.charge && { charge: await chargeRegistration(change), createdBy: change.userId };
  return saveNotice(change, id, { ...anew, deletedAt: null });
}

/** Only from the trash, so it never takes a notice that another member has just restored. */
export async function eraseNotice(change: Change, id: string): Promise<void> {
  const repeated = await change.db.$count(goneRows, owned(change, goneRows, eq(goneRows.id, id)));
  if (repeated) return;
  if (!(await noticeState(change, id)).deletedAt) {
    throw new Failure('WRONG_STATE', 'Only a notice in the trash can be deleted for ever.');
  }
  await removeNotices(change, eq(notices.id, id));
}
