import { type Bitmap, percentiles, type QuarterTurns, turned } from '../intake/bitmap';
import { inverted } from '../intake/morphology';
import type { Rule } from '../page';
import { type Bend, findBend } from './bend';
import type { Engine } from './engine';
import { straightened } from './line-shape';
import { distinctRules, findRules } from './rules';
import { cutStrip, type Strip } from './strip';
import { crossingOf, crosswise, lengthOf, partBetween, type Trace, turnedTrace, usualThickness } from './trace';
import { turnsToUpright } from './upright';

/** All that is known of a page before its lines are read, in the pixels of the upright, straightened page. */
export interface Survey {
  width: number;
  height: number;
  strips: Strip[];
  rules: Rule[];
}

/** What must be done to the page's picture, in this order, for it to match the survey. */
export interface Correction {
  turns: QuarterTurns;
  bend: Bend | null;
}

/** Half the width of a rule with its blur. */
const RULE_CLEARANCE = 3;

/** Dark on light even from a screen in dark mode. */
function printOf(grey: Bitmap): Bitmap {
  const [middle = 255] = percentiles(grey.data, [0.6], 61);
  return middle < 90 ? inverted(grey) : grey;
}

/** A line never runs through the wall of a cell. */
function partedAtRules(line: Trace, rules: Trace[]): Trace[] {
  const walls = rules
    .filter((rule) => rule.vertical !== line.vertical)
    .flatMap((rule) => {
      const at = crossingOf(line, rule);
      return at !== undefined && at > line.start - RULE_CLEARANCE && at < line.end + RULE_CLEARANCE ? [at] : [];
    })
    .sort((a, b) => a - b);
  if (walls.length === 0) return [line];
  return [line.start, ...walls.map((at) => at + RULE_CLEARANCE)].flatMap((start, index) => {
    const end = index < walls.length ? walls[index]! - RULE_CLEARANCE : line.end;
    return end - start > line.thickness * 0.4 ? [partBetween(line, start, end)] : [];
  });
}

/** Finds the lines of text and the rules on a flat grey page, or on a `share` of one. What is `square` needs no correction. */
export async function surveyPage(
  page: Bitmap,
  engine: Engine,
  { square = false, share = 1 } = {},
): Promise<[Survey, Correction]> {
  const lying = printOf(page);
  const found = await engine.findLines(lying, share);
  const turns = square ? 0 : await turnsToUpright(lying, found, engine);
  const grey = turned(lying, turns);
  const { width, height } = grey;
  const size = usualThickness(found);
  // A single character has no direction, and is read best as it stands.
  const settled = (line: Trace) =>
    line.vertical && lengthOf(line) < Math.max(size, line.thickness) * 1.35 ? crosswise(line) : line;
  const lines = found.map((line) => settled(turnedTrace(line, turns, lying.width, lying.height)));
  const rules = findRules(grey, lines);
  const bend = square ? null : findBend([...lines, ...rules], width, height);
  const strips = lines
    .flatMap((line) => partedAtRules(line, rules))
    .flatMap((line) => cutStrip({ grey, bend }, straightened(settled(line), bend)) ?? []);
  return [
    { width, height, strips, rules: distinctRules(rules.map((rule) => straightened(rule, bend))) },
    { turns, bend },
  ];
}
