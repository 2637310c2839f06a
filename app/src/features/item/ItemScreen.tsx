import { Day } from '@otayori/core/wire/values';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '../../ui/go-back';
import { ItemSheet } from './ItemSheet';
import { NewItemSheet } from './NewItemSheet';

/** An item's sheet over the screen that led to it. */
export function ItemScreen(): ReactNode {
  const { id, date, weekly } = useLocalSearchParams<{ id: string; date?: string; weekly?: string }>();
  const day = Day.safeParse(date).data;
  if (!useIsFocused()) return null;
  if (id === 'new') return <NewItemSheet date={day} weekly={weekly === '1'} onClose={goBack} />;
  return <ItemSheet itemId={id} date={day} onClose={goBack} />;
}
