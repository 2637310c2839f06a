import type { PageText, Rule } from '../page';
import { withoutCreases } from './creases';
import { runsOf, type Stroke } from './geometry';

export interface Ruling {
  across: Stroke[];
  down: Stroke[];
}

/** In ems: the widest radius of a frame's rounded corner. */
const CORNER = 2;
/** In each direction. A page with more has a map or a drawing on it, whose short lines can go. */
const MOST_RULES = 400;

export const downRulesOf = ({ down }: Ruling): Rule[] =>
  down.map(({ at, from, to }) => ({ x1: at, y1: from, x2: at, y2: to }));

/** Joins the dashes and cell borders of each printed line, and squares rounded corners. */
export function rulingOf(page: PageText, em: number, slack: number, exact: boolean): Ruling {
  const { rules } = page;
  const isAcross = (rule: Rule): boolean => Math.abs(rule.x2 - rule.x1) >= Math.abs(rule.y2 - rule.y1);
  const stroke = (at: number, a: number, b: number): Stroke => ({ at, from: Math.min(a, b), to: Math.max(a, b) });
  const across = rules.filter(isAcross).map(({ x1, y1, x2, y2 }) => stroke((y1 + y2) / 2, x1, x2));
  const down = rules.filter((rule) => !isAcross(rule)).map(({ x1, y1, x2, y2 }) => stroke((x1 + x2) / 2, y1, y2));
  // In a picture, a short upright is more often a letter's stroke, joined by blur to the rules above and below it.
  const shortest = (isDown: boolean): number => (isDown && !exact ? 2.8 : 0.9) * em;
  const printed = (strokes: Stroke[], isDown: boolean): Stroke[] =>
    joinCollinear(exact ? strokes : withoutCreases(strokes, page, isDown, em), slack)
      .filter(({ from, to }) => to - from > shortest(isDown))
      .sort((a, b) => b.to - b.from - (a.to - a.from))
      .slice(0, MOST_RULES);
  const ruling = { across: printed(across, false), down: printed(down, true) };
  squareCorners(ruling, em, slack);
  return ruling;
}

function joinCollinear(strokes: Stroke[], slack: number): Stroke[] {
  const joined: Stroke[] = [];
  const levels = runsOf(
    strokes.toSorted((a, b) => a.at - b.at),
    (last, next) => next.at - last.at <= slack,
  );
  for (const level of levels) {
    let open: Stroke[] = [];
    for (const stroke of level.sort((a, b) => a.from - b.from)) {
      open = open.filter(({ to }) => to + slack >= stroke.from);
      const line = open.find(({ at }) => Math.abs(at - stroke.at) <= slack);
      if (line) {
        const share = (stroke.to - stroke.from) / (stroke.to - stroke.from + line.to - line.from || 1);
        line.at += (stroke.at - line.at) * share;
        line.to = Math.max(line.to, stroke.to);
      } else {
        open.push(stroke);
        joined.push(stroke);
      }
    }
  }
  return joined;
}

const reaches = (stroke: Stroke, at: number, slack: number): boolean =>
  at >= stroke.from - slack && at <= stroke.to + slack;

const meet = (a: Stroke, b: Stroke, slack: number): boolean => reaches(a, b.at, slack) && reaches(b, a.at, slack);

function squareCorners({ across, down }: Ruling, em: number, slack: number): void {
  const looseEnds = (strokes: Stroke[], others: Stroke[]) =>
    strokes.flatMap((stroke) =>
      (['from', 'to'] as const)
        .filter(
          (end) => !others.some((other) => Math.abs(other.at - stroke[end]) <= slack && meet(stroke, other, slack)),
        )
        .map((end) => ({ stroke, end, shortOf: (at: number) => (at - stroke[end]) * (end === 'to' ? 1 : -1) })),
    );
  const downEnds = looseEnds(down, across);
  for (const end of looseEnds(across, down)) {
    const partner = downEnds.find((other) => {
      const [x, y] = [end.shortOf(other.stroke.at), other.shortOf(end.stroke.at)];
      return Math.min(x, y) > 0 && Math.max(x, y) < CORNER * em && Math.abs(x - y) < 2 * slack;
    });
    if (!partner) continue;
    end.stroke[end.end] = partner.stroke.at;
    partner.stroke[partner.end] = end.stroke.at;
  }
}

/** The sets of rules that touch one another: each is a table or a frame. */
export function figuresOf({ across, down }: Ruling, slack: number): Ruling[] {
  const free = { across: new Set(across), down: new Set(down) };
  const take = (from: Set<Stroke>, touching: Stroke[]): Stroke[] =>
    [...from].filter((stroke) => touching.some((other) => meet(stroke, other, slack)) && from.delete(stroke));
  const figures: Ruling[] = [];
  for (const seed of free.down) {
    free.down.delete(seed);
    const figure: Ruling = { across: [], down: [] };
    for (let found = [seed]; found.length > 0; ) {
      const crossing = take(free.across, found);
      figure.down.push(...found);
      figure.across.push(...crossing);
      found = take(free.down, crossing);
    }
    if (figure.across.length > 0 && figure.across.length + figure.down.length > 2) figures.push(figure);
  }
  return figures.map(({ across: rows, down: columns }) => ({
    across: anchored(rows, columns, slack),
    down: anchored(columns, rows, slack),
  }));
}

/** An arrow across some days, or a crease, crosses a table's rules and ends on none, where the others all do. */
function anchored(strokes: Stroke[], others: Stroke[], slack: number): Stroke[] {
  const endsOn = (stroke: Stroke, end: number): boolean =>
    others.some((other) => Math.abs(other.at - end) <= 1.5 * slack && reaches(other, stroke.at, slack));
  const held = strokes.filter((stroke) => endsOn(stroke, stroke.from) || endsOn(stroke, stroke.to));
  const closed = held.filter((stroke) => endsOn(stroke, stroke.from) && endsOn(stroke, stroke.to));
  return closed.length >= Math.max(3, 0.5 * strokes.length) ? held : strokes;
}
