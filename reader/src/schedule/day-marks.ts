import { cleanText } from '../language/clean';
import { findDates, monthIn, type WrittenDay } from '../language/dates';
import { weekdayIn } from '../language/weekdays';
import type { Paragraph } from '../layout/blocks';
import { paragraphBetween } from '../layout/place';

/** The day with which a cell or a line begins. */
export interface DayMark extends WrittenDay {
  until?: WrittenDay | undefined;
  others?: WrittenDay[];
  /** It is a number alone, which only its place makes a day. */
  bare: boolean;
  /** What follows it on the same line. */
  rest: Paragraph | null;
}

/** 12, 12 水, 12水, 21~25, 12 遠足; never 12:30, 3年 or 4時間授業. */
const BARE_DAY =
  /^[([]?(?<day>\d{1,2})[)\].]?(?: ?[~-] ?(?<until>\d{1,2}))?(?: ?\(?(?<weekday>[月火水木金土日])\)?(?= |$))?(?![\d:/.,・~-]| ?(?:[年時分組名人円歳才回校限月]|学期|日[間目]|[ap]\.?m))/;
/** What OCR makes of a 1, a 7 or a weekday that stands alone in a cell. */
const LONE_MISREADINGS: Record<string, string> = {
  l: '1',
  I: '1',
  '|': '1',
  ll: '11',
  II: '11',
  士: '土',
  '±': '土',
  目: '日',
  曰: '日',
  本: '木',
  全: '金',
  永: '水',
  大: '火',
  人: '火',
};
const LEADING_MARK = /^[・●○◎■□◆◇★☆]? ?/;

const mended = (text: string): string =>
  Object.hasOwn(LONE_MISREADINGS, text) ? (LONE_MISREADINGS[text] ?? text) : text;

export const weekdayOfCell = (text = ''): number | null => weekdayIn(mended(text));

export function dayMarkOf(paragraph: Paragraph): DayMark | null {
  // A holiday's number is often ringed.
  const text = mended(cleanText(paragraph.text)).replace(/^[①-⑳]$/, (ringed) => ringed.normalize('NFKC'));
  const restFrom = (end: number): Paragraph | null => {
    const start = end + (/^[ :….]*/.exec(text.slice(end))?.[0].length ?? 0);
    return start < text.length ? paragraphBetween(paragraph, start) : null;
  };
  const [date] = findDates(text);
  if (date && date.start <= (LEADING_MARK.exec(text)?.[0].length ?? 0)) {
    const { start, end, ...written } = date;
    const bare = BARE_DAY.exec(text);
    // "1 月" in a day column is Monday the first, and "1 日" is Sunday.
    if (!(bare?.groups?.weekday && / /.test(bare[0]) && written.month === undefined))
      return { ...written, bare: false, rest: restFrom(end) };
  }
  const match = BARE_DAY.exec(text);
  const { day, until, weekday: name } = match?.groups ?? {};
  if (!match || !(Number(day) >= 1 && Number(day) <= 31)) return null;
  if (name === '月' && Number(day) <= 12 && /\d月/.test(match[0])) return null;
  const weekday = weekdayIn(name ?? '');
  return {
    day: Number(day),
    ...(weekday !== null && { weekday }),
    ...(until && { until: { day: Number(until) } }),
    bare: weekday === null,
    rest: restFrom(match[0].length),
  };
}

/** The month of a cell that names one and little else: 4月, 10月の予定, 令和9年1月, April. */
export function monthOfCell(text = ''): number | null {
  return text.length <= 16 && findDates(text).length === 0 ? monthIn(text.replace(/(?<=\d) (?=\d)/, '')) : null;
}
