import { LIMITS } from '@otayori/core/limits';
import { Refusal } from '../refusal';
import { type Pdfium, withBytes } from './pdfium';

/** FPDF_ERR_PASSWORD, and FPDF_ERR_SECURITY for a certificate or rights server. */
const LOCKED = [4, 5];

const damaged = (): Refusal =>
  new Refusal('FILE_UNREADABLE', 'This PDF is damaged or was cut short. Download or save it again.');

/** Copy protection is no obstacle: only a password to open the file is. */
function withDocument<T>(pdfium: Pdfium, file: Uint8Array, use: (document: number, pageCount: number) => T): T {
  const { api } = pdfium;
  return withBytes(pdfium, file, (pointer) => {
    const document = api.FPDF_LoadMemDocument(pointer, file.length, '');
    if (document === 0) {
      if (!LOCKED.includes(api.FPDF_GetLastError())) throw damaged();
      throw new Refusal('PDF_PASSWORD', 'This PDF needs a password. Save a copy without one, or take a screenshot.');
    }
    try {
      const pageCount = api.FPDF_GetPageCount(document);
      if (pageCount < 1) throw damaged();
      if (pageCount > LIMITS.pdfPages) {
        throw new Refusal('TOO_MANY_PAGES', `This PDF has ${pageCount} pages, and the limit is ${LIMITS.pdfPages}.`);
      }
      return use(document, pageCount);
    } finally {
      api.FPDF_CloseDocument(document);
    }
  });
}

/** Throws a `Refusal` for a PDF that is locked, damaged or too long. */
export function countPdfPages(pdfium: Pdfium, file: Uint8Array): number {
  return withDocument(pdfium, file, (document, pageCount) => {
    for (let index = 0; index < pageCount; index++) {
      if (!pdfium.api.FPDF_GetPageSizeByIndexF(document, index, pdfium.out)) throw damaged();
    }
    return pageCount;
  });
}

export function withPage<T>(pdfium: Pdfium, file: Uint8Array, index: number, use: (page: number) => T): T {
  return withDocument(pdfium, file, (document) => {
    const page = pdfium.api.FPDF_LoadPage(document, index);
    if (page === 0) throw damaged();
    try {
      return use(page);
    } finally {
      pdfium.api.FPDF_ClosePage(page);
    }
  });
}
