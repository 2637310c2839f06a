import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import type { OcrEngine } from '@otayori/core/wire/reading';
import { type ModelServer, modelServerFrom } from './model-server/settings';
import type { ReaderStatus } from './models/status';

export interface ReaderOptions {
  /** Holds a folder for each hub repository. By default it is in the user's cache. */
  modelsDir?: string;
  /** Allows only this engine. */
  engine?: OcrEngine;
  hubUrl?: string;
  /** How many cores OCR may use, with a process for each. */
  cores?: number;
  /** Takes the default `NoticeReader`'s place. */
  modelServer?: ModelServer;
  /** Starts nothing, and looks for no model, until a page needs it. */
  lazy?: boolean;
  onStatus?(status: ReaderStatus): void;
}

/** Throws an error that names the setting at fault. */
export function readerOptionsFrom(env: Record<string, string | undefined>): ReaderOptions {
  const { OTAYORI_OCR: engine, OTAYORI_MODELS: folder, OTAYORI_OCR_CORES: cores, HF_ENDPOINT: hubUrl } = env;
  if (engine && engine !== 'ppocr' && engine !== 'tesseract') {
    throw new Error(`OTAYORI_OCR must be ppocr or tesseract, not "${engine}".`);
  }
  if (folder && statSync(folder, { throwIfNoEntry: false })?.isDirectory() === false) {
    throw new Error(`OTAYORI_MODELS must be a folder, and ${folder} is a file.`);
  }
  if (cores && !/^[1-9]\d?$/.test(cores)) {
    throw new Error(`OTAYORI_OCR_CORES must be a whole number from 1 to 99, not "${cores}".`);
  }
  if (hubUrl && !(URL.canParse(hubUrl) && /^https?:/.test(hubUrl))) {
    throw new Error('HF_ENDPOINT must be an http or https address.');
  }
  return {
    engine: (engine as OcrEngine) || undefined,
    modelsDir: folder ? resolve(folder) : undefined,
    cores: cores ? Number(cores) : undefined,
    hubUrl: hubUrl || undefined,
    modelServer: modelServerFrom(env),
  };
}
