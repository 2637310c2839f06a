import { isNarrow } from './engine';

/** A character whose ink runs `from` and `to` so many heights of a kanji along its line. */
export interface Letter {
  text: string;
  confidence: number;
  from: number;
  to: number;
  /** Whether the engine saw a space before it. Engines both miss spaces and make them up. */
  saidSpace: boolean;
}

/** In heights of a kanji: the least blank that is a space, beyond what the characters beside it bring along. */
const SPACE = { said: 0.1, unsaid: 0.3, latin: 0.15, digits: 0.27, any: 1.3 };
/** Half-width letters stand closer than this, and full-width ones (３０分) further apart. */
const HALF_WIDTH_PITCH = 0.72;
/** These fill one half of their square. */
const BLANK_AFTER = /[、。，．）」』】〉》〕,.)\]・·：]/;
const BLANK_BEFORE = /[（「『【〈《〔([・·：]/;

const medianOf = (values: number[]) => values.toSorted((a, b) => a - b)[values.length >> 1]!;
const pitchOf = (left: Letter, right: Letter) => (right.from + right.to - left.from - left.to) / 2;

/** The side of a full-width character's square in this line, letter spacing included. */
function squareOf(letters: Letter[]): number {
  const isWide = ({ text }: Letter) => /\p{L}/u.test(text) && !isNarrow(text);
  const pitches = letters
    .slice(1)
    .flatMap((right, index) => (isWide(right) && isWide(letters[index]!) ? [pitchOf(letters[index]!, right)] : []));
  return pitches.length < 4 ? 1.08 : Math.min(Math.max(medianOf(pitches), 0.95), 1.35);
}

/** For each letter, whether a space stands before it. */
export function spacesBetween(letters: Letter[]): boolean[] {
  const square = squareOf(letters);
  const gaps = letters
    .slice(1)
    .flatMap((right, index) =>
      /^[a-z]{2}$/i.test(letters[index]!.text + right.text) ? [right.from - letters[index]!.to] : [],
    );
  const wordGap = SPACE.latin + (gaps.length < 3 ? SPACE.said : medianOf(gaps));
  const isClose = (left?: Letter, right?: Letter) =>
    !!left && !!right && isNarrow(left.text) && isNarrow(right.text) && pitchOf(left, right) < HALF_WIDTH_PITCH;
  const isHalfWidth = (index: number) =>
    isClose(letters[index - 1], letters[index]) || isClose(letters[index], letters[index + 1]);
  const bearing = (index: number, half: RegExp) => {
    const { text, from, to } = letters[index]!;
    if (half.test(text)) return square - (to - from);
    return Math.max(0, ((isHalfWidth(index) ? 0.55 : square) - (to - from)) / 2);
  };
  return letters.map((right, index) => {
    const left = letters[index - 1];
    if (!left) return false;
    const gap = right.from - left.to;
    if (gap > SPACE.any) return true;
    if (/[、。）」』】)]/.test(right.text) || /[（「『【(]/.test(left.text)) return false;
    if (isNarrow(left.text) && isNarrow(right.text) && (isHalfWidth(index - 1) || isHalfWidth(index))) {
      const wordy = /[a-z]/i.test(left.text + right.text);
      // A 1 is given as much room as any other digit.
      const room = [left, right].filter(({ text }) => /[1:.]/.test(text)).length * 0.13;
      if (/^\d\d$/.test(left.text + right.text))
        return gap - room > (right.saidSpace ? SPACE.digits : SPACE.digits + SPACE.said);
      return right.saidSpace ? wordy || gap - room > SPACE.latin : gap - room > wordGap;
    }
    return (
      gap - bearing(index - 1, BLANK_AFTER) - bearing(index, BLANK_BEFORE) >
      (right.saidSpace ? SPACE.said : SPACE.unsaid)
    );
  });
}
