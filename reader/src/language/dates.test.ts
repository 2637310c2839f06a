import { addDays, partsOf, weekdayOf } from '@otayori/core/dates';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cleanText } from './clean';
import { dateStyleOf, findDates, monthIn, schoolYearIn } from './dates';
import { resolveDay } from './years';

const find = (text, style) => findDates(cleanText(text), style);
const short = ({ month, day }) => `${month ?? ''}/${day}`;
const daysIn = (text, style) =>
  find(text, style).map(
    (found) => [found, ...found.others].map(short).join(',') + (found.until ? `~${short(found.until)}` : ''),
  );

test.each([
  ['７月７・８・９日（火・水・木）、１３日（月）', ['7/7,7/8,7/9,7/13']],
  ['4.11.18.25日', ['/4,/11,/18,/25']],
  ['11/1または11/8', ['11/1,11/8']],
  ['29(水)', ['/29']],
  ['7/22(水)～25(土)', ['7/22~7/25']],
  ['12月29日から3日まで', ['12/29~1/3']],
  ['1/20(火)10:00～2/19(木)17:00', ['1/20~2/19']],
  ['10がつ 9にち（きん）', ['10/9']],
  ['2026/10/0715:42', ['10/7']],
  ['Mon 15 Feb – Fri 19 Feb', ['2/15~2/19']],
  ['10-12 March', ['3/10~3/12']],
  ['3日(金) 保護者会 15:00～　17日(金) 終業式', ['/3', '/17']],
])('%s holds the days %j', (text, days) => expect(daysIn(text)).toEqual(days));

test.each([
  '3日目',
  '第2・4土曜',
  '1/2切れ',
  'お米を1/2合ずつ',
  '一日保育',
  '2泊3日',
  '週3日',
  '新聞紙3日分',
  '1日3回',
  '残り17日',
  '03-1234-5678',
  '年　月　日',
  'Grade 2 may come',
])('%s is no date', (text) => expect(find(text)).toEqual([]));

test.each([
  '5月22日(金',
  '5月22日金)',
  '5月22曰（金）',
  '5月22目(金)',
  '5月22日(全)',
  '５月２２日㈮',
  '5月22日 金曜日',
])('the weekday of %s is read', (text) => expect(find(text)).toMatchObject([{ month: 5, day: 22, weekday: 5 }]));

test('a letter that puts the day first in words does so in figures too', () => {
  expect(daysIn('12/02/2027', dateStyleOf('2nd February 2027. Return by 12/02/2027'))).toEqual(['2/12']);
  expect(daysIn('12/02/2027', dateStyleOf('October 5, 2027. Return by 12/02/2027'))).toEqual(['12/2']);
});

test('a heading gives a month or a school year without a day', () => {
  expect(['5月の予定', '十一月の行事', '8・9月のよてい', 'Dates for June', '5月22日'].map(monthIn)).toEqual([
    5,
    11,
    8,
    6,
    null,
  ]);
  expect(['令和8年度', '令和元年度', '2026年度', '令和8年'].map(schoolYearIn)).toEqual([2026, 2019, 2026, null]);
});

describe('any day of the coming months', () => {
  const kanji = (n) =>
    `${n >= 20 ? '〇一二三'[Math.floor(n / 10)] : ''}${n >= 10 ? '十' : ''}${n % 10 ? '〇一二三四五六七八九'[n % 10] : ''}`;
  const wide = (text) => text.replace(/[!-~]/g, (char) => String.fromCharCode(char.charCodeAt(0) + 0xfee0));
  const inEnglish = (date, locale) =>
    new Date(date).toLocaleDateString(locale, { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' });
  const writings = [
    (y, m, d) => `${y}年${m}月${d}日`,
    (y, m, d, w) => `令和${y - 2018}年${m}月${d}日(${w})`,
    (y, m, d) => `R${y - 2018}.${m}.${d}`,
    (y, m, d) => `${y}-${String(m).padStart(2, '0')}-${String(d).padStart(2, '0')}`,
    (_, m, d) => `${m}月${d}日`,
    (_, m, d, w) => wide(`${m}月${d}日(${w})`),
    (_, m, d, w) => `${m}/${d}(${w})`,
    (_, m, d, w) => `${m}.${d}(${w})`,
    (_, m, d, w) => `${kanji(m)}月${kanji(d)}日（${w}）`,
    (_, m, d, w) => `${m} 月 ${d} 日 ${w}曜日`,
    (_, m, d) => `${m}がつ ${d}にち`,
    (...parts) => inEnglish(parts[4], 'en-US'),
    (...parts) => inEnglish(parts[4], 'en-GB'),
  ];
  const captures = fc.integer({ min: 0, max: 3650 }).map((days) => addDays('2020-01-01', days));
  const frames = fc.constantFrom(['', ''], ['遠足は', 'に行います。'], ['締切：', ' 17:00まで'], ['（', '）']);

  test('is read back however it is written', () => {
    fc.assert(
      fc.property(
        captures,
        fc.integer({ min: -55, max: 295 }),
        fc.constantFrom(...writings),
        frames,
        (capturedOn, ahead, write, [before, after]) => {
          const date = addDays(capturedOn, ahead);
          const { year, month, day } = partsOf(date);
          const found = find(before + write(year, month, day, '日月火水木金土'[weekdayOf(date)], date) + after);
          const context = { capturedOn, noticeDate: null, schoolYear: null, month: null };
          expect(found.map((each) => resolveDay(each, context))).toEqual([{ date, weekdayMismatch: false }]);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('keeps its date, and is doubted, where the weekday is misprinted', () => {
    fc.assert(
      fc.property(
        captures,
        fc.integer({ min: 0, max: 60 }),
        fc.integer({ min: 1, max: 6 }),
        (capturedOn, ahead, off) => {
          const date = addDays(capturedOn, ahead);
          const { month, day } = partsOf(date);
          const context = { capturedOn, noticeDate: capturedOn, schoolYear: null, month: null };
          expect(resolveDay({ month, day, weekday: (weekdayOf(date) + off) % 7 }, context)).toEqual({
            date,
            weekdayMismatch: true,
          });
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
