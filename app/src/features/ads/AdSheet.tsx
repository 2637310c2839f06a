import { type ReactNode, useState } from 'react';
import { common } from '../../i18n/common';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SponsorCard } from './SponsorCard';
import { t } from './strings';
import { useRewardedAd } from './use-rewarded-ad';

interface AdProps {
  onEnd: (rewarded: boolean) => void;
}

function RunningAd({ onEnd }: AdProps): ReactNode {
  const stage = useRewardedAd(onEnd);
  if (stage.name === 'unavailable') {
    return (
      <>
        <Banner tone="red" message={t('unavailable')} />
        <Text>{t('unavailableWhy')}</Text>
      </>
    );
  }
  if (stage.name !== 'card') return <ProgressBar label={t(stage.name)} value={null} />;
  const { view, secondsLeft } = stage;
  return (
    <>
      <SponsorCard view={view} />
      <ProgressBar
        label={secondsLeft ? t('secondsLeft', { count: secondsLeft }) : t('verifying')}
        value={1 - secondsLeft / view.seconds}
      />
    </>
  );
}

/** `agreed` skips the question, where the button that opened it has asked already. */
export function AdSheet({ agreed = false, onEnd }: AdProps & { agreed?: boolean }): ReactNode {
  const [running, setRunning] = useState(agreed);
  const cancel = (): void => onEnd(false);
  return (
    <Sheet
      title={t('title')}
      onClose={cancel}
      actions={
        <>
          <Button variant="secondary" label={common('cancel')} onPress={cancel} />
          {!running && <Button label={t('watch')} onPress={() => setRunning(true)} />}
        </>
      }
    >
      {running ? <RunningAd onEnd={onEnd} /> : <Text>{t('ask')}</Text>}
    </Sheet>
  );
}
