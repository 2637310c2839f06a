import { LIMITS } from '@otayori/core/limits';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../refusal';
import type { Bitmap } from './bitmap';
import { bitmapOf } from './resample';
import { isTall, SLICE_WIDTH } from './slice';

/** A 12-megapixel photo is used as it is; a larger one gives no better page. */
const LARGEST_PHOTO_SIDE = 4100;
const SHRUNK_PHOTO_SIDE = 3400;
const MOST_TALL_PIXELS = 40_000_000;
const SMALLEST_SIDE = 32;

export const damagedPicture = (): Refusal =>
  new Refusal('FILE_UNREADABLE', 'This picture is damaged or was cut short. Save it or take it again.');

/** The upright size of a picture, from its header alone. Throws a `Refusal` for one past the limits. */
export async function measurePicture(file: Uint8Array): Promise<{ width: number; height: number }> {
  const { autoOrient } = await sharp(file, { limitInputPixels: false, failOn: 'truncated' })
    .metadata()
    .catch(() => Promise.reject(damagedPicture()));
  const { width, height } = autoOrient;
  if (width * height > LIMITS.imagePixels || Math.max(width, height) > LIMITS.imageSide) {
    const limit = `${LIMITS.imagePixels / 1e6} megapixels and ${LIMITS.imageSide} pixels a side`;
    throw new Refusal('FILE_TOO_LARGE', `This picture is ${width} by ${height} pixels, and the limit is ${limit}.`);
  }
  if (Math.min(width, height) < SMALLEST_SIDE) {
    throw new Refusal('FILE_UNREADABLE', `This picture is too small to read, at ${width} by ${height} pixels.`);
  }
  return autoOrient;
}

/** In RGB on white, and no larger than reading needs. */
export function workingPicture(pipeline: Sharp, width: number, height: number): Promise<Bitmap> {
  const side = Math.max(width, height);
  const scale = isTall({ width, height })
    ? Math.min(SLICE_WIDTH / width, Math.sqrt(MOST_TALL_PIXELS / (width * height)))
    : side > LARGEST_PHOTO_SIDE
      ? SHRUNK_PHOTO_SIDE / side
      : 1;
  if (scale < 1)
    pipeline.resize(
      Math.max(SMALLEST_SIDE, Math.round(width * scale)),
      Math.max(SMALLEST_SIDE, Math.round(height * scale)),
      { fit: 'fill', kernel: 'cubic' },
    );
  return bitmapOf(pipeline.flatten({ background: 'white' }), 3);
}

export async function decodePicture(file: Uint8Array): Promise<Bitmap> {
  const { width, height } = await measurePicture(file);
  const pipeline = sharp(file, { autoOrient: true, failOn: 'truncated', limitInputPixels: LIMITS.imagePixels });
  return workingPicture(pipeline, width, height).catch(() => Promise.reject(damagedPicture()));
}
