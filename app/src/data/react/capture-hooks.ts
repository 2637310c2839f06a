import { useMemo } from 'react';
import { useStore } from 'zustand';
import { type Capture, shownCapture } from '../captures/capture';
import { useEngine } from './DataProvider';

/** Oldest first. */
export function useCaptures(): Capture[] {
  const { list, uploader } = useEngine().queue;
  const captures = useStore(list.store);
  const activity = useStore(uploader.activity);
  return useMemo(() => captures.map((capture) => shownCapture(capture, activity)), [captures, activity]);
}

export function useCapture(id: string | null | undefined): Capture | undefined {
  const { list, uploader } = useEngine().queue;
  const capture = useStore(list.store, () => list.find(id ?? ''));
  const activity = useStore(uploader.activity, (current) => (current?.id === id ? current : null));
  return useMemo(() => capture && shownCapture(capture, activity), [capture, activity]);
}
