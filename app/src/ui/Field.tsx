import * as CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { announce } from './announce';
import { type Glyph, Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { themedStyles } from './ThemeProvider';
import { Touchable } from './Touchable';
import { CORNER, SPACE, TARGET } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  useEffect(() => {
    if (error) announce(error);
  }, [error]);
  return (
    <Stack gap="xs">
      <Text variant="label" tone="pencil">
        {label}
      </Text>
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon glyph={CircleAlert} tone="red" size={16} />
          <Text variant="label" tone="red">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="pencil">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface PickerFieldProps extends FieldProps {
  /** The chosen value in words. */
  text: string;
  icon: Glyph;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ text, icon, onPress, ...field }: PickerFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        style={[styles.box, styles.picker, field.error ? styles.invalid : null]}
      >
        <Text>{text}</Text>
        <Icon glyph={icon} tone="accent" size={20} />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = themedStyles((colours) => ({
  box: {
    minHeight: TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: CORNER.control,
    backgroundColor: colours.sheet,
  },
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.s },
  invalid: { borderColor: colours.red },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
