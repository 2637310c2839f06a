import { findAudience } from '../../language/audience';
import { findDates } from '../../language/dates';
import { isEventName } from '../../language/events';
import { DEADLINE_WORD, FORM } from '../../language/paperwork';
import { isThing } from '../../language/things';
import { findTimes } from '../../language/times';
import { weekdayIn } from '../../language/weekdays';
import type { Cell, Table } from '../../layout/blocks';
import { runsOf } from '../../layout/geometry';
import { DITTO } from '../../layout/marks';
import { join, NO_SPAN, type Span, spanOf } from '../span';
import { listsThings } from './calendar-cells';
import { isSentence, type Line, type LineLabel, labelIn, linesOf } from './lines';

/** One cell of a record, with what its column is headed. */
interface Value {
  cell: Cell;
  span: Span;
  label: LineLabel | null;
  /** The grades or classes that head its columns. */
  whom?: string;
}

type Grid = (Cell | undefined)[][];

const textOf = (cell?: Cell): Span => join((cell?.paragraphs ?? []).map(spanOf));
const isDated = ({ span }: Value): boolean => findDates(span.text).length > 0;
const labelsOf = (cells: (Cell | undefined)[]): (LineLabel | null)[] => cells.map((cell) => labelIn(textOf(cell)));
const count = (list: unknown[]): number => list.filter(Boolean).length;
/** A tick box, a row's number, a dash or a quantity. */
const SAYS_NOTHING = /^[^\p{L}]{0,3}$|^\d{1,2}[組式枚本個足着冊]$|^[ロ口レ]$/u;

/** 提出先, 申込方法: these name no paper. */
const WHERE_AND_HOW = /(?:提出|申込|支払|納入)先$|方法$/;
const TICK_BOX = /^[□☐ロ口✓]$/;
const BRING: LineLabel = { field: 'bring', span: NO_SPAN, qualifier: NO_SPAN };

/** A merged cell stands in every place that it covers, and 〃 stands for the cell above. */
function gridOf(table: Table): Grid {
  const grid: Grid = Array.from({ length: table.rows }, () => Array.from({ length: table.columns }));
  for (const cell of table.cells) {
    const meant = DITTO.test(textOf(cell).text) ? grid[cell.row - 1]?.[cell.column] : cell;
    for (const row of grid.slice(cell.row, cell.row + cell.rowSpan))
      row.fill(meant, cell.column, cell.column + cell.columnSpan);
  }
  return grid;
}

function cellLines({ cell, label }: Value, hanging: boolean): Line[] {
  return cell.paragraphs.flatMap((paragraph, at) =>
    linesOf(paragraph, undefined, { label: at ? null : label, hanging: hanging || at > 0 }),
  );
}

function joined(values: Value[], given: Partial<Line>, separator = ' '): Line[] {
  const paragraph = values[0]?.cell.paragraphs[0];
  return paragraph
    ? linesOf(
        paragraph,
        join(
          values.map(({ span }) => span),
          separator,
        ),
        given,
      )
    : [];
}

/** In a table without headings, a later cell may be the entry's real name, its hour or whom it is for. */
const addsToName = (text: string): boolean =>
  !isSentence(text) &&
  (isEventName(text) ||
    findTimes(text).length > 0 ||
    findAudience(text) !== null ||
    DEADLINE_WORD.test(text) ||
    FORM.test(text));

/** A record reads as a dated line for each of its days, with the other cells hanging under it. */
function datedRecord(values: Value[]): Line[] {
  const former = values.find(({ label }) => label?.field === 'formerly');
  const dated = values.filter((value) => isDated(value) && value !== former && value.label?.field !== 'remark');
  const undated = values.filter(
    (value) => value !== former && !dated.includes(value) && weekdayIn(value.span.text) === null,
  );
  const naming = undated.filter(
    ({ label }) =>
      !label || (['name', 'handIn', 'audience'].includes(label.field) && !WHERE_AND_HOW.test(label.span.text)),
  );
  if (naming.length === 0 && undated[0] && undated[0] === values[0] && undated[0].label?.field === 'aside')
    naming.push(undated[0]);
  const headed = naming.filter(({ label }) => label && label.field !== 'audience');
  const name = headed.length > 0 ? headed : naming.filter(({ span }, at) => at === 0 || addsToName(span.text));
  const whom = naming.filter(({ label }) => label?.field === 'audience').map(({ span }) => span.text);
  const isDue = ({ label }: Value): boolean => label?.field === 'deadline' || label?.field === 'rainDate';
  const weekday = values.filter(({ span }) => weekdayIn(span.text) !== null).slice(0, 1);
  const others = undated
    .filter((value) => !name.includes(value) && value.label?.field !== 'audience')
    .map((value) => (value.label && WHERE_AND_HOW.test(value.label.span.text) ? { ...value, label: null } : value));
  const unexplained = others.filter(({ label }) => !label || label.field === 'remark' || label.field === 'place');
  const things = unexplained.filter(
    ({ label, span }) => label?.field !== 'place' && listsThings(span.text) && !dated.every(isDue),
  );
  const notes = unexplained.filter(
    (value) =>
      !things.includes(value) && !isSentence(value.span.text) && !/\d|持参|持って|忘れ|弁当/.test(value.span.text),
  );
  const details = others
    .filter((value) => !notes.includes(value))
    .flatMap((value) => cellLines(things.includes(value) ? { ...value, label: BRING } : value, true));
  const [main = dated[0]] = dated.filter((value) => !isDue(value));
  return dated.flatMap((value) => {
    const [oldDay] = findDates(former?.span.text ?? '');
    const old =
      former && oldDay
        ? { text: former.span.text.slice(0, oldDay.end), letters: former.span.letters.slice(0, oldDay.end) }
        : NO_SPAN;
    const day = { ...value, span: join([old, value.span], '→') };
    const label = isDue(value) ? value.label : null;
    const leadsWithDay = findDates(value.span.text)[0]?.start === 0 && !/まで|に/.test(value.span.text);
    const audience = [...whom, value.whom].join(' ');
    const lines = joined(leadsWithDay ? [day, ...weekday, ...name] : [...name, day], {
      label,
      hanging: false,
      audience,
      remark: value === main ? join(notes.map(({ span }) => span)) : undefined,
    });
    return [...lines, ...details.filter((line) => value === main || (!isDue(value) && line.label?.field === 'hour'))];
  });
}

/** A row of a packing list: its thing with the remarks as an aside, or two such side by side. */
function thingRecord(values: Value[], label: LineLabel): Line[] {
  const namesThing = (value: Value): boolean => value.label?.field === 'name' || value.label?.field === 'bring';
  const audience = values.find((value) => value.label?.field === 'audience')?.span.text;
  return runsOf(values, (_, next) => !namesThing(next)).flatMap(([thing, ...after]) => {
    const remark = after.find((value) => value.label?.field === 'remark')?.span;
    return thing && namesThing(thing) ? joined([thing], { label: { ...label, field: 'bring' }, remark, audience }) : [];
  });
}

function recordLines(records: Grid, labels: (LineLabel | null)[], grades: string[] = []): Line[] {
  const rows = records.map((cells) =>
    cells
      .flatMap((cell, at) =>
        cell && cell !== cells[at - 1]
          ? [
              {
                cell,
                span: textOf(cell),
                label: labels[at] ?? null,
                whom: grades.filter((_, column) => cells[column] === cell).join(' '),
              },
            ]
          : [],
      )
      .filter(({ span }) => !SAYS_NOTHING.test(span.text) || findDates(span.text).length),
  );
  const names = rows.flat().filter(({ label }) => label && ['name', 'bring'].includes(label.field));
  const isPackingList =
    !rows.flat().some(isDated) &&
    count(names.map(({ span }) => isThing(span.text) && !isEventName(span.text))) * 2 > names.length;
  return rows.flatMap((values) => {
    if (isPackingList) return thingRecord(values, names[0]?.label as LineLabel);
    if (
      values.some(isDated) &&
      (count(values.map(isDated)) <= 3 || grades.length > 0) &&
      !values.some(({ span }) => isDated({ span } as Value) && isSentence(span.text) && values.length === 1)
    )
      return datedRecord(values);
    // A step of a programme is one line: 学級懇談会 2時40分~
    const step = values.filter(({ label }) => label?.field === 'name' || label?.field === 'hour');
    if (step.length === 2 && step.some(({ span }) => findTimes(span.text).length)) return joined(step, {});
    return values.flatMap((value) => cellLines(value, false));
  });
}

/** Rows of "label | value", perhaps two pairs side by side. */
function fieldLines(grid: Grid): Line[] {
  return grid.flatMap((cells) => {
    let label: LineLabel | null = null;
    return [...new Set(cells)].flatMap((cell) => {
      const span = textOf(cell);
      const own = labelIn(span);
      if (!cell || !span.text) return [];
      const lines = own ? [] : cellLines({ cell, span, label }, false);
      label = own;
      return lines;
    });
  });
}

/** A table that is no calendar, as the lines that a letter would have used. */
export function tableLines(table: Table): Line[] {
  const grid = gridOf(table);
  const [caption, ...others] = new Set(grid[0]?.filter((cell) => textOf(cell).text));
  // A first row with one text, over the row of headings, is the table's own heading.
  if (
    caption &&
    !others.length &&
    caption.column === 0 &&
    table.columns > 1 &&
    count(labelsOf(grid[1] ?? [])) >= 2 &&
    !labelIn(textOf(grid[2]?.[0]))
  ) {
    const body = table.cells.flatMap((cell) => (cell.row > 0 ? [{ ...cell, row: cell.row - 1 }] : []));
    return [
      ...caption.paragraphs.flatMap((paragraph) => linesOf(paragraph)),
      ...tableLines({ ...table, rows: table.rows - 1, cells: body }),
    ];
  }
  const [top = []] = grid;
  const startsWithRecord = top.some((cell) => findDates(textOf(cell).text).length) && labelIn(textOf(top[0])) === null;
  const [across, down] = [startsWithRecord ? [] : labelsOf(top), labelsOf(grid.map(([first]) => first))];
  const grades = (grid[0] ?? []).map((cell) =>
    findAudience(textOf(cell).text) && textOf(cell).text.length < 12 ? textOf(cell).text : '',
  );
  if (
    count(grades) >= 2 &&
    grid.slice(1).some((row) => row.some((cell, at) => grades[at] && findDates(textOf(cell).text).length))
  ) {
    // A column for each grade, and rows that are either events or the fields of each grade's one event.
    const byGrade = grades.flatMap((grade, at) => (grade ? [grid.map((row) => row[at])] : []));
    const areFields = down.slice(1).some((label) => label?.field === 'when');
    return areFields ? recordLines(byGrade, [null, ...down.slice(1)]) : recordLines(grid.slice(1), across, grades);
  }
  // 身に着けるもの | □帽子 □手袋
  const lists = grid.flatMap(([, cell], row) =>
    cell && table.columns === 2
      ? [{ cell, span: textOf(cell), label: down[row]?.field === 'bring' ? down[row] : BRING }]
      : [],
  );
  const areThings = ({ span }: Value): boolean =>
    count(span.text.split(/[ 、・□]/).map(isThing)) >= 2 && !isSentence(span.text);
  if (lists.length > 0 && lists.every(areThings) && !down.some((label) => label?.field === 'leaveAtHome'))
    return lists.flatMap((value) => cellLines(value, false));
  // □ | 水筒 | お茶か水
  if (
    table.columns <= 4 &&
    count(grid.map(([first]) => TICK_BOX.test(textOf(first).text))) > table.rows / 2 &&
    count(across) < 2
  ) {
    const things = grid.filter((row) => isThing(textOf(row[1]).text));
    const remark: LineLabel = { ...BRING, field: 'remark' };
    if (things.length > table.rows / 3) return recordLines(grid, [null, BRING, remark, remark]);
  }
  const headedAcross =
    count(across) >= Math.min(2, table.columns) || (count(across) === 1 && count(down) <= 1 && !across[0]);
  if (headedAcross && count(down) * 2 <= table.rows + 1) return recordLines(grid.slice(1), across);
  if (count(down) < 2 && count(down) < table.rows) return recordLines(grid, []);
  const columns = Array.from({ length: table.columns - 1 }, (_, at) => grid.map((row) => row[at + 1]));
  const datedColumns = columns.filter((cells, at) =>
    cells.some((cell) => cell?.column === at + 1 && findDates(textOf(cell).text).length),
  );
  const isTransposed = datedColumns.length >= 2 && !labelsOf(columns.flat()).some(Boolean);
  return isTransposed ? recordLines(columns, down) : fieldLines(grid);
}
