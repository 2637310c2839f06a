import { tagKey } from '@otayori/core/family/tag-key';
import { LIMITS } from '@otayori/core/limits';
import { TagFields } from '@otayori/core/wire/edits';
import type { Tag } from '@otayori/core/wire/rows';
import { useForm, useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useTags } from '../../data/react/row-hooks';
import { common } from '../../i18n/common';
import { problemText } from '../../i18n/problems';
import { Button } from '../../ui/Button';
import { ColourField, unusedColour } from '../../ui/ColourField';
import { changedFields } from '../../ui/changed-fields';
import { Dialog } from '../../ui/Dialog';
import { FormSheet } from '../../ui/FormSheet';
import { textProps } from '../../ui/field-props';
import { TextField } from '../../ui/TextField';
import { t } from './strings';

interface TagEditorProps {
  /** Left out for a new one. */
  tag?: Tag;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function TagEditor({ tag, onSaved, onClose }: TagEditorProps): ReactNode {
  const { edits } = useEngine();
  const tags = useTags();
  const [deleting, setDeleting] = useState(false);
  const [initial] = useState(() => ({ name: tag?.name ?? '', color: tag?.color ?? unusedColour(tags) }));
  const form = useForm({
    defaultValues: initial,
    onSubmit({ value }) {
      const fields = TagFields.parse(value);
      if (tag) edits.patchTag(tag.id, changedFields(initial, fields));
      const id = tag?.id ?? edits.addTag(fields);
      onSaved?.(id);
      onClose();
    },
  });
  const unsaved = useStore(form.store, (state) => !state.isDefaultValue);
  const submit = (): void => void form.handleSubmit();
  const refusalOf = (name: string): string | undefined => {
    const taken = tags.some((other) => other.id !== tag?.id && tagKey(other.name) === tagKey(name));
    if (taken) return problemText('NAME_TAKEN');
    return !tag && tags.length >= LIMITS.tags ? problemText('LIMIT_REACHED') : undefined;
  };
  return (
    <FormSheet
      title={t(tag ? 'editTag' : 'newTag')}
      unsaved={unsaved}
      onClose={onClose}
      actions={
        <>
          {tag && <Button variant="danger" label={common('delete')} onPress={() => setDeleting(true)} />}
          <Button label={common('save')} onPress={submit} />
        </>
      }
    >
      <form.Field
        name="name"
        validators={{
          onSubmit: ({ value, fieldApi }) => fieldApi.parseValueWithSchema(TagFields.shape.name) ?? refusalOf(value),
        }}
      >
        {(field) => <TextField label={t('name')} autoFocus={!tag} onSubmitEditing={submit} {...textProps(field)} />}
      </form.Field>
      <form.Field name="color">
        {(field) => <ColourField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      {tag && deleting && (
        <Dialog
          danger
          title={t('deleteTitle', { name: tag.name })}
          message={t('deleteMessage')}
          confirmLabel={common('delete')}
          onCancel={() => setDeleting(false)}
          onConfirm={() => {
            edits.deleteTag(tag.id);
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
