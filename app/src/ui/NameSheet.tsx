import type { DisplayName } from '@otayori/core/wire/edits';
import { useForm, useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { common } from '../i18n/common';
import { ProblemBanner } from './Banner';
import { Button } from './Button';
import { FormSheet } from './FormSheet';
import { textProps } from './field-props';
import { TextField } from './TextField';
import { useAction } from './use-action';

interface NameSheetProps {
  label: string;
  name: string;
  schema: typeof DisplayName;
  onSave: (name: string) => unknown;
  onClose: () => void;
}

export function NameSheet({ label, name, schema, onSave, onClose }: NameSheetProps): ReactNode {
  const save = useAction(async (typed: string) => {
    await onSave(schema.parse(typed));
    onClose();
  });
  const form = useForm({ defaultValues: { name }, onSubmit: ({ value }) => save.run(value.name) });
  const unsaved = useStore(form.store, (state) => !state.isDefaultValue);
  const submit = (): void => void form.handleSubmit();
  return (
    <FormSheet
      title={common('rename')}
      unsaved={unsaved}
      onClose={onClose}
      actions={<Button label={common('save')} busy={save.busy} onPress={submit} />}
    >
      <form.Field name="name" validators={{ onSubmit: schema }}>
        {(field) => <TextField label={label} autoFocus onSubmitEditing={submit} {...textProps(field)} />}
      </form.Field>
      <ProblemBanner problem={save.problem} />
    </FormSheet>
  );
}
