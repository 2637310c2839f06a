import { LIMITS } from '@otayori/core/limits';
import { type Bitmap, channelOf, greyOf, percentiles } from './bitmap';
import { findSheet } from './find-sheet';
import { homographyOnto, project, type Quad, scaledQuad, sizeOf } from './homography';
import { evenOutLighting, isScreenMade, LIGHT_MAP_SIDE } from './lighting';
import { findPrint } from './print';
import { shrunk } from './resample';
import { skewOf } from './skew';
import { warped } from './warp';

/** Print is told from grain at this size, and the sheet's edges are found at half of it. */
const PREVIEW_SIDE = 800;
/** A page that leans by less, in radians, is not worth the blur of resampling. */
const LEAST_SKEW = 0.003;

function cutOut(picture: Bitmap, sheet: Quad, side: number): Bitmap {
  const { width, height } = sizeOf(sheet);
  const scale = Math.min(1, side / Math.max(width, height));
  const [columns, rows] = [Math.max(2, Math.round(width * scale)), Math.max(2, Math.round(height * scale))];
  const map = homographyOnto(sheet);
  return warped(picture, columns, rows, (x, y) => project(map, x / columns, y / rows));
}

/** A warp repeats the outermost pixels wherever it looks beyond the picture. Painted alike, they make no streaks. */
function paintRim({ data, width, height }: Bitmap, colour: number[]): void {
  for (let x = 0; x < width; x++) for (const y of [0, height - 1]) data.set(colour, (y * width + x) * 3);
  for (let y = 0; y < height; y++) for (const x of [0, width - 1]) data.set(colour, (y * width + x) * 3);
}

/** The sheet in a picture: cut out, square, evenly lit and no larger than a clean page. It may still lie sideways. */
export async function flatten(picture: Bitmap): Promise<Bitmap> {
  const preview = await shrunk(picture, PREVIEW_SIDE);
  const small = await shrunk(preview, PREVIEW_SIDE / 2);
  const grey = greyOf(preview);
  const skew = skewOf(grey);
  const screenMade = isScreenMade(small);
  if (screenMade && Math.abs(skew) < LEAST_SKEW) return shrunk(picture, LIMITS.cleanPageSide);

  const scale = small.width / preview.width;
  const print = findPrint(grey).map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  const sheet = findSheet(small, print, skew);
  const inPicture = scaledQuad(sheet, picture.width / small.width, picture.height / small.height);
  const paper = [0, 1, 2].map((channel) => percentiles(channelOf(small, channel).data, [0.6])[0]!);
  for (const bitmap of [picture, small]) paintRim(bitmap, paper);
  const page = cutOut(picture, inPicture, LIMITS.cleanPageSide);
  if (!screenMade) await evenOutLighting(page, await shrunk(cutOut(small, sheet, PREVIEW_SIDE), LIGHT_MAP_SIDE));
  return page;
}
