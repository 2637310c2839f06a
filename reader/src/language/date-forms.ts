import { numberOf, SMALL_NUMBER } from './numerals';
import { pattern } from './pattern';
import { ENGLISH_WEEKDAY, WEEKDAY, YOUBI } from './weekdays';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const ERA_OFFSETS: [RegExp, number][] = [
  [/^(?:令和|れいわ|㋿|R)/i, 2018],
  [/^(?:平成|へいせい|㍻|H)/i, 1988],
  [/^昭和/, 1925],
];

export const MONTH_NAME =
  '\\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:tember|t)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
const ERA = '(?:令和|れいわ|㋿|平成|へいせい|㍻|昭和|(?<![a-z])[RH]\\.?)';
/** 2026, 二〇二六, 令和8, R8. Pattern source. */
export const YEAR = `(?:${ERA} ?(?:${SMALL_NUMBER}|元)|(?:19|20)\\d\\d|二〇[〇一二三四五六七八九]{2})`;

const N = SMALL_NUMBER;
const NO_NUMBER_BEFORE = '(?<![\\d〇一二三四五六七八九十第])';
const YEAR_PART = `(?:(?<year>${YEAR}) ?(?:\\([^()]{2,7}\\))? ?(?:年|ねん) ?(?:\\([^()]{2,7}\\))? ?)?`;
const GATSU = ' ?(?:月|がつ) ?';
const NICHI = ' ?(?:日|にち|(?<=\\d)か(?= ?\\())';
const ORDINAL = '(?:st|nd|rd|th)';
const LEADING_WEEKDAY = `(?:(?<weekday>${ENGLISH_WEEKDAY})\\.?,? ?(?:the )?)`;
const DAY_FIRST = `${LEADING_WEEKDAY}?(?<![\\d:./])(?<!(?:year|grade|week|term) )(?<day>\\d{1,2})${ORDINAL}?`;
const WEEKDAY_AHEAD = `(?= ?(?:[(\\[【〈<] ?${WEEKDAY}(?:${YOUBI}|\\.|[・/ ]?祝)? ?[)\\]】〉>・]|\\(祝|[㈪-㈰㊊-㊐]))`;
const MORE_DAYS_AHEAD = `(?=(?: ?[・、,.~-] ?${N}){1,12}${NICHI})`;

/** What makes 3日 a length of time or a count, and no date. */
const NO_DATE_AFTER =
  '(?!間|かん| ?目|日(?!曜)|め[^あ-ん]|分|ぶん|前|後|以[内上]|程|ほど|おき|ごと|あたり|当たり|連続|本|頃まで待|\\d{1,2}(?:[回食杯個本分]|時間)|に\\d{1,2}[回度])';
/** What makes 1/2 a fraction. */
const NO_FRACTION =
  '(?![\\d/]| ?(?:程度|量|合(?![同唱奏宿格])|ずつ|カップ|本|切|個|枚|丁|尾|成人|サイズ|ページ|頁|ほど|くらい|の大きさ|以[上下]|に[切折]|cup|of\\b|inch))';

/** Ways to write a day that can stand alone, most exact first. */
export const DATE_FORMS: RegExp[] = [
  // 2026/5/22, 2026-05-22, R8.5.22
  pattern`(?<!\d)(?<year>${YEAR}) ?[./-] ?(?<month>\d{1,2}) ?[./-] ?(?<day>\d{1,2})(?:(?![\d-])|(?=\d\d:\d\d))`,
  // 令和8年5月22日, 五月二十二日, 5がつ22にち, 7月7・8・9日, 5月22(金)
  pattern`${NO_NUMBER_BEFORE}${YEAR_PART}(?<month>${N})${GATSU}(?<day>${N})(?:${NICHI}(?!間)|${WEEKDAY_AHEAD}|${MORE_DAYS_AHEAD})`,
  // Friday, October 16, 2026
  pattern`${LEADING_WEEKDAY}?(?<month>${MONTH_NAME})\.? ?(?<day>\d{1,2})${ORDINAL}?(?![\da-z]|:\d)(?:,? ?(?<year>20\d\d))?`,
  // Wednesday 10th March 2027
  pattern`${DAY_FIRST} ?(?:of )?(?<month>${MONTH_NAME})(?! ?\d{1,2}${ORDINAL}?(?![\d:.]| ?[ap]m))(?:,? (?<year>20\d\d))?`,
  // The 10 of 10-12 March
  pattern`${DAY_FIRST}(?= ?(?:-|to|and|&) ?(?:${ENGLISH_WEEKDAY} )?\d{1,2}${ORDINAL}? (?<month>${MONTH_NAME}))`,
  // Friday 12/02/2027
  pattern`${LEADING_WEEKDAY}?(?<![\d/.-])(?<month>\d{1,2})(?<slash>[/.])(?<day>\d{1,2})\k<slash>(?<year>20\d\d|(?<=/)[23]\d)(?![\d/.]\d|\d)`,
  // 5/22, 2026年5/22, Wed 10/21
  pattern`${LEADING_WEEKDAY}?(?<![\d/]|\d[:.])${YEAR_PART}(?<month>\d{1,2}) ?(?<slash>/) ?(?<day>\d{1,2})(?:${NO_FRACTION}(?!:\d)日?|(?=[012]\d:\d\d))`,
  // 2026 5.22
  pattern`(?<!\d)(?<year>20\d\d) (?<month>\d{1,2})[./] ?(?<day>\d{1,2})(?![\d.:])`,
  // 5.22(金)
  pattern`(?<![\d.第])${YEAR_PART}(?<month>\d{1,2})\. ?(?<day>\d{1,2})(?:${WEEKDAY_AHEAD}|(?= ?(?:[月火水木金土日](?:曜| |$)|${ENGLISH_WEEKDAY})))`,
  // 22日, 4.11.18.25日; never 2泊3日, 週3日 or 一日
  pattern`${NO_NUMBER_BEFORE}(?<![泊約全計]|残り ?|あと ?|(?<![先今来翌])週|\d[:.,])(?!一日(?! ?[(㈪-㈰]))(?<day>${N})(?:${NICHI}${NO_DATE_AFTER}|(?<=\d)${MORE_DAYS_AHEAD})`,
  // The 29 of 29~1/3
  pattern`^(?<day>\d{1,2})(?= ?~ ?\d{1,2}[/月]\d)`,
  // 29(水)
  pattern`${NO_NUMBER_BEFORE}(?<!\d[:/])(?<day>${N})${WEEKDAY_AHEAD}`,
  // "2 水 はじまりの会", a row of a list without rules
  pattern`^(?<day>\d{1,2})(?= [月火水木金土日] )`,
  // Friday 16th, the 16th
  pattern`(?:${LEADING_WEEKDAY}|(?<=\b(?:on|by|until|before) )the )(?<day>\d{1,2})${ORDINAL}(?! (?:grade|floor|period|annual))`,
];

/** A further day of a range or list, which may be a bare number: the 25 of 7/22~25. */
export const FURTHER_DAY = pattern`(?<day>${N})(?:${NICHI}${NO_DATE_AFTER}|${ORDINAL}|(?![\d:時年組名人円歳才回校/月分個枚本階]|\.\d\d ?[ap]| ?[ap]\.?m|じ|がつ|日|[・~]\d[年歳]))`;

/** The weekday after a day, with either bracket perhaps lost. */
export const TRAILING_WEEKDAY = pattern`^(?: ?[(\[【〈<] ?(?<bracketed>${WEEKDAY})(?:${YOUBI}|\.)?(?:[・/、, ]?(?:祝日?|休日?|振休?))? ?[)\]】〉>]| ?\(${WEEKDAY}(?:[・、,~]${WEEKDAY}){1,6}\)| ?\((?:祝日?|休)?(?:[・/ ]?(?<afterHoliday>[月火水木金土日]))?\)|[ ・、]?(?<named>${WEEKDAY})${YOUBI}| ?(?<sign>[㈪-㈰㊊-㊐])| ?\((?<unclosed>[月火水木金土日])(?![^()]{0,12}\))| ?(?<unopened>[月火水木金土日])(?:\)|(?= |$|\d|~|まで))| ?(?<english>(?:sun|mon|tue|wed|thu|fri|sat)\b|${ENGLISH_WEEKDAY})(?!,? ?\d)| ?\([^\d()]\))`;

export function yearOf(written: string): number {
  const era = ERA_OFFSETS.find(([name]) => name.test(written));
  if (era) return era[1] + numberOf(written.replace(era[0], ''));
  const year = numberOf(written);
  return year < 100 ? 2000 + year : year;
}

export function monthOf(written: string): number {
  return MONTH_NAMES.indexOf(written.slice(0, 3).toLowerCase()) + 1 || numberOf(written);
}
