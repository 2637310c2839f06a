import type { CalendarDate } from '../dates';
import { fitsAudience } from '../family/grades';
import type { ItemPatch } from '../wire/edits';
import type { ActionItem, Child, Notice } from '../wire/rows';

export type AgendaNotice = Pick<Notice, 'id' | 'title' | 'status' | 'childIds' | 'capturedOn' | 'deletedAt'>;

/** What an item needs around it to be understood. */
export interface Household {
  notices: { get(id: string): AgendaNotice | undefined };
  /** Without the deleted ones. */
  children: Child[];
}

/** One item, for one child, on one day: what a row of Home shows and a tick completes. */
export interface Entry {
  key: string;
  item: ActionItem;
  notice: AgendaNotice | null;
  child: Child | null;
  /** All the children whom the item is for. */
  siblings: Child[];
  date: CalendarDate | null;
  done: boolean;
  doneBy: string | null;
  /** Nobody has reviewed its notice yet. */
  unchecked: boolean;
}

type Whose = Pick<ActionItem, 'childIds' | 'audience' | 'date' | 'kept'>;
type ItemNotice = Pick<AgendaNotice, 'childIds' | 'capturedOn'> | null;

const among = (children: Child[], ids: string[]): Child[] => children.filter(({ id }) => ids.includes(id));

/** The children set on the item, or else those of its notice who are in the grades that it names. */
export function childrenOf(item: Whose, notice: ItemNotice, children: Child[]): Child[] {
  if (item.childIds || !notice) return among(children, item.childIds ?? []);
  const ofNotice = among(children, notice.childIds);
  const fitting = ofNotice.filter((child) => fitsAudience(child, item.audience, item.date ?? notice.capturedOn));
  return item.kept && !fitting.length ? ofNotice : fitting;
}

/** Routine entries and rows for other grades. A deadline, a payment or a closure is never folded. */
export function isFolded(
  item: Whose & Pick<ActionItem, 'kind' | 'role'>,
  notice: ItemNotice,
  children: Child[],
): boolean {
  if (item.kept || item.kind === 'submit' || item.role === 'closure') return false;
  if (item.role === 'routine') return true;
  if (!notice || item.childIds || !item.audience) return false;
  return among(children, notice.childIds).length > 0 && childrenOf(item, notice, children).length === 0;
}

export const isWeekly = (item: ActionItem): boolean => item.weekdays.length > 0;

/** The key in `ticks`: a child's id, and for a weekly thing the day as well. */
export function tickKey(item: ActionItem, child: Child | null, date: CalendarDate | null): string {
  return `${child?.id ?? ''}${isWeekly(item) && date ? `@${date}` : ''}`;
}

/** The item's entries, folded or not. `date` is the day on which a weekly thing is looked at. */
export function entriesOfItem(item: ActionItem, household: Household, date: CalendarDate | null = item.date): Entry[] {
  const notice = item.noticeId ? household.notices.get(item.noticeId) : null;
  if (item.deletedAt || notice === undefined || notice?.deletedAt) return [];
  const siblings = childrenOf(item, notice, household.children);
  return (siblings.length ? siblings : [null]).map((child) => {
    const key = tickKey(item, child, date);
    const whole = item.done && !isWeekly(item);
    return {
      key: `${item.id}/${key}`,
      item,
      notice,
      child,
      siblings,
      date,
      done: whole || key in item.ticks,
      doneBy: item.ticks[key] ?? (whole ? item.doneBy : null),
      unchecked: notice !== null && notice.status !== 'confirmed',
    };
  });
}

/** The entries that a family follows: none that is deleted, folded or weekly. Done ones are among them. */
export function entriesOf(items: Iterable<ActionItem>, household: Household): Entry[] {
  return [...items]
    .flatMap((item) => (isWeekly(item) ? [] : entriesOfItem(item, household)))
    .filter(({ item, notice }) => !isFolded(item, notice, household.children));
}

/** The edit that ticks or unticks this entry, and leaves a sibling's as it is. */
export function tickPatch({ item, child, siblings, date }: Entry, done: boolean): ItemPatch {
  const key = tickKey(item, child, date);
  if (isWeekly(item)) return { ticks: { [key]: done } };
  if (siblings.length < 2) return !done && key in item.ticks ? { done, ticks: { [key]: false } } : { done };
  if (done || !item.done) return { ticks: { [key]: done } };
  return { done: false, ticks: Object.fromEntries(siblings.map(({ id }) => [id, id !== key])) };
}

export const lastDayOf = ({ item, date }: Pick<Entry, 'item' | 'date'>): CalendarDate | null =>
  date && item.endDate && item.endDate > date ? item.endDate : date;

const KIND_ORDER = { submit: 0, event: 1, bring: 2 } as const;

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** By day; within it deadlines, then events by time, then things, in the paper's order. Every device agrees on it. */
export function compareEntries(a: Entry, b: Entry): number {
  return (
    compareText(a.date ?? '~', b.date ?? '~') ||
    KIND_ORDER[a.item.kind] - KIND_ORDER[b.item.kind] ||
    compareText(a.item.time ?? '', b.item.time ?? '') ||
    compareText(a.item.noticeId ?? '', b.item.noticeId ?? '') ||
    a.item.position - b.item.position ||
    compareText(a.item.id, b.item.id) ||
    compareText(a.child?.createdAt ?? '', b.child?.createdAt ?? '')
  );
}
