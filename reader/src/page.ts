import type { Box, TextSource } from '@otayori/core/wire/reading';

/** One printed character. `text` is one code point as printed, or a space where the source gives one. */
export interface Glyph {
  text: string;
  box: Box;
  /** From 0 to 1; a trusted text layer gives 1. */
  confidence: number;
}

/** Neighbouring glyphs on one baseline, in reading order. A printed line may come in several pieces. */
export interface TextLine {
  glyphs: Glyph[];
  box: Box;
  vertical: boolean;
  /** Known for pasted text alone: the line ran out of room, and its writer did not end it. */
  wrapped?: boolean;
}

/** A printed line of a table or a frame: across the page where `y1 === y2`, down it where `x1 === x2`. */
export interface Rule {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

/** What stands on a clean page, in its pixels and in no particular order. Plain JSON. */
export interface PageText {
  width: number;
  height: number;
  source: TextSource;
  lines: TextLine[];
  rules: Rule[];
}

/** A flat, upright page as families see it, with its text. */
export interface CleanPage {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
  text: PageText;
}
