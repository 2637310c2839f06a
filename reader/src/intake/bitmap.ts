/** Pixels row by row: one byte each in a grey bitmap, three (RGB) in a colour one. */
export interface Bitmap {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 1 | 3;
}

/** Clockwise. */
export type QuarterTurns = 0 | 1 | 2 | 3;

export function blankBitmap(width: number, height: number, channels: 1 | 3 = 1): Bitmap {
  return { data: new Uint8Array(width * height * channels), width, height, channels };
}

export const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function greyOf({ data, width, height }: Bitmap): Bitmap {
  const grey = blankBitmap(width, height);
  const [from, out] = [viewOf(data), viewOf(grey.data)];
  const last = grey.data.length - 1;
  // One multiplication weighs both red and blue, by 77 and 29, and adds them in its upper half.
  for (let at = 0; at < last; at++) {
    const pixel = from.getInt32(at * 3, true);
    out.setUint8(at, (Math.imul(pixel & 0xff00ff, 0x4d001d) + Math.imul(pixel & 0xff00, 150 << 8)) >> 24);
  }
  grey.data[last] = data[last * 3 + 1]!;
  return grey;
}

export function channelOf({ data, width, height }: Bitmap, channel: number): Bitmap {
  const plane = blankBitmap(width, height);
  for (let at = 0; at < plane.data.length; at++) plane.data[at] = data[at * 3 + channel]!;
  return plane;
}

export function rowsOf(bitmap: Bitmap, top: number, bottom: number): Bitmap {
  const stride = bitmap.width * bitmap.channels;
  return { ...bitmap, data: bitmap.data.subarray(top * stride, bottom * stride), height: bottom - top };
}

/** Turns a grey bitmap. */
export function turned(grey: Bitmap, turns: QuarterTurns): Bitmap {
  if (turns === 0) return grey;
  const { data, width, height } = grey;
  if (turns === 2) return { ...grey, data: Uint8Array.from(data).reverse() };
  const result = blankBitmap(height, width);
  const out = result.data;
  const step = turns === 1 ? -width : width;
  for (let y = 0, at = 0; y < width; y++) {
    let from = turns === 1 ? (height - 1) * width + y : width - 1 - y;
    for (let x = 0; x < height; x++, from += step) out[at++] = data[from]!;
  }
  return result;
}

/** The levels below which the given shares of the values lie, judged from every `step`th value. */
export function percentiles(values: Uint8Array, shares: number[], step = 1): number[] {
  const counts = new Uint32Array(256);
  for (let at = 0; at < values.length; at += step) counts[values[at]!]!++;
  const total = Math.ceil(values.length / step);
  return shares.map((share) => {
    let level = 0;
    for (let seen = counts[0]!; level < 255 && seen <= share * total; seen += counts[level]!) level++;
    return level;
  });
}

/** Part of a grey bitmap. */
export function columnsOf({ data, width, height }: Bitmap, left: number, right: number): Bitmap {
  const part = blankBitmap(right - left, height);
  for (let y = 0; y < height; y++) part.data.set(data.subarray(y * width + left, y * width + right), y * part.width);
  return part;
}
