import { addDays, type CalendarDate } from '@otayori/core/dates';
import * as CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { common } from '../i18n/common';
import { shortDate } from '../i18n/wording';
import { Chip } from './Chip';
import { type FieldProps, PickerField } from './Field';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';
import { Inline } from './Stack';

interface DateChoice {
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  today: CalendarDate;
}

/** One tap chooses a day and closes the sheet. */
export function DateSheet({
  title,
  value,
  onChange,
  today,
  onClose,
}: DateChoice & { title: string; onClose: () => void }): ReactNode {
  const [month, setMonth] = useState(value ?? today);
  const choose = (date: CalendarDate | null): void => {
    onChange(date);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid month={month} onMonth={setMonth} selected={value} onSelect={choose} today={today} />
      <Inline>
        <Chip label={common('today')} onPress={() => choose(today)} />
        <Chip label={common('tomorrow')} onPress={() => choose(addDays(today, 1))} />
        <Chip label={common('noDate')} onPress={() => choose(null)} />
      </Inline>
    </Sheet>
  );
}

export function DateField({ value, onChange, today, ...field }: FieldProps & DateChoice): ReactNode {
  const [open, setOpen] = useState(false);
  const text = value ? shortDate(value, today) : common('noDate');
  return (
    <>
      <PickerField {...field} text={text} icon={CalendarDays} onPress={() => setOpen(true)} />
      {open && (
        <DateSheet title={field.label} value={value} onChange={onChange} today={today} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
