import { datePatch } from '@otayori/core/agenda/item-edits';
import { addDays, weekdayOf } from '@otayori/core/dates';
import type { ItemPatch } from '@otayori/core/wire/edits';
import type { ActionItem } from '@otayori/core/wire/rows';
import type { ReactNode } from 'react';
import { useToday } from '../../data/react/time-hooks';
import { weekdayName } from '../../i18n/wording';
import { Chip, ChipGroup } from '../../ui/Chip';
import { DateField } from '../../ui/DateField';
import { Field } from '../../ui/Field';
import { Pair } from '../../ui/Pair';
import { Inline, Stack } from '../../ui/Stack';
import { TimeField } from '../../ui/TimeField';
import { t } from './strings';

export const MONDAY = 1;
const SCHOOL_WEEK = [1, 2, 3, 4, 5, 6, 0];
const MORNING = '09:00';

type When = Pick<ActionItem, 'kind' | 'date' | 'endDate' | 'time' | 'weekdays'>;

export const endsEarly = ({ date, endDate }: When): boolean => Boolean(date && endDate && endDate < date);

/** A day with its time and last day, or the weekdays of a weekly thing. None of it needs the keyboard. */
export function WhenFields({ when, onChange }: { when: When; onChange: (patch: ItemPatch) => void }): ReactNode {
  const today = useToday();
  const { kind, date, endDate, time, weekdays } = when;
  const weekly = weekdays.length > 0;
  const switchWeekly = (): void =>
    onChange(
      weekly
        ? { weekdays: [] }
        : { weekdays: [date ? weekdayOf(date) : MONDAY], date: null, endDate: null, time: null },
    );
  const switchWeekday = (weekday: number): void =>
    onChange({ weekdays: SCHOOL_WEEK.filter((day) => weekdays.includes(day) !== (day === weekday)) });
  return (
    <Stack gap="xs">
      {weekly ? (
        <Field label={t('weekdays')}>
          <ChipGroup label={t('weekdays')}>
            {SCHOOL_WEEK.map((day) => (
              <Chip
                key={day}
                label={weekdayName(day)}
                selected={weekdays.includes(day)}
                onPress={() => switchWeekday(day)}
              />
            ))}
          </ChipGroup>
        </Field>
      ) : (
        <Pair>
          <DateField label={t('date')} value={date} today={today} onChange={(day) => onChange(datePatch(when, day))} />
          <TimeField label={t('time')} value={time} onChange={(chosen) => onChange({ time: chosen })} />
        </Pair>
      )}
      <Inline>
        {!weekly && (
          <Chip label={t('allDay')} selected={!time} onPress={() => onChange({ time: time ? null : MORNING })} />
        )}
        {date && (
          <Chip
            label={t('severalDays')}
            selected={Boolean(endDate)}
            onPress={() => onChange({ endDate: endDate ? null : addDays(date, 1) })}
          />
        )}
        {(kind === 'bring' || weekly) && <Chip label={t('weekly')} selected={weekly} onPress={switchWeekly} />}
      </Inline>
      {date && endDate && (
        <DateField
          label={t('endDate')}
          value={endDate}
          today={today}
          error={endsEarly(when) ? t('endsEarly') : undefined}
          onChange={(day) => onChange({ endDate: day })}
        />
      )}
    </Stack>
  );
}
