import { foldWithOffsets } from './fold';
import { patternsOf, type Query } from './query';

/** UTF-16 offsets into the text as written. */
export interface Match {
  start: number;
  end: number;
}

/** In order and without overlaps. */
export function findMatches(text: string, query: Query): Match[] {
  const { folded, starts, ends } = foldWithOffsets(text);
  const found = patternsOf(query)
    .flatMap((pattern) => [...folded.matchAll(pattern)])
    .map(({ index, 0: units }) => ({ start: starts[index] ?? 0, end: ends[index + units.length - 1] ?? 0 }))
    .sort((a, b) => a.start - b.start);
  const joined: Match[] = [];
  for (const match of found) {
    const last = joined.at(-1);
    if (last && match.start < last.end) last.end = Math.max(last.end, match.end);
    else joined.push(match);
  }
  return joined;
}

export interface Snippet {
  snippet: string;
  highlights: Match[];
}

const BEFORE = 16;
const LENGTH = 72;

const isLowSurrogate = (text: string, at: number): boolean => (text.charCodeAt(at) & 0xfc00) === 0xdc00;

/** One line around the first match of the first text that has one. */
export function snippetOf(texts: string[], query: Query): Snippet {
  for (const text of texts) {
    const matches = findMatches(text, query);
    const [first] = matches;
    if (!first) continue;
    let from = Math.max(0, first.start - BEFORE);
    let to = Math.min(text.length, Math.max(first.end, from + LENGTH));
    if (isLowSurrogate(text, from)) from--;
    if (isLowSurrogate(text, to)) to++;
    const opening = from > 0 ? '…' : '';
    const shift = opening.length - from;
    return {
      snippet: opening + text.slice(from, to).replace(/\s/g, ' ') + (to < text.length ? '…' : ''),
      highlights: matches
        .filter(({ start }) => start < to)
        .map(({ start, end }) => ({ start: start + shift, end: Math.min(end, to) + shift })),
    };
  }
  return { snippet: '', highlights: [] };
}
