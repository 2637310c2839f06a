import type { CalendarDate } from '@otayori/core/dates';
import type { ItemPatch } from '@otayori/core/wire/edits';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useChildren } from '../../data/react/row-hooks';
import { common } from '../../i18n/common';
import { useToast } from '../../ui/Toast';
import { blankItem, type ItemStart } from './blank-item';
import { ItemEditor } from './ItemEditor';
import { t } from './strings';
import { MONDAY } from './WhenFields';

interface NewItemSheetProps {
  date?: CalendarDate;
  weekly?: boolean;
  onClose: () => void;
}

/** An item that has no paper, or a thing that is needed every week. */
export function NewItemSheet({ date, weekly, onClose }: NewItemSheetProps): ReactNode {
  const { edits } = useEngine();
  const toast = useToast();
  const children = useChildren();
  const start: ItemStart = {
    ...(weekly ? { kind: 'bring', weekdays: [MONDAY] } : { kind: 'event', date: date ?? null }),
    childIds: children.length === 1 ? children.map(({ id }) => id) : null,
  };
  const [item] = useState(() => blankItem(start));
  const add = ({ title = '', ...fields }: ItemPatch): void => {
    edits.addItem({ ...start, ...fields, title });
    toast({ message: t('added', { title }) });
    onClose();
  };
  return <ItemEditor item={item} notice={null} doneLabel={common('save')} onDone={add} onClose={onClose} />;
}
