import type { ActionItem } from '@otayori/core/wire/rows';
import * as Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useMembers } from '../../data/react/row-hooks';
import { useUser } from '../../data/react/session-hooks';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { t } from './strings';

/** "I'll do it", then the other members. Pressing the chosen one again leaves the item to anyone. */
export function Assignee({ item }: { item: ActionItem }): ReactNode {
  const { edits } = useEngine();
  const myId = useUser()?.id;
  const others = useMembers().filter(({ id }) => id !== myId);
  const choice = (id: string): { selected: boolean; onPress: () => void } => ({
    selected: item.assigneeId === id,
    onPress: () => edits.patchItem(item.id, { assigneeId: item.assigneeId === id ? null : id }),
  });
  return (
    <Field label={t('whoDoesIt')}>
      <ChipGroup label={t('whoDoesIt')}>
        {myId && <Chip icon={Hand} label={t('illDoIt')} {...choice(myId)} />}
        {others.map(({ id, displayName }) => (
          <Chip key={id} label={displayName || t('unnamed')} {...choice(id)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
