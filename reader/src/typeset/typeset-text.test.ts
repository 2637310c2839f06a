import { LIMITS } from '@otayori/core/limits';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { layOut } from '../layout/lay-out';
import { loadPdfium, type Pdfium } from '../pdf/pdfium';
import { drawSampleNotice } from './sample-notice';
import { linesOfText, typesetText } from './typeset-text';
import { wrap } from './wrap';

let pdfium: Pdfium;
beforeAll(async () => {
  pdfium = await loadPdfium();
});

const readBack = (pasted) => layOut([...typesetText(pdfium, pasted)].map(({ text }) => text)).fullText;

it("keeps the writer's line breaks and undoes its own", () => {
  const lines = [
    '持ち物',
    `${'水筒・帽子・上履き・'.repeat(6)}雨具`,
    `Please ${'remember the slip and '.repeat(5)}the hat.`,
    '😀 了解',
  ];
  expect(readBack(`\ufeff${lines.join('\r\n')}\r\n`)).toBe(lines.join('\n'));
});

it('draws each character inside its box', () => {
  const [{ pixels, text }] = typesetText(pdfium, 'Wi 5/22（金）■');
  const { box } = text.lines[0].glyphs.at(-1);
  const at = (x) => pixels.data[3 * (Math.round(box.y + box.height / 2) * pixels.width + Math.round(x))];
  expect(at(box.x + box.width / 2)).toBeLessThan(60);
  expect(at(box.x + box.width + 4)).toBe(255);
});

it('sets a long text on several pages, none too tall, and loses no line', () => {
  const lines = Array.from({ length: 100 }, (_, index) => `・連絡${index}`);
  const pages = [...typesetText(pdfium, lines.join('\n'))];
  expect(pages).toHaveLength(3);
  expect(Math.max(...pages.map(({ pixels }) => pixels.height))).toBeLessThanOrEqual(LIMITS.cleanPageSide);
  expect(layOut(pages.map(({ text }) => text)).fullText).toBe(lines.join('\n'));
});

it('takes the quote marks off a forwarded mail', () => {
  const forwarded = '転送します\n> 遠足のお知らせ\n>\n> > 持ち物 > 水筒\n>>雨具';
  expect(linesOfText(forwarded)).toEqual(['転送します', '遠足のお知らせ', '', '持ち物 > 水筒', '雨具']);
});

it('refuses a text that is blank or has too many lines', () => {
  expect(() => linesOfText(' \n\0\u200b')).toThrow(expect.objectContaining({ code: 'NO_TEXT' }));
  expect(() => linesOfText('あ\n'.repeat(LIMITS.textLines + 1))).toThrow(/2001 lines/);
});

it('wraps any text without losing a character or passing the margin', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), (text) => {
      const lines = wrap(text, 50, ({ length }) => length);
      expect(lines.join('')).toBe(text);
      for (const line of lines) expect(line.trimEnd().length).toBeLessThanOrEqual(50);
    }),
    { seed: 3 },
  );
});

it('draws the sample letter as an A4 JPEG, afresh for each day', async () => {
  const [thisWeek, nextWeek] = await Promise.all(
    ['2027-01-06', '2027-01-13'].map((today) => drawSampleNotice({ language: 'ja', today })),
  );
  expect(await sharp(thisWeek).metadata()).toMatchObject({ format: 'jpeg', width: 1240, height: 1754 });
  expect(Buffer.compare(thisWeek, nextWeek)).not.toBe(0);
});
