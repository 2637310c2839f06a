import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { typeStyle } from './Text';
import { useTheme } from './ThemeProvider';

interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box whose label only screen readers get. Forms use TextField. */
export function Input({ label, invalid, style, ...rest }: InputProps): ReactNode {
  const field = useFieldStyles();
  const { colours } = useTheme();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colours.pencil}
      selectionColor={colours.accent}
      style={[
        field.box,
        styles.text,
        rest.multiline && styles.tall,
        invalid && field.invalid,
        { color: colours.ink },
        style,
      ]}
      {...rest}
    />
  );
}

export function TextField({ label, hint, error, ...input }: FieldProps & InputProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input label={label} invalid={Boolean(error)} {...input} />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { ...typeStyle('body'), minWidth: 0 },
  tall: { minHeight: 96, textAlignVertical: 'top' },
});
