import type { Bitmap } from '../../intake/bitmap';
import { type Blob, findBlobs } from '../../intake/blobs';
import { acrossAt, lengthOf, type Spot, type Trace } from '../trace';
import { characterEdges } from './edges';

/** A blob's extent along the direction of reading, and from `low` to `high` across it. */
interface Patch {
  blob: Blob;
  start: number;
  end: number;
  low: number;
  high: number;
}

/** Patches that follow one another. `low` and `high` are those of its latest characters, so it can follow a curve. */
interface Row {
  patches: Patch[];
  start: number;
  end: number;
  low: number;
  high: number;
}

/** Gaps in characters: one that only letters of a word leave, and one that may stand anywhere in a line. */
const TIGHT_GAP = 0.42;
const LOOSE_GAP = 1.1;
const LARGEST_TYPE = 4.5;

const sideOf = ({ left, right, top, bottom }: Blob) => Math.max(right - left, bottom - top);
const breadthOf = ({ low, high }: { low: number; high: number }) => high - low;

function patchOf(blob: Blob, vertical: boolean): Patch {
  const { left, right, top, bottom } = blob;
  return vertical
    ? { blob, start: top, end: bottom, low: left, high: right }
    : { blob, start: left, end: right, low: top, high: bottom };
}

/** The size of the page's usual character, going by the breadth of its larger blobs. */
function typeSize(blobs: Blob[]): number {
  const sizes = blobs
    .map(({ left, right, top, bottom }) => Math.min(right - left, bottom - top))
    .filter((size) => size >= 8 && size < 160);
  return sizes.sort((a, b) => a - b)[Math.floor(sizes.length * 0.7)] ?? 0;
}

function rowsOf(blobs: Blob[], vertical: boolean, size: number, gap: number): Row[] {
  const patches = blobs.map((blob) => patchOf(blob, vertical)).sort((a, b) => a.start - b.start);
  const rows: Row[] = [];
  let open: Row[] = [];
  for (const patch of patches) {
    open = open.filter((row) => patch.start - row.end <= gap * Math.max(breadthOf(row), size));
    const shared = (row: Row) => Math.min(row.high, patch.high) - Math.max(row.low, patch.low);
    const fits = (row: Row) => {
      const [smaller, larger] = [
        Math.min(breadthOf(row), breadthOf(patch)),
        Math.max(breadthOf(row), breadthOf(patch)),
      ];
      const together = breadthOf(row) + breadthOf(patch) - shared(row);
      // The strokes of こ or 二 lie apart, and make one character.
      if (lengthOf(row) < size * 1.2 && patch.start < row.end && together < size * 1.15) return true;
      return (
        shared(row) > smaller * 0.5 && (lengthOf(row) < larger * 1.5 || together < Math.max(breadthOf(row), size) * 1.6)
      );
    };
    const row = open.filter(fits).sort((a, b) => shared(b) - shared(a))[0];
    if (!row) {
      const fresh = { ...patch, patches: [patch] };
      rows.push(fresh);
      open.push(fresh);
      continue;
    }
    row.patches.push(patch);
    row.end = Math.max(row.end, patch.end);
    const recent = row.patches.slice(-12).filter(({ end }) => end > row.end - 4 * Math.max(breadthOf(row), size));
    row.low = Math.min(...recent.map(({ low }) => low));
    row.high = Math.max(...recent.map(({ high }) => high));
  }
  return rows;
}

function traceOf({ patches, start, end }: Row, vertical: boolean, size: number): Trace {
  const count = Math.max(1, Math.round((end - start) / (size * 3.5)));
  const sections = Array.from({ length: count }, () => ({ low: Infinity, high: -Infinity }));
  for (const patch of patches) {
    const section = sections[Math.floor((((patch.start + patch.end) / 2 - start) * count) / (end - start))]!;
    section.low = Math.min(section.low, patch.low);
    section.high = Math.max(section.high, patch.high);
  }
  const breadth =
    sections
      .map(breadthOf)
      .filter((one) => one > 0)
      .sort((a, b) => a - b)
      .at(-1 - ((count >> 2) % patches.length)) ?? size;
  const path = sections.flatMap((section, index): Spot[] =>
    breadthOf(section) > breadth * 0.85
      ? [[start + ((index + 0.5) * (end - start)) / count, (section.low + section.high) / 2]]
      : [],
  );
  return { vertical, start: start - breadth * 0.15, end: end + breadth * 0.15, path, thickness: breadth * 1.4 };
}

/** Whether a small row is only a part of a larger one's characters, such as a voicing mark or a dot. */
function isWithin(small: Trace, large: Trace): boolean {
  if (
    small === large ||
    lengthOf(small) >= lengthOf(large) ||
    small.start < large.start - large.thickness * 0.2 ||
    small.end > large.end + large.thickness * 0.2
  )
    return false;
  const [along, across] = small.path[0]!;
  return Math.abs(acrossAt(large, along) - across) < large.thickness * 0.4;
}

/** Neither a speck, nor a picture, nor a frame, nor what is left of a slanting rule. */
function mayBeType(blob: Blob, size: number): boolean {
  const breadth = Math.min(blob.right - blob.left, blob.bottom - blob.top);
  const isWire = sideOf(blob) > size * 1.5 && blob.area < sideOf(blob) * 7;
  return breadth > 3 && breadth < size * LARGEST_TYPE && !isWire && blob.area > sideOf(blob) ** 2 * 0.015;
}

/** Finds lines of text with no model, by chaining the blobs of ink that stand closest. */
export function findLines(page: Bitmap): Trace[] {
  const all = findBlobs(characterEdges(page)).filter((blob) => blob.area >= 12);
  const size = typeSize(all);
  const blobs = all.filter((blob) => mayBeType(blob, size));

  // Characters stand closer along their line than from line to line, which tells each one's direction.
  const [across, down] = [false, true].map((vertical) => {
    const reach = new Map<Blob, number>();
    for (const row of rowsOf(blobs, vertical, size, TIGHT_GAP)) {
      for (const { blob } of row.patches) reach.set(blob, lengthOf(row) / Math.max(breadthOf(row), size));
    }
    return reach;
  }) as [Map<Blob, number>, Map<Blob, number>];
  const weight = (reach: Map<Blob, number>) =>
    blobs.reduce((sum, blob) => sum + Math.min(reach.get(blob)!, 8) * sideOf(blob), 0);
  const mostlyDown = weight(down) > weight(across);
  const [usual, other] = mostlyDown ? [down, across] : [across, down];
  const contrary = rowsOf(blobs, !mostlyDown, size, TIGHT_GAP).filter(
    ({ patches }) =>
      other.get(patches[0]!.blob)! > 4 &&
      patches.filter(({ blob }) => usual.get(blob)! < 1.6).length > patches.length * 0.8,
  );
  const taken = new Set(contrary.flatMap(({ patches }) => patches.map(({ blob }) => blob)));
  const lines = rowsOf(
    blobs.filter((blob) => !taken.has(blob)),
    mostlyDown,
    size,
    LOOSE_GAP,
  ).map((row) => traceOf(row, mostlyDown, size));
  return [
    ...lines.filter((line) => !lines.some((large) => isWithin(line, large))),
    ...contrary.map((row) => traceOf(row, !mostlyDown, size)),
  ].filter((line) => Math.max(line.thickness, lengthOf(line)) > size * 0.7 && line.thickness > size * 0.55);
}
