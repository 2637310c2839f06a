import type { SQLiteDatabase } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';

export { Database };

/** A real SQLite behind the part of expo-sqlite's interface that the app uses. */
export function connectTo(db: Database): SQLiteDatabase {
  return {
    execAsync: async (sql: string) => db.exec(sql),
    runAsync: async (sql: string, values: string[]) => db.run(sql, values),
    getAllAsync: async (sql: string, values: string[]) => db.all(sql, values),
    isInTransactionAsync: async () => db.inTransaction,
    closeAsync: async () => {},
  } as unknown as SQLiteDatabase;
}
