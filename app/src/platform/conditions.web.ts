import type { Condition } from '../data/ports';

function watching(target: EventTarget, events: string[], listener: () => void): () => void {
  const ended = new AbortController();
  for (const event of events) target.addEventListener(event, () => listener(), { signal: ended.signal });
  return () => ended.abort();
}

export const visibility: Condition = {
  holds: () => document.visibilityState === 'visible',
  watch: (listener) => watching(window, ['visibilitychange', 'focus'], listener),
};

export function connection(): Condition {
  return { holds: () => navigator.onLine, watch: (listener) => watching(window, ['online', 'offline'], listener) };
}
