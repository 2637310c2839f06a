import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import type { Bitmap } from '../../intake/bitmap';
import type { Engine, Mark } from '../engine';
import { findLines } from './find-lines';

type Language = 'jpn' | 'jpn_vert' | 'eng';

const PAD = Number(process.env.X_PAD ?? 0);

async function startWorker(language: Language): Promise<Tesseract.Worker> {
  const data = dirname(createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}/package.json`));
  // Without `langPath` it would go to a CDN, and with a cache it would write into the working folder.
  const worker = await Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: (process.env.X_PSM ?? Tesseract.PSM.RAW_LINE) as any,
    tessedit_do_invert: '0',
  });
  return worker;
}

function portableGreyMap({ data, width, height }: Bitmap): Buffer {
  return Buffer.concat([
    Buffer.from(`P5\n${width} ${height + 2 * PAD}\n255\n`),
    Buffer.alloc(width * PAD, 255),
    data,
    Buffer.alloc(width * PAD, 255),
  ]);
}

async function marksIn(worker: Tesseract.Worker, strip: Bitmap): Promise<Mark[]> {
  const { data } = await worker.recognize(portableGreyMap(strip), {}, { blocks: true, text: false });
  const words = (data.blocks ?? []).flatMap(({ paragraphs }) =>
    paragraphs.flatMap(({ lines }) => lines.flatMap((line) => line.words)),
  );
  const marks: Mark[] = [];
  for (const { symbols, confidence } of words) {
    symbols.forEach(({ text, bbox, confidence: c }, index) => {
      const before = marks.at(-1);
      const x = Math.max((bbox.x0 + bbox.x1) / 2, (before?.x ?? 0) + 4);
      if (index === 0 && before && /[!-~]/.test(before.text) && /[!-~]/.test(text))
        marks.push({ text: ' ', x: (before.x + x) / 2, confidence: 1 });
      marks.push(...[...text].map((one) => ({ text: one, x, confidence: Math.max(0, 1 - (100 - c) / 20) })));
    });
  }
  return marks;
}

const meanConfidence = (marks: Mark[]) =>
  marks.reduce((sum, { confidence }) => sum + confidence, 0) / (marks.length || 1);

/** The engine that comes with the package. Each language is loaded when a line first needs it. */
export async function openTesseract(): Promise<Engine> {
  const workers = new Map<Language, Tesseract.Worker>([['jpn', await startWorker('jpn')]]);
  const read = async (language: Language, strip: Bitmap) => {
    if (!workers.has(language)) workers.set(language, await startWorker(language));
    return marksIn(workers.get(language)!, strip);
  };
  return {
    findLines: async (page) => findLines(page),
    glance: (strip) => read('jpn', strip),
    async readStrip(strip, vertical) {
      const marks = await read(vertical ? 'jpn_vert' : 'jpn', strip);
      const latin = marks.filter(({ text }) => /[a-z ]/i.test(text)).length;
      if (vertical || latin < 3 || latin < marks.length * 0.4) return marks;
      const english = await read('eng', strip);
      return meanConfidence(english) > meanConfidence(marks) - 0.02 ? english : marks;
    },
    async close() {
      await Promise.all([...workers.values()].map((worker) => worker.terminate()));
    },
  };
}
