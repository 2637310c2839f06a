import { runsOf } from '../../layout/geometry';
import { bestOf } from '../evidence';
import type { Header } from '../header/header';
import { NO_SPAN, type Span, slice } from '../span';
import type { Token, Tokens } from './tokens';

const [SURE, REJECTED] = [0.9, 0.4];
const COLUMN = { title: 1, issuer: 2 };

/** The rules' title or issuer, unless the network rejects it and is sure of another. */
function partOf(part: keyof typeof COLUMN, header: Header, tokens: Tokens, parts: number[][]): Span | null {
  const chanceAt = (at: number): number => parts[at]?.[COLUMN[part]] ?? 0;
  const chanceOf = (run: number[]): number => run.reduce((sum, at) => sum + chanceAt(at), 0) / Math.max(1, run.length);
  const likely = [...tokens.list.keys()].filter((at) => chanceAt(at) > 0.3);
  const runs = runsOf(
    likely,
    (last, next) => next === last + 1 && tokens.list[last]?.passage === tokens.list[next]?.passage,
  );
  const best = bestOf(runs, (run) => (run.length > 2 ? chanceOf(run) : 0));
  if (!best || chanceOf(best) < SURE || chanceOf(tokens.of(header[part] ?? NO_SPAN)) > REJECTED) return header[part];
  const [first, last] = [best[0], best.at(-1)].map((at) => tokens.list[at ?? 0]) as [Token, Token];
  return slice(first.passage.span, first.start, last.end);
}

export function revisedHeader(header: Header, tokens: Tokens, parts: number[][]): Header {
  return { ...header, title: partOf('title', header, tokens, parts), issuer: partOf('issuer', header, tokens, parts) };
}
