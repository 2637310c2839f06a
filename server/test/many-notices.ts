import { randomUUID } from 'node:crypto';
import { createdItem } from '@otayori/core/apply';
import { addDays } from '@otayori/core/dates';
import { instantAt } from '../src/schema/columns';
import { items, notices } from '../src/schema/notices';
import type { Services } from '../src/services';
import { changeFamily } from '../src/sync/family-scope';

const PER_CHANGE = 100;

/** Confirmed notices, three a day back from now, written straight to the database. Gives their ids, newest first. */
export async function addManyNotices(
  services: Services,
  familyId: string,
  {
    count,
    itemsEach = 1,
    textOf = (at) => `おたより ${at}`,
  }: { count: number; itemsEach?: number; textOf?: (at: number) => string },
): Promise<string[]> {
  const now = services.clock.now();
  const ids = Array.from({ length: count }, () => randomUUID());
  for (let from = 0; from < count; from += PER_CHANGE) {
    await changeFamily(services, familyId, async ({ db, seq, at }) => {
      const rows = ids.slice(from, from + PER_CHANGE).map((id, offset) => {
        const createdAt = instantAt(now - Math.floor((from + offset) / 3) * 86_400_000);
        const read = { sourceType: 'photo', status: 'confirmed', engine: 'ppocr', shared: true, pageCount: 1 } as const;
        const words = { title: `学年だより ${from + offset}`, issuer: 'さくら小学校', fullText: textOf(from + offset) };
        return { id, familyId, ...read, ...words, capturedOn: createdAt.slice(0, 10), createdAt, updatedAt: at, seq };
      });
      await db.insert(notices).values(rows);
      const things = rows.flatMap(({ id: noticeId, capturedOn }) =>
        Array.from({ length: itemsEach }, (_, day) => {
          const fields = {
            id: randomUUID(),
            noticeId,
            kind: 'submit',
            title: '参加票',
            date: addDays(capturedOn, day),
          } as const;
          return { ...createdItem(fields, familyId, { userId: '', at }), seq };
        }),
      );
      await db.insert(items).values(things);
    });
  }
  return ids;
}
