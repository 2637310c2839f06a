import { isWeekly } from '@otayori/core/agenda/entries';
import { nestThings } from '@otayori/core/agenda/groups';
import type { CalendarDate } from '@otayori/core/dates';
import { router, useIsFocused } from 'expo-router';
import * as Pencil from 'lucide-react-native/icons/pencil';
import * as Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReplicaStage } from '../../data/react/row-hooks';
import { useToday } from '../../data/react/time-hooks';
import { listed, longDate } from '../../i18n/wording';
import { Button, IconButton } from '../../ui/Button';
import { GRID_DAYS, gridStartOf, MonthGrid } from '../../ui/MonthGrid';
import { frame, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Loading } from '../../ui/States';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { EntryRow } from '../agenda/EntryRow';
import { openEntry } from '../agenda/open-entry';
import { useChildFilter } from '../agenda/use-child-filter';
import { t as shell } from '../shell/strings';
import { DayTitles, useRoomForTitles } from './DayTitles';
import { PrintSheet } from './PrintSheet';
import { t } from './strings';
import { useDays } from './use-days';

/** The month at a glance. A day opens in a sheet, or beside the month on a wide window. */
export function CalendarScreen(): ReactNode {
  const { wide } = useTheme();
  const { lines, height } = useRoomForTitles();
  const focused = useIsFocused();
  const loading = useReplicaStage() === 'loading';
  const today = useToday();
  const [month, setMonth] = useState(today);
  const [picked, setPicked] = useState<CalendarDate | null>(null);
  const [sheet, setSheet] = useState<'day' | 'print' | null>(null);
  const filter = useChildFilter();
  const daysFrom = useDays(filter.passes);
  const day = picked ?? today;
  const days = useMemo(() => daysFrom(gridStartOf(month), GRID_DAYS), [daysFrom, month]);
  const rows = useMemo(() => nestThings(daysFrom(day, 1).get(day) ?? []), [daysFrom, day]);

  const contentOf = (date: CalendarDate): { drawing: ReactNode; words: string } => {
    // Weekly things would fill every week alike; the day's list has them.
    const nested = nestThings(days.get(date)?.filter(({ item }) => !isWeekly(item)) ?? []);
    return {
      drawing: <DayTitles rows={nested} lines={lines} />,
      words: listed(nested.map(({ entry }) => entry.item.title)),
    };
  };
  const pick = (date: CalendarDate): void => {
    setPicked(date);
    if (!wide) setSheet('day');
  };
  const addButton = (
    <Button
      variant="secondary"
      icon={Pencil}
      label={t('addItem')}
      onPress={() => router.push(`/item/new?date=${day}`)}
    />
  );
  const dayList = (
    <View>
      {rows.map((row) => (
        <EntryRow key={row.entry.key} {...row} due testID="entry-day" onOpen={openEntry} />
      ))}
      {rows.length === 0 && (
        <Text tone="pencil" style={styles.free}>
          {t('freeDay')}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      title={shell('calendar')}
      back={false}
      scroll={false}
      fullWidth
      tools={<IconButton icon={Printer} label={t('print')} onPress={() => setSheet('print')} />}
    >
      <View style={styles.spread}>
        <ScrollView style={frame.fill}>
          {filter.chips}
          <View style={wide ? frame.margins : styles.narrow}>
            {loading ? (
              <Loading />
            ) : (
              <MonthGrid
                month={month}
                onMonth={setMonth}
                today={today}
                selected={wide ? day : picked}
                onSelect={pick}
                contentOf={contentOf}
                contentHeight={height}
              />
            )}
          </View>
        </ScrollView>
        {wide && (
          <ScrollView style={styles.beside} contentContainerStyle={styles.day}>
            <Section title={longDate(day)}>{dayList}</Section>
            {addButton}
          </ScrollView>
        )}
      </View>
      {sheet === 'day' && focused && (
        <Sheet title={longDate(day)} actions={addButton} onClose={() => setSheet(null)}>
          {dayList}
        </Sheet>
      )}
      {sheet === 'print' && (
        <PrintSheet today={today} chosen={day} daysFrom={daysFrom} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spread: { flex: 1, flexDirection: 'row' },
  narrow: { paddingHorizontal: SPACE.xs },
  beside: { flexGrow: 0, flexShrink: 0, width: '36%' },
  day: { gap: SPACE.l, padding: SPACE.l },
  free: { paddingVertical: SPACE.l },
});
