import { type Bitmap, viewOf } from './bitmap';
import type { Point } from './homography';
import { ONE, SPAN, SPAN_BITS, sampleColourRow, sampleGreyRow } from './sample-row';

/** A picture to be drawn, each place of which shows what stands at `sourceOf` it in another, brighter by any `gain`. */
export interface Warp {
  width: number;
  height: number;
  sourceOf(x: number, y: number): Point & { gain?: number };
}

const fixed = (value: number, size: number) => Math.min(Math.max(value - 0.5, 0.01), size - 1.01) * ONE;

/** The source's x and y and the gain, in fixed point, at every `SPAN`th pixel of a row. */
function meshRow(picture: Bitmap, { width, sourceOf }: Warp, y: number): Int32Array {
  const row = new Int32Array(3 * (Math.ceil(width / SPAN) + 1));
  for (let at = 0; at < row.length; at += 3) {
    const source = sourceOf((at / 3) * SPAN + 0.5, y + 0.5);
    row[at] = fixed(source.x, picture.width);
    row[at + 1] = fixed(source.y, picture.height);
    row[at + 2] = (source.gain ?? 1) * ONE;
  }
  return row;
}

function mix(above: Int32Array, below: Int32Array, rows: number, between: Int32Array): void {
  for (let at = 0; at < between.length; at++)
    between[at] = above[at]! + ((below[at]! - above[at]!) >> SPAN_BITS) * rows;
}

/** Beyond the picture, its edge repeats. */
export function warped(picture: Bitmap, warp: Warp): Bitmap {
  const { width, height } = warp;
  const { channels } = picture;
  const data = new Uint8Array(width * height * channels);
  const [source, target] = [viewOf(picture.data), viewOf(data)];
  const sampleRow = channels === 1 ? sampleGreyRow : sampleColourRow;
  let below = meshRow(picture, warp, 0);
  let above = below;
  const between = below.slice();
  for (let y = 0; y < height; y++) {
    if (y % SPAN === 0) [above, below] = [below, meshRow(picture, warp, y + SPAN)];
    mix(above, below, y % SPAN, between);
    sampleRow(source, picture.width * channels, between, target, y * width * channels, width);
  }
  return { data, width, height, channels };
}
