import sharp, { type Sharp } from 'sharp';
import type { Bitmap } from './bitmap';

export function pipelineOf({ data, width, height, channels }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

export async function bitmapOf(pipeline: Sharp, channels: 1 | 3): Promise<Bitmap> {
  const { data, info } = await pipeline
    .toColourspace(channels === 1 ? 'b-w' : 'srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  // A plain Uint8Array, so that the pixel loops see one kind of array and stay optimised.
  return {
    data: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
    channels,
  };
}

export function resized(bitmap: Bitmap, width: number, height: number): Promise<Bitmap> {
  return bitmapOf(pipelineOf(bitmap).resize(width, height, { fit: 'fill', kernel: 'cubic' }), bitmap.channels);
}

/** Scaled down until its long side is at most `side`. */
export async function shrunk(bitmap: Bitmap, side: number): Promise<Bitmap> {
  const scale = side / Math.max(bitmap.width, bitmap.height);
  if (scale >= 1) return bitmap;
  return resized(bitmap, Math.ceil(bitmap.width * scale - 0.01), Math.ceil(bitmap.height * scale - 0.01));
}
