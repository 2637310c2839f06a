import { holdsCentre, overlapX, overlapY } from '../layout/geometry';
import type { PageText, TextLine } from '../page';

/** Adds what OCR found in a page's `ocrParts` (in the page's pixels), less what the layer says itself and clip art. */
export function withRecognised(layer: PageText, recognised: PageText): PageText {
  const isNew = (line: TextLine): boolean => {
    const known = layer.lines.filter(({ box }) => overlapX(box, line.box) > 0 && overlapY(box, line.box) > 0);
    const repeated = line.glyphs.filter((glyph) => known.some(({ box }) => holdsCentre(box, glyph.box)));
    return repeated.length < line.glyphs.length / 2 && line.glyphs.some(({ confidence }) => confidence > 0.8);
  };
  const added = recognised.lines.filter(isNew);
  const count = (lines: TextLine[]): number => lines.reduce((sum, { glyphs }) => sum + glyphs.length, 0);
  const substantial = count(added) > 0.2 * count(layer.lines);
  return {
    ...layer,
    source: substantial ? recognised.source : layer.source,
    lines: [...layer.lines, ...added],
    rules: substantial ? [...layer.rules, ...recognised.rules] : layer.rules,
  };
}
