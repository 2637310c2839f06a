import { type Bitmap, blankBitmap } from './bitmap';

/** The brightest value within `radius` along each row, written transposed so that two passes make a square. */
function brightestAcross({ data, width, height }: Bitmap, radius: number): Bitmap {
  const result = blankBitmap(height, width);
  const out = result.data;
  const row = new Uint8Array(width + 2 * radius);
  const window = 2 * radius + 1;
  for (let y = 0; y < height; y++) {
    row.fill(0).set(data.subarray(y * width, (y + 1) * width), radius);
    for (let covered = 1; covered < window; covered *= 2) {
      const reach = Math.min(covered, window - covered);
      for (let x = 0; x + reach < row.length; x++) {
        // The larger of the two without a branch, which noise would make the processor guess wrong half the time.
        const less = row[x]! - row[x + reach]!;
        row[x]! -= less & (less >> 31);
      }
    }
    for (let x = 0; x < width; x++) out[x * height + y] = row[x]!;
  }
  return result;
}

export function dilated(grey: Bitmap, radius: number): Bitmap {
  return brightestAcross(brightestAcross(grey, radius), radius);
}

export function inverted(grey: Bitmap): Bitmap {
  const result = blankBitmap(grey.width, grey.height);
  for (let at = 0; at < result.data.length; at++) result.data[at] = 255 - grey.data[at]!;
  return result;
}

/** Morphological closing: dark marks narrower than twice the radius vanish, and wider edges stay where they are. */
export function withoutDarkMarks(grey: Bitmap, radius: number): Bitmap {
  return inverted(dilated(inverted(dilated(grey, radius)), radius));
}
