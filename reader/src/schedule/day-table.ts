import { addDays, type CalendarDate, weekdayOf } from '@otayori/core/dates';
import type { WrittenDay } from '../language/dates';
import type { DateContext } from '../language/years';
import type { Paragraph } from '../layout/blocks';
import { centreY } from '../layout/geometry';
import { type DayCells, type DayColumn, type DayRow, dayColumnsOf, isWeekdayColumn } from './day-columns';
import { monthOfCell, weekdayOfCell } from './day-marks';
import { type DatedText, type Days, daysFrom } from './entry';
import { type Field, type Fields, headingsOver } from './fields';
import { type Caption, dateOf, spanning, startingMonth, withMonths } from './months';

/** A day column with the columns that it dates. */
interface Strip extends DayColumn {
  columns: number[];
  /** Whether the column before it gives each row's month. */
  monthsBefore: boolean;
}

const monthNumberIn = (text = ''): number | null =>
  /^(?:[1-9]|1[0-2])$/.test(text) ? Number(text) : monthOfCell(text);
const BY_GRADE = /^(?:[1-6] ?年生?|年[少中長]|[低中高]学年|下校(?:時[刻間])?)$/;
/** A cell this long that spans many days is an article beside the calendar. */
const LONGEST_ENTRY = 80;

function stripsOf(fields: Fields, dayColumns: DayColumn[]): Strip[] {
  const hasMonths = ({ column, firstRow }: DayColumn): boolean => {
    const cells = fields.all.filter(
      (field) => field.column === column - 1 && field.row >= firstRow && field.text !== '',
    );
    const heading = headingsOver(fields, column - 1, firstRow).at(-1)?.text ?? '月';
    return (
      cells.length > 0 &&
      /月|month/i.test(heading) &&
      cells.filter(({ text }) => monthNumberIn(text)).length >= 0.7 * cells.length
    );
  };
  // In a lunch menu or a plan by grade, one column may stand on the left of the days.
  return dayColumns.map((dayColumn, index) => {
    const next = dayColumns[index + 1];
    const monthsBefore = hasMonths(dayColumn);
    const [start, end] = [
      index === 0 ? 0 : dayColumn.column,
      next ? next.column - Number(hasMonths(next)) : fields.columns,
    ];
    const columns = Array.from({ length: end - start }, (_, offset) => start + offset).filter(
      (column) =>
        column !== dayColumn.column &&
        !(monthsBefore && column === dayColumn.column - 1) &&
        !isWeekdayColumn(fields, column),
    );
    return { ...dayColumn, columns, monthsBefore };
  });
}

/** The month that the table itself gives a day: in its cell, beside it, or in a heading since the day before. */
function statedMonth(fields: Fields, strip: Strip, index: number): number | null {
  const [day, before] = [strip.days[index], strip.days[index - 1]];
  if (!day) return null;
  const beside = strip.monthsBefore ? fields.at(day.field.row, strip.column - 1) : undefined;
  const since = before ? before.field.row + before.field.rowSpan : 0;
  const headings = [strip.column, ...strip.columns.slice(0, 1)]
    .flatMap((column) => headingsOver(fields, column, day.field.row))
    .filter(({ row, columnSpan }) => row >= since && (columnSpan < fields.columns || strip.column <= 1));
  return (
    day.mark.month ??
    (beside && beside.row >= since ? monthNumberIn(beside.text) : null) ??
    headings.map(({ text }) => monthOfCell(text)).findLast(Boolean) ??
    null
  );
}

function textsOf(fields: Fields, strip: Strip, dated: Map<DayRow, Days>, columns: number[]): DatedText[] {
  const daysBeside = (field: Field): DayRow[] => {
    const level = strip.days.filter(
      (day) => day.field.row < field.row + field.rowSpan && field.row < day.field.row + day.field.rowSpan,
    );
    // A further row of the day before leaves its day cell empty.
    const above =
      fields.at(field.row, strip.column)?.text === '' && strip.days.findLast((day) => day.field.row < field.row);
    return level.length === 0 && above && above !== strip.days.at(-1) ? [above] : level;
  };
  const textOf = (days: DayRow[], paragraphs: Paragraph[], headings: Paragraph[]): DatedText[] => {
    const [first, last] = [days[0], days.at(-1)].map((day) => day && dated.get(day));
    if (!first || paragraphs.length === 0) return [];
    return [{ ...first, endDate: last && last.date > first.date ? last.date : first.endDate, paragraphs, headings }];
  };
  const cells = fields.all.filter(
    (field) => columns.includes(field.column) && field.row >= strip.firstRow && field.text !== '',
  );
  return [
    ...strip.days.flatMap((day) => (columns[0] === strip.columns[0] ? textOf([day], day.notes, []) : [])),
    ...cells.flatMap((field) => {
      const days = daysBeside(field);
      if (field.rowSpan > 3 && field.text.length > LONGEST_ENTRY) return [];
      const over = Array.from({ length: field.columnSpan }, (_, offset) =>
        headingsOver(fields, field.column + offset, strip.firstRow),
      );
      // A cell that is merged across lessons or dishes is none of them, but one across grades is for them all.
      const spansFields =
        over.some((names) => names.at(-1) !== over[0]?.at(-1)) &&
        !over.every((names) => BY_GRADE.test(names.at(-1)?.text ?? ''));
      const names = [...new Set(spansFields ? [] : over.flat())].filter(
        ({ text, columnSpan }) => !monthOfCell(text) && (columnSpan < fields.columns || fields.columns === 1),
      );
      const headings = names.flatMap(({ paragraphs }) => paragraphs);
      if (!days.some(({ line }) => line)) return textOf(days, field.paragraphs, headings);
      const dayOf = ({ box }: Paragraph): DayRow | undefined =>
        days.findLast(({ line }) => line && line.box.y < box.y + Math.min(centreY(box) - box.y, line.box.height / 2)) ??
        days[0];
      return days.flatMap((day) =>
        textOf(
          [day],
          field.paragraphs.filter((paragraph) => dayOf(paragraph) === day),
          headings,
        ),
      );
    }),
  ];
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
  const days = strips.flatMap((strip) =>
    strip.days.map((day, index) => ({ day, mark: day.mark, stated: statedMonth(fields, strip, index) })),
  );
  // A few rows that each spell out their date are a list, whose dates may be deadlines.
  const spelledOut = days.filter(({ mark }) => mark.month).length > 0.7 * days.length;
  if (
    days.length === 0 ||
    (spelledOut &&
      days.length < 12 &&
      !(fields.turned && strips[0]?.column === 0) &&
      !fields.all.some(({ row, text }) => !fields.turned && row < (strips[0]?.firstRow ?? 0) && BY_GRADE.test(text)))
  )
    return null;
  const datesOf = (run: typeof days, written: WrittenDay[], context: DateContext): Map<DayRow, Days> =>
    new Map(
      run.flatMap(({ day }, index) => {
        const date = written[index] && dateOf(written[index], context);
        return date
          ? [
              [
                day,
                { ...daysFrom(date, day.mark), ...(day.vouched && day.mark.bare && { weekdayMismatch: false }) },
              ] as const,
            ]
          : [];
      }),
    );

  // A year on one sheet: the days down the side, and a month over each column.
  const [strip] = strips;
  const monthOver = (column: number): number | null =>
    headingsOver(fields, column, strip?.firstRow ?? 0)
      .map(({ text }) => monthOfCell(text))
      .findLast(Boolean) ?? (column > 0 && fields.at(0, column)?.text === '' ? monthOver(column - 1) : null);
  const months = [...new Set(strip?.columns.map(monthOver))].filter((month) => month !== null);
  if (strip && strips.length === 1 && months.length > 1) {
    const context = spanning(months.length, notice);
    const bare = days.map(({ day, mark }) => ({
      day: Object.assign(day, { mark: { day: mark.day, bare: true, rest: null } }),
      mark,
      stated: null,
    }));
    return months.flatMap((month) =>
      textsOf(
        fields,
        strip,
        datesOf(
          bare,
          bare.map(({ mark }) => ({ month, day: mark.day })),
          context,
        ),
        strip.columns.filter((column) => monthOver(column) === month),
      ),
    );
  }

  const context = spanning(new Set(days.flatMap(({ stated }) => stated ?? [])).size, notice);
  const stated =
    days[0]?.stated ??
    (caption.periodStart?.day === days[0]?.mark.day ? caption.periodStart?.month : null) ??
    caption.month;
  const start = days[0]?.stated ?? startingMonth(stated, (month) => withMonths(days, month), context);
  const dated = datesOf(days, withMonths(days, start), context);
  return strips.flatMap((each) => textsOf(fields, each, dated, each.columns));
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
