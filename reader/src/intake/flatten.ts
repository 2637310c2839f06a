import { LIMITS } from '@otayori/core/limits';
import { type Bitmap, channelOf, greyOf, percentiles } from './bitmap';
import { findSheet } from './find-sheet';
import { homographyOnto, project, type Quad, scaledQuad, sizeOf } from './homography';
import { evenLighting, isScreenMade, LIGHT_MAP_SIDE } from './lighting';
import { findPrint } from './print';
import { shrunk } from './resample';
import { skewOf } from './skew';
import { type Warp, warped } from './warp';

/** Print is told from grain at this size, and the sheet's edges are found at half of it. */
const PREVIEW_SIDE = 800;
/** A page that leans by less, in radians, is not worth the blur of resampling. */
const LEAST_SKEW = 0.003;

/** A flat page. It is read in grey, and drawn in colour only once it is known how it must be turned and straightened. */
export interface FlatPage {
  grey: Bitmap;
  inColour(correction?: Warp): Bitmap;
}

export function alreadyFlat(page: Bitmap): FlatPage {
  return { grey: greyOf(page), inColour: (correction) => (correction ? warped(page, correction) : page) };
}

function cutOut(sheet: Quad, side: number, gainAt = (_across: number, _down: number) => 1): Warp {
  const size = sizeOf(sheet);
  const scale = Math.min(1, side / Math.max(size.width, size.height));
  const [width, height] = [Math.max(2, Math.round(size.width * scale)), Math.max(2, Math.round(size.height * scale))];
  const map = homographyOnto(sheet);
  const sourceOf = (column: number, row: number) => {
    const { x, y } = project(map, column / width, row / height);
    return { x, y, gain: gainAt(column / width, row / height) };
  };
  return { width, height, sourceOf };
}

/** Two warps as one, which spares a page the time and the blur of a second resampling. */
function joined(first: Warp, { width, height, sourceOf }: Warp): Warp {
  return {
    width,
    height,
    sourceOf(column, row) {
      const { x, y } = sourceOf(column, row);
      return first.sourceOf(x, y);
    },
  };
}

/** A warp repeats the outermost pixels wherever it looks beyond the picture. Painted alike, they make no streaks. */
function paintRim({ data, width, height }: Bitmap, colour: number[]): void {
  for (let x = 0; x < width; x++) for (const y of [0, height - 1]) data.set(colour, (y * width + x) * 3);
  for (let y = 0; y < height; y++) for (const x of [0, width - 1]) data.set(colour, (y * width + x) * 3);
}

/** The sheet in a picture: cut out, square, evenly lit and no larger than a clean page. It may still lie sideways. */
export async function flatten(picture: Bitmap): Promise<FlatPage> {
  const preview = await shrunk(picture, PREVIEW_SIDE);
  const small = await shrunk(preview, PREVIEW_SIDE / 2);
  const grey = greyOf(preview);
  const skew = skewOf(grey);
  const screenMade = isScreenMade(small);
  if (screenMade && Math.abs(skew) < LEAST_SKEW) return alreadyFlat(await shrunk(picture, LIMITS.cleanPageSide));

  const scale = small.width / preview.width;
  const print = findPrint(grey).map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  const sheet = findSheet(small, print, skew);
  const inPicture = scaledQuad(sheet, picture.width / small.width, picture.height / small.height);
  const paper = [0, 1, 2].map((channel) => percentiles(channelOf(small, channel).data, [0.6])[0]!);
  for (const bitmap of [picture, small]) paintRim(bitmap, paper);
  const miniature = await shrunk(warped(small, cutOut(sheet, PREVIEW_SIDE)), LIGHT_MAP_SIDE);
  const cut = cutOut(inPicture, LIMITS.cleanPageSide, screenMade ? undefined : evenLighting(miniature));
  return {
    grey: warped(greyOf(picture), cut),
    inColour: (correction) => warped(picture, correction ? joined(cut, correction) : cut),
  };
}
