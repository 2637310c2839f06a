import type { Box } from '@otayori/core/wire/reading';
import type { Bitmap } from '../intake/bitmap';
import { ASCENT } from '../pdf/characters';
import { bundledFont, floatOut, type Pdfium, type Weight, withBytes } from '../pdf/pdfium';
import { render } from '../pdf/view';

export type Colour = readonly [red: number, green: number, blue: number];

export interface Lettering {
  text: string;
  /** The top left corner of the first em square. */
  x: number;
  y: number;
  size: number;
  colour: Colour;
  weight: Weight;
}

export interface Drawing {
  width: number;
  height: number;
  panels: { box: Box; colour: Colour }[];
  letterings: Lettering[];
}

/** Draws with the bundled typeface, so that it works on a machine that has no fonts. */
export interface Canvas {
  /** In ems. */
  widthOf(text: string): number;
  draw(drawing: Drawing): Bitmap;
  close(): void;
}

const TRUE_TYPE = 2;
const FILL = 1;
/** The typeface has no emoji. Each keeps its place as a blank. */
const drawable = (text: string): string => text.replace(/[\u{10000}-\u{10ffff}]|\p{Emoji_Presentation}/gu, '　');

export function openCanvas(pdfium: Pdfium): Canvas {
  const { api } = pdfium;
  const document = api.FPDF_CreateNewDocument();
  const fonts = new Map<Weight, number>();
  const widths = new Map<string, number>();

  const fontOf = (weight: Weight): number => {
    if (!fonts.has(weight)) {
      const file = bundledFont(weight);
      fonts.set(
        weight,
        withBytes(pdfium, file, (data) => api.FPDFText_LoadFont(document, data, file.length, TRUE_TYPE, true)),
      );
    }
    return fonts.get(weight) ?? 0;
  };
  const advanceOf = (letter: string): number => {
    if (!widths.has(letter)) {
      api.FPDFFont_GetGlyphWidth(fontOf('regular'), letter.charCodeAt(0), 1, pdfium.out);
      widths.set(letter, floatOut(pdfium, 0));
    }
    return widths.get(letter) ?? 1;
  };

  return {
    widthOf: (text) => [...drawable(text)].reduce((sum, letter) => sum + advanceOf(letter), 0),
    draw({ width, height, panels, letterings }) {
      const page = api.FPDFPage_New(document, 0, width, height);
      const paint = (object: number, colour: Colour): void => {
        api.FPDFPageObj_SetFillColor(object, ...colour, 255);
        api.FPDFPage_InsertObject(page, object);
      };
      for (const { box, colour } of panels) {
        const panel = api.FPDFPageObj_CreateNewRect(box.x, height - box.y - box.height, box.width, box.height);
        api.FPDFPath_SetDrawMode(panel, FILL, false);
        paint(panel, colour);
      }
      for (const { text, x, y, size, colour, weight } of letterings) {
        const object = api.FPDFPageObj_CreateTextObj(document, fontOf(weight), size);
        withBytes(pdfium, Buffer.from(`${drawable(text)}\0`, 'utf16le'), (units) =>
          api.FPDFText_SetText(object, units),
        );
        api.FPDFPageObj_Transform(object, 1, 0, 0, 1, x, height - y - ASCENT * size);
        paint(object, colour);
      }
      const pixels = render(pdfium, page, { width, height, quarterTurns: 0 });
      api.FPDF_ClosePage(page);
      return pixels;
    },
    close() {
      for (const font of fonts.values()) api.FPDFFont_Close(font);
      api.FPDF_CloseDocument(document);
    },
  };
}
