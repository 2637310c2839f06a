import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { aChild, aNotice, anItem, forGrades, household } from '../../test/rows';
import { patchedItem } from '../apply';
import { calendarOf } from './calendar';
import { bagsOn } from './day';
import { entriesOf, tickPatch } from './entries';
import { groupEntries, nestThings } from './groups';
import { acceptMove, findMoves, postpone } from './moves';
import { planReminders } from './reminders';

const elder = aChild('あね', { grade: 3 });
const younger = aChild('いもうと', { grade: 1 });
const notice = aNotice({ childIds: [elder.id] });
const shared = aNotice({ childIds: [elder.id, younger.id] });
const home = household([notice, shared], [elder, younger]);
const on = (date, fields = {}) => anItem({ noticeId: notice.id, date, ...fields });
const editor = { userId: 'father', at: '2026-05-02T00:00:00.000Z' };

test.each([
  ['event', '2026-05-09', null, null],
  ['event', '2026-05-01', '2026-05-10', 'today'],
  ['bring', '2026-05-07', null, 'overdue'],
  ['bring', '2026-05-06', null, null],
  ['submit', '2025-05-06', null, 'overdue'],
  ['submit', '2026-05-17', null, 'thisWeek'],
  ['submit', '2026-05-18', null, 'later'],
  ['bring', null, null, 'noDate'],
])('on 10 May, an item of kind %s from %s to %s stands under %s', (kind, date, endDate, group) => {
  const [entry] = entriesOf([on(date, { kind, endDate })], home);
  expect(groupEntries([entry], '2026-05-10')[0]?.group ?? null).toBe(group);
});

test("other grades' rows and routine entries are folded, but never a deadline or a closure", () => {
  const sixth = { audience: forGrades(6) };
  const items = [
    on('2026-05-11', { title: 'folded', ...sixth }),
    on('2026-05-11', { title: 'routine', role: 'routine' }),
    on('2026-05-11', { title: 'restored', kept: true, ...sixth }),
    on('2026-05-11', { title: 'deadline', kind: 'submit', ...sixth }),
    on('2026-05-11', { title: 'closure', role: 'closure', ...sixth }),
  ];
  expect(entriesOf(items, home).map(({ item }) => item.title)).toEqual(['restored', 'deadline', 'closure']);
});

test('a tick is for one child', () => {
  const doneOf = (item) => entriesOf([item], home).map(({ done }) => done);
  const tick = (item, at, done) => patchedItem(item, tickPatch(entriesOf([item], home)[at], done), editor);
  const item = anItem({ noticeId: shared.id, kind: 'bring' });
  expect(doneOf(tick(item, 1, true))).toEqual([false, true]);
  expect(doneOf(tick({ ...item, done: true }, 1, false))).toEqual([true, false]);
});

test("a deleted notice's items leave Home", () => {
  expect(entriesOf([on('2026-05-11')], household([{ ...notice, deletedAt: editor.at }]))).toEqual([]);
});

test("Monday's bag holds the weekly things afresh each week, and the cash but not the bank debit", () => {
  const shoes = anItem({ kind: 'bring', title: '上履き', weekdays: [1], childIds: [elder.id] });
  const fee = on('2026-05-11', { kind: 'submit', title: 'バス代', amountYen: 1200 });
  const debit = on('2026-05-11', { kind: 'submit', title: '給食費の引き落とし', amountYen: 4500 });
  const [bag] = bagsOn('2026-05-11', [shoes, fee, debit], home);
  expect([bag.child, bag.checklist.length, bag.yen]).toEqual([elder, 3, 1200]);

  const ticked = patchedItem(shoes, tickPatch(bag.checklist.at(-1), true), editor);
  const doneOn = (date) => bagsOn(date, [ticked], home)[0].checklist[0].done;
  expect([doneOn('2026-05-11'), doneOn('2026-05-18')]).toEqual([true, false]);
  expect(bagsOn('2026-05-11', [shoes, on('2026-05-11', { role: 'closure' })], home)[0].checklist).toEqual([]);
});

const plan = (items, now, more = {}) =>
  planReminders(entriesOf(items, home), {
    now: Date.parse(now),
    timeZone: 'Asia/Tokyo',
    language: 'ja',
    reminderLeadDays: 1,
    reminderHour: 20,
    ...more,
  });

test('one reminder at 20:00 the day before names the open items of the day', () => {
  const items = [
    on('2026-05-22', { time: '09:15' }),
    on('2026-05-22', { kind: 'bring', title: '水筒' }),
    on('2026-05-22', { kind: 'bring', title: '帽子', done: true }),
    on('2026-05-29', { role: 'rainDate' }),
  ];
  expect(plan(items, '2026-05-10T00:00+09:00')).toMatchObject([
    {
      at: Date.parse('2026-05-21T20:00+09:00'),
      message: {
        title: '明日 5/22(金)',
        body: '[あね] 09:15 遠足\n[あね] 持ち物：水筒',
        data: { noticeId: notice.id },
      },
    },
  ]);
});

test('a moment already past falls back to 07:00, unless the device was told', () => {
  const items = [on('2026-05-22')];
  const [late] = plan(items, '2026-05-21T21:00+09:00');
  expect(late.at).toBe(Date.parse('2026-05-22T07:00+09:00'));
  expect(plan(items, '2026-05-21T21:00+09:00', { told: new Set(late.covers) })).toEqual([]);
  expect(plan(items, '2026-05-22T07:01+09:00')).toEqual([]);
});

test('only the soonest 60 moments are planned', () => {
  const items = ['06', '07', '08'].flatMap((month) =>
    Array.from({ length: 21 }, (_, day) => on(`2026-${month}-${day + 10}`)),
  );
  const reminders = plan(items, '2026-05-10T00:00+09:00');
  expect([reminders.length, reminders.at(-1).message.data.date]).toEqual([60, '2026-08-27']);
});

const applied = (items, edits) =>
  edits.reduce(
    (rows, edit) =>
      rows.flatMap((row) => (row.id !== edit.id ? [row] : edit.remove ? [] : [patchedItem(row, edit.patch, editor)])),
    items,
  );

test('postponing moves an event and its things to the rain date, unticked', () => {
  const event = on('2026-10-12', { title: '運動会' });
  const lunch = on('2026-10-12', { kind: 'bring', title: '弁当', parentId: event.id, done: true });
  const items = [event, lunch, on('2026-10-19', { role: 'rainDate', parentId: event.id })];
  const moved = applied(items, postpone(event, items));
  expect(moved).toMatchObject([{ date: '2026-10-19' }, { date: '2026-10-19', done: false }]);
  expect(nestThings(entriesOf(moved, home))).toHaveLength(1);
});

test("a changed date is offered as a move, next month's drill is not", () => {
  const change = aNotice({ title: '10月の学校だより', capturedOn: '2026-10-01' });
  const items = [
    on('2026-10-12', { title: '秋の運動会' }),
    on('2026-10-05', { title: '避難訓練' }),
    anItem({ noticeId: change.id, title: '運動会', date: '2026-10-19', movedFrom: '2026-10-12' }),
    anItem({ noticeId: change.id, title: '避難訓練', date: '2026-11-05' }),
  ];
  const moves = findMoves(change, items, household([notice, change]).notices);
  expect(moves).toMatchObject([{ from: '2026-10-12', to: '2026-10-19' }]);
  expect(applied(items, acceptMove(moves[0], items)).map(({ date }) => date)).toEqual([
    '2026-10-19',
    '2026-10-05',
    '2026-11-05',
  ]);
});

test("an independent parser reads the calendar back, with the family's zone and the users' text intact", () => {
  const title = `遠足;,\\\r\nEND:VEVENT ${'😀長い'.repeat(30)}`;
  const event = on('2026-05-22', { title, time: '09:15' });
  const items = [
    event,
    on('2026-05-22', { kind: 'bring', title: '水筒', parentId: event.id }),
    on('2026-07-21', { endDate: '2026-08-31' }),
  ];
  const text = calendarOf(entriesOf(items, home), { name: 'うち', timeZone: 'Asia/Tokyo', language: 'ja' });
  const [trip, holidays, ...rest] = new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((one) => new ICAL.Event(one));
  expect(rest).toEqual([]);
  expect([trip.uid, trip.summary]).toEqual([`${event.id}@otayori`, `[あね] ${title.replace('\r', '')}`]);
  expect(trip.startDate.toJSDate().toISOString()).toBe('2026-05-22T00:15:00.000Z');
  expect(trip.description).toContain('持ち物：水筒');
  expect(holidays.endDate.toString()).toBe('2026-09-01');
  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});
