import { type Bitmap, blankBitmap, greyOf, percentiles } from './bitmap';
import { withoutDarkMarks } from './morphology';

/** The long side of the map of the light that fell on the page. */
export const LIGHT_MAP_SIDE = 160;
/** Radii on the map. What is dark and narrower than the first is print; narrower than the second, a shaded panel. */
const WIDEST_PRINT = 3;
const WIDEST_PANEL = 9;
const PAPER = 244;
/** Shadows take at most this share of the light; what is darker is a picture, and stays dark. */
const DEEPEST_SHADOW = 0.6;

/** By how much each place must be brightened for the paper to be evenly lit. Places are shares of the page's sides. */
export function evenLighting(miniature: Bitmap): (across: number, down: number) => number {
  const { data, width, height } = lightOn(brightestChannel(miniature));
  const [paper = 255] = percentiles(data, [0.9]);
  const floor = Math.max(paper * (1 - DEEPEST_SHADOW), 24);
  return (across, down) => {
    const x = Math.min(Math.max(across * width - 0.5, 0), width - 1.001);
    const y = Math.min(Math.max(down * height - 0.5, 0), height - 1.001);
    const at = (y | 0) * width + (x | 0);
    const upper = data[at]! + (data[at + 1]! - data[at]!) * (x - (x | 0));
    const lower = data[at + width]! + (data[at + width + 1]! - data[at + width]!) * (x - (x | 0));
    return Math.max(1, PAPER / Math.max(upper + (lower - upper) * (y - (y | 0)), floor));
  };
}

/**
 * A shadow is wide or comes in from the side, and a shaded panel is neither. So the wide and the outermost shades are
 * spread into whatever is as dark and touches them, which gives a shadow its corners and fingers back.
 */
function lightOn(page: Bitmap): Bitmap {
  const paper = withoutDarkMarks(page, WIDEST_PRINT).data;
  const light = withoutDarkMarks(page, WIDEST_PANEL);
  const { data, width, height } = light;
  const spread = (at: number) => {
    const [x, y] = [at % width, Math.floor(at / width)];
    const outermost = x === 0 || y === 0 || x === width - 1 || y === height - 1;
    const around = outermost
      ? 0
      : Math.min(data[at]!, data[at - 1]!, data[at + 1]!, data[at - width]!, data[at + width]!);
    data[at] = Math.max(paper[at]!, around);
  };
  for (let at = 0; at < data.length; at++) spread(at);
  for (let at = data.length - 1; at >= 0; at--) spread(at);
  return light;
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
  for (let at = 0; at < data.length; at++) counts[data[at]!]!++;
  return Math.max(...counts) > data.length * 0.3;
}
