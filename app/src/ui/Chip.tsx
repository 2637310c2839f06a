import * as Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Box } from './elements';
import { type Glyph, Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { themedStyles } from './ThemeProvider';
import { Touchable } from './Touchable';
import { CORNER, SPACE, TARGET } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out, the chip is a small button. */
  selected?: boolean;
  /** One of several of which exactly one is chosen. */
  radio?: boolean;
  /** A child's or a tag's colour. */
  colour?: string;
  icon?: Glyph;
  /** For screen readers, where several chips share a label. It should contain the label. */
  fullLabel?: string;
}

export function Chip({ label, onPress, selected, radio, colour, icon, fullLabel }: ChipProps): ReactNode {
  const styles = useStyles();
  const choice = radio ? 'radio' : 'checkbox';
  const glyph = selected ? Check : icon;
  const tone = selected ? 'onAccent' : selected === undefined ? 'accent' : 'ink';
  return (
    <Touchable
      role={selected === undefined ? 'button' : choice}
      aria-checked={selected}
      aria-label={fullLabel ?? label}
      filled
      onPress={onPress}
      style={styles.target}
    >
      <Box style={[styles.chip, selected && styles.selected]}>
        {glyph && <Icon glyph={glyph} tone={tone} size={14} />}
        {!glyph && colour && <Box style={[styles.swatch, { backgroundColor: colour }]} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  children: ReactNode;
  radio?: boolean;
  /** One line that scrolls sideways from edge to edge, for filters above a list. */
  scroll?: boolean;
}

export function ChipGroup({ label, children, radio, scroll }: ChipGroupProps): ReactNode {
  const styles = useStyles();
  const group = { role: radio ? 'radiogroup' : 'group', 'aria-label': label } as const;
  if (!scroll) return <Inline {...group}>{children}</Inline>;
  return (
    <Box {...group}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
        {children}
      </ScrollView>
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    minHeight: TARGET,
    paddingVertical: SPACE.xs,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
  chip: {
    minHeight: 36,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: CORNER.slip,
    backgroundColor: colours.sheet,
  },
  selected: { backgroundColor: colours.accent, borderColor: colours.accent },
  swatch: { width: 14, height: 14, borderRadius: 2 },
  line: { gap: SPACE.s, paddingHorizontal: SPACE.l },
}));
