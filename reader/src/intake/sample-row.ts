// Bilinear sampling, for millions of pixels a page. Two bytes that lie 16 bits apart share each multiplication.
// The masks and shifts are written out, since a bundler turns constants into variables that are loaded each time.

/** A mapping is as good as linear over this many pixels, so it is worked out only that often. */
export const SPAN_BITS = 4;
export const SPAN = 1 << SPAN_BITS;
/** Places and gains are in 16.16 fixed point. */
export const ONE = 1 << 16;

type SampleRow = (
  source: DataView,
  stride: number,
  mesh: Int32Array,
  target: DataView,
  at: number,
  width: number,
) => void;

export const sampleGreyRow: SampleRow = (source, stride, mesh, target, offset, width) => {
  for (let done = 0, node = 0, at = offset; done < width; done += SPAN, node += 3) {
    let x = mesh[node]!;
    let y = mesh[node + 1]!;
    let gain = mesh[node + 2]!;
    const stepX = (mesh[node + 3]! - x) >> SPAN_BITS;
    const stepY = (mesh[node + 4]! - y) >> SPAN_BITS;
    const stepGain = (mesh[node + 5]! - gain) >> SPAN_BITS;
    for (const end = at + Math.min(SPAN, width - done); at < end; at++) {
      const right = (x >> 8) & 255;
      const down = (y >> 8) & 255;
      const from = (Math.imul(y >> 16, stride) + (x >> 16)) | 0;
      const upper = source.getUint16(from, true);
      const lower = source.getUint16((from + stride) | 0, true);
      const pair =
        Math.imul((upper | (upper << 8)) & 0xff00ff, 256 - down) + Math.imul((lower | (lower << 8)) & 0xff00ff, down);
      const mixed = (Math.imul(pair & 0xffff, 256 - right) + Math.imul(pair >>> 16, right)) >> 8;
      const level = Math.imul(mixed, gain >> 8) >> 16;
      target.setUint8(at, level | ((255 - level) >> 31));
      x = (x + stepX) | 0;
      y = (y + stepY) | 0;
      gain = (gain + stepGain) | 0;
    }
  }
};

export const sampleColourRow: SampleRow = (source, stride, mesh, target, offset, width) => {
  for (let done = 0, node = 0, at = offset; done < width; done += SPAN, node += 3) {
    let x = mesh[node]!;
    let y = mesh[node + 1]!;
    const stepX = (mesh[node + 3]! - x) >> SPAN_BITS;
    const stepY = (mesh[node + 4]! - y) >> SPAN_BITS;
    let gain = mesh[node + 2]!;
    const stepGain = (mesh[node + 5]! - gain) >> SPAN_BITS;
    for (const end = at + Math.min(SPAN, width - done) * 3; at < end; at += 3) {
      const right = (x >> 8) & 255;
      const down = (y >> 8) & 255;
      const w11 = Math.imul(right, down) >> 8;
      const w01 = right - w11;
      const w10 = down - w11;
      const w00 = 256 - right - w10;
      const from = (Math.imul(y >> 16, stride) + Math.imul(x >> 16, 3)) | 0;
      const p00 = source.getInt32(from, true);
      const p01 = source.getInt32((from + 2) | 0, true) >> 8;
      const p10 = source.getInt32((from + stride) | 0, true);
      const p11 = source.getInt32((from + stride + 2) | 0, true) >> 8;
      const redBlue =
        Math.imul(p00 & 0xff00ff, w00) +
        Math.imul(p01 & 0xff00ff, w01) +
        Math.imul(p10 & 0xff00ff, w10) +
        Math.imul(p11 & 0xff00ff, w11);
      const mixedGreen =
        Math.imul(p00 & 0xff00, w00) +
        Math.imul(p01 & 0xff00, w01) +
        Math.imul(p10 & 0xff00, w10) +
        Math.imul(p11 & 0xff00, w11);
      const red = Math.imul(redBlue & 0xffff, gain >> 8) >> 16;
      const green = Math.imul(mixedGreen >> 8, gain >> 8) >> 16;
      const blue = Math.imul(redBlue >>> 16, gain >> 8) >> 16;
      // A level past 255 gets all its bits set.
      target.setUint8(at, red | ((255 - red) >> 31));
      target.setUint8(at + 1, green | ((255 - green) >> 31));
      target.setUint8(at + 2, blue | ((255 - blue) >> 31));
      x = (x + stepX) | 0;
      y = (y + stepY) | 0;
      gain = (gain + stepGain) | 0;
    }
  }
};
