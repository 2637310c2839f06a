import { BRINGING, CANCELLED, CHANGE, DATELINE_AFTER, FORMER_AFTER, FORMER_BEFORE, PAST, RAIN } from '../language/cues';
import { CLOSURE } from '../language/events';
import { APPLYING, DEADLINE_WORD, DEBIT, HANDING_IN, PAYING } from '../language/paperwork';
import type { Stretch } from '../language/pattern';
import { ASIDE } from '../language/phrases';
import type { DayMention } from './days';
import type { Statement } from './statement';

/** What a sentence says of a day. `plain` leaves it to the verb: an event, or the day on which a thing is needed. */
export type DayRole = 'former' | 'idle' | 'rain' | 'limit' | 'due' | 'plain';

/** The part of a sentence that goes with one of its days. */
export interface Clause extends Stretch {
  day: DayMention;
  role: DayRole;
}

const UNTIL_AFTER =
  /^[^、。]{0,3}?[〓〼 の]*(?:朝|中|午前中|登[校園]時|夕方|お迎え時?)?[〓〼 ]*(?:まで(?!の[間期])|中に|以前)/;
const BY_BEFORE = /\b(?:by|before|until|no later than|due(?: on| by)?|deadline(?: is|:)?)\b[^〓.]{0,6}$/i;
const REPORTED = /(?:去る|先[日週月]|昨年|昨日|前回)[^、。]{0,3}$/;
const REPORTED_AFTER =
  /^[^、。]{0,8}?(?:行った|行われた|実施した|実施された|開催した|開催された|あった|ありました|行いました|配[布付]した|お配りした)/;

function roleOf({ span, skeleton, label }: Statement, day: DayMention, { start, end }: Stretch): DayRole {
  const [before, after] = [span.text.slice(start, day.start), span.text.slice(day.end, end)];
  const whole = before + after;
  if (FORMER_AFTER.test(after) || FORMER_BEFORE.test(before)) return 'former';
  if (
    DATELINE_AFTER.test(after) ||
    REPORTED.test(before) ||
    REPORTED_AFTER.test(after) ||
    /^[もが]?(?:雨|荒天)/.test(after)
  )
    return 'idle';
  if (
    (!day.surelyAhead && PAST.test(span.text.slice(day.end))) ||
    /(?:ますか|ですか|でしょうか)[?。]?$/.test(span.text)
  )
    return 'idle';
  const isPeriod =
    day.endDate !== null &&
    !/^までに|^までの間に/.test(after) &&
    !APPLYING.test(whole) &&
    (!HANDING_IN.test(after) || CLOSURE.test(after));
  if (isPeriod) return 'plain';
  if (UNTIL_AFTER.test(skeleton.slice(day.end, end)) || BY_BEFORE.test(skeleton.slice(start, day.start)))
    return 'limit';
  if (DEADLINE_WORD.test(whole) || DEBIT.test(whole) || (day.endDate && APPLYING.test(whole) && !/利用/.test(whole)))
    return 'due';
  if (RAIN.test(span.text.slice(0, day.start).slice(-30)) || /^[^、。]{0,4}(?:予備日|順延)/.test(after)) return 'rain';
  if (CANCELLED.test(after)) return 'idle';
  if (label?.field === 'rainDate') return 'rain';
  const isMoney = label?.field === 'fee' || /集金袋|月謝袋|[費代料金円]〼*[をは]/.test(skeleton + span.text);
  if (label?.field === 'deadline' || (isMoney && BRINGING.test(after) && !/当日/.test(whole))) return 'due';
  const request = after.replace(ASIDE, '');
  const applies =
    APPLYING.test(request) &&
    !/^[^、]{0,8}(?:から|より)/.test(request) &&
    (/ください/.test(request) || label?.field === 'handIn');
  const asksOnTheDay = !/^の[^朝]/.test(after) || after.length < 12;
  return asksOnTheDay &&
    (applies ||
      HANDING_IN.test(request) ||
      PAYING.test(request) ||
      (isMoney && /集め/.test(request)) ||
      /\b(?:collected|charged)\b/.test(before))
    ? 'due'
    : 'plain';
}

/** Two days part at the last comma between them that follows no topic, or else right after the first one's particle. */
function cutBetween(skeleton: string, first: DayMention, second: DayMention): number {
  const between = skeleton.slice(first.end, second.start);
  const commas = [...between.matchAll(/(?<![はも]|ので|ため)、|[,;] | and (?=the )/g)];
  const last = commas.at(-1);
  return (
    first.end + (last ? last.index + last[0].length : (/^(?:までに?|[にはで]|から)*/.exec(between)?.[0].length ?? 0))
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
  if (
    first &&
    second &&
    first.role !== 'former' &&
    second.role !== 'rain' &&
    CHANGE.test(span.text.slice(second.day.end)) &&
    /^[のにを]/.test(span.text.slice(first.day.end))
  )
    first.role = 'former';
  return clauses.map((clause, at) => {
    const former = clauses[at - 1];
    return former?.role === 'former'
      ? { ...clause, start: former.start, day: { ...clause.day, movedFrom: former.day.date } }
      : clause;
  });
}
