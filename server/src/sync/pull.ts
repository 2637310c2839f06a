import type { Changes } from '@otayori/core/wire/rows';
import { and, desc, eq, gt, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { Membership } from '../devices/caller';
import { membersOf } from '../families/members';
import { selectNotices, visibleNotices } from '../notices/notice-rows';
import { children, families, goneRows, tags } from '../schema/families';
import { items, notices } from '../schema/notices';
import { cursorOf, type Sweep, sweepOf } from './cursor';
import { type FamilyScope, owned } from './family-scope';

const NOTICES_PER_PAGE = 200;
const IDS_AT_ONCE = 10 * NOTICES_PER_PAGE;

/** The next notices of a sweep: those that changed after `from`, or whose items did, newest first. */
function sweptNotices(
  scope: FamilyScope,
  { from, after }: Omit<Sweep, 'upTo'>,
  limit: number,
): Promise<{ id: string; createdAt: string; seq: number }[]> {
  const { db } = scope;
  const touched = (): SQL =>
    sql`${notices.id} = any(array(
      ${db
        .select({ id: notices.id })
        .from(notices)
        .where(owned(scope, notices, gt(notices.seq, from)))}
      union ${db
        .select({ id: items.noticeId })
        .from(items)
        .where(owned(scope, items, gt(items.seq, from)))}))`;
  const older = after && sql`(${notices.createdAt}, ${notices.id}) < (${after.createdAt}, ${after.id})`;
  return db
    .select({ id: notices.id, createdAt: notices.createdAt, seq: notices.seq })
    .from(notices)
    .where(visibleNotices(scope, from ? touched() : undefined, older))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(limit);
}

async function* idsInBatches(scope: FamilyScope, from: number): AsyncGenerator<string[]> {
  let after: Sweep['after'];
  do {
    const swept = await sweptNotices(scope, { from, after }, IDS_AT_ONCE);
    after = swept[IDS_AT_ONCE - 1];
    while (swept.length) yield swept.splice(0, NOTICES_PER_PAGE).map(({ id }) => id);
  } while (after);
}

/**
 * A whole sweep, for work on the server that must not hold every notice at once. The database loads the next batch
 * while the caller works on this one.
 */
export async function* noticesInBatches<Batch>(
  scope: FamilyScope,
  from: number,
  load: (ids: string[]) => Promise<Batch>,
): AsyncGenerator<Batch> {
  let loading: Promise<Batch> | undefined;
  for await (const ids of idsInBatches(scope, from)) {
    const next = load(ids);
    // A caller that stops early never awaits it.
    next.catch(() => {});
    if (loading) yield loading;
    loading = next;
  }
  if (loading) yield loading;
}

/** Whoever starts from nothing holds no row that could be gone. */
export async function goneAfter(scope: FamilyScope, from: number): Promise<string[]> {
  if (!from) return [];
  const rows = await scope.db
    .select({ id: goneRows.id })
    .from(goneRows)
    .where(owned(scope, goneRows, gt(goneRows.seq, from)));
  return rows.map(({ id }) => id);
}

type SmallRows = Pick<Changes, 'family' | 'members' | 'items' | 'tags' | 'children' | 'gone'>;

/** All that hangs on no notice. It comes on a sweep's first page, since the notices refer to it. */
async function smallRowsAfter(scope: FamilyScope, from: number): Promise<SmallRows> {
  const { db, familyId } = scope;
  const changed = (table: typeof tags | typeof children | typeof items): SQL =>
    owned(scope, table, gt(table.seq, from));
  const [[family], paperless, tagRows, childRows, gone] = await Promise.all([
    db
      .select()
      .from(families)
      .where(and(eq(families.id, familyId), gt(families.seq, from))),
    db
      .select()
      .from(items)
      .where(and(changed(items), isNull(items.noticeId))),
    db.select().from(tags).where(changed(tags)),
    db.select().from(children).where(changed(children)),
    goneAfter(scope, from),
  ]);
  const whole = family && { family, members: await membersOf(scope) };
  return { ...whole, items: paperless, tags: tagRows, children: childRows, gone };
}

/**
 * The cursor was read before any row, and changes commit in its order, so these queries need no common snapshot:
 * at worst a row comes early, and again with the next pull.
 */
export async function pull(member: Membership, since = ''): Promise<Changes> {
  const latest = member.family.cursor;
  const known = sweepOf(member, since);
  const sweep = known ?? { from: 0, upTo: latest };
  const { from, upTo, after } = sweep;
  const nothing = { notices: [], items: [], tags: [], children: [], gone: [] };
  if (from === latest) return { cursor: since, more: false, reset: false, ...nothing };

  const [swept, small] = await Promise.all([
    sweptNotices(member, sweep, NOTICES_PER_PAGE + 1),
    after ? nothing : smallRowsAfter(member, from),
  ]);
  const page = swept.slice(0, NOTICES_PER_PAGE);
  const pageIds = page.map(({ id }) => id);
  const changedIds = page.filter(({ seq }) => seq > from).map(({ id }) => id);
  const [noticeRows, itemRows] = await Promise.all([
    changedIds.length ? selectNotices(member, inArray(notices.id, changedIds)) : [],
    pageIds.length
      ? member.db
          .select()
          .from(items)
          .where(and(inArray(items.noticeId, pageIds), gt(items.seq, from)))
      : [],
  ]);
  const last = swept.length > page.length ? page.at(-1) : undefined;
  return {
    ...small,
    cursor: cursorOf(member, { from, upTo, after: last }),
    more: last !== undefined || upTo < latest,
    reset: !known,
    notices: noticeRows,
    items: [...small.items, ...itemRows],
  };
}
