import type { Paragraph } from '../layout/blocks';
import { centreY } from '../layout/geometry';
import { type DayColumn, isWeekdayColumn } from './day-columns';
import { monthOfCell } from './day-marks';
import type { DayRow } from './day-run';
import type { DatedText, Days } from './entry';
import { type Field, type Fields, headingsOver } from './fields';

/** A day column with the columns that it dates. */
export interface Strip extends DayColumn {
  columns: number[];
  /** Whether the column before it gives each row's month. */
  monthsBefore: boolean;
}

const monthNumberIn = (text = ''): number | null =>
  /^(?:[1-9]|1[0-2])$/.test(text) ? Number(text) : monthOfCell(text);
export const BY_GRADE = /^(?:[1-6] ?年生?|年[少中長]|[低中高]学年|下校(?:時[刻間])?)$/;
const TERM = /^(?:第?[\d一二三]+(?:学期|週)|[前後]期)$/;
/** A cell this long that spans many days is an article beside the calendar. */
const LONGEST_ENTRY = 80;

export function stripsOf(fields: Fields, dayColumns: DayColumn[]): Strip[] {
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
  const namesTerms = (column: number): boolean =>
    fields.all.some((field) => field.column === column && TERM.test(field.text.replaceAll(' ', '')));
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
        !isWeekdayColumn(fields, column) &&
        !namesTerms(column),
    );
    return { ...dayColumn, columns, monthsBefore };
  });
}

/** The month that the table itself gives a day: in its cell, beside it, or in a heading since the day before. */
export function statedMonth(fields: Fields, strip: Strip, index: number): number | null {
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

export function textsOf(fields: Fields, strip: Strip, dated: Map<DayRow, Days>, columns: number[]): DatedText[] {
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
      // A cell that is merged across dishes is none of them, but one across grades is for them all.
      const spansFields =
        !fields.turned &&
        over.some((names) => names.at(-1) !== over[0]?.at(-1)) &&
        !over.every((names) => BY_GRADE.test(names.at(-1)?.text ?? ''));
      const names = [...new Set(spansFields ? [] : over.flat())].filter(
        ({ text, columnSpan }) => !monthOfCell(text) && (columnSpan < fields.columns || fields.columns === 1),
      );
      const headings = names.flatMap(({ paragraphs }) => paragraphs);
      const further =
        !fields.turned &&
        over.flat().length === 0 &&
        field.column !== columns[0] &&
        fields.at(field.row, columns[0] ?? 0)?.text !== '';
      if (!days.some(({ line }) => line))
        return textOf(days, field.paragraphs, headings).map((text) => ({
          ...text,
          further,
          column: field.column - strip.column,
        }));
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
