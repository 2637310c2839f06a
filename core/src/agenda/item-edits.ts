import { patchedItem, withAllDay } from '../apply';
import { addDays, type CalendarDate, daysBetween } from '../dates';
import type { ItemPatch } from '../wire/edits';
import type { ActionItem } from '../wire/rows';
import { type ItemEdit, thingsOf } from './moves';

/** Something that lasts several days keeps its length. */
export function datePatch(item: Pick<ActionItem, 'date' | 'endDate'>, date: CalendarDate | null): ItemPatch {
  if (!item.endDate) return { date };
  return { date, endDate: date && item.date && addDays(item.endDate, daysBetween(item.date, date)) };
}

/** An edit of one item, and what follows from it: the things for an event stay on its day and with its children. */
export function editWithThings(item: ActionItem, patch: ItemPatch, items: ActionItem[]): ItemEdit[] {
  const shared: ItemPatch = {
    ...(patch.date !== undefined && { date: patch.date }),
    ...(patch.childIds !== undefined && { childIds: patch.childIds }),
    ...(patch.kept !== undefined && { kept: patch.kept }),
  };
  const things = Object.keys(shared).length ? thingsOf(item, items) : [];
  return [{ id: item.id, patch }, ...things.map(({ id }) => ({ id, patch: shared }))];
}

/** An event takes its things and its rain dates along. A deadline is never removed unasked. */
export function removeWithThings(item: ActionItem, items: ActionItem[]): ItemEdit[] {
  const rainDates = items.filter(
    ({ parentId, kind, role, deletedAt }) =>
      !deletedAt && parentId === item.id && kind === 'event' && role === 'rainDate',
  );
  return [item, ...rainDates]
    .flatMap((event) => [event, ...thingsOf(event, items)])
    .map(({ id }) => ({ id, remove: true }));
}

/** One edit for each item, with the same effect as all of them in order. */
export function joinEdits(edits: ItemEdit[]): ItemEdit[] {
  const joined = new Map<string, ItemEdit>();
  for (const edit of edits) {
    const earlier = joined.get(edit.id) ?? { id: edit.id, patch: {} };
    if ('remove' in earlier) continue;
    joined.set(edit.id, 'remove' in edit ? edit : { ...edit, patch: { ...earlier.patch, ...withAllDay(edit.patch) } });
  }
  return [...joined.values()];
}

/** The items as they will be once the edits are saved. */
export function editedItems(items: ActionItem[], edits: ItemEdit[], userId: string): ActionItem[] {
  const byId = new Map(joinEdits(edits).map((edit) => [edit.id, edit]));
  return items.flatMap((item) => {
    const edit = byId.get(item.id);
    if (!edit) return [item];
    return 'remove' in edit ? [] : [patchedItem(item, edit.patch, { userId, at: item.updatedAt })];
  });
}

/** The patch that puts back what `patch` changed of `item`. A settled doubt or offer stays settled. */
export function undoPatch(
  item: ActionItem,
  { ticks, doubt: _doubt, movedFrom: _movedFrom, ...fields }: ItemPatch,
): ItemPatch {
  return {
    ...Object.fromEntries(Object.keys(fields).map((field) => [field, item[field as keyof typeof fields]])),
    ...(ticks && { ticks: Object.fromEntries(Object.keys(ticks).map((key) => [key, key in item.ticks])) }),
  };
}
