import type { CalendarDate } from '@otayori/core/dates';
import type { Box } from '@otayori/core/wire/reading';
import type { Tagger } from '../extraction/tagger/tagger';
import type { Bitmap } from '../intake/bitmap';
import type { EngineChoice } from '../models/engine-choice';
import type { Engine } from '../ocr/engine';
import { placeGlyphs } from '../ocr/place-glyphs';
import type { Strip } from '../ocr/strip';
import type { Survey } from '../ocr/survey';
import type { PageText, TextLine } from '../page';
import type { Pdfium } from '../pdf/pdfium';

async function openEngine({ engine, modelsDir, cores }: EngineChoice): Promise<Engine> {
  if (engine === 'ppocr') return (await import('../ocr/ppocr/ppocr')).openPpocr(modelsDir, cores);
  return (await import('../ocr/tesseract/tesseract')).openTesseract();
}

/** What a reader process can do. Each task loads only what it needs, so a process that never does OCR stays light. */
export function createTasks(handOver: (survey: Survey) => Promise<void>) {
  let pdfium: Promise<Pdfium> | undefined;
  let tagger: Promise<Tagger> | undefined;
  let open: { name: string; engine: Engine } | undefined;
  const pdf = () => (pdfium ??= import('../pdf/pdfium').then(({ loadPdfium }) => loadPdfium()));
  const learnt = () => (tagger ??= import('../extraction/tagger/tagger').then(({ openTagger }) => openTagger()));
  const engineFor = async (choice: EngineChoice) => {
    if (open?.name !== choice.engine) {
      await open?.engine.close();
      open = undefined;
      open = { name: choice.engine, engine: await openEngine(choice) };
    }
    return open.engine;
  };

  return {
    async admit(file: Uint8Array) {
      const { admit } = await import('../intake/admit');
      return admit(file, async () => (await import('../pdf/document')).countPdfPages(await pdf(), file));
    },
    async warmUpLight() {
      await Promise.all([
        pdf(),
        learnt(),
        import('../intake/admit'),
        import('../intake/decode'),
        import('../extraction/extract-notice'),
      ]);
    },
    async extractNotice(pages: PageText[], capturedOn: CalendarDate) {
      const [{ extractNotice }, opened] = await Promise.all([import('../extraction/extract-notice'), learnt()]);
      return extractNotice(pages, capturedOn, opened);
    },
    async decodeHeic(file: Uint8Array) {
      return (await import('../intake/decode-heic')).decodeHeic(file);
    },
    async drawPdfPage(file: Uint8Array, index: number) {
      return (await import('../intake/draw')).drawPdfPage(await pdf(), file, index);
    },
    async drawText(file: Uint8Array) {
      return (await import('../intake/draw')).drawText(await pdf(), file);
    },
    async warmUp(choice: EngineChoice) {
      await Promise.all([engineFor(choice), pdf(), import('../intake/decode'), import('../ocr/prepare')]);
    },
    async preparePicture(source: Uint8Array | Bitmap, choice: EngineChoice) {
      const picture =
        source instanceof Uint8Array ? await (await import('../intake/decode')).decodePicture(source) : source;
      return (await import('../ocr/prepare')).preparePicture(picture, await engineFor(choice), handOver);
    },
    async surveyParts(page: Bitmap, parts: Box[], choice: EngineChoice) {
      return (await import('../ocr/prepare')).surveyParts(page, parts, await engineFor(choice));
    },
    async readStrips(strips: Strip[], choice: EngineChoice) {
      const engine = await engineFor(choice);
      const lines: TextLine[] = [];
      for (const strip of strips)
        lines.push(...placeGlyphs(strip, await engine.readStrip(strip.bitmap, strip.shape.vertical)));
      return lines;
    },
  };
}

export type Tasks = ReturnType<typeof createTasks>;
