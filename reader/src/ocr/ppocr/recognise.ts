import { type InferenceSession, Tensor } from 'onnxruntime-node';
import type { Bitmap } from '../../intake/bitmap';
import type { Mark } from '../engine';

/** The network gives one column of output for this many pixels. */
const STRIDE = 8;

/** Reads a strip narrowed to `squeeze` of its width: the work is in proportion to the pixels. */
export async function recognise(
  session: InferenceSession,
  alphabet: string[],
  strip: Bitmap,
  squeeze: number,
): Promise<Mark[]> {
  const columns = Math.max(2, Math.round((strip.width * squeeze) / STRIDE));
  const output = await session.run({ x: inputOf(strip, columns * STRIDE) });
  const likelihoods = output[session.outputNames[0]!]!.data as Float32Array;

  const marks: Mark[] = [];
  for (let column = 0, previous = 0, since = 0; column < columns; column++) {
    const row = likelihoods.subarray(column * alphabet.length, (column + 1) * alphabet.length);
    let best = 0;
    if (row[0]! < 0.5) for (let index = 1; index < row.length; index++) if (row[index]! > row[best]!) best = index;
    if (best !== 0 && best !== previous) {
      marks.push({ text: alphabet[best]!, x: 0, confidence: 0 });
      since = column;
    }
    if (best !== 0) {
      const mark = marks.at(-1)!;
      mark.x = ((since + column + 1) / 2) * (strip.width / columns);
      mark.confidence = Math.max(mark.confidence, row[best]!);
    }
    previous = best;
  }
  return marks;
}

/** Each pixel is the mean of the stretch of the strip that it covers, from -1 to 1, in three equal channels. */
function inputOf({ data, width, height }: Bitmap, narrowed: number): Tensor {
  const plane = narrowed * height;
  const input = new Float32Array(plane * 3);
  const step = width / narrowed;
  for (let y = 0; y < height; y++) {
    let [whole, total, before] = [0, 0, 0];
    for (let x = 0; x < narrowed; x++) {
      const edge = Math.min((x + 1) * step, width - 0.001);
      while (whole + 1 <= edge) total += data[y * width + whole++]!;
      const upToEdge = total + data[y * width + whole]! * (edge - whole);
      input[y * narrowed + x] = (upToEdge - before) / step / 127.5 - 1;
      before = upToEdge;
    }
  }
  input.copyWithin(plane, 0, plane).copyWithin(2 * plane, 0, plane);
  return new Tensor(input, [1, 3, height, narrowed]);
}
