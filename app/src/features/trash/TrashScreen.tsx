import { daysBetween } from '@otayori/core/dates';
import { LIMITS } from '@otayori/core/limits';
import * as Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useReplicaStage, useTrashedNotices } from '../../data/react/row-hooks';
import { useToday } from '../../data/react/time-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { common } from '../../i18n/common';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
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

/** The ids are fixed when the question is asked, so a notice that another member deletes meanwhile stays. */
interface Erasure {
  ids: string[];
  question: string;
}

function TrashedNotice({ notice, onErase }: { notice: NoticeRow; onErase: (erasure: Erasure) => void }): ReactNode {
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
        <>
          <Button variant="quiet" label={t('restore')} fullLabel={t('restoreNamed', { title })} onPress={restore} />
          <IconButton
            icon={Trash}
            tone="red"
            label={t('eraseNamed', { title })}
            onPress={() => onErase({ ids: [notice.id], question: t('eraseQuestion', { title }) })}
          />
        </>
      }
    />
  );
}

export function TrashScreen(): ReactNode {
  const { edits } = useEngine();
  const notices = useTrashedNotices();
  const complete = useReplicaStage() === 'complete';
  const [erasure, setErasure] = useState<Erasure | null>(null);
  const hint = t('hint', { days: LIMITS.trashDays });
  const askToEmpty = (): void =>
    setErasure({ ids: notices.map(({ id }) => id), question: t('emptyQuestion', { count: notices.length }) });
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={notices.length > 1 ? <Button variant="danger" label={t('emptyTrash')} onPress={askToEmpty} /> : null}
    >
      <List
        items={notices}
        keyOf={({ id }) => id}
        draw={(notice) => <TrashedNotice notice={notice} onErase={setErasure} />}
        header={
          notices.length > 0 ? (
            <Text variant="caption" tone="pencil" style={{ paddingBottom: SPACE.m }}>
              {hint}
            </Text>
          ) : null
        }
        empty={complete ? <EmptyState title={t('empty')} message={hint} /> : <Loading />}
      />
      {erasure && (
        <Dialog
          danger
          title={erasure.question}
          message={t('eraseMessage')}
          confirmLabel={t('erase')}
          onConfirm={() => {
            for (const id of erasure.ids) edits.eraseNotice(id);
            setErasure(null);
          }}
          onCancel={() => setErasure(null)}
        />
      )}
    </Screen>
  );
}
