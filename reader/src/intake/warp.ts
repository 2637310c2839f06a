import type { Bitmap } from './bitmap';
import type { Point } from './homography';

/** A mapping is as good as linear over this many pixels, so it is worked out only that often. */
const SPAN_BITS = 4;
const SPAN = 1 << SPAN_BITS;
const RED_BLUE = 0xff00ff;
const GREEN = 0xff00;
const ONE = 1 << 16;

/** A colour picture redrawn so that each place shows what stood at `sourceOf` it. Beyond the picture, its edge repeats. */
export function warped(
  picture: Bitmap,
  width: number,
  height: number,
  sourceOf: (x: number, y: number) => Point,
): Bitmap {
  // A pixel is written as four bytes, of which the next pixel overwrites the last.
  const data = new Uint8Array(width * height * 3 + 1);
  const [source, target] = [picture.data, data].map(
    (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
  ) as [DataView, DataView];
  const fixed = (value: number, size: number) => (Math.min(Math.max(value - 0.5, 0.01), size - 1.01) * ONE) | 0;
  const columns = Math.ceil(width / SPAN) + 1;
  const meshRow = (y: number) => {
    const row = new Int32Array(2 * columns);
    for (let column = 0; column < columns; column++) {
      const point = sourceOf(column * SPAN + 0.5, y + 0.5);
      row[2 * column] = fixed(point.x, picture.width);
      row[2 * column + 1] = fixed(point.y, picture.height);
    }
    return row;
  };
  const between = new Int32Array(2 * columns);
  let [above, below] = [between, meshRow(0)];
  for (let y = 0; y < height; y++) {
    if (y % SPAN === 0) [above, below] = [below, meshRow(y + SPAN)];
    for (let at = 0; at < between.length; at++)
      between[at] = above[at]! + ((below[at]! - above[at]!) >> SPAN_BITS) * (y % SPAN);
    sampleRow(source, picture.width * 3, between, target, y * width * 3, width);
  }
  return { data: data.subarray(0, -1), width, height, channels: 3 };
}

/** Bilinear, with places in 16.16 fixed point. Red and blue are mixed in one multiplication, and green in another. */
function sampleRow(
  source: DataView,
  stride: number,
  mesh: Int32Array,
  target: DataView,
  offset: number,
  width: number,
): void {
  for (let done = 0, node = 0, at = offset; done < width; done += SPAN, node += 2) {
    let x = mesh[node]!;
    let y = mesh[node + 1]!;
    const stepX = (mesh[node + 2]! - x) >> SPAN_BITS;
    const stepY = (mesh[node + 3]! - y) >> SPAN_BITS;
    for (
      const end = at + Math.min(SPAN, width - done) * 3;
      at < end;
      at += 3, x = (x + stepX) | 0, y = (y + stepY) | 0
    ) {
      const right = (x >> 8) & 255;
      const down = (y >> 8) & 255;
      const w11 = (right * down) >> 8;
      const w01 = right - w11;
      const w10 = down - w11;
      const w00 = 256 - right - w10;
      const from = (Math.imul(y >> 16, stride) + Math.imul(x >> 16, 3)) | 0;
      const p00 = source.getInt32(from, true);
      const p01 = source.getInt32(from + 2, true) >> 8;
      const p10 = source.getInt32(from + stride, true);
      const p11 = source.getInt32(from + stride + 2, true) >> 8;
      const redBlue =
        Math.imul(p00 & RED_BLUE, w00) +
        Math.imul(p01 & RED_BLUE, w01) +
        Math.imul(p10 & RED_BLUE, w10) +
        Math.imul(p11 & RED_BLUE, w11);
      const green =
        Math.imul(p00 & GREEN, w00) +
        Math.imul(p01 & GREEN, w01) +
        Math.imul(p10 & GREEN, w10) +
        Math.imul(p11 & GREEN, w11);
      target.setInt32(at, ((redBlue >> 8) & RED_BLUE) | ((green >> 8) & GREEN), true);
    }
  }
}
