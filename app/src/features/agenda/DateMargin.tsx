import { type CalendarDate, partsOf, weekdayOf } from '@otayori/core/dates';
import type { ReactNode } from 'react';
import { weekdayName } from '../../i18n/wording';
import { Box } from '../../ui/elements';
import { weekdayTone } from '../../ui/MonthGrid';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { t } from './strings';

/** The planner's date column, left of the red line. Screen readers get the date from the row. */
export function DateMargin({ date, marked }: { date: CalendarDate | null; marked?: boolean }): ReactNode {
  const styles = useStyles();
  const width = 62 * Math.max(1, useTheme().fontScale);
  const tone = date && !marked ? weekdayTone(weekdayOf(date)) : undefined;
  return (
    <Box aria-hidden style={[styles.margin, { width }]}>
      {date && (
        <>
          <Text variant="numeral" tone={tone} style={marked && styles.marked}>
            <Text variant="tiny" tone={marked ? 'ink' : 'pencil'}>{`${partsOf(date).month}/`}</Text>
            {partsOf(date).day}
          </Text>
          <Text variant="tiny" tone={tone}>
            {t('weekday', { name: weekdayName(weekdayOf(date)) })}
          </Text>
        </>
      )}
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  margin: { alignItems: 'flex-end', paddingTop: 7, paddingRight: 10, borderRightWidth: 1, borderColor: colours.margin },
  marked: { backgroundColor: colours.marker },
}));
