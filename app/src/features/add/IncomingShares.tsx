import { type Href, router, usePathname } from 'expo-router';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { newId } from '../../data/ids';
import { useIncoming } from '../../platform/incoming';
import { loadSharedCode } from '../../platform/shared-code';
import type { Arrival } from './Intake';

const Intake = lazy(async () => {
  await loadSharedCode();
  return { default: (await import('./Intake')).Intake };
});

/** Adds what comes from the share sheet, a drop or a paste, one arrival after another. */
export function IncomingShares(): ReactNode {
  const onAddSheet = usePathname() === '/add';
  const [[first], setWaiting] = useState<{ id: string; arrival: Arrival; release(): void }[]>([]);
  // A phone deletes the shared files once this promise settles.
  useIncoming(
    (arrival) => new Promise<void>((release) => setWaiting((old) => [...old, { id: newId(), arrival, release }])),
  );
  if (!first) return null;
  const end = (next: Href | null): void => {
    first.release();
    setWaiting((old) => old.filter((waiting) => waiting !== first));
    if (next) (onAddSheet ? router.replace : router.push)(next);
  };
  return (
    <Suspense>
      <Intake key={first.id} arrival={first.arrival} onEnd={end} />
    </Suspense>
  );
}
