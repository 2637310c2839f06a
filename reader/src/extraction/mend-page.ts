import { cleanText } from '../language/clean';
import { mendText } from '../language/mend';
import type { PageText, TextLine } from '../page';

function mendLine(line: TextLine): TextLine {
  const read = line.glyphs.map(({ text }) => text).join('');
  const mended = mendText(
    cleanText(read),
    line.glyphs.flatMap(({ text, confidence }) => text.split('').map(() => confidence)),
  );
  let at = 0;
  const glyphs = line.glyphs.map((glyph) => {
    const text = mended.slice(at, at + glyph.text.length);
    at += glyph.text.length;
    return text === glyph.text.normalize('NFKC') ? glyph : { ...glyph, text };
  });
  return { ...line, glyphs };
}

/** A recognised page with its usual misreadings put right, so that layout, items and search all gain. Widths stay as read. */
export function mendPage(page: PageText): PageText {
  return page.source === 'pdf' || page.source === 'text' ? page : { ...page, lines: page.lines.map(mendLine) };
}
