import { type Bitmap, blankBitmap } from './bitmap';
import type { Point } from './homography';

/** A mapping is as good as linear over this many pixels, so it is worked out only that often. */
const SPAN = 32;
const ONE = 1 << 16;

/** A colour picture redrawn so that each place shows what stood at `sourceOf` it. Beyond the picture, its edge repeats. */
export function warped(
  picture: Bitmap,
  width: number,
  height: number,
  sourceOf: (x: number, y: number) => Point,
): Bitmap {
  const result = blankBitmap(width, height, 3);
  const fixed = (value: number, size: number) => Math.round(Math.min(Math.max(value - 0.5, 0), size - 1.01) * ONE);
  for (let y = 0; y < height; y++) {
    let from = sourceOf(0.5, y + 0.5);
    for (let x = 0; x < width; x += SPAN) {
      const count = Math.min(SPAN, width - x);
      const to = sourceOf(x + count + 0.5, y + 0.5);
      const startX = fixed(from.x, picture.width);
      const startY = fixed(from.y, picture.height);
      const stepX = ((fixed(to.x, picture.width) - startX) / count) | 0;
      const stepY = ((fixed(to.y, picture.height) - startY) / count) | 0;
      sampleSpan(picture, result.data, (y * width + x) * 3, count, startX, startY, stepX, stepY);
      from = to;
    }
  }
  return result;
}

/** Bilinear, with coordinates in 16.16 fixed point. */
function sampleSpan(
  picture: Bitmap,
  out: Uint8Array,
  offset: number,
  count: number,
  startX: number,
  startY: number,
  stepX: number,
  stepY: number,
): void {
  const { data } = picture;
  const stride = picture.width * 3;
  const end = offset + count * 3;
  for (let at = offset, x = startX | 0, y = startY | 0; at < end; at += 3, x += stepX, y += stepY) {
    const right = (x >> 8) & 255;
    const down = (y >> 8) & 255;
    const w11 = right * down;
    const w01 = (right << 8) - w11;
    const w10 = (down << 8) - w11;
    const w00 = ONE - w01 - w10 - w11;
    const top = (y >> 16) * stride + (x >> 16) * 3;
    const low = top + stride;
    out[at] = (data[top]! * w00 + data[top + 3]! * w01 + data[low]! * w10 + data[low + 3]! * w11) >> 16;
    out[at + 1] = (data[top + 1]! * w00 + data[top + 4]! * w01 + data[low + 1]! * w10 + data[low + 4]! * w11) >> 16;
    out[at + 2] = (data[top + 2]! * w00 + data[top + 5]! * w01 + data[low + 2]! * w10 + data[low + 5]! * w11) >> 16;
  }
}
