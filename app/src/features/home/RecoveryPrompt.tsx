import * as KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useUser } from '../../data/react/session-hooks';
import { Banner } from '../../ui/Banner';
import { RecoverySheet } from '../settings/RecoverySheet';
import { t } from './strings';

/** Dismissed, it returns at the next start, until the code is saved. */
export function RecoveryPrompt(): ReactNode {
  const saved = useUser()?.recoveryCodeSaved ?? true;
  const [state, setState] = useState<'offered' | 'open' | 'dismissed'>('offered');
  if (saved || state === 'dismissed') return null;
  return (
    <>
      <Banner
        tone="pencil"
        icon={KeyRound}
        message={t('recoveryPrompt')}
        action={{ label: t('recoveryAction'), onPress: () => setState('open') }}
        onDismiss={() => setState('dismissed')}
      />
      {state === 'open' && <RecoverySheet onClose={() => setState('offered')} />}
    </>
  );
}
