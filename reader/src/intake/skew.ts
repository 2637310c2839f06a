import type { Bitmap } from './bitmap';

const DEGREE = Math.PI / 180;
const MOST_MARKS = 3000;

/** Pixels that are clearly darker than those two steps to either side: the strokes of print. As x, y, x, y, … */
function strokesOf({ data, width, height }: Bitmap): number[] {
  const found: number[] = [];
  for (let y = 2; y < height - 2; y++) {
    for (let x = 2, at = y * width + 2; x < width - 2; x++, at++) {
      const limit = data[at]! * 1.2 + 8;
      const across = data[at - 2]! > limit && data[at + 2]! > limit;
      if (across || (data[at - 2 * width]! > limit && data[at + 2 * width]! > limit)) found.push(at);
    }
  }
  const count = Math.min(found.length, MOST_MARKS);
  return Array.from({ length: count }, (_, index) => found[Math.floor((index * found.length) / count)]!).flatMap(
    (at) => [at % width, Math.floor(at / width)],
  );
}

/** How sharply the strokes pile up in rows or columns when the page is turned by `angle`. */
function sharpness(strokes: number[], angle: number, size: number): number {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const piles = new Float32Array(4 * size + 4);
  const pile = (position: number) => {
    const below = Math.floor(position);
    piles[below]! += 1 - (position - below);
    piles[below + 1]! += position - below;
  };
  for (let at = 0; at < strokes.length; at += 2) {
    pile(size + (strokes[at + 1]! * cos - strokes[at]! * sin) / 2);
    pile(3 * size + (strokes[at]! * cos + strokes[at + 1]! * sin) / 2);
  }
  let sum = 0;
  for (let at = 2; at < piles.length; at++) sum += (piles[at]! - piles[at - 2]!) ** 2;
  return sum;
}

/** The clockwise angle, within 45°, by which the lines or columns of print are off the picture's axes. */
export function skewOf(grey: Bitmap): number {
  const strokes = strokesOf(grey);
  if (strokes.length < 200) return 0;
  const size = Math.max(grey.width, grey.height);
  let best = { angle: 0, sharpness: sharpness(strokes, 0, size) * 1.02 };
  for (const [reach, step] of [
    [45, 1],
    [1, 0.1],
  ] as const) {
    const centre = best.angle;
    for (let offset = -reach; offset <= reach; offset += step) {
      const angle = centre + offset * DEGREE;
      const value = sharpness(strokes, angle, size);
      if (value > best.sharpness) best = { angle, sharpness: value };
    }
  }
  return best.angle;
}
