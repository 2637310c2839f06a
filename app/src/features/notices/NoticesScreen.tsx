import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { useReplicaStage } from '../../data/react/row-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { Button, IconButton } from '../../ui/Button';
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
          data={notices}
          initialNumToRender={7}
          onRefresh={refresh}
          renderItem={({ item }) => <NoticeCard notice={item} current={item.id === pane.shown?.id} onOpen={open} />}
          ListHeaderComponent={
            <Stack gap="xs" style={styles.lead}>
              <SearchEntrance />
              <View style={styles.chips}>{chips}</View>
              <QueuePrompts />
            </Stack>
          }
          ListEmptyComponent={complete ? nothing : <Loading />}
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
