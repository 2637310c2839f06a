import { type ReactNode, useRef } from 'react';
import { type Text as NativeText, View } from 'react-native';
import { common } from '../../i18n/common';
import { Drawing } from '../../ui/Drawing';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { useArrival } from '../../ui/use-arrival';
import { t } from './strings';

/** The notebook's cover, with its name on a double-ruled label. */
export function Cover(): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const heading = useRef<NativeText>(null);
  useArrival(common('appName'), heading);
  return (
    <View style={styles.cover}>
      <Drawing name="notice" size={largeText ? 96 : 184} />
      <View style={styles.outerRule}>
        <View style={styles.innerRule}>
          <Text ref={heading} variant="display" level={1} maxScale={1.4} centred style={styles.name}>
            {common('appName')}
          </Text>
        </View>
      </View>
      <Text centred tone="pencil">
        {t('promise')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cover: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xl, paddingVertical: SPACE.xl },
  outerRule: { padding: 3, borderWidth: 2, borderColor: colours.accent, backgroundColor: colours.sheet },
  innerRule: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.m, borderWidth: 1, borderColor: colours.accent },
  name: { letterSpacing: 4, paddingLeft: 4 },
}));
