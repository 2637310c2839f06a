import type { Bitmap } from '../intake/bitmap';
import type { PageImages } from '../intake/encode';
import { sniff } from '../intake/sniff';
import type { EngineChoice } from '../models/engine-choice';
import type { Strip } from '../ocr/strip';
import type { Survey } from '../ocr/survey';
import type { CleanPage, PageText } from '../page';
import { withRecognised } from '../pdf/with-recognised';
import { Refusal } from '../refusal';
import type { HandOver } from './messages';
import type { Pool, RunOptions } from './pool';

export interface Workshop {
  ocr: Pool;
  heic: Pool;
  chooseEngine(): Promise<EngineChoice>;
}

/** In pixels of strip: less is not worth a message to another process. */
const SMALLEST_BATCH = 500;
/** A picture reads if it has this many characters that the engine is sure of, and they are this share of all. */
const LEGIBLE = { confidence: 0.8, count: 4, share: 0.4 };

/** Batches that grow smaller towards the end, so that all the processes finish a page together. */
function batchesOf(strips: Strip[], processes: number): Strip[][] {
  let left = strips.reduce((sum, { bitmap }) => sum + bitmap.width, 0);
  let room = 0;
  const batches: Strip[][] = [];
  for (const strip of strips) {
    if (room <= 0) {
      batches.push([]);
      room = Math.max(SMALLEST_BATCH, left / (2 * processes));
    }
    batches.at(-1)?.push(strip);
    room -= strip.bitmap.width;
    left -= strip.bitmap.width;
  }
  return batches;
}

async function readSurvey(
  pool: Pool,
  { strips, rules, width, height }: Survey,
  choice: EngineChoice,
  options: RunOptions,
): Promise<PageText> {
  const read = await Promise.all(
    batchesOf(strips, pool.size).map((batch) => pool.run('readStrips', [batch, choice], { ...options, brief: true })),
  );
  return { width, height, source: choice.engine, lines: read.flat(), rules };
}

async function readPicture(
  { ocr, chooseEngine }: Workshop,
  source: Uint8Array | Bitmap,
  options: RunOptions,
): Promise<CleanPage[]> {
  const choice = await chooseEngine();
  const texts: Promise<PageText>[] = [];
  const onHandOver = ({ survey }: HandOver) => {
    const text = readSurvey(ocr, survey, choice, options);
    // It may fail before it is awaited.
    text.catch(() => {});
    texts.push(text);
  };
  const images = await ocr.run('preparePicture', [source, choice], { ...options, onHandOver });
  return (await Promise.all(texts)).map((text, index) => ({ ...(images[index] as PageImages), text }));
}

async function readPdf(workshop: Workshop, file: Uint8Array, index: number, options: RunOptions): Promise<CleanPage[]> {
  const drawn = await workshop.ocr.run('drawPdfPage', [file, index], options);
  if ('scan' in drawn) return readPicture(workshop, drawn.scan, options);
  const { page, unread } = drawn;
  if (!unread) return [page];
  const choice = await workshop.chooseEngine();
  const survey = await workshop.ocr.run('surveyParts', [unread.picture, unread.parts, choice], options);
  return [{ ...page, text: withRecognised(page.text, await readSurvey(workshop.ocr, survey, choice, options)) }];
}

function isLegible(pages: CleanPage[]): boolean {
  const glyphs = pages.flatMap(({ text }) => text.lines.flatMap((line) => line.glyphs));
  const sure = glyphs.filter(({ confidence }) => confidence >= LEGIBLE.confidence).length;
  return sure >= Math.max(LEGIBLE.count, glyphs.length * LEGIBLE.share);
}

/** Leads one page through the processes. Its lines are shared out, so idle processes help with a page that is alone. */
export async function readPage(
  workshop: Workshop,
  file: Uint8Array,
  index: number,
  options: RunOptions,
): Promise<CleanPage[]> {
  const mime = sniff(file);
  if (mime === 'application/pdf') return readPdf(workshop, file, index, options);
  if (mime === 'text/plain') return workshop.ocr.run('drawText', [file], options);
  const source = mime === 'image/heic' ? await workshop.heic.run('decodeHeic', [file], options) : file;
  const pages = await readPicture(workshop, source, options);
  if (isLegible(pages)) return pages;
  throw new Refusal('NO_TEXT', 'No text can be read in this picture: it is blurred, too dark or empty. Take it again.');
}
