import type { Box } from '@otayori/core/wire/reading';
import sharp, { type Sharp } from 'sharp';
import type { CleanPage, PageText } from '../page';
import type { Pdfium } from '../pdf/pdfium';
import { readPdfPage } from '../pdf/read-pdf-page';
import type { PagePixels } from '../pdf/view';
import { typesetText } from '../typeset/typeset-text';
import type { Bitmap } from './bitmap';
import { encodePage } from './encode';
import { bitmapOf } from './resample';

/** A PDF's page is a scan, or has text of its own and perhaps some pictures that hold more. */
export type DrawnPage = { scan: Bitmap } | { page: CleanPage; unread?: { picture: Bitmap; parts: Box[] } };

function pipelineFor({ data, width, height }: PagePixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
}

async function cleanPageOf(pixels: PagePixels, text: PageText): Promise<CleanPage> {
  return { ...(await encodePage(() => pipelineFor(pixels))), text };
}

export async function drawPdfPage(pdfium: Pdfium, file: Uint8Array, index: number): Promise<DrawnPage> {
  const { pixels, text, ocrParts } = readPdfPage(pdfium, file, index);
  if (!text) return { scan: await bitmapOf(pipelineFor(pixels), 3) };
  const page = await cleanPageOf(pixels, text);
  if (ocrParts.length === 0) return { page };
  return { page, unread: { picture: await bitmapOf(pipelineFor(pixels), 3), parts: ocrParts } };
}

export async function drawText(pdfium: Pdfium, file: Uint8Array): Promise<CleanPage[]> {
  const pages: CleanPage[] = [];
  for (const { pixels, text } of typesetText(pdfium, new TextDecoder().decode(file)))
    pages.push(await cleanPageOf(pixels, text));
  return pages;
}
