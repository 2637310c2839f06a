import { bottomOf, centreX, centreY, holdsCentre, median, overlapX, overlapY, rightOf } from './geometry';
import { type Figure, figureOf, slotIn } from './lattice';
import { rowsOf } from './lines';
import { plain } from './marks';
import type { Piece } from './pieces';
import type { Ruling } from './rules';

interface Day {
  day: number;
  box: Piece['box'];
  /** The middle of its number. */
  x: number;
}

const DAY = /^(?:\d{1,2}\/)?(\d{1,2})日?(?![\d:/.,時年月])/;
const WEEKDAY = /^(?:[月火水木金土日](?:曜日?)?|(?:Sun|Mon|Tue|Wed|Thu|Fri|Sat)[a-z]*\.?)$/i;

function dayOf({ text, box, glyphs }: Piece): Day[] {
  const day = Number(DAY.exec(plain(text))?.[1]);
  const digits = glyphs.slice(0, String(day).length).map((glyph) => centreX(glyph.box));
  return day >= 1 && day <= 31 ? [{ day, box, x: digits.reduce((sum, x) => sum + x, 0) / digits.length }] : [];
}

/** The rows of numbers that count up at an even step, and that step. */
function weeksOf(pieces: Piece[], em: number): { weeks: Day[][]; step: number } | null {
  const rows = rowsOf(pieces.flatMap(dayOf));
  const stepsIn = (row: Day[]): number[] =>
    row.flatMap((day, index) => (row[index + 1]?.day === day.day + 1 ? [(row[index + 1]?.x ?? 0) - day.x] : []));
  const full = rows.filter((row) => stepsIn(row).length >= 3 && row.length <= 9);
  const step = median(full.flatMap(stepsIn));
  const [reference] = full
    .flatMap((row) => row.filter((day, index) => row[index + 1]?.day === day.day + 1))
    .sort((a, b) => Math.abs(a.day - 15) - Math.abs(b.day - 15));
  if (full.length < 3 || !reference || step < 3 * em) return null;
  const fits = ({ day, x }: Day): boolean => {
    const columns = (x - reference.x) / step;
    return (
      Math.abs(columns - Math.round(columns)) < 0.2 &&
      Math.abs(columns) < 6.5 &&
      (day - reference.day - Math.round(columns)) % 7 === 0
    );
  };
  const weekOf = ({ day, x }: Day): number => (day - reference.day - Math.round((x - reference.x) / step)) / 7;
  const fitting = rows.map((row) => row.filter(fits));
  const strong = fitting.filter((row) => row.length >= 3);
  const [top, bottom] = [strong[0]?.[0], strong.at(-1)?.[0]];
  if (!top || !bottom || strong.length < 3 || weekOf(bottom) - weekOf(top) !== strong.length - 1) return null;
  const height = (bottom.box.y - top.box.y) / (strong.length - 1);
  const inPlace = ([day]: Day[]): boolean =>
    day !== undefined && Math.abs((day.box.y - top.box.y) / height - weekOf(day) + weekOf(top)) < 0.45;
  return { weeks: fitting.filter((row) => strong.includes(row) || inPlace(row)), step };
}

/**
 * A month's grid whose rules are missing, or were never printed, still shows in its numbers. Where the drawn figures
 * do not give each day a square, one that does takes their place.
 */
export function withWallCalendar(figures: Figure[], pieces: Piece[], ruling: Ruling, em: number): Figure[] {
  const found = weeksOf(pieces, em);
  if (!found) return figures;
  const { weeks, step } = found;
  const days = weeks.flat();
  const partsAll = ({ lattice: { xs, ys, box } }: Figure): boolean =>
    days.every((day) => holdsCentre(box, day.box)) &&
    new Set(days.map(({ x, box: at }) => `${slotIn(xs, x)} ${slotIn(ys, centreY(at))}`)).size === days.length &&
    [...new Set(days.map(({ x }) => slotIn(xs, x)))].every(
      (slot) => Math.abs((xs[slot + 1] ?? 0) - (xs[slot] ?? 0) - step) < 0.2 * step,
    );
  if (figures.some(partsAll)) return figures;

  const tops = weeks.map((week) => Math.min(...week.map(({ box }) => box.y)) - 0.3 * em);
  const height = median(tops.slice(1).map((top, index) => top - (tops[index] ?? 0)));
  const [top = 0, last = 0] = [tops[0], tops.at(-1)];
  const ruledFoot = ruling.across.find(
    ({ at, from, to }) => Math.abs(at - last - height) < 0.4 * height && to - from > 3 * step,
  )?.at;
  const names = pieces.filter(
    ({ text, box }) => WEEKDAY.test(plain(text)) && bottomOf(box) < top + em && box.y > top - height - 3 * em,
  );
  const headed =
    names.length >= 3
      ? [
          Math.min(...names.map(({ box }) => box.y)) - 0.3 * em,
          Math.max(...names.map(({ box }) => bottomOf(box))) + 0.2 * em,
        ]
      : [];
  const ys = [...headed.filter((y) => y < top - em), ...tops, ruledFoot ?? last + height];

  const leftmost = Math.min(...days.map(({ x }) => x));
  const count = Math.round((Math.max(...days.map(({ x }) => x)) - leftmost) / step) + 1;
  const inside = pieces.filter(({ box }) => box.y > top && box.y < last);
  const linesAt = (offset: number): number[] =>
    Array.from({ length: count + 1 }, (_, column) => leftmost - offset + column * step);
  // The number may stand left, centre or right in its square: the right lines cut no text, and lie on any rule.
  const cost = (xs: number[]): number =>
    xs.reduce(
      (sum, x) =>
        sum +
        inside.filter(({ box }) => box.x < x - 2 && rightOf(box) > x + 2).length -
        (ruling.down.some(({ at, from, to }) => Math.abs(at - x) < 0.3 * em && from < last && to > top) ? 2 : 0),
      0,
    );
  const xs = Array.from({ length: 30 }, (_, index) => linesAt(0.6 * em + (index / 29) * (step - 1.2 * em))).reduce(
    (best, next) => (cost(next) < cost(best) ? next : best),
  );

  const span = (lines: number[]): { from: number; to: number } => ({ from: lines[0] ?? 0, to: lines.at(-1) ?? 0 });
  const grid = figureOf(
    { across: ys.map((at) => ({ at, ...span(xs) })), down: xs.map((at) => ({ at, ...span(ys) })) },
    em,
  );
  const { box } = grid.lattice;
  const isPart = ({ lattice }: Figure): boolean => overlapX(lattice.box, box) > em && overlapY(lattice.box, box) > em;
  return [...figures.filter((figure) => !isPart(figure)), grid];
}
