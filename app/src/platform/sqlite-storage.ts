import type { SQLiteDatabase } from 'expo-sqlite';
import { oneAtATime } from '../data/pacing';
import type { Batch, Storage, StoredRecord } from '../data/ports';

const SCHEMA = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS records (
    name TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, until TEXT, PRIMARY KEY (name, key)
  );
  CREATE INDEX IF NOT EXISTS records_until ON records (name, until) WHERE until IS NOT NULL;`;

// Lists go in as one JSON parameter: a call across the bridge for each row would take seconds for a first pull.
async function apply(db: SQLiteDatabase, { clear = [], remove = [], put = [], onlyIf }: Batch): Promise<boolean> {
  if (onlyIf) {
    const found = await db.getAllAsync<StoredRecord>(`SELECT json FROM records WHERE name = 'meta' AND key = ?`, [
      onlyIf.key,
    ]);
    if (found[0]?.json !== onlyIf.json) return false;
  }
  const statements: [string, readonly unknown[]][] = [
    ['DELETE FROM records WHERE name IN (SELECT value FROM json_each(?))', clear],
    [`DELETE FROM records WHERE (name, key) IN (SELECT value->>'table', value->>'key' FROM json_each(?))`, remove],
    [
      `INSERT OR REPLACE INTO records
       SELECT value->>'table', value->>'key', value->>'json', value->>'until' FROM json_each(?)`,
      put,
    ],
  ];
  for (const [sql, list] of statements) if (list.length > 0) await db.runAsync(sql, [JSON.stringify(list)]);
  return true;
}

export function sqliteStorage(connection: Promise<SQLiteDatabase>): Storage {
  const opened = connection.then((db) => db.execAsync(SCHEMA).then(() => db));
  const inTurn = oneAtATime();
  const select = (where: string, values: (string | number)[]): Promise<StoredRecord[]> =>
    inTurn(async () => (await opened).getAllAsync(`SELECT key, json FROM records WHERE name = ? AND ${where}`, values));
  return {
    get: (table, keys) => select('key IN (SELECT value FROM json_each(?))', [table, JSON.stringify(keys)]),
    list: (table, page) => select('key > ? ORDER BY key LIMIT ?', [table, page?.after ?? '', page?.limit ?? -1]),
    listUntil: (table, day) => select('until >= ?', [table, day]),
    close: () => inTurn(async () => (await opened).closeAsync()),
    write: (batch) =>
      inTurn(async () => {
        const db = await opened;
        await db.execAsync('BEGIN IMMEDIATE');
        try {
          const written = await apply(db, batch);
          await db.execAsync('COMMIT');
          return written;
        } catch (error) {
          if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
          throw error;
        }
      }),
  };
}
