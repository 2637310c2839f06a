import type { CalendarDate } from '@otayori/core/dates';
import { findDates } from '../../language/dates';
import { BROUGHT, FREE_PLAY } from '../../language/entries';
import {
  CLOSURE,
  DISH,
  EARLY_DISMISSAL,
  EVENT_WORD,
  endsInEvent,
  isEventName,
  LESSON,
  PACKED_LUNCH,
} from '../../language/events';
import { DEADLINE_WORD } from '../../language/paperwork';
import { findTimes } from '../../language/times';
import type { ScheduleEntry } from '../../schedule/entry';
import type { Day } from '../days';
import { join, NO_SPAN, type Span, slice, spanOf, stretchesOf } from '../span';
import { type Cell, cellsOf, earlyDismissals, HOURS_ONLY, MARK, type Role } from './calendar-cells';
import { isSentence, type Line, type LineLabel, linesOf } from './lines';
import { listsThings, TICK } from './tables/content';

type RemarkUse = 'entry' | 'hour' | 'things' | 'note';

/** What a remark adds to the event beside it. */
function useOf({ text }: Span): RemarkUse {
  if (HOURS_ONLY.test(text.replace(/下校|降園|集合|開始|解散/g, ''))) return 'hour';
  if (listsThings(text)) return 'things';
  const asks = [DEADLINE_WORD, PACKED_LUNCH, BROUGHT, /持ち物|提出|集金|引落|振替|予備|順延|延期/].some((sign) =>
    sign.test(text),
  );
  return asks || isSentence(text) || isEventName(text) || findTimes(text).length + findDates(text).length > 0
    ? 'entry'
    : 'note';
}

const wordIn = (span: Span, word: RegExp): Span =>
  join(
    stretchesOf(span.text, word)
      .slice(0, 1)
      .map(({ start, end }) => slice(span, start, end)),
  );

/** The events that a menu sets among its dishes: 【お誕生会】. */
const occasionsIn = (dishes: Span): Span[] =>
  stretchesOf(dishes.text, /[【(<《][^【(<《】)>》]{2,12}[】)>》]/)
    .map(({ start, end }) => slice(dishes, start + 1, end - 1))
    .filter(({ text }) => endsInEvent(text) && !DISH.test(text) && !CLOSURE.test(text));

const saysWhenToMeet = ({ text }: Span): boolean => findTimes(text).some(({ role }) => role === 'meeting');

/** The lines of one day. Each event has a `Day` of its own; the day's hours, things and remarks share the first one's. */
function dayLines(cells: Cell[], early: Set<Cell>, lunchIsRare: boolean): Line[] {
  const having = (...roles: Role[]): Cell[] =>
    cells.filter(({ role, span }) => roles.includes(role) && !MARK.test(span.text));
  const dayOf = ({ entry: { date, endDate, weekdayMismatch } }: Cell): Day => ({
    date,
    endDate,
    byWeekday: weekdayMismatch ? date : null,
  });
  const lines = (cell: Cell, given: Partial<Line>, keeps: (span: Span) => boolean = () => true): Line[] =>
    cell.entry.paragraphs.flatMap((paragraph) =>
      keeps(spanOf(paragraph)) ? linesOf(paragraph, undefined, { hanging: false, ...given }) : [],
    );
  const worded = ({ entry }: Cell, span: Span, given: Partial<Line>): Line[] =>
    entry.paragraphs.slice(0, 1).flatMap((paragraph) => linesOf(paragraph, span, { hanging: false, ...given }));
  const labelled = (field: LineLabel['field'], span = NO_SPAN): LineLabel => ({ field, span, qualifier: NO_SPAN });

  const named = having('event');
  const outings =
    named.length > 0
      ? []
      : having('lesson').filter(({ span }) => EVENT_WORD.test(span.text) && !LESSON.test(span.text));
  const events = [...named, ...outings].filter(
    (cell, at, all) => all.findIndex(({ span }) => span.text === cell.span.text) === at,
  );
  const audienceOf = (like: Cell[]): string =>
    [...having('audience').map(({ span }) => span.text), ...like.map(({ heading }) => heading.text)].join(' ');
  const sameAs = (cell?: Cell): Cell[] =>
    cells.filter(({ span, role }) => span.text === cell?.span.text && role === cell.role);
  const [main] = events;
  const shared = {
    day: dayOf(main ?? (cells[0] as Cell)),
    audience: audienceOf(events.length === 1 ? sameAs(main) : []),
  };
  const remarks = having('remark').flatMap((cell) =>
    cell.entry.paragraphs.map((paragraph) => ({ paragraph, use: main ? useOf(spanOf(paragraph)) : 'entry' })),
  );
  const notes = remarks.filter(({ use }) => use === 'note').map(({ paragraph }) => spanOf(paragraph));
  const remark = join([...having('place').map(({ span }) => span), ...notes]);
  const remarkLines = (wanted: RemarkUse, given: Partial<Line>): Line[] =>
    remarks.flatMap(({ paragraph, use }) =>
      use === wanted ? linesOf(paragraph, undefined, { hanging: false, ...given }) : [],
    );

  const breaksRoutine = ({ text }: Span): boolean =>
    [PACKED_LUNCH, BROUGHT, CLOSURE, EARLY_DISMISSAL].some((sign) => sign.test(text));
  const short = cells.filter((cell) => early.has(cell));
  const saysShort = [...events, ...having('remark')].some(({ span }) => EARLY_DISMISSAL.test(span.text));
  const dismissal = short.slice(0, 1).flatMap((cell) => {
    const span = join([cell.span, wordIn(cell.heading, /下校|降園/)], '');
    if (main || saysShort) return worded(cell, span, { ...shared, label: labelled('hour') });
    return span.text === cell.span.text ? [] : worded(cell, span, { ...shared, audience: audienceOf(short) });
  });
  const due = having('due').flatMap((cell) => {
    const [date] = findDates(cell.span.text);
    if (!date)
      return cell.entry.paragraphs.flatMap((paragraph) =>
        worded(cell, join([spanOf(paragraph), wordIn(cell.heading, /提出|締切|集金/)], ''), { day: dayOf(cell) }),
      );
    const isBare = !/\p{L}{2}/u.test(
      cell.span.text.slice(0, date.start) + cell.span.text.slice(date.end).replace('まで', ''),
    );
    return worded(cell, isBare ? join([cell.span, main?.span ?? NO_SPAN]) : cell.span, {
      label: labelled('deadline', cell.heading),
    });
  });
  const lunch = cells.filter(
    ({ heading, span }) => lunchIsRare && PACKED_LUNCH.test(heading.text) && TICK.test(span.text),
  );
  const notLesson = ({ text }: Span): boolean => !LESSON.test(text) && !FREE_PLAY.test(text);

  return [
    ...events
      .slice(0, 1)
      .flatMap((cell) => lines(cell, { ...shared, audience: audienceOf(sameAs(cell)), remark }, notLesson)),
    ...remarkLines('entry', shared),
    ...remarkLines('hour', { ...shared, label: labelled('hour') }),
    ...remarkLines('things', { ...shared, label: labelled('bring') }),
    ...having('meal', 'dismissal', 'lesson')
      .filter((cell) => !outings.includes(cell))
      .flatMap((cell) => lines(cell, shared, breaksRoutine)),
    ...having('meal').flatMap((cell) =>
      occasionsIn(cell.span).flatMap((span) => worded(cell, span, { day: dayOf(cell) })),
    ),
    ...(main ? having('lesson') : []).flatMap((cell) =>
      lines(cell, { ...shared, label: labelled('hour') }, saysWhenToMeet),
    ),
    ...dismissal,
    ...(main ? having('hour') : []).flatMap((cell) =>
      lines(cell, { ...shared, label: labelled('hour', cell.heading) }),
    ),
    ...having('bring').flatMap((cell) => lines(cell, { ...shared, label: labelled('bring') })),
    ...lunch.flatMap((cell) =>
      worded(cell, wordIn(cell.heading, PACKED_LUNCH), { ...shared, label: labelled('bring') }),
    ),
    ...events
      .slice(1)
      .flatMap((cell) => lines(cell, { day: dayOf(cell), audience: audienceOf(sameAs(cell)) }, notLesson)),
    ...due,
  ];
}

/** The text of a calendar's cells as lines that know their day. Of lessons, menus and hours, only what breaks the routine counts. */
export function calendarLines(entries: readonly ScheduleEntry[], isMenu: boolean): Line[] {
  const cells = cellsOf(entries, isMenu);
  const days = new Map<CalendarDate, Cell[]>();
  for (const cell of cells) days.set(cell.entry.date, [...(days.get(cell.entry.date) ?? []), cell]);
  const early = earlyDismissals(cells);
  const lunchDays = cells.filter(({ heading, span }) => PACKED_LUNCH.test(heading.text) && TICK.test(span.text));
  return [...days.values()].flatMap((day) => dayLines(day, early, lunchDays.length < days.size / 2));
}
