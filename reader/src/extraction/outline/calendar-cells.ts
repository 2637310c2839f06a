import { daysBetween } from '@otayori/core/dates';
import { findAudience } from '../../language/audience';
import { DISH, EARLY_DISMISSAL, isEventName, isRoutine, LESSON } from '../../language/events';
import { findTimes } from '../../language/times';
import { median } from '../../layout/geometry';
import type { ScheduleEntry } from '../../schedule/entry';
import { join, NO_SPAN, type Span, spanOf } from '../span';
import { type LineLabel, labelIn } from './lines';
import { type Content, contentOf, usualContent } from './tables/content';

/** What a calendar's row or column is for. */
export type Role =
  'event' | 'lesson' | 'meal' | 'dismissal' | 'idle' | 'hour' | 'place' | 'audience' | 'bring' | 'due' | 'remark';

export interface Cell {
  entry: ScheduleEntry;
  heading: Span;
  span: Span;
  role: Role;
}

const ROLE_BY_HEADING: [Role, RegExp][] = [
  ['event', /行事/],
  [
    'lesson',
    /^(?:\d|[一二三四五六①-⑥])(?:校時|時間目|じかんめ|時限目?|限)?(?:$|[ \d(])|^\d{1,2}:\d\d|^朝|時間割|学習内容|period/i,
  ],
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
const DISHES = /献立|主[食菜]|おかず/;
/** ○, ×, a slash, or what OCR makes of them. */
export const MARK = /^(?:[^\p{L}\d]|[OoXx0〇一ー])*$/u;
export const HOURS_ONLY = /^[\d:~ ()頃ごろ時分半]+$/;
/** A day counts as short if it ends before this, and this many minutes before the usual hour. */
const EARLY = { before: '14:00', minutes: 45 };

function roleByHeading(heading: Span): Role | undefined {
  const field = labelIn(heading)?.field;
  const byField = field && ROLE_BY_FIELD[field];
  if (byField === 'bring' || byField === 'due') return byField;
  const words = heading.text.replace(/(?<=\D) (?=\D)/g, '');
  return ROLE_BY_HEADING.find(([, sign]) => sign.test(words))?.[0] ?? byField;
}

const ROLE_BY_CONTENT: Partial<Record<Content, Role>> = {
  audience: 'audience',
  place: 'place',
  mark: 'meal',
  dish: 'meal',
  lesson: 'lesson',
};

/** Where the heading is missing or misread, most of a column's cells show what it is for. */
function roleByContent(texts: string[], isFirst: boolean): Role | undefined {
  const content = usualContent(texts.map(contentOf));
  if (content === 'hour') return texts.length >= 8 && !texts.some((text) => text.includes('~')) ? 'dismissal' : 'hour';
  if (texts.length < 3) return undefined;
  if (texts.filter((text) => DISH.test(text)).length > texts.length / 2 && content !== 'event') return 'meal';
  return content === 'place' && isFirst ? undefined : ROLE_BY_CONTENT[content];
}

type Unread = Omit<Cell, 'role'>;
/** A column goes by its heading, or else by its place. The squares of a month's grid are in none. */
const columnOf = ({ heading, entry }: Unread): string => heading.text || (entry.further ? `${entry.column}` : '');

function columnRolesOf(cells: Unread[]): Map<string, Role | undefined> {
  const columns = [...new Set(cells.map(columnOf))].filter(Boolean).map((name, at) => {
    const own = cells.filter((cell) => columnOf(cell) === name);
    const [texts, heading] = [own.map(({ span }) => span.text), own[0]?.heading ?? NO_SPAN];
    const byGrade = findAudience(heading.text) && texts.some((text) => HOURS_ONLY.test(text)) ? 'dismissal' : undefined;
    const role = roleByHeading(heading) ?? byGrade ?? roleByContent(texts, at === 0 && heading.text !== '');
    const eventShare = texts.filter((text) => isEventName(text) || isRoutine(text)).length / texts.length;
    return { name, heading, role, eventShare };
  });
  // Of several columns without a role, those that name few events are remarks on the one that names many.
  const hasMain = columns.some(
    ({ heading, role = 'event', eventShare }) => heading.text && role === 'event' && eventShare >= 0.6,
  );
  return new Map(
    columns.map(({ name, role, eventShare }) => [
      name,
      role ?? (hasMain && eventShare <= 0.25 && !findAudience(name) ? 'remark' : undefined),
    ]),
  );
}

export function cellsOf(entries: readonly ScheduleEntry[], isMenu: boolean): Cell[] {
  const cells = entries.map((entry) => ({
    entry,
    heading: join(entry.headings.map(spanOf)),
    span: join(entry.paragraphs.map(spanOf)),
  }));
  const listsDishes =
    isMenu ||
    cells.filter(({ span }) => DISH.test(span.text)).length > 0.3 * cells.length + 2 ||
    cells.some(({ heading }) => DISHES.test(heading.text));
  const columnRoles = columnRolesOf(cells);
  const ownRole = ({ text }: Span): Role => (listsDishes ? 'meal' : LESSON.test(text) ? 'lesson' : 'event');
  return cells.map((cell) => {
    const role =
      columnRoles.get(columnOf(cell)) ?? (cell.entry.further && !listsDishes ? 'remark' : ownRole(cell.span));
    // A column of hours names an event on the day of a trip or a match.
    const isOuting =
      (role === 'dismissal' || role === 'hour') &&
      !listsDishes &&
      isEventName(cell.span.text) &&
      !EARLY_DISMISSAL.test(cell.span.text);
    return { ...cell, role: isOuting ? 'event' : role };
  });
}

const minutesOf = (time = ''): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const hourOf = ({ span }: Cell): string | undefined => findTimes(span.text)[0]?.time;

/** The dismissal cells that are well before the usual hour, but for those that come round every week. */
export function earlyDismissals(cells: Cell[]): Set<Cell> {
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
