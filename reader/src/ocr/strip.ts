import { type Bitmap, blankBitmap, percentiles } from '../intake/bitmap';
import { type BentPage, cutBand } from './cut-band';
import { type LineShape, partOf } from './line-shape';

export const STRIP_HEIGHT = 48;
/** How much of a strip's height its characters fill. */
export const INK_HEIGHT = 38;
/** Blank stretches are shortened to this many pixels, which still reads as a space. */
const LONGEST_GAP = 22;
const MARGIN = 6;
/** The fewest grey levels between paper and ink. */
const LEAST_CONTRAST = 24;

/** A stretch of ink that begins at `x` in the strip, and at `start` along the line on the page. */
export interface Piece {
  x: number;
  width: number;
  start: number;
}

/** One line of text as an engine reads it: level, black on white, of one height, with its blank gaps closed up. */
export interface Strip {
  bitmap: Bitmap;
  /** Tight around the ink. */
  shape: LineShape;
  pieces: Piece[];
}

/** For each grey level, what it becomes when the paper is made white and the ink black; null if there is no ink. */
function tonesOf(band: Bitmap): Uint8ClampedArray | null {
  const [dark = 0, middle = 0, light = 0] = percentiles(band.data, [0.02, 0.5, 0.98]);
  if (light - dark < LEAST_CONTRAST) return null;
  const darkInk = middle - dark >= (light - middle) * 0.8;
  const [paper = 0] = percentiles(band.data, [darkInk ? 0.75 : 0.25]);
  const ink = darkInk ? dark : light;
  return new Uint8ClampedArray(256).map((_, level) => (255 * (level - ink)) / (paper - ink));
}

function retone(levels: Uint8Array, tones: Uint8ClampedArray): void {
  for (let at = 0; at < levels.length; at++) levels[at] = tones[levels[at]!]!;
}

/** The rows that the line's own ink fills: outwards from the middle, as far as the first empty row or valley. */
function inkRows({ data, width, height }: Bitmap, tones: Uint8ClampedArray): [number, number] {
  const ink = Array.from({ length: height }, (_, y) => {
    let count = 0;
    for (let at = y * width; at < (y + 1) * width; at++) if (tones[data[at]!]! < 150) count++;
    return count;
  });
  const core = ink.slice(Math.floor(height * 0.35), Math.ceil(height * 0.65));
  const usual = core.reduce((sum, count) => sum + count, 0) / core.length;
  const reach = (from: number, step: number) => {
    let faintest = from;
    for (let y = from; y >= 0 && y < height; y += step) {
      if (ink[y]! <= usual * 0.04) return y;
      if (ink[y]! < ink[faintest]!) faintest = y;
      // Ink that grows again beyond a thin row is an underline or furigana.
      if (width > 3 * height && ink[faintest]! < usual * 0.3 && ink[y]! > usual * 0.6) break;
    }
    return faintest;
  };
  return [reach(Math.floor(height * 0.33), -1) + 1, reach(Math.floor(height * 0.67), 1)];
}

/** The stretches of columns that hold ink, as [from, to], joined across gaps of up to `gap`. */
export function inkStretches({ data, width }: Bitmap, gap: number): [number, number][] {
  const top = (STRIP_HEIGHT - INK_HEIGHT) >> 1;
  const bottom = top + INK_HEIGHT - 1;
  const stretches: [number, number][] = [];
  for (let x = 0; x < width; x++) {
    let y = top + 1;
    while (y < bottom && data[y * width + x]! > 165) y++;
    if (y === bottom) continue;
    const last = stretches.at(-1);
    if (last && x - last[1] <= gap) last[1] = x + 1;
    else stretches.push([x, x + 1]);
  }
  return stretches;
}

/** The strip for a line that an engine found, or null where there is no ink. */
export function cutStrip(page: BentPage, found: LineShape): Strip | null {
  const surveyScale = Math.min(1, 32 / found.thickness);
  const survey = cutBand(page, { ...found, thickness: found.thickness * 1.15 }, surveyScale);
  const tones = tonesOf(survey);
  if (!tones) return null;
  const [top, bottom] = inkRows(survey, tones);
  const thickness = Math.max((bottom - top) / surveyScale, found.thickness * 0.5);
  const shift = (top + bottom - survey.height) / 2 / surveyScale;
  const shape = { ...found, thickness, middle: found.middle + (found.vertical ? -shift : shift) };

  const scale = INK_HEIGHT / thickness;
  const band = cutBand(page, { ...shape, thickness: STRIP_HEIGHT / scale }, scale);
  retone(band.data, tones);
  const stretches = inkStretches(band, LONGEST_GAP);
  if (stretches.length === 0) return null;

  let x = MARGIN;
  const pieces = stretches.map(([from, to]) => {
    const piece = { x, width: to - from, start: shape.start + from / scale };
    x += piece.width + LONGEST_GAP;
    return piece;
  });
  const bitmap = blankBitmap(x - LONGEST_GAP + MARGIN, STRIP_HEIGHT);
  bitmap.data.fill(255);
  stretches.forEach(([from, to], index) => {
    const [left, right] = [Math.max(0, from - 3), Math.min(band.width, to + 3)];
    for (let y = 0; y < STRIP_HEIGHT; y++) {
      const row = band.data.subarray(y * band.width + left, y * band.width + right);
      bitmap.data.set(row, y * bitmap.width + pieces[index]!.x - (from - left));
    }
  });
  return { bitmap, pieces, shape: partOf(shape, pieces[0]!.start, shape.start + stretches.at(-1)![1] / scale) };
}
