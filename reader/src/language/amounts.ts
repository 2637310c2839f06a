import { LIMITS } from '@otayori/core/limits';
import { numberOf } from './numerals';
import { matchesOf, type Stretch, stretchOf } from './pattern';

export interface Amount extends Stretch {
  yen: number;
}

const FIGURE = '\\d{1,3}(?:[,.] ?\\d{3}){1,2}|\\d{1,8}';
/** 1,200円, 千五百円, 1万2千円, 500えん, ¥1,800, 800 yen */
const AMOUNT = new RegExp(
  `(?:[¥\\\\]|JPY) ?(${FIGURE})円?|(?<![\\d,])(${FIGURE}|[\\d〇一二三四五六七八九十百千万]{1,9}) ?(?:円|えん(?!そく|だより)|yen\\b)`,
  'gi',
);

/** Every sum of yen in a text from `cleanText`, in order. */
export function findAmounts(text: string): Amount[] {
  return matchesOf(text, AMOUNT)
    .map((match) => ({ ...stretchOf(match), yen: numberOf(match[1] ?? match[2] ?? '') }))
    .filter(({ yen }) => yen <= LIMITS.amountYen);
}
