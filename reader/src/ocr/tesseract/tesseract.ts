import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import type { Bitmap } from '../../intake/bitmap';
import { bitmapOf, pipelineOf } from '../../intake/resample';
import type { Engine, Mark } from '../engine';
import { sharpened } from '../sharpen';
import { alignToInk } from './align';
import { betterOfBoth } from './better-of-both';
import { findLines } from './find-lines';
import { takeOutSigns, withoutStandIns } from './signs';

type Language = 'jpn' | 'jpn_vert' | 'eng';

/** White around the strip, in its pixels, and how far it is widened. Each gives Tesseract a slightly different picture. */
interface Framing {
  side: number;
  top: number;
  stretch: number;
  /** Sharpening parts ゛ from ゜, but can break a dense kanji in two. */
  sharp: boolean;
}

/** A line is read in each of these in turn, until every character has been read with this confidence. */
const FRAMINGS: [Framing, ...Framing[]] = [
  { side: 0, top: 2, stretch: 0.92, sharp: false },
  { side: 2, top: 5, stretch: 1, sharp: true },
  { side: 0, top: 0, stretch: 0.85, sharp: true },
];
const SURE = 0.75;

async function startWorker(language: Language): Promise<Tesseract.Worker> {
  const data = dirname(createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}/package.json`));
  // Without `langPath` it would go to a CDN, and with a cache it would write into the working folder.
  const worker = await Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.RAW_LINE,
    tessedit_do_invert: '0',
  });
  return worker;
}

async function marksIn(worker: Tesseract.Worker, strip: Bitmap, { side, top, stretch }: Framing): Promise<Mark[]> {
  const framed = pipelineOf(strip)
    .resize(Math.round(strip.width * stretch), strip.height, { fit: 'fill' })
    .extend({ left: side, right: side, top, bottom: top, background: 'white' });
  const { data: pixels, width, height } = await bitmapOf(framed, 1);
  const greyMap = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
  const { data } = await worker.recognize(greyMap, {}, { blocks: true, text: false });
  const words = (data.blocks ?? []).flatMap(({ paragraphs }) =>
    paragraphs.flatMap(({ lines }) => lines.flatMap((line) => line.words)),
  );
  const marks: Mark[] = [];
  for (const { symbols } of words) {
    symbols.forEach(({ text, bbox, confidence }, index) => {
      const x = ((bbox.x0 + bbox.x1) / 2 - side) / stretch;
      // It parts Japanese into words too, where no space is printed.
      if (index === 0 && /^[!-~]{2}/.test((marks.at(-1)?.text ?? '') + text))
        marks.push({ text: ' ', x, confidence: 1 });
      // Its scale for a symbol runs from about 80, a guess, to 100.
      marks.push(...[...text].map((one) => ({ text: one, x, confidence: Math.max(0, (confidence - 80) / 20) })));
    });
  }
  // A wide blank comes back as an underscore.
  return marks.filter(({ text }) => text !== '_');
}

const meanConfidence = (marks: Mark[]) =>
  marks.reduce((sum, { confidence }) => sum + confidence, 0) / (marks.length || 1);

/** The engine that comes with the package. Each language is loaded when a line first needs it. */
export async function openTesseract(): Promise<Engine> {
  const workers = new Map<Language, Tesseract.Worker>([['jpn', await startWorker('jpn')]]);
  const look = async (language: Language, strip: Bitmap, framing: Framing) => {
    if (!workers.has(language)) workers.set(language, await startWorker(language));
    const shown = framing.sharp ? sharpened(strip) : strip;
    return alignToInk(shown, await marksIn(workers.get(language)!, shown, framing), language === 'jpn_vert');
  };
  const readWords = async (strip: Bitmap, vertical: boolean) => {
    let language: Language = vertical ? 'jpn_vert' : 'jpn';
    let marks = await look(language, strip, FRAMINGS[0]);
    const latin = marks.filter(({ text }) => /[a-z ]/i.test(text)).length;
    if (!vertical && latin >= 3 && latin >= marks.length * 0.4) {
      const english = await look('eng', strip, FRAMINGS[0]);
      if (meanConfidence(english) > meanConfidence(marks) - 0.02) [language, marks] = ['eng', english];
    }
    for (const framing of FRAMINGS.slice(1)) {
      if (marks.length > 0 && marks.every(({ confidence }) => confidence >= SURE)) break;
      marks = betterOfBoth(marks, await look(language, strip, framing));
    }
    return marks;
  };
  return {
    findLines: async (page) => findLines(page),
    glance: (strip) => marksIn(workers.get('jpn')!, strip, FRAMINGS[0]),
    async readStrip(strip, vertical) {
      const { signs, rest } = takeOutSigns(strip);
      return withoutStandIns([...(await readWords(rest, vertical)), ...signs].sort((a, b) => a.x - b.x));
    },
    async close() {
      await Promise.all([...workers.values()].map((worker) => worker.terminate()));
    },
  };
}
