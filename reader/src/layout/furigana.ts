import { bottomOf, overlapX, overlapY } from './geometry';
import { inFlow, type Piece } from './pieces';

const KANA = /[ぁ-ヿ]/g;
const GLOSSED = /[\p{Script=Han}\d０-９]/u;

const isKana = ({ text }: Piece): boolean => (text.match(KANA)?.length ?? 0) >= 0.6 * text.replaceAll(' ', '').length;
const isUnsure = ({ glyphs }: Piece): boolean => glyphs.some(({ confidence }) => confidence < 0.6);

/** Furigana is kana at about half the size, hard above a kanji (or to its right in vertical text). */
export function withoutFurigana(pieces: Piece[], exact: boolean): Piece[] {
  const bases = pieces.filter((piece) => GLOSSED.test(piece.text));
  const largest = bases.reduce((most, { em }) => Math.max(most, em), 0);
  const candidates = pieces.filter((piece) => piece.em < 0.72 * largest && (!exact || isKana(piece)));
  const above = candidates.filter((piece) =>
    bases.some((base) => piece.em < 0.72 * base.em && glosses(piece, base, exact)),
  );
  const readings = new Set(above.filter((piece) => isKana(piece) && !/[、。]/.test(piece.text)));
  // OCR makes anything of type this small.
  const misread = (piece: Piece): boolean =>
    !exact &&
    !/\d[月日:/]|\p{Script=Han}{2}/u.test(piece.text) &&
    (readings.size >= 3 || (isUnsure(piece) && !/\d/.test(piece.text)));
  for (const piece of above.filter(misread)) readings.add(piece);
  return pieces.filter((piece) => !readings.has(piece));
}

function glosses(reading: Piece, base: Piece, exact: boolean): boolean {
  if (overlapY(reading.box, base.box) < -base.em) return false;
  const sides = base.glyphs.length === 1 ? [false, true] : [base.vertical];
  return sides.some((vertical) => {
    if (reading.glyphs.length > 1 && reading.vertical !== vertical) return false;
    const [above, below] = [inFlow(reading.box, vertical), inFlow(base.box, vertical)];
    const gap = below.y - bottomOf(above);
    if (gap > (exact ? 0.38 : 0.5) * base.em || gap < -0.6 * reading.em || overlapX(above, below) <= 0) return false;
    // A line above a large title is smaller too, but longer than the kanji under it could make it.
    const under = base.glyphs.filter((glyph) => overlapX(above, inFlow(glyph.box, vertical)) > 0);
    const kanji = under.filter((glyph) => GLOSSED.test(glyph.text)).length;
    return kanji > 0 && reading.glyphs.length <= 4 * kanji + 1 && !/[園校][ 　]?$/.test(reading.text);
  });
}
