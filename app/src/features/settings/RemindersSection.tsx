import { wallTime } from '@otayori/core/dates';
import type { ReminderSettings } from '@otayori/core/wire/account';
import * as Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { common } from '../../i18n/common';
import { shortTime } from '../../i18n/wording';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field, PickerField } from '../../ui/Field';
import { HOURS, NumberGrid } from '../../ui/NumberGrid';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { SPACE } from '../../ui/theme';
import { ReminderPrompt } from './ReminderPrompt';
import { t } from './strings';

const onTheHour = (hour: number): string => shortTime(wallTime(hour));

export function RemindersSection({ settings }: { settings: ReminderSettings }): ReactNode {
  const { edits } = useEngine();
  const [choosing, setChoosing] = useState(false);
  const chooseHour = (reminderHour: number): void => {
    edits.patchUser({ reminderHour });
    setChoosing(false);
  };
  return (
    <Section title={t('reminders')}>
      <Stack gap="m" style={{ paddingTop: SPACE.m }}>
        <ReminderPrompt />
        <Field label={t('leadTime')}>
          <ChipGroup radio label={t('leadTime')}>
            {([0, 1, 2] as const).map((days) => (
              <Chip
                key={days}
                radio
                label={t(`lead${days}`)}
                selected={days === settings.reminderLeadDays}
                onPress={() => edits.patchUser({ reminderLeadDays: days })}
              />
            ))}
          </ChipGroup>
        </Field>
        <PickerField
          label={t('hour')}
          text={onTheHour(settings.reminderHour)}
          icon={Clock}
          onPress={() => setChoosing(true)}
        />
      </Stack>
      {choosing && (
        <Sheet title={t('hour')} onClose={() => setChoosing(false)}>
          <NumberGrid
            label={common('hour')}
            numbers={HOURS}
            value={settings.reminderHour}
            wordsOf={onTheHour}
            onChange={chooseHour}
          />
        </Sheet>
      )}
    </Section>
  );
}
