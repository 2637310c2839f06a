import { type Entry, isWeekly } from '@otayori/core/agenda/entries';
import * as Repeat from 'lucide-react-native/icons/repeat';
import * as UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { common } from '../../i18n/common';
import { shortDate, shortTime, yen } from '../../i18n/wording';
import { KindLabel } from '../../ui/KindLabel';
import { Mark, Slip } from '../../ui/Slip';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { t } from './strings';
import { useMemberName } from './use-tick';

/** Null where the title has it already, as 「13:30下校」 does. */
export function timeOf({ item }: Entry): string | null {
  if (!item.time || item.title.startsWith(shortTime(item.time))) return null;
  return item.kind === 'submit' ? t('dueBy', { time: shortTime(item.time) }) : shortTime(item.time);
}

/** Whose it is, its kind, its time and whatever else sets it apart, on one line where they fit. */
export function EntryFacts({ entry }: { entry: Entry }): ReactNode {
  const { item, child, date, unchecked } = entry;
  const assignee = useMemberName(item.assigneeId);
  const figures = [
    timeOf(entry),
    item.endDate && item.endDate !== date && t('until', { date: shortDate(item.endDate) }),
    item.amountYen && yen(item.amountYen),
  ].filter((figure) => typeof figure === 'string');
  return (
    <Inline>
      {child && <Slip label={child.name} colour={child.color} />}
      <KindLabel kind={item.kind} />
      {figures.map((figure) => (
        <Text key={figure} variant="label">
          {figure}
        </Text>
      ))}
      {item.role && item.role !== 'routine' && (
        <Mark tone={item.role === 'rainDate' ? 'pencil' : 'red'} label={t(item.role)} />
      )}
      {isWeekly(item) && <Mark icon={Repeat} label={t('weekly')} />}
      {assignee && <Mark tone="accent" icon={UserRound} label={t('assignee', { name: assignee })} />}
      {unchecked && <Mark tone="amber" label={common('unchecked')} />}
    </Inline>
  );
}
