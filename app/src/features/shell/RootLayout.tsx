import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { DataProvider } from '../../data/react/DataProvider';
import { useSession } from '../../data/react/session-hooks';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { ToastProvider } from '../../ui/Toast';
import { stackLayout } from './stack-layout';
import { useStackOptions } from './use-stack-options';

/** A screen that the session no longer allows gives way to the first one that it does. */
function GuardedScreens(): ReactNode {
  const { status } = useSession();
  const options = useStackOptions();
  if (status === 'starting') return null;
  return (
    <Stack layout={stackLayout} screenOptions={options}>
      <Stack.Protected guard={status === 'inFamily'}>
        <Stack.Screen name="(family)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'noFamily'}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  return (
    <ThemeProvider>
      <DataProvider>
        <ToastProvider>
          <StatusBar style="auto" />
          <GuardedScreens />
        </ToastProvider>
      </DataProvider>
    </ThemeProvider>
  );
}
