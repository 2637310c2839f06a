import type { Bitmap } from '../intake/bitmap';
import type { Stroke } from './strokes';
import { acrossAt, crossingOf, lengthOf, partBetween, type Trace } from './trace';

/** In grey levels: ink is darker than this, and a crease is not. */
const FAINT = 60;
const SAMPLES = 24;
const [DARKER_PART, LIGHTER_PART] = [9, 19];

function levelAt({ data, width }: Bitmap, vertical: boolean, along: number, across: number): number {
  return data[Math.floor(vertical ? along : across) * width + Math.floor(vertical ? across : along)] ?? 255;
}

/** Whether a stroke runs through characters. The wall of a cell has paper on at least one side. */
export function cutsText(stroke: Trace, lines: Trace[], page: Bitmap): boolean {
  const crossings = lines.flatMap((line) => {
    const at = line.vertical === stroke.vertical ? undefined : crossingOf(line, stroke);
    if (at === undefined || at < line.start + line.thickness / 2 || at > line.end - line.thickness / 2) return [];
    const inked = (side: number) => {
      const levels = Array.from({ length: 48 }, (_, sample) =>
        levelAt(
          page,
          line.vertical,
          at + side * (4 + (sample % 3) * 2),
          acrossAt(line, at) + (sample / 48 - 0.5) * line.thickness * 0.6,
        ),
      );
      return Math.max(...levels) - Math.min(...levels) > FAINT;
    };
    return [inked(-1) && inked(1)];
  });
  return crossings.filter(Boolean).length > crossings.length * 0.4;
}

/** Whether a stroke runs into the margins, as a crease does and nothing printed. */
export function runsAway(stroke: Trace, lines: Trace[], page: Bitmap, size: number): boolean {
  const reach = lines.flatMap((line) =>
    line.vertical === stroke.vertical ? [line.start, line.end] : [line.path[0]![1]],
  );
  const pageLength = stroke.vertical ? page.height : page.width;
  const offThePage = stroke.start < pageLength * 0.012 || stroke.end > pageLength * 0.988;
  const overhangs = stroke.start < Math.min(...reach) - 1.5 * size && stroke.end > Math.max(...reach) + 1.5 * size;
  return offThePage || (overhangs && contrastsOf(stroke, page)[DARKER_PART]! < FAINT);
}

/** How much darker a stroke is than the paper beside it, at `SAMPLES` places, darkest first. */
function contrastsOf(stroke: Trace, page: Bitmap): number[] {
  const contrasts = Array.from({ length: SAMPLES }, (_, sample) => {
    const along = stroke.start + (lengthOf(stroke) * (sample + 0.5)) / SAMPLES;
    const across = acrossAt(stroke, along);
    const level = (offset: number) =>
      (levelAt(page, stroke.vertical, along, across + offset) +
        levelAt(page, stroke.vertical, along + 1, across + offset)) /
      2;
    return Math.max(level(-6), level(6)) - Math.min(level(-1.5), level(0), level(1.5));
  });
  return contrasts.sort((a, b) => b - a);
}

/** Grain and noise make faint strokes, but no solid ones. */
export function isPrinted(stroke: Stroke, page: Bitmap): boolean {
  return stroke.inked > lengthOf(stroke) * 0.75 || contrastsOf(stroke, page)[DARKER_PART]! >= FAINT;
}

/** Whether a stroke is about as dark all along, which a character's stroke lengthened by noise is not. */
export function isEven(stroke: Trace, page: Bitmap): boolean {
  const contrasts = contrastsOf(stroke, page);
  return contrasts[LIGHTER_PART]! > Math.max(contrasts[DARKER_PART]! / 2, FAINT / 2);
}

/** What is left of a crease that fell on a rule of a table: the part between the walls, if that is darker than the rest. */
export function ruleUnder(crease: Trace, rules: Trace[], page: Bitmap): Trace | undefined {
  const walls = rules.flatMap((rule) => (rule.vertical === crease.vertical ? [] : (crossingOf(crease, rule) ?? [])));
  if (walls.length < 3) return undefined;
  const within = partBetween(crease, Math.min(...walls), Math.max(...walls));
  const [before, after] = [
    partBetween(crease, crease.start, within.start),
    partBetween(crease, within.end, crease.end),
  ];
  const bare = contrastsOf(lengthOf(before) > lengthOf(after) ? before : after, page)[DARKER_PART]!;
  return contrastsOf(within, page)[LIGHTER_PART]! > bare + FAINT / 3 ? within : undefined;
}
