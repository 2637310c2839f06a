import { DATELINE_AFTER } from '../../language/cues';
import { monthIn } from '../../language/dates';
import { EVENT_WORD, isEventName } from '../../language/events';
import { EMPTY_HEADING } from '../../language/headings';
import { APPLYING } from '../../language/paperwork';
import { blotted } from '../../language/pattern';
import { ASIDE } from '../../language/phrases';
import { findTimes } from '../../language/times';
import { type Calendar, type DayMention, findDays } from '../days';
import { around, join, NO_SPAN, type Span, slice, stretchesOf, trim, without } from '../span';
import { isSentence } from './lines';
import { sentencesOf } from './statement';

/** One day of a list, and the words that go with it. */
export interface DatedPart {
  day: DayMention;
  dateSpan: Span;
  words: Span;
  nameLeads: boolean;
  isLimit: boolean;
}

const LIMIT_AFTER = /^[^、。(]{0,14}?まで(?!の)/;
const LIMIT_BEFORE = /(?:\b(?:by|before|until)|~) ?$/i;
/** The name between a date and a sentence: 遠足(雨天中止), Gingerbread baking - */
const ENTRY = /^ [A-Z][a-z]+(?: [A-Za-z]+){0,3}(?: [-–—]|:)(?= )|^ ?[^ 、。はがをに]{2,12}(?:\([^()]{1,12}\))?(?= )/;
const SEPARATORS = ' 、,/:;…‥・|▶→⇒-–—―';

/** Brackets that hold a date are read on their own: (予備日 5/29), (1/12までに役員へ). */
export function datedAsidesOf(span: Span, calendar: Calendar, hasDay: boolean): { rest: Span; asides: Span[] } {
  const masked = blotted(span.text, findDays(span.text, calendar));
  const dated = stretchesOf(masked, ASIDE).filter(({ start, end }) => masked.slice(start, end).includes('〓'));
  const rest = join(around(span, dated), '');
  const asides = dated.map(({ start, end }) => slice(span, start + 1, end - 1));
  // 運動会(10日)、遠足(23日) is a list in which each day follows its name.
  const areOwnDays =
    !hasDay &&
    dated.length > 1 &&
    EVENT_WORD.test(rest.text) &&
    dated.every(({ start }) => masked[start + 1] === '〓') &&
    !around({ ...span, text: masked }, dated).some(({ text }) => text.includes('〓'));
  if (areOwnDays)
    return { rest: join(around(span, dated).flatMap((name, at) => [trim(name), asides[at] ?? NO_SPAN])), asides: [] };
  // 親子遠足(5月22日・午前9時集合) has its own day in the brackets.
  const isOwnDay =
    (!hasDay || APPLYING.test(rest.text)) &&
    dated.length === 1 &&
    masked.indexOf('〓') === (dated[0]?.start ?? 0) + 1 &&
    !/〓/.test(masked.slice(dated[0]?.end));
  return isOwnDay ? { rest: join([rest, ...asides]), asides: [] } : { rest, asides };
}

/** In "申込 9/30まで 本番 10/3" each day follows its words, and keeps its hour and its まで. */
function endOfPart(text: string, day: DayMention, next: DayMention): number {
  const between = text.slice(day.end, next.start);
  const afterHour = findTimes(between).at(-1)?.end ?? 0;
  const gap = between.slice(afterHour).search(/[ 、,/;](?!まで|締切)/);
  return day.end + afterHour + Math.max(gap, 0);
}

/** In a list whose days lead, the words for a rain date or a deadline still stand before theirs: 雨天の場合は12月4日. */
function startOfPart(text: string, { start, end }: DayMention): number {
  const [lead = '', mark] =
    /(?:予備日|雨天時|雨天?の(?:場合|とき|時)|締切)([ :は]、?)?$/.exec(text.slice(0, start)) ?? [];
  return mark?.trim() || !/\p{L}/u.test(text.slice(end)) ? start - lead.length : start;
}

/** 22日の百人一首大会 → 1月29日 is one entry, at its new day. */
function movedPart(span: Span, [former, day, third]: DayMention[]): DatedPart | null {
  if (!former || !day || third || !/[→⇒] ?$/.test(span.text.slice(0, day.start))) return null;
  const between = slice(span, former.end, day.start);
  if (!between.text.startsWith('の')) return null;
  return {
    day: { ...day, movedFrom: former.date },
    dateSpan: slice(span, day.start, day.end),
    words: join([trim(slice(between, 1), SEPARATORS), slice(span, day.end)]),
    nameLeads: true,
    isLimit: false,
  };
}

/** The days of a line that is an entry of a list. A sentence has none. */
export function datedPartsOf(span: Span, calendar: Calendar): DatedPart[] {
  const { text } = span;
  const month = monthIn(/^.{1,3}(?:月|がつ)の.{0,4}(?:予定|行事)/.exec(text)?.[0] ?? '') ?? calendar.month;
  const days = findDays(text, { ...calendar, month }).filter(({ end }) => !DATELINE_AFTER.test(text.slice(end)));
  const [first] = days;
  if (!first || isSentence(text)) return [];
  const moved = movedPart(span, days);
  if (moved) return [moved];
  const lead = text.slice(0, first.start).replace(/[^\p{L}\d]/gu, '');
  const dayLeads = lead === '' || (days.length > 1 && EMPTY_HEADING.test(lead));

  const cuts = days
    .slice(1)
    .map((next, at) => (dayLeads ? startOfPart(text, next) : endOfPart(text, days[at] as DayMention, next)));
  return days.map((day, at) => {
    const [before, after] = [
      slice(span, cuts[at - 1] ?? (dayLeads ? first.start : 0), day.start),
      slice(span, day.end, cuts[at]),
    ];
    return {
      day,
      dateSpan: slice(span, day.start, day.end),
      words: join([
        trim(before, SEPARATORS),
        trim(without(after, /^ ?(?:から|より)(?=[\p{sc=Han}ァ-ヺ])/u), SEPARATORS),
      ]),
      nameLeads: /\p{L}{2}/u.test(before.text),
      isLimit:
        (LIMIT_AFTER.test(after.text) && !day.endDate && findTimes(after.text)[0]?.role !== 'meeting') ||
        LIMIT_BEFORE.test(before.text),
    };
  });
}

/** 10/5(月) 遠足 お弁当を持たせてください。 is an entry and then a sentence; so is whatever follows ※. */
export function entryAndRemarks(span: Span, calendar: Calendar): Span[] {
  const [day] = findDays(span.text, calendar);
  const entry = day && day.start === 0 ? ENTRY.exec(span.text.slice(day.end))?.[0] : undefined;
  if (day && entry && isSentence(span.text) && (isEventName(entry) || /[-–—:]$/.test(entry)))
    return [slice(span, 0, day.end + entry.length), trim(slice(span, day.end + entry.length))];
  return span.text.includes('※') ? sentencesOf(span) : [span];
}

/** 〃 (4~6年) repeats the name of the entry above. */
export function withDitto(words: Span, above?: Span): Span {
  const [name] = stretchesOf(above?.text ?? '', /^[^ (]+/);
  return above && name && /^(?:〃|同上)/.test(words.text)
    ? join([slice(above, 0, name.end), trim(words, '〃同上 ')])
    : words;
}
