import { setMaxListeners } from 'node:events';
import { availableParallelism, homedir } from 'node:os';
import { join } from 'node:path';
import type { OcrEngine } from '@otayori/core/wire/reading';
import { DETECTOR, RECOGNISER } from './models/catalogue';
import { ensureModels } from './models/download';
import { chooseEngine } from './models/engine-choice';
import type { ReaderStatus } from './models/status';
import type { NoticeReader } from './notice-reader';
import type { PageReader } from './page-reader';
import { Pool } from './processes/pool';
import { readPage, type Workshop } from './processes/read-page';
import type { ReaderOptions } from './reader-options';

export interface Reader extends PageReader {
  /** The default one, which works in this reader's light processes, or else the operator's model server. */
  noticeReader: NoticeReader;
}

/** A process that passes its cap is ended, and the file that drove it there is refused. */
const MEMORY_MB = { light: 800, ocr: 1024, heic: 2048 };
/** Each OCR process holds its own copy of the model, so a large machine is not filled unasked. */
const MOST_DEFAULT_CORES = 4;

/** If work that is done ahead of need fails, the task that needs it will fail too, and say why. */
const inAdvance = (work: Promise<void>) => void work.catch(() => {});

/** Unless `lazy`, it resolves once an engine is loaded and a page can be read. */
export async function openPageReader(options: ReaderOptions = {}): Promise<Reader> {
  const {
    modelsDir = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'otayori', 'models'),
    hubUrl = 'https://huggingface.co',
    cores = Math.min(availableParallelism(), MOST_DEFAULT_CORES),
  } = options;
  const light = new Pool({ size: 2, memoryMb: MEMORY_MB.light });
  const ocr = new Pool({ size: cores, memoryMb: MEMORY_MB.ocr });
  const heic = new Pool({ size: 1, memoryMb: MEMORY_MB.heic, singleUse: true });
  const closing = new AbortController();
  let engine: OcrEngine = options.engine ?? 'tesseract';
  let chosen: Promise<void> | undefined;
  let pagesBegun = 0;

  const onStatus = (status: ReaderStatus) => {
    if (status.kind === 'engine') engine = status.engine;
    options.onStatus?.(status);
  };
  const onProgress = (receivedBytes: number, totalBytes: number) =>
    onStatus({ kind: 'download', receivedBytes, totalBytes });
  const download = { models: [DETECTOR, RECOGNISER], modelsDir, hubUrl, signal: closing.signal, onProgress };
  const workshop: Workshop = {
    ocr,
    heic,
    async chooseEngine() {
      chosen ??= chooseEngine({
        only: options.engine,
        modelsDir,
        ensureModels: () => ensureModels(download),
        onStatus,
        signal: closing.signal,
      }).then(() => {
        // A second process loads the engine while the first prepares the page, and then shares its lines.
        if (options.lazy && cores > 1) inAdvance(ocr.run('warmUp', [{ engine, modelsDir, cores }]));
      });
      await chosen;
      return { engine, modelsDir, cores };
    },
  };

  const textReader: NoticeReader = {
    read: (pages, { capturedOn, signal }) =>
      light.run('extractNotice', [pages.map(({ text }) => text), capturedOn], { signal, rank: 1 }),
  };
  const reader: Reader = {
    capacity: cores,
    engine: () => engine,
    admit: (file, { signal } = {}) => light.run('admit', [file], { signal }),
    readPage(file, index, { signal } = {}) {
      if (options.lazy && pagesBegun === 0) inAdvance(light.run('warmUpLight', []));
      // Every batch of the page's lines listens to it.
      if (signal) setMaxListeners(0, signal);
      return readPage(workshop, file, index, { signal, rank: pagesBegun++ });
    },
    noticeReader: options.modelServer
      ? (await import('./model-server/model-server-reader')).modelServerReader(options.modelServer, textReader)
      : textReader,
    async close() {
      closing.abort();
      await Promise.all([light.close(), ocr.close(), heic.close()]);
    },
  };
  if (options.lazy) return reader;

  try {
    await workshop.chooseEngine();
    await Promise.all([light.run('warmUpLight', []), ocr.keepWarm('warmUp', () => [{ engine, modelsDir, cores }])]);
    return reader;
  } catch (error) {
    await reader.close();
    throw error;
  }
}
