import type { QuarterTurns } from '../intake/bitmap';

/** How far along x, and where across in y; the other way round for what is vertical. */
export type Spot = [along: number, across: number];

/** The course of a line of text or a rule, as it lies on paper that may be curled. */
export interface Trace {
  vertical: boolean;
  start: number;
  end: number;
  /** Its middle at one or more places, in order. */
  path: Spot[];
  /** For text, the height of its characters and a quarter of that on either side. */
  thickness: number;
}

export const lengthOf = ({ start, end }: { start: number; end: number }): number => end - start;

export function acrossAt({ path }: Trace, along: number): number {
  const next = path.findIndex(([at]) => at > along);
  if (next <= 0) return path.at(next)![1];
  const [[a0, c0], [a1, c1]] = [path[next - 1]!, path[next]!];
  return c0 + ((c1 - c0) * (along - a0)) / (a1 - a0);
}

/** The middle of some pixels, every `step` along them. `runs` holds y, first x and last x + 1 of each stretch. */
export function pathThrough(runs: number[], vertical: boolean, start: number, end: number, step: number): Spot[] {
  const count = Math.max(1, Math.round((end - start) / step));
  const sums = new Float64Array(count * 3);
  for (let run = 0; run < runs.length; run += 3) {
    const y = runs[run]! + 0.5;
    for (let x = runs[run + 1]! + 0.5; x < runs[run + 2]!; x++) {
      const at = Math.floor((((vertical ? y : x) - start) * count) / (end - start)) * 3;
      sums[at]! += vertical ? y : x;
      sums[at + 1]! += vertical ? x : y;
      sums[at + 2]!++;
    }
  }
  return Array.from(
    { length: count },
    (_, at): Spot => [sums[at * 3]! / sums[at * 3 + 2]!, sums[at * 3 + 1]! / sums[at * 3 + 2]!],
  );
}

/** Where the trace stands once its page, of this size, has been turned. */
export function turnedTrace(trace: Trace, turns: QuarterTurns, width: number, height: number): Trace {
  if (turns === 0) return trace;
  const { vertical, start, end, path, thickness } = trace;
  const once: Trace = vertical
    ? {
        vertical: false,
        thickness,
        start: height - end,
        end: height - start,
        path: path.map(([y, x]): Spot => [height - y, x]).reverse(),
      }
    : { vertical: true, thickness, start, end, path: path.map(([x, y]) => [x, height - y]) };
  return turnedTrace(once, (turns - 1) as QuarterTurns, height, width);
}

/** The same patch, read the other way. */
export function crosswise(trace: Trace): Trace {
  const centre = (trace.start + trace.end) / 2;
  const [middle, half] = [acrossAt(trace, centre), trace.thickness / 2];
  return {
    vertical: !trace.vertical,
    start: middle - half,
    end: middle + half,
    path: [[middle, centre]],
    thickness: lengthOf(trace),
  };
}

/** The thickness of the line that holds the page's middle character, when lines are ordered by thickness. */
export function usualThickness(lines: Trace[]): number {
  const sorted = [...lines].sort((a, b) => a.thickness - b.thickness);
  let left = sorted.reduce((sum, line) => sum + lengthOf(line) / line.thickness, 0) / 2;
  for (const line of sorted) {
    left -= lengthOf(line) / line.thickness;
    if (left <= 0) return line.thickness;
  }
  return 0;
}

/** Where along a line of text a rule passes right through it, if it does. */
export function crossingOf(line: Trace, rule: Trace): number | undefined {
  const middle = acrossAt(line, acrossAt(rule, line.path[0]![1]));
  const through = rule.start < middle - line.thickness * 0.3 && rule.end > middle + line.thickness * 0.3;
  return through ? acrossAt(rule, middle) : undefined;
}

export function partBetween(trace: Trace, start: number, end: number): Trace {
  const inside = trace.path.filter(([along]) => along > start && along < end);
  const centre = (start + end) / 2;
  return { ...trace, start, end, path: inside.length > 0 ? inside : [[centre, acrossAt(trace, centre)]] };
}
