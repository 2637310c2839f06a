import type { ReactNode } from 'react';
import { Box } from './elements';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './ThemeProvider';
import { CORNER, SPACE } from './theme';

/** A child's or a tag's name on a 付箋 of its colour. */
export function Slip({ label, colour }: { label: string; colour: string }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.slip, styles.edged, { borderLeftColor: colour, backgroundColor: `${colour}26` }]}>
      <Text variant="caption">{label}</Text>
    </Box>
  );
}

/** A blank slip, before a name that stands as a line of its own. */
export function Swatch({ colour }: { colour: string }): ReactNode {
  const styles = useStyles();
  return (
    <Box
      style={[styles.slip, styles.edged, styles.blank, { borderLeftColor: colour, backgroundColor: `${colour}55` }]}
    />
  );
}

interface MarkProps {
  label: string;
  tone?: 'pencil' | 'accent' | 'amber' | 'red';
  icon?: Glyph;
}

/** A state in a word or two, such as "Unchecked". */
export function Mark({ label, tone = 'pencil', icon }: MarkProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.slip, styles[tone]]}>
      {icon && <Icon glyph={icon} tone={tone} size={15} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  slip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 6,
    borderRadius: CORNER.slip,
  },
  edged: { borderLeftWidth: 4, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  blank: { width: 34, height: 22, borderLeftWidth: 10 },
  pencil: { paddingHorizontal: 0 },
  accent: { backgroundColor: colours.accentWash },
  amber: { backgroundColor: colours.amberWash },
  red: { backgroundColor: colours.redWash },
}));
