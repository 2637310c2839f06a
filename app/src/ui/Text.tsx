import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { WordsProps } from './element-props';
import { Words } from './elements';
import { themedStyles } from './ThemeProvider';
import type { Tone } from './theme';
import { GOTHIC, MINCHO, textSize } from './typography';

const TYPE = {
  display: { size: 34, line: 44, fontFamily: MINCHO, fontWeight: '700' },
  title: { size: 24, line: 32, fontFamily: MINCHO, fontWeight: '700' },
  heading: { size: 18, line: 26, fontFamily: MINCHO, fontWeight: '700' },
  numeral: { size: 26, line: 30, fontFamily: MINCHO, fontWeight: '700' },
  body: { size: 16, line: 24, fontFamily: GOTHIC, fontWeight: '400' },
  strong: { size: 16, line: 24, fontFamily: GOTHIC, fontWeight: '600' },
  caption: { size: 13, line: 19, fontFamily: GOTHIC, fontWeight: '400' },
  label: { size: 13, line: 19, fontFamily: GOTHIC, fontWeight: '600' },
  tiny: { size: 11, line: 15, fontFamily: GOTHIC, fontWeight: '600' },
} as const;
type Variant = keyof typeof TYPE;

export function typeStyle(variant: Variant, maxScale?: number): TextStyle {
  const { size, line, ...face } = TYPE[variant];
  return { ...face, ...textSize(size, line, maxScale) };
}

const variants = StyleSheet.create(
  Object.fromEntries(Object.keys(TYPE).map((name) => [name, { flexShrink: 1, ...typeStyle(name as Variant) }])),
);

export interface TextProps extends Omit<WordsProps, 'maxFontSizeMultiplier'> {
  variant?: Variant;
  tone?: Tone;
  /** Only for text in a grid of fixed size whose content can be read at full size elsewhere. */
  maxScale?: number;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', maxScale, centred, style, ...rest }: TextProps): ReactNode {
  const styles = useStyles();
  return (
    <Words
      maxFontSizeMultiplier={maxScale}
      style={[
        maxScale ? typeStyle(variant, maxScale) : variants[variant],
        styles[tone],
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  ink: { color: colours.ink },
  pencil: { color: colours.pencil },
  accent: { color: colours.accent },
  onAccent: { color: colours.onAccent },
  red: { color: colours.red },
  amber: { color: colours.amber },
  centred: { textAlign: 'center' },
}));
