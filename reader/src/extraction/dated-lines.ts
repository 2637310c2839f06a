import { DATELINE_AFTER } from '../language/cues';
import { ASIDE } from '../language/phrases';
import { findTimes } from '../language/times';
import { type Calendar, type DayMention, findDays } from './days';
import { isSentence } from './lines';
import { around, join, type Span, slice, stretchesOf, trim } from './span';

/** One day of a list, and the words that go with it. */
export interface DatedPart {
  day: DayMention;
  dateSpan: Span;
  words: Span;
  isLimit: boolean;
}

/** After a date at the start of a line, these show that a sentence has begun. */
const SENTENCE_GOES_ON = /^ ?(?:[はにのもをがで]|から|より|まで|、|以降|頃|ごろ|(?:is|will|was)\b)/;
const LIMIT_AFTER = /^[^、。(]{0,14}?まで(?!の)/;
const LIMIT_BEFORE = /(?:\b(?:by|before|until)|~) ?$/i;
const SEPARATORS = ' 、,/:;…‥・|▶→⇒-–—―';

/** Brackets that hold a date are read on their own: (予備日 5/29), (1/12までに役員へ). */
export function datedAsidesOf(span: Span, calendar: Calendar): { rest: Span; asides: Span[] } {
  const days = findDays(span.text, calendar);
  const masked = days.reduce(
    (text, { start, end }) => text.slice(0, start) + '〓'.repeat(end - start) + text.slice(end),
    span.text,
  );
  const dated = stretchesOf(masked, ASIDE).filter(({ start, end }) => masked.slice(start, end).includes('〓'));
  const rest = join(around(span, dated), '');
  const isOnlyDate =
    dated.length === 1 && days.length === 1 && /^\(〓+[^\p{L}]*\)$/u.test(masked.slice(dated[0]?.start, dated[0]?.end));
  const asides = dated.map(({ start, end }) => slice(span, start + 1, end - 1));
  return isOnlyDate ? { rest: join([rest, ...asides]), asides: [] } : { rest, asides };
}

/** In "申込 9/30まで 本番 10/3" each day follows its words, and keeps its hour and its まで. */
function endOfPart(text: string, day: DayMention, next: DayMention): number {
  const between = text.slice(day.end, next.start);
  const afterHour = findTimes(between).at(-1)?.end ?? 0;
  const gap = between.slice(afterHour).search(/[ 、,/;](?!まで|締切)/);
  return day.end + afterHour + Math.max(gap, 0);
}

/** The days of a line that is an entry of a list. A sentence has none, unless a date stands alone before it. */
export function datedPartsOf(span: Span, calendar: Calendar): DatedPart[] {
  const { text } = span;
  const all = findDays(text, calendar).filter(({ end }) => !DATELINE_AFTER.test(text.slice(end)));
  const [first] = all;
  if (!first) return [];
  const dayLeads = /^[^\p{L}\d]{0,2}$/u.test(text.slice(0, first.start));
  const isProse = isSentence(text);
  if (isProse && (!dayLeads || SENTENCE_GOES_ON.test(text.slice(first.end)))) return [];
  const days = isProse ? [first] : all;
  const cuts = days.slice(1).map((next, at) => (dayLeads ? next.start : endOfPart(text, days[at] as DayMention, next)));
  return days.map((day, at) => {
    const [before, after] = [slice(span, cuts[at - 1] ?? 0, day.start), slice(span, day.end, cuts[at])];
    return {
      day,
      dateSpan: slice(span, day.start, day.end),
      words: join([trim(before, SEPARATORS), trim(after, SEPARATORS)]),
      isLimit: (!isProse && LIMIT_AFTER.test(after.text) && !day.endDate) || LIMIT_BEFORE.test(before.text),
    };
  });
}
