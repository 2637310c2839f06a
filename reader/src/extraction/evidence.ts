/** The sum of the weights of the signs that hold. */
export function weightOf(signs: [holds: unknown, weight: number][]): number {
  return signs.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), 0);
}

/** The first of those with the highest score, if any scores above zero. */
export function bestOf<T>(list: readonly T[], scoreOf: (each: T) => number): T | undefined {
  let best: { each: T; score: number } | undefined;
  for (const each of list) {
    const score = scoreOf(each);
    if (score > (best?.score ?? 0)) best = { each, score };
  }
  return best?.each;
}
