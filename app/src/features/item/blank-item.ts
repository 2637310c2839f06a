import { createdItem } from '@otayori/core/apply';
import type { NewItem } from '@otayori/core/wire/edits';
import type { ActionItem } from '@otayori/core/wire/rows';
import { newId } from '../../data/ids';

export type ItemStart = Omit<NewItem, 'id' | 'title'>;

/** What the editor shows of an item that is not stored yet, and so has no family, author or time. */
export function blankItem(start: ItemStart): ActionItem {
  return createdItem({ ...start, id: newId(), title: '' }, '', { userId: '', at: '' });
}
