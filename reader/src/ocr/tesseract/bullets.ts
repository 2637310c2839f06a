import type { Bitmap } from '../../intake/bitmap';

/** The first and last row of ink in a column of a sign. */
export interface Column {
  top: number;
  bottom: number;
}

interface Shape {
  /** The share of the sign's height that it spans, `off` its middle by this share of half its width. */
  spanAt(off: number): number;
  /** By the number of strokes that a line through its middle crosses, where 1 means that it is filled. */
  signs: Record<number, string>;
}

/** Hollow squares and rings are left to Tesseract, since only their neighbours tell □ from ロ, and ○ from ０. */
const SHAPES: Shape[] = [
  { spanAt: () => 1, signs: { 1: '■' } },
  { spanAt: (off) => Math.sqrt(1 - off ** 2), signs: { 1: '●', 4: '◎' } },
  { spanAt: (off) => 1.05 - off, signs: { 1: '◆', 2: '◇' } },
];
/** As shares of the sign's height: how far its outline may stray from a shape's, and from its own mirror image. */
const TOLERANCE = { shape: 0.045, mirror: 0.06 };
/** In grey levels. */
export const INK = 140;
/** How far a filled sign may be from one even tone. Even a blurred kanji is more mottled. */
const MOST_MOTTLED = 7;
/** In pixels. */
const BLURRED_RIM = 5;

const meanOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The mean distance between two outlines. */
function distanceOf(outline: Column[], other: (at: number) => Column): number {
  // Blur makes the outermost columns unlike any shape's.
  const distances = outline.map(
    ({ top, bottom }, at) => Math.abs(top - other(at).top) + Math.abs(bottom - other(at).bottom),
  );
  return meanOf(distances.slice(2, -2)) / 2;
}

/** A point above, thin arms, and two legs below. */
function isStar(outline: Column[], height: number): boolean {
  const [arm, leg, middle] = [0.06, 0.27, 0.5].map((share) => outline[Math.floor(outline.length * share)]!) as [
    Column,
    Column,
    Column,
  ];
  return (
    arm.bottom - arm.top < height * 0.3 &&
    Math.abs(arm.top - leg.top) < height * 0.08 &&
    leg.top > middle.top + height * 0.25 &&
    leg.bottom > middle.bottom + height * 0.08
  );
}

function isEvenlyFilled({ data, width }: Bitmap, left: number, outline: Column[]): boolean {
  const inside = outline
    .map(({ top, bottom }, x) =>
      Array.from(
        { length: bottom - top - 2 * BLURRED_RIM },
        (_, y) => data[(top + BLURRED_RIM + y) * width + left + x]!,
      ),
    )
    .slice(BLURRED_RIM, -BLURRED_RIM)
    .flat();
  const tone = meanOf(inside);
  return meanOf(inside.map((level) => Math.abs(level - tone))) <= MOST_MOTTLED;
}

/** The bullet with this outline, whose first column is at `left` in the strip. */
export function bulletIn(strip: Bitmap, left: number, outline: Column[]): string | undefined {
  const top = Math.min(...outline.map((column) => column.top));
  const height = Math.max(...outline.map(({ bottom }) => bottom)) - top;
  if (Math.abs(height - outline.length) > height * 0.2) return undefined;
  if (distanceOf(outline, (at) => outline.at(-1 - at)!) > height * TOLERANCE.mirror) return undefined;

  const isInk = (across: number, down: number) =>
    strip.data[Math.floor(top + down * height) * strip.width + Math.floor(left + across * outline.length)]! < INK;
  const strokesOn = (isInkAt: (share: number) => boolean) =>
    Array.from({ length: 48 }, (_, at) => isInkAt((at + 0.5) / 48)).filter((ink, at, all) => ink && !all[at - 1])
      .length;
  const strokes = strokesOn((share) => isInk(share, 0.5));
  if (strokes !== strokesOn((share) => isInk(0.5, share)) || isInk(0.5, 0.5) !== (strokes === 1)) return undefined;
  if (strokes === 1 && isStar(outline, height)) return '★';
  if (strokes === 1 && !isEvenlyFilled(strip, left, outline)) return undefined;

  const fits = ({ spanAt }: Shape) =>
    distanceOf(outline, (at) => {
      const span = spanAt(Math.abs((2 * at + 1) / outline.length - 1));
      return { top: top + (height * (1 - span)) / 2, bottom: top + (height * (1 + span)) / 2 };
    }) <
    height * TOLERANCE.shape;
  return SHAPES.find(fits)?.signs[strokes];
}
