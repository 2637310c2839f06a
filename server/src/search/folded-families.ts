import { LRUCache } from 'lru-cache';
import type { FamilyScope } from '../sync/family-scope';
import { goneAfter, noticesInBatches } from '../sync/pull';
import { type FoldedNotice, folded, textsOf } from './notice-texts';

// No index serves two characters of Japanese, and a scan in memory is many times quicker than one in the database.
// So the folded text of the families that searched lately is kept, and brought up to date by their cursor.

/** For all families together: about 40,000 notices. */
const MEMORY_BYTES = 96 * 2 ** 20;
const IDLE_MS = 30 * 60_000;

interface FoldedFamily {
  cursor: number;
  /** Null where the family alone outgrows the memory. */
  notices: Map<string, FoldedNotice> | null;
  bytes: number;
  /** Searches take turns at bringing it up to date. */
  updated: Promise<unknown>;
}

const bytesOf = (notice: FoldedNotice | undefined): number => (notice ? 2 * notice.folded.length + 200 : 0);

const textsInBatches = (scope: FamilyScope, from: number) =>
  noticesInBatches(scope, from, async (ids) => ({ ids, texts: await textsOf(scope, ids) }));

async function catchUp(family: FoldedFamily, scope: FamilyScope, cursor: number, mostBytes: number): Promise<void> {
  const { notices } = family;
  if (!notices || family.cursor >= cursor) return;
  for (const id of await goneAfter(scope, family.cursor)) {
    family.bytes -= bytesOf(notices.get(id));
    notices.delete(id);
  }
  for await (const { ids, texts } of textsInBatches(scope, family.cursor)) {
    const fresh = new Map(texts.map((row) => [row.id, folded(row)]));
    for (const id of ids) {
      const notice = fresh.get(id);
      family.bytes += bytesOf(notice) - bytesOf(notices.get(id));
      if (notice) notices.set(id, notice);
      else notices.delete(id);
    }
    if (family.bytes >= mostBytes) {
      Object.assign(family, { notices: null, bytes: 0 });
      return;
    }
  }
  family.cursor = cursor;
}

/** Gives a family's folded notices as of a cursor: at once from memory, or batch by batch where they do not fit. */
export type FoldedFamilies = (scope: FamilyScope, cursor: number) => AsyncGenerator<Iterable<FoldedNotice>>;

export function createFoldedFamilies(mostBytes = MEMORY_BYTES): FoldedFamilies {
  const recent = new LRUCache<string, FoldedFamily>({ maxSize: mostBytes, ttl: IDLE_MS, ttlAutopurge: true });

  return async function* (scope, cursor) {
    const family = recent.get(scope.familyId) ?? {
      cursor: 0,
      notices: new Map(),
      bytes: 0,
      updated: Promise.resolve(),
    };
    const keep = (): void => {
      // The cache would not weigh an entry again that it already holds.
      recent.delete(scope.familyId);
      recent.set(scope.familyId, family, { size: family.bytes + 1 });
    };
    keep();
    const updated = family.updated.then(() => catchUp(family, scope, cursor, mostBytes));
    family.updated = updated.catch(() => {});
    await updated;
    keep();
    if (family.notices) yield family.notices.values();
    else for await (const { texts } of textsInBatches(scope, 0)) yield texts.map(folded);
  };
}
