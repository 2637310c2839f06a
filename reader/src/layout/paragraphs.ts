import type { Box } from '@otayori/core/wire/reading';
import type { Glyph } from '../page';
import type { Paragraph } from './blocks';
import { bottomOf, boxAround, runsOf } from './geometry';
import { type Line, spaceBetween } from './lines';
import { textOf } from './pieces';
import type { Ruling } from './rules';
import { continues, hangsFrom, type Measure } from './wrapping';

/** What every step of laying out one page shares. */
export interface Sheet {
  page: number;
  /** The size of the body text in pixels. */
  em: number;
  /** Boxes and rules come from the file itself, not from a picture. */
  exact: boolean;
  ruling: Ruling;
  newRegion(): number;
}

/** Where text is being read: in which region, and in which direction. */
export interface Setting {
  sheet: Sheet;
  region: number;
  vertical: boolean;
  /** The frame that the text has to itself, in the flow's direction. */
  frame?: Box | undefined;
}

/** Joins the text of two lines. English needs its space back; Japanese has none. */
export function joinWrapped(before: Glyph[], after: Glyph[], vertical: boolean): void {
  const [last, next] = [before.at(-1), after[0]];
  const seam = `${textOf(before.slice(-2))}\n${textOf(after.slice(0, 2))}`;
  if (last && next && /[A-Za-z].?\n[!-~¥£]|[!-~]\n.?[A-Za-z]|[\d,]\n\d/.test(seam) && /[!-,.-~’”]/.test(last.text)) {
    before.push({ ...spaceBetween(last, last, vertical) });
  }
  for (const glyph of after) before.push(glyph);
}

const perUnit = (glyphs: Glyph[]): Glyph[] => glyphs.flatMap((glyph) => Array<Glyph>(glyph.text.length).fill(glyph));

export function paragraphOf(lines: readonly Line[], { sheet, region, vertical }: Setting): Paragraph {
  const glyphs: Glyph[] = [];
  for (const line of lines) joinWrapped(glyphs, line.glyphs, vertical);
  const size = Math.round((100 * (lines[0]?.em ?? sheet.em)) / sheet.em) / 100;
  const box = boxAround(glyphs);
  return {
    type: 'paragraph',
    page: sheet.page,
    box,
    text: textOf(glyphs),
    glyphs: perUnit(glyphs),
    vertical,
    size,
    region,
  };
}

/** Gathers lines, in reading order, into paragraphs. */
export function paragraphsFrom(lines: Line[], measure: Measure, setting: Setting): Paragraph[] {
  const { sheet, vertical } = setting;
  const dividers =
    vertical || lines.length < 2
      ? []
      : sheet.ruling.across.filter(
          ({ from, to }) =>
            from < measure.box.x - 0.2 * sheet.em && to > measure.box.x + measure.box.width + 0.2 * sheet.em,
        );
  const divided = (last: Line, next: Line): boolean =>
    dividers.some(({ at }) => at > bottomOf(last.box) && at < next.box.y);
  let labelled: Line | undefined;
  return runsOf(lines, (last, next, run) => !divided(last, next) && continues(run, next, measure, sheet.exact)).map(
    (run) => {
      const paragraph = paragraphOf(run, setting);
      const [first] = run;
      if (first && labelled && hangsFrom(labelled, first)) return { ...paragraph, hanging: true };
      labelled = first;
      return paragraph;
    },
  );
}
