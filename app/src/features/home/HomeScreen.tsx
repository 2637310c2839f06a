import type { Bag } from '@otayori/core/agenda/day';
import type { Entry } from '@otayori/core/agenda/entries';
import { router, useLocalSearchParams } from 'expo-router';
import * as CheckCheck from 'lucide-react-native/icons/check-check';
import * as Pencil from 'lucide-react-native/icons/pencil';
import * as Search from 'lucide-react-native/icons/search';
import * as Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { useHasNotices, useReplicaStage } from '../../data/react/row-hooks';
import { longDate, shortDate } from '../../i18n/wording';
import { Button, IconButton } from '../../ui/Button';
import { Box } from '../../ui/elements';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SectionHeading } from '../../ui/Section';
import { Inline, Stack } from '../../ui/Stack';
import { EmptyState, Loading } from '../../ui/States';
import { useTheme } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { EntryRow } from '../agenda/EntryRow';
import { openEntry } from '../agenda/open-entry';
import { useChildFilter } from '../agenda/use-child-filter';
import { NoNotices } from '../notices/NoNotices';
import { QueuePrompts } from '../queue/QueuePrompts';
import { ReminderPrompt } from '../settings/ReminderPrompt';
import { SideBySide, useNoticePane } from '../shell/SideBySide';
import { t as shell } from '../shell/strings';
import { BagMemo } from './BagMemo';
import { RecoveryPrompt } from './RecoveryPrompt';
import { t } from './strings';
import { type HomeLine, useHome } from './use-home';

/** A line, not the list's header: the list leaves a header out when it guesses which rows show, and draws too many. */
const LEAD: HomeLine = { key: 'lead', group: null, row: null };

const keyOf = ({ key }: HomeLine): string => key;

/** How many lines fill a phone's screen. Four things of the bag memo are about as high as one. */
function screenful(bags: Bag[] = []): number {
  const things = bags.reduce((sum, { checklist }) => sum + checklist.length, 0);
  return Math.max(3, 9 - bags.length - Math.ceil(things / 4));
}

function NothingListed(): ReactNode {
  const stage = useReplicaStage();
  const hasNotices = useHasNotices();
  if (stage === 'loading' || (stage === 'current' && !hasNotices)) return <Loading />;
  return hasNotices ? <EmptyState drawing="wellDone" title={t('allDone')} message={t('allDoneHint')} /> : <NoNotices />;
}

export function HomeScreen(): ReactNode {
  const { refresh } = useEngine();
  const { largeText } = useTheme();
  const { date: remindedOf } = useLocalSearchParams<{ date?: string }>();
  const hasNotices = useHasNotices();
  const filter = useChildFilter();
  const { today, lines, bag } = useHome(filter.passes);
  const pane = useNoticePane();
  const open = useCallback((entry: Entry) => openEntry(entry, pane.open), [pane.open]);
  const data = useMemo(() => [LEAD, ...lines], [lines]);
  const reminded =
    remindedOf && remindedOf !== bag?.day ? data.findIndex(({ row }) => row?.entry.date === remindedOf) : -1;

  const lead = (
    <Stack gap="s">
      {filter.chips && <Box style={styles.filter}>{filter.chips}</Box>}
      <QueuePrompts />
      {bag && (bag.bags.length > 0 || (bag.day > today && lines.length > 0)) && <BagMemo {...bag} today={today} />}
      {hasNotices && (
        <Box>
          <ReminderPrompt quiet />
          <RecoveryPrompt />
        </Box>
      )}
    </Stack>
  );

  const lineOf = ({ group, row }: HomeLine): ReactNode => {
    if (!group) return lead;
    return row ? (
      <EntryRow
        {...row}
        testID={`entry-${group}`}
        due={group === 'today'}
        pointedAt={row.entry.date === remindedOf}
        onOpen={open}
      />
    ) : (
      <Box style={styles.group}>
        <SectionHeading title={t(group)} tone={group === 'overdue' ? 'red' : 'ink'} />
      </Box>
    );
  };

  const foot = (
    <>
      {lines.length === 0 && <NothingListed />}
      {(hasNotices || lines.length > 0) && (
        <Inline style={styles.foot}>
          <Button variant="quiet" icon={Pencil} label={t('addItem')} onPress={() => router.push('/item/new')} />
          <Button variant="quiet" icon={CheckCheck} label={t('done')} onPress={() => router.push('/done')} />
        </Inline>
      )}
    </>
  );

  return (
    <SideBySide pane={pane}>
      <Screen
        title={largeText ? shortDate(today) : longDate(today)}
        back={false}
        scroll={false}
        tools={
          <>
            <IconButton icon={Search} label={shell('search')} onPress={() => router.push('/search')} />
            <IconButton icon={Settings} label={shell('settings')} onPress={() => router.push('/settings')} />
          </>
        }
      >
        <List
          items={data}
          keyOf={keyOf}
          draw={lineOf}
          screenful={screenful(bag?.bags)}
          reveal={remindedOf && reminded >= 0 ? { index: reminded, reason: remindedOf } : undefined}
          onRefresh={refresh}
          footer={foot}
        />
      </Screen>
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: -SPACE.l },
  group: { paddingTop: 20 },
  foot: { justifyContent: 'center', paddingTop: SPACE.l },
});
