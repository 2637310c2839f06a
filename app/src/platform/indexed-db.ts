import { type IDBPDatabase, openDB } from 'idb';

/** Opens again when the browser has closed the connection, as Safari does to a tab that slept. */
export function indexedDb(name: string, create: (db: IDBPDatabase) => void): () => Promise<IDBPDatabase> {
  let opened: Promise<IDBPDatabase> | undefined;
  const forget = (): void => {
    void opened?.then((db) => db.close());
    opened = undefined;
  };
  return () => {
    opened ??= openDB(name, 1, { upgrade: create, terminated: forget, blocking: forget });
    return opened;
  };
}
