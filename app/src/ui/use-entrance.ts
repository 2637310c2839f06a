import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useTheme } from './ThemeProvider';

/** Runs from 0 to 1 when its component appears; with reduced motion it is 1 from the start. */
export function useEntrance(animated = true): Animated.Value {
  const moves = !useTheme().reducedMotion && animated;
  const [progress] = useState(() => new Animated.Value(moves ? 0 : 1));
  useEffect(() => {
    if (!moves) return progress.setValue(1);
    const easing = Easing.out(Easing.cubic);
    Animated.timing(progress, { toValue: 1, duration: 180, easing, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [moves, progress]);
  return progress;
}
