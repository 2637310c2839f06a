import type { AnyFieldApi } from '@tanstack/react-form';
import { fieldError } from '../i18n/field-error';

interface TextProps {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

/** Ties a TextField to a form's field, whose validators give a schema's issues or a sentence. */
export function textProps({ state, handleChange }: AnyFieldApi): TextProps {
  const { errors } = state.meta;
  return {
    value: state.value,
    onChangeText: handleChange,
    error: typeof errors[0] === 'string' ? errors[0] : fieldError(errors),
  };
}
