import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

/** A phone's own stack draws the screens. */
export const stackLayout: ComponentProps<typeof Stack>['layout'] = undefined;
