import { addDays, weekdayOf } from '@otayori/core/dates';
import type { DateContext } from '../language/years';
import type { Paragraph } from '../layout/blocks';
import { runsOf } from '../layout/geometry';
import { type DayMark, dayMarkOf, monthOfCell, weekdayOfCell } from './day-marks';
import type { DatedText } from './entry';
import { commonest, type Field, type Fields } from './fields';
import { type Caption, dateOf, startingMonth } from './months';

/** A day's square. `slot` counts days from the top left corner of the grid. */
interface Square {
  field: Field;
  slot: number;
  span: number;
  mark: DayMark | null;
  paragraphs: Paragraph[];
}

/** The columns of each day of the week, left to right, and the row under their names. */
interface Week {
  starts: number[];
  firstWeekday: number | null;
  firstRow: number;
}

function weekOf(fields: Fields): Week | null {
  for (let row = 0; row < Math.min(3, fields.rows); row++) {
    const names = fields.all.filter((field) => field.row === row);
    const first = commonest(
      names.flatMap(({ text }, index) => {
        const weekday = weekdayOfCell(text);
        return weekday === null ? [] : [(weekday - index + 14) % 7];
      }),
    );
    if (first && first.count >= 3 && names.length >= 5 && names.length <= 8) {
      return { starts: names.map(({ column }) => column), firstWeekday: first.value, firstRow: row + 1 };
    }
  }
  // White names on a dark band are often not read at all.
  return fields.columns === 7 ? { starts: [0, 1, 2, 3, 4, 5, 6], firstWeekday: null, firstRow: 0 } : null;
}

function squaresOf(fields: Fields, { starts, firstRow }: Week): Square[] {
  const indexOf = (column: number): number => starts.findLastIndex((start) => start <= column);
  const rows = runsOf(
    fields.all.filter(({ row }) => row >= firstRow),
    (last, next) => last.row === next.row,
  ).map((row) =>
    row.map((field) => {
      const position = field.paragraphs.slice(0, 2).findIndex((paragraph) => dayMarkOf(paragraph));
      const marked = field.paragraphs[position];
      const mark = marked ? dayMarkOf(marked) : null;
      const slot = indexOf(field.column);
      return { field, slot, span: indexOf(field.column + field.columnSpan - 1) - slot + 1, mark, marked };
    }),
  );
  // The numbers may have a row of their own above each week's entries.
  const numbered = (row: (typeof rows)[number]): boolean =>
    row.some(({ mark }) => mark && (!mark.rest || row.filter((other) => other.mark).length >= 3));
  const weeks = runsOf(
    rows,
    (last, next) =>
      (next.length < starts.length / 2 && !next.some(({ mark }) => mark)) ||
      (!numbered(next) &&
        (rows.length > 7 ||
          last.every(({ field, mark }) => field.text === '' || (mark && !mark.rest && field.paragraphs.length === 1)))),
  );
  return weeks.flatMap((week, index) =>
    week.flatMap((row, line) =>
      row.map(({ field, slot, span, mark, marked }) => {
        const isDay = mark && line === 0;
        const paragraphs = field.paragraphs.flatMap((paragraph) =>
          isDay && paragraph === marked ? (mark.rest ?? []) : paragraph,
        );
        return { field, slot: slot + 7 * index, span, mark: isDay ? mark : null, paragraphs };
      }),
    ),
  );
}

/** A wall calendar. Each square is dated by its place, so a number that was misread or missed does no harm. */
export function readMonthGrid(fields: Fields, caption: Caption, context: DateContext): DatedText[] | null {
  const week = weekOf(fields);
  if (!week) return null;
  const squares = squaresOf(fields, week);
  const numbered = squares.flatMap(({ slot, mark }) => (mark ? [{ slot, mark, first: slot - mark.day + 1 }] : []));
  const main = commonest(numbered.map(({ first }) => first));
  const agreeing = numbered.filter(({ first }) => first === main?.value);
  if (
    !main ||
    main.count < Math.max(5, 0.35 * numbered.length) ||
    new Set(agreeing.map(({ slot }) => Math.floor(slot / 7))).size < 2
  )
    return null;

  const titled = fields.all
    .filter(({ row }) => row < week.firstRow)
    .map(({ text }) => monthOfCell(text))
    .find(Boolean);
  const stated = agreeing.find(({ mark }) => mark.month)?.mark.month ?? titled ?? caption.month;
  const weekdayAt = (slot: number): { weekday?: number } =>
    week.firstWeekday === null ? {} : { weekday: (week.firstWeekday + slot) % 7 };
  const month = startingMonth(
    stated,
    (each) => agreeing.map(({ slot, mark }) => ({ month: each, day: mark.day, ...weekdayAt(slot) })),
    context,
  );
  const anchor = agreeing.at(-1);
  const anchorDate = anchor && dateOf({ month, day: anchor.mark.day }, context);
  if (!anchor || !anchorDate) return null;

  const lastSlot = Math.max(
    main.value + 30,
    ...numbered.filter(({ first }) => first > main.value + 26).map(({ slot }) => slot),
  );
  return squares.flatMap(({ slot, span, mark, paragraphs }) => {
    const date = addDays(anchorDate, slot - anchor.slot);
    const inMonth = date.slice(0, 7) === anchorDate.slice(0, 7);
    // The squares before the 1st and after the last day hold notes, unless they are numbered too.
    const isDay = mark
      ? inMonth || mark.day === Number(date.slice(8))
      : inMonth || (slot > main.value && slot < lastSlot && lastSlot > main.value + 30);
    if (!isDay || paragraphs.length === 0 || span >= 7) return [];
    const { weekday = weekdayOf(date) } = weekdayAt(slot);
    const endDate = span > 1 ? addDays(date, span - 1) : null;
    return [{ date, endDate, weekdayMismatch: weekday !== weekdayOf(date), paragraphs, headings: [] }];
  });
}
