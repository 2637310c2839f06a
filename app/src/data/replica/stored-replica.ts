import type { Changes, Family, Member } from '@otayori/core/wire/rows';
import type { Batch, Storage, StoredRecord, Table } from '../ports';
import { itemUntil, noticeUntil, ROW_TABLES, type Rows } from './rows';

/** Raise it when a stored row changes shape: a replica of another format is pulled afresh. The outbox stays. */
const FORMAT = 1;
const POSITION = 'position';
const REPLICA_TABLES: Table[] = [...ROW_TABLES, 'texts', 'runs'];

/** How far the replica has got. It is written in the same transaction as the rows, so the two always agree. */
export interface Position {
  format: number;
  cursor: string;
  /** The first pull has more pages to come. */
  filling: boolean;
  family: Family | null;
  members: Member[];
}

export type RowLists = { [Name in keyof Rows]: Rows[Name][] };

export const parsed = <Row>(records: StoredRecord[]): Row[] => records.map(({ json }) => JSON.parse(json));

export async function readPosition(storage: Storage): Promise<Position | undefined> {
  return parsed<Position>(await storage.get('meta', [POSITION]))[0];
}

export function isReadable(position: Position | undefined): position is Position {
  return position?.format === FORMAT;
}

export function positionAfter(last: Position | undefined, page: Changes): Position {
  const kept = page.reset ? undefined : last;
  return {
    format: FORMAT,
    cursor: page.cursor,
    filling: page.more && (kept?.filling ?? true),
    family: page.family ?? kept?.family ?? null,
    members: page.members ?? kept?.members ?? [],
  };
}

/** What Home needs: the rows that matter from `day` on, and the notices that those items came from. */
export async function readCurrentRows(storage: Storage, day: string): Promise<RowLists> {
  const [items, recent, tags, children] = await Promise.all([
    storage.listUntil('items', day).then(parsed<Rows['items']>),
    storage.listUntil('notices', day).then(parsed<Rows['notices']>),
    storage.list('tags').then(parsed<Rows['tags']>),
    storage.list('children').then(parsed<Rows['children']>),
  ]);
  const wanted = new Set(items.flatMap((item) => item.noticeId ?? []));
  for (const notice of recent) wanted.delete(notice.id);
  const older = parsed<Rows['notices']>(await storage.get('notices', [...wanted]));
  return { items, notices: [...recent, ...older], tags, children };
}

export function rowsOf({ notices, items, tags, children }: Changes): RowLists {
  return { notices: notices.map(({ fullText: _, ...notice }) => notice), items, tags, children };
}

/** Writes nothing if another tab, or a background pull, has moved the stored replica on from `last`. */
export function storePage(
  storage: Storage,
  last: Position | undefined,
  page: Changes,
  currentSince: string,
): Promise<boolean> {
  const { notices, items, tags, children } = rowsOf(page);
  const record = (table: Table, row: { id: string }, until?: string): StoredRecord & { table: Table } => ({
    table,
    key: row.id,
    json: JSON.stringify(row),
    // No start will ask for an earlier day, and an entry in the index costs as much as the row.
    until: until !== undefined && until >= currentSince ? until : undefined,
  });
  return storage.write({
    onlyIf: { key: POSITION, json: last && JSON.stringify(last) },
    clear: page.reset ? REPLICA_TABLES : [],
    remove: page.gone.flatMap((key) => REPLICA_TABLES.map((table) => ({ table, key }))),
    put: [
      { table: 'meta', key: POSITION, json: JSON.stringify(positionAfter(last, page)) },
      ...notices.map((notice) => record('notices', notice, noticeUntil(notice))),
      ...items.map((item) => record('items', item, itemUntil(item))),
      ...tags.map((tag) => record('tags', tag)),
      ...children.map((child) => record('children', child)),
      ...page.notices.map(({ id, fullText }) => ({ table: 'texts' as const, key: id, json: JSON.stringify(fullText) })),
    ],
  });
}

export const WIPE_REPLICA: Batch = { clear: REPLICA_TABLES, remove: [{ table: 'meta', key: POSITION }] };
