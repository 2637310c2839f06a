import type { Box } from '@otayori/core/wire/reading';

/** A rule in the terms of its own direction: it lies `at` one coordinate and runs `from` and `to` in the other. */
export interface Stroke {
  at: number;
  from: number;
  to: number;
}

export const rightOf = (box: Box): number => box.x + box.width;
export const bottomOf = (box: Box): number => box.y + box.height;
export const centreX = (box: Box): number => box.x + box.width / 2;
export const centreY = (box: Box): number => box.y + box.height / 2;
export const areaOf = (box: Box): number => box.width * box.height;

/** How far two boxes share x coordinates; negative where a gap lies between them. */
export const overlapX = (a: Box, b: Box): number => Math.min(rightOf(a), rightOf(b)) - Math.max(a.x, b.x);
export const overlapY = (a: Box, b: Box): number => Math.min(bottomOf(a), bottomOf(b)) - Math.max(a.y, b.y);

export function boxBetween(x1: number, y1: number, x2: number, y2: number): Box {
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
}

export function boxAround(things: readonly { box: Box }[]): Box {
  if (things.length === 0) return boxBetween(0, 0, 0, 0);
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { box } of things) {
    left = Math.min(left, box.x);
    top = Math.min(top, box.y);
    right = Math.max(right, rightOf(box));
    bottom = Math.max(bottom, bottomOf(box));
  }
  return boxBetween(left, top, right, bottom);
}

export function holdsCentre(outer: Box, inner: Box): boolean {
  const x = centreX(inner);
  const y = centreY(inner);
  return x >= outer.x && x < rightOf(outer) && y >= outer.y && y < bottomOf(outer);
}

export function median(values: readonly number[]): number {
  return values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;
}

/** Splits a sequence wherever an element does not continue the run before it. */
export function runsOf<T>(sequence: readonly T[], continues: (last: T, next: T, run: readonly T[]) => boolean): T[][] {
  const runs: T[][] = [];
  for (const next of sequence) {
    const run = runs.at(-1);
    if (run && continues(run[run.length - 1] as T, next, run)) run.push(next);
    else runs.push([next]);
  }
  return runs;
}
