import { entriesOfItem } from '@otayori/core/agenda/entries';
import { editWithThings } from '@otayori/core/agenda/item-edits';
import { findMoves, type Move, rainDateOf } from '@otayori/core/agenda/moves';
import { arrangeItems } from '@otayori/core/agenda/review';
import type { ActionItem } from '@otayori/core/wire/rows';
import * as CloudRain from 'lucide-react-native/icons/cloud-rain';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import type { NoticeRow } from '../../data/replica/rows';
import { kindName, shortDate } from '../../i18n/wording';
import { Button } from '../../ui/Button';
import { KindLabel } from '../../ui/KindLabel';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { SPACE, TARGET } from '../../ui/theme';
import { FoldedRows } from '../item/FoldedRows';
import { ItemRow } from '../item/ItemRow';
import { ItemSheet } from '../item/ItemSheet';
import { t as itemWords } from '../item/strings';
import { Ticks } from '../item/Ticks';
import { useItemEdits, writeEdits } from '../item/use-item-edits';
import { useNeighbours } from '../item/use-neighbours';
import { Crop } from '../pages/Crop';
import { answerMove } from '../review/draft';
import { MoveOffer } from '../review/MoveOffer';
import { t as reviewWords } from '../review/strings';
import { t } from './strings';

interface NoticeItemsProps {
  notice: NoticeRow;
  own: ActionItem[];
  /** The item by which the parent came: it is scrolled to, and shown with its line of the paper. */
  itemId?: string;
  reveal: (target: View | null) => void;
}

/** A notice's items with their ticks, after any change of date that nobody has answered yet. */
export function NoticeItems({ notice, own, itemId, reveal }: NoticeItemsProps): ReactNode {
  const styles = useStyles();
  const { edits } = useEngine();
  const { items, notices, household } = useNeighbours(notice.id);
  const itemEdits = useItemEdits(items);
  const [opened, open] = useState<string | null>(null);
  const moves = useMemo(() => findMoves(notice, items, notices), [notice, items, notices]);
  const { shown, folded } = arrangeItems(own, notice, household.children, ({ id }) => id === itemId);
  const ticksOf = (item: ActionItem): ReactNode =>
    !item.weekdays.length && <Ticks entries={entriesOfItem(item, household)} />;
  const answer = (move: Move, accepted: boolean): void => {
    const list = answerMove(move, accepted, items);
    if (accepted) itemEdits.withUndo(list, t('moved', { title: move.earlier.title, date: shortDate(move.to) }));
    else writeEdits(edits, list);
  };
  return (
    <>
      {moves.map((move) => (
        <MoveOffer key={move.later.id} move={move} onAnswer={(accepted) => answer(move, accepted)} />
      ))}
      <Section title={reviewWords('items')}>
        {!own.length && (
          <Text tone="pencil" style={styles.none}>
            {t('noItems')}
          </Text>
        )}
        {shown.map(({ item, things }, at) => {
          const rainDay = rainDateOf(item, items)?.date;
          const cameBy = item.id === itemId;
          return (
            <View key={item.id} ref={cameBy ? reveal : undefined} style={cameBy && styles.cameBy}>
              <ItemRow
                testID="notice-item"
                item={item}
                household={household}
                previous={shown[at - 1]?.item}
                onPress={() => open(item.id)}
                trailing={ticksOf(item)}
              >
                {cameBy && (
                  <View style={styles.crop}>
                    <Crop pages={notice.pages} place={item.place} />
                  </View>
                )}
                {things.length > 0 && <KindLabel kind="bring" />}
                {things.map((thing) => (
                  <View key={thing.id} style={styles.thing}>
                    <Touchable
                      aria-label={`${kindName('bring')}, ${thing.title}`}
                      onPress={() => open(thing.id)}
                      style={styles.name}
                    >
                      <Text>{thing.title}</Text>
                    </Touchable>
                    {ticksOf(thing)}
                  </View>
                ))}
                {rainDay && (
                  <Button
                    variant="quiet"
                    icon={CloudRain}
                    label={itemWords('postpone', { date: shortDate(rainDay) })}
                    onPress={() => itemEdits.postpone(item, rainDay)}
                    style={styles.postpone}
                  />
                )}
              </ItemRow>
            </View>
          );
        })}
        <FoldedRows
          groups={folded}
          household={household}
          onOpen={({ id }) => open(id)}
          onRestore={(item) => writeEdits(edits, editWithThings(item, { kept: true }, items))}
        />
      </Section>
      {opened && <ItemSheet itemId={opened} onClose={() => open(null)} />}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  none: { paddingTop: SPACE.m },
  cameBy: { backgroundColor: colours.accentWash },
  crop: { paddingRight: SPACE.s, paddingBottom: SPACE.s },
  thing: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  postpone: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));
