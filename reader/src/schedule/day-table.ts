import { addDays, type CalendarDate, weekdayOf } from '@otayori/core/dates';
import type { WrittenDay } from '../language/dates';
import type { DateContext } from '../language/years';
import { type DayCells, dayColumnsOf, isWeekdayColumn } from './day-columns';
import { monthOfCell, weekdayOfCell } from './day-marks';
import type { DayRow } from './day-run';
import { type DatedText, type Days, daysFrom } from './entry';
import { type Fields, headingsOver } from './fields';
import { type Caption, dateOf, spanning, startingMonth, withMonths } from './months';
import { BY_GRADE, type Strip, statedMonth, stripsOf, textsOf } from './strips';

/** The days of a strip, dated as `written` says for each in turn. */
function datesOf(days: DayRow[], written: WrittenDay[], context: DateContext): Map<DayRow, Days> {
  return new Map(
    days.flatMap((day, index) => {
      const mark = written[index];
      const date = mark && dateOf(mark, context);
      return date ? [[day, daysFrom(date, day.vouched && day.mark.bare ? { day: mark.day } : mark)] as const] : [];
    }),
  );
}

/** A year on one sheet: the days down the side, and a month over each column. */
function readMonthColumns(fields: Fields, strip: Strip, notice: DateContext): DatedText[] | null {
  const monthOver = (column: number): number | null =>
    headingsOver(fields, column, strip.firstRow)
      .map(({ text }) => monthOfCell(text))
      .findLast(Boolean) ?? (column > 0 && fields.at(0, column)?.text === '' ? monthOver(column - 1) : null);
  const months = [...new Set(strip.columns.map(monthOver))].filter((month) => month !== null);
  if (months.length < 2) return null;
  return months.flatMap((month) => {
    const written = strip.days.map(({ mark }) => ({ month, day: mark.day }));
    const columns = strip.columns.filter((column) => monthOver(column) === month);
    return textsOf(fields, strip, datesOf(strip.days, written, spanning(months.length, notice)), columns);
  });
}

/** A few rows that each spell out their date are a list, whose dates may be deadlines, unless they go by grade. */
function isPlainList(fields: Fields, strips: Strip[]): boolean {
  const days = strips.flatMap((strip) => strip.days);
  if (fields.turned && strips[0]?.column !== 0 && days.length < 4) return true;
  if (days.length >= 12 || days.filter(({ mark }) => mark.month).length <= 0.7 * days.length) return false;
  if (fields.turned) return strips[0]?.column !== 0;
  return !fields.all.some(({ row, text }) => row < (strips[0]?.firstRow ?? 0) && BY_GRADE.test(text));
}

/** A table with a row for each day: a month's plan, dismissal times, a lunch menu, or (turned) a week's timetable. */
export function readDayTable(
  fields: Fields,
  caption: Caption,
  notice: DateContext,
  dayCells: DayCells,
): DatedText[] | null {
  const hasMonth = caption.month !== null || fields.all.some(({ row, text }) => row < 2 && monthOfCell(text));
  const strips = stripsOf(fields, dayColumnsOf(fields, hasMonth, dayCells));
  const [only] = strips;
  if (!only || isPlainList(fields, strips)) return null;
  const byMonth = strips.length === 1 && readMonthColumns(fields, only, notice);
  if (byMonth) return byMonth;

  const days = strips.flatMap((strip) =>
    strip.days.map(({ mark }, index) => ({ mark, stated: statedMonth(fields, strip, index) })),
  );
  const context = spanning(new Set(days.flatMap(({ stated }) => stated ?? [])).size, notice);
  const period = caption.periodStart?.day === days[0]?.mark.day ? caption.periodStart : null;
  const start =
    days[0]?.stated ?? startingMonth(period?.month ?? caption.month, (month) => withMonths(days, month), context);
  const dated = datesOf(
    strips.flatMap((strip) => strip.days),
    withMonths(days, start),
    context,
  );
  return strips.flatMap((strip) => textsOf(fields, strip, dated, strip.columns));
}

/** A timetable that names only weekdays. Its caption says which week it is. */
export function readWeekTable(fields: Fields, { periodStart }: Caption, context: DateContext): DatedText[] | null {
  const column = [0, 1].find((each) => isWeekdayColumn(fields, each));
  const start: CalendarDate | null = periodStart && dateOf(periodStart, context);
  if (column === undefined || !start) return null;
  const days = fields.all.flatMap((field): DayRow[] => {
    const weekday = field.column === column ? weekdayOfCell(field.text) : null;
    return weekday === null
      ? []
      : [{ field, mark: { day: 0, weekday, bare: true, rest: null }, line: null, notes: [], vouched: true }];
  });
  if (days.length < 4 || days.length > 7) return null;
  const dated = new Map(
    days.map((day) => [
      day,
      {
        date: addDays(start, ((day.mark.weekday ?? 0) - weekdayOf(start) + 7) % 7),
        endDate: null,
        weekdayMismatch: false,
      },
    ]),
  );
  return stripsOf(fields, [{ column, firstRow: days[0]?.field.row ?? 0, days }]).flatMap((strip) =>
    textsOf(fields, strip, dated, strip.columns),
  );
}
