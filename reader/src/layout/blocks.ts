import type { Box } from '@otayori/core/wire/reading';
import type { Glyph } from '../page';

/** A run of text as its writer meant it: wrapped lines joined, furigana left out, a wide gap kept as one space. */
export interface Paragraph {
  type: 'paragraph';
  page: number;
  box: Box;
  text: string;
  /** One for each UTF-16 unit of `text`; a space that stands for a gap has the gap's box. */
  glyphs: Glyph[];
  vertical: boolean;
  /** The size of its type, where the page's body text is 1. */
  size: number;
  /** Blocks of one column or framed box share a region; a heading governs its own region only. */
  region: number;
  /** It stands under the value of a labelled line, and so belongs to that label (持ち物　水筒／帽子). */
  hanging?: boolean;
  /** Not the notice's own words: a page number, a chat's time stamp, a web page's navigation. */
  aside?: boolean;
  /** Where in `text` it runs on to the next page. `box` holds the part before. */
  pageTurn?: number;
}

export interface Cell {
  row: number;
  column: number;
  rowSpan: number;
  columnSpan: number;
  box: Box;
  paragraphs: Paragraph[];
}

/** Ruled or merely aligned. A merged cell stands once, at its first row and column. */
export interface Table {
  type: 'table';
  page: number;
  box: Box;
  region: number;
  rows: number;
  columns: number;
  cells: Cell[];
}

export type Block = Paragraph | Table;

export function paragraphsOf(block: Block): Paragraph[] {
  return block.type === 'paragraph' ? [block] : block.cells.flatMap((cell) => cell.paragraphs);
}
