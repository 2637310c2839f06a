import { crc32 } from 'node:zlib';
import { LIMITS } from '@otayori/core/limits';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { fixture } from '../../test/photograph';
import { createTasks } from '../processes/tasks';
import { Refusal } from '../refusal';
import { decodePicture } from './decode';
import { decodeHeic } from './decode-heic';

const { admit } = createTasks();
const HEIC = fixture('awkward/readable/located.heic');
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="SECRET-LATITUDE"/></rdf:RDF></x:xmpmeta>`;
const FORMATS = ['jpeg', 'png', 'webp'] as const;

const picture = (width = 120, height = 80) =>
  sharp({
    create: { width, height, channels: 3, background: 'white', noise: { type: 'gaussian', mean: 128, sigma: 30 } },
  });
const located = (format: (typeof FORMATS)[number]) =>
  picture()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Invented' }, IFD3: { GPSLatitude: '35/1 40/1 52/1', GPSMapDatum: 'SECRET-DATUM' } })
    .withXmp(XMP)
    .toFormat(format)
    .toBuffer();
const metadataOf = async (file) => {
  const { exif, xmp } = await sharp(file).metadata();
  return `${exif?.toString('latin1')} ${xmp?.toString('latin1')}`;
};

async function pngClaiming(width, height) {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('a file is known by its content', () => {
  test.each([
    ['application/pdf', 3, fixture('notices/enrolment-three-pages.pdf')],
    ['image/heic', 1, HEIC],
    ['text/plain', 1, Buffer.from('\ufeff明日は遠足です。\r\n<持ち物> 水筒')],
  ])('%s', async (mime, pageCount, file) => {
    expect(await admit(file)).toMatchObject({ mime, pageCount });
  });
});

describe('a refusal names its cause', () => {
  test.each([
    ['empty.jpg', 'FILE_UNREADABLE', /empty/],
    ['cut-short.pdf', 'FILE_UNREADABLE', /cut short/],
    ['password.pdf', 'PDF_PASSWORD', /password/],
    ['thirty-one-pages.pdf', 'TOO_MANY_PAGES', /31 pages/],
    ['web-page-saved-as.pdf', 'FILE_UNREADABLE', /web page/],
  ])('%s', async (name, code, cause) => {
    await expect(admit(fixture(`awkward/refused/${name}`))).rejects.toMatchObject({
      code,
      message: expect.stringMatching(cause),
    });
  });

  test('a picture that was cut short', async () => {
    for (const file of [HEIC, ...(await Promise.all(FORMATS.map(located)))]) {
      await expect(admit(file.subarray(0, -200))).rejects.toThrow(/cut short/);
    }
  });

  test('a format that is not taken', async () => {
    await expect(admit(await picture().gif().toBuffer())).rejects.toThrow(/Use a JPEG/);
  });

  test('too many bytes, by the limit of its kind', async () => {
    const pdf = Buffer.concat([fixture('awkward/readable/clean.pdf')], 25 * 2 ** 20);
    await expect(admit(pdf)).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
      message: expect.stringContaining('25 MB, and the limit is 20 MB'),
    });
    await expect(admit(Buffer.alloc(LIMITS.textBytes + 1, 'a'))).rejects.toThrow(/limit is 100 kB/);
  });

  test('too many pixels, told from the header alone', async () => {
    await expect(admit(await pngClaiming(10_001, 10_000))).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
    await expect(admit(await pngClaiming(40, 70_000))).rejects.toThrow(/40 by 70000/);
  });

  test('a file with any few bytes changed is admitted or refused, and nothing else', async () => {
    const files = [HEIC, ...(await Promise.all(FORMATS.map(located)))];
    const changes = fc.array(fc.tuple(fc.nat(900), fc.constantFrom(0, 1, 8, 127, 255)), { minLength: 1, maxLength: 6 });
    const property = fc.asyncProperty(fc.constantFrom(...files), changes, async (file, edits) => {
      const changed = Buffer.from(file);
      for (const [at, value] of edits) changed[at] = value;
      await admit(changed).catch((error) => expect(error).toBeInstanceOf(Refusal));
    });
    await fc.assert(property, { seed: 1, numRuns: 400 });
  });
});

describe('where a picture was taken is erased, and its pixels and way up are kept', () => {
  test.each([...FORMATS, 'heic'] as const)('%s', async (format) => {
    const file = format === 'heic' ? HEIC : await located(format);
    expect(await metadataOf(file)).toMatch(/SECRET-DATUM.*SECRET-LATITUDE/s);
    const { bytes } = await admit(file);
    expect(await metadataOf(bytes)).toContain('Invented');
    expect((await metadataOf(bytes)) + Buffer.from(bytes).toString('latin1')).not.toContain('SECRET');

    const decode = format === 'heic' ? decodeHeic : decodePicture;
    const [before, after] = [await decode(file), await decode(bytes)];
    expect(after.height).toBeGreaterThan(after.width);
    expect(Buffer.compare(after.data, before.data)).toBe(0);
  });

  test('the town that a photo editor wrote into a JPEG', async () => {
    const jpeg = await located('jpeg');
    const iptc = Buffer.from('Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x10\x1c\x02\x5a\0\x0bSECRET-TOWN', 'latin1');
    const file = Buffer.concat([
      jpeg.subarray(0, 2),
      Buffer.of(0xff, 0xed, 0, iptc.length + 2),
      iptc,
      jpeg.subarray(2),
    ]);
    expect((await sharp(file).metadata()).iptc?.toString()).toContain('SECRET-TOWN');
    const { bytes } = await admit(file);
    expect(Buffer.from(bytes).toString('latin1')).not.toContain('SECRET');
    expect((await decodePicture(bytes)).data).toEqual((await decodePicture(file)).data);
  });

  test('the film of a motion photo', async () => {
    const film = Buffer.from('\0\0\0\x1e\xa9xyz\0\x12\x15\xc7+35.6812+139.7671/', 'latin1');
    const { bytes } = await admit(Buffer.concat([await located('jpeg'), film]));
    expect(Buffer.from(bytes).toString('latin1')).toContain('+00.0000+000.0000/');
  });
});
