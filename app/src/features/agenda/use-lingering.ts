import type { Entry } from '@otayori/core/agenda/entries';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

/**
 * The open entries, or the done ones, with those that changed sides while the screen was in view. So a tick moves no
 * row under the thumb, and a second tap undoes it.
 */
export function useLingering(entries: Entry[], side: 'open' | 'done'): Entry[] {
  const [seen, setSeen] = useState(() => new Set<string>());
  const forget = useCallback(() => setSeen(new Set()), []);
  useFocusEffect(useCallback(() => forget, [forget]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && forget());
    return () => subscription?.remove();
  }, [forget]);
  return useMemo(() => {
    for (const { key, done } of entries) if (done === (side === 'done')) seen.add(key);
    return entries.filter(({ key }) => seen.has(key));
  }, [entries, side, seen]);
}
