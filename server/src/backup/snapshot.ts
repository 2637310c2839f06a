import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Pool } from 'pg';
import { schemaVersion } from '../database/migrate';
import type { Services } from '../services';
import { FAMILIES } from '../storage/keys';
import type { StoredFile } from '../storage/storage';
import { type Entry, jsonEntry } from './archive';

export type Holdings = Pick<Services, 'settings' | 'clock' | 'pool' | 'storage'>;

export const MANIFEST = 'manifest.json';
export const FORMAT = 1;

export interface Manifest {
  format: number;
  schemaVersion: number;
  takenAt: string;
}

const ROWS_AN_ENTRY = 500;

/** The manifest, then every row as it stood at one moment. */
export async function* databaseEntries({ pool, clock, settings }: Holdings): AsyncIterable<Entry> {
  const manifest: Manifest = {
    format: FORMAT,
    schemaVersion: schemaVersion(),
    takenAt: new Date(clock.now()).toISOString(),
  };
  yield jsonEntry(MANIFEST, manifest);
  // The embedded database serves nobody else meanwhile, so it must wait neither for compression nor for a slow disk.
  const held: Promise<Entry>[] = [];
  for await (const { name, json } of batchesOfRows(pool)) {
    const entry = promisify(gzip)(json, { level: 3 }).then((bytes) => ({ name, bytes }));
    if (settings.databaseUrl) yield entry;
    else held.push(entry);
  }
  yield* held;
}

async function* batchesOfRows(pool: Pool): AsyncIterable<{ name: string; json: string }> {
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    const tables = await client.query(`select tablename from pg_tables where schemaname = 'public' order by 1`);
    for (const { tablename } of tables.rows) {
      await client.query(`declare dump no scroll cursor for select to_json(t)::text from public."${tablename}" t`);
      for (let part = 0; ; part++) {
        const { rows } = await client.query({ text: `fetch ${ROWS_AN_ENTRY} from dump`, rowMode: 'array' });
        if (rows.length === 0) break;
        yield { name: `tables/${tablename}/${part}.json.gz`, json: `[${rows.join(',\n')}]` };
      }
      await client.query('close dump');
    }
  } finally {
    await client.query('rollback').finally(() => client.release());
  }
}

/** Listed after the rows are taken. A file is written before its row, so every row's file is among these. */
export async function* filesToKeep({ storage }: Holdings): AsyncIterable<StoredFile> {
  for await (const file of storage.list(FAMILIES)) if (!file.key.endsWith('.part')) yield file;
}

/** Everything, in one archive that needs nothing beside it. */
export async function* allEntries(holdings: Holdings): AsyncIterable<Entry> {
  yield* databaseEntries(holdings);
  for await (const { key } of filesToKeep(holdings)) {
    const bytes = await holdings.storage.get(key);
    if (bytes) yield { name: key, bytes };
  }
}
