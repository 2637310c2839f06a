import { expect, test } from 'vitest';
import { nextRange, type RowRange } from './list-window';

const rows = { count: 1000, heightOf: () => 100 };
const at = (top: number) => ({ top, height: 800 });

function settled(drawn: RowRange, top: number): RowRange[] {
  const next = nextRange(drawn, rows, at(top));
  return next.from === drawn.from && next.to === drawn.to ? [] : [next, ...settled(next, top)];
}

test('rows beyond the screen are drawn one in a frame, until half a screen is ready', () => {
  expect(settled({ from: 0, to: 8 }, 0).map(({ to }) => to)).toEqual([9, 10, 11, 12]);
});

test('after a jump either way, what shows is drawn at once and nothing in between', () => {
  expect(nextRange({ from: 0, to: 20 }, rows, at(50_000))).toEqual({ from: 499, to: 509 });
  expect(nextRange({ from: 488, to: 520 }, rows, at(0))).toEqual({ from: 0, to: 9 });
});

test('rows that are far behind are dropped, and a list ends at its last row', () => {
  expect(settled({ from: 970, to: 990 }, 99_200).at(-1)).toEqual({ from: 988, to: 1000 });
  expect(nextRange({ from: 488, to: 520 }, { ...rows, count: 0 }, at(0))).toEqual({ from: 0, to: 0 });
});
