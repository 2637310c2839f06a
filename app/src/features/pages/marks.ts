import type { ActionItem } from '@otayori/core/wire/rows';
import type { PageMark } from './PageImage';

export function marksOfItems(items: ActionItem[], chosenId?: string): PageMark[] {
  return items.flatMap(({ id, place }) => (place ? [{ ...place, kind: id === chosenId ? 'chosen' : 'item' }] : []));
}
