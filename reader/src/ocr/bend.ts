import { type Equation, errorOf, solve } from './least-squares';
import type { Spot, Trace } from './trace';

/** How far curl, folds and leftover perspective have moved each node of a grid over the page, in x and in y. */
export interface Bend {
  width: number;
  height: number;
  x: Float64Array;
  y: Float64Array;
}

const NODES = 15;
/** What it costs a field to curve along its lines, to differ from line to line, and to be anything but zero. */
const STIFFNESS = { along: 0.06, across: 0.012, rest: 0.00002 };
/** A step of a trace that is off by more pixels than this is a slanted heading or a picture, and counts little. */
const TOLERANCE = 1.5;
/** A page that moves by less than this many pixels anywhere on its print is straight enough. */
const LEAST_BEND = 3;
/** A rule's course is known better than the middle of a line of text. */
const TEXT_WEIGHT = 0.25;

/** The four nodes around a place, given as shares of the page, and each one's part in it. */
function nodesAround(along: number, across: number, factor: number): Equation['terms'] {
  const onGrid = (share: number) => Math.min(Math.max(share, 0), 0.9999) * (NODES - 1);
  const [u, v] = [onGrid(along), onGrid(across)];
  const [node, right, down] = [Math.floor(v) * NODES + Math.floor(u), u % 1, v % 1];
  return [
    [node, factor * (1 - right) * (1 - down)],
    [node + 1, factor * right * (1 - down)],
    [node + NODES, factor * (1 - right) * down],
    [node + NODES + 1, factor * right * down],
  ];
}

function valueAt(field: Float64Array, along: number, across: number): number {
  const u = Math.min(Math.max(along, 0), 0.9999) * (NODES - 1);
  const v = Math.min(Math.max(across, 0), 0.9999) * (NODES - 1);
  const node = (v | 0) * NODES + (u | 0);
  const near = field[node]! + (field[node + 1]! - field[node]!) * (u - (u | 0));
  const far = field[node + NODES]! + (field[node + NODES + 1]! - field[node + NODES]!) * (u - (u | 0));
  return near + (far - near) * (v - (v | 0));
}

function smoothness(): Equation[] {
  return Array.from({ length: NODES * NODES }, (_, node) => {
    const [column, row] = [node % NODES, Math.floor(node / NODES)];
    const equations: Equation[] = [{ terms: [[node, 1]], value: 0, weight: STIFFNESS.rest }];
    if (column + 2 < NODES)
      equations.push({
        terms: [
          [node, 1],
          [node + 1, -2],
          [node + 2, 1],
        ],
        value: 0,
        weight: STIFFNESS.along,
      });
    if (row + 1 < NODES)
      equations.push({
        terms: [
          [node, 1],
          [node + NODES, -1],
        ],
        value: 0,
        weight: STIFFNESS.across,
      });
    return equations;
  }).flat();
}

/** The smooth sideways shift that makes these parallel traces straight, on a page of this length and breadth. */
function fitField(traces: Trace[], length: number, breadth: number): Float64Array {
  const steps = traces.flatMap(({ path, thickness }) =>
    path.slice(1).map(([along, across], index): Equation => {
      const [before, was] = path[index]!;
      const terms = [
        ...nodesAround(along / length, across / breadth, 1),
        ...nodesAround(before / length, was / breadth, -1),
      ];
      return { terms, value: across - was, weight: thickness > 0 ? TEXT_WEIGHT : 1 };
    }),
  );
  if (steps.length < 12) return new Float64Array(NODES * NODES);
  const rough = solve([...steps, ...smoothness()], NODES * NODES);
  const trusted = steps.map((step) => ({
    ...step,
    weight: step.weight / (1 + (errorOf(step, rough) / TOLERANCE) ** 2),
  }));
  return solve([...trusted, ...smoothness()], NODES * NODES);
}

/** How the page is bent, going by its lines of text and rules (whose thickness is 0); null if it is not. */
export function findBend(traces: Trace[], width: number, height: number): Bend | null {
  const bend = {
    width,
    height,
    x: fitField(
      traces.filter(({ vertical }) => vertical),
      height,
      width,
    ),
    y: fitField(
      traces.filter(({ vertical }) => !vertical),
      width,
      height,
    ),
  };
  const moved = traces.some(({ vertical, path }) =>
    path.some((spot) => Math.abs(shiftAt(bend, vertical, spot)[1]) > LEAST_BEND),
  );
  return moved ? bend : null;
}

/** How far a place on the bent page stands from where it should. */
export function shiftAt(bend: Bend | null, vertical: boolean, [along, across]: Spot): Spot {
  if (!bend) return [0, 0];
  const u = (vertical ? across : along) / bend.width;
  const v = (vertical ? along : across) / bend.height;
  const x = valueAt(bend.x, v, u);
  const y = valueAt(bend.y, u, v);
  return vertical ? [y, x] : [x, y];
}

/** Where a place on the straightened page lies on the bent one. */
export function bentSpot(bend: Bend | null, vertical: boolean, spot: Spot): Spot {
  const first = shiftAt(bend, vertical, spot);
  const second = shiftAt(bend, vertical, [spot[0] + first[0], spot[1] + first[1]]);
  return [spot[0] + second[0], spot[1] + second[1]];
}
