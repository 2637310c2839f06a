import { type Bitmap, blankBitmap } from '../intake/bitmap';
import { type Bend, bentSpot } from './bend';
import { type LineShape, middleAt } from './line-shape';

/** Places are in 16.16 fixed point. */
const ONE = 1 << 16;

/** Lines are cut from the page as it lies and follow its bend, which spares them the blur of a second resampling. */
export interface BentPage {
  grey: Bitmap;
  bend: Bend | null;
}

/**
 * The pixels under a shape, laid level, at `scale`. A vertical line is turned a quarter anticlockwise. Where the
 * scale is small, several samples make one pixel, so that no thin stroke falls between them.
 */
export function cutBand({ grey: page, bend }: BentPage, shape: LineShape, scale: number): Bitmap {
  const width = Math.max(1, Math.round((shape.end - shape.start) * scale));
  const height = Math.max(1, Math.round(shape.thickness * scale));
  const samples = Math.max(1, Math.round(0.8 / scale));
  const step = 1 / (scale * samples);
  const { data } = page;
  const alongStride = shape.vertical ? page.width : 1;
  const acrossStride = shape.vertical ? 1 : page.width;
  const alongLimit = ((shape.vertical ? page.height : page.width) - 1) * ONE - 1;
  const acrossLimit = ((shape.vertical ? page.width : page.height) - 1) * ONE - 1;
  const acrossStep = ((shape.vertical ? -step : step) * ONE) | 0;
  const fine = blankBitmap(width * samples, height * samples);
  const { data: out, width: columns, height: rows } = fine;
  for (let column = 0; column < columns; column++) {
    const position = shape.start + (column + 0.5) * step;
    const spot = bentSpot(bend, shape.vertical, [position, middleAt(shape, position)]);
    const along = Math.min(Math.max((spot[0] - 0.5) * ONE, 0), alongLimit) | 0;
    const ahead = (along >> 8) & 255;
    const base = (along >> 16) * alongStride;
    let place = ((spot[1] - 0.5) * ONE - (acrossStep * (rows - 1)) / 2) | 0;
    for (let to = column; to < out.length; to += columns, place = (place + acrossStep) | 0) {
      const across = Math.min(Math.max(place, 0), acrossLimit);
      const at = base + (across >> 16) * acrossStride;
      const near = data[at]! * (256 - ahead) + data[at + alongStride]! * ahead;
      const far = data[at + acrossStride]! * (256 - ahead) + data[at + acrossStride + alongStride]! * ahead;
      out[to] = ((near << 8) + (far - near) * ((across >> 8) & 255)) >> 16;
    }
  }
  return samples === 1 ? fine : pooled(fine, samples);
}

/** Each pixel is the mean of a square of pixels. */
function pooled({ data, width, height }: Bitmap, side: number): Bitmap {
  const result = blankBitmap(width / side, height / side);
  const sums = new Uint32Array(result.data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) sums[((y / side) | 0) * result.width + ((x / side) | 0)]! += data[y * width + x]!;
  }
  result.data.set(sums.map((sum) => sum / side ** 2));
  return result;
}
