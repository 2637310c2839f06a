import type { Atom } from './columns';
import { bottomOf, boxAround, boxBetween, centreY, overlapX, rightOf, runsOf } from './geometry';
import type { GridCell } from './grid';
import { stacksOf } from './lines';
import { BULLET, plain } from './marks';
import type { Sheet } from './paragraphs';

/** In ems. */
const COLUMN_GAP = 0.6;

const textOf = (atom: Atom | undefined): string => plain(atom?.piece?.text ?? '');
const isHeading = (atom: Atom): boolean =>
  /^(?:[^\d。:]{1,12}|\d年生?|\d{1,2}月|\d歳児?|(?:\d+[月/])?\d+日? ?\(.\))$/.test(textOf(atom)) &&
  !BULLET.test(atom.piece?.text ?? '');
const isDayNumber = (atom: Atom | undefined): boolean => /^\d{1,2}日?(?: ?\(?[月火水木金土日]\)?)?$/.test(textOf(atom));

/**
 * The table without upright rules that starts at the first of these bands, if one does. Rows of two fields, and rows
 * that no heading names, read better as lines.
 */
export function alignedTable(bands: Atom[][], sheet: Sheet): { cells: GridCell[]; bandCount: number } | null {
  const [top = []] = bands;
  const headed = top.length >= 3 && top.every(isHeading);
  if (!headed && !(isDayNumber(top[0]) && top.length >= 2)) return null;
  const gap = COLUMN_GAP * sheet.em;
  let stacks = stacksOf(top, gap);
  let bandCount = 1;
  for (const band of bands.slice(1)) {
    const wider = stacksOf(
      [
        ...stacks.map((stack) => ({ box: boxAround(stack), stack })),
        ...band.map((atom) => ({ box: atom.box, stack: [atom] })),
      ],
      gap,
    );
    const apart = boxAround(band).y - bottomOf(boxAround(bands[bandCount - 1] ?? [])) > 4 * sheet.em;
    if (
      apart ||
      band.some((atom) => !atom.piece) ||
      wider.length < Math.max(2, stacks.length - (bandCount > 2 ? 0 : 1)) ||
      (BULLET.test(band[0]?.piece?.text ?? '') && band.length === 1)
    )
      break;
    stacks = wider.map((group) => group.flatMap(({ stack }) => stack));
    bandCount++;
  }
  const body = bands.slice(0, bandCount);
  const days = body.filter((band) => isDayNumber(band[0])).length;
  const filled = body.filter((band) => band.length >= 3).length;
  if (
    !(headed && filled >= 3 && stacks.length >= 3) &&
    !(days >= 6 && stacks.length >= 2 && body.some((band) => /^[月火水木金土日]$/.test(textOf(band[1]))))
  )
    return null;

  const columns = stacks.map(boxAround);
  const rows = rowsFrom(body, columns[0] ?? boxAround(top), sheet);
  const cells = rows.flatMap((atoms, row) => {
    const line = boxAround(atoms);
    return columns.map((strip, column) => ({
      row,
      column,
      rowSpan: 1,
      columnSpan: 1,
      box: boxBetween(strip.x, line.y, rightOf(strip), bottomOf(line)),
      pieces: atoms.flatMap(({ box, piece }) =>
        piece && stacks[column]?.some((atom) => atom.box === box) ? [piece] : [],
      ),
    }));
  });
  return { cells, bandCount };
}

/** Rows lie between the rules, where each has one. Else each entry of the first column starts a row. */
function rowsFrom(bands: Atom[][], firstColumn: Atom['box'], { ruling }: Sheet): Atom[][] {
  const whole = boxAround(bands.flat());
  const rules = ruling.across.filter(
    ({ at, from, to }) =>
      at > whole.y &&
      at < bottomOf(whole) &&
      Math.min(to, rightOf(whole)) - Math.max(from, whole.x) > 0.7 * whole.width,
  );
  const leads = (band: Atom[]): boolean => band.some(({ box }) => overlapX(box, firstColumn) > 0);
  const ruled = rules.length >= 2 && rules.length >= 0.6 * bands.filter(leads).length;
  return runsOf(bands, (last, next, run) => {
    if (!ruled) return !leads(next);
    const parted = rules.some(({ at }) => at > centreY(boxAround(last)) && at < centreY(boxAround(next)));
    return !parted && !(isDayNumber(next[0]) && run.some((band) => isDayNumber(band[0])));
  }).map((run) => run.flat());
}
