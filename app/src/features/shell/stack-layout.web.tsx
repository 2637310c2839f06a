import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { Layered, Layers } from './Layered';

/** In place of the navigator's own view, which measures and animates headers that no screen here has. */
export const stackLayout: ComponentProps<typeof Stack>['layout'] = ({ state: { routes, index }, descriptors }) => (
  <Layers>
    {routes.map(({ key }, at) => (
      <Layered
        key={key}
        current={at === index}
        showsThrough={descriptors[routes[at + 1]?.key ?? '']?.options.presentation === 'transparentModal'}
        style={descriptors[key]?.options.contentStyle}
      >
        {descriptors[key]?.render()}
      </Layered>
    ))}
  </Layers>
);
