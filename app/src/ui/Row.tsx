import * as ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Box } from './elements';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { SPACE } from './theme';

interface RowProps {
  label: string;
  detail?: string;
  icon?: Glyph;
  /** In place of the icon. */
  leading?: ReactNode;
  /** A control of its own, beside the part that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** It leads to another screen. */
  chevron?: boolean;
  danger?: boolean;
}

/** One ruled line of a menu or a list. */
export function Row({ label, detail, icon, leading, trailing, onPress, chevron, danger }: RowProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const content = (
    <>
      {leading}
      {icon && !largeText && <Icon glyph={icon} tone={danger ? 'red' : onPress ? 'accent' : 'pencil'} />}
      <Box style={styles.words}>
        <Text tone={danger ? 'red' : 'ink'}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="pencil">
            {detail}
          </Text>
        ) : null}
      </Box>
      {chevron && <Icon glyph={ChevronRight} tone="pencil" size={18} />}
    </>
  );
  const main = [styles.main, largeText && styles.wholeLine];
  return (
    <Box style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={main}>
          {content}
        </Touchable>
      ) : (
        <Box style={main}>{content}</Box>
      )}
      {trailing}
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  main: {
    flexGrow: 1,
    flexBasis: 140,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
  },
  wholeLine: { flexBasis: '100%' },
  words: { flex: 1 },
}));
