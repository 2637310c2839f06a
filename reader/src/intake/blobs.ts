import type { Bitmap } from './bitmap';

/** Connected pixels. `right` and `bottom` are exclusive; `runs` holds y, first x and last x + 1 of each row's stretch. */
export interface Blob {
  left: number;
  top: number;
  right: number;
  bottom: number;
  area: number;
  runs: number[];
}

/** The groups of non-zero pixels that touch, corners included. */
export function findBlobs({ data, width, height }: Bitmap): Blob[] {
  const runs: number[] = [];
  const parents: number[] = [];
  const rootOf = (run: number) => {
    let at = run;
    while (parents[at] !== at) at = parents[at] = parents[parents[at]!]!;
    return at;
  };
  for (let y = 0, above = 0; y < height; y++) {
    const first = parents.length;
    for (let x = 0, row = y * width; x < width; x++) {
      if (!data[row + x]) continue;
      const start = x;
      while (x < width && data[row + x]) x++;
      const run = parents.length;
      parents.push(run);
      runs.push(y, start, x);
      while (above < first && runs[above * 3 + 2]! < start) above++;
      for (let other = above; other < first && runs[other * 3 + 1]! <= x; other++) parents[rootOf(run)] = rootOf(other);
    }
    above = first;
  }

  const blobs = new Map<number, Blob>();
  for (let run = 0; run < parents.length; run++) {
    const [y, start, end] = [runs[run * 3]!, runs[run * 3 + 1]!, runs[run * 3 + 2]!];
    const root = rootOf(run);
    const blob = blobs.get(root) ?? { left: start, top: y, right: end, bottom: y, area: 0, runs: [] };
    if (blob.area === 0) blobs.set(root, blob);
    blob.left = Math.min(blob.left, start);
    blob.right = Math.max(blob.right, end);
    blob.bottom = y + 1;
    blob.area += end - start;
    blob.runs.push(y, start, end);
  }
  return [...blobs.values()];
}
