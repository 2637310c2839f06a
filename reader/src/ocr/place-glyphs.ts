import type { Glyph, TextLine } from '../page';
import type { Mark } from './engine';
import { boxOf, partOf } from './line-shape';
import { INK_HEIGHT, type Piece, type Strip } from './strip';

/** A gap of this many characters parts a line, as between two cells or columns. */
const PARTING_GAP = 1.5;

const halfWidthOf = (text: string) => (text.charCodeAt(0) < 0x2000 ? 0.36 : 0.56) * INK_HEIGHT;

function distanceTo({ x, width }: Piece, mark: Mark): number {
  return Math.max(x - mark.x, mark.x - x - width, 0);
}

/** Where each mark begins and ends in the strip: neighbours share the room between them, by their usual widths. */
function extentsOf(marks: Mark[], piece: Piece): [number, number][] {
  const border = (left: Mark, right: Mark) => {
    const share = halfWidthOf(left.text) / (halfWidthOf(left.text) + halfWidthOf(right.text));
    return Math.min(Math.max(left.x + (right.x - left.x) * share, piece.x), piece.x + piece.width);
  };
  return marks.map((mark, index) => {
    const [before, after] = [marks[index - 1], marks[index + 1]];
    return [before ? border(before, mark) : piece.x, after ? border(mark, after) : piece.x + piece.width];
  });
}

/** Puts what was read in a strip back on the page, as one line or several. */
export function placeGlyphs({ shape, pieces }: Strip, marks: Mark[]): TextLine[] {
  const scale = shape.thickness / INK_HEIGHT;
  const held = new Map<Piece, Mark[]>(pieces.map((piece) => [piece, []]));
  for (const mark of marks) {
    const nearest = pieces.reduce((best, piece) => (distanceTo(piece, mark) < distanceTo(best, mark) ? piece : best));
    held.get(nearest)!.push(mark);
  }

  const lines: { start: number; end: number; glyphs: Glyph[] }[] = [];
  for (const [piece, all] of held) {
    const inked = all.slice(all.findIndex(isInk), all.findLastIndex(isInk) + 1);
    if (inked.length === 0) continue;
    const onPage = (x: number) => piece.start + (x - piece.x) * scale;
    const glyphs = extentsOf(inked, piece).map(([from, to], index) => ({
      text: inked[index]!.text,
      box: boxOf(partOf(shape, onPage(from), onPage(to))),
      confidence: Math.round(inked[index]!.confidence * 100) / 100,
    }));
    const end = onPage(piece.x + piece.width);
    const line = lines.at(-1);
    if (line && piece.start - line.end < PARTING_GAP * shape.thickness) {
      const before = line.glyphs.at(-1)!;
      if (isSpaced(marks, inked[0]!))
        line.glyphs.push({ ...before, text: ' ', box: boxOf(partOf(shape, line.end, piece.start)) });
      line.glyphs.push(...glyphs);
      line.end = end;
    } else {
      lines.push({ start: piece.start, end, glyphs });
    }
  }
  return lines.map(({ start, end, glyphs }) => ({
    glyphs,
    box: boxOf(partOf(shape, start, end)),
    vertical: shape.vertical,
  }));
}

const isInk = (mark: Mark) => mark.text.trim() !== '';

function isSpaced(marks: Mark[], mark: Mark): boolean {
  return !isInk(marks[marks.indexOf(mark) - 1]!);
}
