import { PLACE, SESSION } from '../../language/entries';
import { EVENT_WORD, isEventName, isRoutine, LESSON } from '../../language/events';
import { ASIDE, isEnglish } from '../../language/phrases';
import { isPaperwork } from '../deadlines/paper-names';
import { eventsIn } from '../events/event-names';
import type { Finding, Notice } from '../finding';
import { eventTopicOf, sharedWord, subjectOf } from '../naming';
import { isSentence } from '../outline/lines';
import type { Row, Section, Statement } from '../outline/statement';
import { NO_SPAN, type Span, slice, stretchesOf } from '../span';

type Naming = Pick<Finding, 'name'> & Partial<Finding>;

/** From this many days on, a section is a list, and the words at each day are that day's name. */
const SHORTEST_LIST = 3;

/** In a letter about one event, days beside districts or classes are that event's days, however many. */
function isInList({ inCalendar, section }: Row, notice: Notice): boolean {
  const entries = section.statements.filter((each) => each.row?.statements[0] === each);
  const areEvents = !isEventName(notice.subject?.text ?? '') || entries.some(({ span }) => isEventName(span.text));
  return (inCalendar || entries.length >= SHORTEST_LIST) && areEvents;
}

/** A list of names or districts under 旗当番のお知らせ, none of which says alone what happens. */
function isRota({ section }: Row, notice: Notice): boolean {
  const entries = section.statements.filter((each) => each.row?.statements[0] === each);
  return !notice.isPeriodical && !entries.some(({ span }) => isEventName(span.text) || isRoutine(span.text));
}

/** A place, or the lessons of a day of tests. */
function onlyDescribes(words: string): boolean {
  const areLessons = words.split(/[ ・①-⑥]+/).every((word) => !word || LESSON.test(word) || SESSION.test(word));
  return (PLACE.test(words) || (areLessons && !SESSION.test(words))) && !isEventName(words);
}

/** On a sheet of cards, each a heading with a date right under it, the heading is the name whatever its words. */
function cardName({ section, statements }: Row, notice: Notice): Span | null {
  const isCard = ({ heading, statements: [first] }: Section): boolean =>
    subjectOf(heading) !== null &&
    !isPaperwork(heading?.text ?? '') &&
    first?.row?.inCalendar === false &&
    !first.row.isLimit;
  const opens = section.statements[0] === statements[0] && isCard(section);
  return opens && notice.sections.filter(isCard).length > 1 ? subjectOf(section.heading) : null;
}

/** An event that a sentence or a bracket at the day names: 給食はありません(全校遠足). */
function mentionedAt({ statements }: Row): Span | undefined {
  const told = statements
    .filter((each) => each.isSentence)
    .flatMap((each) => eventsIn(each).filter(({ name }) => isEventName(name.text)));
  const bracketed = statements.flatMap(({ span }) =>
    stretchesOf(span.text, ASIDE).map(({ start, end }) => slice(span, start + 1, end - 1)),
  );
  return told[0]?.name ?? bracketed.find(({ text }) => EVENT_WORD.test(text) && !isSentence(text));
}

/**
 * The name of the event at a row. Under 日時, or on a flyer, the words beside a date are a place or a remark unless
 * they name an event, and the name is the heading's or the title's.
 */
export function eventNameAt(row: Row, own: Span, statement: Statement, notice: Notice): Naming | null {
  const inList = isInList(row, notice);
  const isLabelled = row.label?.field === 'when' || row.label?.field === 'hour';
  const qualifier = row.label?.qualifier ?? NO_SPAN;
  if (!own.text && qualifier.text && SESSION.test(qualifier.text))
    return { name: qualifier, subject: eventTopicOf(statement, notice) ?? undefined };
  const topic =
    row.inCalendar && inList && !isRota(row, notice) ? null : (subjectOf(qualifier) ?? eventTopicOf(statement, notice));
  if (own.text && !(topic && onlyDescribes(own.text))) {
    const subject = topic && !sharedWord(topic.text, own.text) ? topic : undefined;
    if (SESSION.test(own.text) || (inList && isRota(row, notice))) return { name: own, subject };
    const isUnder = !row.nameLeads && !inList && row.statements[0]?.span.text === '' && isEventName(topic?.text ?? '');
    if (
      (isUnder ? EVENT_WORD.test(own.text) : isEventName(own.text)) ||
      !topic ||
      (inList &&
        (row.nameLeads || !isLabelled || (!statement.line.label && notice.isPeriodical) || isEnglish(own.text)))
    )
      return { name: own };
    if (row.nameLeads || (!isLabelled && !isUnder && !statement.times.length)) return { name: own, subject };
  }
  const card = cardName(row, notice);
  if (card && topic && !sharedWord(topic.text, card.text) && !isEventName(card.text))
    return { name: card, subject: topic, notes: [own] };
  const mentioned = topic ? undefined : mentionedAt(row);
  if (mentioned) return { name: mentioned };
  const isEmptyDay = !isLabelled && inList && notice.isPeriodical && !isEventName(topic?.text ?? '');
  if (!topic && row.label?.field === 'when')
    return { name: row.label?.span ?? own, notes: [own], doubt: 'maybeNotAnItem' };
  return topic && !isEmptyDay ? { name: topic, borrowedName: true, notes: [own] } : null;
}
