import { daysBetween } from '@otayori/core/dates';
import { LIMITS } from '@otayori/core/limits';
import type { ReactNode } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useReplicaStage, useTrashedNotices } from '../../data/react/row-hooks';
import { useToday } from '../../data/react/time-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { common } from '../../i18n/common';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/States';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { SPACE } from '../../ui/theme';
import { useWallClock } from '../family/use-wall-clock';
import { Thumbnail } from '../notices/Thumbnail';
import { t } from './strings';

function TrashedNotice({ notice }: { notice: NoticeRow }): ReactNode {
  const { edits } = useEngine();
  const toast = useToast();
  const wallClockOf = useWallClock();
  const age = daysBetween(wallClockOf(notice.deletedAt ?? notice.updatedAt).date, useToday());
  const title = notice.title || common('untitled');
  const restore = (): void => {
    edits.restoreNotice(notice.id);
    toast({
      message: t('restored', { title }),
      action: { label: common('undo'), onPress: () => edits.deleteNotice(notice.id) },
    });
  };
  return (
    <Row
      leading={<Thumbnail page={notice.pages[0]} width={40} />}
      label={title}
      detail={t('daysLeft', { count: Math.max(0, LIMITS.trashDays - age) })}
      trailing={
        <Button variant="quiet" label={t('restore')} fullLabel={t('restoreNamed', { title })} onPress={restore} />
      }
    />
  );
}

export function TrashScreen(): ReactNode {
  const notices = useTrashedNotices();
  const complete = useReplicaStage() === 'complete';
  const hint = t('hint', { days: LIMITS.trashDays });
  return (
    <Screen title={t('title')} scroll={false}>
      <List
        data={notices}
        renderItem={({ item }) => <TrashedNotice notice={item} />}
        ListHeaderComponent={
          notices.length > 0 ? (
            <Text variant="caption" tone="pencil" style={{ paddingBottom: SPACE.m }}>
              {hint}
            </Text>
          ) : null
        }
        ListEmptyComponent={complete ? <EmptyState title={t('empty')} message={hint} /> : <Loading />}
      />
    </Screen>
  );
}
