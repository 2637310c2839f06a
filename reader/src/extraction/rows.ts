import { findAmounts } from '../language/amounts';
import { AS_USUAL, CANCELLED, CONTACT, FORMER_BEFORE, PAST, RAIN } from '../language/cues';
import { CLOSURE, EVENT_WORD, isEventName } from '../language/events';
import { APPLYING, DEADLINE_WORD, FORM, PAYMENT, WORK } from '../language/paperwork';
import { ASIDE } from '../language/phrases';
import { isThing } from '../language/things';
import { lastDayOf } from './days';
import { type Piece, piecesOf } from './entry';
import { eventsIn } from './event-names';
import type { Finding, Notice } from './finding';
import { isSentence } from './lines';
import { eventTopicOf, sharedWord, subjectOf } from './naming';
import { deadlineNamed } from './paper-names';
import { join, NO_SPAN, type Span, slice, stretchesOf } from './span';
import type { Row, Statement } from './statement';
import { listedThings } from './thing-lists';

/** 第1回, 1日目, Aコース, 年長: names that tell one session from another and no more. */
const SESSION =
  /^(?:第?\d+(?:回目?|期|部|日目)|[A-Z]コース|前半|後半|午[前後]の部|[\d・~]+年生?|年[少中長]組?|[低中高]学年|.{1,4}組|[ ・])+$/;
const OPENING = /(?:受付|申込|募集|販売|配[布付])(?:の?開始|スタート)/;

const isEntry = ({ isSentence: isProse, label, row }: Statement): boolean =>
  !isProse && (label === row?.label || !label || label.field === 'name');

function deadlineAt(row: Row, piece: Piece, statement: Statement, notice: Notice): Finding {
  const label = row.label && ['deadline', 'fee', 'handIn'].includes(row.label.field) ? row.label.span : NO_SPAN;
  const isPaper =
    [FORM, PAYMENT, WORK, APPLYING].some((sign) => sign.test(piece.name.text.replace(ASIDE, ''))) ||
    statement.line.label !== row.label ||
    row.label?.span.letters[0]?.paragraph !== statement.line.paragraph;
  const line = join(
    notice.statements.filter((each) => each.line === statement.line && each.row !== row).map(({ span }) => span),
  );
  return {
    ...deadlineNamed(isPaper || !label.text ? piece.name : NO_SPAN, label, statement, notice),
    day: lastDayOf(row.day),
    times: piece.times,
    notes: piece.notes,
    amountYen: findAmounts(join([...row.statements.map(({ span }) => span), line]).text)[0]?.yen,
  };
}

/** Under 日時 the words beside a date are a place or a remark, unless they name an event. */
function eventName(row: Row, own: Span, statement: Statement, notice: Notice): Partial<Finding> | null {
  const inList =
    row.inCalendar || row.section.statements.filter((each) => each.row?.statements[0] === each).length >= 3;
  const isLabelled = row.label?.field === 'when' || row.label?.field === 'hour';
  const topic = subjectOf(row.label?.qualifier ?? null) ?? eventTopicOf(statement, notice);
  if (own.text && SESSION.test(own.text) && !row.inCalendar) return { name: own, subject: topic ?? undefined };
  const isBeside = statement.span.text !== '' && statement.times.length === 0;
  if (own.text && (isEventName(own.text) || (row.nameLeads && inList) || (!isLabelled && (inList || !topic))))
    return { name: own };
  if (own.text && (row.nameLeads || (isBeside && !isLabelled)))
    return { name: own, subject: topic && !sharedWord(topic.text, own.text) ? topic : undefined };
  const told = row.statements.filter((each) => each.isSentence).flatMap((each) => eventsIn(each)[0]?.name ?? []);
  const bracketed = row.statements.flatMap(({ span }) =>
    stretchesOf(span.text, ASIDE).map(({ start, end }) => slice(span, start + 1, end - 1)),
  );
  const name = told[0] ?? bracketed.find(({ text }) => EVENT_WORD.test(text) && !isSentence(text));
  if (name && !isLabelled && (row.inCalendar || !topic)) return { name };
  const isBlank = !isLabelled && (row.inCalendar || (inList && notice.isPeriodical && !isEventName(topic?.text ?? '')));
  return topic && !isBlank ? { name: topic, borrowedName: true, notes: own.text ? [own] : [] } : null;
}

function findingsAt(row: Row, notice: Notice): Finding[] {
  const [first] = row.statements;
  const field = row.label?.field;
  if (!first || field === 'formerly' || field === 'aside') return [];
  const entries = row.statements.filter((statement) =>
    statement === first ? !first.isSentence && (!row.inCalendar || isEntry(first)) : isEntry(statement),
  );
  const all = join([row.label?.span ?? NO_SPAN, ...row.statements.map(({ span }) => span)]).text;
  if (FORMER_BEFORE.test(first.span.text.slice(0, 4)) || (first.isSentence && PAST.test(first.span.text))) return [];

  return piecesOf(entries.length ? entries.map(({ span }) => span) : [NO_SPAN]).flatMap((piece, at): Finding[] => {
    const text = piece.name.text;
    const statement = entries.find(({ span }) => span.letters.includes(piece.name.letters[0] as never)) ?? first;
    const base = {
      statement,
      day: row.day,
      times: piece.times,
      notes: [...piece.notes, statement.line.remark ?? NO_SPAN],
    };
    if ((piece.kind === 'bring' && !(field === 'deadline' && at === 0)) || (field === 'bring' && isThing(text))) {
      return field === 'bring' || field === 'deadline'
        ? []
        : listedThings(piece.name).map((thing) => ({ ...base, ...thing, kind: 'bring', times: [] }));
    }
    if (
      /^(?:も|が)?(?:雨|荒)天の(?:場合|時|とき)$/.test(text) &&
      first.span.text.startsWith(text) &&
      first.line.span.text.endsWith(text)
    )
      return [];
    if (field === 'rainDate' || RAIN.test(text))
      return [{ ...base, kind: 'event', name: piece.name, role: 'rainDate' }];
    const isPeriodToApply =
      row.day.endDate !== null &&
      APPLYING.test(
        text || `${row.section.heading?.text} ${notice.statements[first.order - 1]?.line.paragraph.text.slice(-12)}`,
      );
    const isPaperwork = (FORM.test(text) || PAYMENT.test(text)) && !isEventName(text.slice(-4));
    const isLimit = row.isLimit && !CLOSURE.test(text) && (field !== 'when' || isPaperwork || row.section.isSlip);
    const isDue =
      ['deadline', 'fee', 'handIn'].includes(field ?? '') && (row.label === first.line.label || !isEventName(text));
    if (OPENING.test(text || all) && !row.day.endDate)
      return row.inCalendar ? [{ ...base, kind: 'event', name: piece.name }] : [];
    if (
      piece.kind === 'submit' ||
      (at === 0 && (isDue || isLimit || isPeriodToApply || isPaperwork || (!text && DEADLINE_WORD.test(all))))
    ) {
      return [deadlineAt(row, piece, statement, notice)];
    }
    if (
      row.section.isSlip ||
      row.isLimit ||
      CANCELLED.test(text) ||
      AS_USUAL.test(text) ||
      (CONTACT.test(text) && !isEventName(text))
    )
      return [];
    if (field === 'bring' || field === 'leaveAtHome' ? !isEventName(text) : false) return [];
    const named = eventName(row, piece.name, statement, notice);
    const times = [
      ...piece.times,
      ...row.statements.filter((each) => !entries.includes(each)).flatMap((each) => each.times),
    ];
    return named
      ? [row.day, ...(row.day.others ?? [])].map((day) => ({
          ...base,
          kind: 'event',
          name: piece.name,
          ...named,
          times,
          day,
        }))
      : [];
  });
}

/** Events, deadlines and things that stand at a day in a list, a table, a calendar or a labelled line. */
export function readRows(notice: Notice): Finding[] {
  return notice.rows.flatMap((row) => findingsAt(row, notice));
}
