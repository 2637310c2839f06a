import type { ReactNode } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useMembers } from '../../data/react/row-hooks';
import { Dialog } from '../../ui/Dialog';
import { t } from './strings';

const BY_MEMBERS = ['deleteAlone', 'deleteLast'] as const;

export function DeleteAccountDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { session } = useEngine();
  const message = t(BY_MEMBERS[useMembers().length] ?? 'deleteMessage');
  return (
    <Dialog
      danger
      title={t('deleteTitle')}
      message={message}
      confirmLabel={t('deleteAccount')}
      onConfirm={session.deleteAccount}
      onCancel={onCancel}
    />
  );
}
