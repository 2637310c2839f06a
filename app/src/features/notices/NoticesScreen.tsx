import { router } from 'expo-router';
import * as Search from 'lucide-react-native/icons/search';
import * as Tags from 'lucide-react-native/icons/tags';
import * as Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { useReplicaStage } from '../../data/react/row-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { Button, IconButton } from '../../ui/Button';
import { Box } from '../../ui/elements';
import { useFieldStyles } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { EmptyState, Loading } from '../../ui/States';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SPACE } from '../../ui/theme';
import { QueuePrompts } from '../queue/QueuePrompts';
import { SideBySide, useNoticePane } from '../shell/SideBySide';
import { t as shell } from '../shell/strings';
import { NoNotices } from './NoNotices';
import { NoticeCard } from './NoticeCard';
import { t } from './strings';
import { useNoticeFilter } from './use-notice-filter';

function SearchEntrance(): ReactNode {
  const field = useFieldStyles();
  return (
    <Touchable onPress={() => router.push('/search')} style={[field.box, styles.search]}>
      <Icon glyph={Search} tone="accent" size={20} />
      <Text tone="pencil">{t('searchField')}</Text>
    </Touchable>
  );
}

export function NoticesScreen(): ReactNode {
  const { refresh } = useEngine();
  const complete = useReplicaStage() === 'complete';
  const { notices, chips, clear } = useNoticeFilter();
  const pane = useNoticePane();
  const open = useCallback(
    ({ id, status }: NoticeRow) => {
      if (status === 'confirmed') pane.open({ id });
      else router.push(`/notice/${id}/${status === 'ready' ? 'review' : 'processing'}`);
    },
    [pane.open],
  );
  const nothing = clear ? (
    <EmptyState drawing="search" title={t('noMatch')}>
      <Button variant="quiet" label={t('clearFilters')} onPress={clear} />
    </EmptyState>
  ) : (
    <NoNotices />
  );
  return (
    <SideBySide pane={pane}>
      <Screen
        title={shell('notices')}
        back={false}
        scroll={false}
        tools={
          <>
            <IconButton icon={Tags} label={t('tags')} onPress={() => router.push('/tags')} />
            <IconButton icon={Trash} label={t('trash')} onPress={() => router.push('/trash')} />
          </>
        }
      >
        <List
          items={notices}
          keyOf={({ id }) => id}
          onRefresh={refresh}
          draw={(notice) => <NoticeCard notice={notice} current={notice.id === pane.shown?.id} onOpen={open} />}
          header={
            <Stack gap="xs" style={styles.lead}>
              <SearchEntrance />
              <Box style={styles.chips}>{chips}</Box>
              <QueuePrompts />
            </Stack>
          }
          empty={complete ? nothing : <Loading />}
        />
      </Screen>
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  lead: { paddingTop: SPACE.xs },
  search: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  chips: { marginHorizontal: -SPACE.l },
});
