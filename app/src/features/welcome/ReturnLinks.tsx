import { plainCode } from '@otayori/core/links';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Stack';
import { EntrySheet } from './EntrySheet';
import { t } from './strings';

const WAYS = ['recover', 'link'] as const;

/** The two ways in for somebody who already has an account on another device. */
export function ReturnLinks(): ReactNode {
  const { session } = useEngine();
  const [way, setWay] = useState<(typeof WAYS)[number] | null>(null);
  return (
    <Inline gap="xs" style={{ justifyContent: 'center' }}>
      {WAYS.map((each) => (
        <Button key={each} variant="link" label={t(each)} onPress={() => setWay(each)} />
      ))}
      {way && (
        <EntrySheet
          kind="code"
          label={t(`${way}Field`)}
          hint={t(`${way}Hint`)}
          onSubmit={(typed) => session[way](plainCode(typed))}
          onClose={() => setWay(null)}
        />
      )}
    </Inline>
  );
}
