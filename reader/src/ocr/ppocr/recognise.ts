import { type InferenceSession, Tensor } from 'onnxruntime-node';
import type { Bitmap } from '../../intake/bitmap';
import type { Mark } from '../engine';

/** The network gives one column of output for this many pixels. */
const STRIDE = 8;

/** How a strip is scaled for the network, whose work is in proportion to the pixels. */
export interface Look {
  /** Lines of 48 pixels and the makers' own arithmetic, instead of 32 and integers: twice the work. */
  exact: boolean;
  squeeze: number;
}

export interface Sighting {
  marks: Mark[];
  /** The places in the strip where the network hesitated, over a character or over whether there is one. */
  doubts: number[];
}

export type Recognise = (strip: Bitmap, look: Look) => Promise<Sighting>;

const DOUBT = 0.8;

export async function recognise(
  session: InferenceSession,
  alphabet: string[],
  strip: Bitmap,
  look: Look,
): Promise<Sighting> {
  const columns = Math.max(2, Math.round((strip.width * look.squeeze) / STRIDE));
  const output = await session.run({ x: inputOf(strip, columns * STRIDE, look.exact ? 48 : 32) });
  const likelihoods = output[session.outputNames[0]!]!.data as Float32Array;
  const pitch = strip.width / columns;

  const marks: Mark[] = [];
  const doubts: number[] = [];
  const classes = Array.from({ length: columns }, (_, column) =>
    likeliest(likelihoods, column * alphabet.length, alphabet.length),
  );
  let since = 0;
  classes.forEach((best, column) => {
    const likelihoodOf = (index: number) => likelihoods[column * alphabet.length + index]!;
    if (best === 0) {
      // A blank that shares its column with a neighbour's character, or with a space, hides nothing.
      const known = new Set([0, alphabet.length - 1, classes[column - 1] ?? 0, classes[column + 1] ?? 0]);
      if ([...known].reduce((sum, index) => sum + likelihoodOf(index), 0) < DOUBT) doubts.push((column + 0.5) * pitch);
      return;
    }
    if (best !== classes[column - 1]) {
      marks.push({ text: alphabet[best]!, x: 0, confidence: 0 });
      since = column;
    }
    const mark = marks.at(-1)!;
    mark.x = ((since + column + 1) / 2) * pitch;
    mark.confidence = Math.max(mark.confidence, likelihoodOf(best));
  });
  doubts.push(
    ...marks.filter(({ text, confidence }) => confidence < DOUBT && /[\p{L}\p{N}]/u.test(text)).map(({ x }) => x),
  );
  return { marks, doubts };
}

function likeliest(values: Float32Array, from: number, count: number): number {
  let best = from;
  for (let at = from + 1, most = values[from]!; at < from + count && most < 0.5; at++) {
    if (values[at]! > most) {
      most = values[at]!;
      best = at;
    }
  }
  return best - from;
}

/** Each of `count` new values is the mean of the stretch of the old ones that it covers. */
function averaged(
  from: ArrayLike<number>,
  start: number,
  stride: number,
  length: number,
  to: Float32Array,
  at: number,
  toStride: number,
  count: number,
): void {
  const step = length / count;
  for (let index = 0, whole = 0, total = 0, before = 0; index < count; index++) {
    const edge = Math.min((index + 1) * step, length - 0.001);
    while (whole + 1 <= edge) total += from[start + stride * whole++]!;
    const upToEdge = total + from[start + stride * whole]! * (edge - whole);
    to[at + index * toStride] = (upToEdge - before) / step;
    before = upToEdge;
  }
}

/** From -1 to 1, in three equal channels. */
function inputOf(strip: Bitmap, width: number, height: number): Tensor {
  const levels = new Float32Array(strip.data);
  const narrow = new Float32Array(width * strip.height);
  for (let y = 0; y < strip.height; y++) averaged(levels, y * strip.width, 1, strip.width, narrow, y * width, 1, width);
  const plane = width * height;
  const input = new Float32Array(plane * 3);
  for (let x = 0; x < width; x++) averaged(narrow, x, width, strip.height, input, x, width, height);
  for (let at = 0; at < plane; at++) input[at] = input[at]! / 127.5 - 1;
  input.copyWithin(plane, 0, plane).copyWithin(2 * plane, 0, plane);
  return new Tensor(input, [1, 3, height, width]);
}
