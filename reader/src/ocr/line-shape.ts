import type { Box } from '@otayori/core/wire/reading';
import { type Bend, shiftAt } from './bend';
import type { Spot, Trace } from './trace';

/** A straight line on the straightened page. It runs along x at y = `middle`, or the other way if vertical. */
export interface LineShape {
  vertical: boolean;
  start: number;
  end: number;
  /** Half-way between `start` and `end`; elsewhere it is off by `slope`. */
  middle: number;
  slope: number;
  thickness: number;
}

export function middleAt({ start, end, middle, slope }: LineShape, along: number): number {
  return middle + slope * (along - (start + end) / 2);
}

export function partOf(shape: LineShape, start: number, end: number): LineShape {
  return { ...shape, start, end, middle: middleAt(shape, (start + end) / 2) };
}

export function boxOf({ vertical, start, end, middle, thickness }: LineShape): Box {
  const [along, length] = [Math.round(start), Math.max(1, Math.round(end) - Math.round(start))];
  const [across, breadth] = [Math.round(middle - thickness / 2), Math.round(thickness)];
  return vertical
    ? { x: across, y: along, width: breadth, height: length }
    : { x: along, y: across, width: length, height: breadth };
}

/** The straight line that fits a trace best once the bend is taken out. */
export function straightened({ vertical, start, end, path, thickness }: Trace, bend: Bend | null): LineShape {
  const straighten = (spot: Spot): Spot => {
    const [along, across] = shiftAt(bend, vertical, spot);
    return [spot[0] - along, spot[1] - across];
  };
  const spots = path.map(straighten);
  const mean = (pick: (spot: Spot) => number) => spots.reduce((sum, spot) => sum + pick(spot), 0) / spots.length;
  const [along, across] = [mean(([a]) => a), mean(([, c]) => c)];
  const slope = spots.length < 3 ? 0 : mean(([a, c]) => (a - along) * (c - across)) / mean(([a]) => (a - along) ** 2);
  const [from, to] = [straighten([start, path[0]![1]])[0], straighten([end, path.at(-1)![1]])[0]];
  return { vertical, start: from, end: to, middle: across + slope * ((from + to) / 2 - along), slope, thickness };
}
