import type { Box } from '@otayori/core/wire/reading';
import type { Block } from './blocks';
import { runsDown, tableOf } from './cell-text';
import type { Atom } from './columns';
import { flow } from './flow';
import { areaOf, boxAround, holdsCentre, overlapX, overlapY, rightOf } from './geometry';
import { cellsOf, type GridCell, type Lattice } from './grid';
import { rowsOf, spreadsLabel } from './lines';
import type { Sheet } from './paragraphs';
import { inFlow, type Piece, pieceOf } from './pieces';
import type { Ruling } from './rules';

export interface Figure {
  ruling: Ruling;
  lattice: Lattice;
}

/** A table, a frame, or text that runs the other way. Its box is on the page. */
interface Inset {
  box: Box;
  blocks(region: number): Block[];
}

const glyphCount = (pieces: Piece[]): number => pieces.reduce((sum, piece) => sum + piece.glyphs.length, 0);

/** Lays out a page or the inside of a frame, given the figures that stand in it. */
export function arrange(pieces: Piece[], figures: Figure[], sheet: Sheet, region: number): Block[] {
  let free = pieces;
  let waiting = figures.toSorted((a, b) => areaOf(b.lattice.box) - areaOf(a.lattice.box));
  const insets: Inset[] = [];
  for (let figure = waiting.shift(); figure; figure = waiting.shift()) {
    const { box } = figure.lattice;
    // A frame's heading often sits on its top line.
    const reach = { ...box, y: box.y - 0.4 * sheet.em, height: box.height + 0.4 * sheet.em };
    const holds = (inner: Box): boolean => holdsCentre(reach, inner) && overlapX(box, inner) > 0.7 * inner.width;
    const inside = free.filter((piece) => holds(piece.box));
    const found = insetsOf(
      figure,
      inside,
      waiting.filter((other) => holds(other.lattice.box)),
      sheet,
    );
    if (found.length === 0) continue;
    insets.push(...found);
    free = free.filter((piece) => !holds(piece.box));
    waiting = waiting.filter((other) => !holds(other.lattice.box));
  }

  const vertical = runsDown(free);
  // A number that is set upright in a vertical line (縦中横) is read with that line.
  const crosswise = (piece: Piece): boolean => piece.vertical !== vertical && piece.glyphs.length > (vertical ? 3 : 1);
  const groups = neighbourhoods(free.filter(crosswise));
  const along = free.filter((piece) => !crosswise(piece));
  for (const group of groups) {
    const turned = (inner: number): Block[] =>
      flow(atomsOf(group, !vertical), { sheet, region: inner, vertical: !vertical });
    insets.push({ box: boxAround(group), blocks: turned });
  }
  const atoms = [
    ...atomsOf(along, vertical),
    ...insets.map((inset) => ({ ...inset, box: inFlow(inset.box, vertical) })),
  ];
  return flow(atoms, { sheet, region, vertical });
}

function insetsOf({ ruling, lattice }: Figure, pieces: Piece[], inner: Figure[], sheet: Sheet): Inset[] {
  const { box, xs, ys } = lattice;
  if (xs.length < 2 || ys.length < 2 || pieces.length === 0) return [];
  const frame = (within: Box, held: Piece[], figures: Figure[]): Inset => ({
    box: within,
    blocks: () => arrange(held, figures, sheet, sheet.newRegion()),
  });
  const cells = cellsOf(ruling, lattice, pieces, sheet.em, sheet.exact);
  const filled = cells.filter((cell) => cell.pieces.length > 0);
  const sideBySide = filled.some((cell) =>
    filled.some((other) => overlapY(cell.box, other.box) > 0 && other.column > cell.column),
  );
  if (!sideBySide) {
    // A box round one line makes a heading, which belongs with the text under it.
    const oneLine = rowsOf(pieces.map((piece) => ({ box: inFlow(piece.box, runsDown(pieces)) }))).length === 1;
    return oneLine ? [] : [frame(box, pieces, inner)];
  }
  if (isTable(filled, inner, sheet.em)) {
    return [{ box, blocks: (region) => [tableOf(cells, true, { sheet, region, vertical: false })] }];
  }
  const figuresIn = (cell: GridCell): Figure[] => inner.filter((figure) => holdsCentre(cell.box, figure.lattice.box));
  return [{ box, blocks: () => filled.flatMap((cell) => frame(cell.box, cell.pieces, figuresIn(cell)).blocks(0)) }];
}

/** Rules also divide a newsletter into articles, and a masthead into its title and its date. */
function isTable(filled: GridCell[], inner: Figure[], em: number): boolean {
  if (new Set(filled.map((cell) => cell.row)).size < 2 || filled.length < 4) {
    return (
      filled.length > 1 &&
      filled.every((cell) => cell.pieces.every((piece) => piece.em < 1.4 * em)) &&
      (filled[0]?.box.width ?? 0) < 9 * em
    );
  }
  if (inner.some(({ lattice }) => lattice.xs.length > 2 && lattice.ys.length > 3)) return false;
  if (filled.length <= 6 && filled.some((cell) => cell.pieces.some((piece) => piece.em > 1.7 * em))) return false;
  const labelled = filled.filter((cell) => cell.column === 0).every((cell) => glyphCount(cell.pieces) < 25);
  return labelled || filled.filter((cell) => glyphCount(cell.pieces) > 80).length < 0.25 * filled.length;
}

function neighbourhoods(pieces: Piece[]): Piece[][] {
  let groups: Piece[][] = [];
  for (const piece of pieces) {
    const isNear = (group: Piece[]): boolean =>
      group.some(({ box }) => Math.min(overlapX(box, piece.box), overlapY(box, piece.box)) > -1.5 * piece.em);
    groups = [...groups.filter((group) => !isNear(group)), [...groups.filter(isNear).flat(), piece]];
  }
  return groups;
}

/** Closes up spread-out labels, so that the gap in 日　時 is not taken for a gutter. */
function atomsOf(pieces: Piece[], vertical: boolean): Atom[] {
  const placed = pieces.map((piece) => ({ piece, box: inFlow(piece.box, vertical) }));
  return rowsOf(placed).flatMap((row) => {
    const closed: typeof placed = [];
    row.forEach((atom, index) => {
      const last = closed.at(-1);
      const near = last && atom.box.x - rightOf(last.box) < 4.2 * atom.piece.em;
      if (!last || !near || !spreadsLabel(row[index - 1]?.piece.text ?? '', atom.piece.text)) {
        closed.push(atom);
        return;
      }
      const piece = pieceOf([...last.piece.glyphs, ...atom.piece.glyphs], vertical, last.piece.em);
      closed[closed.length - 1] = { piece, box: inFlow(piece.box, vertical) };
    });
    return closed;
  });
}
