import { leaveForLater } from '../data/problem';
import { serviceWorker } from './service-worker-registration';

/** Leaves the network and the processor to Home first. */
const DELAY_MS = 1_000;

/** Makes the app start offline, and asks the browser not to clear its storage. */
export function keepRunning(): void {
  setTimeout(() => {
    serviceWorker().catch(leaveForLater);
    navigator.storage?.persist().catch(leaveForLater);
  }, DELAY_MS);
}
