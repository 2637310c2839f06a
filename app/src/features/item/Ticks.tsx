import type { Entry } from '@otayori/core/agenda/entries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../ui/Checkbox';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { t as agenda } from '../agenda/strings';
import { useTick } from '../agenda/use-tick';
import { t } from './strings';

function Tick({ entry }: { entry: Entry }): ReactNode {
  return (
    <View style={styles.tick}>
      <Checkbox {...useTick(entry)} />
      {entry.siblings.length > 1 && (
        <Text variant="tiny" tone="pencil" numberOfLines={1} aria-hidden style={styles.name}>
          {entry.child?.name}
        </Text>
      )}
    </View>
  );
}

/** One item's rings: one, or one for each sibling with the name beneath. */
export function Ticks({ entries }: { entries: Entry[] }): ReactNode {
  return (
    <View style={styles.ticks}>
      {entries.map((entry) => (
        <Tick key={entry.key} entry={entry} />
      ))}
    </View>
  );
}

/** A ring on a line that says who ticked it. */
export function TickRow({ entry }: { entry: Entry }): ReactNode {
  const tick = useTick(entry);
  const done = tick.stampedBy ? agenda('tickedBy', { name: tick.stampedBy }) : agenda('ticked');
  const state = tick.checked ? done : t('notDone');
  const name = entry.siblings.length > 1 ? entry.child?.name : undefined;
  return <Row label={name ?? state} detail={name && state} trailing={<Checkbox {...tick} />} />;
}

const styles = StyleSheet.create({
  ticks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', flexShrink: 1 },
  tick: { alignItems: 'center', maxWidth: 96 },
  name: { marginTop: -8, marginBottom: 4, marginHorizontal: 4 },
});
