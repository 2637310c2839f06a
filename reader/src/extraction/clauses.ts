import {
  CANCELLED,
  CHANGE,
  DATELINE_AFTER,
  FORMER_AFTER,
  FORMER_BEFORE,
  GIVING,
  PAST,
  QUESTION,
  RAIN,
} from '../language/cues';
import { OPENING } from '../language/entries';
import { CLOSURE } from '../language/events';
import { APPLYING, DEADLINE_WORD, DEBIT, FORM, HANDING_IN, PAYING } from '../language/paperwork';
import type { Stretch } from '../language/pattern';
import { ASIDE } from '../language/phrases';
import { BRINGING } from '../language/requests';
import type { DayMention } from './days';
import type { Statement } from './outline/statement';
import { stretchesOf } from './span';

/**
 * What a sentence says of a day. `limit` is a last day (までに) and `due` a day on which to hand in or pay;
 * `plain` leaves it to the verb: an event, or the day on which a thing is needed.
 */
export type DayRole = 'former' | 'idle' | 'rain' | 'limit' | 'due' | 'plain';

/** The part of a sentence that goes with one of its days. */
export interface Clause extends Stretch {
  day: DayMention;
  role: DayRole;
}

/** 10日(金)の朝までに, in a skeleton. */
const UNTIL_AFTER =
  /^[^、。]{0,3}?[〓〼 の]*(?:朝|中|午前中|登[校園]時|夕方|お迎え時?)?[〓〼 ]*(?:まで(?!の[間期])|[中内]に|以前)/;
const BY_BEFORE = /\b(?:by|before|until|no later than|due(?: on| by)?|deadline(?: is|:)?)\b[^〓.]{0,6}(?:〓+ on )?$/i;
const REPORTED_BEFORE = /(?:去る|先[日週月]|昨年|去年|昨日|前回)[^、。]{0,3}$/;
/** 4月8日に行った測定, 5月24日が雨の場合 */
const ONLY_MENTIONED_AFTER =
  /^[^、。]{0,8}?(?:行った|行われた|実施した|実施された|開催した|開催された|あった|ありました|行いました|配[布付]した|お配りした)|^[もが]?(?:雨|荒天)|^以[降後前]の|^の[^、。]{2,8}から(?:早くも|はや)?\d+(?:日|週間|[かヶ]月)/;
/** 今月の集金は、 before the day. */
const DUE_TOPIC = /(?:集金|納入|提出|支払|回収|申込)(?:日|予定日?)?は、?$/;
const MONEY_OBJECT = /集金袋|月謝袋|[費代料金円謝](?:\([^()]*\))?[をは]|\d円、/;
/** 11月14日の発表会の座席希望調査を…: the day is only part of a name, as it is not in 10日の練習の際に. */
const MODIFIES = /^の(?![^、をはが]{0,8}(?:際|時|とき|朝|間|日)に|朝)/;
const FROM_THEN_ON = /^[^、]{0,8}(?:から|より)/;
const ASKS_ANYTHING = /ください|お願い|持たせ|行い|実施/;
/** 入れないときは16日に行います */
const IF_NOT_HELD = /(?:ない|中止の)(?:とき|場合|際)は、?$/;
const RESERVE_DAY_AFTER = /^[^、。]{0,4}(?:予備日|順延)/;

/** Whether the words after a day ask for something to be handed in, paid or applied for on it. */
function asksOnTheDay(before: string, request: string, { label }: Statement): boolean {
  if (MODIFIES.test(request) || FROM_THEN_ON.test(request.slice(0, 2))) return false;
  const isMoney = label?.field === 'fee' || MONEY_OBJECT.test(before + request);
  const pays =
    (isMoney || /宿題|清書|作品|プリント/.test(before)) &&
    (isMoney || /集め/.test(request)) &&
    (BRINGING.test(request) || /集め|お願い|いただきます|申し受け/.test(request)) &&
    !/当日/.test(before + request);
  const applies =
    APPLYING.test(request) && !FROM_THEN_ON.test(request) && (/ください/.test(request) || label?.field === 'handIn');
  return (
    pays ||
    applies ||
    HANDING_IN.test(request) ||
    PAYING.test(request) ||
    DUE_TOPIC.test(before) ||
    /\b(?:collected|charged)\b/.test(before)
  );
}

function roleOf(statement: Statement, day: DayMention, { start, end }: Stretch): DayRole {
  const { span, skeleton, label } = statement;
  const [before, after] = [span.text.slice(start, day.start), span.text.slice(day.end, end)];
  const request = after.replace(ASIDE, '');
  if (FORMER_AFTER.test(after) || (FORMER_BEFORE.test(before) && !day.movedFrom)) return 'former';
  if (DATELINE_AFTER.test(after) || REPORTED_BEFORE.test(before) || ONLY_MENTIONED_AFTER.test(after)) return 'idle';
  if ((!day.surelyAhead && PAST.test(span.text.slice(day.end))) || QUESTION.test(span.text)) return 'idle';
  if (
    GIVING.test(request) &&
    request.search(GIVING) < `${request}ください`.search(ASKS_ANYTHING) &&
    /^に(?!は)/.test(request)
  )
    return 'idle';
  if (
    /\b(?:sign-?up|registration|booking)s? opens? on $/i.test(before) ||
    (!day.endDate && after.search(OPENING) === 0)
  )
    return 'idle';
  if (day.endDate) {
    const isWindow =
      /^(?:まで)?(?:の間|の期間内?|中)?に/.test(after) && (BRINGING.test(request) || /お願い/.test(request));
    const heading =
      statement.section.statements[0] === statement && day.start === 0 ? (statement.section.heading?.text ?? '') : '';
    const isToApply =
      label?.field === 'deadline' ||
      DEADLINE_WORD.test(request) ||
      (APPLYING.test(heading + before + request) && !/利用/.test(before + request)) ||
      asksOnTheDay(before, request, statement);
    return (isWindow || isToApply) && !CLOSURE.test(after) ? 'limit' : 'plain';
  }
  if (
    UNTIL_AFTER.test(skeleton.slice(day.end, end)) ||
    /^(?:まで\)|を過ぎ)/.test(after) ||
    /^中に.*(?:ください|お願い)/.test(span.text.slice(day.end - 1, end)) ||
    BY_BEFORE.test(skeleton.slice(start, day.start))
  )
    return 'limit';
  if (
    DEADLINE_WORD.test(before + after) ||
    DEBIT.test(before + request) ||
    (APPLYING.test(before) && /^[^、]{0,8}(?:で|をもって|を持って)終了/.test(request)) ||
    label?.field === 'deadline'
  )
    return 'due';
  if (
    RAIN.test(before.slice(-30)) ||
    (IF_NOT_HELD.test(before) && /^に(?:行|実施|延期|変更)/.test(after)) ||
    RESERVE_DAY_AFTER.test(after) ||
    label?.field === 'rainDate'
  )
    return 'rain';
  if (CANCELLED.test(request)) return 'idle';
  // 出欠 7/12(日) 20時。
  if (
    /^[〓〼 ]*(?:です)?。?$/.test(skeleton.slice(day.end, end)) &&
    before.length < 14 &&
    FORM.test(before.replace(/[は、 :]+$/, ''))
  )
    return 'due';
  return asksOnTheDay(before, request, statement) ? 'due' : 'plain';
}

/** Two days part at the last comma between them that follows no topic, or else right after the first one's particle. */
function cutBetween(skeleton: string, first: DayMention, second: DayMention): number {
  const between = skeleton.slice(first.end, second.start);
  const bracket = skeleton[first.start] === '〼' ? /^〼*/.exec(between)?.[0] : undefined;
  const comma = stretchesOf(between, /(?<![はも]|ため)、|[,;] (?!which|who)(?:and )?| and (?=the |return |please )/).at(
    -1,
  );
  const noun = /^の[名\p{sc=Han}ァ-ヺー]+/u.exec(between)?.[0];
  return (
    first.end +
    (bracket?.length ?? comma?.end ?? noun?.length ?? /^(?:までに?|[にはで]|から)*/.exec(between)?.[0].length ?? 0)
  );
}

/** A sentence's days, each with its clause. The one after a former date has moved from it. */
export function clausesOf(statement: Statement): Clause[] {
  const { days, skeleton, span } = statement;
  const cuts = days.slice(1).map((day, at) => cutBetween(skeleton, days[at] as DayMention, day));
  const clauses = days.map((day, at) => {
    const stretch = { start: cuts[at - 1] ?? 0, end: cuts[at] ?? skeleton.length };
    return { ...stretch, day, role: roleOf(statement, day, stretch) };
  });
  // 10月3日の運動会は10月17日に延期します
  const [first, second] = clauses;
  const isMoved =
    first &&
    second &&
    second.role !== 'rain' &&
    CHANGE.test(span.text.slice(second.day.end)) &&
    /^(?:[のにを]|は.*(?:な[いくかっ]|ず|ため|ので))/.test(span.text.slice(first.day.end, first.end));
  if (isMoved) first.role = 'former';
  // 26日は、24日の発表会の代休です: the second day only helps to name the first.
  const named = second && statement.phrases.find(({ start }) => start === second.day.end + 1);
  if (first && second && named?.particle === 'の' && /^は、?$/.test(span.text.slice(first.day.end, second.day.start)))
    [first.end, second.end] = [second.end, named.end];
  return clauses.map((clause, at) => {
    const former = clauses[at - 1];
    return former?.role === 'former'
      ? { ...clause, start: former.start, day: { ...clause.day, movedFrom: former.day.date } }
      : clause;
  });
}

export function isDeadline({ role }: Clause): boolean {
  return role === 'limit' || role === 'due';
}

/** Whatever starts within a stretch. */
export function within<T extends Stretch>({ start, end }: Stretch, list: readonly T[]): T[] {
  return list.filter((each) => each.start >= start && each.start < end);
}
