import { createElement, type ReactNode } from 'react';
import { domStyle } from './dom-style';
import type { BoxProps, StrokesProps, WordsProps } from './element-props';

// Plain elements. react-native-web gives each view a dozen hooks for gestures and measuring, which these never need
// and which cost several times as much as the element.

export const Circle = 'circle';
export const Defs = 'defs';
export const G = 'g';
export const Path = 'path';
export const Pattern = 'pattern';
export const Rect = 'rect';
export const Svg = 'svg';

export function Box({ style, testID, ...rest }: BoxProps): ReactNode {
  return <div {...rest} {...domStyle('box', style)} data-testid={testID} />;
}

export function Words(props: WordsProps): ReactNode {
  const { level, numberOfLines, style, testID, selectable: _, maxFontSizeMultiplier: __, ...rest } = props;
  const cut = numberOfLines === 1 ? ' one-line' : numberOfLines ? ' few-lines' : '';
  const styles = numberOfLines && numberOfLines > 1 ? [style, { WebkitLineClamp: numberOfLines }] : style;
  return createElement(level ? `h${level}` : 'span', {
    ...rest,
    ...domStyle(`words${cut}`, styles),
    'data-testid': testID,
  });
}

export function Strokes({ glyph, colour, size, strokeWidth, label }: StrokesProps): ReactNode {
  return (
    <svg
      role="img"
      aria-label={label}
      aria-hidden={!label}
      className="strokes"
      viewBox="0 0 24 24"
      width={size}
      height={size}
      color={colour}
      strokeWidth={strokeWidth}
    >
      {glyph.__iconNode.map(([shape, attributes]) => createElement(shape, attributes))}
    </svg>
  );
}
