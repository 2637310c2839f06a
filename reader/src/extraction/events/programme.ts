import { FOR_PARENTS, isEventName } from '../../language/events';
import { ASIDE } from '../../language/phrases';
import type { Finding, Notice } from '../finding';
import type { Occasions } from '../occasions';
import { piecesOf } from '../rows/entry';
import { join, type Span, split } from '../span';

/** 授業参観・学級懇談会 without 学級懇談会. */
function withoutPart(name: Span, part: string): Span {
  const parts = split(name, /[・、]|および|(?<=[会観])と/).filter(({ text }) => !text.includes(part));
  return parts.length ? join(parts, '・') : name;
}

/** 学級懇談会 14:40~ under a day is an event of its own, with its own hour, which the day's first event does not share. */
export function readProgramme(notice: Notice, occasions: Occasions): Finding[] {
  return notice.statements.flatMap((statement): Finding[] => {
    const { span, days, times, section, row } = statement;
    const [step] =
      statement.isSentence || days.length || !times.length || section.isSlip || row ? [] : piecesOf([span]);
    const kind =
      step && isEventName(step.name.text.replace(ASIDE, '').slice(-3)) && FOR_PARENTS.exec(step.name.text)?.[0];
    const { event } = (kind && occasions.of(statement, '')) || {};
    if (!step || !kind || !event || FOR_PARENTS.exec(event.name.text)?.[0] === kind) return [];
    event.name = withoutPart(event.name, kind);
    return [{ kind: 'event', name: step.name, day: event.day, statement, times, notes: [] }];
  });
}
