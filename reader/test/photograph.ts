import { readFileSync } from 'node:fs';
import type { Bitmap } from '../src/intake/bitmap';
import { bitmapOf, pipelineOf } from '../src/intake/resample';
import { warped } from '../src/intake/warp';
import { loadPdfium } from '../src/pdf/pdfium';
import { readPdfPage } from '../src/pdf/read-pdf-page';

export const fixture = (path: string): Buffer => readFileSync(new URL(`../fixtures/${path}`, import.meta.url));

/** A page of a PDF, as a scanner would give it. */
export async function printed(pdf: Uint8Array, index = 0): Promise<Bitmap> {
  return readPdfPage(await loadPdfium(), pdf, index).pixels;
}

export interface Scene {
  /** Clockwise. */
  degrees?: number;
  /** How much narrower the far edge is. */
  tilt?: number;
  /** The share of the frame that the sheet spans; above 1 its edges are out of the picture. */
  fill?: number;
  /** How many pixels the sheet's lines sag in the middle. */
  curl?: number;
  /** The share of the light that a hand's shadow takes. */
  shadow?: number;
  table?: [red: number, green: number, blue: number];
  blur?: number;
}

const [SHORT, LONG] = [1800, 2400];
const BORDER = 4;

/** A simulated phone photo of a sheet on a table, with grain and sensor noise, as a JPEG. */
export async function photograph(sheet: Bitmap, scene: Scene = {}): Promise<Buffer> {
  const { degrees = 3, tilt = 0.08, fill = 0.82, curl = 0, shadow = 0.4, table = [150, 105, 60], blur = 0.7 } = scene;
  const [r, g, b] = table;
  const onTable = await bitmapOf(
    pipelineOf(sheet).extend({ top: BORDER, right: BORDER, bottom: BORDER, left: BORDER, background: { r, g, b } }),
    3,
  );
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const [width, height] = sheet.width > sheet.height === Math.abs(cos) > Math.abs(sin) ? [LONG, SHORT] : [SHORT, LONG];
  const scale = Math.max(sheet.width, sheet.height) / (LONG * fill);
  const sourceOf = (x: number, y: number) => {
    const depth = scale / (1 + (tilt * (y - height / 2)) / height);
    const [u, v] = [(x - width / 2) * depth, (y - height / 2) * depth];
    const across = u * cos + v * sin + onTable.width / 2;
    return {
      x: across,
      y: v * cos - u * sin + onTable.height / 2 - curl * Math.sin((across / onTable.width) * Math.PI),
    };
  };
  const photo = warped(onTable, { width, height, sourceOf });

  let noise = 1;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const fromHand = Math.hypot(x / width - 0.7, y / height - 1);
      const light = 0.9 * (1 - shadow * Math.min(1, Math.max(0, (0.42 - fromHand) * 14)));
      noise = (Math.imul(noise, 1664525) + 1013904223) | 0;
      for (const end = at + 3; at < end; at++)
        photo.data[at] = Math.max(0, (photo.data[at] ?? 0) * light + (noise >> 28));
    }
  }
  return pipelineOf(photo).blur(blur).jpeg({ quality: 80 }).toBuffer();
}
