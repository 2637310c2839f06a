import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { themedStyles } from './ThemeProvider';
import { CORNER, SPACE } from './theme';

/** A code to be read aloud or copied by hand, in groups of four on a cut-out slip. */
export function Code({ code, testID }: { code: string; testID: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.slip}>
      <Text testID={testID} variant="title" centred selectable style={styles.code}>
        {code.match(/[0-9A-Z]{1,4}/gi)?.join(' ')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  slip: {
    padding: SPACE.m,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.edge,
    borderRadius: CORNER.slip,
    backgroundColor: colours.sheet,
  },
  code: { letterSpacing: 3 },
}));
