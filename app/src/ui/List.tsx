import { type ReactNode, type Ref, useState } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { frame } from './Screen';
import { SPACE } from './theme';

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  /** Pull to refresh. */
  onRefresh?: () => Promise<void>;
  ref?: Ref<FlatList<Item>>;
}

/** Draws only the rows near the screen. It recycles none, so the keyboard and screen readers meet them in order. */
export function List<Item>({ onRefresh, ...rest }: ListProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      contentContainerStyle={[frame.margins, { flexGrow: 1, paddingBottom: bottom + SPACE.xl }]}
      {...(onRefresh && { refreshing, onRefresh: refresh })}
      {...rest}
    />
  );
}
