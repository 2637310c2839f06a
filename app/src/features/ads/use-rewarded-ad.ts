import { useEffect, useEffectEvent, useState } from 'react';
import { codeOf } from '../../data/problem';
import { useEngine } from '../../data/react/DataProvider';
import type { Account, AdView } from '../../data/session/account';
import { showRewardedAd } from '../../platform/rewarded-ad';

export type AdStage =
  | { name: 'loading' }
  | { name: 'card'; view: AdView; secondsLeft: number }
  | { name: 'unavailable' }
  | { name: 'verifying' };

const SECOND = 1000;
/** AdMob calls the server a little after the ad has closed. */
const CALLBACK_SECONDS = 20;

async function passSecond(signal: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, SECOND));
  if (signal.aborted) throw new Error('The ad was closed');
}

async function collect(account: Account, viewId: string, signal: AbortSignal): Promise<void> {
  for (let waited = 0; ; waited++) {
    try {
      await account.completeAd(viewId);
      return;
    } catch (error) {
      if (codeOf(error) !== 'AD_NOT_FINISHED' || waited === CALLBACK_SECONDS) throw error;
      await passSecond(signal);
    }
  }
}

/** True once the server has granted the credit: the device only reports, and never decides. */
async function watch(account: Account, show: (stage: AdStage) => void, signal: AbortSignal): Promise<boolean> {
  const view = await account.startAd();
  if (view.provider === 'admob') {
    if (!(await showRewardedAd(view, signal))) return false;
    show({ name: 'verifying' });
  } else {
    for (let secondsLeft = view.seconds; secondsLeft > 0; secondsLeft--) {
      show({ name: 'card', view, secondsLeft });
      await passSecond(signal);
    }
    show({ name: 'card', view, secondsLeft: 0 });
  }
  await collect(account, view.id, signal);
  return true;
}

/** Runs one ad for as long as the caller is mounted; unmounting cancels it. */
export function useRewardedAd(onEnd: (rewarded: boolean) => void): AdStage {
  const { account } = useEngine();
  const [stage, setStage] = useState<AdStage>({ name: 'loading' });
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    const watching = new AbortController();
    const { signal } = watching;
    watch(account, setStage, signal).then(
      (rewarded) => signal.aborted || end(rewarded),
      () => signal.aborted || setStage({ name: 'unavailable' }),
    );
    return () => watching.abort();
  }, [account]);
  return stage;
}
