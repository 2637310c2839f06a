import { unwrap, wrap } from 'idb';
import { type Batch, type Storage, type StoredRecord, TABLES, type Table } from '../data/ports';
import { indexedDb } from './indexed-db';

/** What cannot be pulled again must reach the disk before it counts as stored. */
const IRREPLACEABLE: Table[] = ['outbox', 'captures'];

// Not SQLite: its web build locks out a second tab.
export function openStorage(): Storage {
  const database = indexedDb('otayori', (db) => {
    for (const table of TABLES) db.createObjectStore(table, { keyPath: 'key' }).createIndex('until', 'until');
  });

  async function write({ clear = [], remove = [], put = [], onlyIf }: Batch): Promise<boolean> {
    const tables = [...new Set([...clear, ...[...remove, ...put].map(({ table }) => table)])];
    if (tables.length === 0) return true;
    const durability = tables.some((table) => IRREPLACEABLE.includes(table)) ? 'strict' : 'default';
    const tx = unwrap(await database()).transaction(onlyIf ? [...tables, 'meta'] : tables, 'readwrite', { durability });
    const { done } = wrap(tx);
    const allowed = !onlyIf || (await wrap(tx.objectStore('meta').get(onlyIf.key)))?.json === onlyIf.json;
    if (allowed) {
      // On the bare transaction: a promise for each of a first pull's rows costs as much as storing it.
      for (const table of clear) tx.objectStore(table).clear();
      for (const { table, key } of remove) tx.objectStore(table).delete(key);
      for (const { table, key, json, until } of put) tx.objectStore(table).put({ key, json, until });
    }
    await done;
    return allowed;
  }

  return {
    async get(table, keys) {
      const { store } = (await database()).transaction(table);
      const records: (StoredRecord | undefined)[] = await Promise.all(keys.map((key) => store.get(key)));
      return records.filter((record) => record !== undefined);
    },
    list: async (table, page) =>
      (await database()).getAll(table, IDBKeyRange.lowerBound(page?.after ?? '', true), page?.limit),
    listUntil: async (table, day) => (await database()).getAllFromIndex(table, 'until', IDBKeyRange.lowerBound(day)),
    write,
    close: async () => (await database()).close(),
  };
}
