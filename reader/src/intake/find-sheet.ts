import { type Bitmap, channelOf } from './bitmap';
import type { Point, Quad } from './homography';
import { withoutDarkMarks } from './morphology';
import { type Edge, findEdge, logPlanes, reachOf } from './sheet-edge';

const QUARTER = Math.PI / 2;
/** Less print than this says too little about where the sheet is. */
const LEAST_PRINT = 12;
/** The crop stays this far inside the edge, so that no sliver of table shows. */
const INSET = 1.2;

function crossing(first: Edge, second: Edge): Point {
  const determinant = Math.sin(second.angle - first.angle);
  return {
    x: (first.distance * Math.sin(second.angle) - second.distance * Math.sin(first.angle)) / determinant,
    y: (second.distance * Math.cos(first.angle) - first.distance * Math.cos(second.angle)) / determinant,
  };
}

/** The sides are left, top, right and bottom. */
function quadOf(sides: Edge[]): Quad {
  return sides.map((side, index) => crossing(side, sides[(index + 1) % 4]!)) as Quad;
}

/** The points of each row that lie furthest left and right: all that matters to a straight edge. */
function outlineOf(print: Point[]): Point[] {
  return print.filter(({ y }, index) => print[index - 1]?.y !== y || print[index + 1]?.y !== y);
}

/**
 * The sheet's corners in a small colour picture, given its print and the print's skew. A side that cannot be seen is
 * put beyond the picture, and with fewer than three sides the whole picture is kept: the crop never cuts print.
 */
export function findSheet(picture: Bitmap, print: Point[], skew: number): Quad {
  const { width, height } = picture;
  const corners = [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
  const facings = [2, 3, 0, 1].map((quarters) => skew + quarters * QUARTER);
  const beyond = (angle: number): Edge => ({ angle, distance: reachOf(corners, angle) });
  const whole = quadOf(facings.map(beyond));
  if (print.length < LEAST_PRINT) return whole;

  const planes = logPlanes([0, 1, 2].map((channel) => withoutDarkMarks(channelOf(picture, channel), 1)));
  const outline = outlineOf(print);
  const edges = facings.map((facing) => findEdge(planes, outline, facing));
  if (edges.filter(Boolean).length < 3) return whole;
  return quadOf(
    edges.map((edge, side) => (edge ? { ...edge, distance: edge.distance - INSET } : beyond(facings[side]!))),
  );
}
