/** Joins patterns into one that matches wherever any of them does. Earlier ones win at the same place. */
export function anyOf(patterns: readonly RegExp[], flags = 'iu'): RegExp {
  return new RegExp(patterns.map((pattern) => `(?:${pattern.source})`).join('|'), flags);
}

/** A vocabulary, written as words between spaces or line breaks, as pattern source. `_` stands for a space. */
export function words(list: string): string {
  const longestFirst = list
    .trim()
    .split(/\s+/)
    .sort((a, b) => b.length - a.length);
  return `(?:${longestFirst.join('|').replaceAll('_', ' ')})`;
}

/** A pattern with other patterns' source set into it. It ignores case. */
export function pattern(source: TemplateStringsArray, ...parts: (string | RegExp)[]): RegExp {
  const sources = parts.map((part) => (typeof part === 'string' ? part : `(?:${part.source})`));
  return new RegExp(String.raw(source, ...sources), 'iu');
}

/** The same pattern, for `matchAll` and `replace`. */
export function everywhere(source: RegExp): RegExp {
  return source.global ? source : new RegExp(source, `${source.flags}g`);
}

/** A stretch of a text, in UTF-16 units. */
export interface Stretch {
  start: number;
  end: number;
}

export function stretchOf(match: RegExpExecArray): Stretch {
  return { start: match.index, end: match.index + match[0].length };
}

/** The text with some stretches blotted out by 〓, so that it keeps its length. */
export function blotted(text: string, stretches: readonly Stretch[]): string {
  return stretches.reduce(
    (rest, { start, end }) => rest.slice(0, start) + '〓'.repeat(end - start) + rest.slice(end),
    text,
  );
}

/** A test of whether a text is made of nothing but matches of a pattern. Unlike `^(?:…)*$` it never backtracks. */
export function madeOf(parts: RegExp): { test(text: string): boolean } {
  const part = everywhere(parts);
  return { test: (text) => text.replace(part, '') === '' };
}

/** `matchAll` copies its pattern, and a copy of a word table is compiled anew. So each pattern is copied once. */
const GLOBAL_COPIES = new WeakMap<RegExp, RegExp>();

export function matchesOf(text: string, found: RegExp): RegExpExecArray[] {
  const global = GLOBAL_COPIES.get(found) ?? everywhere(found);
  if (global !== found) GLOBAL_COPIES.set(found, global);
  const matches: RegExpExecArray[] = [];
  global.lastIndex = 0;
  for (let match = global.exec(text); match; match = global.exec(text)) {
    matches.push(match);
    if (!match[0]) global.lastIndex += (text.codePointAt(global.lastIndex) ?? 0) > 0xffff ? 2 : 1;
  }
  return matches;
}
