/** The model knows Chinese too, and left alone it writes 查 for 査 and 樣 for 様. */
const RARE_KANJI = 0.03;
/** Letters that a Japanese or English notice seldom has, such as ō or α. */
const FOREIGN_LETTER = 0.1;
/** Where the model leans the wrong way: て for the で of textbook typefaces, ± for 土, 了 for ア, 曰 for 日, つ for っ, too few spaces and 〆. */
const LEANINGS = new Map([
  ['で', 120],
  ['っ', 2],
  [' ', 3],
  ['〆', 100],
  ['±', 0.01],
  ['了', 0.2],
  ['曰', 0],
]);
/** Blur takes a voicing mark away (ご, こ) far more often than it makes one up. */
const VOICED = { letters: /[がぎぐげござじずぜぞだどぼ]/, prior: 4 };
/** In Shift JIS, the rarer kanji of the second level begin here. */
const SECOND_LEVEL = 0x989f;

/** The code of every two-byte character of Shift JIS. */
function shiftJisCodes(): Map<string, number> {
  const decoder = new TextDecoder('shift_jis');
  const codes = new Map<string, number>();
  for (let lead = 0xfc; lead >= 0x81; lead--) {
    for (let trail = 0x40; trail <= 0xfc; trail++)
      codes.set(decoder.decode(Uint8Array.of(lead, trail)), lead * 256 + trail);
  }
  return codes;
}

/** How much each character's likelihood should count on a school's notice; 0 rules it out. */
export function priorsOf(alphabet: string[]): number[] {
  const codes = shiftJisCodes();
  return alphabet.map((character) => {
    if (LEANINGS.has(character)) return LEANINGS.get(character)!;
    if (VOICED.letters.test(character)) return VOICED.prior;
    if (/\p{Script=Han}/u.test(character)) {
      const code = codes.get(character);
      return code === undefined ? 0 : code < SECOND_LEVEL ? 1 : RARE_KANJI;
    }
    return /[^\P{L}a-zａ-ｚぁ-ヿ〆]/iu.test(character) ? FOREIGN_LETTER : 1;
  });
}
