import { LIMITS } from '@otayori/core/limits';
import type { Bitmap } from '../intake/bitmap';
import { partedLines } from '../language/line-breaks';
import { boxAround } from '../layout/geometry';
import type { PageText, TextLine } from '../page';
import type { Pdfium } from '../pdf/pdfium';
import { Refusal } from '../refusal';
import { type Canvas, type Colour, openCanvas } from './canvas';
import { wrap } from './wrap';

const SIZE = 34;
const LEADING = 54;
const MARGIN = 70;
/** In ems. Mail is commonly broken by hand at 35 full-width characters. */
const MEASURE = 36;
const WIDTH = MEASURE * SIZE + 2 * MARGIN;
const LINES_A_PAGE = Math.floor((LIMITS.cleanPageSide - 2 * MARGIN) / LEADING);
const FEWEST_LINES = 12;
const INK: Colour = [28, 28, 30];
/** A forwarded mail has these before each line, once for each time that it was passed on. */
const QUOTE_MARKS = /^(?:> ?)+/gm;

interface Row {
  text: string;
  wrapped: boolean;
}

/** The writer's lines, without what cannot be drawn. Throws a `Refusal` where there are none or too many. */
export function linesOfText(pasted: string): string[] {
  const lines = pasted
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replaceAll('\t', '　')
    .replaceAll('\u00a0', ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cf}\p{Cs}\p{Variation_Selector}]/gu, '')
    .replace(QUOTE_MARKS, '')
    .trim()
    .split('\n')
    .flatMap(partedLines)
    .map((line) => line.trimEnd())
    .filter((line, index, all) => line !== '' || all[index - 1] !== '');
  if (lines[0] === '') throw new Refusal('NO_TEXT', 'There is no text to read.');
  if (lines.length > LIMITS.textLines) {
    throw new Refusal('FILE_TOO_LARGE', `This text has ${lines.length} lines, and the limit is ${LIMITS.textLines}.`);
  }
  return lines;
}

/** Sets pasted text as pages, one at a time, keeping its line breaks. */
export function* typesetText(pdfium: Pdfium, pasted: string): Generator<{ pixels: Bitmap; text: PageText }> {
  const written = linesOfText(pasted);
  const canvas = openCanvas(pdfium);
  try {
    const paragraphs = written.map((line) =>
      wrap(line, MEASURE, canvas.widthOf).map((text, index, all) => ({ text, wrapped: index < all.length - 1 })),
    );
    for (const rows of paginate(paragraphs)) yield pageOf(rows, canvas);
  } finally {
    canvas.close();
  }
}

/** A paragraph stays whole where it fits on a page. */
function paginate(paragraphs: Row[][]): Row[][] {
  const pages: Row[][] = [];
  let page: Row[] = [];
  for (const paragraph of paragraphs) {
    for (const [index, row] of paragraph.entries()) {
      const needed = index === 0 && paragraph.length <= LINES_A_PAGE ? paragraph.length : 1;
      if (page.length + needed > LINES_A_PAGE) {
        pages.push(page);
        page = [];
      }
      page.push(row);
    }
  }
  return [...pages, page];
}

function pageOf(rows: Row[], canvas: Canvas): { pixels: Bitmap; text: PageText } {
  const height = Math.max(FEWEST_LINES, rows.length) * LEADING + 2 * MARGIN;
  const placed = rows
    .map((row, index) => ({ ...row, y: MARGIN + index * LEADING }))
    .filter(({ text }) => text.trim() !== '');
  const lines = placed.map(({ text, wrapped, y }): TextLine => {
    let x = MARGIN;
    const glyphs = [...text].map((letter) => {
      const box = { x, y, width: canvas.widthOf(letter) * SIZE, height: SIZE };
      x += box.width;
      return { text: letter, box, confidence: 1 };
    });
    const inked = glyphs.slice(glyphs.findIndex((glyph) => glyph.text.trim() !== ''));
    return { glyphs: inked, box: boxAround(inked), vertical: false, wrapped };
  });
  const letterings = placed.map(({ text, y }) => ({
    text,
    x: MARGIN,
    y,
    size: SIZE,
    colour: INK,
    weight: 'regular' as const,
  }));
  return {
    pixels: canvas.draw({ width: WIDTH, height, panels: [], letterings }),
    text: { width: WIDTH, height, source: 'text', lines, rules: [] },
  };
}
