import * as Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { useCaptures } from '../../data/react/capture-hooks';
import { Banner } from '../../ui/Banner';
import { AdSheet } from './AdSheet';
import { t } from './strings';

/** The one prompt for all the sheets that wait past the day's allowance. Nothing while none does. */
export function AdPrompt(): ReactNode {
  const count = useCaptures().filter(({ state }) => state === 'adRequired').length;
  const [watching, setWatching] = useState(false);
  return (
    <>
      {count > 0 && (
        <Banner
          tone="amber"
          icon={Hourglass}
          message={t('waiting', { count })}
          action={{ label: t('watch'), onPress: () => setWatching(true) }}
        />
      )}
      {watching && <AdSheet agreed onEnd={() => setWatching(false)} />}
    </>
  );
}
