import type { Paragraph } from '../layout/blocks';
import type { DayMark } from './day-marks';
import { commonest, type Field } from './fields';

/** One day of a day column. A cell may list several, one a line. */
export interface DayRow {
  field: Field;
  mark: DayMark;
  /** The line of the cell on which it stands, where the cell lists several days. */
  line: Paragraph | null;
  /** What else the day's own cell says. */
  notes: Paragraph[];
  /** The days before and after it confirm it. */
  vouched: boolean;
}

/** A day that was read, at its position down the column. Consecutive days share an `offset`. */
interface Known {
  day: number;
  weekday: number | undefined;
  position: number;
  offset: number;
}

/** A cell that says more than this holds no misread day. */
const LONGEST_MISREADING = /^(?:.{0,3}|[ -~]{0,5})(?: ?\(.{1,2}\))?$/;

/** The nearest day with this weekday after one that is known, or else before one. */
function byWeekday(weekday: number, before: Known | undefined, after: Known | undefined): number | null {
  if (before?.weekday !== undefined) {
    const day = before.day + ((weekday - before.weekday + 6) % 7) + 1;
    return after && after.day > before.day && day >= after.day ? null : day;
  }
  return after?.weekday === undefined ? null : after.day - ((after.weekday - weekday + 6) % 7) - 1;
}

/** Gives each cell of a day column its day. One that OCR missed or misread follows from its neighbours. */
export function mendedRun(cells: Field[], read: DayRow[], weekdayOf: (field: Field) => number | null): DayRow[] {
  const own = cells.map((field) => read.filter((day) => day.field === field));
  const known = own.flatMap((days, position) =>
    days.map(({ mark: { day, weekday } }) => ({ day, weekday, position, offset: day - position })),
  );
  const usual = commonest(known.map(({ offset }) => offset));
  const hasWrongTens = ({ offset }: Known): boolean =>
    usual !== null && usual.count >= 6 && [10, 20].includes(Math.abs(offset - usual.value));
  const sure = known.filter(
    (each, at) => !hasWrongTens(each) && [known[at - 1], known[at + 1]].some((other) => other?.offset === each.offset),
  );
  const isDaily = sure.length >= Math.max(3, 0.6 * known.length);

  const dayAt = (position: number, weekday: number | null): number | null => {
    const asRead = known.find((each) => each.position === position);
    const guides = asRead || isDaily ? sure : known;
    const before = guides.findLast((each) => each.position < position);
    const after = guides.find((each) => each.position > position);
    if (before && before.offset === after?.offset) return position + before.offset;
    if (asRead) return usual && isDaily && hasWrongTens(asRead) ? position + usual.value : null;
    const near = before ?? after;
    const atEnd = isDaily && near && !(before && after) && (position > 0 || weekday !== null);
    const inRun = atEnd ? position + near.offset : null;
    const isInStep =
      near?.weekday === undefined || weekday === null || (near.weekday + position - near.position + 70) % 7 === weekday;
    if (inRun !== null && isInStep) return inRun;
    return weekday === null ? null : byWeekday(weekday, before, after);
  };

  return cells.flatMap((field, position) => {
    const days = own[position] ?? [];
    if (days.length > 1 || (days.length === 0 && !LONGEST_MISREADING.test(field.text))) return days;
    if (sure.some((each) => each.position === position)) return days.map((day) => ({ ...day, vouched: true }));
    const weekday = weekdayOf(field);
    const day = dayAt(position, weekday);
    if (day === null || day < 1 || day > 31) return days;
    const mark = { day, ...(weekday !== null && { weekday }), bare: true, rest: null };
    return [{ field, mark, line: null, notes: days[0]?.notes ?? [], vouched: true }];
  });
}
