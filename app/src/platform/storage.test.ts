import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import { describe, expect, test } from 'vitest';
import { connectTo, Database } from '../../test/sqlite';
import type { StoredRecord } from '../data/ports';
import { sqliteStorage } from './sqlite-storage';
import { openStorage } from './storage.web';

const item = (key: string, until?: string) => ({ table: 'items' as const, key, json: `"${key} 𠮷 \\ '"`, until });
const keysOf = async (records: Promise<StoredRecord[]>) => (await records).map(({ key }) => key);

describe.each([
  ['SQLite', () => sqliteStorage(Promise.resolve(connectTo(new Database())))],
  [
    'IndexedDB',
    () => {
      globalThis.indexedDB = new IDBFactory();
      return openStorage();
    },
  ],
])('%s', (_, open) => {
  test('gives records back unchanged, by key, by page and by day', async () => {
    const storage = open();
    await storage.write({ put: [item('c', '2026-06-01'), item('a'), item('b', '2026-05-01')] });
    expect(await storage.get('items', ['a', 'missing'])).toMatchObject([{ json: item('a').json }]);
    expect(await keysOf(storage.list('items', { after: 'a', limit: 1 }))).toEqual(['b']);
    expect(await keysOf(storage.listUntil('items', '2026-06-01'))).toEqual(['c']);
    expect(await storage.list('notices')).toEqual([]);
  });

  test('clears, removes and puts in that order, and calls in theirs', async () => {
    const storage = open();
    void storage.write({ put: [item('a'), item('b')] });
    void storage.write({ remove: [item('a'), item('b')], put: [item('b')] });
    const between = keysOf(storage.list('items'));
    void storage.write({ clear: ['items'], put: [item('c')] });
    expect([await between, await keysOf(storage.list('items'))]).toEqual([['b'], ['c']]);
  });

  test('lets only one of two writers move on from the same position', async () => {
    const storage = open();
    const writes = ['a', 'b'].map((key) =>
      storage.write({
        onlyIf: { key: 'position', json: undefined },
        put: [item(key), { table: 'meta', key: 'position', json: '1' }],
      }),
    );
    expect(await Promise.all(writes)).toEqual([true, false]);
    expect(await keysOf(storage.list('items'))).toEqual(['a']);
  });
});
