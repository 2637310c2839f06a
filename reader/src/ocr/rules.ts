import { type Bitmap, blankBitmap } from '../intake/bitmap';
import type { Rule } from '../page';
import { cutsText, isEven, isPrinted, ruleUnder, runsAway } from './creases';
import type { LineShape } from './line-shape';
import { chained, findStrokes } from './strokes';
import { acrossAt, lengthOf, partBetween, type Trace, usualThickness } from './trace';

/** In pixels: the gap where another rule crosses, and that between the dashes of a broken one. */
const CROSSING = 7;
const DASH_GAP = 20;
const TEXT_CELL = 4;
/** More pieces than this that run off the page one way are no creases, but a table that the picture's edge cut. */
const MOST_CREASES = 7;

/** A coarse map of the page: 1 under horizontal text, 2 under vertical text. */
function textMap(page: Bitmap, lines: Trace[]): Bitmap {
  const map = blankBitmap(Math.ceil(page.width / TEXT_CELL), Math.ceil(page.height / TEXT_CELL));
  for (const line of lines) {
    for (let along = Math.max(line.start, 0); along < line.end; along += TEXT_CELL) {
      const middle = acrossAt(line, along);
      for (let across = middle - line.thickness * 0.38; across < middle + line.thickness * 0.38; across += 2) {
        map.data[cellOf(map, line.vertical, along, across)] = line.vertical ? 2 : 1;
      }
    }
  }
  return map;
}

function cellOf(map: Bitmap, vertical: boolean, along: number, across: number): number {
  return (((vertical ? along : across) / TEXT_CELL) | 0) * map.width + (((vertical ? across : along) / TEXT_CELL) | 0);
}

/** The shares of a stroke that lie on bare paper, and within a line of text that runs its own way. */
function groundOf(stroke: Trace, map: Bitmap): { bare: number; inLine: number } {
  const counts = [0, 0, 0];
  let total = 0;
  for (let along = stroke.start + 1; along < stroke.end; along += TEXT_CELL, total++) {
    counts[map.data[cellOf(map, stroke.vertical, along, acrossAt(stroke, along))] ?? 0]!++;
  }
  return { bare: counts[0]! / total, inLine: counts[stroke.vertical ? 2 : 1]! / total };
}

/** A character's stroke lies within its line. A rule may cross lines of text, but comes out between them. */
function isOfText(stroke: Trace, map: Bitmap): boolean {
  const { bare, inLine } = groundOf(stroke, map);
  return inLine > 0.5 || bare < 0.12;
}

function meets(stroke: Trace, along: number, others: Trace[]): boolean {
  const across = acrossAt(stroke, along);
  return others.some(
    (other) =>
      other.vertical !== stroke.vertical &&
      other.start - CROSSING <= across &&
      across <= other.end + CROSSING &&
      Math.abs(acrossAt(other, across) - along) <= CROSSING * 1.5,
  );
}

/** A rule that ends near a line of text gets chained to a stroke of some character there. */
function outOfText(stroke: Trace, map: Bitmap): Trace {
  const inText = (along: number) =>
    map.data[cellOf(map, stroke.vertical, along, acrossAt(stroke, along))] === (stroke.vertical ? 1 : 2);
  let { start, end } = stroke;
  while (start < end && inText(start + TEXT_CELL)) start += 2;
  while (start < end && inText(end - TEXT_CELL)) end -= 2;
  return lengthOf(stroke) > 3 * (start - stroke.start + stroke.end - end) ? partBetween(stroke, start, end) : stroke;
}

/** The ruling lines, solid or broken, and the edges of filled bands on a grey page with these lines of text. */
export function findRules(page: Bitmap, lines: Trace[]): Trace[] {
  const size = usualThickness(lines) || 40;
  const map = textMap(page, lines);
  const strokes = [false, true]
    .flatMap((vertical) =>
      chained(
        chained(findStrokes(page, vertical), CROSSING).filter((stroke) => !isOfText(stroke, map)),
        DASH_GAP,
      ),
    )
    .filter((stroke) => lengthOf(stroke) > size * 0.6 && stroke.inked > lengthOf(stroke) * 0.3)
    .filter((stroke) => isPrinted(stroke, page) && !cutsText(stroke, lines, page));

  const long = strokes.filter((stroke) => lengthOf(stroke) > size * 2.5);
  const runaways = long.filter((stroke) => runsAway(stroke, lines, page, size));
  const creases = runaways.filter(
    (one) => runaways.filter(({ vertical }) => vertical === one.vertical).length <= MOST_CREASES,
  );
  const rules: Trace[] = long.filter((stroke) => !creases.includes(stroke));
  const onRules = creases
    .flatMap((crease) => ruleUnder(crease, rules, page) ?? [])
    .filter((part) => groundOf(part, map).inLine < 0.05);
  const isWall = (stroke: Trace) =>
    meets(stroke, stroke.start, long) && meets(stroke, stroke.end, long) && isEven(stroke, page);
  return [
    ...rules.map((rule) => outOfText(rule, map)),
    ...onRules,
    ...strokes.filter((stroke) => !long.includes(stroke) && isWall(stroke)),
  ];
}

/** One rule for each line, where a thick or double one was found as two. */
export function distinctRules(shapes: LineShape[]): Rule[] {
  const kept: LineShape[] = [];
  for (const shape of [...shapes].sort((a, b) => lengthOf(b) - lengthOf(a))) {
    const covers = (other: LineShape) =>
      other.vertical === shape.vertical &&
      Math.abs(other.middle - shape.middle) < 2 * CROSSING &&
      other.start - DASH_GAP < shape.start &&
      shape.end < other.end + DASH_GAP;
    if (!kept.some(covers)) kept.push(shape);
  }
  return kept.map((shape) => {
    const [start, end, across] = [Math.round(shape.start), Math.round(shape.end), Math.round(shape.middle)];
    return shape.vertical
      ? { x1: across, y1: start, x2: across, y2: end }
      : { x1: start, y1: across, x2: end, y2: across };
  });
}
