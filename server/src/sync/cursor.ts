import { Id } from '@otayori/core/wire/values';
import type { Membership } from '../devices/caller';
import { instantAt } from '../schema/columns';

/** A pass over the family's notices, newest first, for all that changed after `from`. */
export interface Sweep {
  from: number;
  /** The family's cursor when the pass began. What changes later is left to the next pass, so paging misses nothing. */
  upTo: number;
  /** The last notice of the page before. */
  after?: { createdAt: string; id: string };
}

const POSITION = /^(\d{1,15})(?:\.(\d{1,15})\.(\d{1,14})\.(.+))?$/;

/** A cursor holds for one family, and only until the server is restored from a backup. */
const prefixOf = ({ family }: Membership): string => `${family.epoch.slice(-12)}.`;

export function cursorOf(member: Membership, { from, upTo, after }: Sweep): string {
  return prefixOf(member) + (after ? `${from}.${upTo}.${Date.parse(after.createdAt)}.${after.id}` : upTo);
}

/** Null where the cursor no longer holds, or never did. */
export function sweepOf(member: Membership, cursor: string): Sweep | null {
  const { cursor: latest, purgedSeq } = member.family;
  const prefix = prefixOf(member);
  const [, from, upTo = latest, createdAt, id] =
    (cursor.startsWith(prefix) && POSITION.exec(cursor.slice(prefix.length))) || [];
  if (from === undefined || (id !== undefined && !Id.safeParse(id).success)) return null;
  const sweep = { from: Number(from), upTo: Number(upTo) };
  if (sweep.from > sweep.upTo || sweep.upTo > latest || (sweep.from || sweep.upTo) < purgedSeq) return null;
  return id ? { ...sweep, after: { createdAt: instantAt(Number(createdAt)), id } } : sweep;
}
