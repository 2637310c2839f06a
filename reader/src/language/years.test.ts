import { expect, test } from 'vitest';
import { findRelativeDates } from './relative-dates';
import { resolveDay } from './years';

const dateOf = (written, capturedOn, more = {}) =>
  resolveDay(written, { capturedOn, noticeDate: null, schoolYear: null, month: null, ...more })?.date;

test('January on a December notice is next year’s', () => {
  expect(dateOf({ month: 1, day: 8 }, '2026-12-15', { noticeDate: '2026-12-14' })).toBe('2027-01-08');
});

test('a day up to two months before the capture is past, and an earlier one is next year’s', () => {
  expect(dateOf({ month: 8, day: 1 }, '2026-10-01')).toBe('2026-08-01');
  expect(dateOf({ month: 7, day: 31 }, '2026-10-01')).toBe('2027-07-31');
});

test('a yearly plan’s March is at the end of its school year', () => {
  expect(dateOf({ month: 3, day: 17 }, '2026-04-03', { schoolYear: 2026, wholeYear: true })).toBe('2027-03-17');
});

test('April on a February newsletter is the coming one, whatever school year it states', () => {
  expect(dateOf({ month: 4, day: 8 }, '2027-02-26', { schoolYear: 2026 })).toBe('2027-04-08');
});

test('a weekday that agrees dates an old notice captured long after', () => {
  expect(dateOf({ month: 5, day: 22, weekday: 5 }, '2027-01-06', { noticeDate: '2026-05-07' })).toBe('2026-05-22');
});

test('a day alone is in the heading’s month, or else the next such day', () => {
  expect(dateOf({ day: 30 }, '2026-04-28', { month: 5 })).toBe('2026-05-30');
  expect(dateOf({ day: 30 }, '2026-04-28')).toBe('2026-04-30');
  expect(dateOf({ day: 14 }, '2026-04-28')).toBe('2026-05-14');
});

test('30 February is no day', () => expect(dateOf({ month: 2, day: 30 }, '2027-01-06')).toBeUndefined());

test.each([
  ['明日', '2026-09-12'],
  ['あさって', '2026-09-13'],
  ['今度の日曜', '2026-09-13'],
  ['来週の金曜', '2026-09-18'],
  ['再来週の月曜日', '2026-09-21'],
  ['水曜日までに', '2026-09-16'],
  ['今月末までに', '2026-09-30'],
  ['10月いっぱいでお振込みください', '2026-10-31'],
  ['今月の最終金曜日までに', '2026-09-25'],
  ['10月中に提出', '2026-10-31'],
  ['来月5日', '2026-10-05'],
  ['10月の第2土曜日', '2026-10-10'],
  ['next Wednesday', '2026-09-16'],
  ['毎週水曜日は', undefined],
  ['第2・4土曜日に', undefined],
])('on Friday 11 September, %s is %s', (text, date) =>
  expect(findRelativeDates(text, '2026-09-11')[0]?.date).toBe(date),
);
