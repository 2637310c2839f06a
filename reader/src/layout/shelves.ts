import { boxAround, boxBetween, centreY, holdsCentre, median, rightOf, runsOf, type Stroke } from './geometry';
import { type Figure, figureOf, slotIn } from './lattice';
import { stacksOf } from './lines';
import type { Piece } from './pieces';
import type { Ruling } from './rules';

const FEWEST_RULES = 5;
/** In ems. */
const TALLEST_ROW = 9;
const COLUMN_GAP = 0.5;

/** Rules of about one width, one under another. Those beside a merged cell stop short. */
function stacksOfRules(across: Stroke[], em: number): Stroke[][] {
  const stacks: Stroke[][] = [];
  for (const rule of across.filter(({ from, to }) => to - from > 8 * em).sort((a, b) => a.at - b.at)) {
    const fits = ({ at, from, to }: Stroke): boolean =>
      Math.min(Math.abs(from - rule.from), Math.abs(to - rule.to)) < 1.5 * em &&
      Math.abs(to - from - rule.to + rule.from) < 0.3 * (to - from) &&
      rule.at - at < TALLEST_ROW * em;
    const stack = stacks.find((rules) => rules.slice(-1).some(fits));
    if (stack) stack.push(rule);
    else stacks.push([rule]);
  }
  return stacks.filter(({ length }) => length >= FEWEST_RULES);
}

/** The x of each white strip that runs down through all the rows, with text on both sides in several. */
function guttersIn(pieces: Piece[], ys: number[], em: number): number[] {
  const rowCount = (stack: Piece[]): number => new Set(stack.map(({ box }) => slotIn(ys, centreY(box)))).size;
  // A heading that is centred over short entries belongs with them.
  const columns = runsOf(stacksOf(pieces, COLUMN_GAP * em), (_, next) => rowCount(next) < 2).map((run) =>
    boxAround(run.flat()),
  );
  return columns
    .slice(1)
    .map(({ x }, index) => Math.max(x - em, (x + rightOf(columns[index] ?? boxAround(pieces))) / 2));
}

function shelvedTable(rules: Stroke[], pieces: Piece[], em: number): Figure | null {
  const [from, to] = [Math.min(...rules.map((rule) => rule.from)), Math.max(...rules.map((rule) => rule.to))];
  const between = (top = 0, bottom = 0): Piece[] =>
    pieces.filter(({ box }) => holdsCentre(boxBetween(from, top, to, bottom), box));
  const ruled = rules.map(({ at }) => at);
  const height = median(ruled.slice(1).map((at, index) => at - (ruled[index] ?? 0)));
  // The first row may hold a heading that spans several columns.
  const gutters = guttersIn(between(ruled[1], ruled.at(-1)), ruled, em);
  if (gutters.length === 0 || height > 6 * em) return null;
  const xs = [from, ...gutters, to];
  const isRow = (top: number, bottom: number): boolean => {
    const held = between(top, bottom);
    const crosses = ({ box }: Piece): boolean => gutters.some((x) => box.x < x - em && rightOf(box) > x + em);
    return !held.some(crosses) && new Set(held.map(({ box }) => slotIn(xs, box.x + 1))).size > 1;
  };
  const [top = 0, bottom = 0] = [ruled[0], ruled.at(-1)];
  const ys = [
    ...(isRow(top - 2 * em, top) ? [top - 2 * em] : []),
    ...ruled,
    ...(isRow(bottom, bottom + height) ? [bottom + height] : []),
  ];
  const rows = ys.slice(1).map((end, index) => ({ from: ys[index] ?? 0, to: end }));
  if (rows.filter((row) => isRow(row.from, row.to)).length < 0.5 * rows.length) return null;
  const uncrossed = (at: number, row: Omit<Stroke, 'at'>): boolean =>
    !between(row.from, row.to).some(({ box }) => box.x < at - 0.3 * em && rightOf(box) > at + 0.3 * em);
  const down = xs.flatMap((at) => rows.filter((row) => uncrossed(at, row)).map((row) => ({ at, ...row })));
  return figureOf({ across: ys.map((at) => ({ at, from, to })), down }, em);
}

/** Adds the tables that are ruled across only, with their columns taken from the text. */
export function withShelvedTables(figures: Figure[], pieces: Piece[], { across }: Ruling, em: number): Figure[] {
  const inTables = new Set(figures.flatMap(({ ruling, lattice }) => (lattice.xs.length > 2 ? ruling.across : [])));
  return stacksOfRules(
    across.filter((rule) => !inTables.has(rule)),
    em,
  ).reduce((all, rules) => {
    const table = shelvedTable(rules, pieces, em);
    const isItsFrame = ({ ruling }: Figure): boolean => rules.every((rule) => ruling.across.includes(rule));
    return table ? [...all.filter((figure) => !isItsFrame(figure)), table] : all;
  }, figures);
}
