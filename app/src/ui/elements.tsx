import type { ComponentType, ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { BoxProps, StrokesProps, WordsProps } from './element-props';

export { Circle, Defs, G, Path, Pattern, Rect, Svg } from 'react-native-svg';

/**
 * A view that only holds and places. One that is measured, or takes gestures, is React Native's `View`. Around anything
 * absolute, a box or a `Touchable` must say `position: 'relative'`: a browser pays for each positioned element.
 */
export const Box: ComponentType<BoxProps> = View;

/** Text without a type style of its own. */
export function Words({ level, ...rest }: WordsProps): ReactNode {
  return <Text {...(level && { role: 'heading' })} {...rest} />;
}

export function Strokes({ glyph: { default: Drawing }, colour, size, strokeWidth, label }: StrokesProps): ReactNode {
  return (
    <View {...(label ? { role: 'img', accessible: true, 'aria-label': label } : { 'aria-hidden': true })}>
      <Drawing color={colour} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
