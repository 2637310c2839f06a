import type { ReactNode } from 'react';
import type { Glyph } from './element-props';
import { Strokes } from './elements';
import { useTheme } from './ThemeProvider';
import type { Tone } from './theme';

export type { Glyph };

interface IconProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  /** Needed unless the words beside it, or its button's label, say the same. */
  label?: string;
}

export function Icon({ glyph, tone = 'ink', size = 22, label }: IconProps): ReactNode {
  const { colours, fontScale } = useTheme();
  const scaled = size * Math.min(fontScale, 1.3);
  return <Strokes glyph={glyph} colour={colours[tone]} size={scaled} strokeWidth={1.75} label={label} />;
}
