import { LIMITS } from '@otayori/core/limits';
import { type Bitmap, rowsOf } from './bitmap';

/** Wider than any phone's screen. */
export const SLICE_WIDTH = 1440;
/** How far above an even cut a gap between lines is looked for. */
const SEARCH = 400;
/** Half the height of the calm band that a cut looks for. */
const CALM = 24;

/** Longer than a phone's screen: scaled to one page, its text would be too small. */
export function isTall({ width, height }: { width: number; height: number }): boolean {
  return height > LIMITS.cleanPageSide && height > width * 2.35;
}

/** How many sharp changes a row has from left to right. */
function busyness({ data, width }: Bitmap, y: number): number {
  let changes = 0;
  for (let at = y * width * 3 + 1, end = at + (width - 1) * 3; at < end; at += 3) {
    if (Math.abs(data[at]! - data[at + 3]!) > 24) changes++;
  }
  return changes;
}

/** The row in the range with the least print on and around it; nearer rows count far more. */
function calmestRow(picture: Bitmap, from: number, to: number): number {
  const rows = Array.from({ length: to - from + 2 * CALM }, (_, index) => busyness(picture, from - CALM + index));
  const costs = rows
    .slice(CALM, -CALM)
    .map((_, index) =>
      rows.slice(index, index + 2 * CALM + 1).reduce((sum, changes, at) => sum + changes / (1 + (at - CALM) ** 2), 0),
    );
  return from + costs.lastIndexOf(Math.min(...costs));
}

/** Cuts a tall picture between its lines of text, into pieces of about one height that each fit a clean page. */
export function slices(picture: Bitmap): Bitmap[] {
  const pieces: Bitmap[] = [];
  let top = 0;
  while (picture.height - top > LIMITS.cleanPageSide) {
    const left = picture.height - top;
    const even = left / Math.ceil(left / (LIMITS.cleanPageSide - SEARCH / 2));
    const lowest = top + Math.floor(even + SEARCH / 2);
    const cut = calmestRow(picture, lowest - SEARCH, lowest);
    pieces.push(rowsOf(picture, top, cut));
    top = cut;
  }
  return [...pieces, rowsOf(picture, top, picture.height)];
}
