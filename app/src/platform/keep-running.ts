import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { leaveForLater } from '../data/problem';

export const TIMED_PULL = 'timed-pull';
export const PUSHED_PULL = 'pushed-pull';
const PULL_MINUTES = 60;

/** Asks the system to wake the closed app now and then, and for each push: see background-tasks.ts. */
export function keepRunning(): void {
  BackgroundTask.registerTaskAsync(TIMED_PULL, { minimumInterval: PULL_MINUTES }).catch(leaveForLater);
  Notifications.registerTaskAsync(PUSHED_PULL).catch(leaveForLater);
}
