import type { Box } from '@otayori/core/wire/reading';
import type { Block } from './blocks';
import { runsDown, tableOf } from './cell-text';
import { flow } from './flow';
import { areaOf, boxAround, holdsCentre, overlapX, overlapY, rightOf } from './geometry';
import type { Atom } from './gutters';
import { contentsOf } from './insets';
import type { Figure } from './lattice';
import { rowsOf, spreadsLabel } from './lines';
import type { Sheet } from './paragraphs';
import { inFlow, isSpace, type Piece, pieceOf } from './pieces';

/** A table, a frame, or text that runs the other way. Its box is on the page. */
interface Inset {
  box: Box;
  blocks(region: number): Block[];
}

/** Lays out a page or the inside of a frame, given the figures that stand in it. */
export function arrange(pieces: Piece[], figures: Figure[], sheet: Sheet, region: number, frame?: Box): Block[] {
  let free = pieces;
  let waiting = figures.toSorted((a, b) => areaOf(b.lattice.box) - areaOf(a.lattice.box));
  const insets: Inset[] = [];
  for (let figure = waiting.shift(); figure; figure = waiting.shift()) {
    const { box } = figure.lattice;
    // A frame's heading often sits on its top line.
    const reach = { ...box, y: box.y - 0.4 * sheet.em, height: box.height + 0.4 * sheet.em };
    const holds = (inner: Box): boolean => holdsCentre(reach, inner) && overlapX(box, inner) > 0.7 * inner.width;
    const inside = free.filter((piece) => holds(piece.box));
    const inner = waiting.filter((other) => holds(other.lattice.box));
    const { table, frames } = contentsOf(figure, inside, inner, sheet);
    for (const { box: walls, pieces: held } of frames) {
      const nested = inner.filter((other) => holdsCentre(walls, other.lattice.box));
      insets.push({ box: walls, blocks: () => arrange(held, nested, sheet, sheet.newRegion(), walls) });
    }
    if (table)
      insets.push({
        box: boxAround(table),
        blocks: (own) => [tableOf(table, true, { sheet, region: own, vertical: false })],
      });
    const parts = table ?? frames;
    const taken = new Set(parts.flatMap((part) => part.pieces.flatMap((piece) => piece.glyphs)));
    free = free.flatMap((piece) => {
      const left = piece.glyphs.filter((glyph) => !taken.has(glyph));
      if (left.length === piece.glyphs.length) return piece;
      return left.every(isSpace) ? [] : pieceOf(left, piece.vertical, piece.em);
    });
    waiting = waiting.filter((other) => !parts.some((part) => holdsCentre(part.box, other.lattice.box)));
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
  return flow(atoms, { sheet, region, vertical, frame: frame && inFlow(frame, vertical) });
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
