import type { ReactNode } from 'react';
import { Box } from './elements';
import { Text } from './Text';
import { themedStyles } from './ThemeProvider';
import { SPACE, type Tone } from './theme';

interface SectionHeadingProps {
  title: string;
  tone?: Tone;
  /** A count or a small action, at the end of the line. */
  aside?: ReactNode;
}

/** A heading over the heavier first rule of a page. */
export function SectionHeading({ title, tone, aside }: SectionHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.heading}>
      <Text variant="heading" level={2} tone={tone}>
        {title}
      </Text>
      {aside}
    </Box>
  );
}

export function Section({ children, ...heading }: SectionHeadingProps & { children: ReactNode }): ReactNode {
  return (
    <Box>
      <SectionHeading {...heading} />
      {children}
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
    paddingBottom: 6,
    borderBottomWidth: 1.5,
    borderColor: colours.pencil,
  },
}));
