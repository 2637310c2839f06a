import { type Bitmap, blankBitmap } from '../intake/bitmap';
import { type Bend, bentSpot } from './bend';
import { type LineShape, middleAt } from './line-shape';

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
  const [alongStride, acrossStride] = shape.vertical ? [page.width, 1] : [1, page.width];
  const [alongSize, acrossSize] = shape.vertical ? [page.height, page.width] : [page.width, page.height];
  const acrossStep = shape.vertical ? -step : step;
  const rows = height * samples;
  const sums = new Float32Array(width * height);
  for (let column = 0; column < width * samples; column++) {
    const position = shape.start + (column + 0.5) * step;
    const spot = bentSpot(bend, shape.vertical, [position, middleAt(shape, position)]);
    const along = Math.min(Math.max(spot[0] - 0.5, 0), alongSize - 1.001);
    const ahead = along - (along | 0);
    const first = spot[1] - 0.5 - (acrossStep * (rows - 1)) / 2;
    const x = (column / samples) | 0;
    for (let row = 0; row < rows; row++) {
      const across = Math.min(Math.max(first + row * acrossStep, 0), acrossSize - 1.001);
      const at = (along | 0) * alongStride + (across | 0) * acrossStride;
      const near = data[at]! + (data[at + alongStride]! - data[at]!) * ahead;
      const far =
        data[at + acrossStride]! + (data[at + acrossStride + alongStride]! - data[at + acrossStride]!) * ahead;
      sums[((row / samples) | 0) * width + x]! += near + (far - near) * (across - (across | 0));
    }
  }
  const band = blankBitmap(width, height);
  for (let at = 0; at < sums.length; at++) band.data[at] = sums[at]! / (samples * samples) + 0.5;
  return band;
}
