import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { useParting } from '../family/use-parting';
import { RecoverySheet } from './RecoverySheet';
import { t } from './strings';

/** A forgotten device may have held the only credential, so the recovery code is offered before that. */
export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { session } = useEngine();
  const { part, question } = useParting();
  const [step, setStep] = useState<'choice' | 'forget' | 'recovery'>('choice');
  const signOut = useAction((forget: boolean) => part((options) => session.signOut({ ...options, forget })));
  const forgetting = (
    <>
      <Button variant="danger" label={t('forgetConfirm')} busy={signOut.busy} onPress={() => signOut.run(true)} />
      <Button label={t('recovery')} onPress={() => setStep('recovery')} />
    </>
  );
  return (
    <Sheet title={t('signOut')} onClose={onClose} actions={step !== 'choice' && forgetting}>
      <Text>{t(step === 'choice' ? 'signOutMessage' : 'forgetMessage')}</Text>
      {step === 'choice' && (
        <View>
          <Row label={t('remember')} detail={t('rememberDetail')} chevron onPress={() => signOut.run(false)} />
          <Row label={t('forget')} detail={t('forgetDetail')} chevron onPress={() => setStep('forget')} />
        </View>
      )}
      <ProblemBanner problem={signOut.problem} />
      {step === 'recovery' && <RecoverySheet onClose={() => setStep('forget')} />}
      {question}
    </Sheet>
  );
}
