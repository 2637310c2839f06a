import { type WallTime, wallTime } from '@otayori/core/dates';
import * as Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { common } from '../i18n/common';
import { shortTime } from '../i18n/wording';
import { Button } from './Button';
import { type FieldProps, PickerField } from './Field';
import { HOURS, NumberGrid } from './NumberGrid';
import { Sheet } from './Sheet';

const EVERY_FIVE_MINUTES = Array.from({ length: 12 }, (_, step) => step * 5);

interface TimeFieldProps extends FieldProps {
  value: WallTime | null;
  onChange: (time: WallTime | null) => void;
}

/** The hour, then the minute, which closes the sheet. */
export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const [hour = null, minute = null] = value?.split(':').map(Number) ?? [];
  const finish = (time: WallTime | null): void => {
    onChange(time);
    setOpen(false);
  };
  return (
    <>
      <PickerField
        {...field}
        text={value ? shortTime(value) : common('noTime')}
        icon={Clock}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={field.label}
          onClose={() => setOpen(false)}
          actions={
            <>
              <Button variant="secondary" label={common('noTime')} onPress={() => finish(null)} />
              <Button label={common('done')} onPress={() => setOpen(false)} />
            </>
          }
        >
          <NumberGrid
            label={common('hour')}
            numbers={HOURS}
            value={hour}
            onChange={(chosen) => onChange(wallTime(chosen, minute ?? 0))}
          />
          <NumberGrid
            label={common('minute')}
            numbers={EVERY_FIVE_MINUTES}
            value={minute}
            textOf={(number) => wallTime(0, number).slice(2)}
            onChange={(chosen) => (hour === null ? onChange(wallTime(9, chosen)) : finish(wallTime(hour, chosen)))}
          />
        </Sheet>
      )}
    </>
  );
}
