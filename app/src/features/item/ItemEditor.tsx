import { type AgendaNotice, childrenOf } from '@otayori/core/agenda/entries';
import { LIMITS } from '@otayori/core/limits';
import { ItemPatch } from '@otayori/core/wire/edits';
import { ItemKind } from '@otayori/core/wire/reading';
import type { ActionItem, Page } from '@otayori/core/wire/rows';
import { type DeepKeys, useForm, useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useChildren } from '../../data/react/row-hooks';
import { common } from '../../i18n/common';
import { fieldError } from '../../i18n/field-error';
import { kindName } from '../../i18n/wording';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { changedFields } from '../../ui/changed-fields';
import { FormSheet } from '../../ui/FormSheet';
import { KIND_ICONS } from '../../ui/KindLabel';
import { TextField } from '../../ui/TextField';
import { Crop } from '../pages/Crop';
import { NameChips } from './NameChips';
import { t } from './strings';
import { endsEarly, WhenFields } from './WhenFields';

interface ItemEditorProps {
  /** A new item has no title yet. */
  item: ActionItem;
  notice: (AgendaNotice & { pages: Page[] }) | null;
  /** The label of the main button: Review only collects the change, anywhere else it is saved. */
  doneLabel: string;
  /** With only the fields that were changed. */
  onDone: (patch: ItemPatch) => void;
  onDelete?: () => void;
  onClose: () => void;
}

/** A Japanese keyboard types full-width digits, and a pasted sum has its comma and 円. */
function amountIn(typed: string): number | null {
  const digits = typed.normalize('NFKC').replace(/\D/g, '');
  return digits ? Math.min(Number(digits), LIMITS.amountYen) : null;
}

/** The form holds only what was touched, over the live item, so another member's edits show and survive. */
export function ItemEditor({ item, notice, doneLabel, onDone, onDelete, onClose }: ItemEditorProps): ReactNode {
  const isNew = item.title === '';
  const family = useChildren();
  const form = useForm({
    defaultValues: (isNew ? { title: '' } : {}) as ItemPatch,
    onSubmit({ value }) {
      if (!endsEarly({ ...item, ...value })) onDone(changedFields(item, ItemPatch.parse(value)));
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const shown = { ...item, ...values };
  const change = (patch: ItemPatch): void => {
    for (const [name, value] of Object.entries(patch)) form.setFieldValue(name as DeepKeys<ItemPatch>, value);
  };
  const chosen = childrenOf(shown, notice, family).map(({ id }) => id);
  return (
    <FormSheet
      title={t(isNew ? 'addTitle' : 'editTitle')}
      unsaved={Object.keys(changedFields(item, values)).length > 0}
      onClose={onClose}
      actions={
        <>
          {onDelete && <Button variant="danger" label={common('delete')} onPress={onDelete} />}
          <Button label={doneLabel} onPress={form.handleSubmit} />
        </>
      }
    >
      {notice && <Crop pages={notice.pages} place={item.place} />}
      <form.Field name="title" validators={{ onChange: ItemPatch.shape.title }}>
        {({ state, handleChange }) => (
          <TextField
            label={t('title')}
            value={shown.title}
            onChangeText={handleChange}
            error={fieldError(state.meta.errors)}
            autoFocus={isNew}
          />
        )}
      </form.Field>
      <ChipGroup radio label={t('kind')}>
        {ItemKind.options.map((kind) => (
          <Chip
            key={kind}
            radio
            icon={KIND_ICONS[kind]}
            label={kindName(kind)}
            selected={shown.kind === kind}
            onPress={() => change({ kind })}
          />
        ))}
      </ChipGroup>
      <WhenFields when={shown} onChange={change} />
      {family.length > 0 && (
        <NameChips
          label={t('forWhom')}
          options={family}
          chosen={chosen}
          onSwitch={(id, on) => change({ childIds: on ? [...chosen, id] : chosen.filter((other) => other !== id) })}
        />
      )}
      <form.Field name="note" validators={{ onChange: ItemPatch.shape.note }}>
        {({ state, handleChange }) => (
          <TextField
            multiline
            label={t('note')}
            value={shown.note ?? ''}
            onChangeText={(note) => handleChange(note || null)}
            error={fieldError(state.meta.errors)}
          />
        )}
      </form.Field>
      <TextField
        label={t('amount')}
        inputMode="numeric"
        value={shown.amountYen?.toString() ?? ''}
        onChangeText={(typed) => change({ amountYen: amountIn(typed) })}
      />
    </FormSheet>
  );
}
