import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Condition } from '../data/ports';

/** `inactive` lasts for a system dialog or the app switcher, which is too short to hang up for. */
export const visibility: Condition = {
  holds: () => AppState.currentState !== 'background',
  watch(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

/** Goes by `isConnected`, not `isInternetReachable`: a family's server may be on the Wi-Fi itself. */
export function connection(): Condition {
  let connected = true;
  return {
    holds: () => connected,
    watch(listener) {
      const subscription = addNetworkStateListener((state) => {
        connected = state.isConnected !== false;
        listener();
      });
      return () => subscription.remove();
    },
  };
}
