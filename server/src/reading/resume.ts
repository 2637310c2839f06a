import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { notices } from '../schema/notices';
import { pageReadings } from '../schema/readings';
import type { Services } from '../services';
import { queueReading } from './queue-reading';
import { CONCLUDE, READ_PAGE } from './queues';

/** Finds notices that wait for a job that does not exist: jobs are no part of a backup, and their retries can run out. */
export async function resumeReadings(services: Services): Promise<void> {
  const live = (name: string, field: string) =>
    sql`(select data ->> ${field} from pgboss.job where name = ${name} and state <= 'active')`;
  const unread = and(isNull(pageReadings.sizes), isNull(pageReadings.failure));
  const awaited = or(eq(notices.status, 'processing'), eq(notices.rereading, true));
  const inHand = sql`${notices.id}::text in ${live(CONCLUDE.name, 'noticeId')} or exists (
    select from ${pageReadings} where ${pageReadings.noticeId} = ${notices.id}
    and ${pageReadings.id}::text in ${live(READ_PAGE.name, 'pageReadingId')})`;

  const forgotten = and(awaited, sql`not (${inHand})`);
  for (const { id } of await services.db.select({ id: notices.id }).from(notices).where(forgotten)) {
    await services.db.transaction(async (tx) => {
      await tx.select({ id: notices.id }).from(notices).where(eq(notices.id, id)).for('no key update');
      await tx.delete(pageReadings).where(and(eq(pageReadings.noticeId, id), unread));
      await queueReading(services, tx, id);
    });
  }
}
