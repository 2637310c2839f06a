import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '../data/ports';
import { watchIncoming } from './incoming-sources';

export interface Incoming {
  files: PickedFile[];
  text: string | null;
}

/** What other apps hand over. A phone deletes the shared files once the promise of `onIncoming` has settled. */
export function useIncoming(onIncoming: (incoming: Incoming) => void | Promise<void>): void {
  const receive = useEffectEvent(onIncoming);
  useEffect(() => watchIncoming(async (files, text) => receive({ files, text: text.trim() || null })), []);
}
