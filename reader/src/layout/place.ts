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
