import { CLOSURE, EARLY_DISMISSAL, isEventName, LATE_START } from '../../language/events';
import { anyOf } from '../../language/pattern';
import { ASIDE, isEnglish } from '../../language/phrases';
import type { Clause } from '../clauses';
import type { EventNaming } from '../finding';
import type { Statement } from '../outline/statement';
import { type Span, slice, stretchesOf } from '../span';
import { eventsIn, type NamedEvent } from './event-names';

const UNUSUAL_DAY = anyOf([CLOSURE, EARLY_DISMISSAL, LATE_START]);

const isDayOff = (name: Span): boolean => CLOSURE.test(name.text) || EARLY_DISMISSAL.test(name.text);

/** A closure or a changed hour is the news of its day, whatever its reason: 職員研修のため、13時30分下校. */
export function dayOffIn(statement: Statement, clause: Clause, best: NamedEvent | undefined): EventNaming | null {
  const text = statement.span.text.slice(clause.start, clause.end);
  const [phrased] = stretchesOf(
    text.replace(ASIDE, (aside) => ' '.repeat(aside.length)),
    UNUSUAL_DAY,
  );
  const isPhrase =
    phrased && (isEnglish(text) || /\d|ありません|停止|休止|遅らせ/.test(text.slice(phrased.start, phrased.end)));
  const off = eventsIn(statement, clause).find(
    (each) =>
      isDayOff(each.name) &&
      (each.phrase.particle !== 'の' || each.isReason) &&
      (each.phrase === best?.phrase || (each.announced && each.phrase.start >= clause.day.end)),
  );
  const name = off
    ? off.name
    : isPhrase && slice(statement.span, clause.start + phrased.start, clause.start + phrased.end);
  if (!name || (best?.isTopic && phrased && clause.start + phrased.end < best.phrase.start)) return null;
  const reason =
    best && !isDayOff(best.name) && isEventName(best.name.text)
      ? best
      : eventsIn(statement, clause).find(({ isReason }) => isReason);
  return { name, subject: reason && !name.text.includes(reason.name.text) ? reason.name : undefined };
}
