import { AS_USUAL, CANCELLED, CONTACT, GIVING, HAPPENING, RULED_OUT } from '../../language/cues';
import { EVENT_WORD, endsInEvent, isClosure, isEventName } from '../../language/events';
import type { Stretch } from '../../language/pattern';
import { ASIDE, isEnglish } from '../../language/phrases';
import { BRINGING } from '../../language/requests';
import { type Clause, clausesOf, within } from '../clauses';
import { asksForPaperwork } from '../deadlines/deadlines';
import type { EventNaming, Finding, Notice } from '../finding';
import { eventTopicOf, sharedWord, subjectOf } from '../naming';
import type { Statement } from '../outline/statement';
import { NO_SPAN, type Span, slice, stretchesOf, without, withWord } from '../span';
import { dayOffIn } from './days-off';
import { eventsIn, type NamedEvent } from './event-names';

const HANDING_OVER = /(?:お渡し|配[布付]|発送|お届け)(?:いた)?します/;
const ASKS = /ください|お願い|ましょう|\bplease\b/i;

/** A slip's own lines repeat the letter. A full announcement there is more of the letter, under a paper's name. */
const isReply = ({ section, isSentence, span }: Statement): boolean =>
  section.isSlip && !(isSentence && /(?:行い|あり|実施し|開催し|来[校園]し)ます。$/.test(span.text));

/** The first day of a letter about one event is that event's, whatever the verb. */
function opensTheLetter(statement: Statement, notice: Notice): boolean {
  const first = notice.statements.find(
    (each) => each.row || clausesOf(each).some(({ role, day }) => role === 'plain' && day.surelyAhead),
  );
  const isDatedElsewhere = notice.statements.some((each) => each !== statement && each.label?.field === 'when');
  return !notice.isPeriodical && first === statement && !isDatedElsewhere && isEventName(notice.subject?.text ?? '');
}

/** 給食 alone is no event; 給食開始 is. */
function withVerb(name: Span, predicate: string, sentence: string): Span {
  const verb = isEnglish(name.text)
    ? /^ (?:will )?(?:resume|end|reopen|start|begin|finish)(?:e?s)?/.exec(
        sentence.slice(sentence.indexOf(name.text) + name.text.length),
      )?.[0]
    : /始ま|開始|スタート/.test(predicate)
      ? '開始'
      : /再開|終了/.exec(predicate)?.[0];
  return verb && !isEventName(name.text) ? withWord(name, verb) : name;
}

/** A sentence that names no event may still date the one that its heading or the title names. */
function borrowed(statement: Statement, text: string, predicate: string, notice: Notice): EventNaming | null {
  const topic = eventTopicOf(statement, notice);
  const isLabelled = statement.label?.field === 'when';
  if (!topic || (!isLabelled && (BRINGING.test(predicate) || GIVING.test(predicate)))) return null;
  const isHeld = HAPPENING.test(isEnglish(text) ? text : predicate) || statement.times.length > 0;
  const isOwnHeading = topic.letters[0]?.paragraph === statement.section.heading?.letters[0]?.paragraph;
  const isFirstDay = statement.section.statements.find(({ days, row }) => days.length || row) === statement;
  const fits =
    isEventName(topic.text) || statement.times.length > 0 || (isOwnHeading && sharedWord(topic.text, text) > 0);
  const opensItsSection = isOwnHeading && isFirstDay && isEventName(topic.text) && !ASKS.test(predicate);
  if (isLabelled || opensItsSection || (isHeld && fits)) return { name: topic, borrowedName: true };
  if (notice.subject && !ASKS.test(predicate) && !/ません/.test(predicate) && opensTheLetter(statement, notice))
    return { name: notice.subject, borrowedName: true, doubt: 'maybeNotAnItem' };
  const tellsOfIt =
    (isOwnHeading || sharedWord(topic.text, text) > 0) &&
    isFirstDay &&
    /ます/.test(predicate) &&
    !ASKS.test(predicate) &&
    !/ません/.test(predicate);
  return tellsOfIt
    ? { name: topic, borrowedName: true, doubt: isEventName(topic.text) ? undefined : 'maybeNotAnItem' }
    : null;
}

/** 次回は11月7日です: the event that the sentence before told of takes place again. */
function nextTime(statement: Statement, text: string, notice: Notice): EventNaming | null {
  const before = notice.statements[statement.order - 1];
  if (!/^次回(?:は|の予定は)/.test(text) || before?.section !== statement.section) return null;
  const last = eventsIn(before).find(({ name, phrase }) => isEventName(name.text) && /^[はを]$/.test(phrase.particle));
  return last ? { name: without(last.name, /第\d+回 ?/), borrowedName: true } : null;
}

function namingOf(
  statement: Statement,
  clause: Clause,
  best: NamedEvent | undefined,
  notice: Notice,
): EventNaming | null {
  const text = statement.span.text.slice(clause.start, clause.end);
  const predicate = statement.span.text.slice(clause.day.end, clause.end).replace(ASIDE, '');
  const dayOff = dayOffIn(statement, clause, best);
  if (dayOff) return dayOff;
  const heading = subjectOf(statement.section.heading);
  const isFirstDay = statement.section.statements.find(({ days, row }) => days.length || row) === statement;
  if (heading && isFirstDay && isClosure(heading.text) && /ません|不在/.test(predicate))
    return { name: heading, borrowedName: true };
  const isPlainlyHeld = Boolean(clause.day.movedFrom) || (best?.announced && isEventName(best.name.text));
  if (
    AS_USUAL.test(text) ||
    /の時間割/.test(text) ||
    (CONTACT.test(text.replace('平日', '')) && !isPlainlyHeld) ||
    CANCELLED.test(predicate)
  )
    return null;
  if (best && !best.announced && /^〼*を[^、]{0,8}(?:ため|ので)/.test(statement.skeleton.slice(best.phrase.end)))
    return null;
  if (!best?.announced && !/予約|申込/.test(predicate) && (RULED_OUT.test(predicate) || /ありません/.test(predicate)))
    return null;
  if (!best || !(isEventName(best.name.text) || (best.announced && statement.label?.field !== 'when')))
    return nextTime(statement, text, notice) ?? borrowed(statement, text, predicate, notice);
  if (!isEventName(best.name.text) && !within(clause, statement.times).length && HANDING_OVER.test(predicate))
    return null;

  if (
    heading &&
    isEnglish(text) &&
    isEventName(heading.text) &&
    sharedWord(heading.text, best.name.text) &&
    heading.text.length >= best.name.text.length
  )
    return { name: heading };

  // 実習は16日です, under 調理実習のお知らせ
  const fuller = [heading, notice.subject].find((topic) => topic?.text.endsWith(best.name.text));
  if (fuller && best.isTopic && best.name.text.length < 4) return { name: fuller };

  // 親子除草作業: 8月22日に校庭の草取りをします
  const isVague = /^(?:lessons?|sessions?|classes|day)$/i.test(best.name.text);
  const isPart =
    heading &&
    isFirstDay &&
    (isVague || (!best.isTopic && isEventName(heading.text))) &&
    !sharedWord(heading.text, best.name.text);
  const isThatDays = best.phrase.start === clause.day.end + 1 && endsInEvent(best.name.text);
  const isSure =
    isEventName(best.name.text) && (best.announced || isThatDays || within(clause, statement.times).length > 0);
  return {
    name: withVerb(best.name, predicate, text),
    subject: isPart ? heading : undefined,
    isMention: !best.announced && !within(clause, statement.times).length,
    doubt: isSure ? undefined : 'maybeNotAnItem',
  };
}

/** 5時間目に授業参観、その後14時45分から懇談会: further events of the same day, each in its own part of the clause. */
function partsOf(statement: Statement, clause: Clause, named: NamedEvent[]): { part: Stretch; event: NamedEvent }[] {
  const commas = stretchesOf(statement.skeleton.slice(clause.start, clause.end), /、/).map(
    ({ end }) => clause.start + end,
  );
  const parts = [clause.start, ...commas].map((start, at) => ({ start, end: commas[at] ?? clause.end }));
  const isHeld = ({ name, phrase }: NamedEvent): boolean =>
    EVENT_WORD.test(name.text) && /^[、はをが]$/.test(phrase.particle);
  const found = parts.flatMap((part) =>
    named
      .filter((each) => isHeld(each) && within(part, [each.phrase]).length)
      .slice(0, 1)
      .map((event) => ({ part, event })),
  );
  return found.length > 1 && found.some(({ event }) => event === named[0]) ? found : [];
}

/** 授業参観と懇談会を行います names both in one title. */
function withListed(best: NamedEvent, named: NamedEvent[], { span }: Statement): NamedEvent {
  const listed = named.find(
    ({ phrase }) => /^[と・]|および/.test(phrase.particle) && phrase.end + phrase.particle.length === best.phrase.start,
  );
  return listed ? { ...best, name: slice(span, listed.phrase.start, best.phrase.end) } : best;
}

function eventsAt(statement: Statement, clause: Clause, notice: Notice): Finding[] {
  const base = { kind: 'event' as const, statement, times: within(clause, statement.times), notes: [] };
  if (clause.role === 'rain') return [{ ...base, name: NO_SPAN, day: clause.day, role: 'rainDate' }];
  if (clause.role !== 'plain' || isReply(statement) || asksForPaperwork(statement, clause, notice)) return [];
  const named = eventsIn(statement, clause);
  const naming = namingOf(statement, clause, named[0] && withListed(named[0], named, statement), notice);
  if (!naming) return [];
  const parts = partsOf(statement, clause, named).map(({ part, event }) => ({
    name: event.name,
    times: within(part, statement.times),
  }));
  return [clause.day, ...clause.day.others].flatMap((day) =>
    (parts.length ? parts : [naming]).map((each) => ({ ...base, ...each, day })),
  );
}

/** Events that sentences announce with their day. */
export function readProseEvents(notice: Notice): Finding[] {
  return notice.statements.flatMap((statement) =>
    clausesOf(statement).flatMap((clause) => eventsAt(statement, clause, notice)),
  );
}
