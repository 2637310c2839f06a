import type { Bitmap } from './bitmap';
import type { Point } from './homography';

/** The line of the points p with p · (cos angle, sin angle) = distance. Its normal points away from the sheet. */
export interface Edge {
  angle: number;
  distance: number;
}

const DEGREE = Math.PI / 180;
/** How far a side may lean from the direction of the print, through perspective. */
const LEAN = 12 * DEGREE;
/** Steps in log brightness past which an edge is no more convincing. The second is for white paper on a white table. */
const CLEAR_STEPS = [0.1, 0.025];
const LEAST_SUPPORT = 0.4;
const SAMPLES = 32;

export function reachOf(points: Point[], angle: number): number {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return points.reduce((reach, { x, y }) => Math.max(reach, x * cos + y * sin), -Infinity);
}

/** Log brightness, in which a shadow changes no step's size. */
export function logPlanes(planes: Bitmap[]): LogPlanes {
  const { width, height } = planes[0]!;
  const logs = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + 12));
  const data = new Float32Array(width * height * 3);
  planes.forEach((plane, channel) => {
    for (let at = 0; at < plane.data.length; at++) data[at * 3 + channel] = logs[plane.data[at]!]!;
  });
  return { data, width, height };
}

export interface LogPlanes {
  data: Float32Array;
  width: number;
  height: number;
}

/** The side of the sheet that faces `facing`, looked for only beyond all the print, so that it can cut none. */
export function findEdge(planes: LogPlanes, print: Point[], facing: number): Edge | null {
  return CLEAR_STEPS.reduce<Edge | null>((edge, clear) => edge ?? bestEdge(planes, print, facing, clear), null);
}

function bestEdge(planes: LogPlanes, print: Point[], facing: number, clearStep: number): Edge | null {
  let best = { angle: facing, distance: 0, support: 0 };
  const consider = (angle: number, from: number, to: number, step: number) => {
    const span = { from: -reachOf(print, angle - Math.PI / 2), to: reachOf(print, angle + Math.PI / 2) };
    for (let distance = Math.max(from, reachOf(print, angle)); distance <= to; distance += step) {
      const support = supportOf(planes, angle, distance, span, clearStep);
      if (support < 0) break;
      if (support > best.support) best = { angle, distance, support };
    }
  };
  for (let lean = -LEAN; lean <= LEAN; lean += DEGREE * 0.75) consider(facing + lean, -Infinity, Infinity, 1.5);
  if (best.support === 0) return null;
  const rough = best;
  for (let lean = -DEGREE; lean <= DEGREE; lean += DEGREE / 8) {
    consider(rough.angle + lean, rough.distance - 8, rough.distance + 8, 0.5);
  }
  return best.support >= LEAST_SUPPORT ? best : null;
}

/**
 * How well the colour steps across the edge, along `span`: about 1 for a clear step that is the same all along, and
 * -1 once the edge has left the picture. A streak of wood grain steps back within a few pixels, and a sheet does not.
 */
function supportOf(
  { data, width, height }: LogPlanes,
  angle: number,
  distance: number,
  { from, to }: { from: number; to: number },
  clearStep: number,
): number {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const sums = new Float64Array(3);
  let strength = 0;
  let seen = 0;
  for (let sample = 0; sample < SAMPLES; sample++) {
    const along = from + ((to - from) * (sample + 0.5)) / SAMPLES;
    const x = distance * cos - along * sin;
    const y = distance * sin + along * cos;
    if (x < 4 || y < 4 || x >= width - 4 || y >= height - 4) continue;
    seen++;
    const inside = (((y - 1.2 * sin) | 0) * width + ((x - 1.2 * cos) | 0)) * 3;
    const outside = (((y + 1.2 * sin) | 0) * width + ((x + 1.2 * cos) | 0)) * 3;
    const deeper = (((y - 4 * sin) | 0) * width + ((x - 4 * cos) | 0)) * 3;
    for (let channel = 0; channel < 3; channel++) {
      const paper = data[inside + channel]!;
      const step = paper - data[outside + channel]!;
      const size = Math.abs(step) - Math.abs(paper - data[deeper + channel]!);
      if (size <= 0) continue;
      const clearness = size < clearStep ? size / clearStep : 1;
      sums[channel]! += step > 0 ? clearness : -clearness;
      strength += Math.min(size, 1);
    }
  }
  if (seen < SAMPLES / 2) return -1;
  const steadiest = Math.max(Math.abs(sums[0]!), Math.abs(sums[1]!), Math.abs(sums[2]!));
  return (steadiest + strength / 6) / (0.75 * seen + 0.25 * SAMPLES);
}
