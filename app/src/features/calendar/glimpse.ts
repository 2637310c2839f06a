import type { NestedEntry } from '@otayori/core/agenda/groups';

/** Lower comes first: what asks something of the parent, then plain events, then what is done or may never happen. */
function rankOf({ entry: { item, done }, things }: NestedEntry): number {
  if (done || item.role === 'rainDate') return 2;
  const changesDay = item.role === 'closure' || item.role === 'earlyDismissal';
  return changesDay || item.kind !== 'event' || things.length ? 0 : 1;
}

/** The rows for a day's few lines in the month. Children take turns, so one's busy day cannot hide the other's outing. */
export function glimpseOf(rows: NestedEntry[], lines: number): NestedEntry[] {
  const ranked = [...rows].sort((a, b) => rankOf(a) - rankOf(b));
  return ranked
    .map((row, at) => ({
      row,
      turn: ranked.slice(0, at).filter(({ entry }) => entry.child === row.entry.child).length,
    }))
    .sort((a, b) => a.turn - b.turn)
    .slice(0, lines)
    .map(({ row }) => row);
}
