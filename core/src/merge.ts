import type { EditTimes } from './wire/edits';

/** When a field was last written: on the server's clock, and on the clock of the device that wrote it. */
export interface Stamp {
  at: number;
  device: string;
  /** Null where the request did not say both when it was edited and when it was sent. */
  deviceAt: number | null;
}

/** By field name; a member of a set has its own, as `tags.<id>`. */
export type Stamps = Record<string, Stamp>;

/** The longest that a request is on its way. Two estimates of one device's clock differ by no more. */
const TRANSIT_MS = 30_000;

/** Only the edit's age is taken from the device, so a wrong clock gains nothing, and no time lies in the future. */
export function stampOf({ editedAt, sentAt }: EditTimes, device: string, now: number): Stamp {
  const age = editedAt ? (sentAt ? Date.parse(sentAt) : now) - Date.parse(editedAt) : 0;
  return { at: now - Math.max(0, age), device, deviceAt: editedAt && sentAt ? Date.parse(editedAt) : null };
}

/**
 * `at` includes the request's time in transit, so a slow tick could outrank the quick untick that followed it.
 * One device's edits are therefore ordered by its own clock, unless that clock was reset between them.
 */
function supersedes(next: Stamp, last: Stamp | undefined): boolean {
  if (!last) return true;
  if (next.device === last.device && next.deviceAt !== null && last.deviceAt !== null) {
    const drift = next.at - next.deviceAt - (last.at - last.deviceAt);
    if (Math.abs(drift) < TRANSIT_MS) return next.deviceAt >= last.deviceAt;
  }
  return next.at >= last.at;
}

const isSwitches = (value: unknown): value is Record<string, boolean> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Last write wins per field: gives the part of the patch that takes effect, and the row's new stamps. */
export function mergePatch<Patch extends object>(
  stamps: Stamps,
  patch: Patch,
  stamp: Stamp,
): { won: Partial<Patch>; stamps: Stamps } {
  const next = { ...stamps };
  const wins = (path: string): boolean => {
    if (!supersedes(stamp, stamps[path])) return false;
    next[path] = stamp;
    return true;
  };
  const won = Object.entries(patch).flatMap(([field, value]): [string, unknown][] => {
    if (value === undefined) return [];
    if (!isSwitches(value)) return wins(field) ? [[field, value]] : [];
    const members = Object.entries(value).filter(([member]) => wins(`${field}.${member}`));
    return members.length ? [[field, Object.fromEntries(members)]] : [];
  });
  return { won: Object.fromEntries(won) as Partial<Patch>, stamps: next };
}
