import { LIMITS } from '@otayori/core/limits';
import { type Bitmap, greyOf } from './bitmap';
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
  const page = cutOut(picture, inPicture, LIMITS.cleanPageSide);
  if (!screenMade) await evenOutLighting(page, await shrunk(cutOut(small, sheet, PREVIEW_SIDE), LIGHT_MAP_SIDE));
  return page;
}
