import { Platform, type TextStyle, useWindowDimensions } from 'react-native';

export const GOTHIC: string | undefined = undefined;
export const MINCHO = Platform.select({ ios: 'Hiragino Mincho ProN', default: 'serif' });

/** Phones scale text themselves, and `maxFontSizeMultiplier` caps it. */
export function textSize(fontSize: number, lineHeight: number, _maxScale?: number): TextStyle {
  return { fontSize, lineHeight };
}

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** For long passages. */
export const RUNNING_TEXT: TextStyle = {};
