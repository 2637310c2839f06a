import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

export const SCREEN = { viewport: { width: 375, height: 740 }, deviceScaleFactor: 2 };

const WIDTH = SCREEN.viewport.width * SCREEN.deviceScaleFactor;
const HEIGHT = SCREEN.viewport.height * SCREEN.deviceScaleFactor;
const BEZEL = 10;
const CORNER = 36;
const GAP = 48;
const PICTURE_WIDTH = 1400;

const rounded = (width, height, radius) =>
  Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" fill="#55575e"/></svg>`,
  );

async function framed(screenshot) {
  const screen = await sharp(screenshot)
    .composite([{ input: rounded(WIDTH, HEIGHT, CORNER), blend: 'dest-in' }])
    .toBuffer();
  return sharp(rounded(WIDTH + 2 * BEZEL, HEIGHT + 2 * BEZEL, CORNER + BEZEL))
    .composite([{ input: screen }])
    .toBuffer();
}

/** Keeps screenshots by name, and prints them into docs/images as phones side by side. */
export function newAlbum() {
  const phones = new Map();
  return {
    async shoot(name, page) {
      await page.mouse.move(0, 0);
      // An image on a hidden screen may wait to be shown before it loads.
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || !image.checkVisibility()),
      );
      phones.set(name, await framed(await page.screenshot()));
    },
    async print(file, names) {
      const join = { across: names.length, shim: GAP, background: 'transparent' };
      const row = await sharp(
        names.map((name) => phones.get(name)),
        { join },
      )
        .png()
        .toBuffer();
      const picture = sharp(row).resize(PICTURE_WIDTH);
      const packed = file.endsWith('.png') ? picture.png({ palette: true, dither: 0 }) : picture.webp({ quality: 78 });
      await packed.toFile(fileURLToPath(new URL(`../../docs/images/${file}`, import.meta.url)));
    },
  };
}
