import { createReadStream } from 'node:fs';
import { dirname } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { PoolClient } from 'pg';
import { migrations, schemaVersion } from '../database/migrate';
import { OperatorError } from '../operator-error';
import { FAMILIES } from '../storage/keys';
import { releaseStorage } from '../storage/owner';
import { FILES_AT_ONCE } from '../storage/storage';
import { type Entry, jsonOf, readArchive } from './archive';
import { FILE_LIST, type ListedFile, readShared } from './nightly';
import { FORMAT, type Holdings, MANIFEST, type Manifest } from './snapshot';

export interface Restored {
  takenAt: string;
  families: number;
  notices: number;
  files: number;
}

const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json\.gz$/;

/** The rows change in one transaction, so a restore that fails leaves the database as it was. */
export async function restore({ pool, storage }: Holdings, path: string, replace: boolean): Promise<Restored> {
  const client = await pool.connect();
  const count = async (table: string): Promise<number> =>
    Number((await client.query(`select count(*) from ${table}`)).rows[0].count);
  try {
    await client.query('begin');
    if (!replace && (await count('families')) > 0) {
      throw new OperatorError('This server already has families. Use an empty one, or add --replace to discard them.');
    }

    let started: { manifest: Manifest; finish(): Promise<void> } | undefined;
    let files = 0;
    const waiting: Entry[] = [];
    const flush = () => Promise.all(waiting.splice(0).map(({ name, bytes }) => storage.put(name, bytes)));
    const store = async (file: Entry): Promise<void> => {
      files += 1;
      if (waiting.push(file) === FILES_AT_ONCE) await flush();
    };
    for await (const entry of readArchive(createReadStream(path))) {
      const table = TABLE_ENTRY.exec(entry.name)?.[1];
      if (!started) {
        const manifest = manifestOf(entry);
        started = { manifest, finish: await emptyTablesAt(client, manifest.schemaVersion) };
      } else if (table) {
        const rows = gunzipSync(entry.bytes).toString();
        await client.query(`insert into "${table}" select * from json_populate_recordset(null::"${table}", $1)`, [
          rows,
        ]);
      } else if (entry.name === FILE_LIST) {
        for (const file of jsonOf<ListedFile[]>(entry))
          await store({ name: file.key, bytes: await readShared(dirname(path), file) });
      } else if (entry.name.startsWith(FAMILIES)) {
        await store(entry);
      }
    }
    if (!started) throw new OperatorError('This archive is empty.');
    await flush();
    await started.finish();
    // The families' counters have gone back, so every device must fetch everything anew.
    await client.query('update families set epoch = gen_random_uuid()');
    const restored = {
      takenAt: started.manifest.takenAt,
      families: await count('families'),
      notices: await count('notices'),
      files,
    };
    await client.query('commit');
    await releaseStorage(storage);
    await client.query('analyze');
    return restored;
  } catch (error) {
    await client.query('rollback').catch(() => {});
    throw error;
  } finally {
    client.release();
  }
}

function manifestOf(entry: Entry): Manifest {
  if (entry.name !== MANIFEST) throw new OperatorError('This is no Otayori archive: it has no manifest.');
  const manifest = jsonOf<Manifest>(entry);
  if (manifest.format <= FORMAT && manifest.schemaVersion <= schemaVersion()) return manifest;
  throw new OperatorError('This archive was written by a newer Otayori. Update this one first.');
}

/**
 * Makes the tables as they were when the archive was taken, less their foreign keys, so that rows may come in any order.
 * What it returns checks those keys, and runs the migrations written since.
 */
async function emptyTablesAt(client: PoolClient, version: number): Promise<() => Promise<void>> {
  const run = async (statements: string[]): Promise<void> => {
    for (const statement of statements) await client.query(statement);
  };
  const written = async (query: string): Promise<string[]> =>
    (await client.query({ text: query, rowMode: 'array' })).rows.flat();
  const foreignKeys = `from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;
  const migrationsWhere = (wanted: (version: number) => boolean): string[] =>
    migrations().flatMap((migration) => (wanted(migration.version) ? migration.statements : []));

  await run(
    await written(`select format('drop table %I cascade', tablename) from pg_tables where schemaname = 'public'`),
  );
  await run(migrationsWhere((each) => each <= version));
  const addKeys = await written(
    `select format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) ${foreignKeys}`,
  );
  await run(
    await written(`select format('alter table %s drop constraint %I', conrelid::regclass, conname) ${foreignKeys}`),
  );
  return () => run([...addKeys, ...migrationsWhere((each) => each > version)]);
}
