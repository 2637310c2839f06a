import type { Bitmap } from '../../intake/bitmap';

const AMOUNT = 1.2;

/** An unsharp mask over five pixels each way. A photo's blur otherwise makes one blot of ゛ and ゜, or loses them. */
export function sharpened(strip: Bitmap): Bitmap {
  const { data, width } = strip;
  const across = new Uint16Array(data.length);
  for (let at = 2; at < data.length - 2; at++)
    across[at] = data[at - 2]! + data[at - 1]! + data[at]! + data[at + 1]! + data[at + 2]!;
  const sharp = new Uint8ClampedArray(data);
  for (let at = 2 * width + 2; at < data.length - 2 * width - 2; at++) {
    const around =
      across[at - 2 * width]! + across[at - width]! + across[at]! + across[at + width]! + across[at + 2 * width]!;
    sharp[at] = data[at]! + AMOUNT * (data[at]! - around / 25);
  }
  return { ...strip, data: new Uint8Array(sharp.buffer) };
}
