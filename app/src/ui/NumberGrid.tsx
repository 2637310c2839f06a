import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from './Field';
import { Text } from './Text';
import { themedStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { CORNER, TARGET } from './theme';

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface NumberGridProps {
  label: string;
  numbers: readonly number[];
  value: number | null;
  onChange: (value: number) => void;
  textOf?: (value: number) => string;
  /** For screen readers, where the text alone is unclear. */
  wordsOf?: (value: number) => string;
}

/** A choice of one number among many, with no keyboard and no wheel to spin. */
export function NumberGrid({
  label,
  numbers,
  value,
  onChange,
  textOf = String,
  wordsOf = textOf,
}: NumberGridProps): ReactNode {
  const styles = useStyles();
  const width = `${100 / (useTheme().largeText ? 3 : 6) - 0.01}%` as const;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map((number) => (
          <Touchable
            key={number}
            role="radio"
            aria-checked={number === value}
            aria-label={wordsOf(number)}
            filled={number === value}
            onPress={() => onChange(number)}
            style={[styles.cell, { width }, number === value && styles.chosen]}
          >
            <Text variant={number === value ? 'strong' : 'body'} tone={number === value ? 'onAccent' : 'ink'}>
              {textOf(number)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  chosen: { backgroundColor: colours.accent, borderRadius: CORNER.control },
}));
