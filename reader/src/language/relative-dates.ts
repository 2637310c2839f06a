import { addDays, addMonths, type CalendarDate, calendarDate, partsOf, weekdayOf } from '@otayori/core/dates';
import { MONTH_NAME, monthOf } from './date-forms';
import { numberOf, SMALL_NUMBER } from './numerals';
import { everywhere, matchesOf, pattern, type Stretch, stretchOf } from './pattern';
import { ENGLISH_WEEKDAY, WEEKDAY, weekdayIn, YOUBI } from './weekdays';

export interface RelativeDate extends Stretch {
  date: CalendarDate;
}

type Parts = Record<string, string | undefined>;
type Reckon = (today: CalendarDate, parts: Parts) => CalendarDate | null;

const WEEKS_AHEAD: [RegExp, number][] = [
  [/再来週|さらいしゅう/, 2],
  [/来週|らいしゅう|翌週|next/i, 1],
  [/先週|せんしゅう|last/i, -1],
];

/** Weeks start on Monday. */
export function inWeek(today: CalendarDate, weeksAhead: number, weekday: number): CalendarDate {
  return addDays(today, weeksAhead * 7 + ((weekday + 6) % 7) - ((weekdayOf(today) + 6) % 7));
}

export const nextWeekday = (after: CalendarDate, weekday: number): CalendarDate =>
  addDays(after, (weekday - weekdayOf(after) + 7) % 7 || 7);

const onWeekday: Reckon = (today, { week = '', weekday = '' }) => {
  const wanted = weekdayIn(weekday) ?? 0;
  const weeksAhead = WEEKS_AHEAD.find(([name]) => name.test(week))?.[1];
  return weeksAhead ? inWeek(today, weeksAhead, wanted) : nextWeekday(today, wanted);
};

function firstOfMonth(today: CalendarDate, { month, next }: Parts): CalendarDate {
  const ahead = month ? ((monthOf(month) - partsOf(today).month + 14) % 12) - 2 : Number(Boolean(next));
  return addMonths(`${today.slice(0, 8)}01`, ahead);
}

export const lastOfMonth = (day: CalendarDate): CalendarDate => addDays(addMonths(`${day.slice(0, 8)}01`, 1), -1);

const endOfMonth: Reckon = (today, parts) => lastOfMonth(firstOfMonth(today, parts));

const dayOfMonth: Reckon = (today, parts) => {
  const { year, month } = partsOf(firstOfMonth(today, parts));
  return calendarDate(year, month, numberOf(parts.day ?? ''));
};

const nthWeekday: Reckon = (today, parts) => {
  const first = nextWeekday(addDays(firstOfMonth(today, parts), -1), weekdayIn(parts.weekday ?? '') ?? 0);
  return addDays(first, 7 * (numberOf(parts.nth ?? '1') - 1));
};

const lastWeekday: Reckon = (today, parts) =>
  nextWeekday(addDays(lastOfMonth(firstOfMonth(today, parts)), -7), weekdayIn(parts.weekday ?? '') ?? 0);

const SOME_MONTH = `(?:(?<![\\d十])(?<month>1[0-2]|[1-9]|十[一二]?|[一二三四五六七八九])月|(?<next>来月)|今月)`;
const WEEK =
  '(?<week>再来週|さらいしゅう|来週|らいしゅう|翌週|先週|せんしゅう|今週末?|こんしゅう|今度|こんど|次|週明け)';

/** Days named from the day of writing. Earlier forms win where two overlap. */
const RELATIVE_FORMS: [RegExp, Reckon][] = [
  [pattern`(?:(?<next>来月)|今月)の? ?(?<day>${SMALL_NUMBER})日(?:\(${WEEKDAY}\))?`, dayOfMonth], // 来月3日
  [pattern`${SOME_MONTH}の?第(?<nth>[1-4一二三四])(?<weekday>${WEEKDAY})${YOUBI}`, nthWeekday], // 10月の第2土曜日
  [pattern`${SOME_MONTH}の?(?:最終|最後の)(?<weekday>${WEEKDAY})${YOUBI}`, lastWeekday], // 今月の最終金曜日
  [
    pattern`(?:${SOME_MONTH}(?:末日?|いっぱい|の?(?:おわり|終わり)|中(?=に|[でが]))|(?<![毎\d])月末)(?=まで|[にで][^。]{0,24}(?:提出|お願い|引落|振替|集金|納入|締切|ください)|締切|必着|[をが](?:締切|期限|限り)|です| |$)`,
    endOfMonth,
  ], // 今月末までに
  [pattern`\bthe (?:end|last day) of (?:(?:the|this) month|(?<month>${MONTH_NAME}))`, endOfMonth],
  [
    pattern`(?:明後日|あさって)(?:の?${WEEKDAY}${YOUBI}| ?\(${WEEKDAY}\))?|\bthe day after tomorrow`,
    (today) => addDays(today, 2),
  ],
  [
    pattern`(?:明日(?!香)|あした|(?<![ぁ-ん])あす(?=[はのかま、 (])|明朝)(?:の?${WEEKDAY}${YOUBI}| ?\(${WEEKDAY}\))?|\btomorrow\b`,
    (today) => addDays(today, 1),
  ],
  [pattern`${WEEK}[のは、 ]{0,2}(?<weekday>${WEEKDAY})${YOUBI}`, onWeekday], // 来週の金曜
  [pattern`${WEEK}の? ?\((?<weekday>${WEEKDAY})\)`, onWeekday], // 来週(水)
  [pattern`\b(?<week>this(?: coming)?|next|last|by|on|until|before) (?<weekday>${ENGLISH_WEEKDAY})`, onWeekday],
  [pattern`(?:今週中|今週いっぱい)|\bthe end of (?:the|this) week`, (today) => nextWeekday(addDays(today, -1), 5)],
  [pattern`週明け`, (today) => nextWeekday(today, 1)],
  // 水曜日までに; never 毎週水曜日, 第2・4土曜 or 月・水曜日
  [
    pattern`(?<!毎週?の? ?|隔週|[\d一二三四]|[月火水木金土日曜][・、~]|第\d )(?<weekday>[月火水木金土日]|げつ|すい|もく|きん)${YOUBI}(?!日?の(?:時間割|日課|授業))(?=まで|の朝|[にはのがを]|から|締切|です)`,
    onWeekday,
  ],
  [
    pattern`(?:本日|今日|きょう|今夜|今晩)(?=中|じゅう|まで|の?(?:午後|夕方|\d{1,2}[時:])|は)|\b(?:today|tonight)\b`,
    (today) => today,
  ],
];
/** Days named from the day last spoken of. */
const FOLLOWING: [RegExp, Reckon][] = [
  [everywhere(pattern`(?<week>翌週)の?(?<weekday>${WEEKDAY})${YOUBI}`), onWeekday], // 翌週の月曜日
  [
    /期間(?=[内中]に)|それ(?=までに)|(?:この日|その日|同じ日|同日|期日|期限|締切日?)(?=までに)|この日(?=に[^。]{0,10}(?:集金|いただ|支払|提出))/g,
    (day) => day,
  ],
  [/(?<=^|[、は])翌日(?=[はに]|から)|\bthe (?:following|next) day\b/gi, (day) => addDays(day, 1)],
];
const MAY_HOLD_ONE = /[週月曜明今本翌期締]|日まで|日に|あ[さしす]|きょう|しゅう|よう|それ|[a-z]{3}/i;
const FORMS = RELATIVE_FORMS.map(([form, reckon]) => [everywhere(form), reckon] as const);

/** Days such as 明日, 来週の金曜 and 今月末, reckoned from the day of writing; 翌日 from the day last named. */
export function findRelativeDates(text: string, today: CalendarDate, lastNamed?: CalendarDate): RelativeDate[] {
  if (!MAY_HOLD_ONE.test(text)) return [];
  const found: RelativeDate[] = [];
  const forms = [
    ...(lastNamed ? FOLLOWING : []).map(([form, reckon]) => [form, reckon, lastNamed ?? today] as const),
    ...FORMS.map(([form, reckon]) => [form, reckon, today] as const),
  ];
  for (const [form, reckon, from] of forms) {
    for (const match of matchesOf(text, form)) {
      const { start, end } = stretchOf(match);
      const date = reckon(from, match.groups ?? {});
      // "by" and "on" stay outside the date, where they say what kind of day it is.
      const preposition = /^(?:by|on|until|before) /i.exec(match[0])?.[0].length ?? 0;
      if (date && !found.some((other) => other.start < end && start < other.end))
        found.push({ start: start + preposition, end, date });
    }
  }
  return found.sort((a, b) => a.start - b.start);
}
