import { expect, test } from 'vitest';
import { scoreReading } from './score';
import { summarise } from './summary';

const header = { title: '遠足のお知らせ', issuer: null, noticeDate: null };
const label = (kind, key, more = {}) => ({ kind, keys: [key], date: '2026-05-22', time: null, ...more });
const item = (kind, title, more = {}) => ({ kind, title, date: '2026-05-22', time: null, doubt: null, ...more });
const score = (labels, items) => scoreReading({ ...header, items: labels }, { ...header, items });

test('an item is right only with the kind, the date and a key of its label', () => {
  const labels = [label('event', '遠足'), label('bring', '水筒'), label('submit', '参加票')];
  const items = [item('event', '親子遠足'), item('submit', '水筒'), item('submit', '参加票', { date: '2026-05-13' })];
  expect(summarise([score(labels, items)])).toMatchObject({
    f1: 0.333,
    eventRecall: 1,
    submitRecall: 0,
    headerRight: 1,
  });
});

test('a repeat is an extra, and an optional label scores nothing either way', () => {
  const labels = [
    label('bring', '水筒'),
    label('bring', '帽子', { optional: true }),
    label('bring', '傘', { optional: true }),
  ];
  const { hits, missed, extra } = score(labels, [item('bring', '水筒'), item('bring', '水筒'), item('bring', '帽子')]);
  expect([hits.length, missed.length, extra.length]).toEqual([1, 0, 1]);
});

test('one title may name two events but not two things', () => {
  expect(score([label('event', '参観'), label('event', '懇談')], [item('event', '参観・懇談会')]).missed).toEqual([]);
  expect(score([label('bring', '弁当'), label('bring', '水筒')], [item('bring', '弁当・水筒')]).missed).toHaveLength(1);
});

test('an invented hour is a wrong time', () => {
  expect(score([label('event', '遠足')], [item('event', '遠足', { time: '09:00' })]).wrongTime).toHaveLength(1);
});
