import type { Box } from '@otayori/core/wire/reading';
import type { Bitmap } from '../intake/bitmap';
import { boxBetween } from '../layout/geometry';
import { floatOut, intOut, type Pdfium } from './pdfium';

/** PDF's `a b c d e f`. */
export type Matrix = readonly [number, number, number, number, number, number];
export type Point = readonly [x: number, y: number];

/** How a page maps onto the clean page's pixels. */
export interface View {
  width: number;
  height: number;
  /** Clockwise, beyond the page's own rotation. */
  quarterTurns: number;
  matrix: Matrix;
}

/** FPDFBitmap_BGR. */
const THREE_CHANNELS = 2;
const WHITE = 255;
/** FPDF_ANNOT, so that stamps and typed-in notes show, and FPDF_REVERSE_BYTE_ORDER for RGB. */
const RENDER_FLAGS = 0x01 | 0x10;

export const apply = (m: Matrix, x: number, y: number): Point => [
  m[0] * x + m[2] * y + m[4],
  m[1] * x + m[3] * y + m[5],
];

export function multiply(first: Matrix, then: Matrix): Matrix {
  const linear: Matrix = [then[0], then[1], then[2], then[3], 0, 0];
  return [
    ...apply(linear, first[0], first[1]),
    ...apply(linear, first[2], first[3]),
    ...apply(then, first[4], first[5]),
  ];
}

export function matrixOut(pdfium: Pdfium): Matrix {
  const at = (index: number): number => floatOut(pdfium, index);
  return [at(0), at(1), at(2), at(3), at(4), at(5)];
}

/** The rectangle that the last call wrote out as two corners. */
export function boxOut(pdfium: Pdfium, matrix: Matrix): Box {
  const at = (index: number): number => floatOut(pdfium, index);
  return boxBetween(...apply(matrix, at(0), at(1)), ...apply(matrix, at(2), at(3)));
}

export function viewOf(pdfium: Pdfium, page: number, longSide: number, quarterTurns: number): View {
  const { api, out } = pdfium;
  const sides = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
  if (quarterTurns % 2 === 1) sides.reverse();
  const [width = 1, height = 1] = sides.map((side) => Math.max(1, Math.round((side * longSide) / Math.max(...sides))));
  // PDFium maps to whole pixels only, so measure on a device that is far larger.
  const zoom = 256;
  const reach = 1000;
  const device = (x: number, y: number): Point => {
    api.FPDF_PageToDevice(page, 0, 0, width * zoom, height * zoom, quarterTurns, x, y, out, out + 4);
    return [intOut(pdfium, 0) / zoom, intOut(pdfium, 1) / zoom];
  };
  const origin = device(0, 0);
  const step = ([x, y]: Point): Point => [(x - origin[0]) / reach, (y - origin[1]) / reach];
  return { width, height, quarterTurns, matrix: [...step(device(reach, 0)), ...step(device(0, reach)), ...origin] };
}

export function render(
  { api, heap }: Pdfium,
  page: number,
  { width, height, quarterTurns }: Omit<View, 'matrix'>,
): Bitmap {
  const size = width * height * 3;
  const { malloc, free } = api.pdfium.wasmExports;
  const start = malloc(size);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, THREE_CHANNELS, start, width * 3);
  try {
    heap.HEAPU8.fill(WHITE, start, start + size);
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, quarterTurns, RENDER_FLAGS);
    return { data: heap.HEAPU8.slice(start, start + size), width, height, channels: 3 };
  } finally {
    api.FPDFBitmap_Destroy(bitmap);
    free(start);
  }
}
