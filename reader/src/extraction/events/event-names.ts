import { HAPPENING } from '../../language/cues';
import { CLOSURE, EARLY_DISMISSAL, endsInEvent, isEventName } from '../../language/events';
import { ENGLISH_PAPERWORK, FORM, PAYMENT } from '../../language/paperwork';
import { anyOf, pattern, type Stretch, words } from '../../language/pattern';
import { isEnglish, type Phrase } from '../../language/phrases';
import { endsInThing } from '../../language/things';
import { type Clause, within } from '../clauses';
import { nameAt, wordsAt } from '../naming';
import type { Statement } from '../outline/statement';
import { type Span, slice, without, withWord } from '../span';

export interface NamedEvent {
  name: Span;
  /** Where the sentence has it. */
  phrase: Phrase;
  /** The sentence announces it, and does not merely mention it. */
  announced: boolean;
  /** It is what the sentence is about: 給食は8月31日から始まります. */
  isTopic: boolean;
  /** It is given as the reason for something else: 職員研修のため. */
  isReason: boolean;
  score: number;
}

/** The verb right after a phrase that makes it what takes place: 遠足を行います, 給食が始まります, 公園へ行きます. */
const TAKES_PLACE = anyOf([
  /^〼*を(?:(?!して)[^を、。]){0,14}?(?:行[いうっ]|おこな|実施|開催|催し|やり|撮り|開き|ひらき|予定(?:し|で)|計画|します|いたし|開始|再開|始め)/,
  /^〼*[がも][^が、。]{0,6}?(?:あり(?!ません)|ござい(?!ません)|始ま|やって[き来]|来園|来校|行われ|開かれ|開催|実施|スタート|再開|終[了わ])/,
  /^〼*(?:[へに](?:行き|出かけ|でかけ|参加|出場)|(?:いた)?します(?!ので|ため))/,
]);
const GOES_THERE = /^〼*へ(?:行き|出かけ|でかけ)/;
/** 10日は遠足です */
const IS_THE_DAY = /^〼*(?:です|で[、す]|と(?:なり|し|いたし)|になり)/;
/** After the date, what makes the sentence's topic take place then: 始業式は8月27日です, 試走を28日、本番を… */
const DATED_PREDICATE =
  /^[〓〼 の]*(?:(?:[\d二三]日間)?。?$|(?:から|より)?、|(?:から|より|に|を|で|と)?[^を。]{0,12}?(?:です|予定|行[いわ]|実施|開催|やり|始ま|開始|スタート|再開|なり|決まり|変更|変わ|延期|いたし|します))/;
const ENGLISH_PREDICATE =
  /^,? (?:itself )?(?:which )?(?:runs|will (?:be held|be given|be celebrated|take place|begin|start)|takes place|begins|starts|is on|is scheduled|has (?:been )?moved|(?:will )?(?:resume|end|reopen|finish)(?:e?s)?)\b/i;
/** 準備のため, 本番に向けて: the reason, not the event. */
const AS_REASON = /^〼*(?:の|が?ある)?ため|^に(?:向け|伴|備え)|^の(?:練習|準備|様子|代)/;
/** Words that fit those frames and name no event. */
const NO_EVENT_NAME = pattern`^(?:${words('変更 小雨決行 雨天決行 会 祝日 当日 今年 今年度 本年 来年 年明け 来週 今週 週明け 翌日 今回 次回 期間 日程 日時 日にち 時間 場所 予定 詳細 内容 方 人 場合 際 学校 お子さん お子様 子ども 児童 生徒 保護者 皆様 協力 ご協力 お願い ご確認 ご連絡 準備 日 配付 配布 持ち物 集合 開始 実施 開催 決行 様子 まとめ')}|.*(?:[館室場園校中後前用号]|期間|\d週間))$`;
/** These name an event only as the sentence's topic: 次回の練習は. */
const EVERYDAY_ACTIVITY = /^(?:練習|授業|学習|保育|指導|教室|レッスン|遊び)$/;

function weigh(statement: Statement, phrase: Phrase, day?: Stretch): NamedEvent | null {
  const { span, skeleton, phrases } = statement;
  const noun = wordsAt(statement, phrase);
  const after = skeleton.slice(phrase.end, phrase.end + 60);
  const inEnglish = isEnglish(span.text);
  const isSubject = day !== undefined && phrase.end <= day.start && /^(?:[はをが]|について)$/.test(phrase.particle);
  // あさっての練習は8時半からです
  const isThatDays = day?.end === phrase.start - 1 && skeleton[day.end] === 'の' && /^は、?〓/.test(after);
  const isTopic = inEnglish
    ? ENGLISH_PREDICATE.test(span.text.slice(phrase.end))
    : isThatDays || (isSubject && DATED_PREDICATE.test(skeleton.slice(day.end)));
  const isKnown =
    (isEventName(noun) || (isTopic && noun === '給食')) &&
    (!EVERYDAY_ACTIVITY.test(noun) ||
      isTopic ||
      /^します/.test(after) ||
      (TAKES_PLACE.test(after) && phrases[phrases.indexOf(phrase) - 1]?.particle !== 'の'));
  const isPredicate = IS_THE_DAY.test(after) && (isKnown || phrase.start - (day?.end ?? 0) <= 2);
  const announced =
    isTopic ||
    (inEnglish
      ? (isKnown || /^celebrat\w+ ./.test(noun)) && HAPPENING.test(span.text)
      : TAKES_PLACE.test(after) || isPredicate);
  const isPaperOrThing =
    FORM.test(noun) ||
    PAYMENT.test(noun) ||
    (endsInThing(noun) && !/^を撮り/.test(after)) ||
    ENGLISH_PAPERWORK.test(noun);
  const isPossible =
    announced &&
    noun.length >= 2 &&
    (!NO_EVENT_NAME.test(noun) || GOES_THERE.test(after)) &&
    !EVERYDAY_ACTIVITY.test(noun);
  if (
    (isPaperOrThing && !(isKnown && (inEnglish || endsInEvent(noun)))) ||
    /[書票届費代料袋]$|とき$|^day$/.test(noun) ||
    (!isKnown && !isPossible)
  )
    return null;
  const distance = day ? Math.min(Math.abs(phrase.start - day.end), Math.abs(day.start - phrase.end)) : phrase.start;
  const evidence =
    (isKnown ? 4 : 0) +
    (announced ? 3 : 0) +
    (isTopic && (inEnglish || (phrase.particle === 'は' && phrase.end + 2 >= (day?.start ?? 0))) ? 2.5 : 0) +
    ((CLOSURE.test(noun) || EARLY_DISMISSAL.test(noun)) && phrase.particle !== 'の' ? 1 : 0) +
    (span.text[phrase.start] === '「' && announced ? 2 : 0) +
    (phrase.end + 1 === day?.start && phrase.particle === 'の' ? 3 : 0) +
    (isKnown && day && /^(?:から)?の$/.test(span.text.slice(day.end, phrase.start)) && phrase.particle === 'で'
      ? 4
      : 0);
  const against = (AS_REASON.test(after) ? 2 : 0) + (phrase.particle === 'の' ? 2.5 : 0) + Math.min(distance, 60) / 61;
  return {
    name: fullName(statement, phrase),
    phrase,
    announced,
    isReason: AS_REASON.test(after),
    isTopic: isTopic && phrase.particle !== 'を',
    score: evidence - against,
  };
}

/** "お休み" says little without what it is said of: レッスンをお休み. */
function fullName(statement: Statement, phrase: Phrase): Span {
  const { span, phrases, skeleton } = statement;
  const before = phrases[phrases.indexOf(phrase) - 1];
  const isBare = /^お?休み$/.test(wordsAt(statement, phrase));
  if (isBare && before && phrase.start - before.end <= 1 && /^[はをがも]$/.test(before.particle))
    return slice(span, before.start, phrase.end);
  // 1年生を迎える会
  const party = /(?:\d年生|[^、はにので ]{2,4})を(?:迎える|送る|祝う|囲む)$/.exec(span.text.slice(0, phrase.start));
  if (party && wordsAt(statement, phrase) === '会') return slice(span, party.index, phrase.end);
  const isPlace = GOES_THERE.test(skeleton.slice(phrase.end)) && !isEventName(wordsAt(statement, phrase));
  if (isPlace) return withWord(nameAt(statement, phrase), 'へ行く');
  // visit the fire station
  const object = /^visit$/i.test(wordsAt(statement, phrase)) ? phrases[phrases.indexOf(phrase) + 1] : undefined;
  return object
    ? slice(span, phrase.start, object.end)
    : without(nameAt(statement, phrase), /(?<=..)の?(?:当日|本番)$/);
}

/** The phrases of a sentence, or of one clause, that may name an event, best first. */
export function eventsIn(statement: Statement, clause?: Clause): NamedEvent[] {
  return (clause ? within(clause, statement.phrases) : statement.phrases)
    .flatMap((phrase) => weigh(statement, phrase, clause?.day) ?? [])
    .sort((a, b) => b.score - a.score);
}
