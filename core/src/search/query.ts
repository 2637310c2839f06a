import { LIMITS } from '../limits';
import { foldText } from './fold';
import { SPELLINGS } from './spellings';

/** A notice must hold every term, in any one of its folded spellings. */
export type Query = string[][];

const MOST_SPELLINGS = 48;

const longestFirst = (words: string[]): string[] => [...words].sort((a, b) => b.length - a.length);

const FOLDED_SPELLINGS = SPELLINGS.map((row) => longestFirst(row.map(foldText)));

/** Longest first, since of two spellings that start at one place the longer is the one to highlight. */
function spellingsOf(term: string): string[] {
  let spellings = [term];
  for (const words of FOLDED_SPELLINGS) {
    const word = words.find((candidate) => term.includes(candidate));
    if (!word) continue;
    const respelt = spellings.flatMap((spelling) => words.map((other) => spelling.replace(word, other)));
    spellings = [...new Set([...spellings, ...respelt])].slice(0, MOST_SPELLINGS);
  }
  return longestFirst(spellings);
}

/** Null where the text is too short to search for. Words typed apart are looked for apart. */
export function parseQuery(typed: string): Query | null {
  const terms = [...new Set(typed.slice(0, LIMITS.searchQueryMax).split(/\s+/).map(foldText))].filter(Boolean);
  return [...typed.trim()].length >= LIMITS.searchQueryMin && terms.length ? terms.map(spellingsOf) : null;
}

/** One pattern for each term. They are global, so a caller that uses `exec` starts from `lastIndex` 0. */
export function patternsOf(query: Query): RegExp[] {
  const literal = (spelling: string): string => spelling.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return query.map((spellings) => new RegExp(spellings.map(literal).join('|'), 'g'));
}
