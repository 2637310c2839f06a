import * as Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Box } from './elements';
import { Icon } from './Icon';
import { Landing } from './Landing';
import { Text } from './Text';
import { themedStyles } from './ThemeProvider';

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
  const [initial] = name ?? '';
  return (
    <Landing fresh={fresh}>
      <Box aria-hidden style={[styles.ring, small && styles.small]}>
        {initial ? (
          <Text variant={small ? 'tiny' : 'heading'} tone="red" maxScale={1}>
            {initial.toUpperCase()}
          </Text>
        ) : (
          <Icon glyph={Check} tone="red" size={small ? 12 : 18} />
        )}
      </Box>
    </Landing>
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
    transform: [{ rotate: '-10deg' }],
  },
  small: { width: 24, height: 24, borderWidth: 1.5 },
}));
