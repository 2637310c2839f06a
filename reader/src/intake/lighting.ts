import { type Bitmap, blankBitmap, greyOf, percentiles } from './bitmap';
import { withoutDarkMarks } from './morphology';
import { bitmapOf, pipelineOf } from './resample';

/** The long side of the map of the light that fell on the page. */
export const LIGHT_MAP_SIDE = 160;
/** Anything dark that is narrower than twice this, on the map, is print and not shadow. */
const WIDEST_PRINT = 8;
const PAPER = 244;
/** Shadows take at most this share of the light; what is darker is a picture, and stays dark. */
const DEEPEST_SHADOW = 0.6;

/** Brightens a colour page in place until its paper is evenly lit. `miniature` is the same page, small. */
export async function evenOutLighting(page: Bitmap, miniature: Bitmap): Promise<void> {
  const light = withoutDarkMarks(brightestChannel(miniature), WIDEST_PRINT);
  const [paper = 255] = percentiles(light.data, [0.9]);
  const floor = Math.max(paper * (1 - DEEPEST_SHADOW), 24);
  const gains = Uint16Array.from({ length: 256 }, (_, level) => Math.max(256, (256 * PAPER) / Math.max(level, floor)));
  const [columns, rows] = [Math.ceil(page.width / 4), Math.ceil(page.height / 4)];
  const map = await bitmapOf(pipelineOf(light).resize(columns, rows, { fit: 'fill', kernel: 'linear' }), 1);
  const pixels = new Uint8ClampedArray(page.data.buffer, page.data.byteOffset, page.data.length);
  for (let y = 0; y < page.height; y++) {
    const rowEnd = (y + 1) * page.width * 3;
    for (let at = y * page.width * 3, cell = (y >> 2) * columns; at < rowEnd; cell++) {
      const gain = gains[map.data[cell]!]!;
      for (const end = Math.min(at + 12, rowEnd); at < end; at++) pixels[at] = (pixels[at]! * gain) >> 8;
    }
  }
}

/** Coloured paper and coloured panels are bright in one channel at least, and a shadow is in none. */
function brightestChannel({ data, width, height }: Bitmap): Bitmap {
  const result = blankBitmap(width, height);
  for (let at = 0; at < result.data.length; at++) {
    result.data[at] = Math.max(data[at * 3]!, data[at * 3 + 1]!, data[at * 3 + 2]!);
  }
  return result;
}

/** Whether the picture was made by a program and not by a lens: most of its pixels equal their neighbours exactly. */
export function isScreenMade(picture: Bitmap): boolean {
  const { data } = greyOf(picture);
  const counts = new Uint32Array(256);
  for (const level of data) counts[level]!++;
  return Math.max(...counts) > data.length * 0.3;
}
