import { useEffect, useEffectEvent } from 'react';

/**
 * Gives the browser's Back to `onBack` instead of to the router, which would drop the screen without asking it.
 * A browser lets only one Back be held for each touch of the page, so nobody is trapped.
 */
export function useBrowserBack(layer: 'screen' | 'overlay', onBack: (() => void) | null): void {
  const holding = onBack !== null;
  const back = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!holding || !('navigation' in window)) return;
    const hold = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      if (layer === 'screen' && document.querySelector('[aria-modal]')) return;
      event.preventDefault();
      back();
    };
    navigation.addEventListener('navigate', hold);
    return () => navigation.removeEventListener('navigate', hold);
  }, [layer, holding]);
}

/** Has the browser ask before the tab is closed or reloaded. */
export function useUnloadWarning(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, [unsaved]);
}
