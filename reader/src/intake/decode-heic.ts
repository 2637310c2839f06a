import decode from 'heic-decode';
import sharp from 'sharp';
import type { Bitmap } from './bitmap';
import { damagedPicture, measurePicture, workingPicture } from './decode';

/** sharp reads a HEIC's header but has no decoder for it. This one never gives its memory back. */
export async function decodeHeic(file: Uint8Array): Promise<Bitmap> {
  await measurePicture(file);
  const { data, width, height } = await decode({ buffer: file }).catch(() => Promise.reject(damagedPicture()));
  return workingPicture(sharp(data, { raw: { width, height, channels: 4 } }), width, height);
}
