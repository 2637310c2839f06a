import { BackgroundTaskResult } from 'expo-background-task';
import { BackgroundNotificationTaskResult, setNotificationHandler } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { pullInBackground } from '../data/sync/background-pull';
import { devicePlatform } from './device';
import { PUSHED_PULL, TIMED_PULL } from './keep-running';

async function pull(): Promise<void> {
  if (AppState.currentState !== 'active') await pullInBackground(devicePlatform());
}

/** Call it as the bundle loads: the system runs these tasks without drawing any screen. */
export function defineBackgroundTasks(): void {
  defineTask(TIMED_PULL, () =>
    pull().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  defineTask(PUSHED_PULL, () =>
    pull().then(
      () => BackgroundNotificationTaskResult.NewData,
      () => BackgroundNotificationTaskResult.Failed,
    ),
  );
  // Without a handler, a notification that arrives while the app is open is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}
