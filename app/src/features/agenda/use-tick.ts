import { type Entry, tickPatch } from '@otayori/core/agenda/entries';
import { useEngine } from '../../data/react/DataProvider';
import { useMembers } from '../../data/react/row-hooks';
import { t } from './strings';

export function useMemberName(id: string | null): string | undefined {
  return useMembers().find((member) => member.id === id)?.displayName || undefined;
}

interface Tick {
  label: string;
  checked: boolean;
  stampedBy: string | undefined;
  onChange: (done: boolean) => void;
}

/** The props of an entry's checkbox. Its label names the child where a sibling has the same entry. */
export function useTick(entry: Entry): Tick {
  const { edits } = useEngine();
  const { item, child, siblings } = entry;
  return {
    label: child && siblings.length > 1 ? t('forChild', { title: item.title, name: child.name }) : item.title,
    checked: entry.done,
    stampedBy: useMemberName(entry.doneBy),
    onChange: (done) => edits.patchItem(item.id, tickPatch(entry, done)),
  };
}
