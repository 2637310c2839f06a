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

/** One of a navigator's screens. Another keeps its state, out of reach of the keyboard and screen readers. */
export function Layered({ current, showsThrough, style, children }: LayeredProps): ReactNode {
  return (
    <Box aria-hidden={!current} style={[StyleSheet.absoluteFill, style, !current && !showsThrough && styles.hidden]}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
