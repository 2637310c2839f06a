import { findAudience } from '../language/audience';
import { labelOf } from '../language/fields';
import { dayMarkOf, weekdayOfCell } from './day-marks';
import { type DayRow, mendedRun } from './day-run';
import { type Field, type Fields, headingsOver } from './fields';

export interface DayColumn {
  column: number;
  firstRow: number;
  days: DayRow[];
}

/** Whether a day has a cell of its own, or may share it with its entry (12(水) 遠足). */
export type DayCells = 'own' | 'shared';

const DAY_HEADING = /^(?:月 ?[/・]? ?)?(?:日|日付|日にち|期日|実施日|ひ|ひにち|date|day)(?: ?[(/・]? ?曜日?\)?)?$/i;
/** Numbers under these are no days, though 回 beside weekdays is a misread 日. */
const OTHER_HEADING = /^(?:No\.?|№|番号?|数|数量|[校時]時?限?|時間|回|月|学年|週|組)$/i;

export const isWeekdayColumn = (fields: Fields, column: number): boolean => {
  const texts = fields.all.filter((field) => field.column === column && field.columnSpan === 1 && field.text !== '');
  const named = texts.filter(({ text }) => text.split(' ').every((word) => weekdayOfCell(word) !== null));
  return named.length >= Math.max(2, 0.5 * texts.length);
};

function daysIn(field: Field, fields: Fields, weekdays: boolean): DayRow[] {
  const marks = field.paragraphs.map(dayMarkOf);
  const several =
    marks.filter(Boolean).length > 1 && !fields.turned && !/[~〜]/.test(field.text.replace(/\S[~〜]\S/g, ''));
  const names = weekdays ? (fields.at(field.row, field.column + 1)?.text.split(' ') ?? []) : [];
  const days: DayRow[] = [];
  field.paragraphs.forEach((paragraph, index) => {
    const [mark, last] = [marks[index], days.at(-1)];
    const named = weekdayOfCell(paragraph.text.normalize('NFKC'));
    if (mark && (several || !last)) {
      const weekday = mark.weekday ?? weekdayOfCell(names[days.length]);
      const notes = mark.rest ? [mark.rest] : [];
      days.push({
        field,
        mark: { ...mark, ...(weekday !== null && { weekday }) },
        line: several ? paragraph : null,
        notes,
        vouched: false,
      });
    } else if (last && named !== null) last.mark.weekday = named;
    else if (last && mark) last.mark.until = mark;
    else last?.notes.push(paragraph);
  });
  return days;
}

function dayColumnAt(fields: Fields, column: number, hasMonth: boolean, dayCells: DayCells): DayColumn | null {
  const cells = fields.all.filter(
    (field) =>
      field.column === column &&
      field.columnSpan <= Math.max(2, fields.columns / 4) &&
      field.columnSpan < fields.columns,
  );
  const weekdays = isWeekdayColumn(fields, column + 1);
  const read = cells.flatMap((field) => daysIn(field, fields, weekdays));
  const [first] = read;
  if (!first || read.length < (weekdays ? 2 : 3)) return null;
  const filled = cells.filter(({ text, row }) => text !== '' && row >= first.field.row);
  const mostlyNumbers = read.filter(({ mark }) => !mark.rest).length >= 0.5 * read.length;
  if (new Set(read.map(({ field }) => field)).size < 0.6 * filled.length || (!mostlyNumbers && dayCells === 'own'))
    return null;

  const heading = headingsOver(fields, column, first.field.row).at(-1)?.text ?? '';
  const areMonths = read.every(({ mark }) => mark.weekday === 1 && mark.day <= 12);
  const areDeadlines = labelOf(heading)?.field === 'deadline' && column > 0;
  // Days under 1年 and 2年 say when each grade has what the row names.
  if (
    areMonths ||
    (OTHER_HEADING.test(heading) && !read.some(({ mark }) => mark.month) && !(heading === '回' && weekdays)) ||
    areDeadlines ||
    findAudience(heading)
  )
    return null;
  const rising = read.filter(({ mark }, index) => mark.day > (read[index - 1]?.mark.day ?? 0) || mark.month).length;
  const dated = read.filter(({ mark }) => !mark.bare || mark.weekday !== undefined).length >= 0.4 * read.length;
  const wholeMonth = hasMonth && mostlyNumbers && read.length >= 12 && read.some(({ mark }) => mark.day >= 15);
  if (rising < 0.55 * read.length || !(dated || DAY_HEADING.test(heading) || wholeMonth)) return null;

  const body = cells.filter(
    ({ text, row }) => row >= first.field.row || (row > 0 && !DAY_HEADING.test(text)) || text === '',
  );
  const days = mendedRun(body, read, ({ row, text }) =>
    weekdayOfCell(weekdays ? fields.at(row, column + 1)?.text : /\(.\)/.exec(text)?.[0]),
  );
  return { column, firstRow: days[0]?.field.row ?? first.field.row, days };
}

/** The columns that hold the days. Half-months that stand side by side have one each. */
export function dayColumnsOf(fields: Fields, hasMonth: boolean, dayCells: DayCells): DayColumn[] {
  const found: DayColumn[] = [];
  for (let column = 0; column < fields.columns; column++) {
    const days = dayColumnAt(fields, column, hasMonth, dayCells);
    const last = found.at(-1);
    // A column of months (4, 5, 6) looks like one of days until the real one follows it.
    if (days && last?.column === column - 1 && last.days.every(({ mark }) => mark.bare && mark.day <= 12)) found.pop();
    if (days) found.push(days);
  }
  return found;
}
