import { alignedTable } from './aligned-table';
import type { Block } from './blocks';
import { tableOf } from './cell-text';
import { columnsOf } from './columns';
import { boxAround, rightOf, runsOf } from './geometry';
import type { Atom } from './gutters';
import { bandsOf, type Line, lineOf, rowsOf, stacksOf } from './lines';
import { paragraphsFrom, type Setting } from './paragraphs';

/** Puts atoms in reading order: column by column where there are columns, else from top to bottom. */
export function flow(atoms: Atom[], whole: Setting): Block[] {
  const { sheet } = whole;
  const bands = bandsOf(atoms, sheet.em);
  const columns = columnsOf(bands, whole.vertical ? [] : sheet.ruling.across, sheet.em);
  if (!columns) return flowDown(bands, whole);
  const setting = { ...whole, frame: undefined };
  const { above, left, right, below, oneList } = columns;
  const apart = (): Setting => ({ ...setting, region: sheet.newRegion() });
  const inset = oneList || right.every((atom) => !atom.piece);
  return [
    ...flow(above, setting),
    ...flow(left, setting),
    ...flow(right, inset ? setting : apart()),
    ...flow(below, inset ? setting : apart()),
  ];
}

function flowDown(bands: Atom[][], setting: Setting): Block[] {
  const { sheet, vertical, region, frame } = setting;
  const text = boxAround(bands.flat().filter((atom) => atom.piece));
  // A frame has as much padding on its right as on its left.
  const width = frame ? Math.max(text.width, frame.width - 2 * (text.x - frame.x) - sheet.em) : text.width;
  const measure = { box: { ...text, width }, known: false };
  const blocks: Block[] = [];
  const lines: Line[] = [];
  const add = (more: Block[]): void => {
    blocks.push(...paragraphsFrom(lines.splice(0), measure, setting), ...more);
  };
  for (let index = 0; index < bands.length; index++) {
    const table = vertical ? null : alignedTable(bands.slice(index), sheet.em);
    if (table) {
      add([tableOf(table.cells, false, setting)]);
      index += table.bandCount - 1;
      continue;
    }
    for (const row of rowsIn(bands[index] ?? [], sheet.em)) {
      const pieces = row.flatMap(({ piece }) => piece ?? []);
      if (pieces.length > 0) lines.push(lineOf(pieces, vertical));
      for (const atom of row) if (!atom.piece) add(atom.blocks(region));
    }
  }
  add([]);
  return blocks;
}

/** The lines of a band. A masthead's title and the small lines beside it are read in turn; a label joins its value. */
function rowsIn(band: Atom[], em: number): Atom[][] {
  const rowsAround = (atoms: Atom[]): Atom[][] =>
    [...rowsOf(atoms.filter((atom) => atom.piece)), ...atoms.filter((atom) => !atom.piece).map((atom) => [atom])].sort(
      (a, b) => boxAround(a).y - boxAround(b).y,
    );
  const rows = rowsAround(band);
  if (rows.length === 1) return runsOf(rows.flat(), (last, next) => !standApart(last, next, em));
  const [first = [], ...others] = stacksOf(band, 0.75 * em).map(rowsAround);
  const [label, value] = [first[0], others[0]?.[0]];
  if (first.length === 1 && label && value && boxAround(label).width < 9 * em && boxAround(label).height < 1.3 * em) {
    return [[...label, ...value], ...others.flat().slice(1)];
  }
  return [...first, ...others.flat()];
}

/** The addressee on the left and the date on the right, or a title and the issuer's name beside it. */
function standApart(last: Atom, next: Atom, em: number): boolean {
  const gap = next.box.x - rightOf(last.box);
  const unlike = Math.max(last.box.height, next.box.height) > 1.45 * Math.min(last.box.height, next.box.height);
  return gap > 12 * em || (unlike && gap > 1.5 * em && last.box.height > next.box.height);
}
