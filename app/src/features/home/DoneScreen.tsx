import { compareEntries, entriesOf } from '@otayori/core/agenda/entries';
import { nestThings } from '@otayori/core/agenda/groups';
import { type ReactNode, useMemo } from 'react';
import { useAllItems, useReplicaStage } from '../../data/react/row-hooks';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/States';
import { EntryRow } from '../agenda/EntryRow';
import { datedLines } from '../agenda/lines';
import { openEntry } from '../agenda/open-entry';
import { useHousehold } from '../agenda/use-household';
import { useLingering } from '../agenda/use-lingering';
import { t } from './strings';

/** What has been ticked, the latest day first. */
export function DoneScreen(): ReactNode {
  const { items, notices } = useAllItems();
  const household = useHousehold(notices);
  const complete = useReplicaStage() === 'complete';
  const entries = useLingering(
    useMemo(() => entriesOf(items, household), [items, household]),
    'done',
  );
  const lines = useMemo(
    () =>
      datedLines(
        nestThings([...entries].sort((a, b) => (a.date === b.date ? compareEntries(a, b) : compareEntries(b, a)))),
      ),
    [entries],
  );
  return (
    <Screen title={t('done')} scroll={false}>
      <List
        items={lines}
        keyOf={({ entry }) => entry.key}
        draw={(line) => <EntryRow {...line} testID="entry-done" onOpen={openEntry} />}
        empty={complete ? <EmptyState title={t('doneEmpty')} message={t('doneEmptyHint')} /> : <Loading />}
      />
    </Screen>
  );
}
