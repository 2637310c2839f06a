import { findAmounts } from '../../language/amounts';
import { type Phrase, phrasesOf, skeletonOf } from '../../language/phrases';
import { findTimes, type TimeMention } from '../../language/times';
import { type Calendar, type Day, type DayMention, findDays } from '../days';
import { respell, type Span, split } from '../span';
import { isSentence, type Line, type LineLabel } from './lines';

/** What stands under one heading, or in one box. */
export interface Section {
  heading: Span | null;
  /** A form to cut off and return. Its days are choices to tick, but for its deadline. */
  isSlip: boolean;
  statements: Statement[];
}

/** A day of a list, a table or a calendar, with what stands at it. */
export interface Row {
  day: Day & { others?: Day[] };
  label: LineLabel | null;
  /** Whether "まで" or "by" stood at the date. */
  isLimit: boolean;
  /** Whether words stand before the date: リハーサル 11/14. */
  nameLeads?: boolean;
  inCalendar: boolean;
  /** The date as printed, where it is. */
  dateSpan: Span;
  section: Section;
  statements: Statement[];
}

/** One sentence, one entry of a list, or one field's value. */
export interface Statement {
  span: Span;
  /** See `skeletonOf`. */
  skeleton: string;
  phrases: Phrase[];
  days: DayMention[];
  times: TimeMention[];
  isSentence: boolean;
  line: Line;
  /** The label in force: the line's own, or the one over its list. */
  label: LineLabel | null;
  section: Section;
  row: Row | null;
  /** Its place among all the notice's statements. */
  order: number;
}

const SENTENCE_BREAK =
  /(?<=[。!?♪])(?![。!?♪)」〼])|(?<=[a-z\d)]{2}\.)(?<!\b(?:mr|mrs|ms|dr|st|[ap]\.m|no|mon|tue|wed|thu|fri|sat|sun|jan|feb|mar|apr|aug|sept?|oct|nov|dec)\.) |(?<=[ap]\.m\.) (?=please|we|the|students|children)|※|(?<=ます|です|ください) /i;
/** Longer than any sentence of a notice. Past it the text is cut, so that no rule ever sees a long string. */
const LONGEST_STATEMENT = 400;

export function sentencesOf(span: Span): Span[] {
  const guide = span.text.replace(/\([^()]{0,80}\)|「[^「」]{0,60}」/g, (inner) => '〼'.repeat(inner.length));
  return split(span, SENTENCE_BREAK, guide).flatMap((sentence) =>
    sentence.text.length > LONGEST_STATEMENT
      ? split(sentence, new RegExp(`(?<=^(?:[^]{${LONGEST_STATEMENT}})+)`))
      : [sentence],
  );
}

type Setting = Pick<Statement, 'line' | 'label' | 'section' | 'row' | 'order'>;

export function statementOf(written: Span, setting: Setting, calendar: Calendar): Statement {
  const sentence = isSentence(written.text);
  // Letters for first graders put a space between words.
  const span = sentence ? respell(written, /(?<=[ぁ-ん、]) (?=[^ -~])|(?<=[^ -~]) (?=[ぁ-ん])/g, () => '') : written;
  const [days, times] = [findDays(span.text, calendar), findTimes(span.text)];
  const skeleton = skeletonOf(span.text, [...days, ...times, ...findAmounts(span.text)]);
  return { ...setting, span, skeleton, phrases: phrasesOf(skeleton, span.text), days, times, isSentence: sentence };
}
