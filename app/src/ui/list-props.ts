import type { ReactElement, ReactNode } from 'react';

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  draw: (item: Item) => ReactNode;
  /** How many rows are drawn at once, and stay drawn. */
  screenful?: number;
  /** A row to bring into view, once for each `reason`. */
  reveal?: { index: number; reason: string };
  header?: ReactElement | null;
  /** Stands in for the rows while there are none. */
  empty?: ReactElement;
  /** Stands under the rows, and takes the height that they leave. */
  footer?: ReactElement | null;
  /** Pull to refresh, on a phone. */
  onRefresh?: () => Promise<void>;
}

export const SCREENFUL = 8;
/** A revealed row stands this far under the top, so that the end of the one before it shows. */
export const REVEAL_OFFSET = 56;
