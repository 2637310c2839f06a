import type { Child } from '@otayori/core/wire/rows';
import { type ReactNode, useCallback, useState } from 'react';
import { useChildren } from '../../data/react/row-hooks';
import { Chip, ChipGroup } from '../../ui/Chip';
import { t } from './strings';

interface ChildFilter {
  chips: ReactNode;
  /** What is for no child in particular passes every filter, since it may be for this one. */
  passes: (row: { child: Child | null }) => boolean;
}

export function useChildFilter(): ChildFilter {
  const children = useChildren();
  const [wanted, choose] = useState<string | null>(null);
  const chosen = children.length > 1 && children.some(({ id }) => id === wanted) ? wanted : null;
  return {
    passes: useCallback(({ child }) => !chosen || !child || child.id === chosen, [chosen]),
    chips: children.length > 1 && (
      <ChipGroup radio scroll label={t('childFilter')}>
        <Chip radio label={t('everyone')} selected={!chosen} onPress={() => choose(null)} />
        {children.map(({ id, name, color }) => (
          <Chip key={id} radio label={name} colour={color} selected={id === chosen} onPress={() => choose(id)} />
        ))}
      </ChipGroup>
    ),
  };
}
