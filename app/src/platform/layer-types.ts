import type { ReactNode } from 'react';

export interface LayerProps {
  label: string;
  /** Another layer, opened from this one, lies over it. */
  covered: boolean;
  onBack: () => void;
  children: ReactNode;
}
