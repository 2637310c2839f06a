import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { createEngine } from '../data/engine';
import { leaveForLater } from '../data/problem';
import { EngineContext } from '../data/react/DataProvider';
import { devicePlatform } from './device';
import { loadSharedCode } from './shared-code';

// Expo Router's own lazy routes would fetch three layouts and Home one after another, and React holds each of them
// back by up to 300 ms. So the way to Home is in the first bundle, and the other screens load without suspending.

const atOnce = require.context('../app', true, /(_layout|\(tabs\)\/index)\.tsx$/);
const onDemand = require.context('../app', true, /^(?!.*(_layout|\(tabs\)\/index)\.tsx$).*\.tsx$/, 'lazy');

/** A screen that moves on by itself has the next one loaded while the user waits. */
const LEADS_TO: Record<string, string> = {
  './(family)/add.tsx': './(family)/notice/[id]/processing.tsx',
  './(family)/camera.tsx': './(family)/notice/[id]/processing.tsx',
  './(family)/notice/[id]/processing.tsx': './(family)/notice/[id]/review.tsx',
};

function screenOnDemand(key: string): { default: ComponentType; load(): Promise<void> } {
  let loaded: ComponentType | undefined;
  async function load(): Promise<void> {
    await loadSharedCode();
    loaded = (await onDemand<Promise<{ default: ComponentType }>>(key)).default;
  }
  return {
    load,
    default(): ReactNode {
      const [Screen, setScreen] = useState(() => loaded);
      useEffect(() => {
        screens
          .get(LEADS_TO[key] ?? '')
          ?.load()
          .catch(leaveForLater);
        load().then(
          () => setScreen(() => loaded),
          // Thrown while drawing, so that the error boundary offers a retry.
          (error) =>
            setScreen(() => {
              throw error;
            }),
        );
      }, []);
      return Screen && <Screen />;
    },
  };
}

const screens = new Map(onDemand.keys().map((key) => [key, screenOnDemand(key)]));
const routes = Object.assign((key: string) => screens.get(key) ?? atOnce(key), {
  id: atOnce.id,
  resolve: atOnce.resolve,
  keys: () => [...atOnce.keys(), ...screens.keys()],
});

// Libraries make errors as they load. With the bundle's top level on their stack, V8 may parse all of it again.
queueMicrotask(() => {
  // The browser reads Home's rows while React and the router are being set up. `DataProvider` shows a failure.
  const engine = createEngine(devicePlatform());
  engine.start().catch(leaveForLater);
  registerRootComponent(() => (
    <EngineContext value={engine}>
      <ExpoRoot context={routes} />
    </EngineContext>
  ));
});
