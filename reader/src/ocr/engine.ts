import type { Bitmap } from '../intake/bitmap';
import type { Trace } from './trace';

/** A character in a strip, whose centre is `x` pixels from the strip's left. */
export interface Mark {
  text: string;
  x: number;
  confidence: number;
}

/** What an OCR engine must do. Everything around these steps is shared by both engines. */
export interface Engine {
  /** Where lines and columns of text stand on a flat grey page, or on that `share` of one, whichever way up. */
  findLines(page: Bitmap, share: number): Promise<Trace[]>;
  /** Reads one line, dark on light. The glyphs of a `vertical` one lie on their left sides. */
  readStrip(strip: Bitmap, vertical: boolean): Promise<Mark[]>;
  /** Reads one as cheaply as may be, where only the confidence matters. */
  glance(strip: Bitmap): Promise<Mark[]>;
  close(): Promise<void>;
}

/** Whether a character is printed at about half the width of a kanji. */
export function isNarrow(character: string): boolean {
  return character.charCodeAt(0) < 0x2000;
}
