import { removeWithThings, undoPatch } from '@otayori/core/agenda/item-edits';
import { type ItemEdit, postpone } from '@otayori/core/agenda/moves';
import type { CalendarDate } from '@otayori/core/dates';
import type { ActionItem } from '@otayori/core/wire/rows';
import type { Edits } from '../../data/outbox/edits';
import { useEngine } from '../../data/react/DataProvider';
import { common } from '../../i18n/common';
import { shortDate } from '../../i18n/wording';
import { useToast } from '../../ui/Toast';
import { t } from './strings';

export function writeEdits(edits: Edits, list: ItemEdit[]): void {
  for (const edit of list) {
    if ('remove' in edit) edits.deleteItem(edit.id);
    else edits.patchItem(edit.id, edit.patch);
  }
}

/** `removal` is the item's own edit and those of whatever goes with it. */
export function deletedText({ title }: ActionItem, removal: ItemEdit[]): string {
  return removal.length > 1 ? t('deletedWithThings', { title, count: removal.length - 1 }) : t('deleted', { title });
}

interface ItemEdits {
  /** Writes the edits at once, says so, and offers to take them back. */
  withUndo(list: ItemEdit[], message: string): void;
  remove(item: ActionItem): void;
  postpone(event: ActionItem, to: CalendarDate): void;
}

/** `items` are all those that an edit may touch. */
export function useItemEdits(items: ActionItem[]): ItemEdits {
  const { edits } = useEngine();
  const toast = useToast();
  const undo = (edit: ItemEdit): void => {
    const before = items.find(({ id }) => id === edit.id);
    if ('remove' in edit) edits.restoreItem(edit.id);
    else if (before) edits.patchItem(edit.id, undoPatch(before, edit.patch));
  };
  const withUndo = (list: ItemEdit[], message: string): void => {
    writeEdits(edits, list);
    toast({ message, action: { label: common('undo'), onPress: () => list.forEach(undo) } });
  };
  return {
    withUndo,
    remove(item) {
      const removal = removeWithThings(item, items);
      withUndo(removal, deletedText(item, removal));
    },
    postpone: (event, to) =>
      withUndo(postpone(event, items), t('postponed', { title: event.title, date: shortDate(to) })),
  };
}
