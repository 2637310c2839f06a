import { type CalendarDate, daysBetween } from '@otayori/core/dates';
import { findAudience } from '../language/audience';
import { findDates } from '../language/dates';
import { CLOSURE, EARLY_DISMISSAL, EVENT_WORD, isEventName, LESSON, PACKED_LUNCH } from '../language/events';
import { DEADLINE_WORD } from '../language/paperwork';
import { isThing } from '../language/things';
import { findTimes } from '../language/times';
import { median } from '../layout/geometry';
import type { ScheduleEntry } from '../schedule/entry';
import type { Day } from './days';
import { isSentence, type Line, type LineLabel, labelIn, linesOf } from './lines';
import { join, NO_SPAN, type Span, slice, spanOf, stretchesOf } from './span';

/** What a calendar's row or column is for. */
type Role =
  'event' | 'lesson' | 'meal' | 'dismissal' | 'idle' | 'hour' | 'place' | 'audience' | 'bring' | 'due' | 'remark';

interface Cell {
  entry: ScheduleEntry;
  heading: Span;
  span: Span;
  role: Role;
}

const ROLE_BY_HEADING: [Role, RegExp][] = [
  ['event', /行事/],
  ['lesson', /^(?:\d|[一二三四五六①-⑥])(?:校時|時間目|じかんめ|時限目?|限)?(?:$|[ \d(])|^朝|時間割|学習内容|period/i],
  ['dismissal', /下校|降園|げこう|dismissal/i],
  ['meal', /給食|昼食|献立|おかず|主[食菜]|副菜|おやつ|弁当|材料|食品|栄養|エネルギー|lunch|menu/i],
  ['idle', /宿題|しゅくだい|家庭学習|当番|日直|清掃|そうじ|時数|部活|バス|homework/i],
];
const ROLE_BY_FIELD: Partial<Record<LineLabel['field'], Role>> = {
  hour: 'hour',
  place: 'place',
  audience: 'audience',
  bring: 'bring',
  deadline: 'due',
  handIn: 'due',
  remark: 'remark',
  fee: 'place',
  aside: 'idle',
  leaveAtHome: 'idle',
};
/** ○, ×, a slash, or what OCR makes of them. */
const MARK = /^(?:[^\p{L}\d]|[OoXx0一ー])*$/u;
const TICK = /^[○◯〇◎Oo0有要]$/;
const HOURS_ONLY = /^[\d:~ ()頃ごろ時分半]+$/;
/** A day counts as short if it ends before this, and this many minutes before the usual hour. */
const EARLY = { before: '14:00', minutes: 45 };

function cellOf(entry: ScheduleEntry, isMenu: boolean): Cell {
  const heading = join(entry.headings.map(spanOf));
  const span = join(entry.paragraphs.map(spanOf));
  const words = heading.text.replace(/(?<=\D) (?=\D)/g, '');
  const field = labelIn(heading)?.field;
  const byField = field && ROLE_BY_FIELD[field];
  const named =
    byField === 'bring' || byField === 'due'
      ? byField
      : (ROLE_BY_HEADING.find(([, sign]) => sign.test(words))?.[0] ?? byField);
  const unnamed = isMenu
    ? 'meal'
    : HOURS_ONLY.test(span.text) && findAudience(words)
      ? 'dismissal'
      : LESSON.test(span.text)
        ? 'lesson'
        : 'event';
  return { entry, heading, span, role: named ?? unnamed };
}

type RemarkUse = 'entry' | 'hour' | 'things' | 'note';

/** What a remark adds to the event beside it. */
function useOf({ text }: Span): RemarkUse {
  if (HOURS_ONLY.test(text.replace(/下校|降園|集合|開始|解散/g, ''))) return 'hour';
  if (
    text
      .split(/[、・ ]/)
      .every((word) => isThing(word) && !isEventName(word) && !/持参|持って|なし|あり|不要/.test(word))
  )
    return 'things';
  const asks = [DEADLINE_WORD, PACKED_LUNCH, /持参|持ち物|持って|持たせ|着用|提出|集金|引落|振替|予備|順延|延期/].some(
    (sign) => sign.test(text),
  );
  return asks || isSentence(text) || isEventName(text) || findTimes(text).length > 0 ? 'entry' : 'note';
}

const wordIn = (span: Span, word: RegExp): Span =>
  join(
    stretchesOf(span.text, word)
      .slice(0, 1)
      .map(({ start, end }) => slice(span, start, end)),
  );
const minutesOf = (time = ''): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const hourOf = ({ span }: Cell): string | undefined => findTimes(span.text)[0]?.time;

/** The dismissal cells that are well before the usual hour, but for those that come round every week. */
function earlyDismissals(cells: Cell[]): Set<Cell> {
  const timed = cells.filter((cell) => cell.role === 'dismissal' && hourOf(cell));
  const peers = (cell: Cell): Cell[] => timed.filter(({ heading }) => heading.text === cell.heading.text);
  const isEarly = (cell: Cell): boolean =>
    (hourOf(cell) ?? '') < EARLY.before &&
    minutesOf(hourOf(cell)) <= median(peers(cell).map((peer) => minutesOf(hourOf(peer)))) - EARLY.minutes;
  const isWeekly = (cell: Cell): boolean =>
    peers(cell).filter(
      (peer) => hourOf(peer) === hourOf(cell) && daysBetween(peer.entry.date, cell.entry.date) % 7 === 0,
    ).length >= 3;
  return new Set(timed.filter((cell) => isEarly(cell) && !isWeekly(cell)));
}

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
    [PACKED_LUNCH, CLOSURE, EARLY_DISMISSAL].some((sign) => sign.test(text));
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
  const notLesson = ({ text }: Span): boolean => !LESSON.test(text);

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
  const listsDishes = entries.some(({ headings }) => headings.some(({ text }) => /献立|主[食菜]|おかず/.test(text)));
  const cells = entries.map((entry) => cellOf(entry, isMenu || listsDishes));
  const days = new Map<CalendarDate, Cell[]>();
  for (const cell of cells) days.set(cell.entry.date, [...(days.get(cell.entry.date) ?? []), cell]);
  const early = earlyDismissals(cells);
  const lunchDays = cells.filter(({ heading, span }) => PACKED_LUNCH.test(heading.text) && TICK.test(span.text));
  return [...days.values()].flatMap((day) => dayLines(day, early, lunchDays.length < days.size / 2));
}
