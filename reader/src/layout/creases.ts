import type { PageText } from '../page';
import { bottomOf, centreY, rightOf, runsOf, type Stroke } from './geometry';
import { inFlow, isSpace } from './pieces';

/** As a share of the page: nothing is printed this near its edge. */
const MARGIN = 0.025;
/** In ems. A rule keeps further than this from the text on at least one side. */
const CLEARANCE = 0.2;

/** How many lines of text a stroke passes through, between or across their letters. */
function linesStruck({ at, from, to }: Stroke, page: PageText, down: boolean, em: number): number {
  const glyphs = page.lines
    .filter(
      ({ vertical, box }) =>
        vertical !== down && inFlow(box, vertical).x < at + em && rightOf(inFlow(box, vertical)) > at - em,
    )
    .flatMap((line) => line.glyphs.filter((glyph) => !isSpace(glyph)))
    .map(({ box }) => (down ? box : { x: box.y, y: box.x, width: box.height, height: box.width }))
    .filter(
      (box) => box.y > from && bottomOf(box) < to && box.x < at + CLEARANCE * em && rightOf(box) > at - CLEARANCE * em,
    )
    .sort((a, b) => centreY(a) - centreY(b));
  return runsOf(glyphs, (last, next) => centreY(next) - centreY(last) < 0.5 * em).filter(
    (row) => row.some(({ x }) => x < at - 0.3 * em) && row.some((box) => rightOf(box) > at + 0.3 * em),
  ).length;
}

/** In a photo a crease looks like a rule. But it runs on into the margin, or straight through the text. */
export function withoutCreases(strokes: Stroke[], page: PageText, down: boolean, em: number): Stroke[] {
  const extent = down ? page.height : page.width;
  const inLine = (a: Stroke, b: Stroke): boolean => Math.abs(a.at - b.at) < 0.3 * em;
  const long = strokes.filter(({ from, to }) => to - from > 3 * em);
  const reaching = long
    .filter(({ from, to }) => from < MARGIN * extent || to > (1 - MARGIN) * extent)
    .sort((a, b) => a.at - b.at);
  // On a page that is cropped to its table, all the rules reach the edge.
  const creases = runsOf(reaching, inLine).length > 5 ? [] : reaching;
  const striking = long.filter(
    (stroke) => linesStruck(stroke, page, down, em) >= Math.max(2, (stroke.to - stroke.from) / (30 * em)),
  );
  return strokes.filter((stroke) => !striking.includes(stroke) && !creases.some((crease) => inLine(crease, stroke)));
}
