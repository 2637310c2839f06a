import type { ActionItem, Child } from '../wire/rows';
import { type AgendaNotice, childrenOf, isFolded } from './entries';
import { thingsOf } from './moves';

/** An item of one notice, whom it is for, and the things to bring to it. */
export interface ItemGroup {
  item: ActionItem;
  children: Child[];
  things: ActionItem[];
}

export interface NoticeItems {
  shown: ItemGroup[];
  /** Routine entries and rows for other grades. */
  folded: ItemGroup[];
}

/** By day, undated ones last; within a day as on the paper. */
const byDay = (a: ActionItem, b: ActionItem): number =>
  Number((a.date ?? '~') > (b.date ?? '~')) - Number((a.date ?? '~') < (b.date ?? '~')) || a.position - b.position;

/** A notice's items as Review and Notice Detail list them. Those that `standsAlone` names are never nested. */
export function arrangeItems(
  items: ActionItem[],
  notice: Pick<AgendaNotice, 'childIds' | 'capturedOn'>,
  children: Child[],
  standsAlone: (item: ActionItem) => boolean = () => false,
): NoticeItems {
  const nest = (list: ActionItem[]): ItemGroup[] => {
    const nestable = list.filter((item) => item.kind === 'bring' && !standsAlone(item));
    const groups = list.map((item) => ({
      item,
      children: childrenOf(item, notice, children),
      things: item.kind === 'event' ? thingsOf(item, nestable) : [],
    }));
    const nested = new Set(groups.flatMap(({ things }) => things));
    return groups.filter(({ item }) => !nested.has(item));
  };
  const sorted = items.filter(({ deletedAt }) => !deletedAt).sort(byDay);
  const folded = new Set(sorted.filter((item) => isFolded(item, notice, children)));
  return { shown: nest(sorted.filter((item) => !folded.has(item))), folded: nest([...folded]) };
}
