import { randomUUID } from 'node:crypto';
import { createdItem } from '@otayori/core/apply';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { itemsAfterReading } from './read-items';

const into = { noticeId: randomUUID(), familyId: randomUUID(), at: '2026-05-01T00:00:00.000Z', seq: 1, dismissed: [] };
const BLANK = {
  endDate: null,
  time: null,
  note: null,
  amountYen: null,
  parent: null,
  role: null,
  audience: null,
  movedFrom: null,
  doubt: null,
  place: null,
};
const bring = (title, date) => ({ ...BLANK, kind: 'bring', title, date });

const readings = fc.array(
  fc
    .record({
      kind: fc.constantFrom('event', 'bring', 'submit'),
      title: fc.constantFrom('水筒', '水着', '遠足', '遠足の参加票'),
      date: fc.constantFrom('2026-05-16', '2026-05-23', null),
      parent: fc.option(fc.nat(8)),
    })
    .map((item) => ({ ...BLANK, ...item })),
  { maxLength: 8 },
);

test('the same reading twice gives the same items under the same ids', () => {
  const property = fc.property(readings, (read) => {
    const rows = itemsAfterReading(read, { ...into, rows: [] });
    expect(itemsAfterReading(read, { ...into, rows })).toEqual(rows);
  });
  fc.assert(property, { seed: 1 });
});

test('whatever a second reading finds, what members touched stays, and no item hangs on one that is gone', () => {
  const property = fc.property(readings, readings, fc.array(fc.nat(7)), (first, second, touched) => {
    const rows = itemsAfterReading(first, { ...into, rows: [] }).map((row, at) =>
      touched.includes(at) ? { ...row, source: 'user', title: `mine ${at}`, done: true } : row,
    );
    const after = itemsAfterReading(second, { ...into, rows });
    const ids = after.map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
    for (const { id, title, date } of rows.filter(({ source }) => source === 'user')) {
      expect(after.find((row) => row.id === id)).toMatchObject({ title, date, done: true });
    }
    for (const { parentId } of after) expect([null, ...ids]).toContain(parentId);
  });
  fc.assert(property, { seed: 1 });
});

test('an item keeps its id when a better reading corrects its date', () => {
  const rows = itemsAfterReading([bring('水筒', '2026-05-18')], { ...into, rows: [] });
  expect(itemsAfterReading([bring('水筒', '2026-05-16')], { ...into, rows })).toMatchObject([
    { id: rows[0].id, date: '2026-05-16' },
  ]);
});

test('a thing that a member typed for one day does not hide the same thing on another', () => {
  const typed = {
    ...createdItem({ id: randomUUID(), kind: 'bring', title: '水筒', date: '2026-05-30' }, into.familyId, into),
    readAs: null,
  };
  const after = itemsAfterReading([bring('水筒', '2026-05-16')], { ...into, rows: [typed] });
  expect(after.map(({ date }) => date)).toEqual(['2026-05-16', '2026-05-30']);
});
