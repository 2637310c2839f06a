import type { OcrEngine } from '@otayori/core/wire/reading';

export type ReaderStatus =
  | { kind: 'download'; receivedBytes: number; totalBytes: number }
  /** `message` is a line for the operator: which engine reads, why, and how to get the better one. */
  | { kind: 'engine'; engine: OcrEngine; message: string };

const BAR = 30;
const megabytes = (bytes: number) => (bytes / 2 ** 20).toFixed(1);

/** Prints each status: the download as a bar on a terminal, and as a line for each quarter elsewhere. */
export function statusPrinter(stream: {
  isTTY?: boolean;
  write(text: string): unknown;
}): (status: ReaderStatus) => void {
  const clearLine = stream.isTTY ? '\r\x1b[K' : '';
  let shown = -1;
  return (status) => {
    if (status.kind === 'engine') return void stream.write(`${clearLine}${status.message}\n`);
    const share = status.receivedBytes / status.totalBytes;
    const step = Math.floor(share * (stream.isTTY ? 100 : 4));
    if (step === shown) return;
    shown = step;
    const bar = '#'.repeat(Math.floor(share * BAR)).padEnd(BAR);
    const amount = `${megabytes(status.receivedBytes)} of ${megabytes(status.totalBytes)} MB`;
    stream.write(`${clearLine}Downloading the OCR model [${bar}] ${amount}${stream.isTTY ? '' : '\n'}`);
  };
}
