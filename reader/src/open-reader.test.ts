import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startHub } from '../test/hub';
import { LACKS_MODEL, MODELS_DIR } from '../test/models';
import { fixture, photograph, printed } from '../test/photograph';
import { scratchFolder } from '../test/scratch';
import { textLost } from '../test/text-lost';
import { pipelineOf } from './intake/resample';
import { openPageReader, type Reader } from './open-reader';

const LETTER = await printed(fixture('awkward/readable/clean.pdf'));
const LETTER_TEXT = String(fixture('awkward/readable/clean.txt'));
const letter = () => pipelineOf(LETTER);
const wordsOf = (line) => line.glyphs.map(({ text }) => text).join('');
const textOf = (pages) => pages.flatMap(({ text }) => text.lines.map(wordsOf)).join('\n');

const AWKWARD = {
  'photographed sideways under a shadow': () => photograph(LETTER, { degrees: 94 }),
  'upside down in CMYK': () => letter().rotate(180).toColourspace('cmyk').jpeg().toBuffer(),
  'in dark mode': () => letter().negate().png().toBuffer(),
  'as black on nothing': () => letter().unflatten().png().toBuffer(),
  'forwarded small': () => letter().resize(724).jpeg({ quality: 60 }).toBuffer(),
  'as HEIC': () => fixture('awkward/readable/located.heic'),
  'as a PDF whose text has no Unicode': () => fixture('awkward/readable/text-without-unicode.pdf'),
};

for (const engine of ['ppocr', 'tesseract'] as const) {
  describe.skipIf(engine === 'ppocr' && LACKS_MODEL)(`with ${engine}`, () => {
    let reader: Reader;
    beforeAll(async () => {
      reader = await openPageReader({ engine, modelsDir: MODELS_DIR, cores: 2 });
      return () => reader.close();
    });

    test.each(Object.entries(AWKWARD))('a letter reads the same %s', async (_, make) => {
      const pages = await reader.readPage(await make(), 0);
      expect(textLost([{ printed: LETTER_TEXT, read: textOf(pages) }])).toBeLessThan(engine === 'ppocr' ? 0.02 : 0.12);
      const { width, height, source } = pages[0].text;
      expect(await sharp(pages[0].jpeg).metadata()).toMatchObject({ format: 'jpeg', width, height });
      expect([source, height > width]).toEqual([engine, true]);
    });

    test('each character has the box in which it is printed', async () => {
      const glyphsOf = async (file) =>
        (await reader.readPage(file, 0))[0].text.lines.find((line) => wordsOf(line).includes('さつまいも')).glyphs;
      const [exact, found] = [
        await glyphsOf(fixture('awkward/readable/clean.pdf')),
        await glyphsOf(await letter().png().toBuffer()),
      ];
      for (const character of '秋畑収体給食') {
        const [want, got] = [exact, found].map((glyphs) => glyphs.find(({ text }) => text === character).box);
        expect(Math.hypot(got.x - want.x, got.y - want.y)).toBeLessThan(want.height / 2);
      }
    });

    test('a curled table comes out with its rules, and each row on one level', async () => {
      const table = await printed(fixture('notices/june-dismissal-times.pdf'));
      const [{ text }] = await reader.readPage(await photograph(table, { curl: 30 }), 0);
      const rows = text.rules.filter(({ x1, x2 }) => x2 - x1 > text.width * 0.7).map(({ y1 }) => y1);
      expect(rows.length).toBeGreaterThanOrEqual(31);
      const crossed = text.lines.filter(({ box }) => rows.some((y) => y > box.y + 3 && y < box.y + box.height - 3));
      expect(crossed.length).toBeLessThan(text.lines.length * 0.03);
    });

    test.each([
      ['blurred', () => photograph(LETTER, { blur: 14 })],
      ['empty', () => photograph({ ...LETTER, data: new Uint8Array(LETTER.data.length).fill(255) })],
    ])('a photo that is %s is refused as having no text', async (_, make) => {
      await expect(reader.readPage(await make(), 0)).rejects.toMatchObject({ code: 'NO_TEXT' });
    });
  });
}

test('pasted text becomes a page, with no look for any model', async () => {
  const hub = await startHub((_, response) => response.writeHead(403).end());
  const reader = await openPageReader({ modelsDir: scratchFolder(), hubUrl: hub.url, lazy: true });
  onTestFinished(() => reader.close());
  expect(textOf(await reader.readPage(Buffer.from('明日は遠足です。'), 0))).toBe('明日は遠足です。');
  expect(hub.requests).toEqual([]);
});

test.skipIf(LACKS_MODEL)('a first start downloads the model and reads with it', async () => {
  const hub = await startHub((path, response) => {
    const [, , repository, , , file] = path.split('/');
    response.end(readFileSync(join(MODELS_DIR, repository, file)));
  });
  const statuses = [];
  const reader = await openPageReader({
    modelsDir: scratchFolder(),
    hubUrl: hub.url,
    cores: 1,
    onStatus: (status) => statuses.push(status),
  });
  onTestFinished(() => reader.close());
  expect([statuses[0].kind, statuses.at(-1).engine, reader.engine()]).toEqual(['download', 'ppocr', 'ppocr']);
});
