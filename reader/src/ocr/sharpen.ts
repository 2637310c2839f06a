import type { Bitmap } from '../intake/bitmap';

/** In 1024ths of the difference between a pixel and the sum of its 25 neighbours: 1.2 times that from their mean. */
const AMOUNT = 49;

/** An unsharp mask over five pixels each way. A photo's blur otherwise makes one blot of ゛ and ゜, or loses them. */
export function sharpened({ data, width, height }: Bitmap): Bitmap {
  const sharp = data.slice();
  // The sums of the last five columns, newest first. A strip's ends are blank, so a row may run on into the next.
  for (let at = 2 * width, end = data.length - 2 * width, a = 0, b = 0, c = 0, d = 0; at < end; at++) {
    const column = data[at - 2 * width]! + data[at - width]! + data[at]! + data[at + width]! + data[at + 2 * width]!;
    const here = data[at - 2]!;
    const level = here + (((here * 25 - (column + a + b + c + d)) * AMOUNT + 512) >> 10);
    sharp[at - 2] = (level & ~(level >> 31)) | ((255 - level) >> 31);
    d = c;
    c = b;
    b = a;
    a = column;
  }
  return { data: sharp, width, height, channels: 1 };
}
