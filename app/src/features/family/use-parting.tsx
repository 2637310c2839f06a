import { type ReactNode, useState } from 'react';
import { codeOf } from '../../data/problem';
import { Dialog } from '../../ui/Dialog';
import { t } from './strings';

type Parting = (options: { discardUnsent: boolean }) => Promise<void>;

/** Runs a sign-out or a leaving, and asks before it drops changes that could not be sent. */
export function useParting(): { part: (parting: Parting) => Promise<void>; question: ReactNode } {
  const [held, setHeld] = useState<{ parting: Parting } | null>(null);
  return {
    part: (parting) =>
      parting({ discardUnsent: false }).catch((error) => {
        if (codeOf(error) !== 'UNSENT_CHANGES') throw error;
        setHeld({ parting });
      }),
    question: held && (
      <Dialog
        danger
        title={t('unsentTitle')}
        message={t('unsentMessage')}
        confirmLabel={t('unsentConfirm')}
        onConfirm={() => held.parting({ discardUnsent: true })}
        onCancel={() => setHeld(null)}
      />
    ),
  };
}
