/** Radicals that PDF fonts put in place of the kanji they look like, where NFKC leaves them or picks an old form. */
export const RADICALS = ['⺠⻁⻄⻆⻊⻑⻘⻝⻣⻤⻨⻩⻫⻭⻯⻲戶黑靑', '民虎西角足長青食骨鬼麦黄斉歯竜亀戸黒青'] as const;

const KATAKANA_TO_HIRAGANA = 0x60;

const SAME_AS = new Map<string, string>([
  ...[...RADICALS[0]].map((radical, at): [string, string] => [radical, RADICALS[1].charAt(at)]),
  ...[...'‐‒–—―−'].map((dash): [string, string] => [dash, '-']),
  ['〜', '~'],
  ['’', "'"],
  ['ς', 'σ'],
]);

/** White space goes, since Japanese lines break inside words and labels are spaced out (日　時). */
const UNSEEN = '\\s\\u00ad\\u200b-\\u200d\\ufe00-\\ufe0f';
const FOLDED = new RegExp(`[ァ-ヶ${[...SAME_AS.keys()].join('')}${UNSEEN}]`, 'g');

function foldCharacter(character: string): string {
  if (character >= 'ァ' && character <= 'ヶ')
    return String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA);
  return SAME_AS.get(character) ?? '';
}

/** The form in which text is compared: no case, width, kana type or white space. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(FOLDED, foldCharacter);
}

const MARK = '[\\p{M}\\uff9e\\uff9f]';

/**
 * A run of everyday characters, each of which folds to one unit, or else one character with the marks that NFKC joins
 * to it (ｶﾞ). Folding a run in one call is many times quicker.
 */
const PIECE = new RegExp(`([!-~、。ぁ-ゖァ-ヶー一-鿿]+)(?!${MARK})|.${MARK}*`, 'gsu');

/** Unit `i` of `folded` came from `text.slice(starts[i], ends[i])`. */
export function foldWithOffsets(text: string): { folded: string; starts: number[]; ends: number[] } {
  const starts: number[] = [];
  const ends: number[] = [];
  const folded = text.replace(PIECE, (piece: string, run: string | undefined, at: number) => {
    const units = foldText(piece);
    for (let unit = 0; unit < units.length; unit++) {
      starts.push(run ? at + unit : at);
      ends.push(run ? at + unit + 1 : at + piece.length);
    }
    return units;
  });
  return { folded, starts, ends };
}
