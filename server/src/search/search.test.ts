import { parseQuery } from '@otayori/core/search/query';
import { searchNotices } from '@otayori/core/search/rank';
import { expect, test } from 'vitest';
import { addManyNotices } from '../../test/many-notices';
import { newFamily } from '../../test/people';
import { useServer } from '../../test/scripted-reader';
import { createFoldedFamilies } from './folded-families';

const server = useServer();
const search = async (person, q) => (await person.ok(`GET /search?q=${encodeURIComponent(q)}`)).results;
const marked = ({ snippet, highlights }) => highlights.map(({ start, end }) => snippet.slice(start, end));

test('results rank by hits and then by date, and highlight the characters as they were printed', async () => {
  const mother = await newFamily(server);
  const add = async (fullText, noticeDate) => (await mother.addNotice(server.paper({ fullText, noticeDate }))).id;
  const older = await add(`${'前置き。'.repeat(40)}😀上履\nきを持参`, '2026-04-01');
  const twice = await add('上履きと、予備のｳﾜﾊﾞｷ', '2026-03-01');
  const newer = await add('上靴', '2026-05-01');
  const results = await search(mother, '上履き');
  expect(results.map(({ noticeId }) => noticeId)).toEqual([twice, newer, older]);
  expect(results.map(marked)).toEqual([['上履き', 'ｳﾜﾊﾞｷ'], ['上靴'], ['上履 き']]);
  expect(await search(await newFamily(server), '上履き')).toEqual([]);
});

test('search follows edits, deletions and restores at once', async () => {
  const mother = await newFamily(server);
  const { id, items } = await mother.addNotice(server.paper({ fullText: '本文' }));
  expect(await search(mother, '水筒')).toHaveLength(1);
  await mother.ok(`PATCH /items/${items[0].id}`, { title: 'ＰＴＡ会費' });
  expect(await search(mother, '水筒')).toEqual([]);
  expect((await search(mother, 'pta')).map(marked)).toEqual([['ＰＴＡ']]);
  await mother.ok(`DELETE /notices/${id}`);
  expect(await search(mother, 'pta')).toEqual([]);
  await mother.ok(`POST /notices/${id}/restore`);
  expect(await search(mother, '遠足')).toMatchObject([{ noticeId: id, snippet: '遠足のお知らせ' }]);
});

test('a notice that was deleted for ever takes no place among the best results', async () => {
  const mother = await newFamily(server);
  await addManyNotices(server.services, mother.family.id, { count: 100, textOf: () => '雑巾' });
  const { id } = await mother.addNotice(server.paper({ fullText: '雑巾と雑巾' }));
  expect((await search(mother, '雑巾'))[0].noticeId).toBe(id);
  await mother.ok(`DELETE /notices/${id}`);
  await mother.ok(`POST /notices/${id}/erase`);
  expect(await search(mother, '雑巾')).toHaveLength(100);
});

test('a query is plain text of at least two characters', async () => {
  const mother = await newFamily(server);
  await mother.addNotice(server.paper({ fullText: '果汁100%の(ジュース' }));
  for (const q of ['%%', '__', '.*', "' or 1=1 --", '\\\\']) expect(await search(mother, q)).toEqual([]);
  expect((await search(mother, '0%の(')).map(marked)).toEqual([['0%の(']]);
  for (const q of ['果', '😀', '%20%20', 'a%00'])
    expect(await mother.refusal(`GET /search?q=${q}`)).toBe('INVALID_INPUT');
});

test('a family too large for the memory is searched batch by batch, with the same hits', async () => {
  const mother = await newFamily(server);
  await addManyNotices(server.services, mother.family.id, {
    count: 250,
    textOf: (at) => (at % 50 === 25 ? '雑巾' : '連絡'),
  });
  const scope = { db: server.services.db, familyId: mother.family.id, userId: null };
  const hitsByBatch = async (families) => {
    const hits = [];
    for await (const notices of families(scope, 100)) hits.push(searchNotices(notices, parseQuery('雑巾')).length);
    return hits;
  };
  expect(await hitsByBatch(createFoldedFamilies())).toEqual([5]);
  expect(await hitsByBatch(createFoldedFamilies(1000))).toEqual([4, 1]);
});
