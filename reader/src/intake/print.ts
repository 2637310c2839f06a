import { type Bitmap, blankBitmap } from './bitmap';
import type { Point } from './homography';

const CELL = 8;
/** How strong the weaker of a cell's two edge directions must be, as a share of its brightness. */
const CORNERNESS = { sure: 0.075, possible: 0.022 };
/** In cells: the blank margin that is kept around print. */
const MARGIN = 2;
/** In grey levels: one dark picture or band must not outweigh the text. */
const STRONGEST_STEP = 40;
/** How much stronger the steps between lines must be than those along them. */
const CLEAR_GRAIN = 1.3;

/** Characters have edges in every direction, while wood grain, shadows, creases and a sheet's sides have them in one. */
function busyCells(grey: Bitmap, least: number): Bitmap {
  const cells = blankBitmap(Math.floor((grey.width - 1) / CELL), Math.floor((grey.height - 1) / CELL));
  for (let cell = 0; cell < cells.data.length; cell++) {
    cells.data[cell] = Number(
      cornerness(grey, (cell % cells.width) * CELL, Math.floor(cell / cells.width) * CELL) > least,
    );
  }
  return cells;
}

/** The rows and the columns of pixels that pass through or near anything that may be print. */
export function printedRowsAndColumns(grey: Bitmap): [rows: number[], columns: number[]] {
  const cells = busyCells(grey, CORNERNESS.possible);
  const [rows, columns] = [new Uint8Array(grey.height), new Uint8Array(grey.width)];
  const mark = (pixels: Uint8Array, cell: number) =>
    pixels.fill(1, Math.max(0, cell - MARGIN) * CELL, (cell + MARGIN + 1) * CELL);
  cells.data.forEach((isBusy, cell) => {
    if (!isBusy) return;
    mark(rows, Math.floor(cell / cells.width));
    mark(columns, cell % cells.width);
  });
  const marked = (pixels: Uint8Array) => [...pixels.keys()].filter((at) => pixels[at]);
  return [marked(rows), marked(columns)];
}

/** Which way a page's lines run, if clearly one way, going by a picture so small that they are mere bars. */
export function grainOf({ data, width }: Bitmap): 'across' | 'down' | null {
  let [along, between] = [0, 0];
  for (let at = 0; at < data.length - width; at++) {
    along += Math.min(Math.abs(data[at]! - data[at + 1]!), STRONGEST_STEP) ** 2;
    between += Math.min(Math.abs(data[at]! - data[at + width]!), STRONGEST_STEP) ** 2;
  }
  return between > along * CLEAR_GRAIN ? 'across' : along > between * CLEAR_GRAIN ? 'down' : null;
}

/** The centres of the cells that are printed on. A cell alone, such as a crumb or the sheet's corner, does not count. */
export function findPrint(grey: Bitmap): Point[] {
  const { data: busy, width: columns, height: rows } = busyCells(grey, CORNERNESS.sure);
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
