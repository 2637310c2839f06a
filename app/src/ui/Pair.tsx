import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './ThemeProvider';
import { SPACE } from './theme';

/** Two fields that share a line, unless the text is large. */
export function Pair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { largeText } = useTheme();
  const half = !largeText && styles.half;
  return (
    <View style={[styles.pair, !largeText && styles.across]}>
      <View style={half}>{first}</View>
      <View style={half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({ pair: { gap: SPACE.m }, across: { flexDirection: 'row' }, half: { flex: 1 } });
