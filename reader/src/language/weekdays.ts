import { pattern } from './pattern';

/** Each weekday's spellings, from Sunday. */
const SPELLINGS = [
  '日|㈰|㊐|にち|sun(?:day)?',
  '月|㈪|㊊|げつ|mon(?:day)?',
  '火|㈫|㊋|か|tue(?:sday|s)?',
  '水|㈬|㊌|すい|wed(?:nesday|s)?',
  '木|㈭|㊍|もく|thu(?:rsday|rs|r)?',
  '金|㈮|㊎|きん|fri(?:day)?',
  '土|㈯|㊏|ど|sat(?:urday)?',
];
const WHOLE_SPELLINGS = SPELLINGS.map((spelling) => pattern`^(?:${spelling})$`);

/** Any one weekday, without 曜日 or brackets. Pattern source. */
export const WEEKDAY = `(?:${SPELLINGS.join('|')})`;
export const ENGLISH_WEEKDAY = `\\b(?:${SPELLINGS.map((spelling) => spelling.split('|').slice(4).join('|')).join('|')})\\b`;
/** 曜日, 曜, ようび. Pattern source. */
export const YOUBI = '(?:曜日?|ようび?)';

const ONLY_A_WEEKDAY = pattern`^[\s(\[【〈<]*(${WEEKDAY})${YOUBI}?\.?(?:[・/ ]?(?:祝日?|休))?[\s)\]】〉>]*$`;

/** The weekday (0 is Sunday) of a text that says nothing else: 水, (水), 水曜日, ㈬, (月・祝), Wed. */
export function weekdayIn(text: string): number | null {
  const name = ONLY_A_WEEKDAY.exec(text)?.[1];
  return name ? WHOLE_SPELLINGS.findIndex((spelling) => spelling.test(name)) : null;
}
