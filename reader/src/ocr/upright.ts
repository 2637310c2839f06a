import { type Bitmap, blankBitmap, type QuarterTurns, turned } from '../intake/bitmap';
import type { Engine } from './engine';
import { straightened } from './line-shape';
import { cutStrip, INK_HEIGHT, inkStretches, STRIP_HEIGHT } from './strip';
import { lengthOf, partBetween, type Trace } from './trace';

const MOST_SAMPLES = 6;
/** A sample's length, in thicknesses of its line: six characters or so. */
const SAMPLE_LENGTH = 4.5;
/** The lead, in wholly legible samples, that settles the question. */
const CLEAR_LEAD = 1.2;
const LEGIBLE = 0.75;

/** Cuts a strip into squares and turns each a quarter clockwise, which stands the glyphs of vertical writing up. */
function stoodUp(strip: Bitmap): Bitmap {
  const stretches = inkStretches(strip, 0);
  const squares: [number, number][] = [];
  for (const [from, to] of stretches) {
    const last = squares.at(-1);
    if (last && to - last[0] <= INK_HEIGHT * 1.15) {
      last[1] = to;
      continue;
    }
    const count = Math.max(1, Math.round((to - from) / INK_HEIGHT));
    const cut = (index: number) => Math.round(from + ((to - from) * index) / count);
    for (let index = 0; index < count; index++) squares.push([cut(index), cut(index + 1)]);
  }
  const pitch = INK_HEIGHT + 4;
  const result = blankBitmap(squares.length * pitch + STRIP_HEIGHT - pitch, STRIP_HEIGHT);
  result.data.fill(255);
  squares.forEach(([from, to], index) => {
    const top = (STRIP_HEIGHT - (to - from)) >> 1;
    for (let y = Math.max(top, 0); y < Math.min(top + to - from, STRIP_HEIGHT); y++) {
      for (let x = 0; x < STRIP_HEIGHT; x++) {
        const at = y * result.width + index * pitch + x;
        result.data[at] = Math.min(
          result.data[at]!,
          strip.data[(STRIP_HEIGHT - 1 - x) * strip.width + from + y - top]!,
        );
      }
    }
  });
  return result;
}

/** From 0 to 1: how much of the strip the engine reads with confidence. */
async function legibility(engine: Engine, strip: Bitmap): Promise<number> {
  const marks = (await engine.glance(strip)).filter(({ text }) => text.trim());
  const sure = marks.reduce((sum, { confidence }) => sum + Math.max(0, confidence * 2.5 - 1.5), 0);
  return sure / Math.max(marks.length, strip.width / (INK_HEIGHT * 1.3));
}

/** How a strip is to be read, and how sure that is. */
async function judge(engine: Engine, strip: Bitmap): Promise<{ reversed: boolean; columnar: boolean; weight: number }> {
  const backwards = turned(strip, 2);
  const forth = await legibility(engine, strip);
  const back = forth > 0.9 ? 0 : await legibility(engine, backwards);
  const best = Math.max(forth, back);
  // An engine may read glyphs that lie on their side, so a legible line can still be a column.
  if (best > LEGIBLE) {
    const standing = await legibility(engine, stoodUp(back > forth ? backwards : strip));
    return { reversed: back > forth, columnar: standing > best * 0.6, weight: Math.abs(forth - back) };
  }
  const down = await legibility(engine, stoodUp(strip));
  const up = await legibility(engine, stoodUp(backwards));
  return Math.max(down, up) > best + 0.15
    ? { reversed: up > down, columnar: true, weight: Math.abs(down - up) }
    : { reversed: back > forth, columnar: false, weight: Math.abs(forth - back) };
}

/** The turns that stand a page upright, found by reading bits of its longest lines each way. */
export async function turnsToUpright(grey: Bitmap, lines: Trace[], engine: Engine): Promise<QuarterTurns> {
  const characters = (line: Trace) => lengthOf(line) / line.thickness;
  const samples = [...lines].sort((a, b) => characters(b) - characters(a)).slice(0, MOST_SAMPLES);
  // Most pages come upright, so that is the answer when nothing speaks clearly against it.
  const votes = [0.3, 0, 0, 0];
  for (const line of samples) {
    const end = Math.min(line.end, line.start + line.thickness * SAMPLE_LENGTH);
    const strip = cutStrip({ grey, bend: null }, straightened(partBetween(line, line.start, end), null));
    if (!strip) continue;
    const { reversed, columnar, weight } = await judge(engine, strip.bitmap);
    // In quarter turns clockwise from "to the right": where the text runs, and where it should.
    const runs = Number(line.vertical) + 2 * Number(reversed);
    votes[(4 + Number(columnar) - runs) % 4]! += weight;
    const [first = 0, second = 0] = [...votes].sort((a, b) => b - a);
    if (first - second >= CLEAR_LEAD) break;
  }
  return votes.indexOf(Math.max(...votes)) as QuarterTurns;
}
