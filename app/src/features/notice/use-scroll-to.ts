import { type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves the line before in sight. */
const HEADROOM = 120;

interface ScrollTo {
  scroll: RefObject<ScrollView | null>;
  /** The view that holds all that scrolls. */
  content: RefObject<View | null>;
  reveal(target: View | null): void;
}

export function useScrollTo(): ScrollTo {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((target: View | null) => {
    // After the frame in which the target was laid out.
    requestAnimationFrame(() => {
      if (content.current)
        target?.measureLayout(content.current, (_x, y) =>
          scroll.current?.scrollTo({ y: y - HEADROOM, animated: false }),
        );
    });
  }, []);
  return { scroll, content, reveal };
}
