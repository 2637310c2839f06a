import { randomUUID } from 'node:crypto';
import { createdItem } from '@otayori/core/apply';
import { likeness, runsOf } from '@otayori/core/family/likeness';
import { foldText } from '@otayori/core/search/fold';
import type { Place, ReadItem } from '@otayori/core/wire/reading';
import type { ItemRow, ReadAs } from '../schema/notices';

interface Known {
  readAs: ReadAs;
  place: Place | null;
  /** Absent for an item that was deleted and purged. */
  row?: ItemRow;
}

const traitsOf = ({ kind, title, date }: ReadAs, place: Place | null) => ({
  kind,
  date,
  place,
  title: foldText(title),
  letters: runsOf(title, 1),
});
type Traits = ReturnType<typeof traitsOf>;

function overlap(a: Place | null, b: Place | null): boolean {
  if (!a || a.page !== b?.page) return false;
  const [p, q] = [a.box, b.box];
  return p.x < q.x + q.width && q.x < p.x + p.width && p.y < q.y + q.height && q.y < p.y + p.height;
}

/** 0 for two different items. Another engine may differ in a few characters, in the date or in the kind, but not in all. */
function sameness(a: Traits, b: Traits): number {
  const [kind, date, place] = [a.kind === b.kind, a.date === b.date, overlap(a.place, b.place)];
  if (!kind && !(date && place)) return 0;
  const title = a.title === b.title ? 2 : date || place ? likeness(a.letters, b.letters) : 0;
  const enough = kind && date && place ? 0.4 : 0.6;
  return title >= enough ? 2 * title + 3 * Number(date) + Number(kind) + Number(place) : 0;
}

/** For each read item the known one that it is, the surest pairs first. */
function recognise(read: ReadItem[], known: Known[]): Map<number, Known> {
  const earlier = known.map((old) => ({ old, traits: traitsOf(old.readAs, old.place) }));
  const pairs = read.flatMap((item, at) => {
    const traits = traitsOf(item, item.place);
    return (
      earlier
        // What a member typed for one day says nothing of the same thing on another.
        .filter(({ old }) => !old.row || old.row.readAs || old.row.date === item.date)
        .map(({ old, traits: other }) => ({ at, old, score: sameness(traits, other) }))
        .filter(({ score }) => score > 0)
    );
  });
  const [recognised, taken] = [new Map<number, Known>(), new Set<Known>()];
  for (const { at, old } of pairs.sort((a, b) => b.score - a.score)) {
    if (recognised.has(at) || taken.has(old)) continue;
    recognised.set(at, old);
    taken.add(old);
  }
  return recognised;
}

interface Into {
  noticeId: string;
  familyId: string;
  at: string;
  seq: number;
  rows: ItemRow[];
  dismissed: ReadAs[];
}

/**
 * A notice's items after a reading. One that was read before keeps its id, so that a tick made offline still lands.
 * One that a member edited, ticked, deleted or typed stays as they left it, and is not added a second time.
 */
export function itemsAfterReading(read: ReadItem[], { noticeId, familyId, at, seq, rows, dismissed }: Into): ItemRow[] {
  const recognised = recognise(read, [
    ...rows.map((row) => ({ readAs: row.readAs ?? row, place: row.place, row })),
    ...dismissed.map((readAs) => ({ readAs, place: null })),
  ]);
  const ids = read.map((_, position) => (recognised.has(position) ? recognised.get(position)?.row?.id : randomUUID()));
  const onPaper = read.flatMap(({ parent, ...item }, position): ItemRow[] => {
    const [id, old] = [ids[position], recognised.get(position)?.row];
    if (!id) return [];
    const { kind, title, date, place } = item;
    const paper = { readAs: { kind, title, date }, place, position, seq };
    if (old?.source === 'user') return [{ ...old, ...paper }];
    const blank = createdItem({ id, noticeId, kind, title, time: item.time }, familyId, { userId: '', at });
    const parentId = (parent !== null && parent !== position && ids[parent]) || null;
    return [{ ...blank, ...item, ...paper, parentId, source: 'ai', stamps: {} }];
  });
  const kept = new Set(ids);
  const all = [...onPaper, ...rows.filter(({ id, source }) => source === 'user' && !kept.has(id))];
  const lost = new Set(rows.filter(({ id, source }) => source === 'ai' && !kept.has(id)).map(({ id }) => id));
  return all.map((item) => (item.parentId && lost.has(item.parentId) ? { ...item, parentId: null, seq } : item));
}
