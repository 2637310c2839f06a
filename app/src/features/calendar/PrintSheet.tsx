import { addDays, type CalendarDate, weekdayOf } from '@otayori/core/dates';
import * as Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChildren, useFamily } from '../../data/react/row-hooks';
import { shortDate, span } from '../../i18n/wording';
import { printHtml } from '../../platform/print';
import { ProblemBanner } from '../../ui/Banner';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { t } from './strings';
import type { Days } from './use-days';
import { weekSheet } from './week-sheet';

interface PrintSheetProps {
  today: CalendarDate;
  chosen: CalendarDate;
  daysFrom: (first: CalendarDate, length: number) => Days;
  onClose: () => void;
}

/** A school week starts on Monday, so the weekend's matches follow it on the sheet. */
const mondayOf = (date: CalendarDate): CalendarDate => addDays(date, -((weekdayOf(date) + 6) % 7));

export function PrintSheet({ today, chosen, daysFrom, onClose }: PrintSheetProps): ReactNode {
  const children = useChildren();
  const familyName = useFamily()?.name ?? '';
  const print = useAction(async (monday: CalendarDate) => {
    await printHtml(weekSheet(daysFrom(monday, 7), children, familyName));
    onClose();
  });
  const weeks = new Map([
    [mondayOf(today), t('thisWeek')],
    [mondayOf(addDays(today, 7)), t('nextWeek')],
  ]);
  if (!weeks.has(mondayOf(chosen))) weeks.set(mondayOf(chosen), t('chosenWeek'));
  return (
    <Sheet title={t('print')} onClose={onClose}>
      <Text variant="caption" tone="pencil">
        {t('printHint')}
      </Text>
      <View>
        {[...weeks].map(([monday, label]) => (
          <Row
            key={monday}
            icon={Printer}
            label={label}
            detail={span(shortDate(monday), shortDate(addDays(monday, 6)))}
            onPress={() => print.run(monday)}
          />
        ))}
      </View>
      <ProblemBanner problem={print.problem} />
    </Sheet>
  );
}
