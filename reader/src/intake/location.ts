import { crc32 } from 'node:zlib';
import { bufferOf, type Mime } from './sniff';

/** Where EXIF begins: after its label, or at a TIFF header whose first directory follows at once. */
const EXIF_MARKS: [mark: string, skip: number][] = [
  ['Exif\0\0II*\0', 6],
  ['Exif\0\0MM\0*', 6],
  ['II*\0\x08\0\0\0', 0],
  ['MM\0*\0\0\0\x08', 0],
];
const GPS_DIRECTORY = 0x8825;
/** The bytes of one value of each TIFF type. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
/** The coordinates of the film that a motion photo carries, as in +35.6812+139.7671/ */
const FILM_PLACE = /[+-]\d\d\.\d+[+-]\d{3}\.\d+(?:[+-][\d.]+)?\//;
const XMP_PLACE = /GPS|Location|City|Latitude/;
/** Opens the JPEG segment (APP13) in which photo editors write the names of the town and the spot, as IPTC. */
const IPTC_MARK = 'Photoshop 3.0\0';
const PNG_TEXT_CHUNKS = ['tEXt', 'zTXt', 'iTXt'];

function* occurrences(file: Buffer, mark: string): Generator<number> {
  for (let at = file.indexOf(mark, 0, 'latin1'); at >= 0; at = file.indexOf(mark, at + 1, 'latin1')) yield at;
}

/** Empties the GPS directory, and leaves the rest (the orientation too) where it is. */
function eraseGps(tiff: Buffer): void {
  const little = tiff[0] === 0x49;
  const read = (at: number, bytes: 2 | 4) =>
    at + bytes > tiff.length ? 0 : little ? tiff.readUIntLE(at, bytes) : tiff.readUIntBE(at, bytes);
  const erase = (at: number, bytes: number) => tiff.subarray(at, at + Math.min(bytes, 1 << 16)).fill(0);
  const entriesOf = (directory: number) =>
    Array.from({ length: Math.min(read(directory, 2), 512) }, (_, index) => directory + 2 + 12 * index);
  const pointer = entriesOf(read(4, 4)).find((entry) => read(entry, 2) === GPS_DIRECTORY);
  const directory = pointer ? read(pointer + 8, 4) : 0;
  if (directory < 8) return;
  const entries = entriesOf(directory);
  for (const entry of entries) {
    const bytes = (TYPE_BYTES[read(entry + 2, 2)] ?? 0) * read(entry + 4, 4);
    if (bytes > 4) erase(read(entry + 8, 4), bytes);
  }
  erase(directory, 2 + 12 * entries.length);
}

/** Overwrites in place, so that every offset in any container stays right and no pixel is touched. */
function erasePlaces(file: Buffer): Buffer {
  for (const [mark, skip] of EXIF_MARKS) for (const at of occurrences(file, mark)) eraseGps(file.subarray(at + skip));
  for (const at of occurrences(file, IPTC_MARK)) {
    if (file[at - 4] === 0xff && file[at - 3] === 0xed) file.subarray(at, at - 2 + file.readUInt16BE(at - 2)).fill(0);
  }
  let searched = 0;
  for (const end of occurrences(file, '</rdf:RDF>')) {
    const packet = file.subarray(Math.max(searched, end - (1 << 16)), end);
    const opening = packet.lastIndexOf('<rdf:RDF');
    const content = packet.subarray(packet.indexOf('>', opening) + 1);
    if (opening >= 0 && XMP_PLACE.test(content.toString('latin1'))) content.fill(' ');
    searched = end;
  }
  for (const mark of ['\xa9xyz', 'location.ISO6709']) {
    for (const at of occurrences(file, mark)) {
      const place = FILM_PLACE.exec(file.toString('latin1', at, at + 1024));
      if (place) file.write(place[0].replace(/\d/g, '0'), at + place.index, 'latin1');
    }
  }
  return file;
}

/** A PNG may compress its metadata and keeps a checksum of each chunk, so its chunks are taken one by one. */
function pngWithoutLocation(file: Buffer): Buffer {
  const kept = [file.subarray(0, 8)];
  for (let at = 8; at + 12 <= file.length; ) {
    const chunk = file.subarray(at, at + 12 + file.readUInt32BE(at));
    const type = chunk.toString('latin1', 4, 8);
    if (type === 'eXIf') {
      eraseGps(chunk.subarray(chunk.indexOf('Exif', 8) === 8 ? 14 : 8, -4));
      chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
    }
    if (!PNG_TEXT_CHUNKS.includes(type)) kept.push(chunk);
    at += chunk.length;
  }
  return Buffer.concat(kept);
}

/** A copy of a picture without where it was taken. */
export function withoutLocation(file: Uint8Array, mime: Mime): Uint8Array {
  const copy = Buffer.from(bufferOf(file));
  return mime === 'image/png' ? pngWithoutLocation(copy) : erasePlaces(copy);
}
