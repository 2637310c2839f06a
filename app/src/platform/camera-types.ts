import type { Ref } from 'react';
import type { PickedFile } from '../data/ports';

/** `system`: there is no live preview here, so the shutter opens the device's own camera. */
export type CameraState = 'starting' | 'live' | 'denied' | 'system' | 'unavailable';

export interface Shutter {
  /** Null where the user backs out of the system's camera. */
  shoot(): Promise<PickedFile | null>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  label: string;
  onState(state: CameraState): void;
}
