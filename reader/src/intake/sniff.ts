import { isUtf8 } from 'node:buffer';
import type { AdmittedFile } from '../page-reader';
import { Refusal } from '../refusal';

export type Mime = AdmittedFile['mime'];

/** Tried on a file's first kilobyte, read as Latin-1. A PDF may have other bytes before its mark. */
const SIGNATURES: [Mime, RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/webp', /^RIFF.{4}WEBP/s],
  ['image/heic', /^.{4}ftyp(?:hei[cx]|hev[cx]|mif1|msf1)/s],
  ['application/pdf', /%PDF-\d/],
];
const MARKUP = /^\s*(?:<!--.*?-->\s*)?<(?:!doctype|html|head|body|\?xml|svg)\b/is;
const CONTROL = /[^\P{Cc}\t\n\f\r]/u;

export function bufferOf(file: Uint8Array): Buffer {
  return Buffer.from(file.buffer, file.byteOffset, file.length);
}

/** What a file is, by its content. Throws a `Refusal` for anything that the reader does not take. */
export function sniff(file: Uint8Array): Mime {
  if (file.length === 0) throw new Refusal('FILE_UNREADABLE', 'This file is empty.');
  const head = bufferOf(file).toString('latin1', 0, 1024);
  const known = SIGNATURES.find(([, signature]) => signature.test(head));
  if (known) return known[0];
  const opening = new TextDecoder().decode(file.subarray(0, 1024), { stream: true });
  if (MARKUP.test(opening)) {
    throw new Refusal(
      'FILE_UNREADABLE',
      'This is a web page, not a PDF or a picture. Download the file again, or take a screenshot.',
    );
  }
  if (CONTROL.test(opening) || !isUtf8(file)) {
    throw new Refusal(
      'FILE_UNREADABLE',
      'This kind of file cannot be read. Use a JPEG, PNG, WebP, HEIC, PDF or UTF-8 text.',
    );
  }
  return 'text/plain';
}
