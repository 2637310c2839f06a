import { describe, expect, test } from 'vitest';
import { DARK, LIGHT } from './theme';

function luminance(colour) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const channel = Number.parseInt(colour.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function faintPairs(colours, inks, grounds, least) {
  return inks.flatMap((ink) =>
    grounds.flatMap((ground) => {
      const [light, dark] = [luminance(colours[ink]), luminance(colours[ground])].sort((a, b) => b - a);
      return (light + 0.05) / (dark + 0.05) < least ? [`${ink} on ${ground}`] : [];
    }),
  );
}

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s theme', (_name, colours) => {
  test('keeps every colour of text at a contrast of 4.5 on every ground', () => {
    const grounds = ['page', 'sheet', 'cover', 'accentWash', 'redWash', 'amberWash'];
    expect(faintPairs(colours, ['ink', 'pencil', 'accent', 'red', 'amber'], grounds, 4.5)).toEqual([]);
    expect(faintPairs(colours, ['onAccent'], ['accent'], 4.5)).toEqual([]);
    expect(faintPairs(colours, ['ink'], ['marker'], 4.5)).toEqual([]);
  });

  test('keeps the outlines of controls at a contrast of 3', () => {
    expect(faintPairs(colours, ['edge'], ['page', 'sheet'], 3)).toEqual([]);
  });
});
