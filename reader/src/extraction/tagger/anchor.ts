import { daysBetween } from '@otayori/core/dates';
import { isClosure, isRoutine } from '../../language/events';
import type { Day } from '../days';
import type { Draft } from '../draft';
import { sharedWord } from '../naming';

/** A place in the text that may stand for a day, and to which the tagger may tie an item. */
export interface Anchor {
  /** Null for the one anchor that stands for no day at all. */
  day: Day | null;
  /**
   * `written` is a date, `cell` an entry of a calendar, `echo` the name of something that is dated elsewhere,
   * `loose` words that may be a day (金曜, 前日), and `rule` a day that the rules worked out for the item at this place.
   */
  kind: 'none' | 'written' | 'cell' | 'echo' | 'loose' | 'rule';
  /** Which reading of the place this is: a period's `last` day, the weekday in the `week after`. */
  reading: string;
  at: number;
  /** Where the day is given, if elsewhere. */
  source: number;
  /** What ties the place to its source. */
  tie?: string;
}

export function howFarAhead({ date, endDate }: Day, { calendar }: Draft): string {
  const today = calendar.noticeDate ?? calendar.capturedOn;
  const days = daysBetween(today, date);
  if (days < 0) return (endDate ?? date) < today ? 'past' : 'begun';
  return String([0, 1, 7, 20, 45, 90, 200].find((most) => days <= most) ?? 'far');
}

/** What the rules found on a day. */
function findingsOn(date: string | undefined, { findings, notice }: Draft): string[] {
  const onIt = findings.filter(({ day }) => day && day.date === date);
  const events = onIt.filter(({ kind }) => kind === 'event');
  const isHeld = events.some(({ name, role }) => !role && !isClosure(name.text) && !isRoutine(name.text));
  const isTitled = events.some(({ name }) => sharedWord(name.text, notice.subject?.text ?? ''));
  return [
    `event ${isTitled ? 'titled' : isHeld ? 'held' : events.length > 0}`,
    `submit ${onIt.some(({ kind }) => kind === 'submit')}`,
  ];
}

/** What the tagger is told of each anchor, beside the words around it. */
export function traitsOf(anchors: Anchor[], draft: Draft): string[][] {
  const dates = new Set(anchors.map(({ day }) => day?.date));
  const found = new Map([...dates].map((date) => [date, findingsOn(date, draft)]));
  return anchors.map(({ day, kind, reading, tie }) => [
    `${kind} ${reading}`,
    `tie ${tie}`,
    `ahead ${day && howFarAhead(day, draft)}`,
    `period ${Boolean(day?.endDate)} moved ${Boolean(day?.movedFrom)}`,
    ...(found.get(day?.date) ?? []),
  ]);
}
