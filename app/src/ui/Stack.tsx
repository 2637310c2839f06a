import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BoxProps } from './element-props';
import { Box } from './elements';
import { SPACE } from './theme';

interface SpacedProps extends BoxProps {
  gap?: keyof typeof SPACE;
}

/** Children one under another. */
export function Stack({ gap = 'l', style, ...rest }: SpacedProps): ReactNode {
  return <Box style={[{ gap: SPACE[gap] }, style]} {...rest} />;
}

/** Children side by side, running on to the next line where they do not fit. */
export function Inline({ gap = 's', style, ...rest }: SpacedProps): ReactNode {
  return <Box style={[styles.inline, { columnGap: SPACE[gap] }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 2, flexShrink: 1 },
});
