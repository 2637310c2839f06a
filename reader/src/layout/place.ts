import type { Place } from '@otayori/core/wire/reading';
import type { Paragraph } from './blocks';
import { boxAround } from './geometry';

/** Where a stretch of a paragraph's text stands. One that crosses to the next page is placed by its first part. */
export function placeOf(paragraph: Paragraph, start = 0, end = paragraph.text.length): Place {
  const turn = paragraph.pageTurn ?? Infinity;
  const turned = start >= turn;
  const glyphs = paragraph.glyphs.slice(start, turned ? end : Math.min(end, turn));
  return { page: paragraph.page + (turned ? 1 : 0), box: glyphs.length > 0 ? boxAround(glyphs) : paragraph.box };
}

/** A part of a paragraph, such as an entry's text after its date. */
export function paragraphBetween(paragraph: Paragraph, start: number, end?: number): Paragraph {
  const { pageTurn, ...rest } = paragraph;
  const turn = pageTurn !== undefined && pageTurn > start ? { pageTurn: pageTurn - start } : {};
  return {
    ...rest,
    ...placeOf(paragraph, start, end),
    ...turn,
    text: paragraph.text.slice(start, end),
    glyphs: paragraph.glyphs.slice(start, end),
  };
}
