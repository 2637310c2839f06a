import { calendarOf } from '@otayori/core/agenda/calendar';
import { childrenOf, entriesOfItem, isWeekly } from '@otayori/core/agenda/entries';
import { editWithThings } from '@otayori/core/agenda/item-edits';
import { itemText, whenText } from '@otayori/core/agenda/item-text';
import { rainDateOf, thingsOf } from '@otayori/core/agenda/moves';
import type { CalendarDate } from '@otayori/core/dates';
import type { ActionItem } from '@otayori/core/wire/rows';
import * as CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import * as CloudRain from 'lucide-react-native/icons/cloud-rain';
import * as Pencil from 'lucide-react-native/icons/pencil';
import * as Send from 'lucide-react-native/icons/send';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { useFamily, useItem, useNotice, useReplicaStage } from '../../data/react/row-hooks';
import { common } from '../../i18n/common';
import { language } from '../../i18n/strings';
import { shortDate } from '../../i18n/wording';
import { shareFile, shareText } from '../../platform/share';
import { ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { useAction } from '../../ui/use-action';
import { Crop } from '../pages/Crop';
import { Assignee } from './Assignee';
import { ItemEditor } from './ItemEditor';
import { ItemFacts } from './ItemRow';
import { t } from './strings';
import { TickRow } from './Ticks';
import { useItemEdits, writeEdits } from './use-item-edits';
import { useNeighbours } from './use-neighbours';

interface ItemSheetProps {
  itemId: string;
  /** The day on which a weekly thing is looked at. */
  date?: CalendarDate;
  onClose: () => void;
}

function StoredItem({ item, date, onClose }: Omit<ItemSheetProps, 'itemId'> & { item: ActionItem }): ReactNode {
  const { edits } = useEngine();
  const toast = useToast();
  const family = useFamily();
  const notice = useNotice(item.noticeId) ?? null;
  const { items, household } = useNeighbours(item.noticeId);
  const itemEdits = useItemEdits(items);
  const [editing, setEditing] = useState(false);
  const things = thingsOf(item, items);
  const rainDay = rainDateOf(item, items)?.date;
  const postpone = (to: CalendarDate): void => {
    itemEdits.postpone(item, to);
    onClose();
  };
  const addToCalendar = useAction(async () => {
    if (!family) return;
    const entries = [item, ...things].flatMap((each) => entriesOfItem(each, household));
    const text = calendarOf(entries, { name: item.title, timeZone: family.timeZone, language });
    await shareFile({ name: `${item.title}.ics`, mime: 'text/calendar', text });
  });
  const share = useAction(async () => {
    const text = itemText({ item, things, children: childrenOf(item, notice, household.children) }, language);
    if ((await shareText(text)) === 'shared') return;
    toast({ message: common('copied') });
    onClose();
  });
  return (
    <Sheet
      title={item.title}
      onClose={onClose}
      actions={
        <>
          <Button variant="danger" label={common('delete')} onPress={() => itemEdits.remove(item)} />
          <Button icon={Pencil} label={common('edit')} onPress={() => setEditing(true)} />
        </>
      }
    >
      <Stack gap="xs">
        <Text variant="strong">{whenText({ ...item, time: null }, language) || common('noDate')}</Text>
        <ItemFacts item={item} household={household} />
        {item.note ? <Text selectable>{item.note}</Text> : null}
      </Stack>
      {notice && <Crop pages={notice.pages} place={item.place} />}
      <Assignee item={item} />
      <View>
        {(date || !isWeekly(item)) &&
          entriesOfItem(item, household, date).map((entry) => <TickRow key={entry.key} entry={entry} />)}
        {rainDay && (
          <Row icon={CloudRain} label={t('postpone', { date: shortDate(rainDay) })} onPress={() => postpone(rainDay)} />
        )}
        {item.date && <Row icon={CalendarPlus} label={t('addToCalendar')} onPress={addToCalendar.run} />}
        <Row icon={Send} label={t('shareText')} onPress={share.run} />
      </View>
      <ProblemBanner problem={addToCalendar.problem ?? share.problem} />
      {editing && (
        <ItemEditor
          item={item}
          notice={notice}
          doneLabel={common('save')}
          onDone={(patch) => {
            writeEdits(edits, editWithThings(item, patch, items));
            setEditing(false);
          }}
          onClose={() => setEditing(false)}
        />
      )}
    </Sheet>
  );
}

/** All that can be done with one item. It closes by itself when the item is deleted. */
export function ItemSheet({ itemId, date, onClose }: ItemSheetProps): ReactNode {
  const item = useItem(itemId);
  const complete = useReplicaStage() === 'complete';
  const gone = item ? item.deletedAt !== null : complete;
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (gone) close();
  }, [gone]);
  return item && !gone ? <StoredItem item={item} date={date} onClose={onClose} /> : null;
}
