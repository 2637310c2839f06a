import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '../../ui/Icon';
import { themedStyles } from '../../ui/ThemeProvider';
import { CORNER, TARGET } from '../../ui/theme';

/** A picture that is not a clean page yet. The icon shows where there is none, or the device cannot draw it. */
export function Snapshot({
  uri,
  icon,
  width = TARGET,
}: {
  uri: string | null;
  icon: Glyph;
  width?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.print, { width, height: (width * 4) / 3 }]}>
      <Icon glyph={icon} tone="pencil" size={Math.max(20, width / 4)} />
      {uri && <Image source={{ uri }} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  print: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: CORNER.slip,
    backgroundColor: colours.cover,
  },
}));
