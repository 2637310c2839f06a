import type { Place } from '@otayori/core/wire/reading';
import { cleanText } from '../language/clean';
import { matchesOf, type Stretch, stretchOf } from '../language/pattern';
import { OTHER_SPELLING, respelled } from '../language/spelling';
import type { Paragraph } from '../layout/blocks';
import { placeOf } from '../layout/place';

/** Where one unit of a span's text comes from, and what the paper prints for it. */
interface Letter {
  printed: string;
  paragraph: Paragraph;
  at: number;
}

/** Text in its usual spelling, for rules to match, which still knows how and where the paper prints it. */
export interface Span {
  text: string;
  letters: Letter[];
}

export const NO_SPAN: Span = { text: '', letters: [] };

/** Rewrites the text and keeps what is printed, which stays with the first new letter or else the one before. */
export function respell(span: Span, found: RegExp, usual: (match: string) => string): Span {
  const matches = matchesOf(span.text, found);
  if (!matches.length) return span;
  const letters: Letter[] = [];
  let [text, from] = ['', 0];
  const keep = (to: number): void => {
    text += span.text.slice(from, to);
    for (const letter of span.letters.slice(from, to)) letters.push(letter);
  };
  for (const match of matches) {
    const { start, end } = stretchOf(match);
    keep(start);
    const [old, word] = [span.letters.slice(start, end), usual(match[0])];
    const bearer = word ? undefined : letters.pop();
    if (bearer) letters.push({ ...bearer, printed: bearer.printed + printed({ text: '', letters: old }, false) });
    for (let at = 0; at < word.length; at++) {
      const shown = old.slice(at, at === word.length - 1 ? undefined : at + 1);
      letters.push({ ...((old[at] ?? old.at(-1)) as Letter), printed: printed({ text: '', letters: shown }, false) });
    }
    [text, from] = [text + word, end];
  }
  keep(span.text.length);
  return { text, letters };
}

/** 11/1523:59, where the space was lost. */
const DATE_BEFORE_HOUR = /\/\d\d(?=[012]\d:\d\d)/g;
/** 10日切です: the recogniser does not know 〆. */
const LOST_SHIME = /(?<=[日)] ?| )切(?=です|$|[ 。にはでと)>])/g;
/** A flyer sets its day in large type, as 6.13, with the weekday in a circle that is seldom read. */
const POSTER_DATE =
  /(?<=(?<![\d.,/第]|No\.?|vol\.?)(?:1[0-2]|[1-9]))\.(?=(?:[12]\d|3[01]|[1-9])(?:$|[^\d.\p{L}%]|[月火水木金土日]))/giu;
const POSTER_SIZE = 2;
/** 4.19日(金) is the fourth point of a list, unless both days fall on that weekday, as in 4.11日(土). */
const POINT_BEFORE_DAY = /^[1-9]\.\d{1,2}(?=日 ?\([月火水木金土日]\))/g;

function withPointApart(written: string): string {
  const [point = 0, day = 0] = written.split('.').map(Number);
  return day > point && (day - point) % 7 === 0 ? written : `${point}. ${day}`;
}

/** 振 替 日, at the start of a line. */
const SPACED_LABEL = /^(?:\d{1,2}[ .]+)?(?:[\p{sc=Han}ぁ-ん] ){1,5}[\p{sc=Han}ぁ-ん](?= |:|$)/u;

export function spanOf(paragraph: Paragraph): Span {
  const text = cleanText(paragraph.text);
  const whole = { text, letters: text.split('').map((char, at) => ({ printed: char, paragraph, at })) };
  const labelEnd = SPACED_LABEL.exec(text)?.[0].length ?? 0;
  const closed = join([without(slice(whole, 0, labelEnd), /(?<=[^\d .]) /), slice(whole, labelEnd)], '');
  const single = without(
    closed,
    /(?<= ) +|(?<=[月/] ?\d) (?=\d ?[日(])|(?<=^\d{1,2}\/[1-3]) (?=\d(?:$| [月火水木金土日](?: |$)))|(?<=(?<!\d)20\d) (?=\d ?年)|(?<=(?:^|[^\d ])[12]) (?=\d日 ?\()|(?<=令和 ?\d+ ?年 ?1) (?=[0-2] ?月)/,
  );
  const parted = respell(
    respell(respell(single, POINT_BEFORE_DAY, withPointApart), LOST_SHIME, () => '締切'),
    DATE_BEFORE_HOUR,
    (date) => `${date} `,
  );
  const dated = paragraph.size > POSTER_SIZE ? respell(parted, POSTER_DATE, () => '/') : parted;
  return trim(respell(dated, OTHER_SPELLING, respelled));
}

export function slice(span: Span, start: number, end?: number): Span {
  return { text: span.text.slice(start, end), letters: span.letters.slice(start, end) };
}

export function join(spans: readonly Span[], separator = ' '): Span {
  const [first = NO_SPAN, ...rest] = spans.filter((span) => span.text);
  return rest.reduce((whole, { text, letters }) => {
    const between = separator.split('').map((char) => ({ ...(letters[0] as Letter), printed: char }));
    return { text: whole.text + separator + text, letters: whole.letters.concat(between, letters) };
  }, first);
}

/** What lies before, between and after some stretches, which must be in order. */
export function around(span: Span, stretches: readonly Stretch[]): Span[] {
  return [...stretches, { start: span.text.length }].map(({ start }, at) =>
    slice(span, stretches[at - 1]?.end ?? 0, start),
  );
}

export function stretchesOf(text: string, found: RegExp): Stretch[] {
  return matchesOf(text, found).map(stretchOf);
}

export function without(span: Span, unwanted: RegExp, filler = ''): Span {
  const stretches = stretchesOf(span.text, unwanted);
  return stretches.length ? join(around(span, stretches), filler) : span;
}

/** Cuts where a pattern matches `guide`, a text of the same length such as the span's skeleton. */
export function split(span: Span, separator: RegExp, guide = span.text): Span[] {
  return around(span, stretchesOf(guide, separator))
    .map((part) => trim(part))
    .filter((part) => part.text);
}

export function trim(span: Span, edge = ' '): Span {
  let [start, end] = [0, span.text.length];
  while (start < end && edge.includes(span.text.charAt(start))) start++;
  while (end > start && edge.includes(span.text.charAt(end - 1))) end--;
  return slice(span, start, end);
}

export function printed(span: Span, trimmed = true): string {
  const text = span.letters.map((letter) => letter.printed).join('');
  return trimmed ? text.trim().normalize('NFC') : text;
}

/** Where the span's first paragraph prints it. */
export function placeOfSpan({ letters }: Span): Place | null {
  const paragraph = letters[0]?.paragraph;
  const offsets = letters.filter((letter) => letter.paragraph === paragraph).map((letter) => letter.at);
  return paragraph ? placeOf(paragraph, Math.min(...offsets), Math.max(...offsets) + 1) : null;
}

/** How sure the recogniser was of the span's least certain letter or digit. */
export function confidenceOf({ text, letters }: Span): number {
  const sure = letters.map(({ paragraph, at }, index) =>
    /[\p{L}\p{N}]/u.test(text.charAt(index)) ? (paragraph.glyphs[at]?.confidence ?? 1) : 1,
  );
  return sure.reduce((least, each) => Math.min(least, each), 1);
}

/** The span with a word of the reader's own after it. */
export function withWord(span: Span, word: string): Span {
  const last = span.letters.at(-1);
  return last
    ? {
        text: span.text + word,
        letters: [...span.letters, ...word.split('').map((char) => ({ ...last, printed: char }))],
      }
    : span;
}
