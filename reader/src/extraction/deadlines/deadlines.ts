import { findAmounts } from '../../language/amounts';
import { CONTACT, PAST } from '../../language/cues';
import { CLOSURE } from '../../language/events';
import {
  APPLYING,
  BARE_NAME,
  DEADLINE_WORD,
  DEBIT,
  ENGLISH_PAPERWORK,
  FORM,
  HANDING_IN,
  PAYING,
  PAYMENT,
  WORK,
} from '../../language/paperwork';
import { isEnglish } from '../../language/phrases';
import { BRINGING } from '../../language/requests';
import { isThing } from '../../language/things';
import type { TimeMention } from '../../language/times';
import { type Clause, clausesOf, isDeadline, within } from '../clauses';
import { dayMeant, lastDayOf } from '../days';
import { eventsIn } from '../events/event-names';
import type { Finding, Notice } from '../finding';
import { nameAt, subjectOf, wordsAt } from '../naming';
import type { Occasions } from '../occasions';
import type { Statement } from '../outline/statement';
import { join, NO_SPAN, type Span, slice, withWord } from '../span';
import { englishThings } from '../things/thing-english';
import { askedThings } from '../things/thing-prose';
import {
  ANY_OBJECT,
  deadlineNamed,
  isPaperwork,
  LIKELY_PAPER,
  paperBefore,
  paperIn,
  SURELY_PAPER,
  wishIn,
} from './paper-names';

/** 10日までにお願いします, 10日までに顧問へ。 */
const ASKS_BY_THEN = /までに[^。]*(?:お願い|願います|ください|[へに]。?$|から。?$)/;
/** Recipes (for the cookbook) are due */
const WHAT_IS_DUE =
  /^(?!(?:it|they|these|this|all) (?:is|are))[a-z' -]{3,30}?(?=(?: for [a-z' -]+)? (?:is|are) due\b)/i;
const FILLED_IN = /記入|署名|押印|捺印|サイン|確かめ|記録/;
const PAID_ON_THE_DAY = /当日[^。]{0,8}(?:集め|集金|徴収|お?支払)/;
/** The sentence takes its day from an event: 始業式の日に, 説明会の前日までに. */
const DATED_BY_EVENT = /の(?:日|当日|前日|際|朝)(?:の朝)?(?:まで)?[には]|.{2}日には|(?:当日|初日)(?:の朝)?(?:まで)?に/;

/** 調査票に記入し、13日に持たせてください: a paper is handed in, even where the verb is 持たせて. */
function comesBackFilledIn(statement: Statement, clause: Clause, notice: Notice): boolean {
  const { text } = statement.span;
  if (
    !/^(?:の朝[、に]|に(?!は))/.test(text.slice(clause.day.end)) ||
    !BRINGING.test(text.slice(clause.day.end, clause.end))
  )
    return false;
  const own = paperIn(statement, LIKELY_PAPER, clause);
  const paper = ((own?.text === '封筒' ? null : own) ?? paperBefore(statement, notice) ?? own)?.text ?? '';
  const isForm =
    isPaperwork(paper) &&
    !isThing(paper) &&
    !/当日/.test(text) &&
    !askedThings(statement).some(({ name }) => !FORM.test(name.text) && !/封筒/.test(name.text));
  return isForm || (/カード|シート|封筒/.test(paper) && FILLED_IN.test(text));
}

/** Whether a clause asks for a paper or money, and not for a thing (持たせて) or for nothing (15日まで行います). */
export function asksForPaperwork(statement: Statement, clause: Clause, notice: Notice): boolean {
  const rest = statement.span.text.slice(clause.start);
  const work = paperIn(statement, LIKELY_PAPER, clause);
  if (!isDeadline(clause)) return clause.role === 'plain' && comesBackFilledIn(statement, clause, notice);
  if (statement.label?.field === 'deadline' || statement.label?.field === 'fee') return true;
  const objects = within(clause, statement.phrases)
    .filter(({ particle }) => /^(?:[をは ]|への)$/.test(particle))
    .map((phrase) => wordsAt(statement, phrase));
  const earlier = clause.start > 0 ? paperIn(statement, SURELY_PAPER) : null;
  const paper =
    paperIn(statement, SURELY_PAPER, clause) ??
    (objects.some(isThing) ? null : (earlier ?? paperBefore(statement, notice)));
  const isPaper = paper !== null && isPaperwork(paper.text);
  if (!paper && !work && /回収/.test(rest)) return false;
  if (
    isEnglish(rest) &&
    (!ENGLISH_PAPERWORK.test(rest) || /\bbrought\b/.test(rest)) &&
    englishThings(statement.span).length
  )
    return false;
  if (BRINGING.test(rest) && !HANDING_IN.test(rest)) return isPaper && !/用紙$/.test(paper.text);
  if (/集め/.test(rest) && /宿題|清書/.test(rest)) return true;
  if (PAYING.test(rest) || APPLYING.test(rest) || DEBIT.test(rest)) return true;
  const isLent =
    !isPaper &&
    isThing((paper ?? work)?.text ?? '') &&
    !/カード|シート/.test((paper ?? work)?.text ?? '') &&
    !HANDING_IN.test(rest) &&
    !DEADLINE_WORD.test(rest);
  const isForThing = isLent || objects.some((name) => isThing(name) && !WORK.test(name));
  if (isForThing && !paperIn(statement, SURELY_PAPER, clause)) return false;
  return (
    HANDING_IN.test(rest) ||
    DEADLINE_WORD.test(rest) ||
    paperIn(statement, SURELY_PAPER, clause) !== null ||
    (!CLOSURE.test(rest) && (paper !== null || work !== null || ASKS_BY_THEN.test(rest)))
  );
}

function ownName(statement: Statement, clause: Clause, notice: Notice): Span {
  const { text } = statement.span;
  const before = paperBefore(statement, notice);
  const sure =
    paperIn(statement, SURELY_PAPER, clause) ??
    ((isEnglish(text) && clause.end < text.length) ||
    (statement.days.length > 1 && paperIn(statement, LIKELY_PAPER, clause))
      ? null
      : paperIn(statement, SURELY_PAPER));
  // 参加費は500円です。申込書を添えて…
  if (sure && before && /添えて|とともに|と一緒に/.test(text) && PAYMENT.test(before.text) !== PAYMENT.test(sure.text))
    return join([sure, before], '・');
  // 食券申込書に代金を添えて
  const form =
    /添えて|入れ/.test(text) && sure && PAYMENT.test(sure.text)
      ? within(clause, statement.phrases).find(
          (each) => each.particle === 'に' && /申込|注文/.test(wordsAt(statement, each)),
        )
      : undefined;
  if (sure && form && !BARE_NAME.test(wordsAt(statement, form))) return join([nameAt(statement, form), sure], '・');
  const likely = sure ?? (/封筒/.test(text) ? before : null) ?? paperIn(statement, LIKELY_PAPER, clause);
  if (likely || wishIn(statement) || before || statement.label?.field === 'fee') return likely ?? NO_SPAN;
  if (isPaperwork(subjectOf(statement.section.heading)?.text ?? '')) return NO_SPAN;
  if (statement.label?.field === 'deadline' && clause.day.endDate) return NO_SPAN;
  const due = WHAT_IS_DUE.exec(text)?.[0];
  if (due) return slice(statement.span, 0, due.length);
  const [occasion] = isEnglish(text) ? eventsIn(statement, clause) : [];
  return occasion
    ? withWord(occasion.name, PAYING.test(text) ? ' payment' : '')
    : (paperIn(statement, ANY_OBJECT, clause) ?? NO_SPAN);
}

/** The sum in the clause, or the only one near a sentence that asks for money. */
function amountOf(statement: Statement, clause: Clause, name: Span): number | undefined {
  const { span, section, order } = statement;
  const [own] = within(clause, findAmounts(span.text));
  const isPayment = PAYMENT.test(name.text) || PAYING.test(span.text) || DEBIT.test(span.text);
  const nearby = section.statements
    .filter((each) => Math.abs(each.order - order) <= 2)
    .flatMap((each) => findAmounts(each.span.text));
  return (own ?? (isPayment && nearby.length === 1 ? nearby[0] : undefined))?.yen;
}

/** The hour may stand in the next sentence: 提出日は22日です。8時30分までに出してください。 */
function hoursAt(statement: Statement, clause: Clause): TimeMention[] {
  const next = statement.section.statements.find(({ order }) => order === statement.order + 1);
  const goesOn =
    next?.line === statement.line &&
    !next.days.length &&
    HANDING_IN.test(next.span.text) &&
    !CONTACT.test(next.span.text);
  return [...(goesOn ? next.times.filter(({ role }) => role === 'limit') : []), ...within(clause, statement.times)];
}

function deadlineAt(statement: Statement, clause: Clause, notice: Notice): Finding {
  const named = deadlineNamed(ownName(statement, clause, notice), NO_SPAN, statement, notice);
  return {
    ...named,
    day: lastDayOf(clause.day),
    times: hoursAt(statement, clause),
    amountYen: amountOf(statement, clause, named.name),
  };
}

/** Forms, replies and payments that sentences ask for by a day. */
export function readProseDeadlines(notice: Notice): Finding[] {
  return notice.statements.flatMap((statement) =>
    clausesOf(statement)
      .filter((clause) => asksForPaperwork(statement, clause, notice))
      .map((clause) => deadlineAt(statement, clause, notice)),
  );
}

/** Papers that are due on the day of an event, or the day before. */
export function readUndatedDeadlines(notice: Notice, occasions: Occasions): Finding[] {
  return notice.statements.flatMap((statement) => {
    const { text } = statement.span;
    const [amount] = PAID_ON_THE_DAY.test(text) && !statement.days.length ? findAmounts(text) : [];
    const paidAt = amount && occasions.of(statement, '');
    if (amount && paidAt) {
      const fee = deadlineNamed(paperIn(statement, SURELY_PAPER) ?? NO_SPAN, NO_SPAN, statement, notice);
      return [{ ...fee, day: dayMeant(paidAt.day, ''), parent: paidAt.event, amountYen: amount.yen }];
    }
    const isAsked =
      statement.isSentence &&
      !statement.days.length &&
      DATED_BY_EVENT.test(text) &&
      (HANDING_IN.test(text) || ASKS_BY_THEN.test(text) || /集めます/.test(text)) &&
      !/連絡|お知らせ/.test(text);
    const name = isAsked && !PAST.test(text) ? paperIn(statement, LIKELY_PAPER) : null;
    const occasion = name && occasions.of(statement, text.replace(name.text, ''));
    return name && occasion
      ? [
          {
            ...deadlineNamed(name, NO_SPAN, statement, notice),
            day: dayMeant(occasion.day, text),
            parent: occasion.event,
          },
        ]
      : [];
  });
}
