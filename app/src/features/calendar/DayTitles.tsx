import type { NestedEntry } from '@otayori/core/agenda/groups';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/ThemeProvider';

const LINE = 17;

/** The room under a day's numeral that shows this many titles. */
export const heightOfTitles = (lines: number): number => lines * LINE;

/** A glimpse of a day in its cell of the month. The day's list has the whole words, at the user's size. */
export function DayTitles({ rows, lines }: { rows: NestedEntry[]; lines: number }): ReactNode {
  const { colours } = useTheme();
  const shown = rows.slice(0, lines);
  const more = rows.length - shown.length;
  return (
    <View aria-hidden style={styles.titles}>
      {shown.map(({ entry: { key, item, child, done } }, index) => {
        const colour = child?.color ?? colours.edge;
        return (
          <View key={key} style={[styles.slip, { borderColor: colour, backgroundColor: `${colour}26` }]}>
            <View style={styles.clipped}>
              <Text variant="tiny" maxScale={1} style={[styles.title, done && styles.struck]}>
                {item.title}
              </Text>
            </View>
            {more > 0 && index === lines - 1 && (
              <Text variant="tiny" maxScale={1} style={styles.more}>{`+${more}`}</Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2, paddingRight: 2 },
  slip: { flexDirection: 'row', height: LINE - 2, paddingLeft: 1, borderLeftWidth: 2 },
  clipped: { flex: 1, overflow: 'hidden' },
  // Wider than its cell, so that no ellipsis takes the place of one of the four characters that fit.
  title: { width: 400, flexShrink: 0, fontWeight: '400' },
  more: { flexShrink: 0, paddingHorizontal: 1 },
  struck: { textDecorationLine: 'line-through' },
});
