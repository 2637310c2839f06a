import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

/** On the web `StyleSheet` is also a function, which turns React Native's styles into an element's. */
const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null];

/** `base` names classes of public/index.html, which any style overrides. */
export function domStyle(base: string, styles: unknown): { className: string; style?: CSSProperties } {
  if (!styles) return { className: base };
  const [classes, inline] = resolve(styles);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}
