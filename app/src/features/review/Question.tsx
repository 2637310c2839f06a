import * as Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { CORNER, SPACE } from '../../ui/theme';

interface QuestionProps {
  icon: Glyph;
  question: string;
  /** The slip pales, and keeps its size, so that nothing moves under the thumb. */
  answered?: boolean;
  children: ReactNode;
  testID: string;
}

/** An amber slip that asks the parent one thing. */
export function Question({ icon, question, answered, children, testID }: QuestionProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const tone = answered ? 'pencil' : 'amber';
  return (
    <Stack gap="xs" testID={testID} style={[styles.slip, answered && styles.answered]}>
      <View style={styles.question}>
        {!largeText && <Icon glyph={answered ? Check : icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone}>
          {question}
        </Text>
      </View>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  slip: { padding: SPACE.m, paddingBottom: 6, borderRadius: CORNER.slip, backgroundColor: colours.amberWash },
  answered: { backgroundColor: colours.cover },
  question: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
