import { findAmounts } from '../language/amounts';
import { BRINGING } from '../language/cues';
import { CLOSURE } from '../language/events';
import { ORNAMENT } from '../language/headings';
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
} from '../language/paperwork';
import { pattern, type Stretch } from '../language/pattern';
import { ASIDE, LIST_PARTICLE, type Phrase } from '../language/phrases';
import { isThing, NO_THING } from '../language/things';
import { type Clause, clausesOf } from './clauses';
import type { Finding, Notice } from './finding';
import { nameAt, subjectOf, topicOf, wordsAt } from './naming';
import { join, NO_SPAN, type Span, slice, stretchesOf, trim, without } from './span';
import type { Statement } from './statement';

/** Words at a deadline that are no part of what is due. */
const DUE_WORDS = pattern`(?:の? ?(?:提出|最終)?(?:締切|期限)日?時?(?:です)?|必着|厳守|消印有効|まで(?:に.*)?|期間|(?<=.{2}) ?を?提出(?:日|のこと)?|\b(?:deadline|due|return(?:ed)?|no later than|by|on)\b:?)`;
const ACTION = pattern`申込|申請|応募|エントリー|予約|注文|回答|出欠|引落|口座振替|振込|集金|支払|納入|提出|連絡|申し出|受付|募集|\b(?:rsvp|regist(?:er|ration)|sign[- ]up|apply|pay|reply)\b`;
const NO_PAPER =
  /^(?:下記|上記|以下|別紙|担任|事務室?|職員室|窓口|期限|締切日?|期日|現金|釣り?銭|手数料|振込手数料|残高|都合|ご都合|必要事項|連絡帳|結果|詳細|無料|提出|お願い)$/;

const isPaperwork = (words: string): boolean =>
  (FORM.test(words) || PAYMENT.test(words) || ENGLISH_PAPERWORK.test(words)) && !NO_PAPER.test(words);

/** How likely a phrase is what a sentence wants handed in or paid. */
function weigh(statement: Statement, phrase: Phrase): number {
  const words = wordsAt(statement, phrase);
  const isObject = /^(?:[をはがも]|について)$/.test(phrase.particle);
  if (NO_PAPER.test(words) || (NO_THING.test(words) && !isPaperwork(words)) || words.length < 2) return 0;
  if (phrase.particle === '-' && !/^[ -~]+$/.test(words)) return 0;
  const isVerb = /^[おご]?(?:申込|提出|回答|集金|入金|返事|登録|予約)$/.test(words) && !isObject;
  const known = isPaperwork(words) && !isVerb ? 4 : WORK.test(words) ? 3 : 0;
  return (
    known -
    (phrase.particle === 'の' && known ? 0.5 : 0) +
    (isObject ? 1.5 : 0) +
    (known && !BARE_NAME.test(words) ? 1 : 0)
  );
}

/** The paper or payment that a stretch of a sentence names, with those listed beside it: 保健調査票と問診票. */
function paperIn(statement: Statement, { start, end }: Stretch, least: number): Span | null {
  const phrases = statement.phrases.filter((phrase) => phrase.start >= start && phrase.start < end);
  const weights = phrases.map((phrase) => weigh(statement, phrase));
  const best = weights.lastIndexOf(Math.max(...weights));
  if ((weights[best] ?? 0) < least) return null;
  const isLinked = (at: number): boolean =>
    LIST_PARTICLE.test(phrases[at]?.particle ?? '') && (weights[at] ?? 0) >= 3 && (weights[at + 1] ?? 0) >= 3;
  let [first, last] = [best, best];
  while (isLinked(first - 1)) first--;
  while (isLinked(last)) last++;
  return join(
    phrases.slice(first, last + 1).map((phrase) => nameAt(statement, phrase)),
    '・',
  );
}

const wholeOf = ({ span }: Statement): Stretch => ({ start: 0, end: span.text.length });

/** The paper that the lines just before were about. */
function paperBefore(statement: Statement, notice: Notice): Span | null {
  const earlier = notice.statements.slice(Math.max(0, statement.order - 3), statement.order).reverse();
  const near = earlier.filter(
    (each) =>
      each.section === statement.section &&
      !each.row &&
      !clausesOf(each).some(({ role }) => role === 'limit' || role === 'due'),
  );
  return near.map((each) => paperIn(each, wholeOf(each), 4)).find(Boolean) ?? null;
}

/** What the sentence offers to those who want it: 預かり保育 in 預かり保育を利用される方は. */
function wishIn(statement: Statement): Span | null {
  const wished = statement.phrases.find(({ end }) =>
    /^〼*[をにへの]ご?(?:希望|利用|購入|参加|注文)(?:を?ご?希望)?(?:され|する|の方|者)/.test(
      statement.skeleton.slice(end),
    ),
  );
  const name = wished && nameAt(statement, wished);
  return name && !BARE_NAME.test(name.text) ? name : null;
}

/** A deadline named by its own words, else by its label or verb; a name that says nothing alone gets a subject. */
export function deadlineNamed(own: Span, verb: Span, statement: Statement, notice: Notice): Finding {
  const tidy = (span: Span): Span =>
    trim(without(without(without(span, ORNAMENT), DUE_WORDS), /\((?:全員|厳守)?\)|[「」『』<>【】]/), ' :、。・-—()');
  const [name, label] = [tidy(own), tidy(verb)];
  const heading = subjectOf(statement.section.heading);
  const action = stretchesOf(statement.span.text, ACTION).map(({ start, end }) => slice(statement.span, start, end))[0];
  const fieldName = statement.label?.field === 'fee' ? statement.label.span : null;
  const headed = heading && isPaperwork(heading.text) ? heading : null;
  const chosen = [
    name,
    BARE_NAME.test(label.text) ? null : label,
    wishIn(statement) ? action : null,
    headed,
    paperBefore(statement, notice),
    label,
    fieldName,
    action,
  ].find((each) => each?.text);
  const isBare = !chosen || BARE_NAME.test(chosen.text.replace(ASIDE, ''));
  const topic =
    wishIn(statement) ??
    (heading && !BARE_NAME.test(heading.text) && (!statement.section.isSlip || !notice.subject)
      ? heading
      : (notice.subject ?? topicOf(statement, notice)));
  const subject = isBare && topic && !topic.text.includes(chosen?.text ?? '\0') ? topic : undefined;
  return {
    kind: 'submit',
    name: (isBare && !subject ? (topic ?? chosen) : chosen) ?? NO_SPAN,
    subject,
    borrowedName: !name.text,
    statement,
    day: null,
    times: [],
    notes: [],
  };
}

/** Whether a clause asks for a paper or money, and not for a thing (持たせて) or for nothing (15日まで行います). */
export function asksForPaperwork(statement: Statement, clause: Clause): boolean {
  if (clause.role !== 'limit' && clause.role !== 'due') return false;
  const { text } = statement.span;
  const rest = text.slice(clause.start);
  const paper = paperIn(statement, clause, 4) ?? (clause.start > 0 ? null : paperIn(statement, wholeOf(statement), 4));
  if (BRINGING.test(rest) && !HANDING_IN.test(rest) && !/お願い/.test(rest))
    return statement.label?.field === 'fee' || (paper !== null && isPaperwork(paper.text) && !/用紙$/.test(paper.text));
  const objects = statement.phrases
    .filter(({ particle }) => /^[をは]$/.test(particle))
    .map((phrase) => wordsAt(statement, phrase));
  if (
    !paper &&
    !PAYING.test(rest) &&
    !APPLYING.test(rest) &&
    objects.some((words) => isThing(words) && !WORK.test(words) && !/通知表/.test(words))
  )
    return false;
  if (statement.label?.field === 'deadline') return true;
  const asks = [HANDING_IN, PAYING, APPLYING, DEADLINE_WORD, DEBIT].some((cue) => cue.test(rest));
  return asks || (!CLOSURE.test(rest) && (paper !== null || /までに[^。]*(?:お願い|ください|[へに]$)/.test(rest)));
}

function deadlineAt(statement: Statement, clause: Clause, notice: Notice): Finding {
  const named = (least: number): Span | null =>
    paperIn(statement, clause, least) ?? paperIn(statement, wholeOf(statement), least);
  const name = named(4) ?? (/封筒/.test(statement.span.text) ? paperBefore(statement, notice) : null) ?? named(3);
  const fallback =
    name || wishIn(statement) || paperBefore(statement, notice) || statement.label?.field === 'fee'
      ? null
      : paperIn(statement, clause, 1);
  const within = ({ start }: Stretch): boolean => start >= clause.start && start < clause.end;
  const amounts = findAmounts(statement.span.text).filter(within);
  const isPayment =
    PAYMENT.test(name?.text ?? '') || PAYING.test(statement.span.text) || DEBIT.test(statement.span.text);
  const nearby = statement.section.statements
    .filter(({ order }) => Math.abs(order - statement.order) <= 2)
    .flatMap(({ span }) => findAmounts(span.text));
  const { date, endDate } = clause.day;
  return {
    ...deadlineNamed(name ?? fallback ?? NO_SPAN, NO_SPAN, statement, notice),
    day: { ...clause.day, date: endDate ?? date, endDate: null },
    times: statement.times.filter(within),
    amountYen: (amounts[0] ?? (isPayment && nearby.length === 1 ? nearby[0] : undefined))?.yen,
  };
}

/** Forms, replies and payments that sentences ask for by a day. */
export function readProseDeadlines(notice: Notice): Finding[] {
  return notice.statements.flatMap((statement) =>
    clausesOf(statement)
      .filter((clause) => asksForPaperwork(statement, clause))
      .map((clause) => deadlineAt(statement, clause, notice)),
  );
}
