import { type CalendarDate, partsOf, schoolYearOf } from '@otayori/core/dates';
import type { Audience } from '@otayori/core/wire/reading';
import { numberOf } from './numerals';
import { everywhere, matchesOf, pattern } from './pattern';

export interface AudienceContext {
  /** The grade before the school's own first: 0 at a primary school, 6 at a junior high, 9 at a high school. */
  firstGradeOffset?: number;
  /** The day of writing, from which 新1年生 gets its school year. */
  today?: CalendarDate;
}

const DIGIT = '[0-6一二三四五六]';
const RUN = (unit = ''): string => `${DIGIT}(?:(?:${unit})?[・、,.~と-]${DIGIT}){0,5}`;
const SCHOOL_OFFSETS: Record<string, number> = { 小: 0, 中: 6, 高: 9 };
const NURSERY_YEARS: Record<string, number> = { 年少々: -3, 年少: -2, 年中: -1, 年長: 0 };
const GRADE_BANDS: Record<string, number[]> = { 低: [1, 2], 中: [3, 4], 高: [5, 6] };

function numbersIn(run: string): number[] {
  const numbers = [...run.matchAll(/([~-])?([\d一二三四五六])/g)];
  return numbers.flatMap(([, dash, digit], at) => {
    const [from, to] = [numberOf(numbers[at - 1]?.[2] ?? '0') + 1, numberOf(digit ?? '')];
    return dash ? Array.from({ length: Math.max(0, to - from + 1) }, (_, step) => from + step) : [to];
  });
}

type Grades = (parts: Record<string, string | undefined>, offset: number) => number[];

const schoolGrades: Grades = ({ school, run = '' }, offset) =>
  numbersIn(run)
    .filter((grade) => grade > 0)
    .map((grade) => grade + (SCHOOL_OFFSETS[school ?? ''] ?? offset));

const GRADE_FORMS: [RegExp, Grades][] = [
  // 3年生, 1・2年, 第2学年, 4~6年, 中学1年; never 令和8年, 3年間 or 1年前
  [
    pattern`(?<![\d和成十〇約]|[和成] |[RH])(?:(?<school>[小中高])(?:学校?|校)?)?(?<run>${RUN('年生?')}) ?(?:学年|年|ねん)(?![間度前後目ぶ分中]|に[1一]|の[始終締]|を[振通]| ?\d{1,2} ?月)`,
    schoolGrades,
  ],
  [pattern`(?<![\p{sc=Han}])(?<school>[小中高])(?<run>${RUN()})(?![\d年学時:])`, schoolGrades], // 小3, 中1
  [
    pattern`(?<!満)(?<run>${RUN('歳児?')}) ?[歳才]児`,
    ({ run = '' }) => numbersIn(run).map((age) => Math.min(age, 5) - 5),
  ], // 0・1歳児
  [pattern`(?<![\d一])(?<name>年少々|年少|年中(?!行事|無休)|年長)`, ({ name = '' }) => [NURSERY_YEARS[name] ?? 0]],
  [pattern`(?<band>[低中高])学年`, ({ band = '' }) => GRADE_BANDS[band] ?? []],
  [pattern`\bgrades? (?<run>\d(?:[-,&] ?\d){0,5})\b`, ({ run = '' }) => numbersIn(run)], // Grade 2
];
const FORMS = GRADE_FORMS.map(([form, grades]) => [everywhere(form), grades] as const);

/** ひよこ組, ぱんだぐみ; never 番組, 1組 or 取り組み */
const CLASS_NAME =
  /(?<![ぁ-ん])([ぁ-ん]{2,6}|[ァ-ヺー]{2,7}|(?<!\p{sc=Han})[松竹梅桜菊桃星月雪花空虹赤青黄白緑])(?:組(?![みむんま合立])|ぐみ)/gu;
const ACROSS_SCHOOLS = /(?:年少|年中|年長|歳児)[^~]{0,2}(?:~|から)/;
const EVERYONE = /全学年|全校|全園児|全クラス/;

/** The grades and classes that a text from `cleanText` names; null where it names none, or everyone. */
export function findAudience(text: string, { firstGradeOffset = 0, today }: AudienceContext = {}): Audience | null {
  if (!text || EVERYONE.test(text)) return null;
  const named = FORMS.flatMap(([form, grades]) =>
    matchesOf(text, form).flatMap((match) => grades(match.groups ?? {}, firstGradeOffset)),
  ).filter((grade) => grade <= 12);
  const [lowest, highest] = [Math.min(...named), Math.max(...named)];
  const between =
    ACROSS_SCHOOLS.test(text) && named.length
      ? Array.from({ length: highest - lowest }, (_, step) => lowest + step)
      : [];
  const grades = [...new Set([...named, ...between])].sort((a, b) => a - b);
  const classes = [
    ...new Set(matchesOf(text, CLASS_NAME).map(([, name = '']) => `${name.replace(/^[はのとや](?=.{3})/, '')}組`)),
  ];
  if (!grades.length && !classes.length) return null;
  // From April to June, 新1年生 are those who have just started.
  const isNew = today && /新[小中高]?[1-6一二三四五六]|新年[少中長]/.test(text);
  const schoolYear = isNew ? schoolYearOf(today) + ([4, 5, 6].includes(partsOf(today).month) ? 0 : 1) : null;
  return { grades, classes, schoolYear };
}

/** What to add to a school's own 1年 to get the grade. */
export function firstGradeOffsetOf(school: string): number {
  if (/小学|小中/.test(school)) return 0;
  return /中学|中等/.test(school) ? 6 : /高等学校|高校/.test(school) ? 9 : 0;
}
