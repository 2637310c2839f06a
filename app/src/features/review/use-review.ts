import type { Household } from '@otayori/core/agenda/entries';
import { editedItems, editWithThings, removeWithThings } from '@otayori/core/agenda/item-edits';
import { findMoves, type Move } from '@otayori/core/agenda/moves';
import { arrangeItems, type ItemGroup } from '@otayori/core/agenda/review';
import type { ItemPatch } from '@otayori/core/wire/edits';
import type { ActionItem } from '@otayori/core/wire/rows';
import { type ReactFormExtendedApi, useForm, useStore } from '@tanstack/react-form';
import { useMemo } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useUser } from '../../data/react/session-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { useNeighbours } from '../item/use-neighbours';
import { type Draft, draftedNotice, EMPTY_DRAFT, isUnsaved, saveDraft } from './draft';

type None = undefined;
type Form = ReactFormExtendedApi<Draft, None, None, None, None, None, None, None, None, None, None, unknown>;

/** `asRead` is the item before any answer. It keeps a card in its place once the doubt is settled. */
export interface DoubtfulGroup extends ItemGroup {
  asRead: ActionItem;
}

/** A notice as it will be once it is saved, and the ways to change it. */
export interface Review {
  form: Form;
  draft: Draft;
  notice: NoticeRow;
  household: Household;
  items: ActionItem[];
  moves: Move[];
  doubtful: DoubtfulGroup[];
  listed: ItemGroup[];
  folded: ItemGroup[];
  unsaved: boolean;
  /** A blank item is added by its first edit. */
  edit(item: ActionItem, patch: ItemPatch): void;
  setRemoved(item: ActionItem, removed: boolean): void;
}

export function useReview(stored: NoticeRow, events: { onSaved(): void; onInvalid(): void }): Review {
  const { edits } = useEngine();
  const userId = useUser()?.id ?? '';
  const { items: around, notices, household } = useNeighbours(stored.id);
  const moves = useMemo(() => findMoves(stored, around, notices), [stored, around, notices]);
  const form: Form = useForm({
    defaultValues: EMPTY_DRAFT,
    canSubmitWhenInvalid: true,
    onSubmitInvalid: events.onInvalid,
    onSubmit({ value }) {
      saveDraft(edits, value, { notice: stored, items: around, moves, userId });
      events.onSaved();
    },
  });
  const draft = useStore(form.store, (state) => state.values);

  const notice = draftedNotice(stored, draft);
  const asRead = new Map(around.flatMap((item) => (item.noticeId === stored.id ? [[item.id, item] as const] : [])));
  // A deleted item keeps its line, with Undo; whatever went with it does not.
  const goneWithIt = Object.values(draft.removals).flatMap((removal) => removal.slice(1));
  const items = editedItems([...asRead.values(), ...draft.added], [...draft.patches, ...goneWithIt], userId);
  const doubted = (id: string | null): boolean => Boolean(asRead.get(id ?? '')?.doubt);
  const { shown, folded } = arrangeItems(
    items,
    notice,
    household.children,
    ({ id, parentId }) => doubted(id) && !doubted(parentId),
  );

  return {
    form,
    draft,
    notice,
    household: { ...household, notices: new Map([[notice.id, notice]]) },
    items,
    moves,
    doubtful: shown.flatMap((group) => {
      const read = asRead.get(group.item.id);
      return read?.doubt ? [{ ...group, asRead: read }] : [];
    }),
    listed: shown.filter(({ item }) => !doubted(item.id)),
    folded,
    unsaved: isUnsaved(stored, draft),
    edit(item, patch) {
      if (!Object.keys(patch).length) return;
      if (item.title === '') form.setFieldValue('added', (added) => [...added, item]);
      const all = editedItems([...asRead.values(), ...draft.added], draft.patches, userId);
      form.setFieldValue('patches', (patches) => [...patches, ...editWithThings(item, patch, all)]);
    },
    setRemoved(item, removed) {
      if (removed === item.id in draft.removals) return;
      const { [item.id]: _undone, ...others } = draft.removals;
      form.setFieldValue('removals', removed ? { ...others, [item.id]: removeWithThings(item, items) } : others);
    },
  };
}
