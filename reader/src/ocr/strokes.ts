import { type Bitmap, blankBitmap } from '../intake/bitmap';
import { findBlobs } from '../intake/blobs';
import { pathThrough, type Spot, type Trace } from './trace';

/** Only every third pixel along a rule is looked at. */
const STEP = 3;
/** In grey levels: how much darker than the paper on both sides a rule is, and how much a filled band differs. */
const RIDGE = 13;
const BAND_EDGE = 45;
const REACH = 9;
/** In pixels, between the spots of a stroke's path. */
const PATH_STEP = 54;

/** A thin mark, and how much of its length is ink. */
export interface Stroke extends Trace {
  inked: number;
}

/** Whether a pixel lies on a thin dark line, on a thick one, or at the edge of a filled band. */
function isOnStroke(data: Uint8Array, at: number, stride: number): boolean {
  const here = data[at]!;
  const before = data[at - 4 * stride]!;
  const after = data[at + 4 * stride]!;
  if (before - here > RIDGE && after - here > RIDGE)
    return here <= data[at - stride]! + 6 && here <= data[at + stride]! + 6;
  const step = Math.abs(before - after);
  if (step < BAND_EDGE) return false;
  if (Math.abs(data[at - stride]! - data[at + stride]!) * 3 < step) return false;
  const [light, outwards] = before > after ? [before, -stride] : [after, stride];
  return (
    Math.abs(light - data[at + REACH * outwards]!) < BAND_EDGE / 3 &&
    light - data[at - 2 * outwards]! > BAND_EDGE &&
    light - data[at - 6 * outwards]! > BAND_EDGE
  );
}

/** A row for each place across, and a column for each step along. */
function maskOf({ data, width, height }: Bitmap, vertical: boolean): Bitmap {
  const mask = blankBitmap(Math.floor((vertical ? height : width) / STEP), vertical ? width : height);
  const [columns, out] = [mask.width, mask.data];
  if (vertical) {
    for (let y = 0; y < columns; y++) {
      for (let x = REACH; x < width - REACH; x++)
        if (isOnStroke(data, y * STEP * width + x, 1)) out[x * columns + y] = 1;
    }
  } else {
    for (let y = REACH; y < height - REACH; y++) {
      for (let x = 0; x < columns; x++) if (isOnStroke(data, y * width + x * STEP, width)) out[y * columns + x] = 1;
    }
  }
  return mask;
}

/** Every thin mark that runs one way, be it of a rule or of a character. */
export function findStrokes(page: Bitmap, vertical: boolean): Stroke[] {
  return findBlobs(maskOf(page, vertical))
    .filter(({ left, right, top, bottom }) => bottom - top <= 5 + (right - left) * STEP * 0.12)
    .map(({ left, right, runs }) => ({
      vertical,
      start: left * STEP,
      end: right * STEP,
      inked: (right - left) * STEP,
      thickness: 0,
      path: pathThrough(runs, false, left, right, PATH_STEP / STEP).map(
        ([along, across]): Spot => [along * STEP, across],
      ),
    }));
}

/** Joins strokes that continue one another across gaps of up to `gap`. */
export function chained(strokes: Stroke[], gap: number): Stroke[] {
  const chains: Stroke[] = [];
  const endingAt = new Map<number, Stroke>();
  for (const stroke of [...strokes].sort((a, b) => a.start - b.start)) {
    const [along, across] = stroke.path[0]!;
    let chain: Stroke | undefined;
    for (let step = 0; step < 13 && !chain; step++) {
      const open = endingAt.get(Math.round(across) + (step % 2 ? -(step + 1) / 2 : step / 2));
      if (!open || stroke.start - open.end > gap) continue;
      const last = open.path.at(-1)!;
      if (Math.abs(last[1] - across) <= 2 + (along - last[0]) * 0.07) chain = open;
    }
    if (!chain) {
      chain = { ...stroke, path: [...stroke.path] };
      chains.push(chain);
    } else if (stroke.end > chain.end) {
      const reached = chain.path.at(-1)![0];
      chain.path.push(...stroke.path.filter(([at]) => at > reached));
      chain.end = stroke.end;
      chain.inked += stroke.inked;
    }
    endingAt.set(Math.round(chain.path.at(-1)![1]), chain);
  }
  return chains;
}
