import { addDays, type CalendarDate, daysBetween } from '../dates';
import { sameIssuer } from '../family/issuers';
import { likeness, runsOf } from '../family/likeness';
import { foldText } from '../search/fold';
import type { ItemPatch } from '../wire/edits';
import type { ActionItem, Notice } from '../wire/rows';

export type ItemEdit = { id: string; patch: ItemPatch } | { id: string; remove: true };

/** A new notice gives another day for an item that the family already has: "10/12 → 10/19". */
export interface Move {
  earlier: ActionItem;
  later: ActionItem;
  from: CalendarDate;
  to: CalendarDate;
}

type MoveNotice = Pick<Notice, 'id' | 'title' | 'issuer' | 'capturedOn' | 'deletedAt'>;

const ANNOUNCES_CHANGE = /変更|延期|順延|訂正|postpon|reschedul|change|new date/i;
const SAME_TITLE = 0.5;
const RECENT_DAYS = 14;

function titleLikeness(a: string, b: string): number {
  const [x, y] = [foldText(a), foldText(b)];
  if (x === y) return 1;
  return x.includes(y) || y.includes(x) ? 0.9 : likeness(runsOf(a, 2), runsOf(b, 2));
}

/**
 * The moves that a notice may mean, for the parent to accept or decline (`movedFrom: null` on `later`). The paper must
 * name the old day or announce a change: the same title on another day is usually just next month's 避難訓練.
 */
export function findMoves(
  notice: MoveNotice,
  items: ActionItem[],
  notices: { get(id: string): MoveNotice | undefined },
): Move[] {
  const live = items.filter((item) => !item.deletedAt && item.date && item.role !== 'rainDate');
  const own = live.filter((item) => item.noticeId === notice.id);
  const recent = addDays(notice.capturedOn, -RECENT_DAYS);
  const others = live.filter((item) => item.noticeId !== notice.id && (item.date ?? '') >= recent);
  const announces = ANNOUNCES_CHANGE.test(notice.title);
  const taken = new Set<ActionItem>();
  return own.flatMap((later) => {
    if (later.kind === 'bring' || !(later.movedFrom || (announces && later.source === 'ai'))) return [];
    const [best] = others
      .filter((earlier) => {
        const source = earlier.noticeId ? notices.get(earlier.noticeId) : null;
        if (source === undefined || source?.deletedAt || taken.has(earlier)) return false;
        if (earlier.kind !== later.kind || earlier.date === later.date) return false;
        const issuerAgrees = !source?.issuer || !notice.issuer || sameIssuer(source.issuer, notice.issuer);
        if (later.movedFrom) return earlier.date === later.movedFrom && issuerAgrees;
        const stillStands = own.some(
          (item) => item.date === earlier.date && titleLikeness(item.title, earlier.title) >= SAME_TITLE,
        );
        return issuerAgrees && !stillStands;
      })
      .map((earlier) => ({ earlier, alike: titleLikeness(earlier.title, later.title) }))
      .filter(({ alike }) => alike >= SAME_TITLE)
      .sort((a, b) => b.alike - a.alike);
    if (!best?.earlier.date || !later.date) return [];
    taken.add(best.earlier);
    return [{ earlier: best.earlier, later, from: best.earlier.date, to: later.date }];
  });
}

export const thingsOf = (event: ActionItem, items: ActionItem[]): ActionItem[] =>
  items.filter(
    (item) => !item.deletedAt && item.parentId === event.id && item.kind === 'bring' && item.date === event.date,
  );

/** A lunch packed for the old day must be packed again, so ticks are cleared. */
function shifted(item: ActionItem, date: CalendarDate): ItemPatch {
  const ticks = Object.fromEntries(Object.keys(item.ticks).map((key) => [key, false]));
  const endDate = item.endDate && item.date ? addDays(item.endDate, daysBetween(item.date, date)) : null;
  return item.kind === 'submit' ? { date, endDate } : { date, endDate, done: false, ticks };
}

/** Moves an event and its things to the day of `target`, which then has nothing more to say and goes. */
function moveOnto(event: ActionItem, target: ActionItem, items: ActionItem[]): ItemEdit[] {
  const { date } = target;
  if (!date) return [];
  const things = thingsOf(event, items);
  const known = new Set(things.map(({ title }) => foldText(title)));
  const overtaken = items.filter(
    (item) =>
      !item.deletedAt &&
      item !== target &&
      item.parentId === event.id &&
      item.role === 'rainDate' &&
      (item.date ?? '') <= date,
  );
  const adopted = items.filter((item) => !item.deletedAt && item.parentId === target.id);
  return [
    { id: event.id, patch: { ...shifted(event, date), ...(target.time && { time: target.time }) } },
    ...things.map((thing) => ({ id: thing.id, patch: shifted(thing, date) })),
    ...adopted.map((item): ItemEdit => {
      if (item.kind !== 'bring') return { id: item.id, patch: { parentId: event.id } };
      const repeated = item.date === date && known.has(foldText(item.title));
      return repeated ? { id: item.id, remove: true } : { id: item.id, patch: { parentId: event.id, role: null } };
    }),
    ...[target, ...overtaken].map(({ id }): ItemEdit => ({ id, remove: true })),
  ];
}

/** The earlier item keeps its id, so its assignee and its place in subscribed calendars follow it. */
export function acceptMove({ earlier, later }: Move, items: ActionItem[]): ItemEdit[] {
  return moveOnto(earlier, later, items);
}

/** The next rain date of an event. */
export function rainDateOf(event: ActionItem, items: ActionItem[]): ActionItem | undefined {
  return items
    .filter(
      (item) => !item.deletedAt && item.parentId === event.id && item.kind === 'event' && item.role === 'rainDate',
    )
    .filter(({ date }) => date && date > (event.date ?? ''))
    .sort((a, b) => daysBetween(b.date ?? '', a.date ?? ''))[0];
}

export function postpone(event: ActionItem, items: ActionItem[]): ItemEdit[] {
  const rainDate = rainDateOf(event, items);
  return rainDate ? moveOnto(event, rainDate, items) : [];
}
