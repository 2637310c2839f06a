import { bottomOf, boxAround, boxBetween, overlapX, rightOf, runsOf } from './geometry';
import type { GridCell } from './grid';
import type { Atom } from './gutters';
import { stacksOf } from './lines';
import { BULLET, DATE_IN_SENTENCE, DATE_LED, plain } from './marks';

/** In ems. */
const COLUMN_GAP = 0.5;
const WIDEST_ROW_GAP = 4;

/** 行事, 1年, 4月, 10/6(月). */
const HEADING = /^(?:[^\d。:]{1,12}|[\d・~〜]+年生?|\d{1,2}月|\d歳児?|[A-Z][a-z]+ \d|(?:\d+[月/])?\d+日? ?\(.\))$/;
const DAY = /^\d{1,2}日?(?: ?\(?[月火水木金土日]\)?)?$/;

const textOf = (atom: Atom | undefined): string => plain(atom?.piece?.text ?? '');
const isBulleted = (atom: Atom | undefined): boolean => BULLET.test(atom?.piece?.text ?? '');
const isDayLed = (band: Atom[] = []): boolean => DAY.test(textOf(band[0]));

const isDate = (atom: Atom | undefined): boolean => DATE_LED.test(textOf(atom)) && !DATE_IN_SENTENCE.test(textOf(atom));
const isDayRow = (band: Atom[]): boolean => isDayLed(band) && /^[月火水木金土日]$/.test(textOf(band[1]));

/** The bands, from the first on, that keep to common columns, and those columns. */
function alignedRun(bands: Atom[][], em: number): { body: Atom[][]; stacks: Atom[][] } {
  let stacks = stacksOf(bands[0] ?? [], COLUMN_GAP * em);
  let count = 1;
  for (; count < bands.length; count++) {
    const [band = [], above = []] = [bands[count], bands[count - 1]];
    if (band.some((atom) => !atom.piece) || (band.length === 1 && isBulleted(band[0]))) break;
    if (boxAround(band).y - bottomOf(boxAround(above)) > WIDEST_ROW_GAP * em) break;
    const parts = [...stacks, ...band.map((atom) => [atom])].map((stack) => ({ box: boxAround(stack), stack }));
    const merged = stacksOf(parts, COLUMN_GAP * em).map((group) => group.flatMap(({ stack }) => stack));
    // A long entry may reach under a centred heading. A line that joins the first two columns is no row.
    const keepsFirst = stacks[1]?.every((atom) => !merged[0]?.includes(atom));
    if (!keepsFirst || merged.length < stacks.length - (band.length > 1 ? 2 : 0)) break;
    const leads = band.some((atom) => merged[0]?.includes(atom));
    if (!leads && count > 2 && merged.length > stacks.length) break;
    stacks = merged;
  }
  return { body: bands.slice(0, count), stacks };
}

/**
 * The table without rules that starts at the first of these bands, if one does. Rows of two fields, and rows that
 * neither a heading names nor a date leads, read better as lines.
 */
export function alignedTable(bands: Atom[][], em: number): { cells: GridCell[]; bandCount: number } | null {
  const [top = []] = bands;
  const headed = top.length >= 2 && top.every((atom) => HEADING.test(textOf(atom)) && !isBulleted(atom));
  if (!headed && !(top.length >= 3 && isDate(top[0])) && !(isDayLed(top) && bands.slice(0, 3).some(isDayRow)))
    return null;
  const { body, stacks } = alignedRun(bands, em);
  const rowsWith = (fields: number, test = (_: Atom[]): boolean => true): number =>
    body.filter((band) => band.length >= fields && test(band)).length;
  const holdsDate = (band: Atom[]): boolean => band.some(isDate);
  const named =
    headed &&
    stacks.length >= 3 &&
    top.length >= stacks.length - 1 &&
    (rowsWith(3, holdsDate) >= 2 || (top.length >= 3 && rowsWith(2, holdsDate) >= 3));
  const isSquare = headed && top.length >= 3 && stacks.length >= 3 && rowsWith(3) >= 3;
  // A list with two entries on each line is no table.
  const isRecord = ([first, ...others]: Atom[]): boolean =>
    isDate(first) && !others.some((atom) => /\d日?\(.\)(?!まで)/.test(textOf(atom)));
  const dated = rowsWith(3, isRecord) >= Math.max(3, 0.7 * body.length);
  const underDates = top.length >= 3 && top.every(isDate) && body[1]?.length === top.length && !holdsDate(body[1]);
  if (!named && !isSquare && !dated && !underDates && body.filter(isDayRow).length < 5) return null;

  const columns = stacks.map((atoms) => ({ atoms: new Set(atoms), box: boxAround(atoms) }));
  const cells = rowsFrom(body, boxAround(stacks[0] ?? []), em).flatMap((atoms, row) => {
    const line = boxAround(atoms);
    return columns.map((strip, column) => ({
      row,
      column,
      rowSpan: 1,
      columnSpan: 1,
      box: boxBetween(strip.box.x, line.y, rightOf(strip.box), bottomOf(line)),
      pieces: atoms.flatMap((atom) => (atom.piece && strip.atoms.has(atom) ? [atom.piece] : [])),
    }));
  });
  return { cells, bandCount: body.length };
}

/** Each entry of the first column, and each date, makes a row. A further line goes with the row above, unless it is nearer the next. */
function rowsFrom(bands: Atom[][], firstColumn: Atom['box'], em: number): Atom[][] {
  const lines = bands.map((atoms, index) => ({
    atoms,
    leads: atoms.some(({ box }) => overlapX(box, firstColumn) > 0) || (atoms.length > 1 && isDate(atoms[0])),
    gap: boxAround(atoms).y - bottomOf(boxAround(bands[index - 1] ?? atoms)),
  }));
  const early = new Set(
    lines.filter(
      ({ leads, gap }, index) => !leads && lines[index + 1]?.leads && (lines[index + 1]?.gap ?? 0) < gap - 0.3 * em,
    ),
  );
  return runsOf(lines, (last, next) => early.has(last) || !(next.leads || early.has(next))).map((run) =>
    run.flatMap(({ atoms }) => atoms),
  );
}
