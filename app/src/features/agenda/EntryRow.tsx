import type { Entry } from '@otayori/core/agenda/entries';
import { memo, type ReactNode } from 'react';
import { useItem } from '../../data/react/row-hooks';
import { kindName, longDate, shortDate } from '../../i18n/wording';
import { Checkbox } from '../../ui/Checkbox';
import { Box } from '../../ui/elements';

import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { SPACE } from '../../ui/theme';
import { DateMargin } from './DateMargin';
import { EntryFacts } from './EntryFacts';
import { EventThings } from './EventThings';
import { sameEntry } from './lines';
import { editEntry } from './open-entry';
import { t } from './strings';
import { useTick } from './use-tick';

interface EntryRowProps {
  entry: Entry;
  /** What is to be brought to this event or, where the entry is the first of them, to one that has left the list. */
  things: Entry[];
  onOpen: (entry: Entry) => void;
  /** Left out in a list of one day. Only a day's first row writes the date in the margin. */
  margin?: 'date' | 'ditto';
  /** The last row of its day is ruled through the margin. */
  endsDay?: boolean;
  /** Its day has come, so its things are listed to be ticked. */
  due?: boolean;
  /** It is of the day that a reminder led to. */
  pointedAt?: boolean;
  testID: string;
}

function ThingsTitle({ item }: Pick<Entry, 'item'>): ReactNode {
  const event = useItem(item.parentId);
  return event ? t('thingsFor', { event: event.title }) : kindName('bring');
}

function Row({ entry, things, onOpen, margin, endsDay, due = false, pointedAt, testID }: EntryRowProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const tick = useTick(entry);
  const { item, date } = entry;
  const gathered = things[0] === entry;
  const done = entry.done && !gathered;
  const inMargin = margin !== undefined && !largeText;
  return (
    <Box testID={testID} style={[styles.row, (endsDay || !inMargin) && styles.ruled]}>
      {inMargin && <DateMargin date={margin === 'date' ? date : null} marked={pointedAt} />}
      <Box style={[styles.body, inMargin && !endsDay && styles.ruled]}>
        <Box style={styles.line}>
          <Touchable
            onPress={() => onOpen(entry)}
            onLongPress={() => editEntry(entry)}
            style={[styles.words, inMargin && styles.indented, things.length > 0 && styles.continued]}
          >
            {margin && date && (
              <Text variant="label" style={inMargin ? styles.unseen : pointedAt && styles.marked}>
                {inMargin ? longDate(date) : shortDate(date)}
              </Text>
            )}
            <Text variant="strong" tone={done ? 'pencil' : 'ink'} style={done && styles.struck}>
              {gathered ? <ThingsTitle item={item} /> : item.title}
            </Text>
            <EntryFacts entry={entry} />
            <Box style={styles.source}>
              {/* The source keeps its room under who ticked, so that a tick changes no row's height. */}
              <Text variant="caption" tone="pencil" aria-hidden={done} style={done && styles.covered}>
                {entry.notice?.title ?? t('noPaper')}
              </Text>
              {done && (
                <Text variant="caption" tone="red" numberOfLines={1} style={styles.cover}>
                  {tick.stampedBy ? t('tickedBy', { name: tick.stampedBy }) : t('ticked')}
                </Text>
              )}
            </Box>
          </Touchable>
          <Box style={styles.tick}>{!gathered && <Checkbox {...tick} />}</Box>
        </Box>
        {things.length > 0 && (
          <Box style={inMargin && styles.indented}>
            <EventThings things={things} due={due} />
          </Box>
        )}
      </Box>
    </Box>
  );
}

export const EntryRow = memo(
  Row,
  ({ entry, things, ...before }, after) =>
    sameEntry(entry, after.entry) &&
    things.length === after.things.length &&
    things.every((thing, index) => sameEntry(thing, after.things[index])) &&
    Object.entries(before).every(([name, value]) => after[name as keyof typeof before] === value),
);

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row' },
  ruled: { borderBottomWidth: 1, borderColor: colours.rule },
  marked: { alignSelf: 'flex-start', backgroundColor: colours.marker },
  body: { flex: 1 },
  line: { flexDirection: 'row' },
  words: { position: 'relative', flex: 1, gap: 3, paddingVertical: 10 },
  indented: { paddingLeft: SPACE.m },
  continued: { paddingBottom: 0 },
  tick: { paddingTop: SPACE.xs },

  struck: { textDecorationLine: 'line-through' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  source: { position: 'relative' },
  covered: { opacity: 0 },
  cover: { position: 'absolute', left: 0, right: 0 },
}));
