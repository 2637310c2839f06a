import type { ReactNode } from 'react';
import { common } from '../i18n/common';
import { ProblemBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useAction } from './use-action';

interface DialogProps {
  title: string;
  message: string;
  /** Names what will happen, such as "Delete". */
  confirmLabel: string;
  /** The dialog stays open while a promise is pending, and shows why it failed. Close it once this succeeds. */
  onConfirm: () => unknown;
  onCancel: () => void;
  cancelLabel?: string;
  danger?: boolean;
}

/** A question with two answers, both in reach of the thumb. Open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  danger,
}: DialogProps): ReactNode {
  const confirm = useAction(onConfirm);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button variant="secondary" label={cancelLabel ?? common('cancel')} onPress={onCancel} />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={confirm.busy}
            onPress={confirm.run}
          />
        </>
      }
    >
      <Text>{message}</Text>
      <ProblemBanner problem={confirm.problem} />
    </Sheet>
  );
}
