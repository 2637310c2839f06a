import type { Box } from '@otayori/core/wire/reading';
import { centreX, centreY } from '../layout/geometry';
import { doubleOut, type Pdfium } from './pdfium';
import { apply, boxOut, matrixOut, multiply, type View } from './view';

/** The share of an em that stands above the baseline in Japanese type. */
export const ASCENT = 0.88;

export interface Character {
  /** Empty where the font does not say which character it draws. */
  text: string;
  /** The em square, whatever line spacing the font asks for. */
  box: Box;
  /** How far it is turned clockwise. */
  quarterTurns: number;
  afterSpace: boolean;
  font: number;
}

/** Kangxi radicals (⽉), compatibility ideographs, ligatures and vertical punctuation: NFKC gives the usual form. */
const PRESENTATION_FORM = /[\u2f00-\u2fd5\uf900-\ufb06\ufe10-\ufe18\ufe33-\ufe48]/;
/** The supplementary radicals that fonts map everyday kanji to. NFKC leaves them alone. */
const RADICALS = '⺟⺠⻁⻄⻑⻘⻝⻣⻤⻨⻩⻫⻭⻯⻲︙︰︱';
const KANJI = '母民虎西長青食骨鬼麦黄斉歯竜亀…‥―';
/** Word draws bullets from Symbol and Wingdings, whose codes fall in this private range. */
const DINGBAT = /[\uf020-\uf0ff]/;
const UNKNOWN = /[\p{Cc}\p{Co}\p{Cn}\p{Cs}\ufffd]/u;
/** PDFium reports a hyphen at the end of a line as U+0002. */
const LINE_END_HYPHEN = 2;

function usualForm(printed: string): string {
  if (DINGBAT.test(printed)) return '・';
  if (UNKNOWN.test(printed)) return '';
  return KANJI[RADICALS.indexOf(printed)] ?? (PRESENTATION_FORM.test(printed) ? printed.normalize('NFKC') : printed);
}

/** The visible characters of a page, in the order in which it draws them. */
export function charactersOf(pdfium: Pdfium, page: number, view: View, hiddenText: Set<number>): Character[] {
  const { api } = pdfium;
  const layer = api.FPDFText_LoadPage(page);
  const characters: Character[] = [];
  const sheet = { x: 0, y: 0, width: view.width, height: view.height };
  let afterSpace = false;
  try {
    const count = api.FPDFText_CountChars(layer);
    for (let index = 0; index < count; index++) {
      const object = api.FPDFText_GetTextObject(layer, index);
      if (hiddenText.has(object) || api.FPDFText_IsGenerated(layer, index) === 1) continue;
      const unmapped = api.FPDFText_HasUnicodeMapError(layer, index) === 1;
      const code = api.FPDFText_GetUnicode(layer, index);
      let printed = code === LINE_END_HYPHEN ? '-' : String.fromCodePoint(Math.min(code, 0x10ffff));
      if (/[\ud800-\udbff]/.test(printed)) printed += String.fromCharCode(api.FPDFText_GetUnicode(layer, ++index));
      if (!unmapped && /[\s\p{Cf}\p{Variation_Selector}]/u.test(printed)) {
        afterSpace ||= /\s/.test(printed);
        continue;
      }
      const { box, quarterTurns } = placeOf(pdfium, layer, index, view);
      const [x, y] = [centreX(box), centreY(box)];
      if (!(x >= 0 && y >= 0 && x <= sheet.width && y <= sheet.height && box.height > 0)) continue;
      const font = api.FPDFTextObj_GetFont(object);
      characters.push({ text: unmapped ? '' : usualForm(printed), box, quarterTurns, afterSpace, font });
      afterSpace = false;
    }
  } finally {
    api.FPDFText_ClosePage(layer);
  }
  return characters;
}

function placeOf(pdfium: Pdfium, layer: number, index: number, view: View): { box: Box; quarterTurns: number } {
  const { api, out } = pdfium;
  api.FPDFText_GetMatrix(layer, index, out);
  const [a, b, c, d] = multiply(matrixOut(pdfium), view.matrix);
  const quarterTurns = (Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4;
  api.FPDFText_GetLooseCharBox(layer, index, out);
  const loose = boxOut(pdfium, view.matrix);
  const em = Math.abs(api.FPDFText_GetFontSize(layer, index)) * Math.hypot(c, d);
  api.FPDFText_GetCharOrigin(layer, index, out, out + 8);
  const [x, y] = apply(view.matrix, doubleOut(pdfium, 0), doubleOut(pdfium, 1));
  // A Type 3 font may keep its scale in a matrix of its own, so that the size says nothing.
  const sizeHolds = em > 0.3 * loose.height && em < 12 * Math.max(loose.width, loose.height);
  if (sizeHolds && quarterTurns === 0) return { box: { ...loose, y: y - ASCENT * em, height: em }, quarterTurns };
  if (sizeHolds && quarterTurns === 1) return { box: { ...loose, x: x - (1 - ASCENT) * em, width: em }, quarterTurns };
  return { box: loose, quarterTurns };
}
