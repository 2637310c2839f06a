import { useEffect, useState } from 'react';
import type { TextStyle } from 'react-native';

const REM = 16;

export const GOTHIC: string | undefined =
  '-apple-system, BlinkMacSystemFont, "Hiragino Sans", "Noto Sans CJK JP", "Noto Sans JP", "Yu Gothic UI", Meiryo, sans-serif';
export const MINCHO = '"Hiragino Mincho ProN", "Noto Serif CJK JP", "Noto Serif JP", "Yu Mincho", Georgia, serif';

/** In rem, since pixels ignore the browser's font size setting. */
export function textSize(fontSize: number, lineHeight: number, maxScale?: number): TextStyle {
  const length = (px: number): string => (maxScale ? `min(${px / REM}rem, ${px * maxScale}px)` : `${px / REM}rem`);
  return { fontSize: length(fontSize), lineHeight: length(lineHeight) } as unknown as TextStyle;
}

const currentScale = (): number => Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;

export function useFontScale(): number {
  const [scale, setScale] = useState(currentScale);
  useEffect(() => {
    // No event tells of a changed font size, but a box of one rem is resized by it.
    const probe = document.body.appendChild(document.createElement('div'));
    probe.style.cssText = 'position:fixed;width:1rem;height:0;visibility:hidden';
    const observer = new ResizeObserver(() => setScale(currentScale()));
    observer.observe(probe);
    return () => {
      observer.disconnect();
      probe.remove();
    };
  }, []);
  return scale;
}

/** Breaking only between phrases suits a label, and leaves a long passage ragged. */
export const RUNNING_TEXT = { wordBreak: 'normal' } as TextStyle;
