import { setTimeout as sleep } from 'node:timers/promises';
import type { OcrEngine } from '@otayori/core/wire/reading';
import type { ReaderStatus } from './status';

export interface EngineChoice {
  engine: OcrEngine;
  modelsDir: string;
  cores: number;
}

export interface EngineSearch {
  /** The only engine allowed, if the operator named one. */
  only?: OcrEngine;
  modelsDir: string;
  /** Puts PP-OCR's files into `modelsDir`, or rejects with the reason. */
  ensureModels(): Promise<void>;
  onStatus(status: ReaderStatus): void;
  /** Ends the search for the better engine. */
  signal: AbortSignal;
  /** How long a start waits for a download that is under way. */
  patienceMs?: number;
  /** The first pause between attempts, which doubles up to thirty times that. */
  retryMs?: number;
}

function reasonOf(error: unknown): string {
  const { message, cause } = error as Error;
  return (cause instanceof Error && cause.message) || message;
}

/**
 * Settles on an engine. Where that is the built-in one only for want of the model, the search goes on, and a later
 * `engine` status tells of the change.
 */
export async function chooseEngine(search: EngineSearch): Promise<void> {
  const { only, modelsDir, ensureModels, onStatus, signal, patienceMs = 60_000, retryMs = 60_000 } = search;
  const use = (engine: OcrEngine, message: string) => onStatus({ kind: 'engine', engine, message: `OCR: ${message}` });
  const usePpocr = () => use('ppocr', 'PP-OCRv6.');
  if (only === 'tesseract') return use(only, 'the built-in engine (Tesseract), as OTAYORI_OCR asks.');

  const advice =
    'To get it, let this machine reach huggingface.co, or put the repositories PaddlePaddle/PP-OCRv6_small_det_onnx ' +
    `and PaddlePaddle/PP-OCRv6_small_rec_onnx, each in a folder of its name, into ${modelsDir} (OTAYORI_MODELS).`;
  const attempt = () => ensureModels().then(() => null, reasonOf);
  const first = attempt();
  const slow = () => sleep(patienceMs, 'it is still downloading', { ref: false });
  const problem = await (only ? first : Promise.race([first, slow()]));
  if (problem === null) return usePpocr();
  if (only)
    throw new Error(
      `OTAYORI_OCR is ppocr, but its model is missing or damaged, and the download failed: ${problem}. ${advice}`,
    );
  use(
    'tesseract',
    `the built-in engine (Tesseract), which reads less well, until PP-OCRv6 is here: ${problem}. ${advice}`,
  );

  const keepTrying = async () => {
    let pause = retryMs;
    for (let failed = await first; failed !== null; failed = await attempt()) {
      await sleep(pause, undefined, { ref: false, signal });
      pause = Math.min(pause * 2, retryMs * 30);
    }
    usePpocr();
  };
  keepTrying().catch((error) => {
    if (!signal.aborted) throw error;
  });
}
