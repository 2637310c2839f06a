import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placesOfMatch } from './boxes';
import { foldText, foldWithOffsets } from './fold';
import { findMatches, snippetOf } from './matches';
import { parseQuery } from './query';
import { searchable, searchNotices } from './rank';

const marked = (text, typed) => findMatches(text, parseQuery(typed)).map(({ start, end }) => text.slice(start, end));

test.each([
  ['ＰＴＡ総会', 'pta', 'ＰＴＡ'],
  ['ｶﾞｰｾﾞを持参', 'がーぜ', 'ｶﾞｰｾﾞ'],
  ['園⻑より', '園長', '園⻑'],
  ['㍿の上\n履きです', '上履き', '上\n履き'],
  ['日　時', '日時', '日　時'],
  ['𠮷田先生😀の(予定)', '(予定)', '(予定)'],
])('in %j a search for %j marks %j', (text, typed, match) => {
  expect(marked(text, typed)).toEqual([match]);
});

test('each usual spelling of 上履き finds all the others', () => {
  const spellings = ['上履き', '上ばき', 'うわばき', '上靴', 'ウワバキ', '上履'];
  for (const typed of spellings) expect(marked(spellings.join('、'), typed)).toEqual(spellings);
});

test('a spelling is also found inside a longer word', () => {
  expect(marked('上ぐつぶくろ', '上履き袋')).toEqual(['上ぐつぶくろ']);
});

test('one character is too short, and signs are no pattern', () => {
  expect([parseQuery('靴'), parseQuery('   ')]).toEqual([null, null]);
  expect(marked('100円 1.0 10%', '1.0')).toEqual(['1.0']);
});

test('results come by hits, then by date, and hold every word', () => {
  const notices = [
    { id: 'old', date: '2026-04-01', folded: searchable(['遠足', '水筒']) },
    { id: 'new', date: '2026-05-01', folded: searchable(['遠足', '水筒']) },
    { id: 'most', date: '2026-03-01', folded: searchable(['遠足', '遠足の水とう']) },
    { id: 'partial', date: '2026-06-01', folded: searchable(['遠足']) },
  ];
  expect(searchNotices(notices, parseQuery('遠足 水筒')).map(({ notice }) => notice.id)).toEqual([
    'most',
    'new',
    'old',
  ]);
  expect(searchNotices(notices, parseQuery('足水'))).toEqual([]);
});

const printed = fc.string({ unit: fc.constantFrom(...'あカｶﾞﾊﾟ㍿ＡaΣİ⻑長𠮷😀 \n　゙ー.', '\ufe0f'), maxLength: 150 });

test('the fast fold and the fold with offsets agree', () => {
  fc.assert(
    fc.property(printed, (text) => {
      const { folded, starts } = foldWithOffsets(text);
      expect(folded).toBe(foldText(text));
      expect(starts).toHaveLength(folded.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a snippet's highlight lands on the word, whatever stands around it", () => {
  fc.assert(
    fc.property(printed, printed, (before, after) => {
      const { snippet, highlights } = snippetOf(['なし', `${before}水筒。${after}`], parseQuery('水筒'));
      expect(highlights.map(({ start, end }) => snippet.slice(start, end))).toEqual(['水筒']);
      expect(snippet.isWellFormed()).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a match that wraps is marked on both lines of the paper', () => {
  const runs = [
    { page: 0, start: 0, vertical: false, edges: [0, 10, 20, 30], box: { x: 0, y: 0, width: 30, height: 10 } },
    { page: 1, start: 3, vertical: true, edges: [5, 15, 25], box: { x: 90, y: 5, width: 10, height: 20 } },
  ];
  expect(placesOfMatch({ start: 2, end: 4 }, runs)).toEqual([
    { page: 0, box: { x: 20, y: 0, width: 10, height: 10 } },
    { page: 1, box: { x: 90, y: 5, width: 10, height: 10 } },
  ]);
});
