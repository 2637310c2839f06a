import type { Place, TextRun } from '../wire/reading';
import type { Match } from './matches';

/** Where a stretch of the full text stands on the paper: one place for each printed line that it touches. */
export function placesOfMatch({ start, end }: Match, runs: TextRun[]): Place[] {
  return runs.flatMap(({ page, box, vertical, edges, start: runStart }) => {
    const [first, last] = [Math.max(start - runStart, 0), Math.min(end - runStart, edges.length - 1)];
    if (first >= last) return [];
    const [from = 0, to = 0] = [edges[first], edges[last]];
    return [{ page, box: vertical ? { ...box, y: from, height: to - from } : { ...box, x: from, width: to - from } }];
  });
}
