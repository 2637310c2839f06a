import { isEventName } from '../language/events';
import { ADDRESSEE, EMPTY_HEADING, OFFICE_HOLDER, ORGANISATION, ORNAMENT, TITLE_FRAME } from '../language/headings';
import { ASIDE, isEnglish, type Phrase } from '../language/phrases';
import type { Notice } from './finding';
import type { Section, Statement } from './outline/statement';
import { join, type Span, slice, trim, without } from './span';

/** Words that many events share, and that alone point to none. */
const COMMON_WORD =
  /^(?:学校|授業|保護者|保護|児童|生徒|園児|学年|学級|年生|全校|練習|教室|準備|学習|活動|保育|給食|時間|予定|行事|当日|参加|親子|大会|開始|終了|下校|家庭|体育|学期|提出|申込|確認|の日|作り|体験|講座|振替|期間|検査|健康|[\d一二三四五六]年生?|[^総納]?会)$/;
const NOT_A_WORD = /[^\p{L}\p{N}]|^[ぁ-ん]{1,3}$|^[ァ-ヺー]{1,2}$|^[のをはがにと]|[のをはがにと]$/u;
const ENGLISH_FILLER =
  /^(?:the|and|for|day|school|year|grade|week|with|our|your|will|class|term|students?|parents?|child|children|morning|evening|night|that|this)$/;

/** The length of the longest telling word that two texts share; 0 where they share none. */
export function sharedWord(
  name: string,
  text: string,
  counts = (_word: string, _start: number): boolean => true,
): number {
  if (isEnglish(name)) {
    const others = text.toLowerCase().match(/[a-z]{3,}/g) ?? ([] as string[]);
    const own = name.toLowerCase().match(/[a-z]{3,}/g) ?? [];
    return own.filter((word) => !ENGLISH_FILLER.test(word) && others.includes(word)).join('').length;
  }
  // Most texts share no two letters with the name, and need no longer search.
  let shared = 0;
  for (let start = 0; start < name.length - 1; start++) shared += Number(text.includes(name.slice(start, start + 2)));
  for (let length = Math.min(shared + 1, 12); length >= 2; length--) {
    for (let start = 0; start + length <= name.length; start++) {
      const word = name.slice(start, start + length);
      if (
        text.includes(word) &&
        (word === name || !(NOT_A_WORD.test(word) || COMMON_WORD.test(word))) &&
        counts(word, start)
      )
        return length;
    }
  }
  return 0;
}

/** The same, where the word must be what the event is, and not merely its town or its school. */
export function namedBy(name: string, text: string): number {
  return sharedWord(
    name,
    text,
    (word, start) =>
      isEventName(word) || 2 * word.length >= name.length || !/^\p{L}/u.test(name.slice(start + word.length)),
  );
}

/** What a title or a heading is about: 遠足 for 遠足のお知らせ; null for お願い. */
export function subjectOf(heading: Span | null): Span | null {
  if (!heading) return null;
  const bare = trim(without(heading, ORNAMENT), ' ~-');
  const subject = trim(without(bare, TITLE_FRAME), ' 「」『』【】');
  const isEmpty = [bare, subject].some(({ text }) => EMPTY_HEADING.test(text.replace(ASIDE, '')));
  return isEmpty ||
    /^.{1,3}の$/.test(subject.text) ||
    subject.text.length < 2 ||
    ADDRESSEE.test(subject.text) ||
    /(?:みんな|かた|方|たち)へ$/.test(subject.text) ||
    OFFICE_HOLDER.test(subject.text) ||
    /\d{3}|[.@]|^[\d年月 ]+$/.test(subject.text) ||
    (ORGANISATION.test(subject.text) && !isEventName(subject.text))
    ? null
    : subject;
}

/** What a statement is about when it does not say: its heading's subject, or else the notice's. */
export function topicOf(statement: Statement, notice: Notice): Span | null {
  return subjectOf(statement.section.heading) ?? notice.subject;
}

const sizeOf = (span: Span): number => span.letters[0]?.paragraph.size ?? 1;

/** A heading right under a larger one is its subtitle. */
function withMainHeading(own: Span | null, above?: Section): Span | null {
  const main = above && !above.statements.length ? subjectOf(above.heading) : null;
  if (
    !own ||
    !main ||
    sizeOf(main) < 1.08 * sizeOf(own) ||
    main.letters[0]?.paragraph.region !== own.letters[0]?.paragraph.region
  )
    return own;
  return main.text.length + own.text.length < 26
    ? join([main, own])
    : isEventName(own.text) && !isEventName(main.text)
      ? own
      : main;
}

/** The same, where only an event will do. The nearest heading that names one wins over the title. */
export function eventTopicOf(statement: Statement, notice: Notice): Span | null {
  const earlier = notice.sections.slice(0, notice.sections.indexOf(statement.section)).reverse();
  const own = withMainHeading(subjectOf(statement.section.heading), earlier[0]);
  const open = earlier
    .slice(
      0,
      earlier.findIndex(({ statements }) => statements.some(({ row, days }) => row || (own && days.length))) >>> 0,
    )
    .slice(0, 3);
  const above = open.map(({ heading }) => subjectOf(heading)).filter((subject) => subject !== null);
  const announced = notice.statements
    .slice(Math.max(0, statement.order - 8), statement.order)
    .flatMap((each) => each.phrases.filter(({ particle }) => particle === 'を').map((phrase) => nameAt(each, phrase)))
    .reverse();
  const candidates = [own, ...above, notice.subject].filter((subject) => subject !== null);
  const named = candidates.find(({ text }) => isEventName(text));
  const opensSection = statement.section.statements[0] === statement;
  if (own && (notice.isPeriodical || (opensSection && !named))) return own;
  return (
    named ??
    announced.find(({ text }) => isEventName(text)) ??
    (notice.isPeriodical ? candidates[0] : (notice.subject ?? own)) ??
    null
  );
}

/** Modifiers that add nothing to a name: 下記の, 今年度の. */
const IDLE_MODIFIER =
  /^(?:下記|上記|左記|以下|次|別紙|別添|同封|添付|裏面|下|右|今年度?|本年度?|今回|今月|来月|恒例|当日|本日|標記|表記|子ども|お子(?:さん|様)?|ご?家庭|皆様|各自|全員|一人|\d+.?)$/;
const LONGEST_NAME = 20;

/** A phrase with the noun that modifies it by の: 水泳の同意書. */
export function nameAt(statement: Statement, phrase: Phrase): Span {
  const { span, phrases } = statement;
  const before = phrases[phrases.indexOf(phrase) - 1];
  // 録音CD(1,500円)の予約
  const between = before ? span.text.slice(before.end, phrase.start) : '';
  if (before && /^\([^()]*円\)の$/.test(between)) return without(slice(span, before.start, phrase.end), ASIDE);
  const modifies =
    before?.particle === 'の' &&
    before.end + 1 === phrase.start &&
    !IDLE_MODIFIER.test(span.text.slice(before.start, before.end));
  const start = modifies && phrase.end - before.start <= LONGEST_NAME ? before.start : phrase.start;
  return without(slice(span, start, phrase.end), /[「」『』]|^(?:各自|必ず|全員|毎日|当日|再度)(?=..)/);
}

/** A phrase's own words, without quotation marks. */
export function wordsAt({ span }: Statement, { start, end }: Phrase): string {
  return span.text.slice(start, end).replace(/[「」『』]/g, '');
}
