import type { WallClock } from '../clock';
import { addDays, type CalendarDate, weekdayOf } from '../dates';
import type { ActionItem, Child } from '../wire/rows';
import { compareEntries, type Entry, entriesOf, entriesOfItem, type Household, isWeekly, lastDayOf } from './entries';

/** Everything on one day, in order: periods that include it and weekly things too. */
export function entriesOn(date: CalendarDate, items: Iterable<ActionItem>, household: Household): Entry[] {
  const weekday = weekdayOf(date);
  const all = [...items];
  const started = (item: ActionItem): boolean => item.date !== null && item.date <= date;
  const dated = entriesOf(
    all.filter((item) => started(item) && (item.date === date || (item.endDate ?? '') >= date)),
    household,
  );
  const closedFor = (child: Child | null): boolean =>
    dated.some((entry) => entry.item.role === 'closure' && child !== null && entry.child === child);
  const weekly = all
    .filter(
      (item) => item.weekdays.includes(weekday) && (!item.date || started(item)) && (item.endDate ?? date) >= date,
    )
    .flatMap((item) => entriesOfItem(item, household, date))
    .filter(({ child }) => !closedFor(child));
  return [...dated, ...weekly].sort(compareEntries);
}

/** One child's day. `child` is null for what belongs to nobody in particular. */
export interface Bag {
  child: Child | null;
  /** What goes into the bag: things, forms and money. */
  checklist: Entry[];
  /** Early dismissals and closures: the day ends differently. */
  changes: Entry[];
  events: Entry[];
  /** The money to hand over, ticked or not. A bank debit is none. */
  yen: number;
}

const DEBIT = /引き?落|振替|口座|振り?込|debit|transfer/i;

const cashOf = ({ item }: Entry): number => (DEBIT.test(`${item.title}${item.note ?? ''}`) ? 0 : (item.amountYen ?? 0));

export function bagsOn(date: CalendarDate, items: Iterable<ActionItem>, household: Household): Bag[] {
  const entries = entriesOn(date, items, household).filter(({ item }) => item.role !== 'rainDate');
  const changesDay = ({ item }: Entry): boolean => item.role === 'closure' || item.role === 'earlyDismissal';
  return [...household.children, null].flatMap((child) => {
    const own = entries.filter((entry) => entry.child === child);
    const checklist = own.filter(
      (entry) =>
        entry.item.kind === 'bring' ||
        (entry.item.kind === 'submit' && (isWeekly(entry.item) || lastDayOf(entry) === date)),
    );
    const events = own.filter(({ item }) => item.kind === 'event');
    const yen = checklist.reduce((sum, entry) => sum + cashOf(entry), 0);
    const bag = {
      child,
      checklist,
      changes: events.filter(changesDay),
      events: events.filter((e) => !changesDay(e)),
      yen,
    };
    return checklist.length + events.length ? [bag] : [];
  });
}

const EVENING_FROM = '16:00';
const MORNING_UNTIL = '09:00';

/** The day whose bag leads Home: tomorrow's in the evening, today's until the children have left, else none. */
export function bagDay({ date, time }: WallClock): CalendarDate | null {
  if (time >= EVENING_FROM) return addDays(date, 1);
  return time < MORNING_UNTIL ? date : null;
}
