import { cleanText } from './clean';
import { findDates } from './dates';
import { labelOf } from './fields';
import { ADDRESSEE, OFFICE_HOLDER, TITLE_WORD } from './headings';

/** A word, or a label set with spaces between its letters: 日 時, 持 ち 物. */
const WORD = /(?:[\p{sc=Han}ち] ){1,3}\p{sc=Han}(?= )|[^ ]+/gu;
const SPACED_LETTERS = /^(?:[^ ] )+[^ ](?= |:|$)/;
/** A space after a particle or a comma lies within a sentence. */
const GOES_ON = /[、をにはがでとのへ]$/;

/** What follows the label with which a word begins; null where it begins with none. */
function valueIn(word: string): string | null {
  const text = cleanText(word).replace(SPACED_LETTERS, (letters) => letters.replaceAll(' ', ''));
  const [, label = '', value = ''] = /^[【<・●■◆○]?([^ :】>]*)[ :】>]*(.*)/.exec(text) ?? [];
  const field = /^[^ -~]+$/.test(label) ? labelOf(label) : null;
  // In 9時 集合 the word says what the hour before it is.
  return field?.qualifierLength === 0 && (field.field !== 'hour' || value) ? value : null;
}

/** The date, the addressee, the sender and the title each have a line over the letter. */
function endsHeadLine(word: string): boolean {
  const text = cleanText(word);
  const isDateline = /年/.test(text) && findDates(text)[0]?.end === text.length;
  return isDateline || [ADDRESSEE, OFFICE_HOLDER, TITLE_WORD].some((sign) => sign.test(text));
}

/**
 * The lines of a letter whose line breaks became spaces when it was copied. Such a letter gives itself away by a field's
 * label in the midst of its sentences. Any other line comes back whole.
 */
export function partedLines(line: string): string[] {
  const found = line.includes('。') ? [...line.matchAll(WORD)] : [];
  const values = found.map(([word]) => valueIn(word));
  const firstSentence = found.findIndex(([word]) => word.includes('。'));
  const isField = (at: number): boolean => values[at] !== null && values[at - 1] !== '';
  if (!found.some((_, at) => at > firstSentence && isField(at))) return [line];
  const starts = found.filter(([word], at) => {
    const before = found[at - 1]?.[0];
    if (before === undefined || isField(at) || before.endsWith('。')) return true;
    if (values[at - 1] === '') return false;
    return (at <= firstSentence && endsHeadLine(before)) || (word.includes('。') && !GOES_ON.test(before));
  });
  return starts.map(({ index }, at) => line.slice(index, starts[at + 1]?.index).trimEnd());
}
