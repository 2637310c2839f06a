import type { Box } from '@otayori/core/wire/reading';
import type { Page } from '@playwright/test';
import type { PageText } from '../src/page';
import { charactersOf } from '../src/pdf/characters';
import { drawingsOf } from '../src/pdf/drawings';
import { type Pdfium, withBytes } from '../src/pdf/pdfium';
import { linesOf } from '../src/pdf/text-lines';
import { boxOut, type View, viewOf } from '../src/pdf/view';
import { MARK_ADDRESS, type MarkedNotice } from './corpus';
import { htmlOf } from './html';

/** Where the words of some marks are printed. */
export interface MarkedBox {
  box: Box;
  marks: number[];
}

export interface PrintedPage {
  text: PageText;
  marked: MarkedBox[];
}

const PAGE_SIDE = 2000;
const LONGEST_ADDRESS = 128;

/** The browser keeps each link's place in the PDF, line by line. */
function markedBoxesOf(pdfium: Pdfium, document: number, page: number, view: View): MarkedBox[] {
  const { api, out, heap } = pdfium;
  return Array.from({ length: api.FPDFPage_GetAnnotCount(page) }, (_, index) => {
    const annotation = api.FPDFPage_GetAnnot(page, index);
    const action = api.FPDFLink_GetAction(api.FPDFAnnot_GetLink(annotation));
    const address = withBytes(pdfium, new Uint8Array(LONGEST_ADDRESS), (text) => {
      const length = api.FPDFAction_GetURIPath(document, action, text, LONGEST_ADDRESS);
      return Buffer.from(heap.HEAPU8.subarray(text, text + length - 1)).toString();
    });
    api.FPDFAnnot_GetRect(annotation, out);
    const box = boxOut(pdfium, view.matrix);
    api.FPDFPage_CloseAnnot(annotation);
    return { box, marks: address.slice(MARK_ADDRESS.length).split(',').map(Number) };
  });
}

/** Prints a notice, and reads its text layer without drawing it. A message is laid out as a screenshot would be. */
export async function print(notice: MarkedNotice, tab: Page, pdfium: Pdfium): Promise<PrintedPage[]> {
  await tab.setContent(htmlOf(notice));
  const file = await tab.pdf({ preferCSSPageSize: true });
  const { api } = pdfium;
  return withBytes(pdfium, file, (pointer) => {
    const document = api.FPDF_LoadMemDocument(pointer, file.length, '');
    const pages = Array.from({ length: api.FPDF_GetPageCount(document) }, (_, index): PrintedPage => {
      const page = api.FPDF_LoadPage(document, index);
      const view = viewOf(pdfium, page, PAGE_SIDE, 0);
      const { hiddenText, rules } = drawingsOf(pdfium, page, view);
      const lines = linesOf(charactersOf(pdfium, page, view, hiddenText));
      const marked = markedBoxesOf(pdfium, document, page, view);
      api.FPDF_ClosePage(page);
      const source = notice.layout === 'message' ? 'ppocr' : 'pdf';
      return { text: { width: view.width, height: view.height, source, lines, rules }, marked };
    });
    api.FPDF_CloseDocument(document);
    return pages;
  });
}
