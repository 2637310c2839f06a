import { foldText } from '../search/fold';

/** Every stretch of `length` characters in the folded text. */
export function runsOf(text: string, length: number): Set<string> {
  const folded = foldText(text);
  return new Set(
    Array.from({ length: Math.max(0, folded.length - length + 1) }, (_, at) => folded.slice(at, at + length)),
  );
}

/** From 0 for nothing in common to 1 for the same members (Dice's coefficient). */
export function likeness<T>(a: Set<T>, b: Set<T>): number {
  let shared = 0;
  for (const member of a) if (b.has(member)) shared++;
  return a.size + b.size ? (2 * shared) / (a.size + b.size) : 0;
}
