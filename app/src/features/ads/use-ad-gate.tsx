import { type ReactNode, useState } from 'react';
import { leaveForLater } from '../../data/problem';
import { useCaptures } from '../../data/react/capture-hooks';
import { useEngine } from '../../data/react/DataProvider';
import { useConnection } from '../../data/react/session-hooks';
import { AdSheet } from './AdSheet';

interface AdGate {
  /** Whether one notice may be added now, after an ad if it needs one. */
  pass(): Promise<boolean>;
  /** To be rendered inside whatever sheet is on top: iOS shows a modal only from the one before it. */
  sheet: ReactNode;
}

/** Asks before a single notice is added. The server has the last word: what it refuses waits under `AdPrompt`. */
export function useAdGate(): AdGate {
  const { session, identity } = useEngine();
  const { online } = useConnection();
  const [asking, setAsking] = useState<{ answer(rewarded: boolean): void } | null>(null);
  // A credit goes to the sheet that has waited longest, so behind others this one joins their prompt instead.
  const othersWait = useCaptures().some(({ state }) => state === 'adRequired');
  const usedUp = async (): Promise<boolean> => {
    if (!online || othersWait || !identity.store.getState().allowance) return false;
    // Another of the user's devices, or a new day, may have changed it.
    await session.refreshMe().catch(leaveForLater);
    const { allowance } = identity.store.getState();
    return allowance !== null && allowance.freeLeft + allowance.adCredits <= 0;
  };
  const end = (rewarded: boolean): void => {
    setAsking(null);
    asking?.answer(rewarded);
  };
  return {
    pass: async () => !(await usedUp()) || new Promise((answer) => setAsking({ answer })),
    sheet: asking && <AdSheet onEnd={end} />,
  };
}
