import { editedItems, joinEdits } from '@otayori/core/agenda/item-edits';
import { acceptMove, type ItemEdit, type Move } from '@otayori/core/agenda/moves';
import { patchedNotice } from '@otayori/core/apply';
import { NoticePatch } from '@otayori/core/wire/edits';
import type { ActionItem } from '@otayori/core/wire/rows';
import type { Edits } from '../../data/outbox/edits';
import type { NoticeRow } from '../../data/replica/rows';
import { changedFields } from '../../ui/changed-fields';
import { writeEdits } from '../item/use-item-edits';

/**
 * Only what the parent touched in Review. The screen lays it over the live rows and Save writes nothing else, so
 * whatever another member changes meanwhile shows at once and survives.
 */
export interface Draft extends Omit<NoticePatch, 'duplicateOf'> {
  /** The parent says that it is no duplicate. */
  distinct: boolean;
  /** Blank until their patches are laid over them. */
  added: ActionItem[];
  patches: ItemEdit[];
  /** By the item that the parent deleted: its removal, and those of what goes with it. */
  removals: Record<string, ItemEdit[]>;
  /** By this notice's item: whether the earlier one moves to its day. */
  moves: Record<string, boolean>;
}

export const EMPTY_DRAFT: Draft = { distinct: false, added: [], patches: [], removals: {}, moves: {} };

function noticePatchOf(
  notice: NoticeRow,
  { added: _a, patches: _p, removals: _r, moves: _m, ...fields }: Draft,
): NoticePatch {
  const { tags = {}, children = {}, distinct, ...header } = fields;
  const switched = (ids: string[], switches: Record<string, boolean>): Record<string, boolean> | undefined => {
    const changed = Object.entries(switches).filter(([id, on]) => on !== ids.includes(id));
    return changed.length ? Object.fromEntries(changed) : undefined;
  };
  const sets = { tags: switched(notice.tagIds, tags), children: switched(notice.childIds, children) };
  return changedFields(notice, { ...header, ...sets, ...(distinct && { duplicateOf: null }) });
}

export const draftedNotice = (notice: NoticeRow, draft: Draft): NoticeRow =>
  patchedNotice(notice, noticePatchOf(notice, draft));

export function isUnsaved(notice: NoticeRow, draft: Draft): boolean {
  const changes = [noticePatchOf(notice, draft), draft.patches, draft.removals, draft.moves];
  return changes.some((change) => Object.keys(change).length > 0);
}

/** Declining settles the offer; accepting takes the days as the parent left them. */
export function answerMove(move: Move, accepted: boolean, items: ActionItem[]): ItemEdit[] {
  const [earlier, later] = [move.earlier, move.later].map((side) => items.find(({ id }) => id === side.id));
  if (!earlier || !later) return [];
  return accepted ? acceptMove({ ...move, earlier, later }, items) : [{ id: later.id, patch: { movedFrom: null } }];
}

interface Reviewed {
  notice: NoticeRow;
  /** The notice's own, and all that a move may touch. */
  items: ActionItem[];
  moves: Move[];
  userId: string;
}

export function saveDraft(edits: Edits, draft: Draft, { notice, items, moves, userId }: Reviewed): void {
  const own = [...draft.patches, ...Object.values(draft.removals).flat()];
  const edited = editedItems(items, own, userId);
  const answers = moves.flatMap((move) => {
    const accepted = draft.moves[move.later.id];
    return accepted === undefined ? [] : answerMove(move, accepted, edited);
  });
  const joined = joinEdits([...own, ...answers]);

  edits.patchNotice(notice.id, NoticePatch.parse(noticePatchOf(notice, draft)));
  // An edit of an item that another member deleted meanwhile is sent too: the refusal tells the parent.
  writeEdits(
    edits,
    joined.filter(({ id }) => !draft.added.some((item) => item.id === id)),
  );
  for (const { id, kind, title, date, parentId } of draft.added) {
    const edit = joined.find((candidate) => candidate.id === id);
    if (edit && 'patch' in edit) edits.addItem({ noticeId: notice.id, kind, title, date, parentId, ...edit.patch });
  }
  if (notice.status !== 'confirmed') edits.confirmNotice(notice.id);
}
