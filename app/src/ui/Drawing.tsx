import type { ReactNode } from 'react';
import { Box, Circle, G, Path, Rect, Svg } from './elements';
import { useTheme } from './ThemeProvider';

/** はなまる: the spiral in a ring of petals with which a teacher says "well done". */
const HANAMARU =
  'M0 1c-3 0-3-5 1-5c6 0 7 9-1 10c-10 1-12-14-1-16c13-2 17 15 6 20M-7-12c0-10 14-10 14-1c9-4 16 8 8 13c8 6 0 18-8 13c-1 10-15 9-15 0c-9 4-15-8-7-13c-7-6-1-16 8-12';

export type DrawingName = 'notice' | 'wellDone' | 'search';

/** A printed notice on a ruled page, in ink and red pen. */
export function Drawing({ name, size = 148 }: { name: DrawingName; size?: number }): ReactNode {
  const { colours } = useTheme();
  return (
    <Box aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 148 148" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G transform="rotate(7 74 74)">
          <Rect x={38} y={16} width={82} height={112} rx={2} fill={colours.cover} stroke={colours.edge} />
        </G>
        <G transform="rotate(-5 74 74)" stroke={colours.ink} strokeWidth={1.75}>
          <Path d="M28 14h68l16 16v100H28z" fill={colours.sheet} />
          <Path d="M96 14v16h16" />
          <Path d="M42 36h36" strokeWidth={4} />
          <Path d="M40 72h38" stroke={colours.marker} strokeWidth={9} strokeLinecap="butt" />
          <Path d="M42 52h56M42 62h50M42 72h56M42 82h30" stroke={colours.edge} />
          <Path d="M29 102h82" stroke={colours.edge} strokeWidth={1.25} strokeDasharray="3 5" />
          <Path d="M42 116h26" stroke={colours.edge} />
        </G>
        {name === 'notice' && (
          <G transform="rotate(-12 110 110)" stroke={colours.red} strokeWidth={2.5}>
            <Circle cx={110} cy={110} r={21} fill={colours.redWash} />
            <Path d="M100 110l7 8l13-16" strokeWidth={3} />
          </G>
        )}
        {name === 'wellDone' && (
          <Path d={HANAMARU} transform="translate(102 100) scale(1.7)" stroke={colours.red} strokeWidth={1.5} />
        )}
        {name === 'search' && (
          <G stroke={colours.accent} strokeWidth={3}>
            <Circle cx={102} cy={94} r={21} fill={colours.accentWash} fillOpacity={0.6} />
            <Path d="M118 110l16 16" strokeWidth={5} />
          </G>
        )}
      </Svg>
    </Box>
  );
}
