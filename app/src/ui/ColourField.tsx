import * as Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { common } from '../i18n/common';
import { Field } from './Field';
import { Icon } from './Icon';

import { Touchable } from './Touchable';
import { CORNER, SLIP_COLOURS, TARGET } from './theme';

/** The first colour that none of the family's children, or tags, has yet. */
export function unusedColour(rows: readonly { color: string }[]): string {
  const colours: string[] = Object.values(SLIP_COLOURS);
  return colours.find((colour) => rows.every((row) => row.color !== colour)) ?? SLIP_COLOURS.walnut;
}

export function ColourField({ value, onChange }: { value: string; onChange: (colour: string) => void }): ReactNode {
  return (
    <Field label={common('colour')}>
      <View style={styles.slips} role="radiogroup" aria-label={common('colour')}>
        {Object.entries(SLIP_COLOURS).map(([name, colour]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={colour === value}
            aria-label={common(name as keyof typeof SLIP_COLOURS)}
            onPress={() => onChange(colour)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: colour }]}>
              {colour === value && <Icon glyph={Check} tone="onAccent" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  slips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  target: { width: '25%', height: TARGET, paddingHorizontal: 4, paddingVertical: 7, borderRadius: CORNER.control },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.slip },
});
