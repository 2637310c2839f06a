import { type ReactNode, useState } from 'react';
import { useUnloadWarning } from '../platform/browser-leaving';
import { Sheet } from './Sheet';
import { DiscardDialog } from './use-leave-guard';

interface FormSheetProps {
  title: string;
  /** Closing asks first while this holds. */
  unsaved: boolean;
  onClose: () => void;
  actions: ReactNode;
  children: ReactNode;
}

export function FormSheet({ unsaved, onClose, children, ...sheet }: FormSheetProps): ReactNode {
  const [asking, setAsking] = useState(false);
  useUnloadWarning(unsaved);
  return (
    <Sheet {...sheet} onClose={unsaved ? () => setAsking(true) : onClose}>
      {children}
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}
