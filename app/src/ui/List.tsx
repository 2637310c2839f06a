import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ListProps, REVEAL_OFFSET, SCREENFUL } from './list-props';
import { frame } from './Screen';
import { SPACE } from './theme';

const AFTER_LAYOUT_MS = 50;

/** Draws only the rows near the screen. It recycles none, so screen readers meet them in order. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const { items, keyOf, draw, screenful = SCREENFUL, reveal, header, empty, footer, onRefresh } = props;
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  const list = useRef<FlatList<Item>>(null);
  const wanted = useRef(reveal);
  wanted.current = reveal;
  const scrollSoon = (): void =>
    void setTimeout(() => {
      const index = wanted.current?.index;
      if (index !== undefined) list.current?.scrollToIndex({ index, animated: false, viewOffset: REVEAL_OFFSET });
    }, AFTER_LAYOUT_MS);
  const revealed = useRef<string>(undefined);
  useEffect(() => {
    if (reveal && reveal.reason !== revealed.current) scrollSoon();
    revealed.current = reveal?.reason;
  });
  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <>{draw(item)}</>}
      // Rows differ in height, so one can be scrolled to only after all before it were drawn and measured.
      initialNumToRender={screenful + (reveal?.index ?? 0)}
      onScrollToIndexFailed={scrollSoon}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      ListFooterComponentStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      contentContainerStyle={[frame.margins, { flexGrow: 1, paddingBottom: bottom + SPACE.xl }]}
      {...(onRefresh && { refreshing, onRefresh: refresh })}
    />
  );
}
