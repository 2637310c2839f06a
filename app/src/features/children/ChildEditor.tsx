import { schoolYearOf } from '@otayori/core/dates';
import { ChildFields } from '@otayori/core/wire/edits';
import type { Child } from '@otayori/core/wire/rows';
import { useForm, useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useChildren } from '../../data/react/row-hooks';
import { useToday } from '../../data/react/time-hooks';
import { common } from '../../i18n/common';
import { fieldError } from '../../i18n/field-error';
import { Button } from '../../ui/Button';
import { ColourField, unusedColour } from '../../ui/ColourField';
import { Dialog } from '../../ui/Dialog';
import { FormSheet } from '../../ui/FormSheet';
import { textProps } from '../../ui/field-props';
import { TextField } from '../../ui/TextField';
import { type ChildDraft, classNamesOf, draftOf, fieldsOf, patchOf, placesOf } from './child-draft';
import { GradeField } from './GradeField';
import { t } from './strings';

interface ChildEditorProps {
  /** Left out for a new one. */
  child?: Child;
  /** The school or lesson that a new one starts with. */
  place?: string | null;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

const { name: Name, classNames: ClassNames, places: Places } = ChildFields.shape;

export function ChildEditor({ child, place, onSaved, onClose }: ChildEditorProps): ReactNode {
  const { edits } = useEngine();
  const children = useChildren();
  const schoolYear = schoolYearOf(useToday());
  const [deleting, setDeleting] = useState(false);
  const [initial] = useState<ChildDraft>(() =>
    child
      ? draftOf(child, schoolYear)
      : { name: '', color: unusedColour(children), grade: null, classNames: '', places: place ?? '' },
  );
  const form = useForm({
    defaultValues: initial,
    onSubmit({ value }) {
      if (child) edits.patchChild(child.id, patchOf(initial, value, schoolYear));
      const id = child?.id ?? edits.addChild(fieldsOf(value, schoolYear));
      onSaved?.(id);
      onClose();
    },
  });
  const unsaved = useStore(form.store, (state) => !state.isDefaultValue);
  return (
    <FormSheet
      title={child?.name ?? t('add')}
      unsaved={unsaved}
      onClose={onClose}
      actions={
        <>
          {child && <Button variant="danger" label={common('delete')} onPress={() => setDeleting(true)} />}
          <Button label={common('save')} onPress={() => void form.handleSubmit()} />
        </>
      }
    >
      <form.Field name="name" validators={{ onSubmit: Name }}>
        {(field) => <TextField label={t('name')} autoFocus={!child} {...textProps(field)} />}
      </form.Field>
      <form.Field name="grade">
        {(field) => <GradeField value={field.state.value} onChange={field.handleChange} schoolYear={schoolYear} />}
      </form.Field>
      <form.Field
        name="places"
        validators={{ onSubmit: ({ value }) => fieldError(Places.safeParse(placesOf(value)).error?.issues) }}
      >
        {(field) => (
          <TextField
            multiline
            label={t('places')}
            placeholder={t('placesExample')}
            hint={t('placesHint')}
            {...textProps(field)}
          />
        )}
      </form.Field>
      <form.Field
        name="classNames"
        validators={{ onSubmit: ({ value }) => fieldError(ClassNames.safeParse(classNamesOf(value)).error?.issues) }}
      >
        {(field) => (
          <TextField
            label={t('classes')}
            placeholder={t('classesExample')}
            hint={t('classesHint')}
            {...textProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="color">
        {(field) => <ColourField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      {child && deleting && (
        <Dialog
          danger
          title={t('deleteTitle', { name: child.name })}
          message={t('deleteMessage')}
          confirmLabel={common('delete')}
          onCancel={() => setDeleting(false)}
          onConfirm={() => {
            edits.deleteChild(child.id);
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
