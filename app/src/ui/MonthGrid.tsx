import { addDays, addMonths, type CalendarDate, partsOf, weekdayOf } from '@otayori/core/dates';
import * as ChevronLeft from 'lucide-react-native/icons/chevron-left';
import * as ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { common } from '../i18n/common';
import { longDate, monthName, weekdayName } from '../i18n/wording';
import { IconButton } from './Button';
import { Box } from './elements';
import { Text } from './Text';
import { themedStyles } from './ThemeProvider';
import { Touchable } from './Touchable';
import { TARGET, type Tone } from './theme';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
/** Seven columns leave no room for more. */
const GRID_SCALE = 1.3;

/** As calendars are printed in Japan: Sunday in red, Saturday in blue. */
export function weekdayTone(weekday: number): Tone {
  if (weekday === 0) return 'red';
  return weekday === 6 ? 'accent' : 'ink';
}

export const GRID_DAYS = 42;

/** The Sunday on or before the first of the month. */
export function gridStartOf(month: CalendarDate): CalendarDate {
  const first = addDays(month, 1 - partsOf(month).day);
  return addDays(first, -weekdayOf(first));
}

interface MonthGridProps {
  /** Any day of the month that is shown. */
  month: CalendarDate;
  onMonth: (month: CalendarDate) => void;
  selected: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  today: CalendarDate;
  /** What a day holds, drawn under its numeral and said after its date. */
  contentOf?: (date: CalendarDate) => { drawing: ReactNode; words: string };
  contentHeight?: number;
}

/** Always six weeks, so that nothing moves under the thumb when the month turns. */
export function MonthGrid(props: MonthGridProps): ReactNode {
  const { month, onMonth, selected, onSelect, today, contentOf, contentHeight } = props;
  const styles = useStyles();
  const start = gridStartOf(month);

  const dayAt = (date: CalendarDate): ReactNode => {
    const content = contentOf?.(date);
    const inMonth = partsOf(date).month === partsOf(month).month;
    const tone = inMonth ? weekdayTone(weekdayOf(date)) : 'pencil';
    return (
      <Touchable
        key={date}
        aria-label={[longDate(date), date === today && common('today'), content?.words].filter(Boolean).join(', ')}
        aria-pressed={date === selected}
        onPress={() => onSelect(date)}
        style={[styles.day, !contentOf && styles.bare]}
      >
        <Box style={[styles.numeral, date === today && styles.today, date === selected && styles.selected]}>
          <Text
            variant={inMonth ? 'heading' : 'caption'}
            tone={date === selected ? 'onAccent' : tone}
            maxScale={GRID_SCALE}
          >
            {partsOf(date).day}
          </Text>
        </Box>
        {content && <Box style={[styles.content, { height: contentHeight }]}>{content.drawing}</Box>}
      </Touchable>
    );
  };

  return (
    <Box>
      <Box style={styles.turner}>
        <IconButton icon={ChevronLeft} label={common('previousMonth')} onPress={() => onMonth(addMonths(month, -1))} />
        <Text variant="heading" centred aria-live="polite">
          {monthName(month)}
        </Text>
        <IconButton icon={ChevronRight} label={common('nextMonth')} onPress={() => onMonth(addMonths(month, 1))} />
      </Box>
      <Box aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEK.map((weekday) => (
          <Text
            key={weekday}
            variant="tiny"
            tone={weekdayTone(weekday)}
            maxScale={GRID_SCALE}
            centred
            style={styles.column}
          >
            {weekdayName(weekday)}
          </Text>
        ))}
      </Box>
      {WEEK.slice(0, GRID_DAYS / 7).map((week) => (
        <Box key={week} style={styles.week}>
          {WEEK.map((weekday) => dayAt(addDays(start, week * 7 + weekday)))}
        </Box>
      ))}
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  turner: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  week: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.rule },
  weekdays: { paddingBottom: 4, borderBottomWidth: 1.5, borderColor: colours.pencil },
  column: { flex: 1 },
  day: { flex: 1, minWidth: 0, minHeight: TARGET, alignItems: 'center', paddingVertical: 2 },
  bare: { justifyContent: 'center' },
  numeral: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 17 },
  today: { borderWidth: 1.5, borderColor: colours.red },
  selected: { backgroundColor: colours.accent, borderColor: colours.accent },
  content: { alignSelf: 'stretch' },
}));
