import type { Notice } from '../wire/rows';
import { likeness, runsOf } from './likeness';

type Sheet = Pick<Notice, 'noticeDate' | 'fullText'>;

/** Two photos of one sheet each lose a few characters to the OCR. */
const SAME_WORDS = 0.75;
const SAME_DAYS = 0.7;

const printedDays = (text: string): Set<string> =>
  new Set(
    text
      .normalize('NFKC')
      .replace(/[^\S\n]/g, '')
      .match(/\d{1,2}[月/]\d{1,2}|\d{1,2}(?=日|\()/g),
  );

/** The earlier notice that is the same sheet. Next month's issue shares its wording but not its days. */
export function findDuplicate<Earlier extends Sheet>(sheet: Sheet, earlier: Earlier[]): Earlier | undefined {
  const [words, days] = [runsOf(sheet.fullText, 3), printedDays(sheet.fullText)];
  return earlier.find((other) => {
    if (sheet.noticeDate && other.noticeDate && sheet.noticeDate !== other.noticeDate) return false;
    const otherDays = printedDays(other.fullText);
    if (days.size + otherDays.size && likeness(days, otherDays) < SAME_DAYS) return false;
    return likeness(words, runsOf(other.fullText, 3)) >= SAME_WORDS;
  });
}
