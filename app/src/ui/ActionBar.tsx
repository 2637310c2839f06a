import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from './theme';

/** Buttons that share a line, or stack where their labels need the room. The main one goes last. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const isFragment = isValidElement<{ children: ReactNode }>(children) && children.type === Fragment;
  return (
    <View style={styles.bar}>
      {Children.map(isFragment ? children.props.children : children, (button) =>
        button ? <View style={styles.slot}>{button}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  slot: { flexGrow: 1, maxWidth: '100%' },
});
