import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback } from 'react';
import type { Text } from 'react-native';
import { common } from '../i18n/common';

/** Names the browser's tab, and moves a focus that was left on the hidden screen to this one's heading. */
export function useArrival(title: string | null, heading: RefObject<Text | null>): void {
  useFocusEffect(
    useCallback(() => {
      if (title === null) return;
      document.title = title === common('appName') ? title : `${title} · ${common('appName')}`;
      const focused = document.activeElement;
      if (focused && focused !== document.body && focused.getClientRects().length > 0) return;
      const element = heading.current as unknown as HTMLElement | null;
      element?.setAttribute('tabindex', '-1');
      element?.focus({ preventScroll: true });
    }, [title, heading]),
  );
}
