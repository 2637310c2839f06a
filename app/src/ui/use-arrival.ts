import type { RefObject } from 'react';
import type { Text } from 'react-native';

/** A phone's navigator moves the screen reader to a new screen by itself. */
export function useArrival(_title: string | null, _heading: RefObject<Text | null>): void {}
