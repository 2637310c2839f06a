import type { Sharp } from 'sharp';

const THUMBNAIL_SIDE = 400;

export interface PageImages {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
}

/** Takes a maker of pipelines, since cloning one would copy all its pixels. */
export async function encodePage(page: () => Sharp): Promise<PageImages> {
  const thumbnail = page().resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, {
    fit: 'inside',
    kernel: 'linear',
    withoutEnlargement: true,
  });
  return {
    jpeg: await page().jpeg({ quality: 80, optimiseCoding: false }).toBuffer(),
    thumbnail: await thumbnail.jpeg({ quality: 72 }).toBuffer(),
  };
}
