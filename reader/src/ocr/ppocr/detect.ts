import { type InferenceSession, Tensor } from 'onnxruntime-node';
import { type Bitmap, blankBitmap } from '../../intake/bitmap';
import { type Blob, findBlobs } from '../../intake/blobs';
import { grainOf, printedRowsAndColumns } from '../../intake/print';
import { resized } from '../../intake/resample';
import { pathThrough, type Spot, type Trace } from '../trace';

/** From the model's own inference.yml. */
export interface DetectorSettings {
  mean: number[];
  std: number[];
  threshold: number;
  boxThreshold: number;
  unclipRatio: number;
}

/** The pixels that the detector sees of a page; an A4 sheet becomes about 960 by 680. Fewer merge furigana into their lines. */
const AREA = 960 * 680;
/** Only the gaps between lines need that many, so a page whose lines run one way is squeezed along them. */
const SQUEEZE = 0.72;
/** At this share of that size, a line's characters run together. */
const BLURRED = 0.2;
/** The network halves its input five times. */
const GRID = 32;

export async function detectLines(
  session: InferenceSession,
  settings: DetectorSettings,
  page: Bitmap,
  share: number,
): Promise<Trace[]> {
  const scale = Math.min(1.5, Math.sqrt((AREA * share) / (page.width * page.height)));
  const scaled = (across: number, down: number, from = page) =>
    resized(
      from,
      Math.max(1, Math.round(page.width * scale * across)),
      Math.max(1, Math.round(page.height * scale * down)),
    );
  const even = await scaled(1, 1);
  const grain = grainOf(await scaled(BLURRED, BLURRED, even));
  const small = grain ? await scaled(grain === 'across' ? SQUEEZE : 1, grain === 'down' ? SQUEEZE : 1, even) : even;
  const { width, height } = small;
  const likelihood = await textLikelihood(session, settings, small);

  const mask = blankBitmap(width, height);
  for (let at = 0; at < likelihood.length; at++) if (likelihood[at]! > settings.threshold) mask.data[at] = 1;
  return findBlobs(mask)
    .filter((blob) => blob.area >= 6 && meanOver(blob, likelihood, width) >= settings.boxThreshold)
    .map((blob) => traceOf(blob, settings.unclipRatio, page.width / width, page.height / height));
}

/** For each pixel, how likely it is to lie in the core of a line. The network is spared the blank rows and columns. */
async function textLikelihood(
  session: InferenceSession,
  { mean }: DetectorSettings,
  grey: Bitmap,
): Promise<Float32Array> {
  const likelihood = new Float32Array(grey.data.length);
  const [rows, columns] = printedRowsAndColumns(grey);
  if (rows.length === 0) return likelihood;
  const [height, width] = [Math.ceil(rows.length / GRID) * GRID, Math.ceil(columns.length / GRID) * GRID];
  const sources = sourcesOf(
    padded(rows, height).map((row) => row * grey.width),
    padded(columns, width),
  );
  const middle = mean.reduce((sum, one) => sum + one) / mean.length;
  const output = await session.run({ x: new Tensor(gathered(grey.data, sources, middle), [1, 1, height, width]) });
  scatter(output[session.outputNames[0]!]!.data as Float32Array, sources, likelihood);
  return likelihood;
}

const padded = (places: number[], length: number) =>
  Int32Array.from({ length }, (_, at) => places[at] ?? places.at(-1)!);

function sourcesOf(rows: Int32Array, columns: Int32Array): Int32Array {
  const sources = new Int32Array(rows.length * columns.length);
  for (let y = 0, at = 0; y < rows.length; y++)
    for (let x = 0; x < columns.length; x++) sources[at++] = rows[y]! + columns[x]!;
  return sources;
}

function gathered(levels: Uint8Array, sources: Int32Array, middle: number): Float32Array {
  const input = new Float32Array(sources.length);
  for (let at = 0; at < sources.length; at++) input[at] = levels[sources[at]!]! / 255 - middle;
  return input;
}

/** Backwards, so that a pixel's own value wins over that of its copies in the padding. */
function scatter(found: Float32Array, sources: Int32Array, to: Float32Array): void {
  for (let at = sources.length - 1; at >= 0; at--) to[sources[at]!] = found[at]!;
}

function meanOver({ runs, area }: Blob, values: Float32Array, width: number): number {
  let sum = 0;
  for (let run = 0; run < runs.length; run += 3) {
    for (let x = runs[run + 1]!; x < runs[run + 2]!; x++) sum += values[runs[run]! * width + x]!;
  }
  return sum / area;
}

/** The detector marks only the core of a line, which is grown back by its area over its perimeter. */
function traceOf(blob: Blob, unclipRatio: number, scaleX: number, scaleY: number): Trace {
  const vertical = (blob.bottom - blob.top) * scaleY > (blob.right - blob.left) * scaleX;
  const [start, end] = vertical ? [blob.top, blob.bottom] : [blob.left, blob.right];
  const length = end - start;
  const long = length * length > 5 * blob.area;
  const core = long ? (1.1 * blob.area) / length : vertical ? blob.right - blob.left : blob.bottom - blob.top;
  const growth = (unclipRatio * core * length) / (2 * (core + length));
  const [scaleAlong, scaleAcross] = vertical ? [scaleY, scaleX] : [scaleX, scaleY];
  const path = pathThrough(blob.runs, vertical, start, end, Math.max(24, core * 3));
  return {
    vertical,
    start: (start - growth) * scaleAlong,
    end: (end + growth) * scaleAlong,
    path: path.map(([along, across]): Spot => [along * scaleAlong, across * scaleAcross]),
    thickness: (core + 2 * growth) * scaleAcross,
  };
}
