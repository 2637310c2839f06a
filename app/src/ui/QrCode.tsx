import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { encode } from 'uqr';
import { Path, Rect, Svg } from './elements';
import { LIGHT } from './theme';

const SIDE = 196;

/** Dark on light in both themes, since some cameras cannot read the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, data } = useMemo(() => encode(text, { border: 4 }), [text]);
  const modules = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View role="img" accessible aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={1} fill={LIGHT.sheet} />
        <Path d={modules} fill={LIGHT.ink} />
      </Svg>
    </View>
  );
}
