import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useEntrance } from './use-entrance';

/** What it holds comes down onto the page, if it is `fresh` when it appears. */
export function Landing({ fresh, children }: { fresh: boolean; children: ReactNode }): ReactNode {
  const scale = useEntrance(fresh).interpolate({ inputRange: [0, 1], outputRange: [1.4, 1] });
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
