import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '../../ui/elements';

interface LayeredProps {
  current: boolean;
  /** The screen over it lets it be seen. */
  showsThrough?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Layers({ children }: { children: ReactNode }): ReactNode {
  return <Box style={styles.layers}>{children}</Box>;
}

/** One of a navigator's screens. Another keeps its state, out of reach of the keyboard and screen readers. */
export function Layered({ current, showsThrough, style, children }: LayeredProps): ReactNode {
  return (
    <Box aria-hidden={!current} style={[styles.layer, style, !current && !showsThrough && styles.hidden]}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'relative', flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 0 },
  hidden: { display: 'none' },
});
