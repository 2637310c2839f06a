import { findAudience } from '../../../language/audience';
import type { Field } from '../../../language/fields';
import { join, NO_SPAN, type Span } from '../../span';
import type { LineLabel } from '../lines';
import { type Content, usualContent } from './content';
import { filled, type Grid, holding, labelsAmong, type Slot, turned } from './grid';

/** What a column is for, by its heading and by what its cells hold. */
export interface Column {
  heading: Span;
  label: LineLabel | null;
  content: Content;
}

/** A cell in its column. */
export interface Value extends Slot {
  column: Column;
  /** The grades or classes that head the columns which it covers. */
  whom: string;
}

/** A table with a record in each row. */
export interface Records {
  columns: Column[];
  rows: Value[][];
}

const FIGURES: Content[] = ['day', 'hour', 'sum'];
/** 提出先, 申込方法: these name no paper. */
const WHERE_AND_HOW = /(?:提出|申込|支払|納入)先$|方法$/;

const LESSONS = /^(?:学習|学習内容|単元名?|教科|範囲|曲目)$/;
/** コンクール名, 検査項目; never a person's name. */
const NAMES = /(?<![氏者童児徒師員])名$|項目$/;

export const unworded = (field: Field): LineLabel => ({ field, span: NO_SPAN, qualifier: NO_SPAN });

/** A row of headings is made of labels, or has words where the rows below have days, hours, sums or ticks. */
export function headsRows(top: Slot[], body: Grid): boolean {
  if (body.length === 0 || holding(top, ...FIGURES, 'sentence').some(({ asLabel }) => !asLabel)) return false;
  const differs = turned(body).some((slots, at) => {
    const usual = usualContent(slots.map(({ content }) => content));
    return filled(slots).length > 0 && top[at]?.content !== 'mark' && [...FIGURES, 'mark'].includes(usual);
  });
  const headsThings =
    holding(top, 'things').length === 0 &&
    turned(body).some((slots) => slots.length > 1 && holding(slots, 'things').length === slots.length);
  const labels = labelsAmong(top);
  const isSpread = filled(top).length > 1 || top[0]?.span.text === '';
  return (
    labels >= Math.min(2, top.length) ||
    (isSpread && (differs || (headsThings && !top[0]?.asLabel && !holding(top, 'event', 'paper').length))) ||
    (labels === 1 && !top[0]?.asLabel)
  );
}

function columnOf(headings: Slot[], slots: Slot[]): Column {
  const content = usualContent(slots.map((slot) => slot.content));
  const label = headings.findLast(({ asLabel }) => asLabel)?.asLabel ?? null;
  const column = { heading: join(headings.map(({ span }) => span)), label, content };
  if (column.heading.text === '月') return { ...column, content: 'month' };
  if (!label && LESSONS.test(column.heading.text)) return { ...column, content: 'lesson' };
  if (!label) return NAMES.test(column.heading.text) ? { ...column, label: unworded('name') } : column;

  // 申込 over days gives deadlines, and 日程 over events their names.
  if (content === 'day' && label.field === 'handIn') return { ...column, label: { ...label, field: 'deadline' } };
  if (WHERE_AND_HOW.test(label.span.text)) return { ...column, label: { ...label, field: 'remark' } };
  if (content === 'event' && ['when', 'audience'].includes(label.field))
    return { ...column, label: { ...label, field: 'name' } };
  return column;
}

/** The days just before a column headed 変更後 are the old ones, whatever their own heading. */
function withFormerDays(columns: Column[]): Column[] {
  return columns.map((column, at) =>
    column.content === 'day' && /変更後|延期後|訂正後|新しい|^正$/.test(columns[at + 1]?.heading.text ?? '')
      ? { ...column, label: unworded('formerly') }
      : column,
  );
}

/** Rows of headings come first: one, or two where a heading of the first spans several of the second. */
export function recordsOf(grid: Grid, isHeaded: boolean): Records {
  const [top = [], second = []] = grid;
  const isSplit = new Set(top).size < new Set(second).size && top.some((slot, at) => slot === second[at]);
  const depth = isHeaded ? (isSplit && headsRows(second, grid.slice(2)) ? 2 : 1) : 0;
  const columns = withFormerDays(
    turned(grid).map((slots) => columnOf(filled(slots.slice(0, depth)), slots.slice(depth))),
  );
  const gradesOver = (row: Slot[], slot: Slot): string =>
    columns
      .flatMap(({ heading }, at) => (row[at] === slot && findAudience(heading.text) ? heading.text : []))
      .join(' ');
  const rows = grid.slice(depth).map((row) =>
    filled(row).map((slot) => ({
      ...slot,
      column: columns[row.indexOf(slot)] as Column,
      whom: gradesOver(row, slot),
    })),
  );
  return { columns, rows };
}
