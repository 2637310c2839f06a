import type { Table } from '../../../layout/blocks';
import { runsOf } from '../../../layout/geometry';
import { join } from '../../span';
import { isSentence, type Line } from '../lines';
import { headsRows, type Records, recordsOf, unworded, type Value } from './columns';
import { cellLines, datedRecord, lineAt } from './dated-record';
import { filled, type Grid, gridOf, holding, labelsAmong, type Slot, turned } from './grid';
import { packingLines } from './packing-list';

/** The days in a treasurer's report have no year, and lie in the past. */
const ACCOUNTS = /^(?:支出|収入|決算)/;

/** A step of a programme is one line: 学級懇談会 2時40分~. Other cells are lines of their own. */
function undatedRecord(values: Value[]): Line[] {
  const worded = values.filter(({ content }) => content !== 'mark');
  const [hour] = worded.filter(({ content }) => content === 'hour');
  const name = worded.find(
    ({ column, content }) => column.label?.field === 'name' || (!column.label && content === 'event'),
  );
  if (hour && name)
    return lineAt(name, join(worded.filter((value) => value === hour || value === name).map(({ span }) => span)), {});
  return worded.flatMap((value) => cellLines(value, value.column.label, false));
}

/** Where the headings come round again (日 行事 日 行事), a row holds several records. */
function sideBySide(values: Value[], { columns }: Records): Value[][] {
  const [first] = columns;
  const isAlike = (heading: string, content: string): boolean =>
    first?.heading.text === heading && first.content === content;
  const starts = columns.filter(({ heading, content }) => isAlike(heading.text, content));
  const width = columns.length / starts.length;
  const isPeriodic = width >= 2 && starts.every((column, at) => columns[at * width] === column);
  const partOf = ({ column }: Value): number => (isPeriodic ? Math.floor(columns.indexOf(column) / width) : 0);
  return runsOf(values, (last, next) => partOf(last) === partOf(next));
}

function recordLines(records: Records, lead: string): Line[] {
  if (records.columns.some(({ heading }) => ACCOUNTS.test(heading.text))) return [];
  const isDay = ({ content }: Value): boolean => content === 'day';
  const isPaper = ({ content, column }: Value): boolean => content === 'paper' && column.label?.field !== 'remark';
  const packing = records.columns.some(({ content }) => content === 'day') ? null : packingLines(records, lead);
  const listsPapers = records.rows.filter((values) => values.some(isPaper)).length > 0.6 * records.rows.length;
  return (
    packing ??
    records.rows
      .flatMap((values) => sideBySide(values, records))
      .flatMap((values) =>
        values.some(isDay) && (values.length > 1 || values[0]?.column.content === 'day')
          ? datedRecord(values, listsPapers)
          : undatedRecord(values),
      )
  );
}

/** A value under words that no list of labels knows: they name its day, or else it is a list of things or a remark. */
function unknownField(words: Slot, value: Slot): Line[] {
  if (value.content === 'day' && !isSentence(value.span.text))
    return lineAt(value, join([words.span, value.span]), { hanging: false });
  if (value.content === 'things') return cellLines(value, { ...unworded('bring'), qualifier: words.span }, false);
  return [...cellLines(words, null, false), ...cellLines(value, null, false)];
}

/** Rows of "label | value", perhaps two pairs side by side. */
function fieldLines(grid: Grid): Line[] {
  return grid.map(filled).flatMap((slots) => {
    const [words, value, third] = slots;
    if (
      words &&
      value &&
      !third &&
      !words.asLabel &&
      !value.asLabel &&
      words.span.text.length <= 12 &&
      !/ない|不要|禁止|品物|景品/.test(words.span.text)
    )
      return unknownField(words, value);
    return slots.flatMap((slot, at) => (slot.asLabel ? [] : cellLines(slot, slots[at - 1]?.asLabel ?? null, false)));
  });
}

/** Whether the days stand along rows and not down a column, so that each column is a record. */
function runsAcross(grid: Grid): boolean {
  const most = (lines: Grid): number => Math.max(...lines.map((slots) => holding(slots, 'day').length));
  const isFieldRow = (row: Slot[]): boolean => row[0]?.asLabel?.field === 'when' && holding(row, 'day').length > 1;
  const hasInnerLabels = turned(grid)
    .slice(1)
    .some((slots) => labelsAmong(slots.slice(1)) > 0);
  const isOneRow = grid.filter((row) => holding(row, 'day').length > 1).length === 1 && most(turned(grid)) === 1;
  return !hasInnerLabels && (grid.some(isFieldRow) || (isOneRow && labelsAmong(grid[0] ?? []) < 2 && grid.length > 1));
}

function partLines(grid: Grid, lead: string): Line[] {
  const [top = [], ...body] = grid;
  const [side = []] = turned(grid);
  if (runsAcross(grid)) return recordLines(recordsOf(turned(grid), holding(side, 'day').length === 0), lead);
  const isHeaded = headsRows(top, body);
  const labelsDown = labelsAmong(side.slice(isHeaded ? 1 : 0));
  const areFields = isHeaded ? 2 * labelsDown > body.length : labelsDown >= Math.min(2, grid.length);
  return areFields ? fieldLines(grid) : recordLines(recordsOf(grid, isHeaded), lead);
}

/** One text across the whole table, or alone over a row of headings. */
function isCaption(row: Slot[], next: Slot[] = []): boolean {
  const [only, second] = filled(row);
  return (
    row.length > 1 &&
    !second &&
    only === row[0] &&
    (only === row.at(-1) || (labelsAmong(next) >= 2 && !holding(next, 'day').length))
  );
}

/** A table that is no calendar, as the lines that a letter would have used. `lead` is the text just above it. */
export function tableLines(table: Table, lead: string): Line[] {
  const grid = gridOf(table);
  const captions = new Set(grid.filter((row, at) => isCaption(row, grid[at + 1])));
  let headings: Grid = [];
  return runsOf(grid, (last, next) => !captions.has(last) && !captions.has(next)).flatMap((part) => {
    const [top = [], ...body] = part;
    if (captions.has(top)) return cellLines(top[0] as Slot, null, false);
    // The rows after a caption keep the headings of those before it.
    const isHeaded = headsRows(top, body);
    const lines = partLines(isHeaded ? part : [...headings, ...part], lead);
    if (isHeaded) headings = [top];
    return lines;
  });
}
