import { findAmounts } from '../../language/amounts';
import { AS_USUAL, CANCELLED, CONTACT, FORMER_BEFORE, RAIN } from '../../language/cues';
import { IF_IT_RAINS, OPENING, SESSION } from '../../language/entries';
import { CLOSURE, isEventName, isRoutine } from '../../language/events';
import type { Field } from '../../language/fields';
import { ORGANISATION } from '../../language/headings';
import { APPLYING, DEADLINE_WORD, FORM, PAYMENT, WORK } from '../../language/paperwork';
import { ASIDE } from '../../language/phrases';
import { lastDayOf } from '../days';
import { deadlineNamed, isPaperwork, paperIn, SURELY_PAPER } from '../deadlines/paper-names';
import { hoursOf } from '../events/details';
import type { Finding, Notice } from '../finding';
import type { Row, Statement } from '../outline/statement';
import { NO_SPAN, type Span, slice } from '../span';
import { listedThings } from '../things/thing-lists';
import { type Piece, piecesOf } from './entry';
import { eventNameAt } from './row-names';

/** A heading over a list of things that are due: 提出物について, 集金の予定. */
const DUE_HEADING = /提出|出す日|締切|期限|集金|納入|支払|引落|deadline|\bdue\b/i;
const DEADLINE_FIELDS: (Field | undefined)[] = ['deadline', 'fee', 'handIn'];

/** The statements that say what stands at a row's day, as against its sentences and labelled details. */
function entriesOf(row: Row): Statement[] {
  return row.statements.filter(
    ({ isSentence: isProse, label, days }) =>
      !isProse && !days.length && (label === row.label || !label || label.field === 'name'),
  );
}

/** What stands next to a date that has no words of its own. */
function wordsAround({ section, label, statements: [first] }: Row, notice: Notice): string {
  const order = first?.order ?? 0;
  const neighbours = label ? [] : notice.statements.slice(Math.max(0, order - 1), order + 2);
  const undated = neighbours.filter(
    ({ days, row, line }) => !days.length && !line.label && (!row || row === first?.row),
  );
  return [section.heading?.text, ...undated.map(({ line }) => line.paragraph.text)].join(' ');
}

/** Whether a row is a deadline though its words have no 締切: by its label, its まで, or a paper's name. */
function isDue(row: Row, name: string, notice: Notice): boolean {
  const { label, statements, day } = row;
  const isPaper = (isPaperwork(name) || /感想文|作文|自由研究|レポート/.test(name)) && !isEventName(name.slice(-4));
  if (
    isPaper ||
    (DEADLINE_FIELDS.includes(label?.field) && (label === statements[0]?.line.label || !isEventName(name)))
  )
    return true;
  if (
    name &&
    !isEventName(name) &&
    !isRoutine(name) &&
    !row.inCalendar &&
    DUE_HEADING.test(row.section.heading?.text ?? '')
  )
    return true;
  if (day.endDate) return APPLYING.test(name || wordsAround(row, notice));
  const endsPeriod = CLOSURE.test(name) || (label?.field === 'when' && !row.section.isSlip);
  return (row.isLimit && !endsPeriod) || (!name && statements.some(({ span }) => DEADLINE_WORD.test(span.text)));
}

/** 切り取って11月13日までに提出 stands over the slip's own name. */
function slipNamedAfter({ section, statements }: Row, words: string, notice: Notice): Span | undefined {
  if (!section.isSlip || isPaperwork(words.replace(/ ?まで.*/, ''))) return undefined;
  const after = [...statements, ...notice.statements.slice((statements.at(-1)?.order ?? 0) + 1).slice(0, 1)];
  const names = after.flatMap((each) => [each.section.heading ?? NO_SPAN, each.span]);
  return names.find(({ text }) => text.length < 24 && FORM.test(text));
}

function deadlineAt(row: Row, piece: Piece, statement: Statement, notice: Notice): Finding {
  const label = DEADLINE_FIELDS.includes(row.label?.field) ? (row.label?.span ?? NO_SPAN) : NO_SPAN;
  const words = piece.name.text.replace(ASIDE, '');
  // After 申込締切 on the same line, other words are a remark (窓口にて).
  const isRemark =
    label.letters[0]?.paragraph === statement.line.paragraph &&
    ![FORM, PAYMENT, WORK, APPLYING].some((sign) => sign.test(words));
  const inWords = /[をは]/.test(statement.skeleton) ? paperIn(statement, SURELY_PAPER) : null;
  const [amount] = [...row.statements, statement.line].flatMap(({ span }) => findAmounts(span.text));
  // 第4回 and Aコース say which deadline it is, but not what is due.
  const isSession = SESSION.test(words.replace(/回収|提出|まで/g, ''));
  const own = slipNamedAfter(row, words, notice) ?? (isRemark || isSession ? NO_SPAN : (inWords ?? piece.name));
  const named = deadlineNamed(
    own,
    SESSION.test(row.label?.qualifier.text ?? '') ? slice(label, row.label?.qualifier.text.length ?? 0) : label,
    statement,
    notice,
  );
  const notes = isSession ? [piece.name, ...piece.notes] : piece.notes;
  return { ...named, day: lastDayOf(row.day), times: piece.times, notes, amountYen: amount?.yen };
}

/** Words at a day that ask nothing of the family. */
function isIdle({ section, isLimit, label }: Row, name: string): boolean {
  const isOtherList =
    label?.field === 'bring' || label?.field === 'leaveAtHome' || (CONTACT.test(name) && label?.field !== 'when');
  // A table of what happens if it rains repeats the event's own days.
  const isIfItRains = /天候|雨天/.test(section.heading?.text ?? '') && /^お?休み$/.test(name);
  const isOff =
    isIfItRains ||
    (ORGANISATION.exec(name)?.[0] === name && /学校$|園$/.test(name) && !isEventName(name)) ||
    CANCELLED.test(name) ||
    /^(?:.{1,3}の)?(?:時間割|予定表?)$/.test(name) ||
    AS_USUAL.test(name);
  return section.isSlip || isLimit || isOff || (isOtherList && !isEventName(name));
}

function findingsOf(piece: Piece, row: Row, statement: Statement, notice: Notice): Finding[] {
  const { name, kind } = piece;
  const field = row.label?.field;
  const base = {
    statement,
    day: row.day,
    times: piece.times,
    notes: [...piece.notes, statement.line.remark ?? NO_SPAN],
  };
  if (kind === 'bring') {
    const things = field === 'bring' || field === 'deadline' ? [] : listedThings(name);
    return things.map((thing) => ({ ...base, ...thing, kind, times: [] }));
  }
  if (IF_IT_RAINS.test(name.text) && !row.nameLeads) return [];
  if (field === 'rainDate' || RAIN.test(name.text)) return [{ ...base, kind: 'event', name, role: 'rainDate' }];
  if (OPENING.test(name.text || `${row.label?.span.text}${statement.span.text}`.replace(ASIDE, '')) && !row.day.endDate)
    return row.inCalendar ? [{ ...base, kind: 'event', name }] : [];
  if (kind === 'submit' || isDue(row, name.text, notice)) return [deadlineAt(row, piece, statement, notice)];

  const naming = isIdle(row, name.text) ? null : eventNameAt(row, name, statement, notice);
  const details = row.statements.filter((each) => !entriesOf(row).includes(each));
  const times = [...piece.times, ...details.flatMap(hoursOf)];
  return naming ? [row.day, ...(row.day.others ?? [])].map((day) => ({ ...base, kind, ...naming, times, day })) : [];
}

function findingsAt(row: Row, notice: Notice): Finding[] {
  const [first] = row.statements;
  const field = row.label?.field;
  if (!first || field === 'formerly' || field === 'aside' || FORMER_BEFORE.test(first.span.text.slice(0, 4))) return [];
  const entries = entriesOf(row);
  const [head, ...rest] = piecesOf(entries.map(({ span }) => span)) as [Piece, ...Piece[]];
  // Under 提出期限 even a thing's name is what is due.
  const thingIsDue =
    !head.name.text &&
    rest[0] &&
    (field === 'deadline' ||
      field === 'handIn' ||
      (!row.inCalendar && DUE_HEADING.test(row.section.heading?.text ?? '')) ||
      (row.isLimit && WORK.test(rest[0].name.text)));
  // Beside a list of things to bring, ドッジボール is what the day is for.
  const thingIsName =
    !head.name.text &&
    rest.length === 1 &&
    !row.inCalendar &&
    row.statements.some(
      ({ line }) =>
        (line.hanging && line.label?.field === 'bring') || (field === 'when' && line.label?.field === 'name'),
    );
  const isOnlyOthers =
    !head.name.text &&
    rest.length > 0 &&
    (row.isLimit || rest[0]?.kind === 'submit' || (!head.times.length && !row.label));
  const pieces =
    thingIsDue || (thingIsName && rest[0]?.kind === 'bring')
      ? [{ ...head, name: (rest[0] as Piece).name }]
      : isOnlyOthers
        ? rest
        : [head, ...rest];
  return pieces.flatMap((piece) => {
    const paragraph = piece.name.letters[0]?.paragraph;
    return findingsOf(piece, row, entries.find(({ line }) => line.paragraph === paragraph) ?? first, notice);
  });
}

/** Events, deadlines and things that stand at a day in a list, a table, a calendar or a labelled line. */
export function readRows(notice: Notice): Finding[] {
  return notice.rows.flatMap((row) => findingsAt(row, notice));
}
