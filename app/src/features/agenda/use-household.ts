import type { Household } from '@otayori/core/agenda/entries';
import { useMemo } from 'react';
import { useChildren } from '../../data/react/row-hooks';

export function useHousehold(notices: Household['notices']): Household {
  const children = useChildren();
  return useMemo(() => ({ notices, children }), [notices, children]);
}
