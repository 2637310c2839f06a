import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Tone } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  /** Needed unless the words beside it, or its button's label, say the same. */
  label?: string;
}

export function Icon({ glyph: Drawing, tone = 'ink', size = 22, label }: IconProps): ReactNode {
  const { colours, fontScale } = useTheme();
  return (
    <View {...(label ? { role: 'img', accessible: true, 'aria-label': label } : { 'aria-hidden': true })}>
      <Drawing color={colours[tone]} size={size * Math.min(fontScale, 1.3)} strokeWidth={1.75} />
    </View>
  );
}
