import sharp from 'sharp';
import type { Bitmap } from './bitmap';
import { pipelineOf } from './resample';

const THUMBNAIL_SIDE = 400;

export interface PageImages {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
}

/** The thumbnail is made from the JPEG, which decodes small for less than its pixels cost to shrink. */
export async function encodePage(page: Bitmap): Promise<PageImages> {
  const jpeg = await pipelineOf(page).jpeg({ quality: 80, optimiseCoding: false }).toBuffer();
  const thumbnail = await sharp(jpeg)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', kernel: 'linear', withoutEnlargement: true })
    .jpeg({ quality: 72 })
    .toBuffer();
  return { jpeg, thumbnail };
}
