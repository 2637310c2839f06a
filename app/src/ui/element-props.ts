import type * as AnyIcon from 'lucide-react-native/icons/flag';
import type { AriaAttributes, ReactNode, Ref } from 'react';
import type { Role, StyleProp, Text, TextStyle, ViewStyle } from 'react-native';

// The few props that the elements of elements.tsx take. Each means the same on a phone and in a browser.

interface ElementProps {
  children?: ReactNode;
  testID?: string;
  'aria-label'?: string;
  'aria-hidden'?: boolean;
}

export interface BoxProps extends ElementProps {
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

export interface WordsProps extends ElementProps {
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  'aria-live'?: 'polite';
  numberOfLines?: number;
  selectable?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<TextStyle>;
  ref?: Ref<Text>;
}

export interface TouchableProps extends ElementProps, Pick<AriaAttributes, 'aria-pressed'> {
  role?: 'button' | 'link' | 'checkbox' | 'radio';
  'aria-checked'?: boolean;
  'aria-expanded'?: boolean;
  'aria-busy'?: boolean;
  'aria-current'?: boolean | 'page';
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** For a control with a ground of its own, which a tint would replace. */
  filled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** `import * as Flag from 'lucide-react-native/icons/flag'`: the package's index would bundle them all. */
export type Glyph = typeof AnyIcon;

export interface StrokesProps {
  glyph: Glyph;
  colour: string;
  size: number;
  strokeWidth: number;
  label?: string;
}
