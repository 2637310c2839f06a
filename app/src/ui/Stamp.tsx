import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './ThemeProvider';
import { useEntrance } from './use-entrance';

interface StampProps {
  /** Whose stamp it is. Without a name it shows a tick. */
  name?: string;
  /** It was pressed just now, and lands with a small movement. */
  fresh?: boolean;
  small?: boolean;
}

/** A 認印: the initial in a red ring, a little askew. */
export function Stamp({ name, fresh = false, small }: StampProps): ReactNode {
  const styles = useStyles();
  const scale = useEntrance(fresh).interpolate({ inputRange: [0, 1], outputRange: [1.4, 1] });
  const [initial] = name ?? '';
  return (
    <Animated.View
      aria-hidden
      style={[styles.ring, small && styles.small, { transform: [{ rotate: '-10deg' }, { scale }] }]}
    >
      {initial ? (
        <Text variant={small ? 'tiny' : 'heading'} tone="red" maxScale={1}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon glyph={Check} tone="red" size={small ? 12 : 18} />
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => ({
  ring: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    borderWidth: 2,
    borderColor: colours.red,
  },
  small: { width: 24, height: 24, borderWidth: 1.5 },
}));
