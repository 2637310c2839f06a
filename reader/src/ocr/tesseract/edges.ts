import { type Bitmap, blankBitmap, percentiles } from '../../intake/bitmap';

/** A straight edge of this many pixels is a rule's or a panel's, and no character's. */
const RULE_LENGTH = 56;

/** The change in brightness across each pixel, in one direction. */
function slopesOf({ data }: Bitmap, stride: number): Int16Array {
  const slopes = new Int16Array(data.length);
  for (let at = stride; at < data.length - stride; at++) slopes[at] = data[at + stride]! - data[at - stride]!;
  return slopes;
}

/** Clears the mask around each long run of like slopes. Runs go by `along`, and slopes are taken `across`. */
function eraseRules(mask: Bitmap, slopes: Int16Array, least: number, along: number, across: number): void {
  const [length, breadth] = along === 1 ? [mask.width, mask.height] : [mask.height, mask.width];
  for (let line = 2; line < breadth - 2; line++) {
    for (let step = 0, run = 0, sign = 0; step <= length; step++) {
      const at = line * across + step * along;
      const slope = step < length ? slopes[at]! : 0;
      const now = slope > least ? 1 : slope < -least ? -1 : 0;
      if (now !== 0 && now === sign) {
        run++;
        continue;
      }
      if (run >= RULE_LENGTH) {
        for (let back = at - run * along; back < at; back += along) {
          for (let side = -2; side <= 2; side++) mask.data[back + side * across] = 0;
        }
      }
      sign = now;
      run = 1;
    }
  }
}

/** The outlines of a page's characters, be they dark on light or light on dark, without its rules. */
export function characterEdges(page: Bitmap): Bitmap {
  const { width, height } = page;
  const [sideways, downwards] = [slopesOf(page, 1), slopesOf(page, width)];
  const mask = blankBitmap(width, height);
  for (let at = 0; at < mask.data.length; at++) {
    mask.data[at] = Math.min(255, Math.max(Math.abs(sideways[at]!), Math.abs(downwards[at]!)));
  }
  const [noise = 0, strongest = 0] = percentiles(mask.data, [0.6, 0.998], 7);
  const least = Math.min(Math.max(strongest * 0.27, noise * 3, 14), 48);
  for (let at = 0; at < mask.data.length; at++) mask.data[at] = mask.data[at]! > least ? 1 : 0;
  eraseRules(mask, downwards, least * 0.45, 1, width);
  eraseRules(mask, sideways, least * 0.45, width, 1);
  return mask;
}
