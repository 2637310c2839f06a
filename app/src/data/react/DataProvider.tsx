import { usePathname } from 'expo-router';
import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import useSWR, { SWRConfig } from 'swr';
import { useStore } from 'zustand';
import { devicePlatform } from '../../platform/device';
import { keepRunning } from '../../platform/keep-running';
import { createEngine, type Engine } from '../engine';
import { backoffMs } from '../pacing';
import { FIRST_FRAME_MS } from '../sync/reactions';

const POLL_MS = 15_000;
const ME_POLL_MS = 300_000;

/** Above `DataProvider`, it gives it an engine that is already reading from storage. */
export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('useEngine needs a DataProvider above it');
  return engine;
}

/** Pulls on focus, on a change of screen, and every 15 s while the app is visible; with backoff after a failure. */
function Polling(): null {
  const { identity, sync } = useEngine();
  const userId = useStore(identity.store, (state) => state.user?.id);
  const pathname = usePathname();
  const { mutate } = useSWR(userId && ['rows', userId], sync.pull, { refreshInterval: POLL_MS });
  useSWR(userId && ['me', userId], identity.refresh, { refreshInterval: ME_POLL_MS });
  useEffect(() => {
    if (pathname) void mutate();
  }, [pathname, mutate]);
  return null;
}

function swrConfigOf({ platform: { visible, connected } }: Engine): Parameters<typeof SWRConfig>[0]['value'] {
  return {
    provider: () => new Map(),
    isVisible: visible.holds,
    // A phone can call itself offline on a home network that has no way out, so only a request can tell.
    isOnline: () => true,
    initFocus: (revalidate) => visible.watch(() => visible.holds() && revalidate()),
    initReconnect: (revalidate) => connected.watch(() => connected.holds() && revalidate()),
    focusThrottleInterval: 1_000,
    onErrorRetry: (_error, _key, _config, revalidate, options) => {
      setTimeout(() => revalidate(options), backoffMs(options.retryCount));
    },
  };
}

export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const early = useContext(EngineContext);
  const [engine, setEngine] = useState(() => early ?? createEngine(devicePlatform()));
  const [polling, setPolling] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const config = useMemo(() => swrConfigOf(engine), [engine]);
  useEffect(() => {
    // Fast Refresh runs effects again, and a stopped engine stays stopped.
    if (engine.transport.stopped.aborted) return setEngine(createEngine(devicePlatform()));
    engine.start().then(() => setTimeout(() => setPolling(true), FIRST_FRAME_MS), setFailure);
    return engine.stop;
  }, [engine]);
  const inFamily = useStore(engine.identity.store, (state) => state.status === 'inFamily');
  useEffect(() => {
    if (inFamily) keepRunning();
  }, [inFamily]);
  if (failure) throw failure;
  return (
    <EngineContext value={engine}>
      <SWRConfig value={config}>
        {polling && <Polling />}
        {children}
      </SWRConfig>
    </EngineContext>
  );
}
