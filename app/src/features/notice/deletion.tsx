import * as Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import type { NoticeRow } from '../../data/replica/rows';
import { common } from '../../i18n/common';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { useToast } from '../../ui/Toast';
import { t } from './strings';

interface Deletion {
  ask(): void;
  /** Without the question, where the button was an answer already. */
  now(): void;
  /** To be rendered. */
  question: ReactNode;
}

export function useNoticeDeletion({ id }: NoticeRow, onDeleted: () => void): Deletion {
  const { edits } = useEngine();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const now = (): void => {
    setAsking(false);
    edits.deleteNotice(id);
    toast({ message: t('deleted'), action: { label: common('undo'), onPress: () => edits.restoreNotice(id) } });
    onDeleted();
  };
  return {
    ask: () => setAsking(true),
    now,
    question: asking && (
      <Dialog
        danger
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={common('delete')}
        onConfirm={now}
        onCancel={() => setAsking(false)}
      />
    ),
  };
}

/** For a notice that is open while another member deletes it. Nothing for any other. */
export function DeletedBanner({ notice }: { notice: NoticeRow }): ReactNode {
  const { edits } = useEngine();
  if (!notice.deletedAt) return null;
  return (
    <Banner
      tone="amber"
      icon={Trash}
      message={t('inTrash')}
      action={{ label: t('restore'), onPress: () => edits.restoreNotice(notice.id) }}
    />
  );
}
