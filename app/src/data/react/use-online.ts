import useSWR, { type SWRResponse } from 'swr';
import { useStore } from 'zustand';
import { useEngine } from './DataProvider';

/** For what the replica does not hold. The key is the user's and the family's own, so nobody sees the last one's. */
export function useOnline<Data>(key: string | null, load: () => Promise<Data>): SWRResponse<Data> {
  const user = useStore(useEngine().identity.store, (state) => state.user);
  return useSWR(key && user ? [key, user.id, user.familyId] : null, load);
}
