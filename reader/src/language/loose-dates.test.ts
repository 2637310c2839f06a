import { expect, test } from 'vitest';
import { findLooseDates } from './loose-dates';

const THURSDAY = '2026-10-01';
const daysIn = (text) =>
  findLooseDates(text).flatMap(({ readings }) => Object.values(readings).map((from) => from(THURSDAY).slice(5)));

test.each([
  ['金曜17時から', ['10-02', '09-25', '10-09']],
  ['Saturday is the big day', ['10-03', '09-26', '10-10']],
  ['火 ... 消防署見学', ['10-06', '09-29', '10-06']],
  ['前日の朝に', ['09-30']],
  ['旅行の1週間前までに', ['09-24']],
  ['式の三日前', ['09-28']],
  ['2日目', ['10-02']],
  ['今月のおわりまでに', ['10-31']],
  ['by the 23rd', ['10-23']],
  ['3日間で20枚まで', []],
])('%s may be these days, counted from a Thursday', (text, days) => expect(daysIn(text)).toEqual(days));
