import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { common } from '../i18n/common';
import { useBrowserBack, useUnloadWarning } from '../platform/browser-leaving';
import { Dialog } from './Dialog';
import { goBack } from './go-back';

export function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }): ReactNode {
  return (
    <Dialog
      danger
      title={common('discardTitle')}
      message={common('discardMessage')}
      confirmLabel={common('discard')}
      cancelLabel={common('keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}

interface LeaveGuard {
  /** To be rendered anywhere in the screen. */
  question: ReactNode;
  /** Call it after saving, before navigating away. */
  release: () => void;
}

/** Asks before a screen with unsaved text is left, by its button, a gesture or the system's Back. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<{ leave: () => void } | null>(null);
  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (released.current) leave();
    else setHeld({ leave });
  });
  useBrowserBack('screen', useIsFocused() && unsaved ? goBack : null);
  useUnloadWarning(unsaved);
  return {
    question: held && <DiscardDialog onDiscard={held.leave} onKeep={() => setHeld(null)} />,
    release() {
      released.current = true;
    },
  };
}
