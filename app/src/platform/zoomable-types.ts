import type { ReactNode, Ref } from 'react';

export const MOST_ZOOM = 6;

export interface Size {
  width: number;
  height: number;
}

/** A point of the content, each coordinate from 0 to 1, and the scale at which to show it. */
export interface Focus {
  x: number;
  y: number;
  scale: number;
}

export interface Zoom {
  zoomBy(factor: number): void;
}

export interface ZoomableProps {
  ref: Ref<Zoom>;
  label: string;
  /** The content's size at scale 1. It fills whatever box it is given. */
  size: Size;
  /** Where to start. */
  focus: Focus | null;
  onSwipe(step: 1 | -1): void;
  children: ReactNode;
}
