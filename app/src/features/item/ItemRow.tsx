import { entriesOfItem, type Household } from '@otayori/core/agenda/entries';
import { whenText } from '@otayori/core/agenda/item-text';
import type { ActionItem } from '@otayori/core/wire/rows';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../data/react/time-hooks';
import { common } from '../../i18n/common';
import { language } from '../../i18n/strings';
import { kindName, listed, shortDate, yen } from '../../i18n/wording';
import { Mark, Slip } from '../../ui/Slip';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { SPACE, TARGET } from '../../ui/theme';
import { DateMargin } from '../agenda/DateMargin';
import { EntryFacts } from '../agenda/EntryFacts';
import { t as agendaWords } from '../agenda/strings';
import { useMemberName } from '../agenda/use-tick';
import { t } from './strings';

interface ItemRowProps {
  item: ActionItem;
  household: Household;
  /** The row above it, which may have written the same day in the margin already. */
  previous?: ActionItem;
  onPress: () => void;
  trailing?: ReactNode;
  /** Under the words, right of the margin. */
  children?: ReactNode;
  testID: string;
}

/** The item's kind, time and sum, and its children unless they go without saying. */
export function ItemFacts({ item, household }: Pick<ItemRowProps, 'item' | 'household'>): ReactNode {
  const [entry] = entriesOfItem(item, household);
  if (!entry) return null;
  const ofNotice = entry.notice?.childIds ?? [];
  const named = entry.siblings.length > 1 || ofNotice.length !== 1 || ofNotice[0] !== entry.child?.id;
  return (
    <Inline>
      {named && entry.siblings.map(({ id, name, color }) => <Slip key={id} label={name} colour={color} />)}
      <EntryFacts entry={{ ...entry, child: null, unchecked: false }} />
      {item.doubt && <Mark tone="amber" label={t('doubtful')} />}
    </Inline>
  );
}

/** One item of a notice on a ruled line, with its day in the margin. */
export function ItemRow({ item, household, previous, onPress, trailing, children, testID }: ItemRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { largeText } = useTheme();
  const { date, kind, title, note } = item;
  const assignee = useMemberName(item.assigneeId);
  const names = entriesOfItem(item, household).flatMap(({ child }) => child?.name ?? []);
  const label = [
    kindName(kind),
    title,
    whenText(item, language) || common('noDate'),
    listed(names),
    item.amountYen && yen(item.amountYen),
    assignee && agendaWords('assignee', { name: assignee }),
    item.doubt && t('doubtful'),
    note,
  ];
  // The margin has no room for a year, nor for saying that there is no date.
  const writesDay = date ? largeText || shortDate(date, today) !== shortDate(date) : !item.weekdays.length;
  return (
    <View testID={testID} style={styles.row}>
      {!largeText && <DateMargin date={previous?.date === date ? null : date} />}
      <View style={[styles.body, !largeText && styles.indented]}>
        <View style={styles.line}>
          <Touchable
            aria-label={label.filter(Boolean).join(', ')}
            onPress={onPress}
            style={[styles.words, largeText && styles.roomy]}
          >
            {writesDay && (
              <Text variant="label" tone={date ? 'ink' : 'pencil'}>
                {date ? shortDate(date, today) : common('noDate')}
              </Text>
            )}
            <Text variant="strong">{title}</Text>
            <ItemFacts item={item} household={household} />
            {note ? (
              <Text variant="caption" tone="pencil" numberOfLines={largeText ? undefined : 2}>
                {note}
              </Text>
            ) : null}
          </Touchable>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.rule },
  body: { flex: 1 },
  indented: { paddingLeft: SPACE.m },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexBasis: '50%', minHeight: TARGET, gap: 3, paddingVertical: 10 },
  roomy: { flexBasis: '80%' },
}));
