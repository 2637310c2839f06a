import type { Entry } from '@otayori/core/agenda/entries';
import { router } from 'expo-router';
import { pushNotice } from '../shell/SideBySide';

export function editEntry({ item, date }: Entry): void {
  router.push({ pathname: '/item/[id]', params: { id: item.id, ...(date && { date }) } });
}

/** An entry leads to its notice, to Review while that is unchecked, and to the item where there is no paper. */
export function openEntry(entry: Entry, openNotice = pushNotice): void {
  const { item, notice } = entry;
  if (!notice) editEntry(entry);
  else if (notice.status === 'ready') router.push(`/notice/${notice.id}/review`);
  else openNotice({ id: notice.id, item: item.id });
}
