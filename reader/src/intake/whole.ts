import { bufferOf, type Mime } from './sniff';

/** A JPEG's end mark must follow its own scan: the preview inside its EXIF has one too. */
function jpegIsWhole(file: Buffer): boolean {
  let at = 2;
  while (at + 4 <= file.length && file[at] === 0xff && file[at + 1] !== 0xda) {
    at += file[at + 1] === 0xff ? 1 : 2 + file.readUInt16BE(at + 2);
  }
  return file.includes('\xff\xd9', at, 'latin1');
}

/** The box that holds a HEIC's pixels ends within the file. Sizes 0 and 1 mean "to the end" and "64 bits follow". */
function heicIsWhole(file: Buffer): boolean {
  for (let at = 0; at + 16 <= file.length; ) {
    const stated = file.readUInt32BE(at);
    const size = stated === 1 ? Number(file.readBigUInt64BE(at + 8)) : stated || file.length - at;
    if (file.toString('latin1', at + 4, at + 8) === 'mdat') return at + size <= file.length;
    at += Math.max(size, 8);
  }
  return false;
}

/** Whether a picture's file reaches its end, told without decoding it. */
export function isWhole(bytes: Uint8Array, mime: Mime): boolean {
  const file = bufferOf(bytes);
  if (mime === 'image/jpeg') return jpegIsWhole(file);
  if (mime === 'image/png') return file.lastIndexOf('IEND') > 0;
  if (mime === 'image/webp') return file.readUInt32LE(4) + 8 <= file.length;
  return heicIsWhole(file);
}
