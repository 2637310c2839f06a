import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aChild, aNotice, anItem, forGrades } from '../../test/rows';
import { patchedItem } from '../apply';
import { datePatch, editedItems, editWithThings, removeWithThings, undoPatch } from './item-edits';
import { itemText, whenText } from './item-text';
import { arrangeItems } from './review';

const outing = anItem({ title: '遠足', date: '2026-05-22', time: '09:15', allDay: false, position: 1 });
const partOf = (parent, fields) => anItem({ parentId: parent.id, date: parent.date, position: 2, ...fields });
const bottle = partOf(outing, { kind: 'bring', title: '水筒' });
const slip = partOf(outing, { kind: 'submit', title: '参加票', date: '2026-05-13' });
const rainDate = partOf(outing, { title: '予備日', role: 'rainDate', date: '2026-05-29' });
const rainLunch = partOf(rainDate, { kind: 'bring', title: 'お弁当', role: 'rainDate' });
const ITEMS = [outing, bottle, slip, rainDate, rainLunch];
const titlesOf = (groups) =>
  groups.map(({ item, things }) => [item.title, ...things.map(({ title }) => title)].join('+'));

test('a notice’s items stand by day, with things under their event and other grades folded', () => {
  const child = aChild('れん', { grade: 3 });
  const swim = anItem({ title: 'プール清掃', date: '2026-05-20', audience: forGrades(6) });
  const items = [
    anItem({ title: '雑巾', kind: 'bring' }),
    swim,
    partOf(swim, { kind: 'bring', title: 'タオル', audience: forGrades(6) }),
    ...ITEMS,
  ];
  const { shown, folded } = arrangeItems(items, aNotice({ childIds: [child.id] }), [child]);
  expect(titlesOf(shown)).toEqual(['参加票', '遠足+水筒', '予備日+お弁当', '雑巾']);
  expect(titlesOf(folded)).toEqual(['プール清掃+タオル']);
});

test('a thing that needs a question of its own is not nested', () => {
  const { shown } = arrangeItems([outing, bottle], aNotice(), [], (item) => item === bottle);
  expect(titlesOf(shown)).toEqual(['遠足', '水筒']);
});

test('things follow their event to another day, and its deadline stays', () => {
  const edited = editedItems(ITEMS, editWithThings(outing, { date: '2026-05-21', title: '春の遠足' }, ITEMS), 'mother');
  expect(edited.slice(0, 3).map(({ title, date }) => `${title} ${date}`)).toEqual([
    '春の遠足 2026-05-21',
    '水筒 2026-05-21',
    '参加票 2026-05-13',
  ]);
});

test('deleting an event takes its things and its rain date along, but never a deadline', () => {
  expect(editedItems(ITEMS, removeWithThings(outing, ITEMS), 'mother')).toEqual([slip]);
});

test('something that lasts several days keeps its length when its first day changes', () => {
  const camp = { date: '2026-07-30', endDate: '2026-08-01' };
  expect(datePatch(camp, '2026-08-06')).toEqual({ date: '2026-08-06', endDate: '2026-08-08' });
  expect(datePatch(camp, null)).toEqual({ date: null, endDate: null });
});

const aPatch = fc.record(
  {
    title: fc.constantFrom('遠足', '運動会'),
    date: fc.constantFrom('2026-05-21', null),
    time: fc.constantFrom('10:00', null),
    kept: fc.boolean(),
  },
  { requiredKeys: [] },
);
const editor = { userId: 'mother', at: outing.updatedAt };

test('edits that are joined before saving have the effect of all of them in order', () => {
  fc.assert(
    fc.property(fc.array(aPatch, { minLength: 1 }), (patches) => {
      const oneByOne = patches.reduce((item, patch) => patchedItem(item, patch, editor), outing);
      expect(
        editedItems(
          [outing],
          patches.map((patch) => ({ id: outing.id, patch })),
          'mother',
        ),
      ).toEqual([oneByOne]);
    }),
    { seed: 1 },
  );
});

test('undo puts back the fields and the ticks that an edit changed', () => {
  const ticked = { ...outing, source: 'user', ticks: { child: 'mother' } };
  fc.assert(
    fc.property(aPatch, (fields) => {
      const patch = { ...fields, ticks: { child: false } };
      expect(patchedItem(patchedItem(ticked, patch, editor), undoPatch(ticked, patch), editor)).toEqual(ticked);
    }),
    { seed: 1 },
  );
});

test('an item shared as text says whose it is, when, and what to bring', () => {
  const text = itemText(
    { item: { ...outing, note: '園庭に集合' }, children: [aChild('はな')], things: [bottle] },
    'ja',
  );
  expect(text).toBe('[はな] 遠足\n5/22(金) 9:15\n持ち物：水筒\n園庭に集合');
  expect(whenText(anItem({ weekdays: [1, 4] }), 'en')).toBe('Every Mon, Thu');
  expect(whenText(anItem({ date: '2026-07-21', endDate: '2026-07-24' }), 'ja')).toBe('7/21(火)〜7/24(金)');
});
