import type { Box } from '@otayori/core/wire/reading';
import type { CleanPage } from '../page';
import type { Pdfium } from '../pdf/pdfium';
import { readPdfPage } from '../pdf/read-pdf-page';
import { typesetText } from '../typeset/typeset-text';
import type { Bitmap } from './bitmap';
import { encodePage } from './encode';

/** A PDF's page is a scan, or has text of its own and perhaps some pictures that hold more. */
export type DrawnPage = { scan: Bitmap } | { page: CleanPage; unread?: { picture: Bitmap; parts: Box[] } };

export async function drawPdfPage(pdfium: Pdfium, file: Uint8Array, index: number): Promise<DrawnPage> {
  const { pixels, text, ocrParts } = readPdfPage(pdfium, file, index);
  if (!text) return { scan: pixels };
  const page = { ...(await encodePage(pixels)), text };
  if (ocrParts.length === 0) return { page };
  return { page, unread: { picture: pixels, parts: ocrParts } };
}

export async function drawText(pdfium: Pdfium, file: Uint8Array): Promise<CleanPage[]> {
  const pages: CleanPage[] = [];
  for (const { pixels, text } of typesetText(pdfium, new TextDecoder().decode(file)))
    pages.push({ ...(await encodePage(pixels)), text });
  return pages;
}
