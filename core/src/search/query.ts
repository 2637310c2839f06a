import { LIMITS } from '../limits';
import { foldText } from './fold';
import { SPELLINGS } from './spellings';

/** A notice must hold every term, in any one of its folded spellings. */
export type Query = string[][];

const MOST_SPELLINGS = 24;

/** 上履き is also printed without its き, so the table holds the stem and a typed き may be dropped. */
const OKURIGANA = /(?<=履)き|(?<=申し?込)み|(?<=引き落と|引落)し/g;

function spellingsOf(term: string): string[] {
  let spellings = [term, term.replace(OKURIGANA, '')];
  for (const row of SPELLINGS) {
    const words = row.map(foldText);
    spellings = spellings.flatMap((spelling) => {
      const word = words.find((candidate) => spelling.includes(candidate));
      return word ? [spelling, ...words.map((other) => spelling.replace(word, other))] : [spelling];
    });
    spellings = [...new Set(spellings)].slice(0, MOST_SPELLINGS);
  }
  // Of two spellings that start at one place, the longer is the one to highlight.
  return spellings
    .flatMap((spelling) => (spelling.endsWith('履') ? [`${spelling}き`, spelling] : [spelling]))
    .filter((spelling, at, all) => all.indexOf(spelling) === at)
    .sort((a, b) => b.length - a.length);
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
