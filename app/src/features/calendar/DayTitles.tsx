import type { NestedEntry } from '@otayori/core/agenda/groups';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box } from '../../ui/elements';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/ThemeProvider';
import { t as agendaWords } from '../agenda/strings';
import { glimpseOf } from './glimpse';

const LINE = 17;

/** A title wraps after the last whole character that fits, and the rest is hidden: an ellipsis would cost one of four. */
const breakable = (title: string): string => [...title].slice(0, 40).join('\u200b');

/** What a window's height must also hold: the title, the filter, the month's heading, six numerals and a phone's tab bar. */
const ALL_ELSE = { phone: 500, wide: 420 };

/** How many titles each day shows, so that six weeks fill the window, and the room that they take. */
export function useRoomForTitles(): { lines: number; height: number } {
  const room = useWindowDimensions().height - ALL_ELSE[useTheme().wide ? 'wide' : 'phone'];
  const lines = Math.min(5, Math.max(2, Math.floor(room / 6 / LINE)));
  return { lines, height: lines * LINE };
}

/** A glimpse of a day in its cell of the month; dots for those who need large text.
 * The day's list has the whole words, at the user's size. */
export function DayTitles({ rows, lines }: { rows: NestedEntry[]; lines: number }): ReactNode {
  const { colours, largeText } = useTheme();
  if (largeText) {
    return (
      <Box aria-hidden style={styles.dots}>
        {glimpseOf(rows, 3).map(({ entry }) => (
          <Box key={entry.key} style={[styles.dot, { backgroundColor: entry.child?.color ?? colours.edge }]} />
        ))}
      </Box>
    );
  }
  const shown = glimpseOf(rows, lines);
  const more = rows.length - shown.length;
  return (
    <Box aria-hidden style={styles.titles}>
      {shown.map(({ entry: { key, item, child, done } }, index) => {
        const colour = child?.color ?? colours.edge;
        // A rain date's first few characters are those of the event itself.
        const title = item.role === 'rainDate' ? agendaWords('rainDate') : item.title;
        return (
          <Box key={key} style={[styles.slip, { borderColor: colour, backgroundColor: `${colour}26` }]}>
            <Box style={styles.clipped}>
              <Text variant="tiny" maxScale={1} style={[styles.title, done && styles.struck]}>
                {breakable(title)}
              </Text>
            </Box>
            {more > 0 && index === lines - 1 && (
              <Text variant="tiny" maxScale={1} style={styles.more}>{`+${more}`}</Text>
            )}
          </Box>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 3, paddingTop: 3 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  titles: { gap: 2, paddingRight: 2 },
  slip: { flexDirection: 'row', height: LINE - 2, paddingLeft: 1, borderLeftWidth: 2 },
  clipped: { flex: 1, overflow: 'hidden' },
  title: { flexShrink: 0, fontWeight: '400' },
  more: { flexShrink: 0, paddingHorizontal: 1 },
  struck: { textDecorationLine: 'line-through' },
});
