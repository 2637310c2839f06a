import type { Doubt } from '@otayori/core/wire/reading';
import { isEventName, isRoutine } from '../../language/events';
import { BARE_NAME, WORK } from '../../language/paperwork';
import { endsInThing, isThing } from '../../language/things';
import { isPaperwork } from '../deadlines/paper-names';
import type { Finding } from '../finding';
import { confidenceOf, join, NO_SPAN, slice, without } from '../span';

/** Below these a letter is often misread. A word that the vocabulary knows is right however faint it was. */
const UNCLEAR_BELOW = { unknownWord: 0.9, date: 0.6 };

const SCRAP = /ます|です|ください|について|[、。「」『』=]|[をがも]$|^[^\p{L}\d(]|\([^)]*$|^[ぁ-んァ-ヺ]$/u;

export function isKnown({ kind, name: { text } }: Pick<Finding, 'kind' | 'name'>): boolean {
  if (kind === 'bring') return isThing(text);
  return kind === 'submit'
    ? isPaperwork(text) || WORK.test(text) || BARE_NAME.test(text)
    : isEventName(text) || isRoutine(text) || text === '';
}

function isUnclear(finding: Finding): boolean {
  const { name, statement } = finding;
  const dates = [
    statement.row?.dateSpan ?? NO_SPAN,
    ...statement.days.map(({ start, end }) => slice(statement.span, start, end)),
  ];
  return (
    (!isKnown(finding) && confidenceOf(name) < UNCLEAR_BELOW.unknownWord) ||
    confidenceOf(without(join(dates), /\D/)) < UNCLEAR_BELOW.date
  );
}

/** A name that reads like a scrap of a sentence, or that no rule could tell from one. */
function isScrap(finding: Finding): boolean {
  const { name, kind, statement, borrowedName } = finding;
  if (SCRAP.test(name.text) || (kind === 'submit' && /^(?:|提出|連絡)$/.test(name.text))) return true;
  if (kind === 'bring')
    return (
      !endsInThing(name.text) &&
      (statement.label?.field !== 'bring' || isEventName(name.text) || !/[^ぁ-ん]/.test(name.text))
    );
  if (isKnown(finding)) return false;
  if (kind === 'submit') return statement.row === null;
  const entries = statement.section.statements.filter(({ row }) => row);
  const events = entries.filter(({ span }) => isEventName(span.text));
  return !statement.row || Boolean(borrowedName) || 2 * events.length < new Set(entries.map(({ row }) => row)).size;
}

/** Why a parent should look at the paper before trusting an item, with the other days that it may mean. */
export function doubtOf(finding: Finding): Doubt | null {
  const { day, doubt, otherDates = [] } = finding;
  if (!day) return { reason: 'noDate', dates: [] };
  if (day.byWeekday) return { reason: 'weekdayMismatch', dates: day.byWeekday === day.date ? [] : [day.byWeekday] };
  if (isUnclear(finding)) return { reason: 'unclearText', dates: [] };
  if (doubt) return { reason: doubt, dates: otherDates };
  return !finding.isVouchedFor && isScrap(finding) ? { reason: 'maybeNotAnItem', dates: [] } : null;
}
