import { AS_USUAL, BRINGING, CANCELLED, CONTACT, HAPPENING, PAST, RULED_OUT } from '../language/cues';
import { CLOSURE, EARLY_DISMISSAL, EVENT_WORD, isEventName } from '../language/events';
import { FORM, PAYMENT } from '../language/paperwork';
import type { Stretch } from '../language/pattern';
import { isEnglish, type Phrase } from '../language/phrases';
import { isThing } from '../language/things';
import { type Clause, clausesOf } from './clauses';
import type { Finding, Notice } from './finding';
import { eventTopicOf, nameAt, sharedWord, subjectOf, wordsAt } from './naming';
import type { Occasions } from './occasions';
import { NO_SPAN, type Span, slice, withWord } from './span';
import type { Statement } from './statement';

/** The verb right after a phrase that makes it what takes place: 遠足を行います, 給食が始まります. */
const TAKES_PLACE =
  /^〼*(?:を(?:(?!して)[^を、。]){0,14}?(?:行[いうっ]|おこな|実施|開催|催し|開き|予定|計画|します|いたし|開始|再開|始め)|[がも][^が、。]{0,6}?(?:あり|ござい|始ま|行われ|開かれ|開催|実施|スタート|再開|終[了わ])|[へに](?:行き|出かけ|参加|出場)|します|いたします)/;
const IS_THE_DAY = /^〼*(?:です|で[、す]|と(?:なり|し|いたし)|になり)/;
/** The verb after a date that makes the sentence's topic take place then: 始業式は8月27日です. */
const DATED_PREDICATE =
  /^[〓〼 の]*(?:から|より|に|を|で|と)?[^を。]{0,12}?(?:です|予定|行[いわ]|実施|開催|始ま|開始|スタート|再開|なり|決まり|変更|延期|いたし|します)/;
const NO_EVENT_NAME =
  /^(?:当日|本番|[今本来]年度?|年明け|来週|今週|週明け|翌日|今回|次回|期間|日程|日時|時間|場所|予定|詳細|内容|方|人|場合|際|学校|園|教室|お子(?:さん|様)|子ども|児童|生徒|保護者|皆様|ご?協力|お願い|ご?確認|ご?連絡|練習|授業|学習|保育|準備|指導|(?:の?日)|.*(?:館|室|場|園|校|中|後|前|用))$/;

export interface NamedEvent {
  name: Span;
  /** The sentence announces it, and does not merely mention it. */
  announced: boolean;
  /** It is the sentence's topic: 給食は8月31日から始まります. */
  isTopic: boolean;
}

function weigh(statement: Statement, phrase: Phrase, day: Stretch | undefined): { score: number; announced: boolean } {
  const words = wordsAt(statement, phrase);
  const after = statement.skeleton.slice(phrase.end, phrase.end + 60);
  const inEnglish = isEnglish(statement.span.text);
  const isTopic =
    day !== undefined &&
    phrase.end <= day.start &&
    /^(?:[はをが]|について)$/.test(phrase.particle) &&
    DATED_PREDICATE.test(statement.span.text.slice(day.end));
  const announced = inEnglish
    ? HAPPENING.test(statement.span.text)
    : isTopic ||
      TAKES_PLACE.test(after) ||
      (IS_THE_DAY.test(after) && (isEventName(words) || phrase.start - (day?.end ?? 0) <= 2));
  const isNamed =
    isEventName(words) && (!NO_EVENT_NAME.test(words) || CLOSURE.test(words) || /閉|休|登校|公開/.test(words));
  const isPaper =
    FORM.test(words) || PAYMENT.test(words) || (isThing(words.slice(-4)) && !EVENT_WORD.test(words.slice(-4)));
  if (isPaper || (!isNamed && (!announced || inEnglish || NO_EVENT_NAME.test(words) || words.length < 2)))
    return { score: 0, announced };
  const isReason = /^〼*(?:の|が?ある)?ため|^に(?:向け|伴|備え)|^の(?:練習|準備|様子|代)/.test(after);
  const distance = day ? Math.min(Math.abs(phrase.start - day.end), Math.abs(day.start - phrase.end)) : phrase.start;
  const score =
    1 +
    (isNamed ? 4 : 0) +
    (announced ? 3 : 0) +
    (CLOSURE.test(words) ? 1 : 0) -
    (isReason ? 2 : 0) -
    (phrase.particle === 'の' ? 2.5 : 0) -
    Math.min(distance, 60) / 61;
  return { score, announced };
}

/** "お休み" and "開始" say little without what they are said of: レッスンをお休み, 給食が始まります. */
function fullName(statement: Statement, phrase: Phrase): Span {
  const { span, phrases } = statement;
  const before = phrases[phrases.indexOf(phrase) - 1];
  const isBare = /^お?休み$|^(?:closed|off)$/i.test(wordsAt(statement, phrase));
  if (isBare && before && phrase.start - before.end <= 1 && /^[はをがも]$/.test(before.particle))
    return slice(span, before.start, phrase.end);
  return nameAt(statement, phrase);
}

/** The phrase of a sentence, or of one clause, that best names an event. */
export function eventIn(statement: Statement, clause?: Clause): NamedEvent | null {
  const inReach = statement.phrases.filter(({ start }) => !clause || (start >= clause.start && start < clause.end));
  const weighed = inReach.map((phrase) => ({ phrase, ...weigh(statement, phrase, clause?.day) }));
  const [best] = weighed.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);
  return best
    ? { name: fullName(statement, best.phrase), announced: best.announced, isTopic: best.phrase.particle === 'は' }
    : null;
}

/** 給食 alone is no event; 給食開始 is. */
function withVerb(name: Span, predicate: string): Span {
  const verb = /始ま|開始|スタート/.test(predicate) ? '開始' : /再開|終了/.exec(predicate)?.[0];
  return verb && !isEventName(name.text) ? withWord(name, verb) : name;
}

function eventAt(statement: Statement, clause: Clause, notice: Notice): Finding[] {
  const text = statement.span.text.slice(clause.start, clause.end);
  const times = statement.times.filter(({ start }) => start >= clause.start && start < clause.end);
  const base = { kind: 'event' as const, statement, times, notes: [] };
  if (clause.role === 'rain') return [{ ...base, name: NO_SPAN, day: clause.day, role: 'rainDate' }];
  if (clause.role !== 'plain' || statement.section.isSlip) return [];

  const inEnglish = isEnglish(text);
  const named = eventIn(statement, clause);
  const isOff = named !== null && (CLOSURE.test(named.name.text) || EARLY_DISMISSAL.test(named.name.text));
  const tail = statement.skeleton.slice(clause.day.end, clause.end).replace(/〼/g, '');
  if (!isOff && (AS_USUAL.test(text) || CANCELLED.test(text) || CONTACT.test(text))) return [];
  if (!isOff && !named?.announced && (RULED_OUT.test(tail) || /ありません/.test(tail))) return [];
  const isHeld =
    statement.label?.field === 'when' ||
    ((HAPPENING.test(inEnglish ? text : tail) || times.length > 0) && !BRINGING.test(tail));
  const topic = isHeld && !(named && isEventName(named.name.text)) ? eventTopicOf(statement, notice) : null;
  const borrowedName = topic !== null && (!named || (isEventName(topic.text) && !named.isTopic && !named.announced));
  const name = borrowedName ? topic : named?.name;
  const heading = subjectOf(statement.section.heading);
  const isFirst = statement.section.statements.find(({ days, row }) => days.length || row) === statement;
  const isPart =
    name &&
    heading &&
    isFirst &&
    !isOff &&
    !named?.isTopic &&
    isEventName(heading.text) &&
    !sharedWord(heading.text, name.text);
  if (
    !name ||
    (borrowedName &&
      !isEventName(name.text) &&
      !times.length &&
      !sharedWord(name.text, text) &&
      statement.label?.field !== 'when')
  )
    return [];
  const isSure = isEventName(name.text) && (named?.announced || times.length > 0 || borrowedName);
  const doubt = isSure ? undefined : 'maybeNotAnItem';
  return [clause.day, ...clause.day.others].map((day) => ({
    ...base,
    name: withVerb(name, tail),
    subject: isPart ? heading : undefined,
    day,
    borrowedName,
    doubt,
  }));
}

/** Events that sentences announce with their day. */
export function readProseEvents(notice: Notice): Finding[] {
  return notice.statements.flatMap((statement) =>
    clausesOf(statement).flatMap((clause) => eventAt(statement, clause, notice)),
  );
}

/** 面談期間中は4時間授業です: a short day or a closure that is dated only by its event. */
export function readUndatedEvents(notice: Notice, occasions: Occasions): Finding[] {
  return notice.statements.flatMap((statement): Finding[] => {
    const { span, days, row, times, isSentence: isProse } = statement;
    if (
      !isProse ||
      days.length ||
      row ||
      !/期間中|当日|この日|の日は/.test(span.text) ||
      PAST.test(span.text) ||
      /場合|ありません/.test(span.text)
    )
      return [];
    const phrase = statement.phrases.find((each) => EARLY_DISMISSAL.test(wordsAt(statement, each)));
    const occasion = phrase && occasions.of(statement, span.text.slice(0, phrase.start));
    if (!phrase || !occasion) return [];
    return [
      {
        kind: 'event',
        name: slice(span, phrase.start, phrase.end),
        day: occasion.day,
        statement,
        times,
        notes: [],
        parent: occasion.event,
      },
    ];
  });
}
