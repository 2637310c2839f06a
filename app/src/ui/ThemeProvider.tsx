import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Colours, DARK, LIGHT } from './theme';
import { useFontScale } from './typography';

export interface Theme {
  colours: Colours;
  dark: boolean;
  fontScale: number;
  /** Text is so large that what stands side by side should be stacked. */
  largeText: boolean;
  /** There is room for a list and a notice side by side. */
  wide: boolean;
  reducedMotion: boolean;
  /** For what covers the whole window. A screen's own insets leave out the edges that the tab bar or a banner takes. */
  windowInsets: EdgeInsets;
}

const ThemeContext = createContext<Theme>({
  colours: LIGHT,
  dark: false,
  fontScale: 1,
  largeText: false,
  wide: false,
  reducedMotion: true,
  windowInsets: { top: 0, right: 0, bottom: 0, left: 0 },
});

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription?.remove();
  }, []);
  return reduced;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const dark = useColorScheme() === 'dark';
  const fontScale = useFontScale();
  const largeText = fontScale >= 1.4;
  const wide = useWindowDimensions().width >= (largeText ? 1400 : 900);
  const reducedMotion = useReducedMotion();
  const windowInsets = useSafeAreaInsets();
  const theme = useMemo(
    () => ({ colours: dark ? DARK : LIGHT, dark, fontScale, largeText, wide, reducedMotion, windowInsets }),
    [dark, fontScale, largeText, wide, reducedMotion, windowInsets],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Each style is made when it is first used: on the web that means writing its CSS rules. */
function lazySheet<T extends StyleSheet.NamedStyles<T>>(styles: T): T {
  const sheet = {} as T;
  for (const name in styles) {
    const get = (): unknown => {
      const { value } = StyleSheet.create({ value: styles[name] });
      Object.defineProperty(sheet, name, { value });
      return value;
    };
    Object.defineProperty(sheet, name, { get, configurable: true });
  }
  return sheet;
}

/** Gives a hook that picks between the light and the dark sheet. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(stylesOf: (colours: Colours) => T): () => T {
  const sheets = new Map<Colours, T>();
  return function useStyles() {
    const { colours } = useTheme();
    const sheet = sheets.get(colours) ?? lazySheet(stylesOf(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
