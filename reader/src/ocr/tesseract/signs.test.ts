import { expect, test } from 'vitest';
import { blankBitmap } from '../../intake/bitmap';
import { STRIP_HEIGHT } from '../strip';
import { takeOutSigns } from './signs';

/** The signs in a strip with one figure, which gives the grey level at each place from its middle. */
function signsIn(levelAt: (x: number, y: number) => number) {
  const strip = blankBitmap(STRIP_HEIGHT, STRIP_HEIGHT);
  const fromMiddle = (place: number) => place + 0.5 - STRIP_HEIGHT / 2;
  const data = strip.data.map((_, at) =>
    levelAt(fromMiddle(at % strip.width), fromMiddle(Math.floor(at / strip.width))),
  );
  return takeOutSigns({ ...strip, data }).signs.map(({ text }) => text);
}

const inkWithin = (distance: number, ...bands: number[][]) =>
  bands.some(([from, to]) => distance >= from && distance < to) ? 0 : 255;

test('a bullet is known by its outline and its strokes', () => {
  expect(signsIn((x, y) => inkWithin(Math.hypot(x, y), [0, 17]))).toEqual(['●']);
  expect(signsIn((x, y) => inkWithin(Math.hypot(x, y), [7, 10], [14, 17]))).toEqual(['◎']);
  expect(signsIn((x, y) => inkWithin(Math.abs(x) + Math.abs(y), [14, 19]))).toEqual(['◇']);
});

test('a zero, or a bold kanji that blur has filled, is no bullet', () => {
  expect(signsIn((x, y) => inkWithin(Math.hypot(x, y), [14, 17]))).toEqual([]);
  expect(signsIn((x, y) => inkWithin(Math.hypot(x, y), [0, 17]) || 20 + 20 * Math.sin(y))).toEqual([]);
});
