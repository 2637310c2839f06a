import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { printPage } from '../../test/print-page';
import { layOut } from '../layout/lay-out';
import { countPdfPages } from './document';
import { loadPdfium, type Pdfium } from './pdfium';
import { readPdfPage } from './read-pdf-page';
import { withRecognised } from './with-recognised';

let pdfium: Pdfium;
beforeAll(async () => {
  pdfium = await loadPdfium();
});

/** A PDF whose font is not embedded. PDFium finds the objects without a cross-reference table. */
function pdfOf(content, { pages = 1, rotate = 0, encoding = 'UniJIS-UCS2-H', annotation = '' } = {}) {
  const font = `<</Type/Font/Subtype/Type0/BaseFont/HeiseiMin-W3/Encoding/${encoding}/DescendantFonts[<</Type/Font
    /Subtype/CIDFontType0/BaseFont/HeiseiMin-W3/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>
    /FontDescriptor<</Type/FontDescriptor/FontName/HeiseiMin-W3/Flags 6>>>>]>>`;
  const page = `<</Type/Page/Parent 2 0 R/MediaBox[0 0 600 800]/Rotate ${rotate}/Annots[${annotation}]/Contents 3 0 R/Resources<</Font<</F ${font}>>>>>>`;
  const kids = Array.from({ length: pages }, (_, index) => `${index + 4} 0 R`);
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages}/Kids[${kids.join(' ')}]>>`,
    `<</Length ${content.length}>>stream\n${content}\nendstream`,
    ...kids.map(() => page),
  ];
  return Buffer.from(
    `%PDF-1.4\n${objects.map((body, index) => `${index + 1} 0 obj\n${body}\nendobj\n`).join('')}trailer<</Root 1 0 R>>\n%%EOF`,
  );
}
const show = (text, x = 100, y = 700, mode = 0) =>
  `BT /F 20 Tf ${mode} Tr ${x} ${y} Td <${Buffer.from(text, 'utf16le').swap16().toString('hex')}> Tj ET `;
const picture = (x, y, width, height) =>
  `q ${width} 0 0 ${height} ${x} ${y} cm BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID C0> EI Q `;
const read = (file) => readPdfPage(pdfium, file, 0);
const textOf = (file) => layOut([read(file).text]).fullText;
const awkward = (name) => readFileSync(new URL(`../../fixtures/awkward/${name}`, import.meta.url));

function inkIn({ data, width }, box) {
  let dark = 0;
  for (let y = Math.round(box.y); y < box.y + box.height; y++) {
    for (let x = Math.round(box.x); x < box.x + box.width; x++) dark += Number(data[3 * (y * width + x)] < 128);
  }
  return dark;
}

describe('a page with a text layer', () => {
  it('draws Japanese whose font is not embedded, inside the boxes that it reports', () => {
    const { pixels, text, ocrParts } = read(pdfOf(show('遠足のお知らせ')));
    const [line] = text.lines;
    expect(line.glyphs.map((glyph) => glyph.text).join('')).toBe('遠足のお知らせ');
    for (const { box } of line.glyphs) expect(inkIn(pixels, box)).toBeGreaterThan(100);
    expect(inkIn(pixels, line.box)).toBeGreaterThan(0.98 * inkIn(pixels, { x: 0, y: 0, ...pixels }));
    expect(ocrParts).toEqual([]);
  });

  it.each([90, 180, 270])('is turned upright by its text when saved at %i degrees', (rotate) => {
    const { text } = read(pdfOf(show('持ち物'), { rotate }));
    expect([text.width, text.height]).toEqual([1500, 2000]);
    expect(text.lines[0].box.x).toBeCloseTo(250, 0);
  });

  it('reads vertical text, whether written downwards or a character at a time', () => {
    const written = show('書き初め会', 300, 700) + show('一月九日', 260, 700);
    const placed = [...'書き初め会'].map((letter, index) => show(letter, 300, 700 - 20 * index)).join('');
    expect(textOf(pdfOf(written, { encoding: 'UniJIS-UCS2-V' }))).toBe('書き初め会\n一月九日');
    expect(read(pdfOf(placed)).text.lines).toMatchObject([{ vertical: true }]);
  });

  it('gives stroked lines and thin filled bars as rules', () => {
    const { rules } = read(pdfOf(`${show('表')} 100 600 m 300 600 l S 100 400 0.8 200 re f`)).text;
    expect(rules.map((rule) => Object.values(rule).map((value) => Math.round(value / 10)))).toEqual([
      [25, 50, 75, 50],
      [25, 50, 25, 100],
    ]);
  });

  it.each(['copy-protected.pdf', 'look-alike-radicals.pdf'])('reads %s like the clean file', (name) => {
    expect(textOf(awkward(`readable/${name}`))).toBe(textOf(awkward('readable/clean.pdf')));
  });
});

describe('trust in the layer', () => {
  it.each([
    ['a scan', pdfOf(picture(0, 0, 600, 800))],
    ["a scanner's invisible text", pdfOf(picture(0, 0, 600, 800) + show('違足のお知らせ', 100, 700, 3))],
    ["a scanner's text under the picture", pdfOf(show('違足のお知らせ') + picture(0, 0, 600, 800))],
    ["a scan that bears its app's name", pdfOf(picture(0, 0, 600, 800) + show('スキャン済み', 20, 20))],
    ['text without Unicode', awkward('readable/text-without-unicode.pdf')],
  ])('leaves %s to OCR', (_, file) => {
    expect(read(file).text).toBeNull();
  });

  it('asks for OCR of a pasted picture, and not of clip art', () => {
    const { text, ocrParts } = read(pdfOf(show('お知らせ') + picture(100, 200, 400, 300) + picture(500, 700, 40, 40)));
    expect(text.lines).toHaveLength(1);
    expect(ocrParts.map((box) => Object.values(box).map((value) => Math.ceil(value / 50)))).toEqual([[5, 15, 21, 16]]);
  });

  it('asks for OCR of a note that was typed onto the page', () => {
    const annotation = '<</Type/Annot/Subtype/FreeText/Rect[100 400 200 420]>>';
    expect(read(pdfOf(show('お知らせ'), { annotation })).ocrParts).toMatchObject([{ x: 238, y: 938 }]);
  });

  it("adds what OCR found there without repeating the layer's own text", () => {
    const merged = withRecognised(printPage(['遠足のお知らせ']), printPage(['違足のお知らせ', '・水筒'], 'ppocr'));
    expect(layOut([merged]).fullText).toBe('遠足のお知らせ\n・水筒');
  });
});

describe('counting pages', () => {
  it('accepts thirty', () => {
    expect(countPdfPages(pdfium, pdfOf('', { pages: 30 }))).toBe(30);
  });

  it.each([
    ['TOO_MANY_PAGES', pdfOf('', { pages: 31 })],
    ['PDF_PASSWORD', awkward('refused/password.pdf')],
    ['FILE_UNREADABLE', awkward('readable/clean.pdf').subarray(0, 900)],
  ])('refuses with %s', (code, file) => {
    expect(() => countPdfPages(pdfium, file)).toThrow(expect.objectContaining({ code }));
  });
});
