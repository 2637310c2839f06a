import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

// Expo Router's own lazy routes would fetch three layouts and Home one after another, and React holds each of them
// back by up to 300 ms. So the way to Home is in the first bundle, and the other screens load without suspending.

const atOnce = require.context('../app', true, /(_layout|\(tabs\)\/index)\.tsx$/);
const onDemand = require.context('../app', true, /^(?!.*(_layout|\(tabs\)\/index)\.tsx$).*\.tsx$/, 'lazy');

function screenOnDemand(key: string): { default: ComponentType } {
  let loaded: ComponentType | undefined;
  return {
    default(): ReactNode {
      const [Screen, setScreen] = useState(() => loaded);
      useEffect(() => {
        onDemand<Promise<{ default: ComponentType }>>(key).then(
          (route) => {
            loaded = route.default;
            setScreen(() => loaded);
          },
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

registerRootComponent(() => <ExpoRoot context={routes} />);
