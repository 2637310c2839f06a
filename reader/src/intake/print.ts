import type { Bitmap } from './bitmap';
import type { Point } from './homography';

const CELL = 8;
/** How strong the weaker of a cell's two edge directions must be, as a share of its brightness. */
const CORNERNESS = 0.075;

/**
 * The centres of the cells that look printed on. Characters have edges in every direction, while wood grain, shadows
 * and the side of a sheet have them in one. A cell alone, such as a crumb or the sheet's corner, does not count.
 */
export function findPrint(grey: Bitmap): Point[] {
  const columns = Math.floor((grey.width - 1) / CELL);
  const rows = Math.floor((grey.height - 1) / CELL);
  const busy = new Uint8Array(columns * rows);
  for (let cell = 0; cell < busy.length; cell++) {
    busy[cell] = Number(cornerness(grey, (cell % columns) * CELL, Math.floor(cell / columns) * CELL) > CORNERNESS);
  }
  const points: Point[] = [];
  busy.forEach((isBusy, cell) => {
    if (!isBusy) return;
    const [column, row] = [cell % columns, Math.floor(cell / columns)];
    let company = 0;
    for (let y = Math.max(row - 2, 0); y <= Math.min(row + 2, rows - 1); y++) {
      for (let x = Math.max(column - 2, 0); x <= Math.min(column + 2, columns - 1); x++)
        company += busy[y * columns + x]!;
    }
    if (company >= 3) points.push({ x: (column + 0.5) * CELL, y: (row + 0.5) * CELL });
  });
  return points;
}

/** The root of the structure tensor's smaller eigenvalue, over the cell's brightness. */
function cornerness({ data, width }: Bitmap, left: number, top: number): number {
  let xx = 0;
  let yy = 0;
  let xy = 0;
  let sum = 0;
  for (let y = top; y < top + CELL; y++) {
    for (let at = y * width + left, end = at + CELL; at < end; at++) {
      const here = data[at]!;
      const falling = data[at + width + 1]! - here;
      const rising = data[at + 1]! - data[at + width]!;
      xx += falling * falling;
      yy += rising * rising;
      xy += falling * rising;
      sum += here;
    }
  }
  const smaller = (xx + yy) / 2 - Math.sqrt(((xx - yy) / 2) ** 2 + xy * xy);
  return Math.sqrt(smaller / CELL ** 2) / (sum / CELL ** 2 + 30);
}
