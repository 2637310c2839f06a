import type { ItemKind } from '@otayori/core/wire/reading';
import { slice } from '../span';
import type { Run } from './network';
import type { Token, Tokens } from './tokens';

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
const LIKELY = 0.4;
/** What a name neither starts nor ends with. */
const STRAY = /^(?:[、。・:,.…/~-]|the|an?|and|of|for|to)$/i;
const GRAMMAR = /^(?:または|および|など|まで|です|として)/;
const PARTICLE = /^[のをはがにでとやもへ]$/;
/** A word that describes the next, and is no name itself: お昼寝用の, ベンチで着る, おおきな. */
const DESCRIBES = /(?:[^も]の|[^ぁ-ん]る|[^は]な) ?$/;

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
function nounsOf(tokens: Tokens): Map<number, number[]> {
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

/** Follows the tags outwards from a likely token, and remembers which tokens have been given to a name. */
class Edges {
  readonly inside: number[];
  readonly taken = new Set<number>();
  private readonly tags: number[][];
  private readonly list: Token[];
  private readonly nouns: Map<number, number[]>;

  constructor(tags: number[][], tokens: Tokens) {
    [this.tags, this.list, this.nouns] = [tags, tokens.list, nounsOf(tokens)];
    this.inside = tags.map(([outside = 1]) => 1 - outside);
  }

  private readonly chanceAt = (at: number): number => this.inside[at] ?? 0;
  private readonly textAt = (at: number): string => this.list[at]?.text ?? '';
  private readonly sharePassage = (a: number, b: number): boolean => this.list[a]?.passage === this.list[b]?.passage;

  /** Whether a token goes with the one before it, whatever the tags say: within a noun, or after a word that describes it. */
  private isBound(at: number): boolean {
    const { passage, start } = this.list[at] as Token;
    const isInNoun = this.nouns.has(at) && this.nouns.get(at) === this.nouns.get(at - 1);
    const isDescribed = DESCRIBES.test(passage.span.text.slice(Math.max(0, start - 3), start));
    return isInNoun || (isDescribed && Math.max(this.chanceAt(at - 1), this.chanceAt(at - 2)) > LIKELY);
  }

  /** Whether another name more likely begins at a token than one goes on. Two names seldom touch. */
  private begins(at: number): boolean {
    const touches = this.list[at - 1]?.end === this.list[at]?.start && this.chanceAt(at - 1) > LIKELY;
    const beginning = sum(this.tags[at]?.filter((_, nth) => nth % 2 === 1) ?? []);
    return !touches && !this.isBound(at) && 2 * beginning > this.chanceAt(at);
  }

  runAround(peak: number): Run {
    const least = EDGE * this.chanceAt(peak);
    const isOpen = (at: number): boolean => !this.taken.has(at) && this.sharePassage(at, peak);
    let [first, last] = [peak, peak];
    while (isOpen(first - 1) && !this.begins(first) && (this.chanceAt(first - 1) >= least || this.isBound(first)))
      first--;
    // A quantity after a thing is no part of its name: タオル2枚.
    const goesOn = (at: number): boolean =>
      this.chanceAt(at) >= least || (this.nouns.has(at) && this.isBound(at) && !/\d/.test(this.textAt(at)));
    while (isOpen(last + 1) && !this.begins(last + 1) && goesOn(last + 1)) last++;
    return [first, last];
  }

  /** What is left beside a name is a doubt about its edge, and no name of its own. */
  isRemnant([first, last]: Run, peak: number): boolean {
    return (
      this.chanceAt(peak) < 0.5 && [first - 1, last + 1].some((at) => this.taken.has(at) && this.sharePassage(at, peak))
    );
  }

  private startsGrammar(at: number): boolean {
    const { passage, start } = this.list[at] as Token;
    return [0, 1].some(
      (back) =>
        !this.nouns.has(at - back) && GRAMMAR.test(passage.span.text.slice(Math.max(0, start - back), start + 4)),
    );
  }

  trimmed([first, last]: Run): Run {
    // The の of おはなしの is a particle, but that of きもの is not; only one beside other script is sure to be.
    const isStray = (at: number, inner: number): boolean =>
      STRAY.test(this.textAt(at)) ||
      (at === last && this.startsGrammar(at)) ||
      (!this.nouns.has(at) && PARTICLE.test(this.textAt(at)) && !/[ぁ-ん]/.test(this.textAt(inner)));
    if (first < last && isStray(last, last - 1)) return this.trimmed([first, last - 1]);
    return first < last && isStray(first, first + 1) ? this.trimmed([first + 1, last]) : [first, last];
  }
}

/** Reads the tags as names, likeliest first. Words that may be of two kinds are a name of each. */
export function namesIn(tags: number[][], tokens: Tokens): TaggedName[] {
  const edges = new Edges(tags, tokens);
  const { inside, taken } = edges;
  const peaks = [...inside.keys()].filter((at) => (inside[at] ?? 0) >= LEAST_CHANCE);
  return peaks
    .sort((a, b) => (inside[b] ?? 0) - (inside[a] ?? 0))
    .flatMap((peak) => {
      if (taken.has(peak)) return [];
      const whole = edges.runAround(peak);
      const kinds = edges.isRemnant(whole, peak) ? [] : KINDS;
      for (const at of tokensIn(whole)) taken.add(at);
      const run = edges.trimmed(whole);
      return kinds.filter((kind) => chanceOf(tags, kind, tokensIn(run)) >= LEAST_CHANCE).map((kind) => ({ kind, run }));
    });
}
