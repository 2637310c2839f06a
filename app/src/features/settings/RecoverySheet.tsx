import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { usePublicUrl, useUser } from '../../data/react/session-hooks';
import { Banner, ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Code } from '../../ui/Code';
import { ShareButtons } from '../../ui/ShareButtons';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { t } from './strings';

/** The server keeps only a hash, so a code is seen once; making one ends the one before. */
export function RecoverySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { account, edits } = useEngine();
  const server = usePublicUrl();
  const saved = useUser()?.recoveryCodeSaved;
  const [code, setCode] = useState<string | null>(null);
  const make = useAction(async () => setCode(await account.recoveryCode()));
  const finish = (): void => {
    edits.patchUser({ recoveryCodeSaved: true });
    onClose();
  };
  return (
    <Sheet
      title={t('recovery')}
      onClose={onClose}
      actions={
        code ? (
          <Button label={t('recoveryKept')} onPress={finish} />
        ) : (
          <Button label={t(saved ? 'recoveryRemake' : 'recoveryMake')} busy={make.busy} onPress={make.run} />
        )
      }
    >
      {code && <Code code={code} testID="recovery-code" />}
      <Text>{t('recoveryWhy')}</Text>
      {saved && !code && <Banner tone="amber" message={t('recoveryReplaces')} />}

      {code && <ShareButtons text={code} message={t('recoveryMessage', { code, server })} />}
      <ProblemBanner problem={make.problem} />
    </Sheet>
  );
}
