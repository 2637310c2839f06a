import { type InferenceSession, Tensor } from 'onnxruntime-node';
import type { Bitmap } from '../../intake/bitmap';
import type { Mark } from '../engine';

/** The network gives one column of output for this many pixels. */
const STRIDE = 8;

/** How a strip is scaled for the network, whose work is in proportion to the pixels. */
export interface Look {
  height: number;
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
  const output = await session.run({ x: inputOf(strip, columns * STRIDE, look.height) });
  const shortlist = Array.from(output.shortlist!.data as BigInt64Array, Number);
  const likelihoods = output.likelihoods!.data as Float32Array;
  const pitch = strip.width / columns;

  const marks: Mark[] = [];
  const doubts: number[] = [];
  const classes = shortlist.slice(-columns);
  let since = 0;
  classes.forEach((best, column) => {
    const likelihoodOf = (index: number) => likelihoods[column * shortlist.length + shortlist.indexOf(index)]!;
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

/** Rows of `length` become columns of `count`, where each value is the mean of the stretch that it covers. */
function averagedAcross(from: Float32Array, length: number, count: number): Float32Array {
  const rows = from.length / length;
  const to = new Float32Array(rows * count);
  const step = length / count;
  for (let row = 0; row < rows; row++) {
    for (let index = 0, whole = 0, total = 0, before = 0; index < count; index++) {
      const edge = Math.min((index + 1) * step, length - 0.001);
      while (whole + 1 <= edge) total += from[row * length + whole++]!;
      const upToEdge = total + from[row * length + whole]! * (edge - whole);
      to[index * rows + row] = (upToEdge - before) / step;
      before = upToEdge;
    }
  }
  return to;
}

/** From -1 to 1. */
function inputOf(strip: Bitmap, width: number, height: number): Tensor {
  const input = averagedAcross(averagedAcross(new Float32Array(strip.data), strip.width, width), strip.height, height);
  for (let at = 0; at < input.length; at++) input[at] = input[at]! / 127.5 - 1;
  return new Tensor(input, [1, 1, height, width]);
}
