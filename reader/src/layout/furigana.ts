import { bottomOf, overlapX } from './geometry';
import { inFlow, type Piece } from './pieces';

const KANA = /[ぁ-ヿ]/g;
const GLOSSED = /[\p{Script=Han}\d０-９]/u;

/** Furigana is kana at about half the size, hard above a kanji (or to its right in vertical text). */
export function withoutFurigana(pieces: Piece[]): Piece[] {
  const bases = pieces.filter((piece) => GLOSSED.test(piece.text));
  return pieces.filter((piece) => {
    const kana = piece.text.match(KANA)?.length ?? 0;
    // OCR misreads some of such small type.
    if (kana < 0.6 * piece.text.replaceAll(' ', '').length) return true;
    return !bases.some((base) => piece.em < 0.72 * base.em && glosses(piece, base));
  });
}

function glosses(reading: Piece, base: Piece): boolean {
  const sides = base.glyphs.length === 1 ? [false, true] : [base.vertical];
  return sides.some((vertical) => {
    if (reading.glyphs.length > 1 && reading.vertical !== vertical) return false;
    const [above, below] = [inFlow(reading.box, vertical), inFlow(base.box, vertical)];
    const gap = below.y - bottomOf(above);
    if (gap > 0.38 * base.em || gap < -0.6 * reading.em || overlapX(above, below) <= 0) return false;
    return base.glyphs.some((glyph) => GLOSSED.test(glyph.text) && overlapX(above, inFlow(glyph.box, vertical)) > 0);
  });
}
