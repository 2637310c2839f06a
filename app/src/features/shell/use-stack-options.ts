import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from '../../ui/ThemeProvider';

/** Each screen draws its own title. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colours, reducedMotion } = useTheme();
  return {
    headerShown: false,
    animation: reducedMotion ? 'none' : 'default',
    contentStyle: { backgroundColor: colours.page },
  };
}
