import type { Bitmap } from '../../intake/bitmap';
import type { Mark } from '../engine';
import { INK_HEIGHT, inkStretches } from '../strip';

/** The least and the most that a character's ink is wide, where a kanji is 1 high. The first match holds. */
const WIDTHS: [RegExp, number, number][] = [
  [/[、。,.:;!'`・|()（）「」[\]【】iIl1]/, 0, 0.5],
  [/[mwMW%@&~]/, 0.45, 1.15],
  [/[!-~]/, 0.25, 0.8],
  [/[ぁぃぅぇぉっゃゅょァィゥェォッャュョくしりうらトリノ]/, 0.35, 0.9],
  [/[ぁ-ヿ日月目自白]/, 0.55, 1.1],
  [/\p{Script=Han}/u, 0.75, 1.15],
  [/./su, 0.3, 1.15],
];
/** What each liberty costs, against 1 for a character whose ink is a third of a kanji too wide or too narrow. */
const COST = { cutThroughInk: 0.35, drift: 0.1, strayInk: 2.5, dropDoubtful: 0.25, dropSure: 1.5, dropRepeat: 0.3 };
/** Touching characters may be parted at places this many pixels apart. */
const CUT_STEP = 6;

interface Sliver {
  from: number;
  to: number;
  /** Whether ink runs on into it from the sliver before. */
  joined: boolean;
}

function sliversOf(strip: Bitmap): Sliver[] {
  return inkStretches(strip, 0).flatMap(([from, to]) => {
    const count = Math.max(1, Math.round((to - from) / CUT_STEP));
    const at = (index: number) => from + ((to - from) * index) / count;
    return Array.from({ length: count }, (_, index) => ({ from: at(index), to: at(index + 1), joined: index > 0 }));
  });
}

/**
 * Tesseract places characters only roughly, and often says one twice. This shares the strip's ink out among the marks,
 * by dynamic programming over their usual widths, and drops those for which there is no ink.
 */
export function alignToInk(strip: Bitmap, marks: Mark[], vertical: boolean): Mark[] {
  const slivers = sliversOf(strip);
  type Way = { cost: number; mark?: Mark; before?: Way };
  const offer = (ways: (Way | undefined)[], at: number, cost: number, before: Way, mark?: Mark) => {
    if (before.cost + cost < (ways[at]?.cost ?? Infinity)) ways[at] = { cost: before.cost + cost, mark, before };
  };
  const skipInk = (ways: (Way | undefined)[]) => {
    for (const [at, { from, to }] of slivers.entries()) {
      const way = ways[at];
      if (way) offer(ways, at + 1, (COST.strayInk * (to - from)) / INK_HEIGHT, way);
    }
  };

  // The cheapest way to have used up the marks so far and the first so many slivers.
  let ways: (Way | undefined)[] = [{ cost: 0 }];
  marks.forEach((mark, index) => {
    skipInk(ways);
    const next: (Way | undefined)[] = [];
    const [, narrowest, widest] = WIDTHS.find(([pattern]) => pattern.test(mark.text))!;
    // In a column, a character's length along the line is its height, and 一 or 二 have little.
    const least = vertical && /[一二ーつへ]/.test(mark.text) ? 0 : narrowest;
    const repeated = marks[index + 1]?.text === mark.text && !/[!-~]/.test(mark.text);
    const dropping = repeated
      ? COST.dropRepeat
      : COST.dropDoubtful + (COST.dropSure - COST.dropDoubtful) * mark.confidence ** 2;
    for (const [first, way] of ways.entries()) {
      if (!way) continue;
      if (mark.text === ' ') {
        offer(next, first, 0, way, { ...mark, x: (slivers[first]?.from ?? strip.width) - 2 });
        continue;
      }
      offer(next, first, dropping, way);
      const start = slivers[first];
      if (!start || Math.abs(start.from - mark.x) > INK_HEIGHT * 5) continue;
      for (let last = first; last < slivers.length && slivers[last]!.to - start.from < INK_HEIGHT * 1.6; last++) {
        const width = (slivers[last]!.to - start.from) / INK_HEIGHT;
        const x = (slivers[last]!.to + start.from) / 2;
        const misfit = (3 * Math.max(least - width, width - widest, 0)) ** 2;
        const cost =
          misfit + (start.joined ? COST.cutThroughInk : 0) + (COST.drift * Math.abs(x - mark.x)) / INK_HEIGHT;
        offer(next, last + 1, cost, way, { ...mark, x });
      }
    }
    ways = next;
  });
  skipInk(ways);

  const aligned: Mark[] = [];
  for (let way = ways[slivers.length]; way; way = way.before) if (way.mark) aligned.unshift(way.mark);
  return aligned;
}
