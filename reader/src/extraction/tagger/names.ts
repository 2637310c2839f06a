import type { ItemKind } from '@otayori/core/wire/reading';
import { slice } from '../span';
import type { Run } from './network';
import type { Tokens } from './tokens';

/** Words that the tagger takes for an item's name. */
export interface TaggedName {
  kind: ItemKind;
  run: Run;
}

export const KINDS: ItemKind[] = ['event', 'bring', 'submit'];
const LEAST_CHANCE = 0.04;
/** A name reaches as far as its tokens are this likely, beside its likeliest. */
const EDGE = 0.35;
const LONGEST_NOUN = 16;
/** A particle, a mark or an article at a name's edge. */
const STRAY = /^(?:[のをはがにでとやもへ、。・:,.…/~-]|the|an?|and|of|for|to)$/i;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const shareOf = (tag: number[], kind: ItemKind): number => sum(tag.slice(1 + 2 * KINDS.indexOf(kind)).slice(0, 2));

/** The chance that some of these tokens name an item of a kind: that of the likelier half of them. */
export function chanceOf(tags: number[][], kind: ItemKind, tokens: number[]): number {
  const shares = tokens.map((at) => shareOf(tags[at] ?? [], kind)).sort((a, b) => b - a);
  const likelier = shares.slice(0, Math.min(3, Math.ceil(shares.length / 2)));
  return sum(likelier) / Math.max(1, likelier.length);
}

export const tokensIn = ([first, last]: Run): number[] =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);

/** For each token, the compound noun that it is part of. In English a noun phrase is too long to go by. */
export function nounsOf(tokens: Tokens): Map<number, number[]> {
  const nouns = tokens.statements.flatMap(({ span, phrases }) =>
    phrases.filter(({ start, end }) => end - start <= LONGEST_NOUN).map(({ start, end }) => slice(span, start, end)),
  );
  return new Map(
    nouns
      .filter(({ text }) => !text.includes(' '))
      .map((noun) => tokens.of(noun))
      .flatMap((noun) => noun.map((at) => [at, noun] as const)),
  );
}

/** Reads the tags as names, likeliest first. A name ends with its paragraph or where another begins, and never inside a noun. */
export function namesIn(tags: number[][], tokens: Tokens): TaggedName[] {
  const { list } = tokens;
  const inside = tags.map(([outside = 1]) => 1 - outside);
  const nouns = nounsOf(tokens);
  const joins = (at: number): boolean => nouns.has(at) && nouns.get(at) === nouns.get(at - 1);
  const begins = tags.map((tag, at) => {
    const beginning = sum(tag.filter((_, nth) => nth % 2 === 1));
    // Two names seldom touch: かかとのある and サンダル are one.
    const touches = list[at - 1]?.end === list[at]?.start && (inside[at - 1] ?? 0) > 0.4;
    return !joins(at) && !touches && 2 * beginning > (inside[at] ?? 0);
  });
  const taken = new Set<number>();
  const peaks = [...inside.keys()].filter((at) => (inside[at] ?? 0) >= LEAST_CHANCE);
  const names: TaggedName[] = [];
  for (const peak of peaks.sort((a, b) => (inside[b] ?? 0) - (inside[a] ?? 0))) {
    if (taken.has(peak)) continue;
    const least = EDGE * (inside[peak] ?? 0);
    const isFree = (at: number): boolean => !taken.has(at) && list[at]?.passage === list[peak]?.passage;
    // A quantity after a thing is no part of its name: タオル2枚.
    const goesOn = (at: number, link: number): boolean =>
      isFree(at) &&
      !begins[link] &&
      ((inside[at] ?? 0) >= least || (joins(link) && !(at === link && /\d/.test(list[at]?.text ?? ''))));
    let [first, last] = [peak, peak];
    while (goesOn(first - 1, first)) first--;
    while (goesOn(last + 1, last + 1)) last++;
    // What is left beside a name is a doubt about its edge, and no name of its own.
    const isRemnant =
      (inside[peak] ?? 0) < 0.5 &&
      [first - 1, last + 1].some((at) => taken.has(at) && list[at]?.passage === list[peak]?.passage);
    for (const at of tokensIn([first, last])) taken.add(at);
    const isStray = (at: number): boolean => first < last && !nouns.has(at) && STRAY.test(list[at]?.text ?? '');
    while (isStray(last) && (!/[ぁ-ん]/.test(list[last - 1]?.text ?? '') || !/[ぁ-ん]/.test(list[last]?.text ?? '')))
      last--;
    while (isStray(first) && !/[ぁ-ん]/.test(list[first]?.text ?? '')) first++;
    const own = tokensIn([first, last]);
    for (const kind of KINDS)
      if (!isRemnant && chanceOf(tags, kind, own) >= LEAST_CHANCE) names.push({ kind, run: [first, last] });
  }
  return names;
}
